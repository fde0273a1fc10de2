import { ESTIMATE_MIN, type Row, type RowEdit } from '../model';
import type { HouseholdRows, HouseholdView } from '../rows';
import { checkSlotIn, diaryOf, type Blocker } from '../slots';
import {
  DUE_IN_DAYS,
  blockOf,
  changeTask,
  hasTimeAhead,
  openPartsOf,
  rootOf,
  type Task,
  type TaskChange,
} from '../tasks';
import { MINUTES_PER_DAY, dateAt, shiftDate, type Instant, type LocalDate, type Span } from '../time';
import type { Placement } from './layout';
import { namesATime, partOf } from './narrowing';
import { planEdits } from './planTasks';
import { placeInOrder } from './scheduleSteps';
import { LOOK_AHEAD_DAYS } from './shortage';
import { searchTimes, viewAfter } from './suggestions';

/** A task whose time passed unmarked, has something else on it, or was refused by the server. */
export interface Repair {
  kind: 'missed' | 'displaced' | 'refused';
  task: Task;
  time: Span;
  /** What is in the way, when that is known. */
  blocker: Blocker | null;
}

export type RefusedBlock = Pick<Row<'block'>, 'taskId' | 'start' | 'end' | 'acceptedAt'>;

export interface FreshTime {
  time: Span;
  edits: RowEdit[];
  /** Set when the time lies past the old due date, which the edits move. */
  deadline: LocalDate | null;
  /** The edits drop a day or hour that was named for the task or one of its steps. */
  dropsNamedTime: boolean;
  /** The edits open the due day, which is otherwise kept free. */
  usesDueDay: boolean;
  /** How many later steps move, to stay in order. */
  stepsMoved: number;
}

/** A member's own repairs, earliest first. */
export function dueRepairs(
  view: HouseholdView,
  memberId: string,
  now: Instant,
  refused: readonly RefusedBlock[] = [],
): Repair[] {
  const { rows } = view;
  const diary = diaryOf(view, memberId);
  const repairs: Repair[] = [];
  for (const task of rows.all('task')) {
    if (task.doneAt !== null || task.memberId !== memberId || rows.under('task', task.id).length > 0)
      continue;
    if (task.parentId !== null && !rows.get('task', task.parentId)) continue;
    const clashAt = (time: Span): Blocker | null => checkSlotIn(diary, task, time, now, { rules: 'clashes' });
    const block = blockOf(rows, task);
    const lost = refused.find(
      ({ taskId, acceptedAt }) => taskId === task.id && acceptedAt > (block?.acceptedAt ?? 0),
    );
    if (lost) repairs.push({ kind: 'refused', task, time: lost, blocker: clashAt(lost) });
    else if (block && block.end <= now) repairs.push({ kind: 'missed', task, time: block, blocker: null });
    else if (block) {
      const blocker = clashAt(block);
      if (blocker) repairs.push({ kind: 'displaced', task, time: block, blocker });
    }
  }
  return repairs.sort((a, b) => a.time.start - b.time.start || (a.task.id < b.task.id ? -1 : 1));
}

/** Half of the estimate; null when it is as small as a task can be. */
export function smallerEstimate({ estimateMin }: Task): number | null {
  return estimateMin > ESTIMATE_MIN.least ? partOf(estimateMin, 1 / 2) : null;
}

/** The best time for the task alone, or else for it and the scheduled steps that have to follow it. */
function bestPlacements(view: HouseholdView, taskId: string, now: Instant): Placement[] | null {
  const task = view.rows.get('task', taskId);
  if (!task) return null;
  const [slot] = searchTimes(view, task, now).slots;
  if (slot) return [{ task, slot }];
  const later = openPartsOf(view.rows, rootOf(view.rows, task)).filter(
    (step) => step.order > task.order && hasTimeAhead(view.rows, step, now),
  );
  const placed = later.length > 0 ? placeInOrder(view, [task, ...later], now) : null;
  return Array.isArray(placed) ? placed : null;
}

function dropNamedTimes(rows: HouseholdRows, root: Task): RowEdit[] {
  return openPartsOf(rows, root).flatMap((part) =>
    changeTask(rows, part, { limits: part.limits.filter((limit) => !namesATime(limit)) }),
  );
}

/** A fresh start for tasks whose dates have gone by: each is due in a week, on no day or hour in particular. */
export function giveAnotherWeek(
  { rows, zone }: HouseholdView,
  tasks: readonly Task[],
  now: Instant,
): RowEdit[] {
  const deadline = shiftDate(dateAt(zone, now), DUE_IN_DAYS);
  return tasks.flatMap((task) => [
    ...dropNamedTimes(rows, task),
    ...changeTask(rows, task, { deadline, dueTime: null }),
  ]);
}

/**
 * The time that a repair has ready. It gives up as little as it must: first a day or hour that was named,
 * then the rule that the due day stays free, then the due date.
 */
export function freshTime(
  view: HouseholdView,
  task: Task,
  now: Instant,
  estimateMin = task.estimateMin,
): FreshTime | null {
  const { rows, zone } = view;
  const root = rootOf(rows, task);
  const resized = changeTask(rows, task, { estimateMin });
  const unnamed = [...resized, ...dropNamedTimes(rows, root)];
  const due = (change: TaskChange): RowEdit[] => [...unnamed, ...changeTask(rows, root, change)];
  const farOff = due({ deadline: shiftDate(dateAt(zone, now), LOOK_AHEAD_DAYS), dueTime: null });
  const onDueDay = due({ dueTime: MINUTES_PER_DAY });
  const hasNamedTime = openPartsOf(rows, root).some(({ limits }) => limits.some(namesATime));
  for (const attempt of [resized, unnamed, ...(task.dueTime === null ? [onDueDay] : []), farOff]) {
    const placed = bestPlacements(viewAfter(view, attempt), task.id, now);
    const [first, last] = [placed?.[0], placed?.[placed.length - 1]];
    if (!placed || !first || !last) continue;
    const deadline = attempt === farOff ? shiftDate(dateAt(zone, last.slot.end - 1), 1) : null;
    const changes = deadline === null ? attempt : due({ deadline, dueTime: null });
    return {
      time: first.slot,
      edits: [...changes, ...planEdits(rows, placed, now)],
      deadline,
      dropsNamedTime: hasNamedTime && attempt !== resized,
      usesDueDay: attempt === onDueDay,
      stepsMoved: placed.length - 1,
    };
  }
  return null;
}
