import type { WallHours } from '../model';
import { MINUTES_PER_DAY, instantOnDay, type DayNumber, type Instant, type Span, type Zone } from '../time';

/** Wall-clock hours that begin on a day; an end at or before the start lies on the next. */
export function hoursOnDay(zone: Zone, day: DayNumber, { start, end }: WallHours): Span {
  return {
    start: instantOnDay(zone, day, start),
    end: instantOnDay(zone, day, end > start ? end : end + MINUTES_PER_DAY),
  };
}

/** The same hours on the day before, the day itself and the day after: all that a slot that day can touch. */
export function hoursAround(zone: Zone, day: DayNumber, hours: WallHours): Span[] {
  return [hoursOnDay(zone, day - 1, hours), hoursOnDay(zone, day, hours), hoursOnDay(zone, day + 1, hours)];
}

/** The first start, from the slot's own, at which it lies wholly in one of the spans. Infinity if none. */
export function nextStartInside(spans: readonly (Span | null)[], slot: Span): Instant {
  let next = Infinity;
  for (const span of spans) {
    if (span === null) continue;
    const start = Math.max(span.start, slot.start);
    if (start < next && start + slot.end - slot.start <= span.end) next = start;
  }
  return next;
}
