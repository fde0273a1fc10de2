import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Instant } from '@family-calendar/shared/time';
import ICAL from 'ical.js';
import { describeAccount } from '../accounts/sessions';
import { ApiError } from '../apiError';
import type { MemberCaller, ServerContext, UserCaller } from '../context';
import { rowsSeenBy } from '../sync';
import { calendarEntries, type CalendarEntry } from './calendarEntries';

const MOST_ENTRIES = 100_000;
const ENTRIES_AT_A_TIME = 500;

/** Others' private items are in it only as the times that the caller's devices get. */
export async function exportEverything(
  { db, clock }: ServerContext,
  { userId, member }: UserCaller,
): Promise<string> {
  return JSON.stringify({
    format: 1,
    exportedAt: new Date(clock()).toISOString(),
    account: await describeAccount(db, userId),
    rows: member ? await rowsSeenBy(db, member.householdId, member.memberId) : {},
  });
}

const inUtc = (instant: Instant): ICAL.Time => ICAL.Time.fromJSDate(new Date(instant), true);
// iCalendar text can hold no control character but a tab and the escaped line feed.
const asText = (text: string): string => text.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\n\t]/gu, ' ');

function componentOf(entry: CalendarEntry, now: Instant): ICAL.Component {
  const { id, dates, start, end, title, location, notes, blocking } = entry;
  const component = new ICAL.Component('vevent');
  const properties = {
    uid: `${id}@family-calendar`,
    dtstamp: inUtc(now),
    dtstart: dates ? ICAL.Time.fromDateString(dates.startDate) : inUtc(start),
    dtend: dates ? ICAL.Time.fromDateString(dates.endDate) : inUtc(end),
    summary: asText(title),
    location: asText(location ?? ''),
    description: asText(notes),
    transp: blocking ? 'OPAQUE' : 'TRANSPARENT',
  };
  for (const [name, value] of Object.entries(properties))
    if (value) component.addPropertyWithValue(name, value);
  return component;
}

export async function exportCalendar(
  { db, clock }: ServerContext,
  { householdId, memberId }: MemberCaller,
): Promise<string> {
  const now = clock();
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Family Calendar//Export//EN');
  let count = 0;
  for (const entry of calendarEntries(await rowsSeenBy(db, householdId, memberId), memberId, now)) {
    count += 1;
    if (count > MOST_ENTRIES) {
      const most = MOST_ENTRIES.toLocaleString('en');
      throw new ApiError(
        'tooLarge',
        `A calendar file holds up to ${most} entries. Export everything instead.`,
      );
    }
    calendar.addSubcomponent(componentOf(entry, now));
    if (count % ENTRIES_AT_A_TIME === 0) await letOthersRun();
  }
  return `${calendar.toString()}\r\n`;
}
