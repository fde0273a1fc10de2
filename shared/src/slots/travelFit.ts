import {
  inItemOrder,
  influenceMin,
  newlyShort,
  travelAmong,
  widened,
  type Item,
  type Travel,
  type Trip,
} from '../schedule';
import { MINUTE, overlaps, type Span } from '../time';
import type { DiaryDay } from './diary';
import type { Inquiry } from './inquiry';
import type { Blocker, Obstacle } from './types';

const NO_TRIPS: readonly Trip[] = [];

/** The blocking items that can bear on the slot's trips, or whose trips can bear on it. */
function neighboursOf({ diary, task, item, buffer }: Inquiry, day: DiaryDay, slot: Span): Item[] {
  const reachMin = Math.max(
    item.stop ? influenceMin(item.stop, diary.reader.places) : 0,
    diary.dayOf(day.day - 1).influenceMin,
    day.influenceMin,
    diary.dayOf(day.day + 1).influenceMin,
  );
  if (reachMin === 0) return [];
  const span = widened(slot, reachMin * MINUTE + buffer);
  for (;;) {
    const items = diary.itemsIn(span, day, task.id);
    // A visit travels by the stop that opens it, which may lie further back.
    const opener = items.find(({ stop }) => stop !== null);
    if (opener === undefined || opener.start > span.start) return items;
    span.start = opener.start - 1;
  }
}

function needsHome({ task, stop }: Item): boolean {
  return task !== null && stop === null && !task.anywhere && !task.redacted;
}

/** A task with no place of its own leaves every trip as it is. */
function blockerAmongTrips(inquiry: Inquiry, { trips, waits }: Travel, slot: Span): Blocker | null {
  const { buffer, task, rules } = inquiry;
  const trip = trips.find((one) => overlaps(one, slot));
  if (trip) return { kind: 'trip', trip, retryAt: trip.end + buffer };
  const wait = task.anywhere || rules === 'clashes' ? undefined : waits.find((one) => overlaps(one, slot));
  if (wait) return { kind: 'wait', wait, retryAt: wait.end };
  const padded = widened(slot, buffer);
  const near = trips.find((one) => overlaps(one, padded));
  if (!near) return null;
  return {
    kind: 'buffer',
    item: near.item,
    trip: near,
    bufferMin: buffer / MINUTE,
    retryAt: near.end + buffer,
  };
}

function obstacleOnRoute(
  inquiry: Inquiry,
  items: readonly Item[],
  own: Item,
  travel: Travel,
): Obstacle | null {
  const { diary, buffer, earliest, rules } = inquiry;
  const others = travel.trips.filter(({ item }) => item !== own);
  const outing = { start: own.start, end: own.end };
  for (const trip of travel.trips) {
    if (trip.item !== own) continue;
    if (trip.start < earliest) return { kind: 'past', earliest, trip };
    const item = items.find((one) => overlaps(one, trip)) ?? others.find((one) => overlaps(one, trip))?.item;
    if (item) return { kind: 'ownTrip', trip, item };
    outing.start = Math.min(outing.start, trip.start);
    outing.end = Math.max(outing.end, trip.end);
  }
  const travelWithout = (): Travel => travelAmong(items, diary.reader.places, diary.view.isPro);
  const [short] = others.some(({ shortMin }) => shortMin > 0)
    ? newlyShort(others, travelWithout().trips)
    : [];
  if (short) return { kind: 'makesShort', trip: short };
  const trip = others.find((one) => overlaps(one, own));
  if (trip) return { kind: 'trip', trip };
  if (rules === 'clashes') return null;

  const padded = widened(outing, buffer);
  const nearTrip = others.find((one) => overlaps(one, padded)) ?? null;
  const near = nearTrip?.item ?? items.find((one) => !one.allDay && overlaps(one, padded));
  if (near) return { kind: 'buffer', item: near, trip: nearTrip, bufferMin: buffer / MINUTE };
  const isOutDuring = (item: Item, { waits }: Travel): boolean => waits.some((wait) => overlaps(wait, item));
  const stranded = items.find(
    (one) => needsHome(one) && isOutDuring(one, travel) && !isOutDuring(one, travelWithout()),
  );
  return stranded ? { kind: 'keepsOut', item: stranded } : null;
}

/** What the member's travel has against the slot, or else the task's own trips. */
export function fitWithTravel(inquiry: Inquiry, day: DiaryDay, slot: Span): Blocker | readonly Trip[] {
  const { diary, item } = inquiry;
  const { places } = diary.reader;
  const items = neighboursOf(inquiry, day, slot);
  if (item.stop === null && !items.some(({ stop }) => stop !== null)) return NO_TRIPS;
  if (item.stop === null && !item.atHome) {
    return blockerAmongTrips(inquiry, travelAmong(items, places, diary.view.isPro), slot) ?? NO_TRIPS;
  }
  // A stop, or an item at home, changes the trips around it, so they are derived again with it.
  const own: Item = { ...item, start: slot.start, end: slot.end, leavesAt: slot.end };
  const travel = travelAmong([...items, own].sort(inItemOrder), places, diary.view.isPro);
  const obstacle = obstacleOnRoute(inquiry, items, own, travel);
  return obstacle ? { ...obstacle, retryAt: slot.start } : travel.trips.filter((trip) => trip.item === own);
}
