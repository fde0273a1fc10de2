import { FREE_CALENDARS, type Row } from '../model';
import type { HouseholdRows, HouseholdView } from '../rows';
import { DAY, dateAt, shiftDate, spanOfDates, type Instant, type Span, type Zone } from '../time';

type Calendar = Row<'calendar'>;

/** A file is read further ahead, since nothing reads it again by itself. */
const DAYS_READ = { back: 31, device: 366, file: 731 } as const;

export function rangeToRead(zone: Zone, now: Instant, origin: Calendar['origin']): Span {
  return spanOfDates(zone, shiftDate(dateAt(zone, now), -DAYS_READ.back), DAYS_READ.back + DAYS_READ[origin]);
}

/** Oldest first. */
export function calendarsConnectedBy(rows: HouseholdRows, memberId: string): Calendar[] {
  return rows
    .all('calendar')
    .filter(({ connectedBy }) => connectedBy === memberId)
    .sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));
}

export function canConnectAnother({ rows, isPro }: HouseholdView, memberId: string): boolean {
  return isPro || calendarsConnectedBy(rows, memberId).length < FREE_CALENDARS;
}

/** Without Pro only a member's oldest calendar is kept up to date. */
export function isPausedByPlan(
  { rows, isPro }: Pick<HouseholdView, 'rows' | 'isPro'>,
  { id, connectedBy }: Calendar,
): boolean {
  return (
    !isPro && calendarsConnectedBy(rows, connectedBy).findIndex((other) => other.id === id) >= FREE_CALENDARS
  );
}

export function isOutOfDate({ origin, lastSyncAt }: Calendar, now: Instant): boolean {
  return lastSyncAt === null || now - lastSyncAt > (origin === 'file' ? 30 * DAY : DAY);
}
