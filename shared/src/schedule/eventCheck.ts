import { dutyKind, type RowEdit } from '../model';
import { profileOf, withEdits, type HouseholdView } from '../rows';
import { HOUR, MINUTE, overlaps, type Instant } from '../time';
import { agendaOf, widened } from './agenda';
import { clashOf } from './clashes';
import { coverOf } from './cover';
import { occurrenceOf } from './occurrences';
import { newlyShort } from './trips';
import type { Agenda, DutyItem, Item, Occurrence, Trip } from './types';

/** `memberId` is whose day it concerns: an attendee, or an adult with a duty at the event. */
export type EventProblem =
  | { kind: 'past' }
  | { kind: 'item'; memberId: string; item: Item }
  | { kind: 'trip'; memberId: string; trip: Trip }
  | { kind: 'dutyClash'; memberId: string; duty: DutyItem; item: Item }
  | { kind: 'short'; memberId: string; trip: Trip }
  | { kind: 'buffer'; memberId: string; item: Item };

export interface EventCheck {
  /** Why a drag may not land here. The editor shows it as a warning, and may still save. */
  blocker: EventProblem | null;
  /** The gravest first. */
  warnings: EventProblem[];
}

const GRAVEST_FIRST: readonly EventProblem['kind'][] = [
  'past',
  'item',
  'trip',
  'dutyClash',
  'short',
  'buffer',
];
const STOPS_A_DRAG = GRAVEST_FIRST.slice(0, 3);
/** The longest trip that an event can make short starts this far from it. */
const NEIGHBOURHOOD = 12 * HOUR;

function problemsOnDay(
  view: HouseholdView,
  memberId: string,
  occurrence: Occurrence,
  agenda: Agenda,
): EventProblem[] {
  const isOwn = ({ ref }: Item): boolean =>
    ref.sourceId === occurrence.event.id && ref.occurrenceKey === occurrence.occurrenceKey;
  const attends = occurrence.memberIds.includes(memberId);
  const problems: EventProblem[] = [];
  for (const item of agenda.items) {
    if (!isOwn(item)) {
      if (attends && item.blocking && overlaps(item, occurrence))
        problems.push({ kind: 'item', memberId, item });
    } else if (item.kind === 'duty') {
      const other = clashOf(item, agenda.items);
      if (other) problems.push({ kind: 'dutyClash', memberId, duty: item, item: other });
    }
  }
  for (const trip of attends ? agenda.trips : []) {
    if (!isOwn(trip.item) && overlaps(trip, occurrence)) problems.push({ kind: 'trip', memberId, trip });
  }
  const buffer = profileOf(view.rows, memberId).bufferMin * MINUTE;
  const own = agenda.commitments.filter(({ item }) => isOwn(item)).map((one) => widened(one, buffer));
  const squeezed = agenda.commitments.find(
    (other) => !isOwn(other.item) && own.some((one) => overlaps(one, other)),
  );
  if (squeezed && buffer > 0) problems.push({ kind: 'buffer', memberId, item: squeezed.item });
  return problems;
}

/** What is wrong with one occurrence of an event once `edits`, which create, move or change it, are saved. */
export function checkEvent(
  view: HouseholdView,
  edits: readonly RowEdit[],
  target: { eventId: string; occurrenceKey: string },
  now: Instant,
): EventCheck {
  const edited = { ...view, rows: withEdits(view.rows, edits) };
  const occurrence = occurrenceOf(edited, target.eventId, target.occurrenceKey);
  if (occurrence === null) return { blocker: null, warnings: [] };

  const isPast = occurrence.dates === null ? occurrence.start < now : occurrence.end <= now;
  const problems: EventProblem[] = isPast ? [{ kind: 'past' }] : [];
  const cover = coverOf(edited, occurrence);
  const holderIds = dutyKind.options.flatMap((kind) => cover?.[kind].memberId ?? []);
  const span = widened(occurrence, NEIGHBOURHOOD);
  for (const memberId of new Set(occurrence.blocking ? [...occurrence.memberIds, ...holderIds] : [])) {
    const agenda = agendaOf(edited, memberId, span);
    problems.push(...problemsOnDay(edited, memberId, occurrence, agenda));
    for (const trip of newlyShort(agenda.trips, agendaOf(view, memberId, span).trips)) {
      problems.push({ kind: 'short', memberId, trip });
    }
  }
  problems.sort((a, b) => GRAVEST_FIRST.indexOf(a.kind) - GRAVEST_FIRST.indexOf(b.kind));
  return {
    blocker: problems.find(({ kind }) => STOPS_A_DRAG.includes(kind)) ?? null,
    warnings: problems.filter(({ kind }) => !STOPS_A_DRAG.includes(kind)),
  };
}
