import type { Wording } from '@family-calendar/shared/planning';
import type { HouseholdView } from '@family-calendar/shared/rows';
import { dateAt, daysFromTo, type Instant, type LocalDate } from '@family-calendar/shared/time';
import { formatDuration } from './amounts';
import { formatRelativeDay, formatWallTime, formatWeekday } from './moments';

/** Like `formatRelativeDay`, for the middle of a sentence. */
export function formatDayInSentence(date: LocalDate, today: LocalDate): string {
  const day = formatRelativeDay(date, today);
  return Math.abs(daysFromTo(today, date)) <= 1 ? day.toLowerCase() : day;
}

/** How the scheduler's sentences speak to the viewer of one member's day. */
export function wordingFor(
  view: HouseholdView & { me: { id: string } },
  memberId: string,
  now: Instant,
): Wording {
  const today = dateAt(view.zone, now);
  return {
    zone: view.zone,
    name: memberId === view.me.id ? null : (view.rows.get('member', memberId)?.displayName ?? null),
    time: formatWallTime,
    day: (date) => formatDayInSentence(date, today),
    weekday: formatWeekday,
    duration: formatDuration,
  };
}
