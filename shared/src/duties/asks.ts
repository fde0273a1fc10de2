import { EVERY_DATE, dutyHolder, dutyIdOf, type Row } from '../model';
import type { HouseholdView } from '../rows';
import { agendaOf, coverOf, dutySpan, gatherOccurrences, occurrenceOf, type Occurrence } from '../schedule';
import { DAY, type Instant } from '../time';
import { daysAhead } from './decisions';

/** Most series come round within the first of these, which spares reading a year. */
const SEARCH_DAYS = [8, 366];

/** A duty's row, with the next date on which it is in force. */
export interface OpenDuty {
  row: Row<'duty'>;
  occurrence: Occurrence;
}

function nextDateOf(view: HouseholdView, row: Row<'duty'>, now: Instant): Occurrence | null {
  const isInForce = (occurrence: Occurrence): boolean => {
    if (dutySpan(occurrence, row.kind).end <= now) return false;
    const cover = coverOf(view, occurrence);
    if (cover?.[row.kind].row?.id !== row.id) return false;
    return row.state !== 'declined' || cover.missing.some((kind) => row.kind === 'stay' || kind === row.kind);
  };
  const single = occurrenceOf(view, row.eventId, row.occurrenceKey);
  if (single) return isInForce(single) ? single : null;
  if (row.occurrenceKey !== EVERY_DATE || !view.rows.get('event', row.eventId)) return null;
  for (const days of SEARCH_DAYS) {
    const span = { start: now - DAY, end: now + days * DAY };
    const next = gatherOccurrences(view, span, ({ id }) => id === row.eventId)
      .sort((a, b) => a.start - b.start)
      .find(isInForce);
    if (next) return next;
  }
  return null;
}

function soonestFirst(duties: OpenDuty[]): OpenDuty[] {
  const startOf = ({ occurrence, row }: OpenDuty): Instant => dutySpan(occurrence, row.kind).start;
  return duties.sort((a, b) => startOf(a) - startOf(b));
}

function stillAhead(view: HouseholdView, rows: readonly Row<'duty'>[], now: Instant): OpenDuty[] {
  return rows.flatMap((row) => {
    const occurrence = nextDateOf(view, row, now);
    return occurrence ? { row, occurrence } : [];
  });
}

function movedIntoClashes(view: HouseholdView, memberId: string, now: Instant): OpenDuty[] {
  const byRow = new Map<string, OpenDuty>();
  for (const { duty, occurrence } of agendaOf(view, memberId, daysAhead(view.zone, now)).items) {
    if (duty?.movedIntoClash && occurrence && !byRow.has(duty.row.id))
      byRow.set(duty.row.id, { row: duty.row, occurrence });
  }
  return [...byRow.values()];
}

/** What an adult has yet to answer, on any plan and however far ahead. */
export function asksOf(view: HouseholdView, memberId: string, now: Instant): OpenDuty[] {
  const theirs = view.rows.all('duty').filter((row) => row.cover === 'adult' && row.memberId === memberId);
  const asked = theirs.filter(({ state }) => state === 'asked');
  const moved = view.isPro && theirs.length > asked.length ? movedIntoClashes(view, memberId, now) : [];
  return soonestFirst([...stillAhead(view, asked, now), ...moved]);
}

/** This adult's asks that were declined, and that nobody else has covered. */
export function declinesFor(view: HouseholdView, memberId: string, now: Instant): OpenDuty[] {
  const declined = view.rows
    .all('duty')
    .filter((row) => row.state === 'declined' && row.askedBy === memberId);
  return soonestFirst(stillAhead(view, declined, now));
}

/** Dates of this adult's series that another adult has taken on without being asked by them. */
export function takenOverFrom(view: HouseholdView, memberId: string, now: Instant): OpenDuty[] {
  const { rows } = view;
  const swaps = rows.all('duty').filter((row) => {
    if (row.cover !== 'adult' || row.state !== 'agreed' || row.occurrenceKey === EVERY_DATE) return false;
    if (row.memberId === memberId || row.askedBy === memberId) return false;
    const series = rows.get('duty', dutyIdOf(row.eventId, EVERY_DATE, row.kind));
    return series?.state === 'agreed' && dutyHolder(series) === memberId;
  });
  return soonestFirst(stillAhead(view, swaps, now));
}
