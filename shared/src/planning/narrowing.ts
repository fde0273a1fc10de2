import { ESTIMATE_MIN, MOST_SLOT_LIMITS, type SlotLimit } from '../model';
import type { Task, TaskChange } from '../tasks';
import { dateAt, type Instant, type Span, type Zone } from '../time';
import { DAY_PARTS, MORNINGS_ONLY, WEEKEND, onlyHoursOf } from './limitWords';

/** The one-tap answers to "None fit". */
export const NARROWINGS = {
  notToday: 'Not today',
  anotherDay: 'Another day',
  morning: 'Mornings',
  afternoon: 'Afternoons',
  evening: 'Evenings',
  weekend: 'Weekend',
  shorter: 'Shorter',
} as const;
export type Narrowing = keyof typeof NARROWINGS;

export const MARK_MIN = 5;

export function namesATime({ kind }: SlotLimit): boolean {
  return kind === 'period' || kind === 'startAt';
}

/** "Afternoons" after "mornings" is a change of mind: together they would leave nothing. */
function replaces(added: SlotLimit, limit: SlotLimit): boolean {
  if (namesATime(added)) return namesATime(limit);
  const [hours, earlier] = [onlyHoursOf(added), onlyHoursOf(limit)];
  if (hours && earlier) return hours.end <= earlier.start || earlier.end <= hours.start;
  return added.kind === 'onWeekdays' && limit.kind === 'onWeekdays';
}

export function withLimits(limits: readonly SlotLimit[], added: readonly SlotLimit[]): SlotLimit[] {
  const kept = limits.filter(
    (limit) => !added.some((one) => replaces(one, limit) || JSON.stringify(one) === JSON.stringify(limit)),
  );
  return [...kept, ...added].slice(-MOST_SLOT_LIMITS);
}

/** `share` of an estimate, on a five-minute mark. */
export function partOf(estimateMin: number, share: number): number {
  return Math.max(ESTIMATE_MIN.least, Math.floor((estimateMin * share) / MARK_MIN) * MARK_MIN);
}

export function narrowed(
  task: Task,
  narrowing: Narrowing,
  shown: readonly Span[],
  zone: Zone,
  now: Instant,
): TaskChange {
  const adding = (...limits: SlotLimit[]): TaskChange => ({ limits: withLimits(task.limits, limits) });
  switch (narrowing) {
    case 'notToday':
      return adding({ kind: 'notOnDate', date: dateAt(zone, now) });
    case 'anotherDay': {
      const dates = new Set(shown.map(({ start }) => dateAt(zone, start)));
      return adding(...Array.from(dates, (date): SlotLimit => ({ kind: 'notOnDate', date })));
    }
    case 'morning':
      return adding(MORNINGS_ONLY);
    case 'weekend':
      return adding({ kind: 'onWeekdays', weekdays: WEEKEND });
    case 'shorter':
      return { estimateMin: partOf(task.estimateMin, 3 / 4) };
    default:
      return adding({ kind: 'inHours', ...DAY_PARTS[narrowing] });
  }
}
