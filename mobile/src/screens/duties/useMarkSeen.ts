import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { isUnseen, markSeen } from '@family-calendar/shared/duties';
import type { Row } from '@family-calendar/shared/model';
import { useHousehold, useSave } from '../../hooks';

/** Tells the asker that their ask has been on the screen of the adult whom they asked. */
export function useMarkSeen(row: Row<'duty'> | null): void {
  const { me } = useHousehold();
  const save = useSave();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || row?.memberId !== me.id || !isUnseen(row)) return undefined;
    const markIfInFront = (): void => {
      if (AppState.currentState === 'active') void save([markSeen(row)]);
    };
    markIfInFront();
    const waking = AppState.addEventListener('change', markIfInFront);
    return () => waking?.remove();
  }, [isFocused, row, me.id, save]);
}
