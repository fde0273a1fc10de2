import { tzOffset } from '@date-fns/tz';
import { DAY, MINUTE, type Instant } from './units';

export interface Zone {
  readonly name: string;
  /** Milliseconds to add to an instant to read the wall clock. */
  offsetAt(instant: Instant): number;
}

interface DayOffsets {
  before: number;
  changesAt: Instant;
  after: number;
}

function lookUpOffset(name: string, instant: Instant): number {
  if (!Number.isFinite(instant)) throw new RangeError('That is not a date and time.');
  const minutes = tzOffset(name, new Date(instant));
  if (Number.isNaN(minutes)) throw new RangeError(`Unknown time zone: ${name}`);
  return Math.round(minutes * MINUTE);
}

function offsetsOfDay(name: string, utcDay: number): DayOffsets {
  let low = utcDay * DAY;
  let high = low + DAY;
  const before = lookUpOffset(name, low);
  const after = lookUpOffset(name, high);
  while (before !== after && high - low > MINUTE) {
    const middle = low + Math.floor((high - low) / 2 / MINUTE) * MINUTE;
    if (lookUpOffset(name, middle) === before) low = middle;
    else high = middle;
  }
  return { before, changesAt: high, after };
}

// Asking Intl costs more than a whole slot search, so each day is looked up once.
function cachedZone(name: string): Zone {
  const days = new Map<number, DayOffsets>();
  return {
    name,
    offsetAt(instant) {
      const utcDay = Math.floor(instant / DAY);
      let offsets = days.get(utcDay);
      if (offsets === undefined) days.set(utcDay, (offsets = offsetsOfDay(name, utcDay)));
      return instant < offsets.changesAt ? offsets.before : offsets.after;
    },
  };
}

const zones = new Map<string, Zone>();

export function zoneNamed(name: string): Zone {
  let zone = zones.get(name);
  if (zone === undefined) zones.set(name, (zone = cachedZone(name)));
  return zone;
}

export function isKnownZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
