import { declareEntity } from '../declaration';
import { rowId } from '../values';

/** A member wants no late alerts for this series. */
export const mute = declareEntity({ fields: { eventId: rowId, memberId: rowId } });
