import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
  minutesInDay,
} from 'date-fns/constants';

/** Milliseconds since the Unix epoch. */
export type Instant = number;
/** A calendar date with no zone, as `YYYY-MM-DD`. */
export type LocalDate = string;
/** A time on the wall clock, in minutes since midnight. */
export type WallMinutes = number;
/** Days since 1970-01-01: a LocalDate in the form that arithmetic wants. */
export type DayNumber = number;

export const SECOND = millisecondsInSecond;
export const MINUTE = millisecondsInMinute;
export const QUARTER_HOUR = 15 * MINUTE;
export const HOUR = millisecondsInHour;
export const DAY = millisecondsInDay;
export const MINUTES_PER_DAY = minutesInDay;
export const NOON: WallMinutes = MINUTES_PER_DAY / 2;

/** In milliseconds. The parts may be digits, as read from a text. */
export function clockLength(...[hours, minutes, seconds]: (string | number | undefined)[]): number {
  return Number(hours ?? 0) * HOUR + Number(minutes ?? 0) * MINUTE + Number(seconds ?? 0) * SECOND;
}

/** Half-open, so two spans that touch do not overlap. */
export interface Span {
  start: Instant;
  end: Instant;
}

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

export function minutesIn(span: Span): number {
  return (span.end - span.start) / MINUTE;
}
