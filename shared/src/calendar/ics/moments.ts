import ICAL from 'ical.js';
import {
  DAY,
  MINUTE,
  clockLength,
  dateOfDay,
  instantOnDay,
  type DayNumber,
  type Instant,
  type Zone,
} from '../../time';
import { BadEventError } from './limits';

/** A wall-clock reading, written as the instant at which UTC shows it. */
export type Wall = number;

/** A date or a time as the file gives it. A floating time has no zone. */
export interface Moment {
  wall: Wall;
  isDate: boolean;
  zone: Zone | null;
}

export const UTC: Zone = { name: 'UTC', offsetAt: () => 0 };

export function dayOfWall(wall: Wall): DayNumber {
  return Math.floor(wall / DAY);
}

export function instantOfWall(zone: Zone, wall: Wall): Instant {
  const day = dayOfWall(wall);
  return Math.round(instantOnDay(zone, day, (wall - day * DAY) / MINUTE));
}

export function wallAt(zone: Zone, instant: Instant): Wall {
  return instant + zone.offsetAt(instant);
}

export function readMoment(text: string, zone: Zone | null): Moment {
  const [, year, month, date, hours, minutes, seconds, utc] =
    /^(\d{4})-?(\d\d)-?(\d\d)(?:T([01]\d|2[0-4]):?([0-5]\d)(?::?([0-6]\d))?)?(Z?)$/i.exec(text.trim()) ?? [];
  const midnight = Date.parse(`${year}-${month}-${date}`);
  if (Number.isNaN(midnight) || !dateOfDay(midnight / DAY).endsWith(`${month}-${date}`)) {
    throw new BadEventError(`"${text.slice(0, 40)}" is not a date.`);
  }
  if (hours === undefined) return { wall: midnight, isDate: true, zone: null };
  const wall = midnight + clockLength(hours, minutes, seconds);
  return { wall, isDate: false, zone: utc ? UTC : zone };
}

/** Days follow the wall clock, and the rest is elapsed time. */
export interface Length {
  days: number;
  ms: number;
}

export function readLength(text: string): Length {
  try {
    const { weeks, days, hours, minutes, seconds, isNegative } = ICAL.Duration.fromString(text.toUpperCase());
    if (isNegative) return { days: 0, ms: 0 };
    return { days: weeks * 7 + days, ms: clockLength(hours, minutes, seconds) };
  } catch (cause) {
    throw new BadEventError(`"${text.slice(0, 40)}" is not a length of time.`, { cause });
  }
}
