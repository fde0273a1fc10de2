import type { Span } from '../time';
import type { Item, Stop } from './types';

/** Stops at one place that touch or overlap. It travels by the minutes of the stop that opens it. */
export interface Visit extends Span {
  stop: Stop;
  first: Item;
  /** The item that the member leaves last. */
  last: Item;
  hasDuty: boolean;
}

/** The items are in order, and so are the visits. */
export function visitsAmong(items: readonly Item[]): Visit[] {
  const visits: Visit[] = [];
  const latestAt = new Map<string, Visit>();
  for (const item of items) {
    const { stop, start, leavesAt } = item;
    if (stop === null || stop.route === 'none') continue;
    let visit = latestAt.get(stop.key);
    if (visit === undefined || visit.end < start) {
      visit = { start, end: leavesAt, stop, first: item, last: item, hasDuty: false };
      visits.push(visit);
      latestAt.set(stop.key, visit);
    } else if (leavesAt > visit.end) {
      visit.end = leavesAt;
      visit.last = item;
    }
    visit.hasDuty ||= item.kind === 'duty';
  }
  return visits;
}
