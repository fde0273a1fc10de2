import type { HouseholdView } from '../rows';
import { widened, type Trip } from '../schedule';
import { MINUTE, NOON, dayAt, instantOnDay, overlaps, type Instant, type Span } from '../time';
import { shortDiaryOf, type Diary, type DiaryDay } from './diary';
import { hoursAround, nextStartInside } from './hours';
import { inquiryOf, type Inquiry } from './inquiry';
import { brokenLimit, statedHours } from './limits';
import { fitWithTravel } from './travelFit';
import type { Blocker, SlotOptions, Task } from './types';

/** A blocker, or else the task's own trips at that time. */
export type Verdict = Blocker | readonly Trip[];

export function isBlocker(verdict: Verdict): verdict is Blocker {
  return 'kind' in verdict;
}

function outsideItsHours(inquiry: Inquiry, day: DiaryDay, slot: Span): Blocker | null {
  const { diary, task, earliest, endsBy } = inquiry;
  if (slot.start < earliest) return { kind: 'past', earliest, trip: null, retryAt: earliest };
  if (slot.end > endsBy) return { kind: 'deadline', endsBy, retryAt: Infinity };
  const limit = brokenLimit(inquiry, day, slot);
  if (limit) return limit;

  const { window, away } = day;
  if (window === null || slot.start < window.start || slot.end > window.end) {
    const open = [diary.dayOf(day.day - 1).window, window, ...statedHours(inquiry, day, slot)];
    const retryAt = nextStartInside(open, slot);
    if (retryAt > slot.start) return { kind: 'window', window, away, retryAt };
  }
  const hours = task.allowedHours;
  if (hours === null) return null;
  const retryAt = nextStartInside(hoursAround(diary.view.zone, day.day, hours), slot);
  return retryAt > slot.start ? { kind: 'allowedHours', hours, retryAt } : null;
}

function onOrBesideAnItem({ diary, task, buffer }: Inquiry, day: DiaryDay, slot: Span): Blocker | null {
  const padded = widened(slot, buffer);
  let squeezed: Blocker | null = null;
  for (const item of diary.itemsIn(padded, day, task.id)) {
    const retryAt = item.allDay ? item.end : item.end + buffer;
    if (overlaps(item, slot)) return { kind: 'item', item, retryAt };
    if (!item.allDay && overlaps(item, padded)) {
      squeezed ??= { kind: 'buffer', item, trip: null, bufferMin: buffer / MINUTE, retryAt };
    }
  }
  return squeezed;
}

function tooDraining({ diary, task, rules }: Inquiry, { day, drain }: DiaryDay, slot: Span): Blocker | null {
  if (!drain.drained) return null;
  const isProtected = rules === 'offer' && drain.lowEnergy && (task.errand || task.energy === 'high');
  const isLateErrand = task.errand && slot.end > instantOnDay(diary.view.zone, day, NOON);
  return isProtected || isLateErrand ? { kind: 'drained', day: drain, retryAt: Infinity } : null;
}

function dismissedEarlier({ dismissed }: Inquiry, slot: Span): Blocker | null {
  for (const time of dismissed)
    if (overlaps(time, slot)) return { kind: 'dismissed', time, retryAt: time.end };
  return null;
}

/** The one function that decides whether a time is valid for a task. `day` is the day that it starts on. */
export function verdictOn(inquiry: Inquiry, day: DiaryDay, slot: Span): Verdict {
  if (inquiry.rules === 'clashes')
    return onOrBesideAnItem(inquiry, day, slot) ?? fitWithTravel(inquiry, day, slot);
  return (
    outsideItsHours(inquiry, day, slot) ??
    onOrBesideAnItem(inquiry, day, slot) ??
    tooDraining(inquiry, day, slot) ??
    dismissedEarlier(inquiry, slot) ??
    fitWithTravel(inquiry, day, slot)
  );
}

export function checkSlotIn(
  diary: Diary,
  task: Task,
  slot: Span,
  now: Instant,
  options: SlotOptions = {},
): Blocker | null {
  const day = diary.dayOf(dayAt(diary.view.zone, slot.start));
  const verdict = verdictOn(inquiryOf(diary, task, now, options), day, slot);
  return isBlocker(verdict) ? verdict : null;
}

/** Why the task cannot be done in `slot`, or null when it can. The task's own block is never in its way. */
export function checkSlot(
  view: HouseholdView,
  task: Task,
  slot: Span,
  now: Instant,
  options?: SlotOptions,
): Blocker | null {
  return checkSlotIn(shortDiaryOf(view, task.memberId), task, slot, now, options);
}
