import { isActive, rowWithDefaults, type Row } from '../model';
import { zoneNamed, type Instant, type Zone } from '../time';
import type { HouseholdRows } from './householdRows';

/** What every rule of the calendar starts from. */
export interface HouseholdView {
  rows: HouseholdRows;
  household: Row<'household'>;
  zone: Zone;
  isPro: boolean;
}

/** An organiser's Pro covers the household. */
export function hasPro(rows: HouseholdRows, now: Instant): boolean {
  return rows.all('member').some(({ role, userId }) => {
    const entitlement = role === 'organiser' && userId !== null ? rows.get('entitlement', userId) : undefined;
    return entitlement !== undefined && isActive(entitlement, now);
  });
}

export function viewOf(rows: HouseholdRows, now: Instant): HouseholdView {
  const [household] = rows.all('household');
  if (!household) throw new Error('These rows hold no household.');
  return { rows, household, zone: zoneNamed(household.timeZone), isPro: hasPro(rows, now) };
}

export function profileOf(rows: HouseholdRows, memberId: string): Row<'profile'> {
  return rows.get('profile', memberId) ?? rowWithDefaults('profile', memberId, {});
}

export function isChild(member: Row<'member'> | undefined): boolean {
  return member?.role === 'child';
}

/** Adults first, then children, each in the order that they joined. */
export function membersInOrder(rows: HouseholdRows): Row<'member'>[] {
  return [...rows.all('member')].sort(
    (a, b) => Number(isChild(a)) - Number(isChild(b)) || a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1),
  );
}

export function calendarOf(rows: HouseholdRows, event: Row<'event'>): Row<'calendar'> | undefined {
  return event.calendarId === null ? undefined : rows.get('calendar', event.calendarId);
}

export function ownerIdOf(rows: HouseholdRows, event: Row<'event'>): string {
  return calendarOf(rows, event)?.memberId ?? event.memberId;
}

/** Whether those who do not attend get the times alone. A child's events are never hidden. */
export function isKeptPrivate(rows: HouseholdRows, event: Row<'event'>): boolean {
  if (isChild(rows.get('member', ownerIdOf(rows, event)))) return false;
  return event.private || (event.calendarId !== null && calendarOf(rows, event)?.sharing !== 'details');
}
