import { declareEntity } from '../declaration';
import { itemIdOf } from '../ids';
import { instant, rowId, tripMode } from '../values';
import { itemRefFields } from './itemRefFields';

const moment = instant.nullable().default(null);

/** What a member said on the way to one item. Nobody else sees it. */
export const arrival = declareEntity({
  fields: {
    ...itemRefFields,
    /** The item's start when this was said; it does not carry over to a very different time. */
    itemStart: instant,
    leftAt: moment,
    snoozedUntil: moment,
    arrivedAt: moment,
    lateAckAt: moment,
    skippedAt: moment,
    /** Set when the trip began at home, so that `leftAt` to `arrivedAt` times the way to this place. */
    placeId: rowId.nullable().default(null),
    mode: tripMode.nullable().default(null),
  },
  idOf: itemIdOf,
  points: { memberId: ['member'], sourceId: ['event', 'block'], placeId: ['place'] },
  writtenBy: 'itsMember',
  seenBy: 'itsMember',
});
