import type { SlotLimit } from '../model';
import { nameKey, widened, type Item } from '../schedule';
import { HOUR, dayAt, overlaps, weekdayOfDay, type Instant, type Span } from '../time';
import type { DiaryDay } from './diary';
import { hoursAround, hoursOnDay, nextStartInside } from './hours';
import type { Inquiry } from './inquiry';
import type { Blocker } from './types';

/** When "at 9 tonight" is taken, the nearest times may leave the window too, but not for the small hours. */
const NEAR_A_WANTED_START = 3 * HOUR;
const MORNING_FROM = 6 * 60;

/** The hours that the user stated, which override the working window. Hours with no date open no day off. */
export function statedHours({ diary, task }: Inquiry, day: DiaryDay, slot: Span): Span[] {
  const length = slot.end - slot.start;
  const stated: Span[] = [];
  for (const limit of task.limits) {
    if (limit.kind === 'period' && limit.statesHours) stated.push({ start: limit.from, end: limit.to });
    if (limit.kind === 'startAt')
      stated.push(widened({ start: limit.at, end: limit.at + length }, NEAR_A_WANTED_START));
    if (limit.kind === 'inHours' && day.window !== null) {
      // "Before 11" runs from midnight, but nobody means the small hours by it.
      const start = limit.start === 0 && limit.end > MORNING_FROM ? MORNING_FROM : limit.start;
      stated.push(hoursOnDay(diary.view.zone, day.day, { start, end: limit.end }));
    }
  }
  return stated;
}

function namedItem({ task }: Inquiry, day: DiaryDay, limit: SlotLimit): Item | null {
  if (limit.kind !== 'afterItem' && limit.kind !== 'beforeItem') return null;
  const title = nameKey(limit.title);
  const named = day.items.filter(
    (item) => item.task?.id !== task.id && !item.allDay && nameKey(item.title).includes(title),
  );
  // Taking and collecting share their event's title; "after" means after both.
  return named[limit.kind === 'afterItem' ? named.length - 1 : 0] ?? null;
}

/** The first start that day, from the slot's own, that could keep the limit. */
function nextStartKeeping(inquiry: Inquiry, day: DiaryDay, limit: SlotLimit, slot: Span): Instant {
  const { zone } = inquiry.diary.view;
  const nowOrNever = (keeps: boolean): Instant => (keeps ? slot.start : Infinity);
  switch (limit.kind) {
    case 'period':
      return nextStartInside([{ start: limit.from, end: limit.to }], slot);
    case 'startAt':
      return nowOrNever(dayAt(zone, limit.at) === day.day);
    case 'notBefore':
      return Math.max(slot.start, limit.at);
    case 'notOnDate':
      return nowOrNever(limit.date !== day.date);
    case 'onWeekdays':
      return nowOrNever(limit.weekdays.includes(weekdayOfDay(day.day)));
    case 'notOnWeekdays':
      return nowOrNever(!limit.weekdays.includes(weekdayOfDay(day.day)));
    case 'inHours':
      return nextStartInside(hoursAround(zone, day.day, limit), slot);
    case 'notInHours':
      return hoursAround(zone, day.day, limit).find((hours) => overlaps(hours, slot))?.end ?? slot.start;
    case 'afterItem':
      return Math.max(slot.start, namedItem(inquiry, day, limit)?.end ?? Infinity);
    case 'beforeItem':
      return nowOrNever(slot.end <= (namedItem(inquiry, day, limit)?.start ?? -Infinity));
  }
}

export function brokenLimit(inquiry: Inquiry, day: DiaryDay, slot: Span): Blocker | null {
  for (const limit of inquiry.limits) {
    const retryAt = nextStartKeeping(inquiry, day, limit, slot);
    if (retryAt > slot.start) return { kind: 'limit', limit, item: namedItem(inquiry, day, limit), retryAt };
  }
  return null;
}

/** A span that holds every start that the clock, the deadline and the dated limits allow. */
export function searchedSpan({ diary, earliest, endsBy, limits }: Inquiry): Span {
  const span = { start: earliest, end: endsBy };
  for (const limit of limits) {
    let bounds: Span | null = null;
    if (limit.kind === 'period') bounds = { start: limit.from, end: limit.to };
    if (limit.kind === 'notBefore') bounds = { start: limit.at, end: Infinity };
    if (limit.kind === 'startAt') bounds = diary.dayOf(dayAt(diary.view.zone, limit.at));
    span.start = Math.max(span.start, bounds?.start ?? -Infinity);
    span.end = Math.min(span.end, bounds?.end ?? Infinity);
  }
  return span;
}
