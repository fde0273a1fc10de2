import type { Row, SlotLimit, WallHours } from '../model';
import type { DayDrain, Item, Trip, Wait } from '../schedule';
import type { Instant, Span } from '../time';

export type Task = Row<'task'>;

/** Why a time is not valid for a task. */
export type Obstacle =
  /** It, or its `trip`, would start before `earliest`. */
  | { kind: 'past'; earliest: Instant; trip: Trip | null }
  | { kind: 'deadline'; endsBy: Instant }
  /** `item` is the one that an "after" or "before" limit names, if the day has it. */
  | { kind: 'limit'; limit: SlotLimit; item: Item | null }
  /** `window` is null on a day off or away. */
  | { kind: 'window'; window: Span | null; away: boolean }
  | { kind: 'allowedHours'; hours: WallHours }
  | { kind: 'dismissed'; time: Span }
  /** An event, a duty or another task's block. */
  | { kind: 'item'; item: Item }
  /** Another item's trip. */
  | { kind: 'trip'; trip: Trip }
  /** The task's own `trip` would run into `item`, or into one of its trips. */
  | { kind: 'ownTrip'; trip: Trip; item: Item }
  | { kind: 'makesShort'; trip: Trip }
  /** Less than one buffer from `item`, or from its `trip`. */
  | { kind: 'buffer'; item: Item; trip: Trip | null; bufferMin: number }
  /** The member is out between two stops. */
  | { kind: 'wait'; wait: Wait }
  /** It would keep the member out during `item`, a task that they mean to do at home. */
  | { kind: 'keepsOut'; item: Item }
  /** An errand after noon on a drained day, or an errand or high-energy task on a low-energy one. */
  | { kind: 'drained'; day: DayDrain };

/** No later start on the same day, before `retryAt`, gets past the obstacle. */
export type Blocker = Obstacle & { retryAt: Instant };

export interface SlotOptions {
  /**
   * - `offer`, the default: every rule.
   * - `ownChoice`: a time that the user picked. What they asked for or dismissed earlier does not bind them.
   * - `clashes`: only what cannot be done, for a block that has already been accepted.
   */
  rules?: 'offer' | 'ownChoice' | 'clashes';
  /** Times that no slot may overlap, besides the task's dismissed proposals. */
  avoid?: readonly Span[];
  notBefore?: Instant;
}

/** What decided a slot's score, and its place in the order. */
export interface SlotFacts {
  /** A high-energy task wholly in peak hours, or covering all of them. */
  peak: boolean;
  low: boolean;
  drained: boolean;
  /** For an errand: the visit to the same place that it directly follows or precedes. */
  nearVisit: Item | null;
  dayHasTasks: boolean;
  /** Valid only because the user named these hours. Such slots come after the others. */
  outsideWindow: boolean;
  /** The clock time that the user asked for, if they did. */
  wantedStart: Instant | null;
}

export interface Slot extends Span {
  score: number;
  facts: SlotFacts;
  /** The task's own trips. */
  trips: readonly Trip[];
}
