import { DAY, MINUTE, dayAt, type Instant, type Span } from '../time';
import type { Diary } from './diary';
import { inquiryOf, type Inquiry } from './inquiry';
import { searchedSpan } from './limits';
import { bestScoreFrom, pointsFor, pointsForStart, stretchesOn, type Stretch } from './score';
import type { Slot, SlotFacts, SlotOptions, Task } from './types';
import { isBlocker, verdictOn } from './validity';

const MARK = 5 * MINUTE;
const QUARTER = 15 * MINUTE;
/** A search looks this far ahead, however far off the deadline is. */
const HORIZON = 400 * DAY;
/** More than any two scores differ by, so that all slots in the window come first. */
const OUTSIDE_WINDOW = -10;

/** Lets a caller pass over starts that it has no use for: gives the first one that it has, from `start`. */
export type NextUseful = (start: Instant) => Instant;
const EVERY_START: NextUseful = (start) => start;

// Every zone is a whole number of quarter hours from UTC, so these are marks on the wall clock too.
function markFrom(instant: Instant): Instant {
  return Math.ceil(instant / MARK) * MARK;
}

function startsSearched(inquiry: Inquiry, within?: Span): Span {
  const { start, end } = searchedSpan(inquiry);
  return {
    start: Math.max(start, within?.start ?? -Infinity),
    end: Math.min(end, start + HORIZON, within?.end ?? Infinity),
  };
}

/** Walks the candidates of some stretches, which are added in order of time. */
class Walk {
  private readonly stretches: Stretch[] = [];
  private index = 0;
  private lastValid = -Infinity;
  /** The next start to try; Infinity when all have been. */
  next: Instant = Infinity;

  constructor(private readonly inquiry: Inquiry) {}

  add(stretch: Stretch): void {
    this.stretches.push(stretch);
    if (this.next === Infinity) this.moveTo(stretch.start);
  }

  /** Tries one start, and moves past all that its blocker rules out. */
  step(nextUseful: NextUseful): Slot | null {
    const { inquiry, next: start } = this;
    const stretch = this.stretches[this.index];
    if (stretch === undefined) return null;
    const useful = nextUseful(start);
    if (useful > start) {
      this.moveTo(useful);
      return null;
    }
    const end = start + inquiry.task.estimateMin * MINUTE;
    const verdict = verdictOn(inquiry, stretch.day, { start, end });
    if (isBlocker(verdict)) {
      this.moveTo(Math.max(start + MARK, Math.min(verdict.retryAt, stretch.day.end)));
      return null;
    }
    const isCandidate =
      start % QUARTER === 0 || (this.lastValid !== start - MARK && !this.isValid(start - MARK));
    this.lastValid = start;
    this.moveTo(start + MARK);
    const { facts } = stretch;
    return isCandidate ? { start, end, score: scoreOf(inquiry, facts, start), facts, trips: verdict } : null;
  }

  private isValid(start: Instant): boolean {
    const { diary, task } = this.inquiry;
    const day = diary.dayOf(dayAt(diary.view.zone, start));
    return !isBlocker(verdictOn(this.inquiry, day, { start, end: start + task.estimateMin * MINUTE }));
  }

  private moveTo(instant: Instant): void {
    for (let stretch = this.stretches[this.index]; stretch; stretch = this.stretches[++this.index]) {
      this.next = markFrom(Math.max(instant, stretch.start));
      if (this.next < stretch.end) return;
    }
    this.next = Infinity;
  }
}

function scoreOf(inquiry: Inquiry, facts: SlotFacts, start: Instant): number {
  return pointsFor(facts) + pointsForStart(inquiry, start);
}

function rankingPoints(facts: SlotFacts): number {
  return facts.outsideWindow ? OUTSIDE_WINDOW : 0;
}

export function rankOf({ score, facts }: Slot): number {
  return score + rankingPoints(facts);
}

function* inTimeOrder(inquiry: Inquiry, starts: Span): Generator<Slot, void> {
  const { diary } = inquiry;
  const walk = new Walk(inquiry);
  for (let from = starts.start; from < starts.end;) {
    const day = diary.dayOf(dayAt(diary.view.zone, from));
    for (const stretch of stretchesOn(inquiry, day, starts)) walk.add(stretch);
    while (walk.next < Infinity) {
      const slot = walk.step(EVERY_START);
      if (slot) yield slot;
    }
    from = day.end;
  }
}

/**
 * Starts with the same points only get worse with time, so each level of points has a walk of its own and
 * the best of their next starts is tried first. A day is read only once it could beat them all.
 */
function* byScore(inquiry: Inquiry, starts: Span, nextUseful: NextUseful): Generator<Slot, void> {
  const { diary } = inquiry;
  const levels: { points: number; walk: Walk }[] = [];
  let unread = starts.start;
  for (;;) {
    let best: Walk | null = null;
    let bestRank = unread < starts.end ? bestScoreFrom(inquiry, unread) : -Infinity;
    for (const { points, walk } of levels) {
      const rank = walk.next === Infinity ? -Infinity : points + pointsForStart(inquiry, walk.next);
      if (rank <= bestRank) continue;
      best = walk;
      bestRank = rank;
    }
    if (best !== null) {
      const slot = best.step(nextUseful);
      if (slot) yield slot;
      continue;
    }
    if (unread >= starts.end) return;
    const day = diary.dayOf(dayAt(diary.view.zone, unread));
    for (const stretch of stretchesOn(inquiry, day, starts)) {
      const points = pointsFor(stretch.facts) + rankingPoints(stretch.facts);
      let level = levels.find((one) => one.points === points);
      if (!level) levels.push((level = { points, walk: new Walk(inquiry) }));
      level.walk.add(stretch);
    }
    unread = day.end;
  }
}

/** The very time that was asked for, which need not be on a mark. */
function slotAt(inquiry: Inquiry, start: Instant): Slot[] {
  const { diary, task } = inquiry;
  const day = diary.dayOf(dayAt(diary.view.zone, start));
  const span = { start, end: start + task.estimateMin * MINUTE };
  const verdict = verdictOn(inquiry, day, span);
  if (isBlocker(verdict)) return [];
  return stretchesOn(inquiry, day, { start, end: start + 1 }).map(({ facts }) => ({
    ...span,
    score: scoreOf(inquiry, facts, start),
    facts,
    trips: verdict,
  }));
}

function allOnWantedDay(inquiry: Inquiry, starts: Span, wanted: Instant): Slot[] {
  const others = Array.from(inTimeOrder(inquiry, starts)).filter(({ start }) => start !== wanted);
  return wanted >= starts.start && wanted < starts.end ? [...slotAt(inquiry, wanted), ...others] : others;
}

/** Best first: by score, or by nearness when a clock time was asked for. */
export function ranked(inquiry: Inquiry, nextUseful = EVERY_START, within?: Span): Iterable<Slot> {
  const starts = startsSearched(inquiry, within);
  const wanted = inquiry.wantedStart;
  if (wanted === null) return byScore(inquiry, starts, nextUseful);
  const distance = ({ start }: Slot): number => Math.abs(start - wanted);
  return allOnWantedDay(inquiry, starts, wanted).sort(
    (a, b) => distance(a) - distance(b) || b.score - a.score,
  );
}

export interface SearchOptions extends SlotOptions {
  /** Only the candidates that start in this span. Their scores stay what they would have been. */
  within?: Span;
}

/** Every valid candidate, best first. It is lazy: only as much is read as the slots taken from it need. */
export function rankedSlots(
  diary: Diary,
  task: Task,
  now: Instant,
  options: SearchOptions = {},
): Iterable<Slot> {
  return ranked(inquiryOf(diary, task, now, options), EVERY_START, options.within);
}

/** Every valid candidate, earliest first, and as lazy. */
export function slotsByTime(
  diary: Diary,
  task: Task,
  now: Instant,
  options: SearchOptions = {},
): Iterable<Slot> {
  const inquiry = inquiryOf(diary, task, now, options);
  const starts = startsSearched(inquiry, options.within);
  if (inquiry.wantedStart === null) return inTimeOrder(inquiry, starts);
  return allOnWantedDay(inquiry, starts, inquiry.wantedStart).sort((a, b) => a.start - b.start);
}
