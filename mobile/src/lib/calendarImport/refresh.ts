import { rangeToRead } from '@family-calendar/shared/calendar';
import type { Row } from '@family-calendar/shared/model';
import { HOUR } from '@family-calendar/shared/time';
import { deviceCalendars, type DeviceCalendars } from '../../platform/calendars';
import { watchForeground } from '../../platform/foreground';
import type { Unsubscribe } from '../../platform/ports';
import { timers } from '../../platform/timers';
import { takeTurns } from '../../platform/turns';
import { appStore } from '../../store/appStore';
import type { MyHousehold } from '../../store/state';
import { importReading, noteRead, pauseFor, type LastRead } from './importReading';
import { calendarsReadHere } from './links';

async function refreshOne(
  phone: DeviceCalendars,
  view: MyHousehold,
  calendar: Row<'calendar'>,
): Promise<LastRead['trouble']> {
  try {
    const access = await phone.access();
    if (access !== 'granted') return access;
    const range = rangeToRead(view.zone, timers.now(), 'device');
    const occurrences = await phone.read(calendar.deviceCalendarId, range, pauseFor(timers));
    if (occurrences === null) return 'missing';
    await importReading(appStore, timers, calendar.id, { range, occurrences, unreadableIds: [] });
    return null;
  } catch (error) {
    console.warn(error);
    return 'failed';
  }
}

const inTurn = takeTurns();

/** Reads this phone's calendars again. One that cannot be read is noted, and loses nothing. */
export function refreshCalendars(): Promise<void> {
  return inTurn(async () => {
    const { view } = appStore.getState();
    if (!view || !deviceCalendars) return;
    for (const calendar of calendarsReadHere(view)) {
      await noteRead(appStore, calendar.id, { trouble: await refreshOne(deviceCalendars, view, calendar) });
    }
  });
}

/** Pulls first, since another phone may have taken a calendar over, and uploads what the read finds. */
export async function syncCalendars(): Promise<void> {
  await appStore.syncNow();
  await refreshCalendars();
  if (appStore.getState().waiting > 0) await appStore.syncNow();
}

/** Syncs now, on each return to the app, and hourly while it is open. */
export function keepCalendarsFresh(): Unsubscribe {
  let stopTimer: Unsubscribe | undefined;
  const syncHourly = (): void => {
    stopTimer = timers.after(HOUR, syncHourly);
    syncCalendars().catch(console.warn);
  };
  const stopWatching = watchForeground((isInFront) => {
    stopTimer?.();
    if (isInFront) syncHourly();
  });
  return () => {
    stopWatching();
    stopTimer?.();
  };
}
