import type { Timing, WallHours } from '@family-calendar/shared/model';
import type { HouseholdView } from '@family-calendar/shared/rows';
import type { FieldValues } from '@family-calendar/shared/sync';
import { shiftDate, type LocalDate } from '@family-calendar/shared/time';
import { formatDay, formatDaySpan, formatDuration, formatWallTime } from '../format';

export interface TypedLine {
  label: string;
  value: string;
}

interface Context {
  view: HouseholdView;
  today: LocalDate;
  fields: FieldValues;
}
type Writer = (value: never, context: Context) => string | undefined;

const text = (value: string): string => value;
const list = (values: string[]): string => values.join(', ');
const word = (value: string): string => value.charAt(0).toUpperCase() + value.slice(1);
const yesOrNo = (value: boolean): string => (value ? 'Yes' : 'No');
const hours = ({ start, end }: WallHours): string => `${formatWallTime(start)}–${formatWallTime(end)}`;
const person = (id: string, { view }: Context): string | undefined =>
  view.rows.get('member', id)?.displayName;

function times(start: number, { view, today, fields }: Context): string {
  return formatDaySpan(view.zone, { start, end: Number(fields.end) }, today);
}

function dates(startDate: LocalDate, { fields }: Context): string {
  const last = shiftDate((fields as Pick<Timing, 'endDate'>).endDate ?? startDate, -1);
  return last > startDate ? `${formatDay(startDate)} to ${formatDay(last)}` : formatDay(startDate);
}

/** What a user types or chooses, in the order shown. Ids and bookkeeping are left out. */
const FIELDS: Record<string, [label: string, write: Writer]> = {
  title: ['Title', text],
  name: ['Name', text],
  displayName: ['Name', text],
  text: ['Text', text],
  label: ['Label', text],
  role: ['Role', word],
  start: ['When', times],
  startDate: ['All day', dates],
  date: ['Date', (date: LocalDate) => formatDay(date)],
  deadline: ['Due', (date: LocalDate) => formatDay(date)],
  dueTime: ['Due at', formatWallTime],
  doneAt: ['Done', () => 'Yes'],
  done: ['Done', yesOrNo],
  cancelled: ['Cancelled', yesOrNo],
  memberId: ['Who', person],
  helperName: ['Who', text],
  attendeeIds: ['With', (ids: string[], context) => list(ids.flatMap((id) => person(id, context) ?? []))],
  location: ['Location', text],
  estimateMin: ['Takes', formatDuration],
  energy: ['Energy', word],
  private: ['Private', yesOrNo],
  window: ['Hours', hours],
  allowedHours: ['Hours', hours],
  bufferMin: ['Buffer', formatDuration],
  travelMin: ['Travel', formatDuration],
  minutes: ['Travel', formatDuration],
  driveMin: ['Driving', formatDuration],
  walkMin: ['Walking', formatDuration],
  transitMin: ['By transit', formatDuration],
  bikeMin: ['By bike', formatDuration],
  aliases: ['Also called', list],
  keywords: ['Keywords', list],
  items: ['Items', list],
  timeZone: ['Time zone', text],
  country: ['Country', text],
  listeningUrl: ['Link', text],
  notes: ['Notes', text],
};

export function typedLines(context: Context): TypedLine[] {
  return Object.entries(FIELDS).flatMap(([field, [label, write]]) => {
    const given = context.fields[field];
    const value = given === undefined || given === null ? undefined : write(given as never, context);
    return value ? [{ label, value }] : [];
  });
}
