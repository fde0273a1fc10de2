import { LRUCache } from 'lru-cache';
import { createHmac, timingSafeEqual, type KeyObject } from 'node:crypto';
import { MINUTE, SECOND, type Instant } from '@family-calendar/shared/time';
import jwt from 'jsonwebtoken';
import * as z from 'zod';

const ACCESS_TOKEN_LIFE = 15 * MINUTE;
const MOST_TOKENS_KEPT = 5000;

const accessClaims = z.object({ sessionId: z.string(), turn: z.int(), exp: z.int() });
type AccessClaims = z.infer<typeof accessClaims>;
export type TokenClaims = Omit<AccessClaims, 'exp'>;

/** A device sends one token for 15 minutes, so its signature is checked once and its age each time. */
const verifiedByKey = new WeakMap<KeyObject, LRUCache<string, AccessClaims>>();

export function accessTokenFor(key: KeyObject, { sessionId, turn }: TokenClaims, now: Instant): string {
  const exp = Math.floor((now + ACCESS_TOKEN_LIFE) / SECOND);
  return jwt.sign({ sessionId, turn, exp }, key, { algorithm: 'HS256', noTimestamp: true });
}

export function readAccessToken(key: KeyObject, token: string, now: Instant): TokenClaims | null {
  let verified = verifiedByKey.get(key);
  if (!verified) verifiedByKey.set(key, (verified = new LRUCache({ max: MOST_TOKENS_KEPT })));
  try {
    const claims =
      verified.get(token) ??
      accessClaims.parse(jwt.verify(token, key, { algorithms: ['HS256'], ignoreExpiration: true }));
    verified.set(token, claims);
    return now < claims.exp * SECOND ? claims : null;
  } catch {
    return null;
  }
}

/** Derived and not stored, so that a retried refresh can be given the same token again. */
export function refreshTokenFor(key: KeyObject, { sessionId, turn }: TokenClaims): string {
  const signature = createHmac('sha256', key).update(`refresh ${sessionId} ${turn}`).digest('base64url');
  return `${sessionId}.${turn}.${signature}`;
}

export function readRefreshToken(key: KeyObject, token: string): TokenClaims | null {
  const [sessionId = '', turn] = token.split('.');
  const claimed = { sessionId, turn: Number(turn) };
  const given = Buffer.from(token);
  const expected = Buffer.from(refreshTokenFor(key, claimed));
  return given.length === expected.length && timingSafeEqual(given, expected) ? claimed : null;
}
