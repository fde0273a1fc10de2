import {
  EVERY_DATE,
  USUAL_DRAIN,
  occurrenceIdOf,
  spanOfTiming,
  hasTiming,
  type DateRange,
  type Row,
  type Timing,
} from '../model';
import { repeatDays, seriesStartOf } from '../repeat';
import { calendarOf, ownerIdOf, type HouseholdView } from '../rows';
import {
  DAY,
  HOUR,
  dateOfDay,
  dayAt,
  dayNumberOf,
  daysFromTo,
  instantOnDay,
  type DayNumber,
  type LocalDate,
  type Span,
  type Zone,
} from '../time';
import type { Occurrence } from './types';

type EventRow = Row<'event'>;
type DateRow = Row<'occurrence'>;

/** Overlap, where an item of no length still belongs to the span that it starts in. */
export function fallsIn(item: Span, span: Span): boolean {
  return item.start < span.end && (item.end > span.start || item.start === span.start);
}

export function isWithinDates(ranges: readonly DateRange[], date: LocalDate): boolean {
  return ranges.some(({ from, to }) => from <= date && date <= to);
}

function attendeesOf({ rows }: HouseholdView, event: EventRow): string[] {
  const ids = [ownerIdOf(rows, event)];
  for (const id of event.attendeeIds) if (!ids.includes(id) && rows.get('member', id)) ids.push(id);
  return ids;
}

function occurrenceFrom(
  view: HouseholdView,
  event: EventRow,
  occurrenceKey: string,
  timing: Timing,
  changes?: DateRow,
): Occurrence | null {
  const calendar = calendarOf(view.rows, event);
  const span = spanOfTiming(view.zone, timing);
  if (span === null || changes?.cancelled || (event.calendarId !== null && !calendar)) return null;
  const { startDate, endDate } = timing;
  const dates = startDate !== null && endDate !== null ? { startDate, endDate } : null;
  const context = calendar?.mode === 'context' || (changes?.context ?? event.context);
  const isElsewhere =
    changes !== undefined &&
    (changes.hiddenStop !== null || (changes.location !== null && changes.location !== event.location));
  // The series' link and minutes describe its own location, not one date's other one.
  const usual = isElsewhere ? changes : event;
  return {
    event,
    occurrenceKey,
    start: span.start,
    end: span.end,
    dates,
    title: changes?.title ?? event.title,
    location: usual.location || null,
    placeId: changes?.placeId ?? usual.placeId,
    travelMin: changes?.travelMin ?? usual.travelMin,
    hiddenStop: changes?.location === '' ? changes.hiddenStop : usual.hiddenStop,
    drainScore: changes?.drainScore ?? event.drainScore ?? calendar?.defaultDrain ?? USUAL_DRAIN,
    blocking: !context && (dates === null || (changes?.busy ?? event.busy)),
    context,
    noTravel: calendar?.noTravel ?? false,
    memberIds: attendeesOf(view, event),
  };
}

/** Repeats keep their wall time and their elapsed length. */
function timingOnDay(zone: Zone, event: EventRow, day: DayNumber): Timing {
  const { start, end, startDate, endDate } = event;
  if (start === null || end === null) {
    const days = startDate !== null && endDate !== null ? daysFromTo(startDate, endDate) : 1;
    return { start: null, end: null, startDate: dateOfDay(day), endDate: dateOfDay(day + days) };
  }
  const first = seriesStartOf(zone, event);
  const moved = day === first.day ? start : instantOnDay(zone, day, first.minutes);
  return { start: moved, end: moved + end - start, startDate: null, endDate: null };
}

export function ruleGivesDay(zone: Zone, event: EventRow, day: DayNumber): boolean {
  return (
    event.repeat !== null && repeatDays(event.repeat, seriesStartOf(zone, event), day, day + 1).length > 0
  );
}

export function occurrenceOf(view: HouseholdView, eventId: string, occurrenceKey: string): Occurrence | null {
  const event = view.rows.get('event', eventId);
  if (!event) return null;
  if (event.repeat === null && !event.listsOccurrences) {
    return occurrenceKey === EVERY_DATE ? occurrenceFrom(view, event, EVERY_DATE, event) : null;
  }
  const changes = view.rows.get('occurrence', occurrenceIdOf(eventId, occurrenceKey));
  if (event.listsOccurrences)
    return changes ? occurrenceFrom(view, event, occurrenceKey, changes, changes) : null;
  const day = dayNumberOf(occurrenceKey);
  if (!Number.isInteger(day) || !ruleGivesDay(view.zone, event, day)) return null;
  if (isWithinDates(event.pauses, occurrenceKey)) return null;
  const timing = changes && hasTiming(changes) ? changes : timingOnDay(view.zone, event, day);
  return occurrenceFrom(view, event, occurrenceKey, timing, changes);
}

function mayFallIn({ start, end, startDate, endDate }: Timing, span: Span): boolean {
  if (start !== null && end !== null) return start < span.end && end >= span.start;
  if (startDate === null || endDate === null) return false;
  return Date.parse(startDate) - DAY < span.end && Date.parse(endDate) + DAY > span.start;
}

/** Writing a date costs more than the rest of an occurrence, and many series share each date. */
function dateWriter(): (day: DayNumber) => LocalDate {
  const dates = new Map<DayNumber, LocalDate>();
  return (day) => {
    let date = dates.get(day);
    if (date === undefined) dates.set(day, (date = dateOfDay(day)));
    return date;
  };
}

/** In no order. `isWanted` spares the work for events that the caller has no use for. */
export function gatherOccurrences(
  view: HouseholdView,
  span: Span,
  isWanted: (event: EventRow) => boolean,
): Occurrence[] {
  const { rows, zone } = view;
  const found: Occurrence[] = [];
  const keep = (occurrence: Occurrence | null): void => {
    if (occurrence !== null && fallsIn(occurrence, span)) found.push(occurrence);
  };
  const writeDate = dateWriter();
  const endDay = dayAt(zone, span.end) + 1;

  for (const event of rows.near('event', span)) {
    if (event.listsOccurrences) continue;
    if (event.repeat === null) {
      if (mayFallIn(event, span) && isWanted(event)) keep(occurrenceFrom(view, event, EVERY_DATE, event));
      continue;
    }
    const first = isWanted(event) ? spanOfTiming(zone, event) : null;
    if (first === null) continue;
    const firstDay = dayAt(zone, span.start - (first.end - first.start) - 2 * HOUR);
    for (const day of repeatDays(event.repeat, seriesStartOf(zone, event), firstDay, endDay)) {
      const date = writeDate(day);
      const changes = rows.get('occurrence', occurrenceIdOf(event.id, date));
      if ((changes && hasTiming(changes)) || isWithinDates(event.pauses, date)) continue;
      keep(occurrenceFrom(view, event, date, timingOnDay(zone, event, day), changes));
    }
  }

  // A moved date, and every date of a synced series, is found by its own times.
  for (const changes of rows.near('occurrence', span)) {
    const event = mayFallIn(changes, span) ? rows.get('event', changes.eventId) : undefined;
    if (event && changes.occurrenceKey !== EVERY_DATE && isWanted(event)) {
      keep(occurrenceOf(view, event.id, changes.occurrenceKey));
    }
  }
  return found;
}

/** Every member's occurrences that overlap the span, in order of start. */
export function occurrencesIn(view: HouseholdView, span: Span): Occurrence[] {
  const idOf = ({ event, occurrenceKey }: Occurrence): string => occurrenceIdOf(event.id, occurrenceKey);
  return gatherOccurrences(view, span, () => true).sort(
    (a, b) => a.start - b.start || a.end - b.end || (idOf(a) < idOf(b) ? -1 : 1),
  );
}
