import type { RowEdit } from '../model';
import type { HouseholdView } from '../rows';
import { checkSlot } from '../slots';
import {
  SHARED_WITH_STEPS,
  blockOf,
  changeTask,
  moveBlock,
  pickFields,
  rootOf,
  withAssignment,
  type Task,
  type TaskChange,
} from '../tasks';
import { MINUTE, type Instant } from '../time';

/** A block that has not begun follows a new estimate, if there is room. Its start never moves. */
function resizedBlock(view: HouseholdView, before: Task, after: Task, now: Instant): RowEdit[] {
  const block = blockOf(view.rows, after);
  if (!block || block.start <= now || after.estimateMin === before.estimateMin) return [];
  const time = { start: block.start, end: block.start + after.estimateMin * MINUTE };
  return checkSlot(view, after, time, now, { rules: 'clashes' }) ? [] : moveBlock(block, time, now);
}

/** The user's changes to a task. What a step shares with its parent is changed for the whole task. */
export function reviseTask(
  view: HouseholdView,
  task: Task,
  change: TaskChange,
  viewerId: string,
  now: Instant,
): RowEdit[] {
  const { rows } = view;
  const fields = withAssignment(rows, viewerId, change);
  const root = rootOf(rows, task);
  return [
    ...(root === task ? [] : changeTask(rows, root, pickFields(fields, SHARED_WITH_STEPS))),
    ...changeTask(rows, task, fields),
    ...resizedBlock(view, task, { ...task, ...fields }, now),
  ];
}
