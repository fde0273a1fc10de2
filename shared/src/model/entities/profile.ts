import * as z from 'zod';
import { declareEntity } from '../declaration';
import { TEXT_LIMITS } from '../limits';
import { wallHours, wallMinutes, wholeNumber } from '../values';

const USUAL_WINDOW = { start: 8 * 60, end: 20 * 60 };
const nudgeIsOn = z.boolean().default(true);

/** A member's energy profile. Its id is the member's; with no row, the defaults apply. */
export const profile = declareEntity({
  fields: {
    peakStart: wallMinutes.default(9 * 60),
    peakEnd: wallMinutes.default(12 * 60),
    lowStart: wallMinutes.default(14 * 60),
    lowEnd: wallMinutes.default(16 * 60),
    bufferMin: wholeNumber(0, 60, 'minutes').default(15),
    drainThreshold: wholeNumber(1, 10).default(6),
    hyperfocusMin: wholeNumber(60, 240, 'minutes').default(120),
    /** The working window of each weekday from Sunday; null is a day off. */
    windows: z
      .array(wallHours.nullable())
      .length(7)
      .default(Array.from({ length: 7 }, () => USUAL_WINDOW)),
    /** The most task time that planning puts on one day. */
    dailyTaskCapMin: wholeNumber(30, 720, 'minutes').default(180),
    listeningUrl: z
      .url({ protocol: /^https?$/, error: 'Enter a link that starts with https://' })
      .max(TEXT_LIMITS.link)
      .nullable()
      .default(null),
    nudgeGetReady: nudgeIsOn,
    nudgeLeave: nudgeIsOn,
    nudgeLate: nudgeIsOn,
    nudgeBreak: nudgeIsOn,
  },
  together: [
    ['peakStart', 'peakEnd'],
    ['lowStart', 'lowEnd'],
  ],
  writtenBy: 'profileRule',
  seenBy: 'profileRule',
  othersSee: [
    'peakStart',
    'peakEnd',
    'lowStart',
    'lowEnd',
    'bufferMin',
    'drainThreshold',
    'windows',
    'dailyTaskCapMin',
  ],
});
