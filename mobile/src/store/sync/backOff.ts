import type { Timers } from '../../platform/ports';

const FIRST_MS = 1000;
const LONGEST_MS = 30_000;

/** Doubles with each failure, and is spread so that a server's devices do not all come back at once. */
export function backOffMs(timers: Timers, failures: number): number {
  return Math.min(FIRST_MS * 2 ** (failures - 1), LONGEST_MS) * (1 - timers.jitter() / 4);
}
