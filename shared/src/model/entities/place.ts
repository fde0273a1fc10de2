import * as z from 'zod';
import { declareEntity } from '../declaration';
import { TEXT_LIMITS } from '../limits';
import { flag, instant, requiredText, rowId, travelMinutes, tripMode, wholeNumber } from '../values';

const placeName = requiredText(TEXT_LIMITS.location, 'Give the place a name.');
const minutesFromHome = travelMinutes.nullable().default(null);

/** A place with no minutes is one whose question was skipped: it is not asked again. */
export const place = declareEntity({
  fields: {
    name: placeName,
    aliases: z.array(placeName).max(50).default([]),
    /** The usual way to get there. */
    mode: tripMode.default('drive'),
    driveMin: minutesFromHome,
    walkMin: minutesFromHome,
    transitMin: minutesFromHome,
    bikeMin: minutesFromHome,
    /** Added to a drive that ends here. */
    parkMin: wholeNumber(0, 60, 'minutes').default(0),
    /** Set while the place is known only from this member's private items. */
    privateTo: rowId.nullable().default(null),
    /** Who else has those items, while it is private. */
    sharedWith: z.array(rowId).default([]),
    /** Added on the Places screen, so known to the household whatever its items are. */
    savedByHand: flag,
    /** Timings up to this moment have been asked about. */
    timingsAskedAt: instant.nullable().default(null),
  },
  serverOnly: ['privateTo', 'sharedWith'],
  writtenBy: 'anyAdult',
  pro: 'deepTravel',
  seenBy: 'placeRule',
});
