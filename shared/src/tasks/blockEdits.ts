import { deletionOf, type Row, type RowEdit } from '../model';
import type { HouseholdRows } from '../rows';
import type { Instant, Span } from '../time';
import { blockOf, type Task } from './status';

/** A time as it was shown to a member. */
export interface ShownTime extends Span {
  reason: string;
}

export function moveBlock(block: Row<'block'>, { start, end }: Span, now: Instant): RowEdit[] {
  return [{ entity: 'block', id: block.id, fields: { start, end, acceptedAt: now } }];
}

/** Sets the time aside for the task, in place of any that it had. */
export function placeTask(rows: HouseholdRows, task: Task, { start, end }: Span, now: Instant): RowEdit[] {
  const block = blockOf(rows, task);
  if (block) return moveBlock(block, { start, end }, now);
  const { id: taskId, memberId } = task;
  // Two offline devices that schedule one task write one block.
  const id = `${taskId}:${memberId}`;
  return [{ entity: 'block', id, fields: { taskId, memberId, start, end, acceptedAt: now, deleted: false } }];
}

/** Edits that were worked out for a preview, as accepted at this moment. */
export function acceptedNow(edits: readonly RowEdit[], now: Instant): RowEdit[] {
  return edits.map((edit) =>
    edit.entity === 'block' && 'acceptedAt' in edit.fields
      ? { ...edit, fields: { ...edit.fields, acceptedAt: now } }
      : edit,
  );
}

export function removeBlocks(rows: HouseholdRows, task: Task): RowEdit[] {
  const own = rows.under('block', task.id).filter(({ memberId }) => memberId === task.memberId);
  return own.map((block) => deletionOf('block', block.id));
}

function proposalEdit(
  task: Task,
  viewerId: string,
  { start, end, reason }: ShownTime,
  state: Row<'proposal'>['state'],
): RowEdit {
  return {
    entity: 'proposal',
    id: `${task.id}:${viewerId}:${start}`,
    fields: { taskId: task.id, memberId: viewerId, start, end, reason, state, deleted: false },
  };
}

export function proposalsOf(
  rows: HouseholdRows,
  task: Task,
  state: Row<'proposal'>['state'],
): Row<'proposal'>[] {
  return rows.under('proposal', task.id).filter((proposal) => proposal.state === state);
}

/** The block, and a record of what was offered with it. It replaces the record of an earlier choice. */
export function acceptTime(
  rows: HouseholdRows,
  task: Task,
  chosen: ShownTime,
  { viewerId, now, among = [] }: { viewerId: string; now: Instant; among?: readonly ShownTime[] },
): RowEdit[] {
  const others = among.filter(({ start }) => start !== chosen.start);
  const record = [
    proposalEdit(task, viewerId, chosen, 'accepted'),
    ...others.map((time) => proposalEdit(task, viewerId, time, 'offered')),
  ];
  const outdated = rows
    .under('proposal', task.id)
    .filter(({ id, state }) => state !== 'dismissed' && !record.some((edit) => edit.id === id));
  return [
    ...placeTask(rows, task, chosen, now),
    ...record,
    ...outdated.map((proposal) => deletionOf('proposal', proposal.id)),
  ];
}

export function dismissTimes(task: Task, viewerId: string, times: readonly ShownTime[]): RowEdit[] {
  return times.map((time) => proposalEdit(task, viewerId, time, 'dismissed'));
}

export function restoreDismissedTimes(rows: HouseholdRows, task: Task): RowEdit[] {
  return proposalsOf(rows, task, 'dismissed').map((proposal) => deletionOf('proposal', proposal.id));
}
