import { checklistAttacher } from '../checklists';
import { deletionOf, type Row, type RowEdit, type Timing } from '../model';
import type { HouseholdView } from '../rows';
import type { Span } from '../time';
import { likenessOf, seriesThatLost, sourceKeyOf } from './identity';
import { isInRange, type CalendarReading, type Pause, type SourceOccurrence } from './source';
import { sourceEdits, titleOf, type Incoming } from './sourceEdits';

type StoredEvent = Row<'event'>;

function timingsInRange(
  { rows, zone }: HouseholdView,
  event: StoredEvent,
  range: Span,
): (Timing & { id: string; title: string | null })[] {
  const dated = event.listsOccurrences ? rows.under('occurrence', event.id) : [event];
  return [...dated].filter((row) => isInRange(zone, row, range));
}

function bySourceId(
  { zone }: HouseholdView,
  { occurrences, range }: CalendarReading,
): Map<string, SourceOccurrence[]> {
  const groups = new Map<string, SourceOccurrence[]>();
  for (const occurrence of occurrences) {
    if (!isInRange(zone, occurrence.timing, range)) continue;
    if (!groups.get(occurrence.sourceId)?.push(occurrence)) groups.set(occurrence.sourceId, [occurrence]);
  }
  return groups;
}

/** Gives each source event its row, and finds the rows that the source no longer has. */
async function pairUp(
  view: HouseholdView,
  calendarId: string,
  reading: CalendarReading,
  pause: Pause,
): Promise<{ incoming: Incoming[]; gone: StoredEvent[] }> {
  const stored = view.rows.under('event', calendarId);
  const unclaimed = new Map(stored.map((event) => [event.sourceKey ?? event.id, event]));
  const storedIds = new Set(stored.map(({ id }) => id));
  const unreadable = new Set(reading.unreadableIds);
  const known: Incoming[] = [];
  const strangers: Incoming[] = [];
  for (const [sourceId, occurrences] of bySourceId(view, reading)) {
    const sourceKey = sourceKeyOf(calendarId, sourceId);
    const event = unclaimed.get(sourceKey);
    unclaimed.delete(sourceKey);
    (event ? known : strangers).push({
      eventId: event?.id ?? sourceKey,
      sourceKey,
      occurrences,
      isPartial: unreadable.has(sourceId),
    });
    await pause();
  }
  for (const sourceId of unreadable) unclaimed.delete(sourceKeyOf(calendarId, sourceId));

  const gone = new Set(unclaimed.values());
  const byLikeness = new Map<string, StoredEvent>();
  for (const event of strangers.length > 0 ? gone : []) {
    for (const row of timingsInRange(view, event, reading.range))
      byLikeness.set(likenessOf(row.title ?? event.title, row), event);
  }
  const series = new Map(
    known
      .filter(({ occurrences }) => occurrences[0]?.kind !== 'single')
      .map((one) => [one.eventId, one.occurrences]),
  );
  for (const stranger of strangers) {
    const [first, second] = stranger.occurrences;
    const lostBy = first && !second ? seriesThatLost(first, series, view.rows) : undefined;
    if (lostBy !== undefined) {
      series.get(lostBy)?.push(...stranger.occurrences);
      continue;
    }
    const twin = stranger.occurrences
      .map((one) => byLikeness.get(likenessOf(titleOf(one), one.timing)))
      .find((event) => event && gone.has(event));
    if (twin) gone.delete(twin);
    // The row with this id may since have been taken over by another source event.
    while (!twin && storedIds.has(stranger.eventId))
      stranger.eventId = sourceKeyOf(calendarId, stranger.eventId);
    known.push({ ...stranger, eventId: twin?.id ?? stranger.eventId });
    await pause();
  }
  return { incoming: known, gone: [...gone] };
}

function deletionsInRange(view: HouseholdView, event: StoredEvent, range: Span): RowEdit[] {
  const inRange = timingsInRange(view, event, range);
  if (!event.listsOccurrences) return inRange.map(({ id }) => deletionOf('event', id));
  const hasOtherDates =
    !isInRange(view.zone, event, range) || view.rows.under('occurrence', event.id).length > inRange.length;
  return [
    ...inRange.map(({ id }) => deletionOf('occurrence', id)),
    ...(hasOtherDates ? [] : [deletionOf('event', event.id)]),
  ];
}

/** The edits that bring a calendar's rows into line with a reading of its source. None, if they already are. */
export async function importEdits(
  view: HouseholdView,
  calendar: Row<'calendar'>,
  reading: CalendarReading,
  pause: Pause = () => undefined,
): Promise<RowEdit[]> {
  const { incoming, gone } = await pairUp(view, calendar.id, reading, pause);
  const attachChecklist = checklistAttacher(view);
  const edits: RowEdit[][] = [];
  for (const one of incoming) {
    const { edits: own, title } = sourceEdits(view, calendar, one, reading.range);
    const checklistId = view.rows.get('event', one.eventId)?.checklistId ?? null;
    edits.push(own, attachChecklist({ id: one.eventId, title, checklistId }));
    await pause();
  }
  for (const event of gone) edits.push(deletionsInRange(view, event, reading.range));
  return edits.flat();
}

/** False when a reading has none of a calendar's events, as when the wrong file is chosen. */
export async function continuesCalendar(
  view: HouseholdView,
  calendarId: string,
  reading: CalendarReading,
  pause: Pause,
): Promise<boolean> {
  const { gone } = await pairUp(view, calendarId, reading, pause);
  return gone.length === 0 || gone.length < view.rows.under('event', calendarId).length;
}
