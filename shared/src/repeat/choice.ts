import * as z from 'zod';
import { dateOfDay, weekdayOfDay, type DayNumber } from '../time';
import { inWeeks, positionInMonth } from './civil';
import { REPEAT_LIMITS, WEEKDAY_CODES, type Rule } from './rule';
import { lastDayAllowedBy, localRule, untilPart, type SeriesStart } from './series';

function fromOneTo(most: number): z.ZodInt {
  const error = `Enter a whole number from 1 to ${most}.`;
  return z.int({ error }).min(1, { error }).max(most, { error });
}

/** A rule as the fields of an editor. */
export const repeatChoice = z.object({
  unit: z.enum(['day', 'week', 'month', 'year']),
  every: fromOneTo(REPEAT_LIMITS.interval),
  /** For weeks; 0 is Sunday. None means the weekday of the first date. */
  weekdays: z.array(z.int().min(0).max(6)),
  /** For months: "the 9th", "the second Tuesday" or "the last Tuesday", as the first date is. */
  monthlyOn: z.enum(['date', 'nthWeekday', 'lastWeekday']),
  /** The last date, or the number of times; with neither it never ends. */
  lastDate: z.iso.date('Enter a date.').nullable(),
  times: fromOneTo(REPEAT_LIMITS.count).nullable(),
});
export type RepeatChoice = z.infer<typeof repeatChoice>;

const FREQUENCY_OF_UNIT = { day: 'DAILY', week: 'WEEKLY', month: 'MONTHLY', year: 'YEARLY' } as const;

export function unitOf({ frequency }: Rule): RepeatChoice['unit'] {
  return repeatChoice.shape.unit.options.find((unit) => FREQUENCY_OF_UNIT[unit] === frequency) ?? 'day';
}

export function everyOne(unit: RepeatChoice['unit']): RepeatChoice {
  return { unit, every: 1, weekdays: [], monthlyOn: 'date', lastDate: null, times: null };
}

/** The ways that a monthly series can follow its first day. */
export function monthlyOptions(firstDay: DayNumber): RepeatChoice['monthlyOn'][] {
  const { fromStart, fromEnd } = inWeeks(positionInMonth(firstDay));
  return repeatChoice.shape.monthlyOn.options.filter(
    (option) => option === 'date' || (option === 'nthWeekday' ? fromStart < 5 : fromEnd === -1),
  );
}

function byDayOf({ unit, weekdays, monthlyOn }: RepeatChoice, firstDay: DayNumber): string {
  if (unit === 'week') return WEEKDAY_CODES.filter((_, weekday) => weekdays.includes(weekday)).join();
  if (unit !== 'month' || monthlyOn === 'date') return '';
  const nth = monthlyOn === 'lastWeekday' ? -1 : inWeeks(positionInMonth(firstDay)).fromStart;
  return `${nth}${WEEKDAY_CODES[weekdayOfDay(firstDay)]}`;
}

export function ruleOfChoice(choice: RepeatChoice, firstDay: DayNumber): string {
  const byDay = byDayOf(choice, firstDay);
  const parts = [`FREQ=${FREQUENCY_OF_UNIT[choice.unit]}`];
  if (choice.every > 1) parts.push(`INTERVAL=${choice.every}`);
  if (byDay) parts.push(`BYDAY=${byDay}`);
  if (choice.lastDate !== null) parts.push(untilPart(choice.lastDate));
  else if (choice.times !== null) parts.push(`COUNT=${choice.times}`);
  return parts.join(';');
}

function patternOf(rule: Rule): string {
  const weekdays = [...rule.weekdays].sort((a, b) => a.weekday - b.weekday);
  return JSON.stringify({ ...rule, weekdays, count: null, until: null });
}

/** Null when the rule says more than the fields can, so that an editor leaves it as it is. */
export function choiceOfRule(text: string, start: SeriesStart): RepeatChoice | null {
  const rule = localRule(text);
  const unit = unitOf(rule);
  const nth = rule.weekdays[0]?.nth ?? 0;
  const choice: RepeatChoice = {
    unit,
    every: rule.interval,
    weekdays: unit === 'week' ? rule.weekdays.map(({ weekday }) => weekday) : [],
    monthlyOn: nth === 0 ? 'date' : nth < 0 ? 'lastWeekday' : 'nthWeekday',
    lastDate: rule.until && dateOfDay(lastDayAllowedBy(rule.until, start)),
    times: rule.count,
  };
  return patternOf(localRule(ruleOfChoice(choice, start.day))) === patternOf(rule) ? choice : null;
}
