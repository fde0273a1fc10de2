import { spanOfTiming, type Timing } from '../model';
import { overlaps, type Span, type Zone } from '../time';

/** One occurrence as a calendar file or a phone reports it. Cancelled ones are left out. */
export interface SourceOccurrence {
  /** The one-off's id at its source, or the id that a series' occurrences share. */
  sourceId: string;
  /** `changed` is an occurrence of a series that was edited by itself. */
  kind: 'single' | 'regular' | 'changed';
  /** Its start before any move, as `startKeyOf` writes it. Null when the source does not say. */
  originalKey: string | null;
  title: string;
  location: string;
  timing: Timing;
  /** `unmarked` blocks time if the event is timed, and not if it is all-day. Declined counts as free. */
  shownAs: 'busy' | 'free' | 'unmarked';
  isPrivate: boolean;
}

/** A successful read: all that the calendar holds in the range, but for the unreadable ids. */
export interface CalendarReading {
  range: Span;
  occurrences: SourceOccurrence[];
  unreadableIds: string[];
}

/** Awaited between small steps of long work, so that the caller can let the screen draw. */
export type Pause = () => Promise<void> | void;

export function startKeyOf({ start, startDate }: Timing): string {
  return startDate ?? String(start);
}

export function isInRange(zone: Zone, timing: Timing, range: Span): boolean {
  const span = spanOfTiming(zone, timing);
  return span !== null && overlaps({ start: span.start, end: Math.max(span.end, span.start + 1) }, range);
}
