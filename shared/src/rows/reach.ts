import type { Row, Timing } from '../model';
import { DAY, type LocalDate, type Span } from '../time';
import type { DatedEntity } from './householdRows';

export const ALL_TIME: Span = { start: Date.parse('1800-01-01'), end: Date.parse('2400-01-01') };

// A date lies within a day of its UTC midnight in every zone.
function aroundDates(first: LocalDate, end: LocalDate = first): Span {
  return { start: Date.parse(first) - DAY, end: Date.parse(end) + 2 * DAY };
}

function ownReach({ start, end, startDate, endDate }: Timing): Span | null {
  if (start !== null && end !== null) return { start, end: end + 1 };
  return startDate !== null && endDate !== null ? aroundDates(startDate, endDate) : null;
}

function eventReach(event: Row<'event'>): Span {
  const first = ownReach(event);
  if (first === null || event.listsOccurrences) return ALL_TIME;
  if (event.repeat === null) return first;
  const until = Date.parse(/UNTIL=(\d{4})(\d\d)(\d\d)/i.exec(event.repeat)?.slice(1).join('-') ?? '');
  const lastEnd = Number.isNaN(until) ? ALL_TIME.end : until + 2 * DAY + first.end - first.start;
  return { start: first.start, end: Math.max(first.end, lastEnd) };
}

function occurrenceReach(row: Row<'occurrence'>): Span {
  const own = ownReach(row);
  if (!/^\d{4}-/.test(row.occurrenceKey)) return own ?? ALL_TIME;
  // A moved occurrence also matters on its original date, where it hides the rule's.
  const original = aroundDates(row.occurrenceKey);
  return own
    ? { start: Math.min(own.start, original.start), end: Math.max(own.end, original.end) }
    : original;
}

const REACH: { [Entity in DatedEntity]: (row: Row<Entity>) => Span } = {
  event: eventReach,
  occurrence: occurrenceReach,
  block: ({ start, end }) => ({ start, end }),
  dayPlan: ({ date }) => aroundDates(date),
  arrival: ({ itemStart }) => ({ start: itemStart - DAY, end: itemStart + DAY }),
};

/** A span, in any zone, outside which the row puts nothing on the calendar. Indexes are built on it. */
export function reachOf<Entity extends DatedEntity>(entity: Entity, row: Row<Entity>): Span {
  return REACH[entity](row);
}
