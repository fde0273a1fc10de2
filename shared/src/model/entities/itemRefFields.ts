import { itemPart, occurrenceKey, rowId } from '../values';

/** The fields of an ItemRef, for rows that are kept per member and occurrence. */
export const itemRefFields = { memberId: rowId, sourceId: rowId, occurrenceKey, part: itemPart };
