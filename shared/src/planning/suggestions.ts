import { withEdits, type HouseholdView } from '../rows';
import { agendaOf } from '../schedule';
import type { RowEdit } from '../model';
import { checkSlot, diaryOf, findSlotsIn, slotsByTime, type Slot } from '../slots';
import { placeTask, type Task } from '../tasks';
import { dateAt, spanOfDates, type Instant, type Span } from '../time';
import { reasonsFor, type SlotInDay } from './reasons';
import { searchBounds, storedTimeAhead } from './stepOrder';
import type { Wording } from './wording';

export interface Suggestion extends Slot {
  reason: string;
}

export function viewAfter(view: HouseholdView, edits: readonly RowEdit[]): HouseholdView {
  return edits.length === 0 ? view : { ...view, rows: withEdits(view.rows, edits) };
}

/** The times for a task, other than one that it already has, with the first time that fits at all. */
export function searchTimes(
  view: HouseholdView,
  task: Task,
  now: Instant,
): { slots: Slot[]; earliest: () => Slot | undefined } {
  const timeAhead = storedTimeAhead(view.rows, now);
  const bounds = searchBounds(view.rows, task, timeAhead);
  const diary = diaryOf(view, task.memberId);
  const current = timeAhead(task);
  return {
    slots: findSlotsIn(diary, task, now, current ? { ...bounds, avoid: [...bounds.avoid, current] } : bounds),
    earliest() {
      const [first] = slotsByTime(diary, task, now, bounds);
      return first;
    },
  };
}

/** The day of a time as it would be with the task in it. The task must be among the rows. */
export function dayWithTask(
  view: HouseholdView,
  task: Task,
  time: Span,
  now: Instant,
): Pick<SlotInDay, 'agenda' | 'day'> {
  const day = spanOfDates(view.zone, dateAt(view.zone, time.start));
  const placed = viewAfter(view, time.end > time.start ? placeTask(view.rows, task, time, now) : []);
  return { day, agenda: agendaOf(placed, task.memberId, day) };
}

/** Up to three times, best first, each with its reason. */
export function suggestTimes(view: HouseholdView, task: Task, now: Instant, words: Wording): Suggestion[] {
  const { slots, earliest } = searchTimes(view, task, now);
  const first = slots.length > 0 ? earliest() : undefined;
  const inDays = slots.map((slot) => ({
    slot,
    ...dayWithTask(view, task, slot, now),
    earliest: first ?? slot,
  }));
  const reasons = reasonsFor(task, inDays, words);
  return slots.map((slot, index) => ({ ...slot, reason: reasons[index] ?? '' }));
}

/** The check on accepting a time that was worked out a while ago. */
export function isStillFree(view: HouseholdView, task: Task, time: Span, now: Instant): boolean {
  return (
    checkSlot(view, task, time, now, searchBounds(view.rows, task, storedTimeAhead(view.rows, now))) === null
  );
}
