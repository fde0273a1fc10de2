import { rowId } from '@family-calendar/shared/model';
import {
  accountReply,
  codeRequest,
  invitedToReply,
  inviteReply,
  joinRequest,
  newHouseholdRequest,
  newInviteRequest,
  openInvitesReply,
} from '@family-calendar/shared/protocol';
import * as z from 'zod';
import type { ServerContext } from '../services/context';
import { closeHousehold } from '../services/households/erasing';
import { foundHousehold, householdBehind, joinByCode } from '../services/households/joining';
import { listInvites, makeInvite, withdrawInvite } from '../services/households/invites';
import { endpoint, type Endpoint } from './endpoint';

export function householdEndpoints(context: ServerContext): Endpoint[] {
  return [
    endpoint({
      method: 'post',
      path: '/households',
      summary: 'Create a household, with the caller as its organiser',
      access: 'user',
      body: newHouseholdRequest,
      reply: accountReply,
      status: 201,
      handle: ({ caller, body }) => foundHousehold(context, caller.userId, body),
    }),
    endpoint({
      method: 'post',
      path: '/households/join/check',
      summary: 'Name the household that an invite code leads to, without using the code',
      access: 'user',
      rateLimits: ['inviteGuesses'],
      body: codeRequest,
      reply: invitedToReply,
      handle: async ({ body }) => ({ householdName: await householdBehind(context, body.code) }),
    }),
    endpoint({
      method: 'post',
      path: '/households/join',
      summary: 'Join a household with an invite code',
      access: 'user',
      rateLimits: ['inviteGuesses'],
      body: joinRequest,
      reply: accountReply,
      handle: ({ caller, body }) => joinByCode(context, caller.userId, body),
    }),
    endpoint({
      method: 'get',
      path: '/households/invites',
      summary: 'The invites that can still be used',
      access: 'organiser',
      reply: openInvitesReply,
      handle: async ({ caller }) => ({ invites: await listInvites(context, caller.householdId) }),
    }),
    endpoint({
      method: 'post',
      path: '/households/invites',
      summary: 'Make an invite code',
      access: 'organiser',
      rateLimits: ['newInvites'],
      body: newInviteRequest,
      reply: inviteReply,
      status: 201,
      handle: ({ caller, body }) => makeInvite(context, caller, body.forMemberId),
    }),
    endpoint({
      method: 'delete',
      path: '/households/invites/:id',
      summary: 'Revoke an invite',
      access: 'organiser',
      params: z.object({ id: rowId }),
      handle: ({ caller, params }) => withdrawInvite(context, caller.householdId, params.id),
    }),
    endpoint({
      method: 'delete',
      path: '/households/:id',
      summary: 'Delete the household and all of its data. Its members keep their accounts',
      access: 'organiser',
      params: z.object({ id: rowId }),
      reply: accountReply,
      handle: ({ caller, params }) => closeHousehold(context, caller, params.id),
    }),
  ];
}
