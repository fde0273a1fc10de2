import { DAY, overlaps, type Span } from '../time';

interface Entry<Value> extends Span {
  value: Value;
}
type Bucket<Value> = Map<string, Entry<Value>>;

const NARROWEST_BUCKET = 4 * DAY;
const WIDENING = 8;

/**
 * Finds values by the span that they reach. Each sits in the bucket of its start, on the level whose
 * buckets are at least as wide as it is long, so a search reads a few buckets however many there are.
 */
export class ReachIndex<Value> {
  private readonly levels = new Map<number, Map<number, Bucket<Value>>>();
  private readonly bucketById = new Map<string, Bucket<Value>>();

  set(id: string, { start, end }: Span, value: Value): void {
    this.delete(id);
    let width = NARROWEST_BUCKET;
    while (width < end - start) width *= WIDENING;
    let level = this.levels.get(width);
    if (!level) this.levels.set(width, (level = new Map<number, Bucket<Value>>()));
    const position = Math.floor(start / width);
    let bucket = level.get(position);
    if (!bucket) level.set(position, (bucket = new Map<string, Entry<Value>>()));
    bucket.set(id, { start, end, value });
    this.bucketById.set(id, bucket);
  }

  delete(id: string): void {
    this.bucketById.get(id)?.delete(id);
    this.bucketById.delete(id);
  }

  overlapping(span: Span): Value[] {
    const found: Value[] = [];
    const collect = (entry: Entry<Value>): void => {
      if (overlaps(entry, span)) found.push(entry.value);
    };
    this.levels.forEach((level, width) => {
      const first = Math.floor(span.start / width) - 1;
      const last = Math.floor(span.end / width);
      if (last - first > level.size) level.forEach((bucket) => bucket.forEach(collect));
      else for (let position = first; position <= last; position++) level.get(position)?.forEach(collect);
    });
    return found;
  }
}
