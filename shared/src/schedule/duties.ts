import { EVERY_DATE, dutyIdOf, type DutyKind, type Row } from '../model';
import { isChild, type HouseholdRows, type HouseholdView } from '../rows';
import { MINUTE, dateAt, dayAt, dayNumberOf, wallMinutesAt, type Span, type Zone } from '../time';
import { isWithinDates, ruleGivesDay } from './occurrences';
import type { PlaceBook } from './places';
import type { Occurrence } from './types';

type DutyRow = Row<'duty'>;
export type DutyRows = Record<DutyKind, DutyRow | null>;

const HANDOVER = 5 * MINUTE;

export function dutySpan({ start, end }: Span, kind: DutyKind): Span {
  if (kind === 'take') return { start: start - HANDOVER, end: start };
  return kind === 'collect' ? { start: end, end: end + HANDOVER } : { start, end };
}

export function childrenAt(rows: HouseholdRows, { memberIds }: Occurrence): Row<'member'>[] {
  const children: Row<'member'>[] = [];
  for (const id of memberIds) {
    const member = rows.get('member', id);
    if (member && isChild(member)) children.push(member);
  }
  return children;
}

export function dutyTitle(children: readonly Row<'member'>[], title: string, kind: DutyKind): string {
  const who = children.map(({ displayName }) => displayName).join(' and ');
  if (kind === 'take') return `Take ${who} to ${title}`;
  return kind === 'collect' ? `Collect ${who} from ${title}` : `Stay with ${who} at ${title}`;
}

/** Whether a child who attends has to be got there and back. */
export function isOuting({ zone }: HouseholdView, places: PlaceBook, occurrence: Occurrence): boolean {
  const { blocking, dates, noTravel, event, start } = occurrence;
  if (!blocking || dates !== null || noTravel || !places.isStop(occurrence)) return false;
  return event.dutyPauses.length === 0 || !isWithinDates(event.dutyPauses, dateAt(zone, start));
}

/** The adult who holds the duty or has been asked to; a removed member holds nothing. */
export function holderOf(rows: HouseholdRows, duty: DutyRow | null): string | null {
  if (duty?.cover !== 'adult' || duty.state === 'declined' || duty.memberId === null) return null;
  const member = rows.get('member', duty.memberId);
  return member && !isChild(member) ? member.id : null;
}

export function isTaken(rows: HouseholdRows, duty: DutyRow | null): boolean {
  return duty?.cover === 'helper' || duty?.cover === 'alone' || holderOf(rows, duty) !== null;
}

/**
 * The rows in force on one date: the date's own before the series'. A stay stands in for
 * take and collect, unless the stay is the series' and they were swapped for this date.
 */
export function dutyRowsOf(rows: HouseholdRows, { event, occurrenceKey }: Occurrence): DutyRows {
  const rowOf = (kind: DutyKind): DutyRow | null =>
    rows.get('duty', dutyIdOf(event.id, occurrenceKey, kind)) ??
    rows.get('duty', dutyIdOf(event.id, EVERY_DATE, kind)) ??
    null;
  const stay = rowOf('stay');
  if (stay === null || !isTaken(rows, stay)) return { take: rowOf('take'), collect: rowOf('collect'), stay };
  const swapOf = (kind: DutyKind): DutyRow | null => {
    const row = stay.occurrenceKey === occurrenceKey ? null : rowOf(kind);
    return row?.occurrenceKey === occurrenceKey && isTaken(rows, row) ? row : null;
  };
  return { take: swapOf('take'), collect: swapOf('collect'), stay };
}

export function hasMovedSinceAgreed(zone: Zone, duty: DutyRow, occurrence: Occurrence): boolean {
  const { agreedFor } = duty;
  const { event, occurrenceKey, start, end } = occurrence;
  if (agreedFor === null || (agreedFor.start === start && agreedFor.end === end)) return false;
  if (duty.occurrenceKey === occurrenceKey) return true;
  // Agreed for a whole series, so another date at the same hours is no move.
  const isAtOtherHours =
    wallMinutesAt(zone, agreedFor.start) !== wallMinutesAt(zone, start) ||
    agreedFor.end - agreedFor.start !== end - start;
  if (isAtOtherHours) return true;
  if (event.listsOccurrences) return Number(occurrenceKey) !== start;
  const agreedDay = dayAt(zone, agreedFor.start);
  const day = dayAt(zone, start);
  const isOnOtherDays = (day - agreedDay) % 7 !== 0 && !ruleGivesDay(zone, event, agreedDay);
  return isOnOtherDays || dayNumberOf(occurrenceKey) !== day;
}
