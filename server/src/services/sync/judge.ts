import { denialOf, hasOrganiser, undoKeyOf } from '@family-calendar/shared/access';
import type { EntityName, Row, RowEdit } from '@family-calendar/shared/model';
import type { ChangeRefusal } from '@family-calendar/shared/protocol';
import { withEdits, type HouseholdRows } from '@family-calendar/shared/rows';
import {
  mergeEdit,
  missingField,
  rowProblem,
  shapeOf,
  type AnyRow,
  type CheckedEdit,
  type Stamp,
} from '@family-calendar/shared/sync';
import { choosesTime, dutyConflict, slotConflict } from './conflicts';
import type { RowChange } from './dependants';
import type { LoadedRows } from './loadedRows';

export const LAST_ORGANISER = 'A household needs an organiser. Make someone else one first.';

export type Refusal = Pick<ChangeRefusal, 'code' | 'message' | 'editIndexes'>;

export interface Verdict {
  accepted: RowChange[];
  refusals: Refusal[];
}

export interface Submission {
  memberId: string;
  /** One for each row. */
  edits: readonly CheckedEdit[];
  stamp: Stamp;
  isPro(): boolean;
}

interface Candidate extends RowChange {
  index: number;
  fields: string[];
  /** The row as the writer means it, even where later edits win over theirs. */
  wanted: AnyRow;
}

export function refusedWhole(code: Refusal['code'], message: string): Verdict {
  return { accepted: [], refusals: [{ code, message, editIndexes: null }] };
}

function candidateOf(rows: LoadedRows, edit: CheckedEdit, index: number, stamp: Stamp): Candidate {
  const { entity, id } = edit;
  const { declaration } = shapeOf(entity);
  const before = rows.stored(entity, id);
  const fields = Object.keys(edit.fields);
  const own = Object.entries(edit.fields).filter(([field]) => !declaration.serverOnly?.includes(field));
  const after = mergeEdit(before, { entity, id, fields: Object.fromEntries(own) }, stamp);
  const wonAll = fields.every((field) => after.row[field] === edit.fields[field]);
  const wanted = wonAll ? after.row : ({ ...after.row, ...edit.fields } as AnyRow);
  return { entity, before, after, index, fields, wanted };
}

/** The live rows as they would be. Few rules ask, so nothing is worked out until one does. */
export function rowsAfter(rows: HouseholdRows, changes: readonly RowChange[]): HouseholdRows {
  let edited: HouseholdRows | undefined;
  const view = (): HouseholdRows =>
    (edited ??= withEdits(
      rows,
      changes.map(({ entity, after }) => ({ entity, id: after.row.id, fields: after.row }) as RowEdit),
    ));
  return {
    get: (entity, id) => view().get(entity, id),
    all: (entity) => view().all(entity),
    near: (entity, span) => view().near(entity, span),
    under: (entity, parentId) => view().under(entity, parentId),
  };
}

/** Rights come from the rows as they were, so a change cannot grant itself any. */
function firstDenial(
  rows: LoadedRows,
  candidates: readonly Candidate[],
  submission: Submission,
): Verdict | null {
  const me = rows.get('member', submission.memberId);
  if (!me || me.deleted) return refusedWhole('forbidden', 'You are no longer in this household.');
  const created = new Map(
    candidates
      .filter(({ before }) => !before)
      .map(({ entity, wanted }) => [`${entity} ${wanted.id}`, wanted]),
  );
  const get = <Entity extends EntityName>(entity: Entity, id: string): Row<Entity> | undefined =>
    rows.get(entity, id) ?? (created.get(`${entity} ${id}`) as Row<Entity> | undefined);
  const seen = { get, all: rows.all, near: rows.near, under: rows.under };
  const afterAll = rowsAfter(rows, candidates);
  const editedEventIds = candidates
    .filter(({ entity, before }) => entity === 'event' && before)
    .map(({ wanted }) => wanted.id);
  const isPro = submission.isPro();
  for (const { entity, before, wanted, fields } of candidates) {
    const denial = denialOf({
      entity,
      me,
      rows: seen,
      rowsAfter: afterAll,
      before: before?.row,
      after: wanted,
      fields,
      editedEventIds,
      isPro,
    });
    if (denial) return refusedWhole(denial.code, denial.message);
  }
  return null;
}

function firstProblem(candidates: readonly Candidate[]): Verdict | null {
  for (const { entity, wanted } of candidates) {
    const problem = rowProblem(entity, wanted);
    if (problem) return refusedWhole(missingField(entity, wanted) ? 'missing' : 'invalid', problem.message);
  }
  return null;
}

function takenDuties(rows: LoadedRows, candidates: readonly Candidate[], memberId: string): Refusal[] {
  return candidates.flatMap(({ entity, before, wanted, fields, index }): Refusal[] => {
    if (entity !== 'duty' || !before || !fields.includes('cover')) return [];
    const message = dutyConflict(rows, memberId, before.row as Row<'duty'>, wanted as Row<'duty'>);
    return message === null ? [] : [{ code: 'dutyTaken', message, editIndexes: [index] }];
  });
}

/** Each is refused with the proposals that would record it as accepted. */
function clashingBlocks(rows: LoadedRows, candidates: readonly Candidate[]): Refusal[] {
  const chosen = candidates.filter(
    ({ entity, before, after }) =>
      entity === 'block' && choosesTime(before?.row as Row<'block'> | undefined, after.row as Row<'block'>),
  );
  if (chosen.length === 0) return [];
  const after = rowsAfter(rows, candidates);
  return chosen.flatMap(({ index, after: { row } }): Refusal[] => {
    const message = slotConflict(after, row as Row<'block'>);
    const proposals = candidates.filter(
      ({ entity, wanted }) => entity === 'proposal' && wanted.taskId === row.taskId,
    );
    const editIndexes = [index, ...proposals.map((proposal) => proposal.index)];
    return message === null ? [] : [{ code: 'slotClash', message, editIndexes }];
  });
}

function without(candidates: readonly Candidate[], refusals: readonly Refusal[]): Candidate[] {
  const refused = new Set(refusals.flatMap(({ editIndexes }) => editIndexes));
  return candidates.filter(({ index }) => !refused.has(index));
}

function withServerFields(change: RowChange, memberId: string): RowChange {
  const { entity, before, after } = change;
  const changed = (fields: object): RowChange => ({
    ...change,
    after: { ...after, row: { ...after.row, ...fields } },
  });
  // A new place may be meant for a private item. It is opened to the family once that is known not to be so.
  if (entity === 'place' && !before) return changed({ privateTo: memberId });
  if (entity !== 'duty' || !before) return change;
  const undoKey = undoKeyOf(memberId, before.row as Row<'duty'>);
  return undoKey === undoKeyOf(memberId, after.row as Row<'duty'>) ? change : changed({ undoKey });
}

/** Decides one change without saving anything. To be run inside `rows.settle`. */
export function judge(rows: LoadedRows, submission: Submission): Verdict {
  const { edits, stamp, memberId } = submission;
  const all = edits.map((edit, index) => candidateOf(rows, edit, index, stamp));
  const refusals = takenDuties(rows, all, memberId);
  let candidates = without(all, refusals);
  const refused = firstProblem(all) ?? firstDenial(rows, candidates, submission);
  if (refused) return refused;
  if (candidates.some(({ entity }) => entity === 'member') && !hasOrganiser(rowsAfter(rows, candidates))) {
    return refusedWhole('lastOrganiser', LAST_ORGANISER);
  }

  // A refused block stays where it was, which may be where another of this change's blocks is going.
  for (let clashes; (clashes = clashingBlocks(rows, candidates)).length > 0;) {
    refusals.push(...clashes);
    candidates = without(candidates, clashes);
  }
  return { accepted: candidates.map((change) => withServerFields(change, memberId)), refusals };
}
