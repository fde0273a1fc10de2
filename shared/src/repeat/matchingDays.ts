import { weekdayOfDay, type DayNumber } from '../time';
import {
  firstDayOfMonth,
  firstDayOfWeek,
  inWeeks,
  monthIndexOf,
  positionInMonth,
  positionInYear,
  weekNumberOf,
  yearOf,
  type Position,
} from './civil';
import type { Rule } from './rule';

/** The days, weeks, months or years that a rule steps through, each with a number. */
interface Periods {
  numberOf(day: DayNumber): number;
  firstDayOf(period: number): DayNumber;
}

function periodsOf({ frequency, weekStart }: Rule): Periods {
  if (frequency === 'YEARLY') return { numberOf: yearOf, firstDayOf: (year) => firstDayOfMonth(year * 12) };
  if (frequency === 'MONTHLY') return { numberOf: monthIndexOf, firstDayOf: firstDayOfMonth };
  if (frequency !== 'WEEKLY') return { numberOf: (day) => day, firstDayOf: (day) => day };
  const origin = firstDayOfWeek(0, weekStart);
  return { numberOf: (day) => Math.floor((day - origin) / 7), firstDayOf: (week) => origin + week * 7 };
}

/** What a rule leaves unsaid comes from its first day. */
function completed(rule: Rule, firstDay: DayNumber): Rule {
  const { frequency, weekdays, monthDays, yearDays, weekNumbers, months } = rule;
  if (weekdays.length + monthDays.length + yearDays.length > 0) return rule;
  if (frequency === 'WEEKLY' || weekNumbers.length > 0) {
    return { ...rule, weekdays: [{ weekday: weekdayOfDay(firstDay), nth: 0 }] };
  }
  if (frequency !== 'MONTHLY' && frequency !== 'YEARLY') return rule;
  return {
    ...rule,
    monthDays: [positionInMonth(firstDay).fromStart],
    months: frequency === 'YEARLY' && months.length === 0 ? [(monthIndexOf(firstDay) % 12) + 1] : months,
  };
}

function isAmong(wanted: readonly number[], { fromStart, fromEnd }: Position): boolean {
  return wanted.includes(fromStart) || wanted.includes(fromEnd);
}

function isOnWeekday({ weekdays, frequency, months }: Rule, day: DayNumber): boolean {
  const today = weekdayOfDay(day);
  for (const { weekday, nth } of weekdays) {
    if (weekday !== today) continue;
    if (nth === 0 || (frequency !== 'MONTHLY' && frequency !== 'YEARLY')) return true;
    const countsInYear = frequency === 'YEARLY' && months.length === 0;
    if (isAmong([nth], inWeeks(countsInYear ? positionInYear(day) : positionInMonth(day)))) return true;
  }
  return false;
}

function matches(rule: Rule, day: DayNumber): boolean {
  return (
    (rule.weekdays.length === 0 || isOnWeekday(rule, day)) &&
    (rule.months.length === 0 || rule.months.includes((monthIndexOf(day) % 12) + 1)) &&
    (rule.monthDays.length === 0 || isAmong(rule.monthDays, positionInMonth(day))) &&
    (rule.yearDays.length === 0 || isAmong(rule.yearDays, positionInYear(day))) &&
    (rule.weekNumbers.length === 0 || isAmong(rule.weekNumbers, weekNumberOf(day, rule.weekStart)))
  );
}

function matchesBetween(rule: Rule, from: DayNumber, to: DayNumber): DayNumber[] {
  const days: DayNumber[] = [];
  for (let day = from; day < to; day++) if (matches(rule, day)) days.push(day);
  return days;
}

function atPositions(days: DayNumber[], positions: readonly number[]): DayNumber[] {
  return days.filter((_, index) =>
    isAmong(positions, { fromStart: index + 1, fromEnd: index - days.length }),
  );
}

/**
 * The days in [from, to) that fit a rule's pattern, whatever its COUNT and UNTIL.
 * It jumps straight to `from`, so the cost does not grow with the age of the series.
 */
export function matchingDays(given: Rule, firstDay: DayNumber, from: DayNumber, to: DayNumber): DayNumber[] {
  const rule = completed(given, firstDay);
  const { numberOf, firstDayOf } = periodsOf(rule);
  const first = numberOf(firstDay);
  const skipped = Math.max(0, Math.ceil((numberOf(from) - first) / rule.interval));
  const days: DayNumber[] = [];
  for (let period = first + skipped * rule.interval; firstDayOf(period) < to; period += rule.interval) {
    const start = firstDayOf(period);
    const end = firstDayOf(period + 1);
    const found =
      rule.positions.length === 0
        ? matchesBetween(rule, Math.max(start, from), Math.min(end, to))
        : atPositions(matchesBetween(rule, start, end), rule.positions);
    for (const day of found) if (day >= from && day < to) days.push(day);
  }
  return days;
}
