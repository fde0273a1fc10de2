import * as z from 'zod';
import { declareEntity } from '../declaration';
import { dutyIdOf } from '../ids';
import { TEXT_LIMITS } from '../limits';
import { dutyKind, instant, occurrenceKey, requiredText, rowId } from '../values';

const COVER_FIELDS = ['cover', 'memberId', 'helperName', 'state', 'askedBy', 'askedAt', 'agreedFor'] as const;

/** Who has it or has been asked: an adult's id, or the kind of other cover. Null when it is open. */
export function dutyHolder(row: {
  deleted: boolean;
  cover: string;
  state: string;
  memberId: string | null;
}): string | null {
  if (row.deleted || row.cover === 'nobody' || row.state === 'declined') return null;
  return row.cover === 'adult' ? row.memberId : row.cover;
}

/** Who takes, collects or stays with a child. A row for one date stands in for the series' row. */
export const duty = declareEntity({
  fields: {
    eventId: rowId,
    occurrenceKey,
    kind: dutyKind,
    cover: z.enum(['nobody', 'adult', 'helper', 'alone']),
    /** The adult who holds it, was asked or declined. */
    memberId: rowId.nullable().default(null),
    helperName: requiredText(TEXT_LIMITS.name, 'Add their name.').nullable().default(null),
    state: z.enum(['asked', 'agreed', 'declined']).default('agreed'),
    askedBy: rowId.nullable().default(null),
    /** The times of the event or occurrence when this was agreed, to tell that it has moved since. */
    agreedFor: z.object({ start: instant, end: instant }).nullable().default(null),
    /** The holder that the writer knew of, so that the second of two offline claims can be refused. */
    replaces: rowId.nullable().default(null),
    /** When the ask was made. It has been seen once `seenAsk` is the same. */
    askedAt: instant.nullable().default(null),
    seenAsk: instant.nullable().default(null),
    /** Who changed the cover last and what it was before, so that they alone can put that back. */
    undoKey: z.string().nullable().default(null),
  },
  together: [[...COVER_FIELDS, 'replaces']],
  derived(before, after) {
    if (!before) return { replaces: null };
    const isUntouched =
      before.deleted === after.deleted &&
      COVER_FIELDS.every((field) => JSON.stringify(before[field]) === JSON.stringify(after[field]));
    return { replaces: isUntouched ? before.replaces : dutyHolder(before) };
  },
  problem({ cover, memberId, helperName }) {
    if (cover === 'adult' && memberId === null) return { field: 'memberId', message: 'Choose an adult.' };
    return cover === 'helper' && helperName === null
      ? { field: 'helperName', message: 'Add their name.' }
      : null;
  },
  idOf: ({ eventId, occurrenceKey: key, kind }) => dutyIdOf(eventId, key, kind),
  points: { eventId: ['event'], memberId: ['member'] },
  serverOnly: ['undoKey'],
  writtenBy: 'dutyRule',
  seenBy: 'everyone',
});
