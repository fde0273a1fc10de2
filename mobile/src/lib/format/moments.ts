import {
  DAY,
  MINUTE,
  dateAt,
  dayNumberOf,
  daysFromTo,
  wallMinutesAt,
  type Instant,
  type LocalDate,
  type Span,
  type WallMinutes,
  type Zone,
} from '@family-calendar/shared/time';
import { deviceDateFormat } from '../../platform/locale';

type Writer = (wallClock: number) => string;

/** Writes a wall clock reading, given as if it were UTC. Intl is slow on phones, so each answer is kept. */
function writerOf(options: Intl.DateTimeFormatOptions, space = ' '): Writer {
  const written = new Map<number, string>();
  let format: Intl.DateTimeFormat | undefined;
  return (wallClock) => {
    format ??= deviceDateFormat({ ...options, timeZone: 'UTC' });
    const text = written.get(wallClock) ?? format.format(wallClock).replaceAll(' ', space);
    written.set(wallClock, text);
    return text;
  };
}

/** Keeps "PM" on the line of its time. */
const UNBROKEN_SPACE = '\u00a0';
const writeTime = writerOf({ timeStyle: 'short' }, UNBROKEN_SPACE);
const writeHour = writerOf({ hour: 'numeric' });

const DAY_STYLES = {
  /** Wed 6 Jan */
  short: writerOf({ weekday: 'short', day: 'numeric', month: 'short' }),
  /** Wednesday 6 January */
  long: writerOf({ weekday: 'long', day: 'numeric', month: 'long' }),
  /** 6 Jan 2027 */
  withYear: writerOf({ day: 'numeric', month: 'short', year: 'numeric' }),
  /** 6 Jan */
  dayMonth: writerOf({ day: 'numeric', month: 'short' }),
  /** January 2027 */
  month: writerOf({ month: 'long', year: 'numeric' }),
  weekday: writerOf({ weekday: 'long' }),
  weekdayShort: writerOf({ weekday: 'short' }),
  weekdayLetter: writerOf({ weekday: 'narrow' }),
};

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const HALF_YEAR_DAYS = 182;
const FIRST_SUNDAY = 3;

export function formatWallTime(minutes: WallMinutes): string {
  return writeTime(minutes * MINUTE);
}

/** A timeline's label: "9 AM" on a 12-hour clock, "09:00" on a 24-hour one. */
export function formatHour(minutes: WallMinutes): string {
  const uses24Hours = formatWallTime(13 * 60).includes('13');
  return uses24Hours || minutes % 60 !== 0 ? formatWallTime(minutes) : writeHour(minutes * MINUTE);
}

export function formatTime(zone: Zone, instant: Instant): string {
  return formatWallTime(wallMinutesAt(zone, instant));
}

/** "9:00 – 10:30 AM": a day period that both ends share is written once. */
export function formatTimeRange(zone: Zone, span: Span): string {
  const [from, to] = [formatTime(zone, span.start), formatTime(zone, span.end)];
  const period = /\D+$/.exec(to)?.[0];
  return `${period && from.endsWith(period) ? from.slice(0, -period.length) : from} – ${to}`;
}

export function formatDay(date: LocalDate, style: keyof typeof DAY_STYLES = 'short'): string {
  return DAY_STYLES[style](dayNumberOf(date) * DAY);
}

/** 0 is Sunday. */
export function formatWeekday(
  weekday: number,
  style: 'weekday' | 'weekdayShort' | 'weekdayLetter' = 'weekday',
): string {
  return DAY_STYLES[style]((FIRST_SUNDAY + weekday) * DAY);
}

/** "Today", "Tomorrow", "Friday" within the coming week, and a date beyond it. */
export function formatRelativeDay(date: LocalDate, today: LocalDate): string {
  const ahead = daysFromTo(today, date);
  if (ahead > 1 && ahead < 7) return formatDay(date, 'weekday');
  return NEAR_DAYS[ahead] ?? formatDay(date, Math.abs(ahead) > HALF_YEAR_DAYS ? 'withYear' : 'short');
}

/** "Tomorrow, 9:00 AM". */
export function formatDayTime(zone: Zone, instant: Instant, today: LocalDate): string {
  return `${formatRelativeDay(dateAt(zone, instant), today)}, ${formatTime(zone, instant)}`;
}

/** "Tomorrow, 9:00 – 10:30 AM", naming both days when the span runs past midnight. */
export function formatDaySpan(zone: Zone, span: Span, today: LocalDate): string {
  const date = dateAt(zone, span.start);
  if (dateAt(zone, span.end - 1) <= date)
    return `${formatRelativeDay(date, today)}, ${formatTimeRange(zone, span)}`;
  return `${formatDayTime(zone, span.start, today)} – ${formatDayTime(zone, span.end, today)}`;
}
