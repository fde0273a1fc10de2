import type { SlotLimit, WallHours } from '../model';
import { dateAt, wallMinutesAt } from '../time';
import { capitalised, clockRange, dayAndClockAt, hoursRange, type Wording } from './wording';

export const DAY_PARTS = {
  morning: { start: 6 * 60, end: 12 * 60 },
  afternoon: { start: 12 * 60, end: 17 * 60 },
  evening: { start: 17 * 60, end: 24 * 60 },
} satisfies Record<string, WallHours>;

/** Stated hours override the working window. Ruling out the rest of the day does not, so 06:00 stays closed. */
export const MORNINGS_ONLY: SlotLimit = {
  kind: 'notInHours',
  start: DAY_PARTS.morning.end,
  end: DAY_PARTS.morning.start,
};

/** The only hours of the day that a limit allows, if it names any. */
export function onlyHoursOf(limit: SlotLimit): WallHours | null {
  if (limit.kind === 'inHours') return limit;
  const rest = limit.kind === 'notInHours' ? { start: limit.end, end: limit.start } : null;
  return rest && dayPartOf(rest) ? rest : null;
}

export const WEEKEND = [6, 0];
const WORKWEEK = [1, 2, 3, 4, 5];

function dayPartOf({ start, end }: WallHours): string | undefined {
  const isSame = (part: WallHours): boolean => part.start === start && (part.end - end) % 1440 === 0;
  return Object.entries(DAY_PARTS).find(([, part]) => isSame(part))?.[0];
}

function hoursInWords(hours: WallHours, words: Wording): string {
  const part = dayPartOf(hours);
  if (part) return `${part}s`;
  if (hours.start === 0) return `before ${words.time(hours.end)}`;
  return hours.end % 1440 === 0 ? `after ${words.time(hours.start)}` : hoursRange(words, hours);
}

function weekdaysInWords(weekdays: readonly number[], words: Wording): string {
  const are = (days: number[]): boolean =>
    days.length === weekdays.length && days.every((day) => weekdays.includes(day));
  if (are(WEEKEND)) return 'weekends';
  return are(WORKWEEK) ? 'weekdays' : weekdays.map((day) => words.weekday(day)).join(', ');
}

function periodInWords(from: number, to: number, words: Wording): string {
  const { zone } = words;
  const [first, last] = [dateAt(zone, from), dateAt(zone, to - 1)];
  if (first !== last) return `${words.day(first)} to ${words.day(last)}`;
  const hours = { start: wallMinutesAt(zone, from), end: wallMinutesAt(zone, to) };
  if (hours.start === 0 && hours.end === 0) return words.day(first);
  const part = dayPartOf(hours);
  if (part) return `${words.day(first)} ${part}`.replace(/^today /, 'this ');
  return `${words.day(first)}, ${clockRange(words, { start: from, end: to })}`;
}

function limitInWords(limit: SlotLimit, words: Wording): string {
  switch (limit.kind) {
    case 'period':
      return periodInWords(limit.from, limit.to, words);
    case 'startAt':
      return dayAndClockAt(words, limit.at);
    case 'notBefore':
      return wallMinutesAt(words.zone, limit.at) === 0
        ? `from ${words.day(dateAt(words.zone, limit.at))}`
        : `from ${dayAndClockAt(words, limit.at)}`;
    case 'notOnDate':
      return `not ${words.day(limit.date)}`;
    case 'onWeekdays':
      return `${weekdaysInWords(limit.weekdays, words)} only`;
    case 'notOnWeekdays':
      return `not ${weekdaysInWords(limit.weekdays, words)}`;
    case 'inHours':
    case 'notInHours': {
      const only = onlyHoursOf(limit);
      return only ? `${hoursInWords(only, words)} only` : `not ${hoursInWords(limit, words)}`;
    }
    case 'afterItem':
      return `after ${limit.title}`;
    case 'beforeItem':
      return `before ${limit.title}`;
  }
}

/** Short enough for a chip: "Mornings only", "Not today". */
export function describeLimit(limit: SlotLimit, words: Wording): string {
  return capitalised(limitInWords(limit, words));
}
