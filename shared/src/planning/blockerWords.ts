import type { EventProblem, Item, Trip } from '../schedule';
import type { Blocker } from '../slots';
import { dateAt, wallMinutesAt, type Instant } from '../time';
import { DAY_PARTS, describeLimit } from './limitWords';
import {
  capitalised,
  clockAt,
  clockRange,
  dayAndClockAt,
  destination,
  hoursRange,
  named,
  whose,
  type Wording,
} from './wording';

const PASSED = 'That time has passed, or is too close to now.';

function tripName({ leg, item }: Trip): string {
  return `trip ${leg === 'home' ? 'home from' : 'to'} ${destination(item)}`;
}

function itemInTheWay(item: Item, words: Wording): string {
  const when = item.allDay ? 'all day' : clockRange(words, item);
  return `${words.name === null ? 'You have' : `${words.name} has`} ${named(item)} then, ${when}.`;
}

function tripInTheWay(trip: Trip, words: Wording): string {
  return `That is during ${whose(words)} ${tripName(trip)}, ${clockRange(words, trip)}.`;
}

function tripCutShort(trip: Trip, words: Wording): string {
  return `It would leave ${whose(words)} ${tripName(trip)} ${words.duration(trip.shortMin)} short.`;
}

function pastDeadline(endsBy: Instant, words: Wording): string {
  return wallMinutesAt(words.zone, endsBy) === 0
    ? `It has to be finished before ${words.day(dateAt(words.zone, endsBy))}.`
    : `It has to be finished by ${dayAndClockAt(words, endsBy)}.`;
}

function outsideWindow({ window, away }: Extract<Blocker, { kind: 'window' }>, words: Wording): string {
  if (window) return `That is outside ${whose(words)} hours for that day, ${clockRange(words, window)}.`;
  return away ? 'That day is marked as away.' : `That is one of ${whose(words)} days off.`;
}

function brokenLimit({ limit, item }: Extract<Blocker, { kind: 'limit' }>, words: Wording): string {
  const asked = `You asked for “${describeLimit(limit, words)}”`;
  if (limit.kind !== 'afterItem' && limit.kind !== 'beforeItem') return `${asked}.`;
  return item ? `${asked}, which is ${clockRange(words, item)}.` : `${asked}, which is not on that day.`;
}

/** Why a task cannot go at a time, as one sentence. */
export function describeBlocker(blocker: Blocker, words: Wording): string {
  switch (blocker.kind) {
    case 'past':
      return blocker.trip
        ? `That is too soon: it means leaving at ${clockAt(words, blocker.trip.start)}.`
        : PASSED;
    case 'deadline':
      return pastDeadline(blocker.endsBy, words);
    case 'limit':
      return brokenLimit(blocker, words);
    case 'window':
      return outsideWindow(blocker, words);
    case 'allowedHours':
      return `This task can only be done ${hoursRange(words, blocker.hours)}.`;
    case 'dismissed':
      return `You passed on ${clockRange(words, blocker.time)}.`;
    case 'item':
      return itemInTheWay(blocker.item, words);
    case 'trip':
      return tripInTheWay(blocker.trip, words);
    case 'ownTrip': {
      const { trip, item } = blocker;
      const way = trip.leg === 'home' ? 'home' : 'there';
      return `The ${words.duration(trip.minutes)} trip ${way} would run into the time needed for ${named(item)}.`;
    }
    case 'makesShort':
      return tripCutShort(blocker.trip, words);
    case 'buffer': {
      const neighbour = blocker.trip ? `the ${tripName(blocker.trip)}` : named(blocker.item);
      return `That cuts into ${whose(words)} ${words.duration(blocker.bufferMin)} buffer next to ${neighbour}.`;
    }
    case 'wait': {
      const { wait } = blocker;
      return `That is time out of the house, ${clockRange(words, wait)}, before ${named(wait.next)}.`;
    }
    case 'keepsOut':
      return `It would mean being out during ${named(blocker.item)}, ${clockRange(words, blocker.item)}.`;
    case 'drained':
      return blocker.day.lowEnergy
        ? 'That is a low-energy day, so it is kept light.'
        : `That is a drained day, so errands end by ${words.time(DAY_PARTS.morning.end)}.`;
  }
}

/** What is wrong with an event's time, as one sentence. Give the wording for `problem.memberId`. */
export function describeEventProblem(problem: EventProblem, words: Wording): string {
  switch (problem.kind) {
    case 'past':
      return 'That time has passed.';
    case 'item':
      return itemInTheWay(problem.item, words);
    case 'trip':
      return tripInTheWay(problem.trip, words);
    case 'dutyClash':
      return `${capitalised(whose(words))} duty ${named(problem.duty)} would clash with ${named(problem.item)}.`;
    case 'short':
      return tripCutShort(problem.trip, words);
    case 'buffer':
      return `That cuts into ${whose(words)} buffer next to ${named(problem.item)}.`;
  }
}
