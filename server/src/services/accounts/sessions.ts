import { createSecretKey, randomBytes, randomUUID, type KeyObject } from 'node:crypto';
import type { AccountReply, SessionReply } from '@family-calendar/shared/protocol';
import { DAY, MINUTE, type Instant } from '@family-calendar/shared/time';
import { accountById } from '../../db/accounts/accounts';
import { membershipOf } from '../../db/accounts/memberships';
import { keepSecret } from '../../db/accounts/secrets';
import * as sessions from '../../db/accounts/sessions';
import type { Database } from '../../db/database';
import { ApiError } from '../apiError';
import type { ServerContext, UserCaller } from '../context';
import {
  accessTokenFor,
  readAccessToken,
  readRefreshToken,
  refreshTokenFor,
  type TokenClaims,
} from './tokens';

export const SESSION_IDLE_LIFE = 180 * DAY;
/** Two tabs, or the app and its background task, may refresh at the same moment. */
const REFRESH_OVERLAP = MINUTE;

const signedOut = (): ApiError => new ApiError('signedOut', 'Sign in to continue.');
const sessionEnded = (): ApiError => new ApiError('sessionEnded', 'You were signed out. Sign in again.');

/** A generated key is kept in the database, so every server on it has the same one. */
export async function loadSigningKey(db: Database, configured: string | undefined): Promise<KeyObject> {
  const secret = configured ?? (await keepSecret(db, 'sessions', randomBytes(32).toString('base64url')));
  return createSecretKey(secret, 'utf8');
}

export async function describeAccount(db: Database, userId: string): Promise<AccountReply> {
  const account = await accountById(db, userId);
  if (!account) throw signedOut();
  return { userId, email: account.email, membership: await membershipOf(db, userId) };
}

async function sessionReplyFor(
  { db, clock, signingKey }: ServerContext,
  userId: string,
  claims: TokenClaims,
): Promise<SessionReply> {
  return {
    accessToken: accessTokenFor(signingKey, claims, clock()),
    refreshToken: refreshTokenFor(signingKey, claims),
    account: await describeAccount(db, userId),
  };
}

export async function beginSession(
  context: ServerContext,
  userId: string,
  linkUsedAt: Instant | null = null,
): Promise<SessionReply> {
  const session = {
    id: randomUUID(),
    userId,
    turn: 0,
    seenTurn: 0,
    refreshedAt: context.clock(),
    linkUsedAt,
  };
  await sessions.insertSession(context.db, session);
  return sessionReplyFor(context, userId, { sessionId: session.id, turn: 0 });
}

/** Reads the session and the membership afresh, so that a sign-out or a removal takes effect at once. */
export async function callerOf(context: ServerContext, accessToken: string): Promise<UserCaller> {
  const claims = readAccessToken(context.signingKey, accessToken, context.clock());
  const found = claims && (await sessions.sessionWithMember(context.db, claims.sessionId));
  if (!claims || !found) throw signedOut();
  if (found.seenTurn < claims.turn) await sessions.markTurnSeen(context.db, claims.sessionId, claims.turn);
  const { userId, householdId, memberId, role } = found;
  const isMember = householdId !== null && memberId !== null && role !== null;
  return { userId, sessionId: claims.sessionId, member: isMember ? { householdId, memberId, role } : null };
}

export async function refreshSession(context: ServerContext, refreshToken: string): Promise<SessionReply> {
  const { db } = context;
  const now = context.clock();
  const claims = readRefreshToken(context.signingKey, refreshToken);
  const session = claims && (await sessions.sessionById(db, claims.sessionId));
  if (!claims || !session || now - session.refreshedAt > SESSION_IDLE_LIFE) throw sessionEnded();

  // A token ahead of the session is honest too: the server was restored from an older backup.
  const next = claims.turn + 1;
  const isNewest = next > session.turn;
  const replyWasLost = next === session.turn && session.seenTurn < next;
  const overlapsAnother = next === session.turn && now - session.refreshedAt < REFRESH_OVERLAP;
  if (isNewest || replyWasLost) await sessions.recordRefresh(db, session.id, next, now);
  else if (!overlapsAnother) {
    await sessions.deleteSession(db, session.id);
    throw sessionEnded();
  }
  return sessionReplyFor(context, session.userId, { sessionId: session.id, turn: next });
}

export async function endSession({ db, signingKey }: ServerContext, refreshToken: string): Promise<void> {
  const claims = readRefreshToken(signingKey, refreshToken);
  if (claims) await sessions.deleteSession(db, claims.sessionId);
}
