import type { Instant, Span } from '../time';
import { takesClockTime } from './trips';
import type { Agenda, Commitment, Item, Trip } from './types';

function commitmentsOf(items: readonly Item[], trips: readonly Trip[]): Commitment[] {
  const there = new Map<Item, Trip>();
  const homeward: Trip[] = [];
  for (const trip of trips) {
    if (trip.leg === 'home') homeward.push(trip);
    else there.set(trip.item, trip);
  }
  const commitments: Commitment[] = [];
  let passed = 0;
  for (const item of items) {
    if (!takesClockTime(item)) continue;
    while ((homeward[passed]?.start ?? Infinity) < item.start) passed++;
    const wayHome =
      item.stop === null || item.stop.route === 'none' ? undefined : firstAfter(item, homeward, passed);
    const tripThere = there.get(item) ?? null;
    const tripHome = wayHome?.item === item ? wayHome : null;
    const start = tripThere?.start ?? item.start;
    commitments.push({
      start,
      end: tripHome?.end ?? item.leavesAt,
      item,
      getReadyAt: start,
      leaveBy: tripThere?.start ?? null,
      homeBy: wayHome?.end ?? null,
      tripThere,
      tripHome,
    });
  }
  return commitments.sort((a, b) => a.start - b.start);
}

function firstAfter(item: Item, trips: readonly Trip[], fromIndex: number): Trip | undefined {
  let index = fromIndex;
  while ((trips[index]?.start ?? Infinity) < item.leavesAt) index++;
  return trips[index];
}

/** Commitments with the buffers around them. `buffer` is in milliseconds. */
export function bufferedCommitments(
  items: readonly Item[],
  trips: readonly Trip[],
  buffer: number,
): Pick<Agenda, 'commitments' | 'buffers' | 'noBreather'> {
  const commitments = commitmentsOf(items, trips);
  const buffers: Span[] = [];
  const noBreather: Instant[] = [];
  if (buffer === 0 || commitments.length === 0) return { commitments, buffers, noBreather };

  let busyUntil = -Infinity;
  for (const commitment of commitments) {
    const { start, end } = commitment;
    const gap = start - busyUntil;
    if (gap > 0 && gap < Infinity) buffers.push({ start: busyUntil, end: busyUntil + Math.min(gap, buffer) });
    if (gap >= 2 * buffer) buffers.push({ start: start - buffer, end: start });
    if (gap === 0 && !noBreather.includes(start)) noBreather.push(start);
    if (gap > 0) commitment.getReadyAt = start - Math.min(gap, buffer);
    busyUntil = Math.max(busyUntil, end);
  }
  buffers.push({ start: busyUntil, end: busyUntil + buffer });
  return { commitments, buffers, noBreather };
}
