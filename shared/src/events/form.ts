import * as z from 'zod';
import { dutyChoice } from '../duties';
import {
  TEXT_LIMITS,
  USUAL_DRAIN,
  dateRange,
  drainScore,
  dutyKind,
  itemTitle,
  localDate,
  locationText,
  onDates,
  rowId,
  spanOfTiming,
  textUpTo,
  timed,
  travelMinutes,
  wallMinutes,
  type Timing,
} from '../model';
import { choiceOfRule, repeatChoice, seriesStartOf } from '../repeat';
import type { Occurrence } from '../schedule';
import {
  HOUR,
  MINUTES_PER_DAY,
  dateAt,
  dayNumberOf,
  instantOn,
  shiftDate,
  wallMinutesAt,
  type Instant,
  type LocalDate,
  type WallMinutes,
  type Zone,
} from '../time';

/** What the time pickers show when an all-day event is given times. */
const USUAL_HOURS = { startTime: 9 * 60, endTime: 10 * 60 };

/** An event's times as the editor shows them. Both dates are included. */
export interface FormTimes {
  allDay: boolean;
  startDate: LocalDate;
  startTime: WallMinutes;
  endDate: LocalDate;
  endTime: WallMinutes;
}

function wallLength({ startDate, startTime, endDate, endTime }: FormTimes): number {
  return (dayNumberOf(endDate) - dayNumberOf(startDate)) * MINUTES_PER_DAY + endTime - startTime;
}

export const eventForm = z
  .object({
    title: itemTitle,
    location: locationText,
    placeId: rowId.nullable(),
    allDay: z.boolean(),
    busy: z.boolean(),
    startDate: localDate,
    startTime: wallMinutes,
    endDate: localDate,
    endTime: wallMinutes,
    travelMin: travelMinutes.nullable(),
    /** `asItIs` is a rule that says more than the editor's fields can. */
    repeat: z.union([repeatChoice, z.literal('asItIs')]).nullable(),
    pauses: z.array(dateRange),
    memberIds: z.array(rowId).min(1, 'Choose who it is for.'),
    drainScore,
    private: z.boolean(),
    notes: textUpTo(TEXT_LIMITS.notes),
    /** Only the duties that were chosen since the form was opened. */
    duties: z.partialRecord(dutyKind, dutyChoice),
  })
  .superRefine((form, context) => {
    if (form.allDay ? form.endDate < form.startDate : wallLength(form) <= 0) {
      const message = form.allDay ? 'The last day is before the first.' : 'Choose an end after the start.';
      context.addIssue({ code: 'custom', path: ['endDate'], message });
    }
    if (form.repeat !== 'asItIs' && form.repeat?.lastDate && form.repeat.lastDate < form.startDate) {
      context.addIssue({
        code: 'custom',
        path: ['repeat', 'lastDate'],
        message: 'The repeat ends before it starts.',
      });
    }
  });
export type EventForm = z.infer<typeof eventForm>;

export function timesOfTiming(zone: Zone, timing: Timing): FormTimes {
  const { start, end } = spanOfTiming(zone, timing) ?? { start: 0, end: 0 };
  const startDate = dateAt(zone, start);
  if (timing.startDate !== null)
    return { allDay: true, startDate, endDate: dateAt(zone, end - 1), ...USUAL_HOURS };
  return {
    allDay: false,
    startDate,
    startTime: wallMinutesAt(zone, start),
    endDate: dateAt(zone, end),
    endTime: wallMinutesAt(zone, end),
  };
}

/** The next half hour today, and the morning on any other date. */
export function suggestedStart(zone: Zone, now: Instant, date?: LocalDate): Instant {
  const today = dateAt(zone, now);
  if (date !== undefined && date !== today) return instantOn(zone, date, USUAL_HOURS.startTime);
  return instantOn(zone, today, (Math.floor(wallMinutesAt(zone, now) / 30) + 1) * 30);
}

export function blankEventForm(zone: Zone, start: Instant, memberId: string): EventForm {
  return {
    title: '',
    location: '',
    placeId: null,
    ...timesOfTiming(zone, timed({ start, end: start + HOUR })),
    busy: false,
    travelMin: null,
    repeat: null,
    pauses: [],
    memberIds: [memberId],
    drainScore: USUAL_DRAIN,
    private: false,
    notes: '',
    duties: {},
  };
}

export function formOfOccurrence(zone: Zone, occurrence: Occurrence): EventForm {
  const { event, dates } = occurrence;
  return {
    title: occurrence.title,
    location: occurrence.location ?? '',
    placeId: occurrence.placeId,
    ...timesOfTiming(zone, dates ? onDates(dates.startDate, dates.endDate) : timed(occurrence)),
    busy: dates ? occurrence.blocking : event.busy,
    travelMin: occurrence.travelMin,
    repeat:
      event.repeat === null ? null : (choiceOfRule(event.repeat, seriesStartOf(zone, event)) ?? 'asItIs'),
    pauses: event.pauses,
    memberIds: [...occurrence.memberIds],
    drainScore: occurrence.drainScore,
    private: event.private,
    notes: event.notes,
    duties: {},
  };
}

/** The times with a new start, and the end moved so that the length stays. */
export function startingAt(times: FormTimes, startDate: LocalDate, startTime: WallMinutes): FormTimes {
  const end = startTime + Math.max(wallLength(times), 0);
  const endDate = shiftDate(startDate, Math.floor(end / MINUTES_PER_DAY));
  return { allDay: times.allDay, startDate, startTime, endDate, endTime: end % MINUTES_PER_DAY };
}

export function timingOfForm(
  zone: Zone,
  { allDay, startDate, startTime, endDate, endTime }: FormTimes,
): Timing {
  if (allDay) return onDates(startDate, shiftDate(endDate, 1));
  const start = instantOn(zone, startDate, startTime);
  // A start in the hour that a clock change skips moves forward, and can pass its end.
  const length = instantOn(zone, endDate, endTime) - start;
  return timed({ start, end: start + (length > 0 ? length : HOUR) });
}
