import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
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

export const MINUTE = millisecondsInMinute;
export const HOUR = millisecondsInHour;
export const DAY = millisecondsInDay;
export const MINUTES_PER_DAY = minutesInDay;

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
