import type { Item } from '../schedule';
import { MINUTE, type Instant, type Span } from '../time';
import type { DiaryDay } from './diary';
import { hoursAround } from './hours';
import type { Inquiry } from './inquiry';
import type { SlotFacts } from './types';

const POINTS = { peak: 2, low: -2, drained: -1, nearVisit: 0.3, dayHasTasks: -0.1, latest: -0.5 };
/** An errand is next to a visit when no more than this lies between them, besides the buffer. */
const NEXT_TO = 15 * MINUTE;

/** A run of starts on one day that all share their facts. */
export interface Stretch extends Span {
  day: DiaryDay;
  facts: SlotFacts;
}

export function pointsFor({ peak, low, drained, nearVisit, dayHasTasks }: SlotFacts): number {
  return (
    (peak ? POINTS.peak : 0) +
    (low ? POINTS.low : 0) +
    (drained ? POINTS.drained : 0) +
    (nearVisit ? POINTS.nearVisit : 0) +
    (dayHasTasks ? POINTS.dayHasTasks : 0)
  );
}

export function mostPointsFor({ task, item }: Inquiry): number {
  return (task.energy === 'high' ? POINTS.peak : 0) + (task.errand && item.stop ? POINTS.nearVisit : 0);
}

/** Falls evenly from 0 now to its least at the deadline. */
export function pointsForStart({ earliest, endsBy }: Inquiry, start: Instant): number {
  return (POINTS.latest * (start - earliest)) / (endsBy - earliest);
}

function startsBetween(first: Instant, last: Instant): Span {
  return { start: first, end: last + 1 };
}

function startsNextToVisits(inquiry: Inquiry, day: DiaryDay, length: number): (Span & { visit: Item })[] {
  const { task, item, buffer } = inquiry;
  const { stop } = item;
  if (!task.errand || stop === null) return [];
  const reach = buffer + NEXT_TO;
  return day.items
    .filter((visit) => visit.stop?.key === stop.key && visit.task?.id !== task.id)
    .map((visit) => ({ ...startsBetween(visit.start - length - reach, visit.end + reach), visit }));
}

function holding<Starts extends Span>(ranges: readonly Starts[], start: Instant): Starts | undefined {
  for (const range of ranges) if (range.start <= start && start < range.end) return range;
  return undefined;
}

/** Cuts the starts of one day, within `bounds`, wherever a fact changes. */
export function stretchesOn(inquiry: Inquiry, day: DiaryDay, bounds: Span): Stretch[] {
  const { diary, task, wantedStart } = inquiry;
  const { zone } = diary.view;
  const { peakStart, peakEnd, lowStart, lowEnd } = diary.profile;
  const length = task.estimateMin * MINUTE;

  const peakHours =
    task.energy === 'high' ? hoursAround(zone, day.day, { start: peakStart, end: peakEnd }) : [];
  const peak = peakHours.map(({ start, end }) =>
    startsBetween(Math.min(start, end - length), Math.max(start, end - length)),
  );
  const low = hoursAround(zone, day.day, { start: lowStart, end: lowEnd }).map(({ start, end }) =>
    startsBetween(start - length + 1, end - 1),
  );
  const windows: Span[] = [];
  for (const window of [diary.dayOf(day.day - 1).window, day.window]) {
    if (window) windows.push(startsBetween(window.start, window.end - length));
  }
  const visits = startsNextToVisits(inquiry, day, length);
  const dayHasTasks = day.items.some((item) => item.task !== null && item.task.id !== task.id);

  const first = Math.max(day.start, bounds.start);
  const end = Math.min(day.end, bounds.end);
  const cuts = [end];
  for (const range of peak.concat(low, windows, visits)) {
    if (range.start > first && range.start < end) cuts.push(range.start);
    if (range.end > first && range.end < end) cuts.push(range.end);
  }
  const stretches: Stretch[] = [];
  let start = first;
  for (const cut of cuts.sort((a, b) => a - b)) {
    if (cut <= start) continue;
    const facts = {
      peak: holding(peak, start) !== undefined,
      low: holding(low, start) !== undefined,
      drained: day.drain.drained,
      nearVisit: holding(visits, start)?.visit ?? null,
      dayHasTasks,
      outsideWindow: holding(windows, start) === undefined,
      wantedStart,
    };
    stretches.push({ start, end: cut, day, facts });
    start = cut;
  }
  return stretches;
}
