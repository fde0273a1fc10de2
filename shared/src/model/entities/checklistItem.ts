import { declareEntity } from '../declaration';
import { itemTitle, rowId, wholeNumber } from '../values';

export const checklistItem = declareEntity({
  fields: { eventId: rowId, text: itemTitle, order: wholeNumber(0, 1000) },
});
