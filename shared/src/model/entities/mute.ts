import { declareEntity } from '../declaration';
import { muteIdOf } from '../ids';
import { rowId } from '../values';

/** A member wants no late alerts for this series. */
export const mute = declareEntity({
  fields: { eventId: rowId, memberId: rowId },
  idOf: ({ eventId, memberId }) => muteIdOf(eventId, memberId),
  points: { eventId: ['event'], memberId: ['member'] },
  writtenBy: 'itsMember',
  seenBy: 'itsMember',
});
