import { mayEdit } from '@family-calendar/shared/access';
import { checklistFor, removeChecklist, tickEdit } from '@family-calendar/shared/checklists';
import { deletionOf } from '@family-calendar/shared/model';
import type { Item } from '@family-calendar/shared/schedule';
import type { ReactElement } from 'react';
import { CheckRow, ItemRow, RowGroup } from '../../components';
import { useHousehold, useSave } from '../../hooks';

export function ChecklistPanel({ item }: { item: Item }): ReactElement | null {
  const view = useHousehold();
  const save = useSave();
  const { sourceId: eventId, occurrenceKey } = item.ref;
  const entries = checklistFor(view.rows, eventId, occurrenceKey);
  const [first] = entries;
  if (!first) return null;

  const mayTick = mayEdit(view, view.me, tickEdit(eventId, occurrenceKey, first));
  const mayRemove = mayEdit(view, view.me, deletionOf('checklistItem', first.id));
  const ticked = entries.filter(({ done }) => done).length;
  return (
    <RowGroup title={`Checklist · ${ticked} of ${entries.length}`}>
      {entries.map((entry) => (
        <CheckRow
          key={entry.id}
          title={entry.text}
          checked={entry.done}
          disabled={!mayTick}
          onChange={(done) => void save([tickEdit(eventId, occurrenceKey, { ...entry, done })])}
        />
      ))}
      {mayRemove && (
        <ItemRow
          title="Remove checklist"
          tone="accent"
          onPress={() => void save(removeChecklist(view.rows, eventId), { undoMessage: 'Checklist removed' })}
        />
      )}
    </RowGroup>
  );
}
