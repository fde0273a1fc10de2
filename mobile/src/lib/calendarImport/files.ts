import { continuesCalendar, fittedText, rangeToRead } from '@family-calendar/shared/calendar';
import type { FileReading } from '@family-calendar/shared/calendar/ics';
import { TEXT_LIMITS, type Row } from '@family-calendar/shared/model';
import { chooseCalendarFile } from '../../platform/calendarFiles';
import { timers } from '../../platform/timers';
import { appStore } from '../../store/appStore';
import type { MyHousehold } from '../../store/state';
import { importReading, pauseFor } from './importReading';

export interface ReadFile extends FileReading {
  /** Never empty: the calendar's own name, or else the file's. */
  name: string;
}

/** Null when the user cancels. `onChosen` tells when the slow part begins. */
export async function chooseAndReadFile(
  { zone }: MyHousehold,
  onChosen: () => void,
): Promise<ReadFile | null> {
  const file = await chooseCalendarFile?.();
  if (!file) return null;
  onChosen();
  const range = rangeToRead(zone, timers.now(), 'file');
  const reading = await file.read({
    zone,
    range,
    email: appStore.getState().account?.email,
    pause: pauseFor(timers),
  });
  // A browser numbers repeated downloads: "School (2).ics".
  const name = reading.name || file.name.replace(/( ?\(\d+\))?\.\w+$/, '');
  return { ...reading, name: fittedText(name, TEXT_LIMITS.title) || 'Calendar' };
}

export function isSameCalendar(view: MyHousehold, { id }: Row<'calendar'>, file: ReadFile): Promise<boolean> {
  return continuesCalendar(view, id, file, pauseFor(timers));
}

export function importFile(calendarId: string, file: ReadFile): Promise<boolean> {
  return importReading(appStore, timers, calendarId, file);
}
