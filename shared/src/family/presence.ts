import type { Item, Trip, Wait } from '../schedule';
import type { Instant, Span } from '../time';
import type { MemberDay } from './familyDay';

type Doing =
  | { kind: 'item'; item: Item }
  | { kind: 'trip'; trip: Trip }
  | { kind: 'wait'; wait: Wait }
  /** `until` is when the next item or its trip starts; null when the day holds no more. */
  | { kind: 'free'; until: Instant | null };

export interface Presence {
  doing: Doing;
  next: Item | null;
}

/** Where the calendar puts a member. It reads no arrival, so it cannot tell that someone is late. */
export function presenceAt({ items, trips, waits }: MemberDay, now: Instant): Presence {
  const isOn = ({ start, end }: Span): boolean => start <= now && now < end;
  const live = items.filter(({ blocking, done }) => blocking && !done);
  const timed = live.filter(({ allDay }) => !allDay);
  const next = timed.find(({ start }) => start > now) ?? null;

  // Of several things at once, the one that began last is where they are.
  const item = timed.filter(({ start, leavesAt }) => isOn({ start, end: leavesAt })).pop();
  const trip = trips.filter(isOn).pop();
  if (trip && (!item || trip.start > item.start)) return { doing: { kind: 'trip', trip }, next };
  if (item) return { doing: { kind: 'item', item }, next };

  const wait = waits.find(isOn);
  if (wait) return { doing: { kind: 'wait', wait }, next };
  const wholeDay = live.find(({ allDay }) => allDay);
  if (wholeDay) return { doing: { kind: 'item', item: wholeDay }, next };
  const starts = [...timed, ...trips].map(({ start }) => start).filter((start) => start > now);
  return { doing: { kind: 'free', until: starts.length > 0 ? Math.min(...starts) : null }, next };
}
