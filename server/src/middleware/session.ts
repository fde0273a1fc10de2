import type { Request, RequestHandler } from 'express';
import { callerOf } from '../services/accounts/sessions';
import { ApiError } from '../services/apiError';
import { asMember, type MemberCaller, type ServerContext, type UserCaller } from '../services/context';
import { householdHasPro } from '../services/sync';

/** Who may call a route. `pro` is any member of a household that has Pro. */
export type Access = 'anyone' | 'user' | 'member' | 'organiser' | 'pro';

const callers = new WeakMap<Request, UserCaller | MemberCaller>();

export function callerIn(request: Request): UserCaller | MemberCaller | null {
  return callers.get(request) ?? null;
}

async function admit(
  context: ServerContext,
  access: Access,
  user: UserCaller,
): Promise<UserCaller | MemberCaller> {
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

/** A token is taken from the Authorization header only, never from an address or a cookie. */
export function requireAccess(context: ServerContext, access: Access): RequestHandler {
  return async (request, _response, next) => {
    if (access !== 'anyone') {
      const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
      callers.set(request, await admit(context, access, await callerOf(context, token)));
    }
    next();
  };
}
