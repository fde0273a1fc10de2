import { declareEntity } from '../declaration';
import { rowId, travelMinutes } from '../values';

/** The minutes between two places, both ways. */
export const placePair = declareEntity({
  fields: { placeId: rowId, otherPlaceId: rowId, minutes: travelMinutes },
});
