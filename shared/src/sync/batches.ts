import type { RowEdit } from '../model';
import type { Stamp } from './clock';

/** One save. Its edits are applied together, and `seq` counts up from 1 in its queue. */
export interface Change {
  seq: number;
  stamp: Stamp;
  edits: RowEdit[];
}

export const SYNC_LIMITS = {
  /** The most edits in one push, and so in one change; also the most rows in one recovery. */
  edits: 500,
  /** A character takes at most three bytes, so a batch always fits the body. */
  batchCharacters: 300_000,
  bodyBytes: 1_000_000,
  rowsPerPage: 6000,
} as const;

/** Splits items into runs that each fit one request. */
function* runsOf<Item>(items: readonly Item[], editsIn: (item: Item) => number): Generator<Item[]> {
  let run: Item[] = [];
  let edits = 0;
  let characters = 0;
  for (const item of items) {
    const length = JSON.stringify(item).length + 1;
    edits += editsIn(item);
    characters += length;
    if (run.length > 0 && (edits > SYNC_LIMITS.edits || characters > SYNC_LIMITS.batchCharacters)) {
      yield run;
      [run, edits, characters] = [[], editsIn(item), length];
    }
    run.push(item);
  }
  if (run.length > 0) yield run;
}

/** A save's edits as one change or, if it is huge, several; or held rows as recovery requests. */
export function inBatches<Item>(items: readonly Item[]): Item[][] {
  return [...runsOf(items, () => 1)];
}

/** The changes from the head of the queue that fit one push. */
export function nextPush<Queued extends Change>(queue: readonly Queued[]): Queued[] {
  const [first = []] = runsOf(queue, ({ edits }) => Math.max(edits.length, 1));
  return first;
}
