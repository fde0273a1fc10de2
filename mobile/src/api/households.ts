import {
  accountReply,
  invitedToReply,
  inviteReply,
  openInvitesReply,
  type AccountReply,
  type InviteReply,
  type JoiningDetails,
  type NewHouseholdRequest,
} from '@family-calendar/shared/protocol';
import * as z from 'zod';
import type { ApiClient } from './client';

export function postHousehold(api: ApiClient, body: NewHouseholdRequest): Promise<AccountReply> {
  return api.call({ method: 'POST', path: '/households', body, reply: accountReply });
}

/** The name of the household that a code leads to. The code is not used up. */
export async function checkInviteCode(api: ApiClient, code: string): Promise<string> {
  const call = {
    method: 'POST',
    path: '/households/join/check',
    body: { code },
    reply: invitedToReply,
  } as const;
  return (await api.call(call)).householdName;
}

export function postJoin(api: ApiClient, body: JoiningDetails): Promise<AccountReply> {
  return api.call({ method: 'POST', path: '/households/join', body, reply: accountReply });
}

/** Erases every row of the household. Its members keep their accounts. */
export function eraseHousehold(api: ApiClient, householdId: string): Promise<AccountReply> {
  return api.call({ method: 'DELETE', path: `/households/${householdId}`, reply: accountReply });
}

export async function fetchInvites(api: ApiClient): Promise<InviteReply[]> {
  return (await api.call({ method: 'GET', path: '/households/invites', reply: openInvitesReply })).invites;
}

/** With `forMemberId`, whoever accepts takes that child profile over as an adult. */
export function postInvite(api: ApiClient, forMemberId: string | null = null): Promise<InviteReply> {
  return api.call({ method: 'POST', path: '/households/invites', body: { forMemberId }, reply: inviteReply });
}

export async function withdrawInvite(api: ApiClient, inviteId: string): Promise<void> {
  await api.call({ method: 'DELETE', path: `/households/invites/${inviteId}`, reply: z.unknown() });
}
