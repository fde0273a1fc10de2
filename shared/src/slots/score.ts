import type { Item } from '../schedule';
import { DAY, MINUTE, type Instant, type Span } from '../time';
import type { DiaryDay } from './diary';
import type { Inquiry } from './inquiry';
import type { SlotFacts } from './types';

const POINTS = { peak: 2, low: -2, drained: -1, nearVisit: 0.3, dayHasTasks: -0.1, latest: -0.5 };
/** An errand is next to a visit when no more than this lies between them, besides the buffer. */
const NEXT_TO = 15 * MINUTE;
/** Saving one trip is not worth putting an errand off for longer. */
const VISITS_COUNT_FOR = 7 * DAY;

/** A run of starts on one day that all share their facts. */
export interface Stretch extends Span {
  day: DiaryDay;
  facts: SlotFacts;
}

/** The starts for which one fact holds. */
type Starts = Span & ({ fact: 'peak' | 'low' | 'window' } | { fact: 'visit'; visit: Item });

export function pointsFor({ peak, low, drained, nearVisit, dayHasTasks }: SlotFacts): number {
  return (
    (peak ? POINTS.peak : 0) +
    (low ? POINTS.low : 0) +
    (drained ? POINTS.drained : 0) +
    (nearVisit ? POINTS.nearVisit : 0) +
    (dayHasTasks ? POINTS.dayHasTasks : 0)
  );
}

/** Falls evenly from 0 now to its least at the deadline. */
export function pointsForStart({ earliest, endsBy }: Inquiry, start: Instant): number {
  return (POINTS.latest * (start - earliest)) / (endsBy - earliest);
}

function mayJoinAVisit({ task, item, earliest }: Inquiry, dayStart: Instant): boolean {
  return task.errand && item.stop !== null && dayStart < earliest + VISITS_COUNT_FOR;
}

/** No slot scores more on the day that begins at `dayStart`, or on any later one. */
export function bestScoreFrom(inquiry: Inquiry, dayStart: Instant): number {
  return (
    (inquiry.task.energy === 'high' ? POINTS.peak : 0) +
    (mayJoinAVisit(inquiry, dayStart) ? POINTS.nearVisit : 0) +
    pointsForStart(inquiry, dayStart)
  );
}

function factStartsOn(inquiry: Inquiry, day: DiaryDay): Starts[] {
  const { diary, task, item, buffer } = inquiry;
  const length = task.estimateMin * MINUTE;
  const ranges: Starts[] = [];
  const add = (fact: 'peak' | 'low' | 'window', first: Instant, last: Instant): void => {
    if (first < day.end && last >= day.start) ranges.push({ fact, start: first, end: last + 1 });
  };
  // Hours that cross midnight reach in from the day before, and a late slot reaches into the day after.
  for (let number = day.day - 1; number <= day.day + 1; number++) {
    const { peak, low, window } = diary.dayOf(number);
    const lastInside = peak.end - length;
    if (task.energy === 'high')
      add('peak', Math.min(peak.start, lastInside), Math.max(peak.start, lastInside));
    add('low', low.start - length + 1, low.end - 1);
    if (window !== null) add('window', window.start, window.end - length);
  }
  if (!mayJoinAVisit(inquiry, day.start)) return ranges;
  const reach = buffer + NEXT_TO;
  for (const visit of day.items) {
    if (visit.stop?.key !== item.stop?.key || visit.task?.id === task.id) continue;
    ranges.push({ fact: 'visit', visit, start: visit.start - length - reach, end: visit.end + reach + 1 });
  }
  return ranges;
}

/** Cuts the starts of one day, within `bounds`, wherever a fact changes. */
export function stretchesOn(inquiry: Inquiry, day: DiaryDay, bounds: Span): Stretch[] {
  const { task, wantedStart, statesHours } = inquiry;
  const ranges = factStartsOn(inquiry, day);
  const { drained } = day.drain;
  const dayHasTasks = day.items.some((item) => item.task !== null && item.task.id !== task.id);
  const lastEnd = Math.min(day.end, bounds.end);
  const stretches: Stretch[] = [];
  for (
    let start = Math.max(day.start, bounds.start), end = lastEnd;
    start < lastEnd;
    start = end, end = lastEnd
  ) {
    const facts: SlotFacts = {
      peak: false,
      low: false,
      drained,
      nearVisit: null,
      dayHasTasks,
      outsideWindow: true,
      wantedStart,
    };
    for (const range of ranges) {
      const change = range.start > start ? range.start : range.end;
      if (change > start && change < end) end = change;
      if (range.start > start || range.end <= start) continue;
      if (range.fact === 'visit') facts.nearVisit ??= range.visit;
      else if (range.fact === 'window') facts.outsideWindow = false;
      else facts[range.fact] = true;
    }
    if (statesHours || !facts.outsideWindow) stretches.push({ start, end, day, facts });
  }
  return stretches;
}
