import { useEffect, useSyncExternalStore } from 'react';
import { calendarsReadHere } from '../../lib/calendarImport/links';
import { keepCalendarsFresh } from '../../lib/calendarImport/refresh';
import { scheduleBackgroundWork } from '../../platform/background';
import { appStore } from '../../store/appStore';

function countReadHere(): number {
  const { view } = appStore.getState();
  return view ? calendarsReadHere(view).length : 0;
}

/** Starts again when the number changes, so a calendar that is connected, taken over or resumed is read at once. */
export function CalendarSync(): null {
  const count = useSyncExternalStore(appStore.subscribe, countReadHere);
  useEffect(() => (count > 0 ? keepCalendarsFresh() : undefined), [count]);
  // With or without calendars: a partner may move a pick-up while the app is closed.
  useEffect(() => void scheduleBackgroundWork().catch(console.warn), []);
  return null;
}
