import { dateOfDay, MINUTE, MINUTES_PER_DAY } from '../../time';
import type { ReadingContext } from '../context';
import type { TaskDraft } from '../draft';
import type { Sentence } from '../sentence';
import { findTimePhrases, type Relation, type TimePhrase } from './timePhrases';
import { daysOf, TimingReading, weekdaysOf } from './timingReading';

const FURTHEST_DAYS = 366 * 50;
const FURTHEST_MINUTES = 7 * MINUTES_PER_DAY;

type Timing = Pick<TaskDraft, 'deadline' | 'dueTime' | 'dueImplied' | 'limits'> & {
  repeats: boolean;
  isPast: boolean;
};

interface TimingStyle {
  /** "Set a reminder for Friday" names when to do it; "book a table for Friday" does not. */
  forMeansWhen: boolean;
  /** Hours with no day apply to every day, as in a reply to "None fit". */
  hoursOnAnyDay: boolean;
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

function among(phrases: readonly TimePhrase[], ...relations: Relation[]): TimePhrase[] {
  return phrases.filter(({ relation }) => relations.includes(relation));
}

/** Applies the phrases to the reading, and gives those that it used. The others stay in the title. */
function applyPhrases(
  reading: TimingReading,
  phrases: readonly TimePhrase[],
  style: TimingStyle,
): TimePhrase[] {
  const dues = among(phrases, 'by', 'before', 'notAfter');
  const datedDue = dues.filter(hasDay).pop();
  const dueDay = datedDue?.days?.due ?? datedDue?.days?.last ?? Infinity;
  const bare = among(phrases, 'at', 'only', 'every', style.forMeansWhen ? 'for' : 'at');
  const standing = bare.filter(isOnAnyDay);
  // In "buy a gift for the party on Saturday by Thursday", Saturday is about the party.
  const { joined, used } = joinWanted(
    bare.filter((time) => !isOnAnyDay(time) && (time.days?.first ?? reading.today) <= dueDay),
  );
  const wantedDay =
    joined?.days?.first === joined?.days?.last ? joined && reading.namedDay(joined) : undefined;
  const anyDayWillDo =
    wantedDay === undefined && (style.hoursOnAnyDay || datedDue !== undefined || standing.length > 0);
  const earliest = among(phrases, 'after', 'from');
  const restOfDay = earliest.find((time) => time.relation === 'after' && time.clock && !hasDay(time));
  const isOnlyADay = wantedDay !== undefined && !joined?.clock && !joined?.part && !joined?.hours;

  if (datedDue) reading.deadline(datedDue);
  if (joined && anyDayWillDo && !joined.clock && !hasDay(joined)) reading.anyDay(joined);
  else if (joined && !(isOnlyADay && restOfDay)) reading.wanted(joined);
  standing.forEach((time) => reading.anyDay(time));
  earliest.forEach((time) =>
    reading.earliest(time, isOnlyADay && time === restOfDay ? wantedDay : undefined),
  );
  among(phrases, 'not').forEach((time) => reading.exclude(time));
  const hourDues = dues.filter((time) => !hasDay(time));
  for (const time of hourDues) {
    if (anyDayWillDo || datedDue || time.relation === 'notAfter') reading.latest(time);
    else reading.deadline(time, wantedDay ?? joined?.days?.last);
  }
  return [
    ...(datedDue ? [datedDue] : []),
    ...used,
    ...standing,
    ...earliest,
    ...among(phrases, 'not'),
    ...hourDues,
  ];
}

/** Takes the words that say when the task is due and when it may be done. */
export function takeTiming(sentence: Sentence, context: ReadingContext, style: TimingStyle): Timing {
  const reading = new TimingReading(context);
  const { today, limits } = reading;
  const phrases = findTimePhrases(sentence, { today, country: context.country }).filter(
    (time) =>
      daysOf(time).every(({ last }) => last < today + FURTHEST_DAYS) &&
      Math.abs(time.minutesAhead ?? 0) <= FURTHEST_MINUTES,
  );
  const used = applyPhrases(reading, phrases, style);
  used.forEach((time) => sentence.take(time));

  // "Pack the bag for Friday" keeps its words, and is of no use after Friday.
  const neededFor = among(phrases, 'for').find((time) => time.days && !used.includes(time))?.days;
  if (neededFor && !neededFor.anyWeek) {
    reading.implied ??= { day: neededFor.first, time: neededFor.first <= today + 1 ? MINUTES_PER_DAY : null };
  }
  const due = reading.said ?? reading.implied;
  return {
    deadline: due && dateOfDay(due.day),
    dueTime: due?.time ?? null,
    dueImplied: due !== null && reading.said === null,
    limits,
    repeats: among(phrases, 'every').length > 0,
    isPast:
      (due !== null && reading.at(due.day, due.time ?? MINUTES_PER_DAY) <= context.now) ||
      limits.some((limit) => limit.kind === 'startAt' && limit.at < context.now - MINUTE),
  };
}
