import {
  EVERY_DATE,
  checklistItemIdOf,
  dutyIdOf,
  itemIdOf,
  occurrenceIdOf,
  tickIdOf,
  type Row,
  type RowEdit,
} from '../model';
import { ruleEndingBefore, seriesStartOf } from '../repeat';
import type { HouseholdView } from '../rows';
import type { LocalDate } from '../time';

export interface Editor {
  memberId: string;
  newId: () => string;
}

export function fieldsOf<Stored extends { id: string }>({ id, ...fields }: Stored): Omit<Stored, 'id'> {
  return fields;
}

/**
 * Moves a series' dates before `date` to a new event. The later dates keep the id, and with it
 * everything that other members have agreed or chosen for them.
 */
export function splitOffEarlier(
  { rows, zone }: HouseholdView,
  event: Row<'event'>,
  date: LocalDate,
  editor: Editor,
): RowEdit[] {
  const repeat = event.repeat && ruleEndingBefore(event.repeat, seriesStartOf(zone, event), date);
  if (!repeat) return [];
  const eventId = editor.newId();
  const isEarlier = ({ occurrenceKey }: { occurrenceKey: string }): boolean =>
    occurrenceKey === EVERY_DATE || occurrenceKey < date;
  const edits: RowEdit[] = [{ entity: 'event', id: eventId, fields: { ...fieldsOf(event), repeat } }];

  for (const row of rows.under('occurrence', event.id).filter(isEarlier)) {
    edits.push({
      entity: 'occurrence',
      id: occurrenceIdOf(eventId, row.occurrenceKey),
      fields: { ...fieldsOf(row), eventId },
    });
  }
  for (const row of rows.under('duty', event.id).filter(isEarlier)) {
    const fields = { ...fieldsOf(row), eventId, undoKey: null };
    edits.push({ entity: 'duty', id: dutyIdOf(eventId, row.occurrenceKey, row.kind), fields });
  }
  for (const row of rows.under('tripChoice', event.id).filter(isEarlier)) {
    const fields = { ...fieldsOf(row), sourceId: eventId };
    edits.push({ entity: 'tripChoice', id: itemIdOf(fields), fields });
  }

  const ticks = rows.under('tick', event.id).filter(isEarlier);
  for (const item of rows.under('checklistItem', event.id)) {
    const checklistItemId = checklistItemIdOf(eventId, item.order);
    edits.push({ entity: 'checklistItem', id: checklistItemId, fields: { ...fieldsOf(item), eventId } });
    for (const tick of ticks.filter((row) => row.checklistItemId === item.id)) {
      edits.push({
        entity: 'tick',
        id: tickIdOf(checklistItemId, tick.occurrenceKey),
        fields: { ...fieldsOf(tick), eventId, checklistItemId },
      });
    }
  }
  return edits;
}
