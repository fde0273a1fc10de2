import { attachChecklist } from '../checklists';
import { EVERY_DATE, deletionOf, occurrenceIdOf, type Row, type RowEdit, type RowFields } from '../model';
import { choiceOfRule, repeatDays, ruleContinuingFrom, ruleOfChoice, seriesStartOf } from '../repeat';
import type { HouseholdView } from '../rows';
import type { Occurrence } from '../schedule';
import { dateOfDay, dayNumberOf, daysFromTo, shiftDate, type LocalDate, type Zone } from '../time';
import {
  NO_OWNER,
  dateFieldsChanged,
  daysDiffer,
  differs,
  includesChild,
  peopleFields,
  timesDiffer,
  type FormChange,
  type Scope,
} from './changes';
import { startingAt, timesOfTiming, timingOfForm, type EventForm } from './form';
import { dateEdit } from './oneDate';
import { fieldsOf, splitOffEarlier, type Editor } from './split';

type EventRow = Row<'event'>;

/** The edits, and where the saved occurrence is to be found after them. */
export interface EventSave {
  edits: RowEdit[];
  eventId: string;
  occurrenceKey: string;
}

function ruleOfForm({ repeat }: EventForm, firstDate: LocalDate, current: string | null): string | null {
  return repeat === 'asItIs' ? current : repeat && ruleOfChoice(repeat, dayNumberOf(firstDate));
}

function peopleOfForm(
  { rows }: HouseholdView,
  form: EventForm,
  editor: Editor,
  event?: EventRow,
): RowFields<'event'> {
  const people = peopleFields(rows, form.memberIds, editor.memberId, event);
  if (people === null) throw new Error(NO_OWNER);
  return { ...people, private: form.private && !includesChild(rows, form.memberIds) };
}

export function createEvent(view: HouseholdView, form: EventForm, editor: Editor): EventSave {
  const id = editor.newId();
  const { title, placeId, travelMin, busy, drainScore, notes, pauses } = form;
  const repeat = ruleOfForm(form, form.startDate, null);
  const fields = {
    ...{
      title,
      location: form.location || null,
      placeId,
      travelMin,
      busy,
      drainScore,
      notes,
      pauses,
      repeat,
    },
    ...timingOfForm(view.zone, form),
    ...peopleOfForm(view, form, editor),
  };
  return {
    edits: [{ entity: 'event', id, fields }, ...attachChecklist(view, { id, title, checklistId: null })],
    eventId: id,
    occurrenceKey: repeat === null ? EVERY_DATE : form.startDate,
  };
}

function firstDateOf(zone: Zone, event: EventRow): LocalDate {
  return dateOfDay(seriesStartOf(zone, event).day);
}

/** The parts of a series that a change can be made to. A one-off has only `all`. */
export function scopesFor(zone: Zone, { event, occurrenceKey }: Occurrence, change: FormChange): Scope[] {
  if (event.repeat === null) return ['all'];
  const isFirst = occurrenceKey === firstDateOf(zone, event);
  const isForOneDate = !differs(change, 'repeat', 'pauses', 'memberIds', 'private', 'notes');
  const wider: Scope[] = isFirst ? ['all'] : daysDiffer(change) ? ['later'] : ['later', 'all'];
  return isForOneDate ? ['this', ...wider] : wider;
}

/** The rule for the part of the series that starts on `firstDate`, which was `from` before the change. */
function ruleAfter(
  zone: Zone,
  event: EventRow,
  change: FormChange,
  from: LocalDate,
  firstDate: LocalDate,
): string | null {
  const start = seriesStartOf(zone, event);
  const current = event.repeat && ruleContinuingFrom(event.repeat, start, from);
  const { before, after } = change;
  if (!differs(change, 'repeat', 'startDate')) return current;
  if (current === null || after.repeat === null || after.repeat === 'asItIs')
    return ruleOfForm(after, firstDate, current);
  const keepsCount = before.repeat !== 'asItIs' && before.repeat?.times === after.repeat.times;
  const timesLeft = choiceOfRule(current, { ...start, day: dayNumberOf(from) })?.times ?? null;
  return ruleOfChoice(
    { ...after.repeat, times: keepsCount ? timesLeft : after.repeat.times },
    dayNumberOf(firstDate),
  );
}

/** Dates that were skipped or changed go along when the series moves to other days. */
function carriedDates(
  { rows, zone }: HouseholdView,
  changed: EventRow,
  from: LocalDate,
  shift: number,
): RowEdit[] {
  const { id: eventId, repeat } = changed;
  if (shift === 0 || repeat === null) return [];
  const occursOn = (date: LocalDate): boolean =>
    repeatDays(repeat, seriesStartOf(zone, changed), dayNumberOf(date), dayNumberOf(date) + 1).length > 0;
  return rows.under('occurrence', eventId).flatMap((row): RowEdit[] => {
    const occurrenceKey = shiftDate(row.occurrenceKey, shift);
    if (row.occurrenceKey <= from || occursOn(row.occurrenceKey) || !occursOn(occurrenceKey)) return [];
    return [
      deletionOf('occurrence', row.id),
      {
        entity: 'occurrence',
        id: occurrenceIdOf(eventId, occurrenceKey),
        fields: { ...fieldsOf(row), occurrenceKey },
      },
    ];
  });
}

/** The edited date follows the series again in the fields that were changed, so that the change shows on it. */
function clearedDate(
  { rows }: HouseholdView,
  { event, occurrenceKey }: Occurrence,
  fields: object,
): RowEdit[] {
  const id = occurrenceIdOf(event.id, occurrenceKey);
  const cleared = Object.fromEntries(Object.keys(fields).map((field) => [field, null]));
  return rows.get('occurrence', id) ? [{ entity: 'occurrence', id, fields: cleared }] : [];
}

function changeSeries(
  view: HouseholdView,
  occurrence: Occurrence,
  change: FormChange,
  from: LocalDate,
  editor: Editor,
): EventSave {
  const { zone } = view;
  const { event, occurrenceKey } = occurrence;
  const { before, after } = change;
  const isOneOff = event.repeat === null;
  const movesDate = differs(change, 'startDate') || after.repeat === null;
  const firstDate = movesDate || isOneOff ? after.startDate : from;
  const isSplit = from !== firstDateOf(zone, event);
  const dateFields = dateFieldsChanged(zone, change);
  const times = timesDiffer(change) || movesDate ? after : timesOfTiming(zone, event);
  const repeat = ruleAfter(zone, event, change, from, firstDate);

  const fields = {
    ...dateFields,
    ...(dateFields.location === '' && { location: null }),
    ...((isSplit || timesDiffer(change)) &&
      timingOfForm(zone, startingAt(times, firstDate, times.startTime))),
    ...(differs(change, 'memberIds', 'private') && peopleOfForm(view, after, editor, event)),
    ...(differs(change, 'notes') && { notes: after.notes }),
    ...(differs(change, 'pauses') && { pauses: after.pauses }),
    ...(repeat !== event.repeat && { repeat }),
  } as RowFields<'event'>;
  const changed = { ...event, ...fields };

  const edits: RowEdit[] = [
    ...splitOffEarlier(view, event, from, editor),
    { entity: 'event', id: event.id, fields },
    ...clearedDate(view, occurrence, dateFields),
    ...carriedDates(
      view,
      changed,
      from,
      differs(change, 'startDate') ? daysFromTo(before.startDate, after.startDate) : 0,
    ),
    ...attachChecklist(view, changed),
  ];
  return {
    edits,
    eventId: event.id,
    occurrenceKey: repeat === null ? EVERY_DATE : movesDate || isOneOff ? firstDate : occurrenceKey,
  };
}

/** `scope` is one of `scopesFor`. */
export function changeEvent(
  view: HouseholdView,
  occurrence: Occurrence,
  change: FormChange,
  scope: Scope,
  editor: Editor,
): EventSave {
  const { event, occurrenceKey } = occurrence;
  if (scope === 'this') {
    return {
      edits: [dateEdit(occurrence, dateFieldsChanged(view.zone, change))],
      eventId: event.id,
      occurrenceKey,
    };
  }
  return changeSeries(
    view,
    occurrence,
    change,
    scope === 'later' ? occurrenceKey : firstDateOf(view.zone, event),
    editor,
  );
}
