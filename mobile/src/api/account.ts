import {
  accountReply,
  linkSentReply,
  passwordStateReply,
  type AccountReply,
  type LinkSentReply,
  type PasswordRequest,
  type PasswordStateReply,
} from '@family-calendar/shared/protocol';
import * as z from 'zod';
import type { ApiClient } from './client';

const EXPORT_TIMEOUT_MS = 60_000;

export function postLinkRequest(api: ApiClient, email: string): Promise<LinkSentReply> {
  return api.call({
    method: 'POST',
    path: '/auth/magic',
    body: { email },
    reply: linkSentReply,
    anonymous: true,
  });
}

export function postMakerAnswer(api: ApiClient, madeByMe: boolean): Promise<AccountReply> {
  return api.call({ method: 'POST', path: '/account/maker', body: { madeByMe }, reply: accountReply });
}

export function fetchPasswordState(api: ApiClient): Promise<PasswordStateReply> {
  return api.call({ method: 'GET', path: '/auth/password', reply: passwordStateReply });
}

export async function postPassword(api: ApiClient, body: PasswordRequest): Promise<void> {
  await api.call({ method: 'POST', path: '/auth/password', body, reply: z.unknown() });
}

export async function fetchDataExport(api: ApiClient): Promise<string> {
  const data = await api.call({
    method: 'GET',
    path: '/account/export.json',
    reply: z.looseObject({}),
    timeoutMs: EXPORT_TIMEOUT_MS,
  });
  return JSON.stringify(data, null, 2);
}

export function fetchCalendarExport(api: ApiClient): Promise<string> {
  return api.call({
    method: 'GET',
    path: '/account/calendar.ics',
    reply: z.string(),
    timeoutMs: EXPORT_TIMEOUT_MS,
  });
}

export async function eraseMyAccount(api: ApiClient): Promise<void> {
  await api.call({ method: 'DELETE', path: '/account', reply: z.unknown(), timeoutMs: EXPORT_TIMEOUT_MS });
}
