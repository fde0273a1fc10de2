import {
  TEXT_LIMITS,
  TIMING_FIELDS,
  deletionOf,
  occurrenceIdOf,
  timed,
  type Row,
  type RowEdit,
  type RowFields,
  type Timing,
} from '../model';
import type { HouseholdView } from '../rows';
import type { Span } from '../time';
import { keyedOccurrences, roughStart } from './identity';
import { isInRange, type SourceOccurrence } from './source';

/** On one line and within a limit, never cut inside an emoji. */
export function fittedText(text: string, most: number): string {
  const line = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return line.length <= most ? line : `${line.slice(0, most - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

export function titleOf({ title }: SourceOccurrence): string {
  return fittedText(title, TEXT_LIMITS.title) || 'Untitled';
}

/** With the times, all that the source owns. Every other field is the family's. */
type Details = Pick<Row<'event'>, 'title' | 'location' | 'busy' | 'context'>;

function detailsOf(occurrence: SourceOccurrence): Details {
  const { location, shownAs, timing } = occurrence;
  return {
    title: titleOf(occurrence),
    location: fittedText(location.trim().replace(/\s*\n\s*/g, ', '), TEXT_LIMITS.location) || null,
    busy: shownAs === 'busy' && timing.startDate !== null,
    context: shownAs === 'free',
  };
}

function editOf<Entity extends 'event' | 'occurrence'>(
  entity: Entity,
  id: string,
  row: Row<Entity> | undefined,
  wanted: RowFields<Entity>,
): RowEdit[] {
  // The id may be that of a deleted row, whose old values must not come back with it.
  if (!row) return [{ entity, id, fields: { ...wanted, deleted: false } } as RowEdit];
  const differs = (name: string): boolean =>
    row[name as keyof typeof row] !== (wanted as Record<string, unknown>)[name];
  const isTiming = (name: string): boolean => (TIMING_FIELDS as readonly string[]).includes(name);
  const changed = Object.entries(wanted).filter(([name]) =>
    isTiming(name) ? TIMING_FIELDS.some(differs) : differs(name),
  );
  // A place that was linked by hand stood for the old address.
  if (row.placeId !== null && differs('location')) changed.push(['placeId', null]);
  return changed.length === 0 ? [] : [{ entity, id, fields: Object.fromEntries(changed) } as RowEdit];
}

/** One source event, with the row that it is stored in. */
export interface Incoming {
  eventId: string;
  sourceKey: string;
  occurrences: SourceOccurrence[];
  /** Part of it could not be read, so nothing of it may be deleted. */
  isPartial: boolean;
}

function occurrenceEdit(
  eventId: string,
  occurrenceKey: string,
  occurrence: SourceOccurrence,
  series: Details,
  row: Row<'occurrence'> | undefined,
): RowEdit[] {
  const own = detailsOf(occurrence);
  return editOf('occurrence', occurrenceIdOf(eventId, occurrenceKey), row, {
    eventId,
    occurrenceKey,
    ...occurrence.timing,
    title: own.title === series.title ? null : own.title,
    location: own.location === series.location ? null : (own.location ?? ''),
    busy: own.busy === series.busy ? null : own.busy,
    context: own.context === series.context ? null : own.context,
  });
}

/** A series keeps the date on which it was first seen, and follows its regular occurrences when they move. */
function seriesTiming(series: Timing, was: Timing | undefined, now: Timing): Timing | null {
  if (series.start === null || was?.start == null || now.start === null || now.end === null) return null;
  const start = series.start + now.start - was.start;
  return was.start === now.start && was.end === now.end
    ? null
    : timed({ start, end: start + now.end - now.start });
}

/** What brings one event's rows into line with its source, and the title that it then has. */
export function sourceEdits(
  { rows, zone }: HouseholdView,
  calendar: Row<'calendar'>,
  { eventId, sourceKey, occurrences, isPartial }: Incoming,
  range: Span,
): { edits: RowEdit[]; title: string } {
  const event = rows.get('event', eventId);
  const inOrder = [...occurrences].sort((a, b) => roughStart(a.timing) - roughStart(b.timing));
  const lead = inOrder.find(({ kind }) => kind !== 'changed') ?? inOrder[0];
  if (!lead) return { edits: [], title: '' };
  const isSeries = lead.kind !== 'single' || inOrder.length > 1;
  const details: Details =
    lead.kind === 'changed' && event
      ? { title: event.title, location: event.location, busy: event.busy, context: event.context }
      : detailsOf(lead);

  const rowOf = (key: string): Row<'occurrence'> | undefined =>
    rows.get('occurrence', occurrenceIdOf(eventId, key));
  const rowsInRange = event?.listsOccurrences
    ? rows.under('occurrence', eventId).filter((row) => isInRange(zone, row, range))
    : [];
  const keyed = isSeries
    ? [...keyedOccurrences(zone, inOrder, rowsInRange, (key) => rowOf(key) !== undefined)]
    : [];
  const leadRow =
    lead.kind === 'regular' ? rowOf(keyed.find(([, one]) => one === lead)?.[0] ?? '') : undefined;
  const kept = new Set(keyed.map(([key]) => key));

  const edits = [
    ...editOf('event', eventId, event, {
      ...(event ? {} : { memberId: calendar.memberId, calendarId: calendar.id }),
      ...(eventId === sourceKey && !event?.sourceKey ? {} : { sourceKey }),
      ...(inOrder.some(({ isPrivate }) => isPrivate) ? { private: true } : {}),
      ...(isSeries && event?.listsOccurrences ? seriesTiming(event, leadRow, lead.timing) : lead.timing),
      ...details,
      listsOccurrences: isSeries,
    }),
    ...keyed.flatMap(([key, occurrence]) => occurrenceEdit(eventId, key, occurrence, details, rowOf(key))),
    ...rowsInRange
      .filter((row) => !isPartial && !kept.has(row.occurrenceKey))
      .map(({ id }) => deletionOf('occurrence', id)),
  ];
  return { edits, title: details.title };
}
