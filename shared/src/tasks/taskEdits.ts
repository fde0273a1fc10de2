import { deletionOf, type RowEdit, type RowFields } from '../model';
import type { HouseholdRows } from '../rows';
import type { Instant } from '../time';
import { removeBlocks } from './blockEdits';
import { assignment } from './fromDraft';
import { blockOf, openPartsOf, stepsOf, type Task } from './status';

export type TaskChange = RowFields<'task'>;

/** What a step always shares with its parent. */
export const SHARED_WITH_STEPS = [
  'memberId',
  'givenBy',
  'declinedBy',
  'deadline',
  'dueTime',
  'private',
] as const;

function taskEdit({ id }: Task, fields: TaskChange): RowEdit {
  return { entity: 'task', id, fields };
}

export function pickFields(source: TaskChange, names: readonly (keyof TaskChange)[]): TaskChange {
  return Object.fromEntries(names.filter((name) => name in source).map((name) => [name, source[name]]));
}

/** What a parent hands to its steps. One wanted start cannot serve several of them. */
export function passedToSteps(fields: TaskChange): TaskChange {
  return {
    ...pickFields(fields, [...SHARED_WITH_STEPS, 'energy', 'allowedHours']),
    ...(fields.limits && { limits: fields.limits.filter(({ kind }) => kind !== 'startAt') }),
  };
}

/** Changes a task, and its steps with it. A new assignee chooses their own times. */
export function changeTask(rows: HouseholdRows, task: Task, fields: TaskChange): RowEdit[] {
  if (Object.keys(fields).length === 0) return [];
  const inherited = passedToSteps(fields);
  const changesHands = (fields.memberId ?? task.memberId) !== task.memberId;
  return [
    ...(changesHands ? removeBlocks(rows, task) : []),
    ...stepsOf(rows, task.id).flatMap((step) => changeTask(rows, step, inherited)),
    taskEdit(task, fields),
  ];
}

/** A change of assignee also says who gave the task. What is given to another adult cannot stay private. */
export function withAssignment(rows: HouseholdRows, viewerId: string, change: TaskChange): TaskChange {
  if (change.memberId === undefined) return change;
  const assigned = assignment(rows, viewerId, change.memberId);
  return { ...change, ...assigned, ...(assigned.givenBy !== null && { private: false }) };
}

export function giveTask(rows: HouseholdRows, task: Task, viewerId: string, memberId: string): RowEdit[] {
  return changeTask(rows, task, withAssignment(rows, viewerId, { memberId }));
}

/** The adult to whom the assignee can hand the task back. */
export function giverOf(rows: HouseholdRows, task: Task): string | null {
  return task.givenBy !== null && rows.get('member', task.givenBy) ? task.givenBy : null;
}

export function declineTask(rows: HouseholdRows, task: Task): RowEdit[] {
  const memberId = giverOf(rows, task);
  if (memberId === null) return [];
  return changeTask(rows, task, { memberId, givenBy: null, declinedBy: task.memberId, private: false });
}

/** Ticks off a task, or all of its steps. Time that has not begun is given back. */
export function markDone(rows: HouseholdRows, task: Task, now: Instant): RowEdit[] {
  return openPartsOf(rows, task).flatMap((part) => {
    const isAhead = (blockOf(rows, part)?.start ?? now) > now;
    return [taskEdit(part, { doneAt: now }), ...(isAhead ? removeBlocks(rows, part) : [])];
  });
}

/** Reopens a task. One with steps reopens at its last step, so that the rest of the progress stays. */
export function reopenTask(rows: HouseholdRows, task: Task): RowEdit[] {
  const part = stepsOf(rows, task.id).pop() ?? task;
  return [taskEdit(part, { doneAt: null })];
}

/** Deletes a task with its steps, and the times that were set aside or offered for them. */
export function removeTask(rows: HouseholdRows, task: Task): RowEdit[] {
  return [...stepsOf(rows, task.id), task].flatMap((part) => [
    ...removeBlocks(rows, part),
    ...rows.under('proposal', part.id).map((proposal) => deletionOf('proposal', proposal.id)),
    deletionOf('task', part.id),
  ]);
}
