import type { WallHours } from '../../model';
import { NOON, type WallMinutes } from '../../time';
import { applyRules, phrase, type Rule, type Sentence } from '../sentence';

const WHOLE_DAY = 2 * NOON;

export interface Clock {
  /** As on a twelve-hour dial, unless `exact`. */
  minutes: WallMinutes;
  /** False for "at 3" and "7:30", which could be in either half of the day. */
  exact: boolean;
  /** A plain number is a time only after a word such as "at". */
  needsCue?: boolean;
  zoneName?: string;
}

export interface DayPart extends WallHours {
  /** "This afternoon", "tonight". */
  today: boolean;
  /** "Mornings". */
  anyDay: boolean;
  /** "Morning" alone may be part of a title, as in "morning routine". */
  certain: boolean;
}

const PARTS: readonly (readonly [RegExp, number, number])[] = [
  [/morning|thing|am$/, 6, 12],
  [/afternoon|pm$/, 12, 17],
  [/evening|night/, 17, 24],
  [/lunch/, 12, 14],
  [/bed/, 20, 24],
];
const ZONES: Record<string, string> = {
  e: 'America/New_York',
  c: 'America/Chicago',
  m: 'America/Denver',
  p: 'America/Los_Angeles',
  g: 'Europe/London',
  b: 'Europe/London',
  u: 'UTC',
};
const ZONE = phrase('([ecmp][sd]t|gmt|bst|utc|(?:eastern|central|mountain|pacific)(?: time)?)');
const HALF_OF_DAY = '(?: oclock)? ?([ap]) ?m';

function clockOf(hour = '', minute = '0', half?: string, needsCue = false): Clock | null {
  const [hours, minutes] = [Number(hour), Number(minute)];
  if (hours > 24 || minutes > 59 || hours * 60 + minutes > WHOLE_DAY) return null;
  if (hours > 12 || (hour.startsWith('0') && !half))
    return { minutes: hours * 60 + minutes, exact: true, needsCue };
  return { minutes: (hours % 12) * 60 + minutes + (half === 'p' ? NOON : 0), exact: !!half, needsCue };
}

function offsetClock(amount = '', direction: string | undefined, hour?: string, half?: string): Clock | null {
  const clock = clockOf(hour, '0', half, /^\d/.test(amount));
  const minutes = amount === 'half' ? 30 : amount === 'quarter' ? 15 : Number(amount);
  if (!clock) return null;
  const dial = clock.exact ? WHOLE_DAY : NOON;
  return { ...clock, minutes: (clock.minutes + (direction === 'to' ? dial - minutes : minutes)) % dial };
}

const CLOCK_RULES: readonly Rule<Clock, null>[] = [
  [phrase('(?:12 )?(?:noon|midday|mid day)'), () => ({ minutes: NOON, exact: true })],
  [phrase('(?:12 )?midnight|(?:the )?end of (?:the )?day|eod'), () => ({ minutes: WHOLE_DAY, exact: true })],
  [phrase('(?:close|end) of (?:business|play)|cob'), () => ({ minutes: 17 * 60, exact: true })],
  [
    phrase(`(?:a )?(half|quarter|5|10|20|25) (past|to) (\\d\\d?)(?:${HALF_OF_DAY})?`),
    ([amount, direction, hour, half]) => offsetClock(amount, direction, hour, half),
  ],
  [phrase('half (\\d\\d?)'), ([hour]) => clockOf(hour, '30', undefined, true)],
  [
    phrase(`(\\d\\d?)(?:[:. ]?(\\d\\d))?(?::00)?(?:${HALF_OF_DAY}|([ap]))`),
    ([hour, minute, half, letter]) => clockOf(hour, minute, half ?? letter, letter !== undefined),
  ],
  [phrase('(\\d\\d?)(?::(\\d\\d)| oclock)(?: ?ish)?'), ([hour, minute]) => clockOf(hour, minute)],
  [
    phrase('(\\d\\d?)(?:[. ]?([0-5]\\d)(?! (?:m|mins?|minutes?) ))?(?: ?ish)?'),
    ([hour, minute]) => clockOf(hour, minute, undefined, true),
  ],
];

export function readClock(sentence: Sentence, from: number): { meaning: Clock; to: number } | null {
  const clock = applyRules(CLOCK_RULES, sentence, from, null);
  const zone = clock && !clock.meaning.needsCue && sentence.matchAt(ZONE, clock.to);
  if (!clock || !zone) return clock;
  return { meaning: { ...clock.meaning, zoneName: ZONES[zone.groups[0]?.charAt(0) ?? ''] }, to: zone.to };
}

function dayPart(name: string, marks: Partial<DayPart>): DayPart | null {
  const part = PARTS.find(([pattern]) => pattern.test(name));
  if (!part) return null;
  return { start: part[1] * 60, end: part[2] * 60, today: false, anyDay: false, certain: true, ...marks };
}

const PART_RULES: readonly Rule<DayPart, null>[] = [
  [
    phrase('(?:later )?(tonight|this (?:morning|afternoon|evening|lunchtime))'),
    ([name = '']) => dayPart(name, { today: true }),
  ],
  [
    phrase(
      '(?:1th thing |early |late )?(?:in|during) the (?:early |late )?(morning|afternoon|evening|night|am|pm)(s)?',
    ),
    ([name = '', plural]) => dayPart(name, { anyDay: !!plural }),
  ],
  [
    phrase('(?:at|over|during) (night|lunch(?: ?time)?|(?:my )?lunch (?:break|hour)|bedtime)|(1th thing)'),
    ([name, early]) => dayPart(name ?? early ?? '', {}),
  ],
  [
    phrase('(?:early |late |mid )?(morning|afternoon|evening|night|lunch ?time|am|pm)(s)?'),
    ([name = '', plural]) => dayPart(name, { anyDay: !!plural, certain: false }),
  ],
];

export function readDayPart(sentence: Sentence, from: number): { meaning: DayPart; to: number } | null {
  return applyRules(PART_RULES, sentence, from, null);
}

/** A part of the day settles which half is meant. Without one, 12 and 1 to 6 are after noon. */
export function wallTimeOf({ minutes, exact }: Clock, part?: WallHours): WallMinutes {
  if (exact) return minutes;
  if (part && part.end === WHOLE_DAY && minutes < 60) return minutes + WHOLE_DAY;
  const afterNoon =
    part && part.end !== NOON ? minutes < 11 * 60 || part.end === WHOLE_DAY : !part && minutes < 7 * 60;
  return afterNoon ? minutes + NOON : minutes;
}

const TIME = '(\\d\\d?)(?:[:.](\\d\\d))?(?: ?([ap])m| oclock)?';
const RANGE = phrase(`(between |from )?${TIME}(?: ?- ?| (?:to|and|until) )${TIME}`);

/** "Between 2 and 4", "9-11am". */
export function readClockRange(sentence: Sentence, from: number): { meaning: WallHours; to: number } | null {
  const found = sentence.matchAt(RANGE, from);
  if (!found) return null;
  const [cue, hour, minute, half, endHour, endMinute, endHalf] = found.groups;
  const [first, last] = [clockOf(hour, minute, half), clockOf(endHour, endMinute, endHalf)];
  const looksLikeTimes = cue ?? half ?? endHalf ?? (minute && endMinute);
  if (!first || !last || !looksLikeTimes) return null;
  const lateStart = first.minutes + NOON;
  const endsLater = last.exact && !first.exact;
  const start = endsLater ? (lateStart < last.minutes ? lateStart : first.minutes) : wallTimeOf(first);
  const end = !last.exact && last.minutes <= start ? last.minutes + NOON : last.minutes;
  return { meaning: { start, end }, to: found.to };
}
