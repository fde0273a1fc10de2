import { mergePlaces, mergeTargets, removePlace, type Place } from '@family-calendar/shared/places';
import { ALL_TIME } from '@family-calendar/shared/rows';
import type { ReactElement } from 'react';
import { ActionButton, ChoiceRow, RowGroup, askToConfirm, showProblem } from '../../components';
import { useHousehold, useSave } from '../../hooks';
import { appStore } from '../../store/appStore';

export function PlaceActions({ place, onGone }: { place: Place; onGone: () => void }): ReactElement {
  const { rows, me } = useHousehold();
  const save = useSave();
  const targets = mergeTargets(rows, place);

  async function mergeInto(kept: Place): Promise<void> {
    // Old events that were linked to the duplicate follow it too.
    await appStore.loadHistory(ALL_TIME);
    if (await save(mergePlaces(rows, me, place, kept), { undoMessage: `Merged into ${kept.name}` })) onGone();
  }

  async function remove(): Promise<void> {
    const question = {
      title: `Delete “${place.name}”?`,
      message: 'Its events stay, and their trips become guesses.',
    };
    if (!(await askToConfirm({ ...question, confirmLabel: 'Delete', destructive: true }))) return;
    if (await save(removePlace(rows, place), { undoMessage: 'Place deleted' })) onGone();
  }

  return (
    <>
      {targets.length > 0 && (
        <RowGroup note="For a duplicate. The other place takes over its names and minutes.">
          <ChoiceRow<Place | null>
            label="Merge into"
            options={targets.map((value) => ({ value, label: value.name }))}
            value={null}
            onChange={(kept) => void (kept && mergeInto(kept).catch(showProblem))}
          />
        </RowGroup>
      )}
      <ActionButton kind="danger" label="Delete place" onPress={() => void remove()} />
    </>
  );
}
