import { dateOfDay, dayNumberOf } from './dates';
import {
  DAY,
  MINUTE,
  type DayNumber,
  type Instant,
  type LocalDate,
  type Span,
  type WallMinutes,
} from './units';
import type { Zone } from './zone';

/**
 * When the wall clock shows `minutes` on `day`; 1440 and more run into the following days.
 * A time that a clock change skips moves forward, and one that occurs twice takes the first.
 */
export function instantOnDay(zone: Zone, day: DayNumber, minutes: WallMinutes): Instant {
  const wall = day * DAY + minutes * MINUTE;
  const earlier = zone.offsetAt(wall - DAY);
  if (zone.offsetAt(wall - earlier) === earlier) return wall - earlier;
  const later = zone.offsetAt(wall + DAY);
  return zone.offsetAt(wall - later) === later ? wall - later : wall - earlier;
}

export function instantOn(zone: Zone, date: LocalDate, minutes: WallMinutes): Instant {
  return instantOnDay(zone, dayNumberOf(date), minutes);
}

export function dayAt(zone: Zone, instant: Instant): DayNumber {
  return Math.floor((instant + zone.offsetAt(instant)) / DAY);
}

export function dateAt(zone: Zone, instant: Instant): LocalDate {
  return dateOfDay(dayAt(zone, instant));
}

export function wallMinutesAt(zone: Zone, instant: Instant): WallMinutes {
  const wall = instant + zone.offsetAt(instant);
  return Math.floor((wall - Math.floor(wall / DAY) * DAY) / MINUTE);
}

/** From the start of `first` to the end of `count` days; a day has 23 to 25 hours. */
export function spanOfDates(zone: Zone, first: LocalDate, count = 1): Span {
  const day = dayNumberOf(first);
  return { start: instantOnDay(zone, day, 0), end: instantOnDay(zone, day + count, 0) };
}

/** `HH:mm` as minutes since midnight. */
export function readWallMinutes(text: string): WallMinutes {
  return Number(text.slice(0, 2)) * 60 + Number(text.slice(3, 5));
}

/** A wall time written `YYYY-MM-DDTHH:mm`. */
export function readWallTime(zone: Zone, text: string): Instant {
  return instantOn(zone, text.slice(0, 10), readWallMinutes(text.slice(11)));
}

export function writeWallTime(zone: Zone, instant: Instant): string {
  return new Date(instant + zone.offsetAt(instant)).toISOString().slice(0, 16);
}
