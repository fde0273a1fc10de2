export { REPLIES, arrivalOf, arrivalWindow, replyEdits, type Reply } from './arrival';
export { cueAt, type Cue, type Phase } from './cue';
export { commitmentsAhead, headlineAt } from './headline';
export { lateMuteOf, muteSeriesEdit, planNudges, type Nudge, type NudgeKind } from './nudges';
export { placeToName } from './placeToName';
export { nudgeSettingsForm } from './settingsForm';
