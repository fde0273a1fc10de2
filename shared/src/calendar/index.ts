export { continuesCalendar, importEdits } from './importEdits';
export * from './links';
export { startKeyOf, type CalendarReading, type Pause, type SourceOccurrence } from './source';
export { fittedText } from './sourceEdits';
