import type { Row, RowFields } from '../model';
import { isChild, type HouseholdRows } from '../rows';
import type { Zone } from '../time';
import { timingOfForm, type EventForm } from './form';

export type Scope = 'this' | 'later' | 'all';

/** A form as it was opened and as it is saved. Only what differs is written, so a stale form overwrites nothing. */
export interface FormChange {
  before: EventForm;
  after: EventForm;
}

export function differs({ before, after }: FormChange, ...fields: (keyof EventForm)[]): boolean {
  return fields.some((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]));
}

export function timesDiffer(change: FormChange): boolean {
  return (
    differs(change, 'allDay', 'startDate', 'endDate') ||
    (!change.after.allDay && differs(change, 'startTime', 'endTime'))
  );
}

/** Whether the series would fall on other days, apart from ending sooner or later. */
export function daysDiffer(change: FormChange): boolean {
  const patternOf = ({ repeat }: EventForm): string =>
    JSON.stringify(
      repeat && repeat !== 'asItIs' ? [repeat.unit, repeat.every, repeat.weekdays, repeat.monthlyOn] : repeat,
    );
  return differs(change, 'startDate') || patternOf(change.before) !== patternOf(change.after);
}

/** The changed fields that one date of a series can have for itself. An empty location is none. */
export function dateFieldsChanged(zone: Zone, change: FormChange): RowFields<'occurrence'> {
  const { title, location, placeId, travelMin, busy, drainScore } = change.after;
  return {
    ...(differs(change, 'title') && { title }),
    ...(timesDiffer(change) && timingOfForm(zone, change.after)),
    ...(differs(change, 'location', 'placeId') && { location, placeId }),
    ...(differs(change, 'travelMin') && { travelMin }),
    ...(differs(change, 'busy') && { busy }),
    ...(differs(change, 'drainScore') && { drainScore }),
  };
}

export const NO_OWNER = 'Include yourself or a child. Other adults add their own events.';

/** A child owns an event that they attend, so that any adult can change it. Null when nobody may own it. */
export function peopleFields(
  rows: HouseholdRows,
  memberIds: readonly string[],
  editorId: string,
  event?: Row<'event'>,
): Pick<Row<'event'>, 'memberId' | 'attendeeIds'> | null {
  const memberId =
    memberIds.find((id) => id === event?.memberId) ??
    memberIds.find((id) => isChild(rows.get('member', id))) ??
    memberIds.find((id) => id === editorId);
  return memberId === undefined ? null : { memberId, attendeeIds: memberIds.filter((id) => id !== memberId) };
}

export function includesChild(rows: HouseholdRows, memberIds: readonly string[]): boolean {
  return memberIds.some((id) => isChild(rows.get('member', id)));
}
