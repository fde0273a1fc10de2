export { asksOf, declinesFor, takenOverFrom, type OpenDuty } from './asks';
export { decisionsAhead, nextUncoveredToday, type Decision } from './decisions';
export {
  answerAsk,
  chosenDuties,
  dutyChoice,
  giveDuty,
  helperForm,
  isUnseen,
  markSeen,
  pauseDuties,
  recentHelpers,
  standsForSeries,
  type Asker,
  type DutyChoice,
  type DutyTarget,
} from './edits';
export { whoCan, type Candidate, type Obstacle } from './whoCan';
