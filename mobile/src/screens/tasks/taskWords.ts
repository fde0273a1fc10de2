import type { Energy, WallHours } from '@family-calendar/shared/model';
import type { HouseholdRows } from '@family-calendar/shared/rows';
import type { StepProgress, Task } from '@family-calendar/shared/tasks';
import { MINUTES_PER_DAY, dateAt, type LocalDate, type Span, type Zone } from '@family-calendar/shared/time';
import { formatCount, formatDayInSentence, formatTime, formatWallTime } from '../../lib/format';

export const ENERGY_NAMES: Record<Energy, string> = { low: 'Low', medium: 'Medium', high: 'High' };

/** "Friday", "Friday, 17:00", "end of Friday". */
export function dueInWords(
  { deadline, dueTime }: Pick<Task, 'deadline' | 'dueTime'>,
  today: LocalDate,
): string {
  const day = formatDayInSentence(deadline, today);
  if (dueTime === null) return day;
  return dueTime === MINUTES_PER_DAY ? `end of ${day}` : `${day}, ${formatWallTime(dueTime)}`;
}

export function progressInWords({ done, total, fraction }: StepProgress): string {
  return `${done} of ${formatCount(total, 'step')} · ${Math.round(fraction * 100)}%`;
}

export function scheduledInWords(zone: Zone, { start }: Span, today: LocalDate): string {
  return `Scheduled ${formatDayInSentence(dateAt(zone, start), today)} at ${formatTime(zone, start)}`;
}

export function memberName(rows: HouseholdRows, memberId: string): string {
  return rows.get('member', memberId)?.displayName ?? 'Someone who has left';
}

export function hoursInWords({ start, end }: WallHours): string {
  return `${formatWallTime(start)} – ${formatWallTime(end)}`;
}
