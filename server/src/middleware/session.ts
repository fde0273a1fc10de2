import type { Request, RequestHandler } from 'express';
import { callerOf, claimsOf } from '../services/accounts/sessions';
import type { TokenClaims } from '../services/accounts/tokens';
import { ApiError } from '../services/apiError';
import { asMember, type MemberCaller, type ServerContext, type UserCaller } from '../services/context';
import { householdHasPro } from '../services/sync';

/**
 * Who may call a route. `session` includes a user who has yet to say whether they made the account.
 * `pro` is any member of a household that has Pro.
 */
export type Access = 'anyone' | 'session' | 'user' | 'member' | 'organiser' | 'pro';

const callers = new WeakMap<Request, UserCaller | MemberCaller>();

export function callerIn(request: Request): UserCaller | MemberCaller | null {
  return callers.get(request) ?? null;
}

async function admit(
  context: ServerContext,
  access: Access,
  user: UserCaller,
): Promise<UserCaller | MemberCaller> {
  if (access === 'session') return user;
  if (user.mustAnswer) throw new ApiError('answerFirst', 'First say whether you made this account.');
  if (access === 'user') return user;
  const member = asMember(user);
  if (access === 'organiser' && member.role !== 'organiser') {
    throw new ApiError('forbidden', 'Only an organiser can do this.');
  }
  if (access === 'pro' && !(await householdHasPro(context, member.householdId))) {
    throw new ApiError('needsPro', 'This is part of Pro.');
  }
  return member;
}

/**
 * A body is read only for a valid token, which is taken from the Authorization header alone. The session
 * is looked up once the body is in, so that a request cannot be held open to outlast a sign-out or a removal.
 */
export function guarded(
  context: ServerContext,
  access: Access,
  readBody: RequestHandler[],
): RequestHandler[] {
  if (access === 'anyone') return readBody;
  const checkToken: RequestHandler = (request, response, next) => {
    const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    response.locals.claims = claimsOf(context, token);
    next();
  };
  const checkSession: RequestHandler = async (request, response, next) => {
    const user = await callerOf(context, response.locals.claims as TokenClaims);
    callers.set(request, await admit(context, access, user));
    next();
  };
  return [checkToken, ...readBody, checkSession];
}
