// Apart from ../index, so that the app loads ical.js only when a file is chosen.
export { CalendarFileError, refuseOversizeFile } from './limits';
export { readCalendarFile, type FileOptions, type FileReading } from './readCalendarFile';
