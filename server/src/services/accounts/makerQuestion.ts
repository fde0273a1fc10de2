import { randomUUID } from 'node:crypto';
import type { AccountReply } from '@family-calendar/shared/protocol';
import { eraseAccount, holdAccount, insertAccount, updateAccount } from '../../db/accounts/accounts';
import { deleteInvitesMadeBy } from '../../db/accounts/invites';
import { moveSessions } from '../../db/accounts/sessions';
import type { AccountRecord } from '../../db/accounts/tables';
import type { Database } from '../../db/database';
import { passPurchaseOn } from '../billing';
import type { ServerContext, UserCaller } from '../context';
import { companyOf } from '../households/company';
import { eraseWithInvites } from '../households/erasing';
import { writeAsServer } from '../sync';
import { accountOfSession, isMakerUnknown } from './sessions';

/** The others may be a real family whose organiser mistyped an address, so they keep their rows and their Pro. */
async function leaveToTheOthers(
  context: ServerContext,
  trx: Database,
  account: AccountRecord,
): Promise<void> {
  const company = await companyOf(trx, account.id);
  if (!company) return;
  const { householdId, memberId, otherAdults } = company;
  const heir = otherAdults.find(({ role }) => role === 'organiser') ?? otherAdults[0];
  if (!heir) return eraseWithInvites(context, trx, householdId);
  await writeAsServer(context, trx, householdId, [
    { entity: 'member', id: heir.id, fields: { role: 'organiser' } },
    { entity: 'member', id: memberId, fields: { deleted: true, userId: null } },
    ...(await passPurchaseOn(trx, account, heir.userId, context.clock())),
  ]);
}

/** Under a new id, nothing that a server or a device keeps for the old account can reach the new one. */
async function startAfresh(context: ServerContext, trx: Database, old: AccountRecord): Promise<void> {
  const [id, now] = [randomUUID(), context.clock()];
  await leaveToTheOthers(context, trx, old);
  await deleteInvitesMadeBy(trx, old.id);
  // Two accounts cannot have one address, and the sessions need an account throughout.
  await updateAccount(trx, old.id, { email: old.id });
  await insertAccount(trx, { id, email: old.email, passwordHash: null, provenAt: now, createdAt: now });
  await moveSessions(trx, old.id, id);
  await eraseAccount(trx, old.id);
}

/** Only the first answer changes anything, so it is safe to repeat. */
export async function answerWhoMade(
  context: ServerContext,
  { userId, sessionId }: UserCaller,
  madeByMe: boolean,
): Promise<AccountReply> {
  await context.db.transaction().execute(async (trx) => {
    const account = await holdAccount(trx, userId);
    if (!account || !isMakerUnknown(account)) return;
    if (madeByMe) await updateAccount(trx, userId, { provenAt: context.clock() });
    else await startAfresh(context, trx, account);
  });
  return accountOfSession(context.db, sessionId);
}
