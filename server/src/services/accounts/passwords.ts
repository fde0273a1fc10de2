import { randomUUID } from 'node:crypto';
import {
  MAGIC_LINK_LIFE,
  type Credentials,
  type PasswordRequest,
  type PasswordStateReply,
  type SessionReply,
} from '@family-calendar/shared/protocol';
import { accountByEmail, accountById, insertAccount, updateAccount } from '../../db/accounts/accounts';
import { deleteLinksFor } from '../../db/accounts/magicLinks';
import { deleteSessionsOf, sessionById, spendLinkProof } from '../../db/accounts/sessions';
import { ApiError } from '../apiError';
import type { ServerContext, UserCaller } from '../context';
import { hashPassword, passwordMatches } from './passwordHash';
import { beginSession, endSession } from './sessions';

/** Makes sure that the password was not changed or removed while it was being checked. */
async function beginSessionUnder(
  context: ServerContext,
  userId: string,
  hash: string,
): Promise<SessionReply> {
  const session = await beginSession(context, userId);
  if ((await accountById(context.db, userId))?.passwordHash === hash) return session;
  await endSession(context, session.refreshToken);
  throw wrongCredentials();
}

function wrongCredentials(): ApiError {
  return new ApiError('wrongCredentials', 'That email and password do not match.', 'password');
}

export async function signUp(
  context: ServerContext,
  { email, password }: Credentials,
): Promise<SessionReply> {
  const passwordHash = await hashPassword(password);
  const account = { id: randomUUID(), email, passwordHash, provenAt: null, createdAt: context.clock() };
  if (await insertAccount(context.db, account)) return beginSessionUnder(context, account.id, passwordHash);
  throw new ApiError(
    'emailTaken',
    'This address already has an account. Sign in, or use an email link.',
    'email',
  );
}

export async function logIn(context: ServerContext, { email, password }: Credentials): Promise<SessionReply> {
  const account = await accountByEmail(context.db, email);
  const matches = await passwordMatches(account?.passwordHash, password);
  if (!matches || !account?.passwordHash) throw wrongCredentials();
  return beginSessionUnder(context, account.id, account.passwordHash);
}

export async function passwordStateOf(
  { db, clock }: ServerContext,
  { userId, sessionId }: UserCaller,
): Promise<PasswordStateReply> {
  const hasPassword = Boolean((await accountById(db, userId))?.passwordHash);
  const linkUsedAt = (await sessionById(db, sessionId))?.linkUsedAt ?? -Infinity;
  return { hasPassword, needsCurrent: hasPassword && clock() - linkUsedAt > MAGIC_LINK_LIFE };
}

export async function setPassword(
  context: ServerContext,
  caller: UserCaller,
  { password, currentPassword = '' }: PasswordRequest,
): Promise<void> {
  const { needsCurrent } = await passwordStateOf(context, caller);
  const account = await accountById(context.db, caller.userId);
  if (needsCurrent && !(await passwordMatches(account?.passwordHash, currentPassword))) {
    throw new ApiError('wrongCredentials', 'That is not your current password.', 'currentPassword');
  }
  const passwordHash = await hashPassword(password);
  await context.db.transaction().execute(async (trx) => {
    await updateAccount(trx, caller.userId, { passwordHash });
    // Hashing takes time, in which the address's owner may have ended this session.
    if (!account || !(await spendLinkProof(trx, caller.sessionId))) {
      throw new ApiError('signedOut', 'Sign in to continue.');
    }
    await deleteSessionsOf(trx, caller.userId, caller.sessionId);
    await deleteLinksFor(trx, account.email);
  });
}
