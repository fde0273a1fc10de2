import type { RowEdit } from '../model';
import type { HouseholdRows, HouseholdView } from '../rows';
import { diaryOf, latestEndOf } from '../slots';
import { hasTimeAhead, openPartsOf, placeTask, unscheduledTasks, type Task } from '../tasks';
import type { Instant } from '../time';
import { Layout, type Ground, type Placement } from './layout';
import { pack, type Job } from './packing';

export const UNPLACED_WORDS = {
  due: 'Needs a new date',
  cap: 'Would go over your daily limit for tasks',
  crowdedOut: 'Other tasks need the time before it is due',
  noTime: 'No free time fits before it is due',
} as const;

export interface TaskPlan {
  /** In order of time. */
  placed: Placement[];
  unplaced: { task: Task; cause: keyof typeof UNPLACED_WORDS }[];
}

const ENERGY_FIRST = { high: 0, medium: 1, low: 2 };

function causeOf(ground: Ground, planned: Layout, job: Job): keyof typeof UNPLACED_WORDS {
  const fitsIn = (layout: Layout): boolean =>
    job.reduce<Layout | null>((sofar, task) => sofar?.adding(task, 'earliest') ?? null, layout.uncapped()) !==
    null;
  if (job.some((task) => latestEndOf(ground.diary.view.zone, task) <= ground.now)) return 'due';
  if (fitsIn(planned)) return 'cap';
  return fitsIn(Layout.on(ground)) ? 'crowdedOut' : 'noTime';
}

export function inTimeOrder(placements: readonly Placement[]): Placement[] {
  return [...placements].sort((a, b) => a.slot.start - b.slot.start);
}

/** Times for all of a member's unscheduled tasks, but for `leftOutIds`. Blocks that they have accepted stay. */
export function planTasks(
  view: HouseholdView,
  memberId: string,
  now: Instant,
  leftOutIds: readonly string[] = [],
): TaskPlan {
  const { rows, zone } = view;
  const isWanted = (task: Task): boolean => task.memberId === memberId && !leftOutIds.includes(task.id);
  const tasks = unscheduledTasks(view, isWanted, now).sort(
    (a, b) => latestEndOf(zone, a) - latestEndOf(zone, b) || ENERGY_FIRST[a.energy] - ENERGY_FIRST[b.energy],
  );
  const jobs = tasks.map((task) => ({
    task,
    job: openPartsOf(rows, task).filter((part) => !hasTimeAhead(rows, part, now)),
  }));
  const diary = diaryOf(
    view,
    memberId,
    jobs.flatMap(({ job }) => job.map(({ id }) => id)),
  );
  const ground = { diary, now, capMin: diary.profile.dailyTaskCapMin };
  const { layout, stuck } = pack(
    ground,
    jobs.map(({ job }) => job),
  );
  return {
    placed: inTimeOrder(layout.placements),
    unplaced: jobs
      .filter(({ job }) => stuck.has(job))
      .map(({ task, job }) => ({ task, cause: causeOf(ground, layout, job) })),
  };
}

export function planEdits(rows: HouseholdRows, placed: readonly Placement[], now: Instant): RowEdit[] {
  return placed.flatMap(({ task, slot }) => placeTask(rows, task, slot, now));
}
