import type { Membership } from '@family-calendar/shared/protocol';
import { membershipOf, membersOf, type MemberFacts } from '../../db/accounts/memberships';
import type { Database } from '../../db/database';
import { lockHousehold } from '../sync';

interface Company extends Membership {
  /** The longest in the household first. */
  otherAdults: (MemberFacts & { userId: string })[];
}

/** Who else can sign in to the user's household, which is locked so that this stays true. */
export async function companyOf(trx: Database, userId: string): Promise<Company | null> {
  const membership = await membershipOf(trx, userId);
  if (!membership) return null;
  await lockHousehold(trx, membership.householdId);
  const otherAdults = (await membersOf(trx, membership.householdId))
    .flatMap((member) =>
      member.userId === null || member.userId === userId ? [] : [{ ...member, userId: member.userId }],
    )
    .sort((a, b) => a.createdAt - b.createdAt);
  return { ...membership, otherAdults };
}
