import type { Instant } from '../time';

/** A hybrid logical clock reading: milliseconds × 1000, plus a count that orders edits within one. */
export type Stamp = number;

const TICKS_PER_MS = 1000;

/** What a device keeps between runs to stamp its edits. */
export interface StampClock {
  /** Milliseconds to add to the device's time to get the server's. */
  offset: number;
  /** The greatest stamp given out or heard of. */
  last: Stamp;
}

export const NEW_CLOCK: StampClock = { offset: 0, last: 0 };

export function stampAt(instant: Instant): Stamp {
  return Math.floor(instant) * TICKS_PER_MS;
}

export function instantOf(stamp: Stamp): Instant {
  return Math.floor(stamp / TICKS_PER_MS);
}

/** The clock after one more edit. Its `last` is that edit's stamp. */
export function tickClock({ offset, last }: StampClock, deviceNow: Instant): StampClock {
  return { offset, last: Math.min(Math.max(last + 1, stampAt(deviceNow + offset)), Number.MAX_SAFE_INTEGER) };
}

/**
 * The clock after a reply from the server. One that ran ahead is pulled back, which is safe
 * because the server never lets a change lose to an earlier one from its own queue.
 */
export function hearServer(
  clock: StampClock,
  reply: { now: Instant; latestStamp: Stamp },
  deviceNow: Instant,
): StampClock {
  return {
    offset: reply.now - deviceNow,
    last: Math.max(reply.latestStamp, Math.min(clock.last, stampAt(reply.now))),
  };
}

/** A stamp from the future counts as made now, so that a wrong clock cannot lock a field. */
export function clampStamp(stamp: Stamp, now: Instant, latestStamp: Stamp): Stamp {
  return Math.min(stamp, Math.max(stampAt(now + 1) - 1, latestStamp + 1));
}
