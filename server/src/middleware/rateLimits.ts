import { createHmac } from 'node:crypto';
import { emailAddress } from '@family-calendar/shared/protocol';
import { HOUR, QUARTER_HOUR } from '@family-calendar/shared/time';
import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit, type Store } from 'express-rate-limit';
import { addHit, forgetHits, takeBackHit } from '../db/accounts/rateCounts';
import { ApiError } from '../services/apiError';
import type { ServerContext } from '../services/context';
import { describeFault } from '../services/faults';
import { callerIn } from './session';

interface Allowance {
  most: number;
  within: number;
  /** What is counted apart. Null exempts the request. */
  per(request: Request): string | null;
  failuresOnly?: boolean;
}

const network = (request: Request): string => ipKeyGenerator(request.ip ?? '');
const user = (request: Request): string | null => callerIn(request)?.userId ?? null;
const address = (request: Request): string | null => emailAddress.safeParse(request.body?.email).data ?? null;
const addressOnNetwork = (request: Request): string => `${address(request)} ${network(request)}`;

/** docs/limits.md states each of these. */
const ALLOWANCES = {
  signUp: [{ most: 30, within: HOUR, per: network }],
  signIn: [
    { most: 10, within: QUARTER_HOUR, per: addressOnNetwork, failuresOnly: true },
    { most: 100, within: QUARTER_HOUR, per: network, failuresOnly: true },
    { most: 100, within: QUARTER_HOUR, per: address, failuresOnly: true },
  ],
  links: [
    { most: 100, within: HOUR, per: network },
    { most: 10, within: HOUR, per: address },
  ],
  password: [{ most: 10, within: QUARTER_HOUR, per: user }],
  inviteGuesses: [
    { most: 10, within: QUARTER_HOUR, per: user, failuresOnly: true },
    { most: 50, within: QUARTER_HOUR, per: network, failuresOnly: true },
  ],
  newInvites: [{ most: 100, within: HOUR, per: user }],
  ai: [{ most: 200, within: QUARTER_HOUR, per: user }],
  exports: [{ most: 30, within: HOUR, per: user }],
} satisfies Record<string, Allowance[]>;
export type RateLimitName = keyof typeof ALLOWANCES;

/** Counts live in the database, so servers that share one share their limits. */
function databaseStore({ db, clock, logger }: ServerContext, prefix: string, within: number): Store {
  return {
    prefix,
    async increment(key) {
      const { hits, resetsAt } = await addHit(db, prefix + key, clock(), within);
      // The library measures the wait against the system's clock.
      return { totalHits: hits, resetTime: new Date(Date.now() + resetsAt - clock()) };
    },
    // This runs after the reply, where no error handler would catch it.
    decrement: (key) =>
      takeBackHit(db, prefix + key).catch((error: unknown) => {
        logger.warn({ fault: describeFault(error) }, 'A rate count could not be corrected.');
      }),
    resetKey: (key) => forgetHits(db, prefix + key),
  };
}

export function rateLimiters(context: ServerContext, name: RateLimitName): RequestHandler[] {
  return ALLOWANCES[name].map(({ most, within, per, failuresOnly }: Allowance, index) =>
    rateLimit({
      windowMs: within,
      limit: Math.ceil(most * context.settings.RATE_LIMIT_SCALE),
      skipSuccessfulRequests: failuresOnly,
      skip: (request) => per(request) === null,
      // Hashed, so that the database keeps no list of addresses that were tried.
      keyGenerator: (request) =>
        createHmac('sha256', context.signingKey)
          .update(`rate ${per(request)}`)
          .digest('hex'),
      store: databaseStore(context, `${name}${index}:`, within),
      standardHeaders: true,
      legacyHeaders: false,
      validate: false,
      handler(_request, response, next) {
        const minutes = Math.max(1, Math.ceil(Number(response.getHeader('Retry-After')) / 60));
        const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
        next(new ApiError('rateLimited', `That was a lot of tries. Try again in ${wait}.`));
      },
    }),
  );
}
