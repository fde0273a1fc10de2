import { DAY, clockLength, dateOfDay, type DayNumber, type Instant } from '../time';

const FREQUENCIES = ['SECONDLY', 'MINUTELY', 'HOURLY', 'DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'] as const;
export type Frequency = (typeof FREQUENCIES)[number];
export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

/** Inclusive. `wall` is a wall-clock reading written as if it were UTC. */
export type Until = { day: DayNumber } | { wall: number } | { instant: Instant };

/** An RFC 5545 rule. An empty list sets no condition, and a negative number counts from the end. */
export interface Rule {
  frequency: Frequency;
  interval: number;
  count: number | null;
  until: Until | null;
  /** 0 is Sunday. `nth` is 0 for every such day. */
  weekdays: { weekday: number; nth: number }[];
  monthDays: number[];
  yearDays: number[];
  weekNumbers: number[];
  months: number[];
  positions: number[];
  hours: number[];
  minutes: number[];
  seconds: number[];
  weekStart: number;
}

export class RuleError extends Error {}

const PART_NAME =
  /^(FREQ|INTERVAL|COUNT|UNTIL|WKST|BY(SECOND|MINUTE|HOUR|DAY|MONTHDAY|YEARDAY|WEEKNO|MONTH|SETPOS))$/;

function refuse(name: string, value: string): never {
  throw new RuleError(`The repeat rule cannot have ${name}=${value.slice(0, 40)}.`);
}

export function partsOfRule(text: string): Map<string, string> {
  const parts = text.toUpperCase().replace(/\s/g, '').split(';').filter(Boolean);
  return new Map(parts.map((part) => [part.split('=', 1).join(), part.slice(part.indexOf('=') + 1)]));
}

function readNumber(name: string, text: string, least: number, most: number): number {
  const value = /^[+-]?\d+$/.test(text) ? Number(text) : NaN;
  const fits = value >= least && value <= most && (value !== 0 || least === 0);
  return fits ? value : refuse(name, text);
}

function readWeekday(text: string): Rule['weekdays'][number] {
  const weekday = WEEKDAY_CODES.indexOf(text.slice(-2));
  if (weekday < 0) refuse('BYDAY', text);
  return { weekday, nth: text.length > 2 ? readNumber('BYDAY', text.slice(0, -2), -53, 53) : 0 };
}

function readUntil(text: string): Until {
  const [, year, month, date, hours, minutes, seconds, utc] =
    /^(\d{4})(\d\d)(\d\d)(?:T(\d\d)(\d\d)(\d\d))?(Z?)$/.exec(text) ?? [];
  const day = Date.parse(`${year}-${month}-${date}`) / DAY;
  if (Number.isNaN(day) || !dateOfDay(day).endsWith(`${month}-${date}`)) refuse('UNTIL', text);
  if (hours === undefined) return { day };
  const wall = day * DAY + clockLength(hours, minutes, seconds);
  return utc ? { instant: wall } : { wall };
}

/** Throws a RuleError that names the part at fault. */
export function readRule(text: string): Rule {
  const parts = partsOfRule(text);
  for (const [name, value] of parts) if (!PART_NAME.test(name)) refuse(name.slice(0, 20), value);
  const list = (name: string): string[] => [...new Set(parts.get(name)?.split(','))];
  const numbers = (name: string, least: number, most: number): number[] =>
    list(name).map((value) => readNumber(name, value, least, most));

  const frequency = FREQUENCIES.find((known) => known === parts.get('FREQ'));
  if (!frequency) throw new RuleError('The repeat rule does not say how often it repeats.');
  const until = parts.get('UNTIL');
  const weekStart = parts.get('WKST') ?? 'MO';
  if (!WEEKDAY_CODES.includes(weekStart)) refuse('WKST', weekStart);
  return {
    frequency,
    interval: numbers('INTERVAL', 1, 1e6)[0] ?? 1,
    count: numbers('COUNT', 1, Infinity)[0] ?? null,
    until: until === undefined ? null : readUntil(until),
    weekdays: list('BYDAY').map(readWeekday),
    monthDays: numbers('BYMONTHDAY', -31, 31),
    yearDays: numbers('BYYEARDAY', -366, 366),
    weekNumbers: numbers('BYWEEKNO', -53, 53),
    months: numbers('BYMONTH', 1, 12),
    positions: numbers('BYSETPOS', -366, 366),
    hours: numbers('BYHOUR', 0, 23),
    minutes: numbers('BYMINUTE', 0, 59),
    seconds: numbers('BYSECOND', 0, 60),
    weekStart: WEEKDAY_CODES.indexOf(weekStart),
  };
}

export function isFinerThanDaily({ frequency }: Rule): boolean {
  return FREQUENCIES.indexOf(frequency) < FREQUENCIES.indexOf('DAILY');
}

export const REPEAT_LIMITS = { count: 5000, interval: 999 } as const;

/** Why a rule cannot be a local series' rule, or null. */
export function repeatProblem(text: string): string | null {
  try {
    const rule = readRule(text);
    if (isFinerThanDaily(rule) || rule.hours.length + rule.minutes.length + rule.seconds.length > 0) {
      return 'An event can repeat at most once a day, at the time it starts.';
    }
    if (rule.count !== null && rule.until !== null)
      return 'End after a number of times or on a date, not both.';
    if ((rule.count ?? 0) > REPEAT_LIMITS.count)
      return `An event can repeat up to ${REPEAT_LIMITS.count} times.`;
    return rule.interval > REPEAT_LIMITS.interval
      ? `Keep the gap between repeats to ${REPEAT_LIMITS.interval}.`
      : null;
  } catch (error) {
    if (error instanceof RuleError) return error.message;
    throw error;
  }
}
