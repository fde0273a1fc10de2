import { looksAfter } from '../access';
import type { Row } from '../model';
import type { HouseholdRows, HouseholdView } from '../rows';
import { DAY, MINUTES_PER_DAY, dateAt, daysFromTo, type Instant } from '../time';
import { isTaskDone, partsOf, statusOfTask, type Task } from './status';

const GROUP_KEYS = ['needsDate', 'today', 'tomorrow', 'thisWeek', 'later', 'given', 'done'] as const;
export type TaskGroupKey = (typeof GROUP_KEYS)[number];

export interface TaskGroup {
  key: TaskGroupKey;
  tasks: Task[];
}

const DONE_SHOWN_FOR = 7 * DAY;

function byDeadline(a: Task, b: Task): number {
  if (a.deadline !== b.deadline) return a.deadline < b.deadline ? -1 : 1;
  const minutes = (a.dueTime ?? MINUTES_PER_DAY) - (b.dueTime ?? MINUTES_PER_DAY);
  return minutes || a.createdAt - b.createdAt || a.order - b.order || (a.id < b.id ? -1 : 1);
}

function finishedAt(rows: HouseholdRows, task: Task): Instant {
  return Math.max(...partsOf(rows, task).map(({ doneAt }) => doneAt ?? 0));
}

function groupOf(view: HouseholdView, me: Row<'member'>, task: Task, now: Instant): TaskGroupKey | null {
  const { rows, zone } = view;
  const isTheirs = looksAfter(rows, me, task.memberId);
  if (!isTheirs && task.givenBy !== me.id) return null;
  if (isTaskDone(rows, task)) return finishedAt(rows, task) > now - DONE_SHOWN_FOR ? 'done' : null;
  // Another adult's lateness is never shown.
  if (!isTheirs) return 'given';
  if (statusOfTask(view, task, now) === 'overdue') return 'needsDate';
  const days = daysFromTo(dateAt(zone, now), task.deadline);
  if (days <= 1) return days === 1 ? 'tomorrow' : 'today';
  return days <= 7 ? 'thisWeek' : 'later';
}

/** What the Tasks tab lists, without the empty groups. Steps go with their parent. */
export function taskGroups(view: HouseholdView, me: Row<'member'>, now: Instant): TaskGroup[] {
  const groups = GROUP_KEYS.map((key): TaskGroup => ({ key, tasks: [] }));
  for (const task of view.rows.all('task')) {
    const key = task.parentId === null && !task.redacted ? groupOf(view, me, task, now) : null;
    if (key) groups[GROUP_KEYS.indexOf(key)]?.tasks.push(task);
  }
  const latestFirst = (a: Task, b: Task): number => finishedAt(view.rows, b) - finishedAt(view.rows, a);
  for (const { key, tasks } of groups) tasks.sort(key === 'done' ? latestFirst : byDeadline);
  return groups.filter(({ tasks }) => tasks.length > 0);
}

/** The tasks of the chosen members that have something left with no time ahead, the most urgent first. */
export function unscheduledTasks(
  view: HouseholdView,
  isChosen: (task: Task) => boolean,
  now: Instant,
): Task[] {
  const isWaiting = (task: Task): boolean => ['open', 'overdue'].includes(statusOfTask(view, task, now));
  return view.rows
    .all('task')
    .filter((task) => task.parentId === null && !task.redacted && isChosen(task) && isWaiting(task))
    .sort(byDeadline);
}
