import { declareEntity } from '../declaration';
import { flag, occurrenceKey, rowId } from '../values';

/** Whether a checklist item is done for one occurrence. */
export const tick = declareEntity({
  fields: { eventId: rowId, checklistItemId: rowId, occurrenceKey, done: flag },
});
