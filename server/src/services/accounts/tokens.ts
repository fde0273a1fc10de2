import { createHmac, timingSafeEqual, type KeyObject } from 'node:crypto';
import { MINUTE, type Instant } from '@family-calendar/shared/time';
import jwt from 'jsonwebtoken';
import * as z from 'zod';

const ACCESS_TOKEN_LIFE = 15 * MINUTE;
const SECOND = 1000;

const claims = z.object({ sessionId: z.string(), turn: z.int() });
export type TokenClaims = z.infer<typeof claims>;

export function accessTokenFor(key: KeyObject, { sessionId, turn }: TokenClaims, now: Instant): string {
  const exp = Math.floor((now + ACCESS_TOKEN_LIFE) / SECOND);
  return jwt.sign({ sessionId, turn, exp }, key, { algorithm: 'HS256', noTimestamp: true });
}

export function readAccessToken(key: KeyObject, token: string, now: Instant): TokenClaims | null {
  try {
    return claims.parse(jwt.verify(token, key, { algorithms: ['HS256'], clockTimestamp: now / SECOND }));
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
