import { dateOfDay, weekdayOfDay, type DayNumber, type LocalDate } from '../time';
import { unitOf } from './choice';
import { monthIndexOf, positionInMonth } from './civil';
import type { Rule } from './rule';
import { lastDayAllowedBy, localRule, type SeriesStart } from './series';

const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTHS = 'January February March April May June July August September October November December'.split(
  ' ',
);

function inWords(items: readonly (string | undefined)[]): string {
  return items.length < 2 ? items.join() : `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

function ordinal(position: number): string {
  if (position < 0) return position === -1 ? 'last' : `${ordinal(-position)} last`;
  const isTeen = Math.floor(position / 10) % 10 === 1;
  return `${position}${(!isTeen && ['th', 'st', 'nd', 'rd'][position % 10]) || 'th'}`;
}

function weekdaysInWords({ weekdays }: Rule): string {
  const fromMonday = [...weekdays].sort((a, b) => ((a.weekday + 6) % 7) - ((b.weekday + 6) % 7));
  if (fromMonday.map(({ weekday, nth }) => nth || `d${weekday}`).join('') === 'd1d2d3d4d5') return 'weekdays';
  return inWords(
    fromMonday.map(({ weekday, nth }) => (nth ? `the ${ordinal(nth)} ` : '') + WEEKDAYS[weekday]),
  );
}

function daysInWords(rule: Rule, firstDay: DayNumber): string {
  const { frequency, weekdays, monthDays, yearDays, weekNumbers, positions } = rule;
  const conditions = [weekdays, monthDays, yearDays].filter((list) => list.length > 0).length;
  if (conditions > 1 || yearDays.length + weekNumbers.length + positions.length > 0) return 'certain days';
  if (weekdays.length > 0) return weekdaysInWords(rule);
  if (monthDays.length > 0)
    return `the ${inWords(monthDays.map((date) => ordinal(date) + (date < 0 ? ' day' : '')))}`;
  if (frequency === 'WEEKLY') return WEEKDAYS[weekdayOfDay(firstDay)] ?? '';
  return frequency === 'DAILY' ? '' : `the ${ordinal(positionInMonth(firstDay).fromStart)}`;
}

function monthsInWords(
  { frequency, months, weekdays, monthDays, yearDays, weekNumbers }: Rule,
  firstDay: DayNumber,
): string {
  if (months.length > 0) return ` in ${inWords(months.map((month) => MONTHS[month - 1]))}`;
  const followsFirstDay = weekdays.length + monthDays.length + yearDays.length + weekNumbers.length === 0;
  return frequency === 'YEARLY' && followsFirstDay ? ` of ${MONTHS[monthIndexOf(firstDay) % 12]}` : '';
}

/** "Every 2 weeks on Monday and Thursday, until 19 July". */
export function describeRepeat(
  text: string,
  start: SeriesStart,
  writeDate: (date: LocalDate) => string,
): string {
  const rule = localRule(text);
  const often = rule.interval === 1 ? `Every ${unitOf(rule)}` : `Every ${rule.interval} ${unitOf(rule)}s`;
  const days = daysInWords(rule, start.day);
  const pattern = `${often}${days && ` on ${days}`}${monthsInWords(rule, start.day)}`;
  if (rule.until) return `${pattern}, until ${writeDate(dateOfDay(lastDayAllowedBy(rule.until, start)))}`;
  return rule.count === null ? pattern : `${pattern}, ${rule.count === 1 ? 'once' : `${rule.count} times`}`;
}
