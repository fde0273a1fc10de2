import {
  accountReply,
  sessionReply,
  type AccountReply,
  type Credentials,
  type LinkTokenRequest,
  type SessionReply,
} from '@family-calendar/shared/protocol';
import * as z from 'zod';
import type { ApiClient } from './client';

function askForSession(api: ApiClient, path: string, body: object): Promise<SessionReply> {
  return api.call({ method: 'POST', path, body, reply: sessionReply, anonymous: true });
}

export function postSignUp(api: ApiClient, credentials: Credentials): Promise<SessionReply> {
  return askForSession(api, '/auth/signup', credentials);
}

export function postLogIn(api: ApiClient, credentials: Credentials): Promise<SessionReply> {
  return askForSession(api, '/auth/login', credentials);
}

export function postLinkToken(api: ApiClient, link: LinkTokenRequest): Promise<SessionReply> {
  return askForSession(api, '/auth/magic', link);
}

export function postRefresh(api: ApiClient, refreshToken: string): Promise<SessionReply> {
  return askForSession(api, '/auth/refresh', { refreshToken });
}

export async function postLogOut(api: ApiClient, refreshToken: string): Promise<void> {
  await api.call({
    method: 'POST',
    path: '/auth/logout',
    body: { refreshToken },
    reply: z.unknown(),
    anonymous: true,
  });
}

export function fetchAccount(api: ApiClient): Promise<AccountReply> {
  return api.call({ method: 'GET', path: '/account', reply: accountReply });
}
