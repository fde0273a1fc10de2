import type { Timers } from '../platform/ports';

const SLICE = 250;

/** Works through a long list in slices, and lets the screen answer between them. */
export async function inSlices<Item>(
  timers: Timers,
  items: readonly Item[],
  work: (slice: Item[]) => void | Promise<void>,
): Promise<void> {
  for (let start = 0; start < items.length; start += SLICE) {
    if (start > 0) await timers.breathe();
    await work(items.slice(start, start + SLICE));
  }
}
