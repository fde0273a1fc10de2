import * as z from 'zod';
import { declareEntity } from '../declaration';
import { itemIdOf } from '../ids';
import { travelMinutes, tripMode } from '../values';
import { itemRefFields } from './itemRefFields';

/** A member's changes to the trip to one item. A null field on one date follows the series' row. */
export const tripChoice = declareEntity({
  fields: {
    ...itemRefFields,
    minutes: travelMinutes.nullable().default(null),
    mode: tripMode.nullable().default(null),
    route: z.enum(['auto', 'direct', 'homeFirst', 'none']).nullable().default(null),
    /** The member leaves this item that much before its end, to make the next trip. */
    leaveEarlyMin: travelMinutes.nullable().default(null),
  },
  idOf: itemIdOf,
  points: { memberId: ['member'], sourceId: ['event', 'block'] },
  writtenBy: 'itsMemberOrCarer',
  pro: 'deepTravel',
  seenBy: 'everyone',
});
