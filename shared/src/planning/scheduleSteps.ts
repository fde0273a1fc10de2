import type { RowEdit } from '../model';
import type { HouseholdView } from '../rows';
import { diaryOf, type Slot } from '../slots';
import { openPartsOf, saveSteps, type StepInput, type Task, type Writing } from '../tasks';
import { HOUR, MINUTE, type Instant } from '../time';
import type { Placement } from './layout';
import { pack } from './packing';
import { inTimeOrder, planEdits } from './planTasks';
import { storedTimeAhead } from './stepOrder';
import { isStillFree, viewAfter } from './suggestions';
import { quoted } from './wording';

type StepsScheduled =
  { edits: RowEdit[]; placed: { step: Task; slot: Slot }[] } | { unplaced: Task; message: string };

/** Fresh times for some steps, in order. The daily cap gives way before the deadline does. */
export function placeInOrder(view: HouseholdView, steps: readonly Task[], now: Instant): Placement[] | Task {
  const [first] = steps;
  if (!first) return [];
  const replacedIds = steps.map(({ id }) => id);
  const diary = diaryOf(view, first.memberId, replacedIds);
  const packUnder = (capMin: number): Placement[] | Task => {
    const { layout, stuck } = pack({ diary, now, capMin, replacedIds }, [steps]);
    return stuck.get(steps) ?? inTimeOrder(layout.placements);
  };
  const capped = packUnder(diary.profile.dailyTaskCapMin);
  return Array.isArray(capped) ? capped : packUnder(Infinity);
}

/** The steps at the front whose accepted times still suit them, and so stay. */
function settledCount(view: HouseholdView, steps: readonly Task[], now: Instant): number {
  const timeAhead = storedTimeAhead(view.rows, now);
  const unsettled = steps.findIndex((step) => {
    const time = timeAhead(step);
    if (!time || time.end - time.start !== step.estimateMin * MINUTE) return true;
    return time.start > now && !isStillFree(view, step, time, Math.min(now, time.start - HOUR));
  });
  return unsettled === -1 ? steps.length : unsettled;
}

/** Saves the steps and gives each a time, in order, before the parent's deadline: all of them or none. */
export function scheduleSteps(
  view: HouseholdView,
  parent: Task,
  steps: readonly StepInput[],
  writing: Writing,
): StepsScheduled {
  const { now } = writing;
  const stepEdits = saveSteps(view, parent, steps, writing);
  const saved = viewAfter(view, stepEdits);
  const open = openPartsOf(saved.rows, parent);
  const placed = placeInOrder(saved, open.slice(settledCount(saved, open, now)), now);
  if (!Array.isArray(placed)) {
    return {
      unplaced: placed,
      message: `${quoted(placed.title)} does not fit before the due date, so nothing was scheduled.`,
    };
  }
  return {
    edits: [...stepEdits, ...planEdits(saved.rows, placed, now)],
    placed: placed.map(({ task, slot }) => ({ step: task, slot })),
  };
}
