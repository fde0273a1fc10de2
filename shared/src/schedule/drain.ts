import { dayPlanIdOf } from '../model';
import { profileOf, type HouseholdView } from '../rows';
import { datesFrom, spanOfDates, wallMinutesAt, type LocalDate, type Span, type Zone } from '../time';
import { ItemReader } from './items';
import type { Item } from './types';

const EVENING_FROM = 17 * 60;

export interface DayDrain {
  date: LocalDate;
  drain: number;
  /** By its events, or because the member said that it is a low-energy day. */
  drained: boolean;
  lowEnergy: boolean;
}

function drainOfItem(zone: Zone, item: Item): number {
  if (item.kind === 'task' || !item.blocking) return 0;
  // An adult who both attends and stays is there once.
  if (
    item.kind === 'duty' &&
    (item.duty.kind !== 'stay' || item.occurrence.memberIds.includes(item.ref.memberId))
  ) {
    return 0;
  }
  const isInEvening = !item.allDay && wallMinutesAt(zone, item.start) >= EVENING_FROM;
  return item.occurrence.drainScore + Number(isInEvening);
}

/** The drain of one date, from items that include all of the member's that start in its span. */
export function drainAmong(
  { rows, zone }: HouseholdView,
  memberId: string,
  day: Span & { date: LocalDate },
  items: readonly Item[],
): DayDrain {
  let drain = 0;
  for (const item of items)
    if (item.start >= day.start && item.start < day.end) drain += drainOfItem(zone, item);
  const lowEnergy = rows.get('dayPlan', dayPlanIdOf(memberId, day.date))?.lowEnergy ?? false;
  const drained = lowEnergy || 2 * drain >= profileOf(rows, memberId).drainThreshold;
  return { date: day.date, drain, drained, lowEnergy };
}

export function drainOf(view: HouseholdView, memberId: string, date: LocalDate): DayDrain {
  const span = spanOfDates(view.zone, date);
  return drainAmong(view, memberId, { ...span, date }, new ItemReader(view).itemsOf(memberId, span));
}

/** For `count` dates from `first`, reading the rows once. */
export function drainsOf(view: HouseholdView, memberId: string, first: LocalDate, count: number): DayDrain[] {
  const items = new ItemReader(view).itemsOf(memberId, spanOfDates(view.zone, first, count));
  return datesFrom(first, count).map((date) =>
    drainAmong(view, memberId, { ...spanOfDates(view.zone, date), date }, items),
  );
}
