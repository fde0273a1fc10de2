import { may, otherAdults } from '@family-calendar/shared/access';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { askToChoose, ItemRow, RowGroup, showToast } from '../../components';
import { useHousehold, useSave, useSyncStatus } from '../../hooks';
import { askToHandOver, askToLeave, isOnlyOrganiser } from './memberQuestions';

/** Handing over the organiser's role, and leaving. */
export function OwnPlaceRows(): ReactElement | null {
  const view = useHousehold();
  const { rows, me } = view;
  const navigation = useNavigation();
  const { online } = useSyncStatus();
  const save = useSave();
  const others = otherAdults(rows, me);
  const heirs = may(me.role, 'changeRoles') ? others.filter(({ role }) => role === 'adult') : [];
  const mustStay = isOnlyOrganiser(view, me);

  async function handOverRole(): Promise<void> {
    const options = heirs.map((value) => ({ value, label: value.displayName }));
    const heir = heirs.length > 1 ? await askToChoose({ title: 'Who takes over?', options }) : heirs[0];
    const edits = heir && (await askToHandOver(view, heir));
    if (edits && (await save(edits))) showToast(`${heir.displayName} is now the organiser.`);
  }

  async function leave(): Promise<void> {
    const edits = await askToLeave(view);
    if (edits && (await save(edits)) && !online) showToast('You will leave once this device is back online.');
  }

  if (others.length === 0) {
    return (
      <RowGroup note="You are the only adult here, so leaving means deleting the household.">
        <ItemRow
          icon="archive-outline"
          title="Export or delete"
          onPress={() => navigation.navigate('YourData')}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup
      note={mustStay ? 'A household needs an organiser. To leave, hand the role over first.' : undefined}
    >
      {heirs.length > 0 && (
        <ItemRow
          icon="swap-horizontal-outline"
          tone="accent"
          title="Hand over the organiser’s role"
          onPress={() => void handOverRole()}
        />
      )}
      {!mustStay && (
        <ItemRow icon="exit-outline" tone="danger" title="Leave household" onPress={() => void leave()} />
      )}
    </RowGroup>
  );
}
