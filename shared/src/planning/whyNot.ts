import type { HouseholdView } from '../rows';
import { checkSlot, checkSlotIn, diaryOf, rankedSlots, type Blocker, type Slot } from '../slots';
import type { Task } from '../tasks';
import { MINUTE, dayNumberOf, type Instant, type LocalDate, type Span } from '../time';
import { describeBlocker } from './blockerWords';
import { drawbacks } from './reasons';
import { neighboursOf, searchBounds, storedTimeAhead } from './stepOrder';
import { clockRange, dayAndClockAt, quoted, type Wording } from './wording';

export interface WhyNot {
  answer: string;
  /** A time that the user may take all the same. */
  usable: Span | null;
}

const SAMPLE_STEP = 15 * MINUTE;
/** From what rules out whole days to what is left when the time is otherwise free. */
const CHECKED_IN_ORDER: readonly (readonly Blocker['kind'][])[] = [
  ['past'],
  ['deadline'],
  ['limit'],
  ['window', 'allowedHours'],
  ['item', 'trip', 'buffer', 'ownTrip', 'makesShort', 'wait', 'keepsOut'],
  ['drained'],
  ['dismissed'],
];

function outOfOrder(
  { rows }: HouseholdView,
  task: Task,
  time: Span,
  now: Instant,
  words: Wording,
): string | null {
  const { earlier, later } = neighboursOf(rows, task, storedTimeAhead(rows, now));
  if (earlier && time.start < earlier.end) {
    return `The step ${quoted(earlier.step.title)} comes first, ${dayAndClockAt(words, earlier.start)}.`;
  }
  return later && time.end > later.start
    ? `The step ${quoted(later.step.title)} follows it, ${dayAndClockAt(words, later.start)}.`
    : null;
}

/** Why the user cannot put the task at a time of their own choosing; null when they can. */
export function whyRefused(
  view: HouseholdView,
  task: Task,
  time: Span,
  now: Instant,
  words: Wording,
): string | null {
  const blocker = checkSlot(view, task, time, now, { rules: 'ownChoice' });
  return blocker ? describeBlocker(blocker, words) : outOfOrder(view, task, time, now, words);
}

function despite(slot: Slot | undefined, words: Wording): string {
  const against = slot ? drawbacks(slot, words).join(' and ') : '';
  return against && ` It is ${against}.`;
}

/** "Why not then?" for one start. */
export function whyNotAt(
  view: HouseholdView,
  task: Task,
  start: Instant,
  now: Instant,
  words: Wording,
): WhyNot {
  const time = { start, end: start + task.estimateMin * MINUTE };
  const refusal = whyRefused(view, task, time, now, words);
  if (refusal) return { answer: refusal, usable: null };
  const diary = diaryOf(view, task.memberId);
  const wish = checkSlotIn(
    diary,
    task,
    time,
    now,
    searchBounds(view.rows, task, storedTimeAhead(view.rows, now)),
  );
  if (wish) return { answer: `${describeBlocker(wish, words)} The time itself is free.`, usable: time };
  const pinned: Task = { ...task, limits: [...task.limits, { kind: 'startAt', at: start }] };
  const [slot] = rankedSlots(diary, pinned, now, { within: { start, end: start + 1 } });
  return { answer: `${clockRange(words, time)} is free.${despite(slot, words)}`, usable: time };
}

function mostCommon(texts: readonly string[]): string {
  const count = (text: string): number => texts.filter((other) => other === text).length;
  return texts.reduce((best, text) => (count(text) > count(best) ? text : best));
}

/** "Why not then?" for a whole day: its best time, or what stops the starts that come closest. */
export function whyNotOn(
  view: HouseholdView,
  task: Task,
  date: LocalDate,
  now: Instant,
  words: Wording,
): WhyNot {
  const diary = diaryOf(view, task.memberId);
  const day = diary.dayOf(dayNumberOf(date));
  const bounds = searchBounds(view.rows, task, storedTimeAhead(view.rows, now));
  const [best] = rankedSlots(diary, task, now, { ...bounds, within: day });
  if (best)
    return { answer: `There is room, ${clockRange(words, best)}.${despite(best, words)}`, usable: best };

  let closest: string[] = [];
  let closestStage = 0;
  for (let start = day.start; start < day.end; start += SAMPLE_STEP) {
    const time = { start, end: start + task.estimateMin * MINUTE };
    const blocker = checkSlotIn(diary, task, time, now, { avoid: bounds.avoid });
    const stage = blocker
      ? CHECKED_IN_ORDER.findIndex((kinds) => kinds.includes(blocker.kind))
      : CHECKED_IN_ORDER.length;
    if (stage < closestStage) continue;
    if (stage > closestStage) [closest, closestStage] = [[], stage];
    const order = !blocker || blocker.kind === 'dismissed' ? outOfOrder(view, task, time, now, words) : null;
    closest.push(order ?? (blocker ? describeBlocker(blocker, words) : 'No time on that day fits.'));
  }
  const isCrowded = CHECKED_IN_ORDER[closestStage]?.includes('item');
  const lead = isCrowded ? `No gap that day fits ${words.duration(task.estimateMin)}. ` : '';
  return { answer: lead + mostCommon(closest), usable: null };
}
