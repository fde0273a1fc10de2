import { canBeDoneAnywhere, isErrand } from '../language';
import { TEXT_LIMITS, rowWithDefaults, type RowEdit } from '../model';
import type { HouseholdView } from '../rows';
import type { Instant } from '../time';
import { removeBlocks } from './blockEdits';
import { addTask } from './fromDraft';
import { stepsOf, type Task } from './status';
import { changeTask, passedToSteps, pickFields, removeTask } from './taskEdits';

export interface StepInput {
  /** Set on a step that is already saved. */
  id?: string;
  title: string;
  estimateMin: number;
}

export interface Writing {
  now: Instant;
  newId: () => string;
}

/** A step takes the parent's place only when its own words mean going out. */
function newStep(
  parent: Task,
  { title, estimateMin }: StepInput,
  order: number,
  { now, newId }: Writing,
): Task {
  const errand = isErrand(title);
  const goesThere = errand && parent.location !== null;
  return rowWithDefaults('task', newId(), {
    ...passedToSteps(parent),
    ...(goesThere && pickFields(parent, ['location', 'placeId', 'travelMin'])),
    parentId: parent.id,
    title,
    estimateMin,
    order,
    errand,
    anywhere: canBeDoneAnywhere(title),
    createdAt: now,
  });
}

/** Makes these the task's steps, in this order. They take the place of the task's own block. */
export function saveSteps(
  { rows }: HouseholdView,
  parent: Task,
  steps: readonly StepInput[],
  writing: Writing,
): RowEdit[] {
  const saved = stepsOf(rows, parent.id);
  const dropped = saved.filter((step) => !steps.some(({ id }) => id === step.id));
  return [
    ...(steps.length > 0
      ? [...removeBlocks(rows, parent), ...changeTask(rows, parent, { doneAt: null })]
      : []),
    ...dropped.flatMap((step) => removeTask(rows, step)),
    ...steps.flatMap((input, order) => {
      const step = saved.find(({ id }) => id === input.id);
      if (!step) return [addTask(newStep(parent, input, order, writing))];
      return changeTask(rows, step, { title: input.title, estimateMin: input.estimateMin, order });
    }),
  ];
}

/** Divides a task into equal sittings, each with the task's own place and conditions. */
export function splitIntoSittings(
  { rows }: HouseholdView,
  task: Task,
  { count, minutes }: { count: number; minutes: number },
  writing: Writing,
): RowEdit[] {
  const sittings = Array.from({ length: count }, (_, order) => ({
    ...newStep(
      task,
      { title: sittingTitle(task.title, order + 1, count), estimateMin: minutes },
      order,
      writing,
    ),
    ...pickFields(task, ['location', 'placeId', 'travelMin', 'errand', 'anywhere']),
  }));
  return [...removeBlocks(rows, task), ...sittings.map(addTask)];
}

function sittingTitle(title: string, number: number, count: number): string {
  const suffix = ` (${number} of ${count})`;
  return title.slice(0, TEXT_LIMITS.title - suffix.length) + suffix;
}
