import { ALL_TIME, type HouseholdRows } from '../rows';
import type { SlotOptions } from '../slots';
import { blockOf, proposalsOf, stepsOf, type Task } from '../tasks';
import type { Span } from '../time';

interface TimedStep extends Span {
  step: Task;
}

/** The steps that a step has to follow and to precede, among those that have a time and are not done. */
interface Neighbours {
  earlier: TimedStep | null;
  later: TimedStep | null;
}

export type TimeOfStep = (step: Task) => Span | undefined;

export function storedTimeAhead(rows: HouseholdRows, now: number): TimeOfStep {
  return (step) => {
    const block = blockOf(rows, step);
    return block && block.end > now ? block : undefined;
  };
}

export function neighboursOf(rows: HouseholdRows, task: Task, timeOf: TimeOfStep): Neighbours {
  const found: Neighbours = { earlier: null, later: null };
  let isPast = false;
  for (const step of task.parentId === null ? [] : stepsOf(rows, task.parentId)) {
    isPast ||= step.id === task.id;
    const time = step.id === task.id || step.doneAt !== null ? undefined : timeOf(step);
    if (!time) continue;
    const timed = { step, start: time.start, end: time.end };
    if (!isPast && time.end > (found.earlier?.end ?? -Infinity)) found.earlier = timed;
    if (isPast && time.start < (found.later?.start ?? Infinity)) found.later = timed;
  }
  return found;
}

/** Keeps a search in the order of the task's steps, and off the times that the viewer has dismissed. */
export function searchBounds(
  rows: HouseholdRows,
  task: Task,
  timeOf: TimeOfStep,
): SlotOptions & { avoid: Span[] } {
  const { earlier, later } = neighboursOf(rows, task, timeOf);
  const avoid: Span[] = proposalsOf(rows, task, 'dismissed');
  if (later) avoid.push({ start: later.start, end: ALL_TIME.end });
  return { avoid, notBefore: earlier?.end };
}
