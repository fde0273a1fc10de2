import * as z from 'zod';
import {
  EVERY_DATE,
  TEXT_LIMITS,
  deletionOf,
  dutyHolder,
  dutyIdOf,
  dutyKind,
  hasTiming,
  occurrenceIdOf,
  requiredText,
  rowId,
  type DateRange,
  type DutyKind,
  type Row,
  type RowEdit,
  type RowFields,
} from '../model';
import { withEdits, type HouseholdRows, type HouseholdView } from '../rows';
import { coverOf, occurrenceOf, type DutyCover, type Occurrence } from '../schedule';
import type { Instant, Span } from '../time';

const MOST_HELPERS = 4;

export const helperForm = z.object({ helperName: requiredText(TEXT_LIMITS.name, 'Add their name.') });

export const dutyChoice = z.discriminatedUnion('cover', [
  z.object({ cover: z.literal('adult'), memberId: rowId }),
  helperForm.extend({ cover: z.literal('helper') }),
  z.object({ cover: z.literal('alone') }),
  z.object({ cover: z.literal('nobody') }),
]);
export type DutyChoice = z.infer<typeof dutyChoice>;

export interface DutyTarget {
  occurrence: Occurrence;
  kind: DutyKind;
  /** The whole series, and not this date alone. It makes no difference to a one-off. */
  everyDate: boolean;
}

export interface Asker {
  memberId: string;
  now: Instant;
}

/** A local series is agreed at its usual hours, even from a date that was moved. */
function agreedTimes({ occurrence, everyDate }: DutyTarget): Span {
  const { event, start, end } = occurrence;
  const isUsual = everyDate && event.repeat !== null;
  return isUsual && event.start !== null && event.end !== null
    ? { start: event.start, end: event.end }
    : { start, end };
}

function writeDuty(rows: HouseholdRows, target: DutyTarget, cover: RowFields<'duty'>): RowEdit[] {
  const { occurrence, kind, everyDate } = target;
  const eventId = occurrence.event.id;
  const occurrenceKey = everyDate ? EVERY_DATE : occurrence.occurrenceKey;
  const id = dutyIdOf(eventId, occurrenceKey, kind);
  const blank = { memberId: null, helperName: null, askedBy: null, askedAt: null };
  const fields = { eventId, occurrenceKey, kind, ...blank, agreedFor: agreedTimes(target), ...cover };
  // The date that is being looked at follows the series again, so that the change shows on it.
  const swap = rows.get('duty', dutyIdOf(eventId, occurrence.occurrenceKey, kind));
  const cleared: RowEdit[] = swap && swap.id !== id ? [deletionOf('duty', swap.id)] : [];
  return [{ entity: 'duty', id, fields }, ...cleared];
}

/** Taking a duty yourself is agreed at once. Giving it to another adult asks them. */
export function giveDuty(
  rows: HouseholdRows,
  target: DutyTarget,
  choice: DutyChoice,
  { memberId, now }: Asker,
): RowEdit[] {
  if (choice.cover !== 'adult' || choice.memberId === memberId)
    return writeDuty(rows, target, { ...choice, state: 'agreed' });
  // Someone who has the series already is asked about this date only.
  const series = rows.get('duty', dutyIdOf(target.occurrence.event.id, EVERY_DATE, target.kind));
  const everyDate = target.everyDate && !(series && dutyHolder(series) === choice.memberId);
  const ask = { ...choice, state: 'asked', askedBy: memberId, askedAt: now } as const;
  return writeDuty(rows, { ...target, everyDate }, ask);
}

/** `ask` is the row in force on the target's date. */
export function answerAsk(
  rows: HouseholdRows,
  target: DutyTarget,
  ask: Row<'duty'>,
  state: 'agreed' | 'declined',
): RowEdit[] {
  const { memberId, askedBy, askedAt } = ask;
  const everyDate = target.everyDate && ask.occurrenceKey === EVERY_DATE;
  return writeDuty(rows, { ...target, everyDate }, { cover: 'adult', memberId, askedBy, askedAt, state });
}

export function isUnseen({ state, askedAt, seenAsk }: Row<'duty'>): boolean {
  return state === 'asked' && seenAsk !== askedAt;
}

export function markSeen({ id, askedAt }: Row<'duty'>): RowEdit {
  return { entity: 'duty', id, fields: { seenAsk: askedAt } };
}

export function pauseDuties({ id }: Row<'event'>, dutyPauses: DateRange[]): RowEdit {
  return { entity: 'event', id, fields: { dutyPauses } };
}

function isMovedDate(rows: HouseholdRows, { event, occurrenceKey, start }: Occurrence): boolean {
  if (event.listsOccurrences) return Number(occurrenceKey) !== start;
  const changes = rows.get('occurrence', occurrenceIdOf(event.id, occurrenceKey));
  return changes !== undefined && hasTiming(changes);
}

/** Whether what this date shows is the series' arrangement, so that a change to it is most likely meant for all. */
export function standsForSeries(rows: HouseholdRows, occurrence: Occurrence, duty: DutyCover): boolean {
  if (occurrence.occurrenceKey === EVERY_DATE || duty.row?.occurrenceKey === occurrence.occurrenceKey)
    return false;
  return !(duty.movedIntoClash && isMovedDate(rows, occurrence));
}

/** The duties chosen in the event editor, to follow the event's own edits. None if it is no longer an outing. */
export function chosenDuties(
  view: HouseholdView,
  saving: { edits: readonly RowEdit[]; eventId: string; occurrenceKey: string; everyDate: boolean },
  choices: Partial<Record<DutyKind, DutyChoice>>,
  asker: Asker,
): RowEdit[] {
  const saved = { ...view, rows: withEdits(view.rows, saving.edits) };
  const occurrence = occurrenceOf(saved, saving.eventId, saving.occurrenceKey);
  if (occurrence === null || coverOf(saved, occurrence)?.accompanied !== false) return [];
  return dutyKind.options.flatMap((kind) => {
    const choice = choices[kind];
    return choice
      ? giveDuty(saved.rows, { occurrence, kind, everyDate: saving.everyDate }, choice, asker)
      : [];
  });
}

/** The helpers named before, the latest first. */
export function recentHelpers(rows: HouseholdRows): string[] {
  const named = rows
    .all('duty')
    .filter(({ cover }) => cover === 'helper')
    .sort((a, b) => (b.agreedFor?.start ?? 0) - (a.agreedFor?.start ?? 0))
    .flatMap(({ helperName }) => helperName ?? []);
  return [...new Set(named)].slice(0, MOST_HELPERS);
}
