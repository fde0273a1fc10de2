import { declareEntity } from '../declaration';
import { placePairIdOf } from '../ids';
import { rowId, travelMinutes } from '../values';

/** The minutes between two places, both ways. */
export const placePair = declareEntity({
  fields: { placeId: rowId, otherPlaceId: rowId, minutes: travelMinutes },
  idOf: ({ placeId, otherPlaceId }) => placePairIdOf(placeId, otherPlaceId),
  points: { placeId: ['place'], otherPlaceId: ['place'] },
  writtenBy: 'anyAdult',
  pro: 'deepTravel',
  seenBy: 'placePairRule',
});
