import * as z from 'zod';
import { ENTITIES, deletionOf, leastUsedColour, type Row, type RowEdit } from '../model';
import { hasPro, isChild, membersInOrder, withEdits, type HouseholdRows } from '../rows';
import type { Instant } from '../time';
import { hasOrganiser } from './roles';

const { displayName, colour, role, label } = ENTITIES.member.fields;

/** What a member's form holds. A blank label is no label. */
export const memberDetails = z.object({
  displayName,
  colour,
  role,
  label: label.unwrap().transform((text) => text?.trim() || null),
});
export type MemberDetails = z.infer<typeof memberDetails>;

export function newChildDetails(rows: HouseholdRows): MemberDetails {
  const inUse = rows.all('member').map((member) => member.colour);
  return { displayName: '', colour: leastUsedColour(inUse), role: 'child', label: null };
}

export function otherAdults(rows: HouseholdRows, me: Row<'member'>): Row<'member'>[] {
  return membersInOrder(rows).filter((member) => member.id !== me.id && !isChild(member));
}

export function removalOf(memberId: string): RowEdit[] {
  return [deletionOf('member', memberId)];
}

/** The promotion comes first, while the giver still has the right to make it. */
export function handOver(fromId: string, toId: string): RowEdit[] {
  return [
    { entity: 'member', id: toId, fields: { role: 'organiser' } },
    { entity: 'member', id: fromId, fields: { role: 'adult' } },
  ];
}

export function leavesNoOrganiser(rows: HouseholdRows, edits: RowEdit[]): boolean {
  return !hasOrganiser(withEdits(rows, edits));
}

/** Pro follows an organiser's entitlement, so a change of roles can take it from everyone. */
export function endsPro(rows: HouseholdRows, edits: RowEdit[], now: Instant): boolean {
  return hasPro(rows, now) && !hasPro(withEdits(rows, edits), now);
}
