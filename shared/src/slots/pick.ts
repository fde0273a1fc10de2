import type { HouseholdView } from '../rows';
import { widened } from '../schedule';
import { MINUTE, type Instant, type Span } from '../time';
import { rankOf, ranked } from './candidates';
import { diaryOf, type Diary } from './diary';
import { inquiryOf } from './inquiry';
import type { Slot, SlotOptions, Task } from './types';

const MOST_OFFERED = 3;
/** Offers lie at least this far apart, end to start. */
const APART = 60 * MINUTE;
/** Sums of scores that differ by less than this are equal but for rounding. */
const ROUNDING = 1e-12;

function areApart(a: Span, b: Span): boolean {
  return a.end + APART <= b.start || b.end + APART <= a.start;
}

/** `slots` are best first, and so is the pair. */
function bestPair(slots: readonly Slot[]): Slot[] | null {
  let best: Slot[] | null = null;
  let bestTotal = -Infinity;
  slots.forEach((first, index) => {
    const second = slots.slice(index + 1).find((other) => areApart(first, other));
    const total = second ? rankOf(first) + rankOf(second) : -Infinity;
    if (!second || total <= bestTotal + ROUNDING) return;
    best = [first, second];
    bestTotal = total;
  });
  return best;
}

export function findSlotsIn(diary: Diary, task: Task, now: Instant, options: SlotOptions = {}): Slot[] {
  const inquiry = inquiryOf(diary, task, now, options);
  const length = task.estimateMin * MINUTE;
  const picks: Slot[] = [];
  const nextApart = (start: Instant): Instant => {
    const near = picks.find((pick) => !areApart(pick, { start, end: start + length }));
    return near ? near.end + APART : start;
  };
  for (const slot of ranked(inquiry, nextApart)) {
    if (nextApart(slot.start) === slot.start && picks.push(slot) === MOST_OFFERED) break;
  }
  const [only] = picks;
  if (only === undefined || picks.length > 1 || only.start === inquiry.wantedStart) return picks;
  // Every candidate lies close to the one pick, or there would have been a second.
  return bestPair(Array.from(ranked(inquiry, undefined, widened(only, length + APART)))) ?? picks;
}

/** Up to three times for a task in its assignee's free time, best first. */
export function findSlots(view: HouseholdView, task: Task, now: Instant, options?: SlotOptions): Slot[] {
  return findSlotsIn(diaryOf(view, task.memberId), task, now, options);
}
