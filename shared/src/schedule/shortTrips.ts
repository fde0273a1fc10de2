import { MINUTE, type Instant } from '../time';
import type { Item, Trip } from './types';
import type { Visit } from './visits';

function flag(trip: Trip, before: Item, after: Item, freeFrom: Instant): void {
  const betweenMin = (after.start - freeFrom) / MINUTE;
  // Leaving sooner mends a partial overlap, so it counts; an item inside another simply has no time.
  const isInside = before.leavesAt >= after.leavesAt;
  trip.shortMin = Math.ceil(trip.minutes - (isInside ? Math.max(0, betweenMin) : betweenMin));
  trip.squeeze = { before, after, availableMin: Math.max(0, Math.floor(betweenMin)) };
}

/** `homeFirst` is the trip home that comes just before this one, if there is one. */
export function flagTripTo(visit: Visit, trip: Trip, items: readonly Item[], homeFirst: Trip | null): void {
  let before: Item | null = null;
  for (const item of items) {
    if (item.start >= trip.end) break;
    if (item.leavesAt > (before?.leavesAt ?? trip.start)) before = item;
  }
  if (before !== null) flag(trip, before, visit.first, before.leavesAt);
  else if (homeFirst !== null && homeFirst.end > trip.start)
    flag(trip, homeFirst.item, visit.first, homeFirst.end);
}

export function flagTripHome(visit: Visit, trip: Trip, items: readonly Item[]): void {
  for (const item of items) {
    if (item.start >= trip.end) return;
    // What began before the visit is not reached late; it flags the trip there.
    if (item.leavesAt > trip.start && item.start >= visit.start)
      return flag(trip, visit.last, item, visit.end);
  }
}
