import { calendarsConnectedBy, isPausedByPlan } from '../calendar/links';
import { FREE_CALENDARS, type Row } from '../model';
import { calendarOf, isChild, ownerIdOf } from '../rows';
import { looksAfter, looksAfterEvent } from './roles';
import {
  forbidden,
  nameOf,
  unless,
  unlessPro,
  writesOnly,
  type Denial,
  type Write,
  type WriteRule,
} from './write';

/** What the household adds to a synced event. The rest comes from its calendar. */
const OURS_ON_A_SYNCED_EVENT = [
  'drainScore',
  'travelMin',
  'placeId',
  'dutyPauses',
  'checklistId',
  'attendeeIds',
];
const CALENDAR_SETTINGS = ['mode', 'defaultDrain', 'noTravel', 'muteLate'];

function connectionDenial(write: Write<'calendar'>): Denial | null {
  const { me, rows, rowsAfter, before, after } = write;
  if (after.connectedBy !== me.id) return forbidden('A calendar is connected from your own phone.');
  if (after.memberId !== before?.memberId && !looksAfter(rows, me, after.memberId)) {
    return forbidden('A calendar can be yours or a child’s.');
  }
  const isAdded = !after.deleted && (!before || before.deleted || before.connectedBy !== me.id);
  const mine = calendarsConnectedBy(rowsAfter, me.id);
  return isAdded && mine.length > FREE_CALENDARS ? unlessPro(write, 'moreCalendars') : null;
}

export const calendarRule: WriteRule<'calendar'> = (write) => {
  const { me, rows, before, after } = write;
  if (!before || before.connectedBy === me.id) return connectionDenial(write);
  const message = `Only ${nameOf(rows, before.connectedBy)} can change this calendar.`;
  if (!looksAfter(rows, me, before.memberId)) return forbidden(message);
  const takesOver = after.connectedBy === me.id && after.memberId === before.memberId;
  if (takesOver && isChild(rows.get('member', before.memberId))) return connectionDenial(write);
  const mayDisconnect = before.memberId === me.id || looksAfter(rows, me, before.connectedBy);
  return unless(
    writesOnly(write, mayDisconnect ? [...CALENDAR_SETTINGS, 'deleted'] : CALENDAR_SETTINGS),
    message,
  );
};

function ownerDenial({ me, rows }: Write, event: Row<'event'>): Denial | null {
  const owner = nameOf(rows, ownerIdOf(rows, event));
  return unless(looksAfterEvent(rows, me, event), `Only ${owner} can add or change their events.`);
}

function editorDenial(write: Write, event: Row<'event'>): Denial | null {
  return calendarOf(write.rows, event)?.connectedBy === write.me.id ? null : ownerDenial(write, event);
}

function importDenial(write: Write, calendar: Row<'calendar'>): Denial | null {
  if (calendar.connectedBy !== write.me.id) {
    return forbidden('This event comes from a connected calendar. Change it there.');
  }
  const isPaused =
    !write.after.deleted && isPausedByPlan({ rows: write.rowsAfter, isPro: write.isPro }, calendar);
  return isPaused ? unlessPro(write, 'moreCalendars') : null;
}

export const eventRule: WriteRule<'event'> = (write) => {
  const { rows, before, after } = write;
  const calendar = calendarOf(rows, after);
  if (!calendar) return (before ? ownerDenial(write, before) : null) ?? ownerDenial(write, after);
  const isOurs = before !== undefined && writesOnly(write, [...OURS_ON_A_SYNCED_EVENT, 'private']);
  return isOurs ? editorDenial(write, after) : importDenial(write, calendar);
};

export const occurrenceRule: WriteRule<'occurrence'> = (write) => {
  const event = write.rows.get('event', write.after.eventId);
  if (!event) return null;
  const calendar = calendarOf(write.rows, event);
  const isOurs = write.before !== undefined && writesOnly(write, OURS_ON_A_SYNCED_EVENT);
  return !calendar || isOurs ? editorDenial(write, event) : importDenial(write, calendar);
};

export const eventEditors: WriteRule<'checklistItem' | 'tick'> = (write) => {
  const event = write.rows.get('event', write.after.eventId);
  return event ? editorDenial(write, event) : null;
};

export const eventAttendees: WriteRule<'tick'> = (write) => {
  const event = write.rows.get('event', write.after.eventId);
  return event?.attendeeIds.includes(write.me.id) ? null : eventEditors(write);
};
