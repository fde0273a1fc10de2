import { EVERY_DATE, occurrenceIdOf, timed, type Row, type RowEdit, type RowFields } from '../model';
import type { Occurrence } from '../schedule';
import type { Span } from '../time';

type SharedFields = RowFields<'event'> & RowFields<'occurrence'>;

export function dateEdit({ event, occurrenceKey }: Occurrence, fields: RowFields<'occurrence'>): RowEdit {
  const id = occurrenceIdOf(event.id, occurrenceKey);
  return { entity: 'occurrence', id, fields: { ...fields, eventId: event.id, occurrenceKey } };
}

/** Changes a one-off, or one date of a series. */
export function changeOccurrence(occurrence: Occurrence, fields: SharedFields): RowEdit[] {
  const isOneOff = occurrence.occurrenceKey === EVERY_DATE;
  return [isOneOff ? { entity: 'event', id: occurrence.event.id, fields } : dateEdit(occurrence, fields)];
}

export function moveOccurrence(occurrence: Occurrence, span: Span): RowEdit[] {
  return changeOccurrence(occurrence, timed(span));
}

/** Title, time, location and deletion of a synced event belong to its own calendar. */
export function isSynced(event: Row<'event'>): boolean {
  return event.calendarId !== null;
}
