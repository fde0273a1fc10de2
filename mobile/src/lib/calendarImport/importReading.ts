import { importEdits, type CalendarReading, type Pause } from '@family-calendar/shared/calendar';
import type { Row, RowEdit } from '@family-calendar/shared/model';
import { HOUR, type Instant } from '@family-calendar/shared/time';
import * as z from 'zod';
import type { Timers } from '../../platform/ports';
import type { DeviceValue } from '../../store/deviceValues';
import type { Store } from '../../store/store';

const lastRead = z.object({
  at: z.number().nullable(),
  /** Why the latest attempt changed nothing. */
  trouble: z.enum(['denied', 'needsBuild', 'missing', 'failed']).nullable(),
});
export type LastRead = z.infer<typeof lastRead>;

/** By calendar id. Kept on the device, so that a read which finds nothing new has nothing to upload. */
export const LAST_READS: DeviceValue<Record<string, LastRead>> = {
  name: 'calendarReads',
  schema: z.record(z.string(), lastRead),
  initial: {},
};

export function noteRead(store: Store, calendarId: string, news: Partial<LastRead>): Promise<void> {
  const reads = store.values.get(LAST_READS);
  return store.values.set(LAST_READS, {
    ...reads,
    [calendarId]: { at: null, trouble: null, ...reads[calendarId], ...news },
  });
}

export function lastSyncOf({ lastSyncAt }: Row<'calendar'>, read: LastRead | undefined): Instant | null {
  return Math.max(lastSyncAt ?? 0, read?.at ?? 0) || null;
}

const WORK_BETWEEN_BREATHS_MS = 12;

export function pauseFor(timers: Timers): Pause {
  let since = timers.now();
  return () => {
    if (timers.now() - since < WORK_BETWEEN_BREATHS_MS) return undefined;
    return timers.breathe().then(() => void (since = timers.now()));
  };
}

/** The queue has a few megabytes, so a larger import is uploaded as it goes. */
const EDITS_AT_ONCE = 6000;
/** How far the time that the family sees may lag behind a calendar in which nothing changes. */
const SHARED_TIME_LAG = 3 * HOUR;

/** Saves what a reading changes in a calendar, and says whether there was anything. If it fails part-way, the next import does the rest. */
export async function importReading(
  store: Store,
  timers: Timers,
  calendarId: string,
  reading: CalendarReading,
): Promise<boolean> {
  const { view } = store.getState();
  const calendar = view?.rows.get('calendar', calendarId);
  if (!view || !calendar) return false;
  const changes = await importEdits(view, calendar, reading, pauseFor(timers));
  const now = timers.now();
  const isWorthSharing = changes.length > 0 || now - (calendar.lastSyncAt ?? 0) > SHARED_TIME_LAG;
  const edits: RowEdit[] = isWorthSharing
    ? [...changes, { entity: 'calendar', id: calendarId, fields: { lastSyncAt: now } }]
    : [];
  for (let start = 0; start < edits.length; start += EDITS_AT_ONCE) {
    if (start > 0) await store.syncNow();
    if (!store.getState().view?.rows.get('calendar', calendarId)) return false;
    await store.save(edits.slice(start, start + EDITS_AT_ONCE));
  }
  await noteRead(store, calendarId, { at: now, trouble: null });
  return changes.length > 0;
}
