import type { Row } from '../model';
import type { HouseholdRows, HouseholdView } from '../rows';
import { MINUTES_PER_DAY, instantOn, type Instant, type Zone } from '../time';

export type Task = Row<'task'>;
export type TaskStatus = 'open' | 'scheduled' | 'done' | 'overdue';

export interface StepProgress {
  done: number;
  total: number;
  fraction: number;
}

export function stepsOf(rows: HouseholdRows, parentId: string): Task[] {
  return [...rows.under('task', parentId)].sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
}

/** The things to do for a task: its steps, or the task itself when it has none. */
export function partsOf(rows: HouseholdRows, task: Task): Task[] {
  const steps = stepsOf(rows, task.id);
  return steps.length > 0 ? steps : [task];
}

export function openPartsOf(rows: HouseholdRows, task: Task): Task[] {
  return partsOf(rows, task).filter(({ doneAt }) => doneAt === null);
}

/** A task with steps is done when they all are, whatever its own `doneAt` says. */
export function isTaskDone(rows: HouseholdRows, task: Task): boolean {
  const steps = rows.under('task', task.id);
  return steps.length > 0 ? steps.every(({ doneAt }) => doneAt !== null) : task.doneAt !== null;
}

export function progressOf(rows: HouseholdRows, task: Task): StepProgress | null {
  const steps = rows.under('task', task.id);
  if (steps.length === 0) return null;
  const done = steps.filter(({ doneAt }) => doneAt !== null).length;
  return { done, total: steps.length, fraction: done / steps.length };
}

/** The time that the assignee has set aside for the task, past or to come. */
export function blockOf(rows: HouseholdRows, task: Task): Row<'block'> | undefined {
  let latest: Row<'block'> | undefined;
  for (const block of rows.under('block', task.id)) {
    if (block.memberId === task.memberId && (!latest || block.end > latest.end)) latest = block;
  }
  return latest;
}

/** Whether the task's own block is under way or still to come. */
export function hasTimeAhead(rows: HouseholdRows, task: Task, now: Instant): boolean {
  return (blockOf(rows, task)?.end ?? now) > now;
}

export function overdueFrom(zone: Zone, { deadline, dueTime }: Task): Instant {
  return instantOn(zone, deadline, dueTime ?? MINUTES_PER_DAY);
}

export function statusOfTask({ rows, zone }: HouseholdView, task: Task, now: Instant): TaskStatus {
  const open = openPartsOf(rows, task);
  if (open.length === 0) return 'done';
  if (open.every((part) => hasTimeAhead(rows, part, now))) return 'scheduled';
  return now >= overdueFrom(zone, task) ? 'overdue' : 'open';
}

/** A step's parent, or the task itself. */
export function rootOf(rows: HouseholdRows, task: Task): Task {
  return (task.parentId === null ? undefined : rows.get('task', task.parentId)) ?? task;
}
