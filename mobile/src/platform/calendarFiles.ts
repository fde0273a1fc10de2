import type { FileOptions, FileReading } from '@family-calendar/shared/calendar/ics';

interface CalendarFile {
  name: string;
  /** Rejects, with words for the user, when it is no calendar. */
  read(options: FileOptions): Promise<FileReading>;
}

/** Gives null when the user cancels. Absent on phones, which read their own calendars instead. */
export const chooseCalendarFile: (() => Promise<CalendarFile | null>) | null = null;
