import type { Zone } from '../time';
import { hasMovedSinceAgreed } from './duties';
import type { DutyItem, Item } from './types';

/** The first of an adult's other items that a duty overlaps. Those at its own place are the same visit. */
export function clashOf(duty: DutyItem, items: readonly Item[]): Item | null {
  for (const other of items) {
    if (other.start >= duty.leavesAt) break;
    if (other.leavesAt <= duty.start || !other.blocking || other.id === duty.id) continue;
    if (other.stop?.key !== duty.stop?.key) return other;
  }
  return null;
}

/** Sends an agreed duty back to asked when its event has since moved onto another of the adult's items. */
export function withMovedDutiesAsked(zone: Zone, items: readonly Item[]): Item[] {
  return items.map((item) =>
    item.kind === 'duty' &&
    item.duty.state === 'agreed' &&
    clashOf(item, items) !== null &&
    hasMovedSinceAgreed(zone, item.duty.row, item.occurrence)
      ? { ...item, duty: { ...item.duty, state: 'asked', movedIntoClash: true } }
      : item,
  );
}
