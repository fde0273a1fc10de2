import { spanOfDates, daysFromTo, type Instant, type LocalDate, type Span, type Zone } from '../time';
import type { RowProblem } from './declaration';
import { instant, localDate } from './values';

/** A timed row has `start` and `end`. An all-day one has `startDate` and an exclusive `endDate`. */
export interface Timing {
  start: Instant | null;
  end: Instant | null;
  startDate: LocalDate | null;
  endDate: LocalDate | null;
}

export const timingFields = {
  start: instant.nullable().default(null),
  end: instant.nullable().default(null),
  startDate: localDate.nullable().default(null),
  endDate: localDate.nullable().default(null),
};

export const TIMING_FIELDS = ['start', 'end', 'startDate', 'endDate'] as const;

export function timed({ start, end }: Span): Timing {
  return { start, end, startDate: null, endDate: null };
}

export function onDates(startDate: LocalDate, endDate: LocalDate): Timing {
  return { start: null, end: null, startDate, endDate };
}

export function spanOfTiming(zone: Zone, { start, end, startDate, endDate }: Timing): Span | null {
  if (start !== null && end !== null) return { start, end };
  if (startDate === null || endDate === null) return null;
  return spanOfDates(zone, startDate, daysFromTo(startDate, endDate));
}

export function hasTiming(timing: Timing): boolean {
  return TIMING_FIELDS.some((field) => timing[field] !== null);
}

export function timingProblem({ start, end, startDate, endDate }: Timing): RowProblem | null {
  if (start !== null && end !== null && startDate === null && endDate === null) {
    return end < start ? { field: 'end', message: 'The end is before the start.' } : null;
  }
  if (start === null && end === null && startDate !== null && endDate !== null) {
    return endDate <= startDate ? { field: 'endDate', message: 'The last day is before the first.' } : null;
  }
  return { field: 'start', message: 'Give a start and an end, or the dates of an all-day event.' };
}
