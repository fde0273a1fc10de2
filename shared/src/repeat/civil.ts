import { DAY, weekdayOfDay, type DayNumber } from '../time';

/** Months since January of year 0. */
export function monthIndexOf(day: DayNumber): number {
  const date = new Date(day * DAY);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

export function firstDayOfMonth(monthIndex: number): DayNumber {
  return Date.UTC(1970, monthIndex - 1970 * 12) / DAY;
}

export function yearOf(day: DayNumber): number {
  return Math.floor(monthIndexOf(day) / 12);
}

export function firstDayOfWeek(day: DayNumber, weekStart: number): DayNumber {
  return day - ((weekdayOfDay(day) - weekStart + 7) % 7);
}

/** Where a day lies in its month or year: 1 is the first day, and `fromEnd` is -1 on the last. */
export interface Position {
  fromStart: number;
  fromEnd: number;
}

function positionIn(day: DayNumber, firstMonth: number, months: number): Position {
  return {
    fromStart: day - firstDayOfMonth(firstMonth) + 1,
    fromEnd: day - firstDayOfMonth(firstMonth + months),
  };
}

export function positionInMonth(day: DayNumber): Position {
  return positionIn(day, monthIndexOf(day), 1);
}

export function positionInYear(day: DayNumber): Position {
  return positionIn(day, yearOf(day) * 12, 12);
}

/** Which of its weekday a day is: the second Tuesday, the last Friday. */
export function inWeeks({ fromStart, fromEnd }: Position): Position {
  return { fromStart: Math.ceil(fromStart / 7), fromEnd: Math.floor(fromEnd / 7) };
}

/** A week belongs to the year that holds its fourth day. */
export function weekNumberOf(day: DayNumber, weekStart: number): Position {
  return inWeeks(positionInYear(firstDayOfWeek(day, weekStart) + 3));
}
