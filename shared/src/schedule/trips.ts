import { MINUTE, type Instant } from '../time';
import type { PlaceBook } from './places';
import { flagTripHome, flagTripTo } from './shortTrips';
import type { Item, Stop, Travel, Trip } from './types';
import { visitsAmong, type Visit } from './visits';

/** Going home between two visits has to leave this long there. */
const WORTH_GOING_HOME_MIN = 30;
/** "Go direct" joins visits up to this far apart, and so never to yesterday's. */
const LONGEST_CHOSEN_WAIT_MIN = 12 * 60;

function minutesFromHome({ ownMin, homeMin, parkMin }: Stop): number {
  return ownMin ?? homeMin + parkMin;
}

/** How far from a stop, in minutes, another item can change its trips or be touched by them. */
export function influenceMin(stop: Stop, places: PlaceBook): number {
  const longestTrip = Math.max(
    stop.ownMin ?? 0,
    Math.max(stop.homeMin, places.longestPairMin) + stop.parkMin,
  );
  return Math.max(
    2 * longestTrip + WORTH_GOING_HOME_MIN,
    stop.route === 'direct' ? LONGEST_CHOSEN_WAIT_MIN : 0,
  );
}

function tripTo(item: Item, to: Stop, from: Stop | null, minutes: number, guess: boolean): Trip {
  const leg = from === null ? 'there' : 'onward';
  const start = item.start - minutes * MINUTE;
  return {
    start,
    end: item.start,
    leg,
    item,
    from,
    to,
    minutes,
    guess,
    mode: to.mode,
    shortMin: 0,
    squeeze: null,
  };
}

function tripFromHome(item: Item, stop: Stop): Trip {
  return tripTo(item, stop, null, minutesFromHome(stop), stop.guess && stop.ownMin === null);
}

function tripOnward(from: Stop, { first, stop }: Visit, places: PlaceBook): Trip {
  if (from.key === stop.key) return tripTo(first, stop, from, 0, false);
  if (stop.ownMin !== null) return tripTo(first, stop, from, stop.ownMin, false);
  const pairMin = places.minutesBetween(from, stop);
  return tripTo(first, stop, from, (pairMin ?? stop.homeMin) + stop.parkMin, pairMin === null);
}

function tripHome({ end: start, last: item, stop }: Visit): Trip {
  const { homeMin: minutes, guess, mode } = stop;
  const end = start + minutes * MINUTE;
  return {
    start,
    end,
    leg: 'home',
    item,
    from: stop,
    to: null,
    minutes,
    guess,
    mode,
    shortMin: 0,
    squeeze: null,
  };
}

function liesBetween(item: Item, from: Instant, to: Instant): boolean {
  return item.start >= from && item.end <= to;
}

function goesDirect(from: Visit, to: Visit, items: readonly Item[]): boolean {
  const gapMin = (to.start - from.end) / MINUTE;
  if (to.stop.route === 'homeFirst') return false;
  if (to.stop.route === 'direct' && gapMin < LONGEST_CHOSEN_WAIT_MIN) return true;
  if (gapMin >= from.stop.homeMin + to.stop.homeMin + to.stop.parkMin + WORTH_GOING_HOME_MIN) return false;
  return !items.some((item) => item.atHome && liesBetween(item, from.end, to.start));
}

/** A hidden stop may be next door or the very same place, so the viewer cannot know the minutes. */
function isUnknowable(from: Visit, to: Visit): boolean {
  return from.stop.name === null || to.stop.name === null;
}

/** Lunch out during a day at the office: the way home is still from the office. A duty ends the visit. */
function isBreakFrom(outer: Visit, visit: Visit): boolean {
  return visit.end < outer.end && !outer.hasDuty && !visit.hasDuty;
}

function deepTravel(items: readonly Item[], places: PlaceBook): Travel {
  const travel: Travel = { trips: [], waits: [] };
  const goHome = (visit: Visit): Trip => {
    const trip = tripHome(visit);
    if (trip.minutes > 0) {
      flagTripHome(visit, trip, items);
      travel.trips.push(trip);
    }
    return trip;
  };

  let previous: Visit | null = null;
  for (const visit of visitsAmong(items)) {
    const from: Visit | null = previous !== null && goesDirect(previous, visit, items) ? previous : null;
    const homeFirst = previous !== null && from === null ? goHome(previous) : null;
    const trip: Trip = from ? tripOnward(from.stop, visit, places) : tripFromHome(visit.first, visit.stop);
    if (trip.minutes > 0) {
      if (from === null || !isUnknowable(from, visit)) flagTripTo(visit, trip, items, homeFirst);
      travel.trips.push(trip);
    }
    if (from !== null && from.end < trip.start) {
      travel.waits.push({ start: from.end, end: trip.start, at: from.stop, next: visit.first });
    }
    previous = from !== null && isBreakFrom(from, visit) ? from : visit;
  }
  if (previous !== null) goHome(previous);
  return travel;
}

function plainTravel(items: readonly Item[]): Travel {
  const trips: Trip[] = [];
  for (const item of items) {
    if (item.stop === null) continue;
    const trip = tripFromHome(item, item.stop);
    const last = trips[trips.length - 1];
    const isSameTrip = last?.start === trip.start && last.end === trip.end && last.to?.key === item.stop.key;
    if (trip.minutes > 0 && !isSameTrip) trips.push(trip);
  }
  return { trips, waits: [] };
}

export function takesClockTime(item: Item): boolean {
  return item.blocking && !item.allDay;
}

/** The trips and waits that one member's items, given in order, make between them. */
export function travelAmong(items: readonly Item[], places: PlaceBook, isPro: boolean): Travel {
  const travel = isPro ? deepTravel(items.filter(takesClockTime), places) : plainTravel(items);
  travel.trips.sort((a, b) => a.start - b.start || a.end - b.end);
  return travel;
}

/** The trips that are short now and were not, or are shorter of time than they were. */
export function newlyShort(trips: readonly Trip[], before: readonly Trip[]): Trip[] {
  const wasAsShort = (trip: Trip): boolean =>
    before.some(
      (old) =>
        old.item.id === trip.item.id &&
        (old.to === null) === (trip.to === null) &&
        old.shortMin >= trip.shortMin,
    );
  return trips.filter((trip) => trip.shortMin > 0 && !wasAsShort(trip));
}
