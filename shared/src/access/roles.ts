import type { Row } from '../model';
import { isChild, ownerIdOf, type HouseholdRows } from '../rows';

type Role = Row<'member'>['role'];

const ADULTS: readonly Role[] = ['organiser', 'adult'];
const ORGANISERS: readonly Role[] = ['organiser'];

/** The one table of roles. The server enforces it, and the app hides what it does not allow. */
const ROLES = {
  /** Also their own calendars, and the household's places and checklists. */
  editOwnItems: ADULTS,
  editChildrensItems: ADULTS,
  /** Give a task to another adult, or ask a duty of them. */
  askAnotherAdult: ADULTS,
  addChild: ADULTS,
  editChild: ADULTS,
  /** An adult's name, colour and label. */
  editAdult: ORGANISERS,
  changeRoles: ORGANISERS,
  invite: ORGANISERS,
  removeMember: ORGANISERS,
  editHousehold: ORGANISERS,
  buyPro: ORGANISERS,
} satisfies Record<string, readonly Role[]>;

export type RoleAction = keyof typeof ROLES;

export function may(role: Role, action: RoleAction): boolean {
  return ROLES[action].includes(role);
}

/** Whether `me` may edit that member's items. What someone left behind is any adult's to tidy up. */
export function looksAfter(rows: HouseholdRows, me: Row<'member'>, memberId: string): boolean {
  if (memberId === me.id) return may(me.role, 'editOwnItems');
  const member = rows.get('member', memberId);
  return (!member || member.deleted || isChild(member)) && may(me.role, 'editChildrensItems');
}

export function looksAfterEvent(rows: HouseholdRows, me: Row<'member'>, event: Row<'event'>): boolean {
  return looksAfter(rows, me, ownerIdOf(rows, event));
}

export function hasOrganiser(rows: HouseholdRows): boolean {
  return rows.all('member').some(({ role }) => role === 'organiser');
}
