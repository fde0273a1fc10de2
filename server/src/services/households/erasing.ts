import type { AccountReply } from '@family-calendar/shared/protocol';
import { eraseAccount, holdAccount } from '../../db/accounts/accounts';
import { deleteInvitesMadeBy, deleteInvitesOf } from '../../db/accounts/invites';
import { deleteLinksFor } from '../../db/accounts/magicLinks';
import type { Database } from '../../db/database';
import { describeAccount } from '../accounts/sessions';
import { ApiError } from '../apiError';
import type { MemberCaller, ServerContext } from '../context';
import { describeFault } from '../faults';
import { eraseHousehold, eraseMember, lockHousehold } from '../sync';
import { companyOf } from './company';

async function eraseForGood(
  { db, connection, logger }: ServerContext,
  erase: (trx: Database) => Promise<void>,
): Promise<void> {
  await db.transaction().execute(erase);
  // The erase is committed, so a failure here must not tell the user that it was not.
  await connection.scrubFiles().catch((error: unknown) => {
    logger.warn({ fault: describeFault(error) }, 'Erased data could not be cleared from the database log.');
  });
}

export async function eraseWithInvites(
  context: ServerContext,
  trx: Database,
  householdId: string,
): Promise<void> {
  await deleteInvitesOf(trx, householdId);
  await eraseHousehold(context, trx, householdId);
}

/** The request names the household, so that a device which is out of date cannot erase another one. */
export async function closeHousehold(
  context: ServerContext,
  caller: MemberCaller,
  householdId: string,
): Promise<AccountReply> {
  if (householdId !== caller.householdId) throw new ApiError('notFound', 'That is not your household.');
  await eraseForGood(context, async (trx) => {
    await lockHousehold(trx, householdId);
    await eraseWithInvites(context, trx, householdId);
  });
  return describeAccount(context.db, caller.userId);
}

async function takeOutOfHousehold(context: ServerContext, trx: Database, userId: string): Promise<void> {
  const company = await companyOf(trx, userId);
  if (!company) return;
  const { householdId, memberId, otherAdults } = company;
  if (otherAdults.length === 0) return eraseWithInvites(context, trx, householdId);
  if (!otherAdults.some(({ role }) => role === 'organiser')) {
    throw new ApiError('conflict', 'Make another adult an organiser first, or delete the household.');
  }
  await eraseMember(context, trx, householdId, memberId);
}

/** The household goes too when no other adult is in it. */
export async function closeAccount(context: ServerContext, userId: string): Promise<void> {
  await eraseForGood(context, async (trx) => {
    const account = await holdAccount(trx, userId);
    if (!account) return;
    await takeOutOfHousehold(context, trx, userId);
    await deleteInvitesMadeBy(trx, userId);
    await deleteLinksFor(trx, account.email);
    await eraseAccount(trx, userId);
  });
}
