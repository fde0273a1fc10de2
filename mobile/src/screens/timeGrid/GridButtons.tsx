import type { LocalDate } from '@family-calendar/shared/time';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Box, FloatingButton, Tappable } from '../../components';
import { HoverPill } from './HoverPill';

interface Props {
  /** The date that a new event starts on. */
  date: LocalDate;
  left?: ReactNode;
  /** Beside the add button. */
  children?: ReactNode;
}

/** What floats along the foot of Today and Week. Add unfolds into an event and a task. */
export function GridButtons({ date, left, children }: Props): ReactElement {
  const navigation = useNavigation();
  const [adding, setAdding] = useState(false);
  const thenFold = (open: () => void) => (): void => {
    setAdding(false);
    open();
  };
  return (
    <>
      <Box pointerEvents="box-none" className="absolute bottom-[22px] left-3 right-20 flex-row gap-1.5">
        {left}
        <Box pointerEvents="none" className="flex-1" />
        {children}
      </Box>
      {adding && (
        <>
          <Tappable
            aria-hidden
            tabIndex={-1}
            onPress={() => setAdding(false)}
            className="absolute inset-0 bg-page/80"
          />
          <Box className="absolute bottom-20 right-4 items-end gap-2">
            <HoverPill
              icon="checkmark-circle-outline"
              label="New task"
              onPress={thenFold(() => navigation.navigate('TaskEditor', {}))}
            />
            <HoverPill
              icon="calendar-outline"
              label="New event"
              onPress={thenFold(() => navigation.navigate('EventEditor', { date }))}
            />
          </Box>
        </>
      )}
      <FloatingButton
        label={adding ? 'Close' : 'Add'}
        icon={adding ? 'close' : 'add'}
        onPress={() => setAdding(!adding)}
      />
    </>
  );
}
