import { declareEntity } from '../declaration';
import { tickIdOf } from '../ids';
import { flag, occurrenceKey, rowId } from '../values';

/** Whether a checklist item is done for one occurrence. */
export const tick = declareEntity({
  fields: { eventId: rowId, checklistItemId: rowId, occurrenceKey, done: flag },
  idOf: ({ checklistItemId, occurrenceKey: key }) => tickIdOf(checklistItemId, key),
  points: { eventId: ['event'], checklistItemId: ['checklistItem'] },
  fixed: ['eventId'],
  writtenBy: 'eventAttendees',
  seenBy: 'eventViewers',
});
