export { describeBlocker, describeEventProblem } from './blockerWords';
export { describeLimit } from './limitWords';
export { NARROWINGS, narrowed, withLimits, type Narrowing } from './narrowing';
export { UNPLACED_WORDS, planEdits, planTasks, type TaskPlan } from './planTasks';
export type { Placement } from './layout';
export {
  dueRepairs,
  freshTime,
  giveAnotherWeek,
  smallerEstimate,
  type RefusedBlock,
  type FreshTime,
  type Repair,
} from './repairs';
export { reviseTask } from './reviseTask';
export { scheduleSteps } from './scheduleSteps';
export { ENOUGH_TIMES, shortageOf, type Shortage, type WayOut } from './shortage';
export { dayWithTask, isStillFree, suggestTimes, viewAfter, type Suggestion } from './suggestions';
export { whyNotAt, whyNotOn, whyRefused, type WhyNot } from './whyNot';
export { capitalised, type Wording } from './wording';
