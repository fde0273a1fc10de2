import { DAY, type DayNumber, type LocalDate } from './units';

export function dayNumberOf(date: LocalDate): DayNumber {
  return Date.parse(date) / DAY;
}

export function dateOfDay(day: DayNumber): LocalDate {
  return new Date(day * DAY).toISOString().slice(0, 10);
}

export function shiftDate(date: LocalDate, days: number): LocalDate {
  return dateOfDay(dayNumberOf(date) + days);
}

export function daysFromTo(from: LocalDate, to: LocalDate): number {
  return dayNumberOf(to) - dayNumberOf(from);
}

/** 0 is Sunday, 6 is Saturday. */
export function weekdayOfDay(day: DayNumber): number {
  return (((day + 4) % 7) + 7) % 7;
}

export function weekdayOfDate(date: LocalDate): number {
  return weekdayOfDay(dayNumberOf(date));
}

export function datesFrom(first: LocalDate, count: number): LocalDate[] {
  return Array.from({ length: count }, (_, index) => shiftDate(first, index));
}
