export { NO_OWNER, includesChild, peopleFields, type Scope } from './changes';
export {
  blankEventForm,
  eventForm,
  formOfOccurrence,
  startingAt,
  suggestedStart,
  type EventForm,
} from './form';
export { changeOccurrence, isSynced, moveOccurrence } from './oneDate';
export { removeEvent } from './remove';
export { changeEvent, createEvent, scopesFor, type EventSave } from './save';
export { warningsBeforeSaving } from './warnings';
