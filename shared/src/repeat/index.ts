export {
  choiceOfRule,
  everyOne,
  monthlyOptions,
  repeatChoice,
  ruleOfChoice,
  type RepeatChoice,
} from './choice';
export { describeRepeat } from './describe';
export { matchingDays } from './matchingDays';
export {
  REPEAT_LIMITS,
  RuleError,
  isFinerThanDaily,
  readRule,
  repeatProblem,
  type Rule,
  type Until,
} from './rule';
export { repeatDays, ruleContinuingFrom, ruleEndingBefore, seriesStartOf, type SeriesStart } from './series';
