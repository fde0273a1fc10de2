import type { SlotLimit, WallHours } from '../../model';
import {
  NOON,
  dateOfDay,
  dayAt,
  instantOnDay,
  MINUTE,
  MINUTES_PER_DAY,
  wallMinutesAt,
  weekdayOfDay,
  zoneNamed,
  type DayNumber,
  type Instant,
  type WallMinutes,
} from '../../time';
import type { ReadingContext } from '../context';
import { wallTimeOf } from './clock';
import type { Days } from './days';
import type { TimePhrase } from './timePhrases';

/** A task that may only start later is due this many days after it may. */
const USUAL_DAYS_TO_DO = 7;
const EVENING = 17 * 60;

interface Due {
  day: DayNumber;
  time: WallMinutes | null;
}

export function daysOf({ days, otherDays }: TimePhrase): Days[] {
  return days ? [days, ...otherDays] : [];
}

export function weekdaysOf(time: TimePhrase): number[] | null {
  const all = daysOf(time);
  const named = all.length > 0 && all.every(({ weekdays }) => weekdays);
  return named ? [...new Set(all.flatMap(({ weekdays }) => weekdays ?? []))] : null;
}

function hoursOf({ hours, part }: TimePhrase): WallHours | undefined {
  return hours ?? (part && { start: part.start, end: part.end });
}

/** Collects what the phrases of one request mean together. */
export class TimingReading {
  readonly limits: SlotLimit[] = [];
  said: Due | null = null;
  implied: Due | null = null;
  readonly today: DayNumber;

  constructor(private readonly context: ReadingContext) {
    this.today = dayAt(context.zone, context.now);
  }

  at(day: DayNumber, minutes: WallMinutes): Instant {
    return instantOnDay(this.context.zone, day, minutes);
  }

  namedDay({ days, part }: TimePhrase): DayNumber | undefined {
    return days?.first ?? (part?.today ? this.today : undefined);
  }

  /** A clock time with no day is the next time that the clock shows it. */
  instantOf(time: TimePhrase, day = this.namedDay(time)): Instant | null {
    const { now, zone } = this.context;
    if (time.minutesAhead !== undefined) return now + time.minutesAhead * MINUTE;
    if (!time.clock) return null;
    const clockZone = time.clock.zoneName ? zoneNamed(time.clock.zoneName) : zone;
    const minutes = wallTimeOf(time.clock, time.part);
    const first = instantOnDay(clockZone, day ?? this.today, minutes);
    if (first >= now) return first;
    const eitherHalf = !time.clock.exact && !time.part && minutes < NOON;
    const evening = instantOnDay(clockZone, day ?? this.today, minutes + NOON);
    if (eitherHalf && evening >= now) return evening;
    return day === undefined ? instantOnDay(clockZone, this.today + 1, minutes) : first;
  }

  dueAt(instant: Instant): Due {
    const { zone } = this.context;
    return { day: dayAt(zone, instant - 1), time: wallMinutesAt(zone, instant) || MINUTES_PER_DAY };
  }

  nextDayWith(end: WallMinutes): DayNumber {
    return this.at(this.today, end) > this.context.now ? this.today : this.today + 1;
  }

  deadline(time: TimePhrase, wantedDay?: DayNumber): void {
    const { days, relation } = time;
    const day = (relation === 'by' ? days?.due : undefined) ?? this.namedDay(time) ?? wantedDay;
    const instant = this.instantOf(time, day);
    const hours = hoursOf(time);
    if (instant !== null) this.said = this.dueAt(instant);
    else if (hours) {
      const edge = relation === 'before' ? hours.start : hours.end;
      this.said = { day: day ?? this.nextDayWith(edge), time: edge };
    }
    // Slots end before the due date begins, which would leave no time at all for "by today".
    else if (day !== undefined) this.said = { day, time: day === this.today ? MINUTES_PER_DAY : null };
  }

  exclude(time: TimePhrase): void {
    const weekdays = weekdaysOf(time);
    const hours = hoursOf(time);
    if (weekdays) this.limits.push({ kind: 'notOnWeekdays', weekdays });
    else if (time.part?.today)
      this.limits.push({ kind: 'notBefore', at: this.at(this.today, time.part.end) });
    else if (time.days) daysOf(time).forEach((days) => this.excludeDays(days));
    else if (hours) this.limits.push({ kind: 'notInHours', ...hours });
    else if (time.clock) {
      const start = wallTimeOf(time.clock) % MINUTES_PER_DAY;
      this.limits.push({ kind: 'notInHours', start, end: (start + 60) % MINUTES_PER_DAY });
    }
  }

  excludeDays({ first, last }: Days): void {
    if (last - first >= 7 || (first <= this.today && last > first))
      return this.notBefore(this.at(last + 1, 0));
    for (let day = first; day <= last; day++) this.limits.push({ kind: 'notOnDate', date: dateOfDay(day) });
  }

  notBefore(at: Instant): void {
    this.limits.push({ kind: 'notBefore', at });
    this.implied ??= { day: dayAt(this.context.zone, at) + USUAL_DAYS_TO_DO, time: null };
  }

  /** "After 3" and "from Monday". With `onDay`, "after 3" is the rest of that day. */
  earliest(time: TimePhrase, onDay?: DayNumber): void {
    const { days, clock, relation } = time;
    const hours = hoursOf(time);
    const day = this.namedDay(time) ?? onDay;
    const edge = clock ? wallTimeOf(clock, time.part) : relation === 'after' ? hours?.end : hours?.start;
    const start = Math.min(edge ?? 0, MINUTES_PER_DAY);
    // An evening hour lies outside most working windows, so it has to count as stated.
    if (day === undefined && start >= EVENING)
      this.limits.push({ kind: 'inHours', start, end: MINUTES_PER_DAY });
    else if (day === undefined) this.limits.push({ kind: 'notInHours', start: 0, end: start });
    else if (relation === 'after' && clock) {
      this.wanted({ ...time, days: { first: day, last: day }, clock: undefined, hours: { start, end: 0 } });
    } else
      this.notBefore(
        this.at(relation === 'after' && days && edge === undefined ? days.last + 1 : day, start),
      );
  }

  /** "Before 3" and "not after 5", on any day. */
  latest(time: TimePhrase): void {
    const start = time.clock ? wallTimeOf(time.clock, time.part) : (hoursOf(time)?.start ?? NOON);
    if (start < MINUTES_PER_DAY) this.limits.push({ kind: 'notInHours', start, end: MINUTES_PER_DAY });
  }

  anyDay(time: TimePhrase): void {
    const weekdays = weekdaysOf(time);
    const start = time.clock && wallTimeOf(time.clock, time.part) % MINUTES_PER_DAY;
    const hours = start === undefined ? hoursOf(time) : { start, end: MINUTES_PER_DAY };
    if (weekdays) this.limits.push({ kind: 'onWeekdays', weekdays });
    if (hours) this.limits.push({ kind: 'inHours', ...hours });
  }

  wanted(time: TimePhrase): void {
    const start = this.instantOf(time);
    if (start !== null) {
      this.limits.push({ kind: 'startAt', at: start });
      this.implied = { day: dayAt(this.context.zone, start), time: MINUTES_PER_DAY };
      return;
    }
    const hours = hoursOf(time);
    const all = daysOf(time);
    const day = this.namedDay(time) ?? this.nextDayWith(hours?.end ?? MINUTES_PER_DAY);
    const first = Math.min(day, ...all.map((days) => days.first));
    const last = Math.max(day, ...all.map((days) => days.last));
    const stated = first === last ? hours : undefined;
    const end = stated && stated.end > stated.start ? stated.end : MINUTES_PER_DAY + (stated?.end ?? 0);
    const to = this.at(last, end);
    this.limits.push({ kind: 'period', from: this.at(first, stated?.start ?? 0), to, statesHours: !!stated });
    if (hours && !stated) this.limits.push({ kind: 'inHours', ...hours });
    if (all.length > 1 && all.every((days) => days.first === days.last)) {
      this.limits.push({
        kind: 'onWeekdays',
        weekdays: [...new Set(all.map((days) => weekdayOfDay(days.first)))],
      });
    }
    this.implied = this.dueAt(to);
  }
}
