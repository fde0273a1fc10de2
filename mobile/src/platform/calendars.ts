import { startKeyOf, type Pause, type SourceOccurrence } from '@family-calendar/shared/calendar';
import { onDates, timed, type Timing } from '@family-calendar/shared/model';
import { DAY, dateOfDay, type Span } from '@family-calendar/shared/time';
import { isRunningInExpoGo } from 'expo';
import {
  EntityTypes,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
  type ExpoCalendar,
  type ExpoCalendarEvent,
} from 'expo-calendar';
import { Linking, Platform } from 'react-native';

export type ReadPermission = 'granted' | 'denied' | 'needsBuild';

export interface DeviceCalendar {
  id: string;
  title: string;
  account: string;
}

/** The phone's own calendars. */
export interface DeviceCalendars {
  /** Never shows a prompt. */
  access(): Promise<ReadPermission>;
  askForAccess(): Promise<ReadPermission>;
  openSettings(): Promise<void>;
  list(): Promise<DeviceCalendar[]>;
  /** What lies in and just around the range, or null when the calendar is missing or hidden. */
  read(calendarId: string, range: Span, pause: Pause): Promise<SourceOccurrence[] | null>;
}

async function accessFrom(permission: typeof getCalendarPermissions): Promise<ReadPermission> {
  if (isRunningInExpoGo()) return 'needsBuild';
  return (await permission()).granted ? 'granted' : 'denied';
}

// Android lists no events for a hidden calendar, which would look like their deletion.
async function readableCalendars(): Promise<ExpoCalendar[]> {
  const calendars = await getCalendars(EntityTypes.EVENT);
  return calendars.filter(({ isVisible, isSynced }) => isVisible !== false && isSynced !== false);
}

/** All-day: Android gives UTC midnights with an exclusive end, iOS the phone's own midnight to 23:59:59. */
function timingOf(allDay: boolean, startDate: string | Date, endDate: string | Date): Timing {
  const [start, end] = [new Date(startDate).getTime(), new Date(endDate).getTime()];
  if (!allDay) return timed({ start, end: Math.max(start, end) });
  const dayOf = (instant: number): number => {
    const date = new Date(instant);
    return Platform.OS === 'android'
      ? Math.floor(instant / DAY)
      : Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY;
  };
  return onDates(dateOfDay(dayOf(start)), dateOfDay(Math.max(dayOf(start), dayOf(end - 1)) + 1));
}

/** Attendees cost a native call, so they are fetched only for invitations, and once for a series. */
function declineTest({ ownerAccount }: ExpoCalendar): (event: ExpoCalendarEvent) => Promise<boolean> {
  const isMine = (email: string | undefined): boolean =>
    Boolean(email) && email?.toLowerCase() === ownerAccount?.toLowerCase();
  const answers = new Map<string, boolean>();
  return async (event) => {
    if (!event.organizer && (!event.organizerEmail || isMine(event.organizerEmail))) return false;
    const key = event.isDetached ? `${event.id} ${event.startDate}` : event.id;
    if (!answers.has(key)) {
      const attendees = await event.getAttendees();
      answers.set(
        key,
        attendees.some((one) => one.status === 'declined' && (one.isCurrentUser || isMine(one.email))),
      );
    }
    return answers.get(key) === true;
  };
}

function occurrenceOf(event: ExpoCalendarEvent, isDeclined: boolean): SourceOccurrence {
  const { allDay, startDate, originalId, availability } = event;
  const original = event.originalStartDate ?? startDate;
  return {
    // On Android an edited occurrence is an event of its own, which names its series but not its original start.
    sourceId: originalId || event.id,
    kind: originalId || event.isDetached ? 'changed' : event.recurrenceRule ? 'regular' : 'single',
    originalKey: originalId ? null : startKeyOf(timingOf(allDay, original, original)),
    title: event.title ?? '',
    location: event.location ?? '',
    timing: timingOf(allDay, startDate, event.endDate),
    shownAs:
      isDeclined || availability === 'free'
        ? 'free'
        : /^(busy|unavailable)$/.test(availability)
          ? 'busy'
          : 'unmarked',
    isPrivate: event.accessLevel === 'private' || event.accessLevel === 'confidential',
  };
}

async function read(calendarId: string, range: Span, pause: Pause): Promise<SourceOccurrence[] | null> {
  const find = async (): Promise<ExpoCalendar | undefined> =>
    (await readableCalendars()).find(({ id }) => id === calendarId);
  const calendar = await find();
  if (!calendar) return null;
  // The phone's days are not the household's, so the edges are read with room to spare.
  const events = await listEvents(
    [calendarId],
    new Date(range.start - 2 * DAY),
    new Date(range.end + 2 * DAY),
  );
  // It may have been hidden or removed during the read.
  if (!(await find())) return null;
  const isDeclined = declineTest(calendar);
  const occurrences: SourceOccurrence[] = [];
  for (const event of events) {
    // iOS spells it with two l's, and Android with one.
    if (!/^cancell?ed$/.test(event.status)) occurrences.push(occurrenceOf(event, await isDeclined(event)));
    await pause();
  }
  return occurrences;
}

/** Null in a browser, which reads calendar files instead. */
export const deviceCalendars: DeviceCalendars | null = {
  access: () => accessFrom(getCalendarPermissions),
  askForAccess: () => accessFrom(requestCalendarPermissions),
  openSettings: () => Linking.openSettings(),
  list: async () =>
    (await readableCalendars()).map(({ id, title, source }) => ({
      id,
      title: title ?? '',
      account: source?.name ?? '',
    })),
  read,
};
