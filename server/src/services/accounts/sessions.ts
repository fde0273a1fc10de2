import { createSecretKey, randomBytes, randomUUID, type KeyObject } from 'node:crypto';
import type { AccountReply, SessionReply } from '@family-calendar/shared/protocol';
import { DAY, MINUTE, type Instant } from '@family-calendar/shared/time';
import { accountById } from '../../db/accounts/accounts';
import { membershipOf } from '../../db/accounts/memberships';
import { keepSecret } from '../../db/accounts/secrets';
import * as sessions from '../../db/accounts/sessions';
import type { AccountRecord, SessionRecord } from '../../db/accounts/tables';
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

/** A link has removed the password, but its user has not yet said whether the account is theirs. */
export function isMakerUnknown(account: Pick<AccountRecord, 'passwordHash' | 'provenAt'>): boolean {
  return account.provenAt === null && account.passwordHash === null;
}

export async function describeAccount(db: Database, userId: string): Promise<AccountReply> {
  const account = await accountById(db, userId);
  if (!account) throw signedOut();
  const { email, createdAt } = account;
  if (isMakerUnknown(account))
    return { userId, email, membership: null, makerUnknown: { madeAt: createdAt } };
  return { userId, email, membership: await membershipOf(db, userId) };
}

export async function accountOfSession(db: Database, sessionId: string): Promise<AccountReply> {
  const session = await sessions.sessionById(db, sessionId);
  if (!session) throw signedOut();
  return describeAccount(db, session.userId);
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

export function claimsOf({ signingKey, clock }: ServerContext, accessToken: string): TokenClaims {
  const claims = readAccessToken(signingKey, accessToken, clock());
  if (!claims) throw signedOut();
  return claims;
}

/** Reads the session and the membership afresh, so that a sign-out or a removal takes effect at once. */
export async function callerOf({ db }: ServerContext, { sessionId, turn }: TokenClaims): Promise<UserCaller> {
  const found = await sessions.sessionWithMember(db, sessionId);
  if (!found) throw signedOut();
  if (found.seenTurn < turn) await sessions.markTurnSeen(db, sessionId, turn);
  const mustAnswer = isMakerUnknown(found);
  const { userId, householdId, memberId, role } = found;
  const isMember = !mustAnswer && householdId !== null && memberId !== null && role !== null;
  return { userId, sessionId, mustAnswer, member: isMember ? { householdId, memberId, role } : null };
}

/** Whether this is a refresh token of one of the user's sessions. */
export async function isSessionOf(
  { signingKey, clock }: ServerContext,
  db: Database,
  userId: string,
  refreshToken: string,
): Promise<boolean> {
  return (await liveSessionOf(db, readRefreshToken(signingKey, refreshToken), clock()))?.userId === userId;
}

async function liveSessionOf(
  db: Database,
  claims: TokenClaims | null,
  now: Instant,
): Promise<SessionRecord | null> {
  const session = claims && (await sessions.sessionById(db, claims.sessionId));
  return session && now - session.refreshedAt <= SESSION_IDLE_LIFE ? session : null;
}

export async function refreshSession(context: ServerContext, refreshToken: string): Promise<SessionReply> {
  const { db } = context;
  const now = context.clock();
  const claims = readRefreshToken(context.signingKey, refreshToken);
  const session = await liveSessionOf(db, claims, now);
  if (!claims || !session) throw sessionEnded();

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
