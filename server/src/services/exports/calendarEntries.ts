import { occurrenceIdOf, type Row } from '@family-calendar/shared/model';
import {
  ALL_TIME,
  isChild,
  listedRows,
  ownerIdOf,
  viewOf,
  type RowLists,
} from '@family-calendar/shared/rows';
import { occurrencesIn, type Occurrence } from '@family-calendar/shared/schedule';
import { DAY, type Instant } from '@family-calendar/shared/time';

const YEAR = 366 * DAY;
/** A repeating event is written out date by date, which every calendar reads alike. */
const REPEATS_REACH = { back: 5 * YEAR, ahead: 2 * YEAR };

export interface CalendarEntry extends Pick<
  Occurrence,
  'start' | 'end' | 'dates' | 'title' | 'location' | 'blocking'
> {
  id: string;
  notes: string;
}

function entryOf({ event, occurrenceKey, ...occurrence }: Occurrence): CalendarEntry {
  return { ...occurrence, id: occurrenceIdOf(event.id, occurrenceKey), notes: event.notes };
}

/** The events and task blocks of a member and of the children. Lazy, so that a reader can stop at a limit. */
export function* calendarEntries(lists: RowLists, memberId: string, now: Instant): Generator<CalendarEntry> {
  const rows = listedRows(lists);
  const view = viewOf(rows, now);
  const isIncluded = (id: string): boolean => id === memberId || isChild(rows.get('member', id));
  const datesBySeries = new Map<string, Row<'occurrence'>[]>();
  for (const date of lists.occurrence ?? []) {
    datesBySeries.set(date.eventId, [...(datesBySeries.get(date.eventId) ?? []), date]);
  }

  for (const event of lists.event ?? []) {
    if (![ownerIdOf(rows, event), ...event.attendeeIds].some(isIncluded)) continue;
    const alone = listedRows({ ...lists, event: [event], occurrence: datesBySeries.get(event.id) });
    const span =
      event.repeat === null ? ALL_TIME : { start: now - REPEATS_REACH.back, end: now + REPEATS_REACH.ahead };
    yield* occurrencesIn({ ...view, rows: alone }, span).map(entryOf);
  }
  for (const { id, taskId, memberId: holder, start, end } of lists.block ?? []) {
    const task = rows.get('task', taskId);
    if (task?.memberId !== holder || !isIncluded(holder)) continue;
    yield {
      id,
      start,
      end,
      dates: null,
      title: task.title,
      location: task.location,
      blocking: true,
      notes: '',
    };
  }
}
