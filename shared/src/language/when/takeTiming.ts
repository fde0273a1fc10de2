import type { SlotLimit, WallHours } from '../../model';
import {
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
import type { TaskDraft } from '../draft';
import type { Sentence } from '../sentence';
import { NOON, wallTimeOf } from './clock';
import type { Days } from './days';
import { findTimePhrases, type TimePhrase } from './timePhrases';

/** A task that may only start later is due this many days after it may. */
const USUAL_DAYS_TO_DO = 7;
const FURTHEST_DAYS = 366 * 50;

export type Timing = Pick<TaskDraft, 'deadline' | 'dueTime' | 'dueImplied' | 'limits'> & {
  repeats: boolean;
  isPast: boolean;
};

export interface TimingStyle {
  /** "Set a reminder for Friday" names when to do it; "book a table for Friday" does not. */
  forMeansWhen: boolean;
  /** Hours with no day apply to every day, as in a reply to "None fit". */
  hoursOnAnyDay: boolean;
}

interface Due {
  day: DayNumber;
  time: WallMinutes | null;
}

function daysOf({ days, otherDays }: TimePhrase): Days[] {
  return days ? [days, ...otherDays] : [];
}

function weekdaysOf(time: TimePhrase): number[] | null {
  const all = daysOf(time);
  const named = all.length > 0 && all.every(({ weekdays }) => weekdays);
  return named ? [...new Set(all.flatMap(({ weekdays }) => weekdays ?? []))] : null;
}

function hoursOf({ hours, part }: TimePhrase): WallHours | undefined {
  return hours ?? (part && { start: part.start, end: part.end });
}

/** Collects what the phrases of one request mean together. */
class TimingReading {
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
      const edge =
        relation === 'before' || (hours.start === NOON && hours.end < 17 * 60) ? hours.start : hours.end;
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

  earliest(time: TimePhrase): void {
    const { days, relation } = time;
    const hours = hoursOf(time);
    const day = this.namedDay(time);
    const edge = time.clock
      ? wallTimeOf(time.clock, time.part)
      : relation === 'after'
        ? hours?.end
        : hours?.start;
    if (day === undefined)
      this.limits.push({ kind: 'notInHours', start: 0, end: Math.min(edge ?? 0, MINUTES_PER_DAY) });
    else if (edge !== undefined) this.notBefore(this.at(day, edge));
    else this.notBefore(this.at(relation === 'after' && days ? days.last + 1 : day, 0));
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

function hasDay({ days, part, minutesAhead }: TimePhrase): boolean {
  return days !== undefined || part?.today === true || minutesAhead !== undefined;
}

function isOnAnyDay(time: TimePhrase): boolean {
  const anyWeek = time.days?.anyWeek === true || (time.relation === 'only' && weekdaysOf(time) !== null);
  return (
    time.relation === 'every' ||
    anyWeek ||
    (!hasDay(time) && (time.relation === 'only' || !!time.part?.anyDay))
  );
}

/** "On Friday call the bank at 3" is one wanted time. A second day or time belongs to the title. */
function joinWanted(phrases: readonly TimePhrase[]): { joined: TimePhrase | undefined; used: TimePhrase[] } {
  let joined: TimePhrase | undefined;
  const used = phrases.filter((time) => {
    const clashes =
      joined &&
      ((hasDay(joined) && hasDay(time)) || ((joined.clock ?? joined.hours) && (time.clock ?? time.hours)));
    if (!clashes)
      joined = { ...time, ...joined, otherDays: [...time.otherDays, ...(joined?.otherDays ?? [])] };
    return !clashes;
  });
  return { joined, used };
}

/** Takes the words that say when the task is due and when it may be done. */
export function takeTiming(sentence: Sentence, context: ReadingContext, style: TimingStyle): Timing {
  const reading = new TimingReading(context);
  const { today, limits } = reading;
  const phrases = findTimePhrases(sentence, { today, country: context.country }).filter(
    (time) =>
      daysOf(time).every(({ last }) => last < today + FURTHEST_DAYS) &&
      (time.minutesAhead ?? 0) < FURTHEST_DAYS,
  );
  const withRelation = (...relations: TimePhrase['relation'][]): TimePhrase[] =>
    phrases.filter(({ relation }) => relations.includes(relation));
  const use = (time: TimePhrase): void => sentence.take(time);

  const dues = withRelation('by', 'before');
  const datedDue = dues.filter(hasDay).pop();
  const free = withRelation('at', 'only', 'every', ...(style.forMeansWhen ? (['for'] as const) : []));
  const dueDay = datedDue?.days?.due ?? datedDue?.days?.last ?? Infinity;
  // In "buy a gift for the party on Saturday by Thursday", Saturday is about the party.
  const { joined, used } = joinWanted(
    free.filter((time) => !isOnAnyDay(time) && (time.days?.first ?? today) <= dueDay),
  );
  const wantedDay = joined && reading.namedDay(joined);
  const anyDayWillDo =
    wantedDay === undefined && (style.hoursOnAnyDay || datedDue !== undefined || free.some(isOnAnyDay));

  if (datedDue) {
    reading.deadline(datedDue);
    use(datedDue);
  }
  if (joined && anyDayWillDo && !joined.clock && !hasDay(joined)) reading.anyDay(joined);
  else if (joined) reading.wanted(joined);
  used.forEach(use);

  for (const time of phrases) {
    const { relation } = time;
    const isHourLimit = relation === 'notAfter' || (dues.includes(time) && !hasDay(time));
    if (relation === 'not') reading.exclude(time);
    else if (relation === 'after' && hasDay(time) && time.clock) {
      reading.wanted({
        ...time,
        clock: undefined,
        hours: { start: wallTimeOf(time.clock, time.part), end: 0 },
      });
    } else if (relation === 'after' || relation === 'from') reading.earliest(time);
    else if (free.includes(time) && isOnAnyDay(time)) reading.anyDay(time);
    else if (!isHourLimit) continue;
    else if (hasDay(time) || (relation !== 'notAfter' && !anyDayWillDo && !datedDue))
      reading.deadline(time, wantedDay);
    else {
      const start = time.clock ? wallTimeOf(time.clock, time.part) : (hoursOf(time)?.start ?? NOON);
      if (start < MINUTES_PER_DAY) limits.push({ kind: 'notInHours', start, end: MINUTES_PER_DAY });
    }
    use(time);
  }

  // "Pack the bag for Friday" keeps its words, and is of no use after Friday.
  const neededFor = withRelation('for').find((time) => time.days && !free.includes(time))?.days;
  if (neededFor && !neededFor.anyWeek) {
    reading.implied ??= { day: neededFor.first, time: neededFor.first <= today + 1 ? MINUTES_PER_DAY : null };
  }
  const due = reading.said ?? reading.implied;
  return {
    deadline: due && dateOfDay(due.day),
    dueTime: due?.time ?? null,
    dueImplied: due !== null && reading.said === null,
    limits,
    repeats: withRelation('every').length > 0,
    isPast:
      (due !== null && reading.at(due.day, due.time ?? MINUTES_PER_DAY) <= context.now) ||
      limits.some((limit) => limit.kind === 'startAt' && limit.at < context.now - MINUTE),
  };
}
