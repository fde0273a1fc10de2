import { declareEntity } from '../declaration';
import { checklistItemIdOf } from '../ids';
import { itemTitle, rowId, wholeNumber } from '../values';

export const checklistItem = declareEntity({
  fields: { eventId: rowId, text: itemTitle, order: wholeNumber(0, 1000) },
  idOf: ({ eventId, order }) => checklistItemIdOf(eventId, order),
  points: { eventId: ['event'] },
  writtenBy: 'eventEditors',
  pro: 'checklists',
  seenBy: 'eventViewers',
});
