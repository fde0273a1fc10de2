import {
  pullQuery,
  pullReply,
  pushReply,
  pushRequest,
  recoverReply,
  recoverRequest,
} from '@family-calendar/shared/protocol';
import { SYNC_LIMITS } from '@family-calendar/shared/sync';
import type { MemberCaller, ServerContext } from '../services/context';
import { notInHousehold, pageAsJson, pull } from '../services/sync/pull';
import { push } from '../services/sync/push';
import { recover } from '../services/sync/recover';
import { endpoint, type Endpoint } from './endpoint';

function inExpectedHousehold(caller: MemberCaller, { householdId }: { householdId?: string }): MemberCaller {
  if (householdId !== undefined && householdId !== caller.householdId) throw notInHousehold();
  return caller;
}

export function syncEndpoints(context: ServerContext): Endpoint[] {
  return [
    endpoint({
      method: 'get',
      path: '/sync',
      summary: 'Pull one page of the rows that changed since a cursor',
      access: 'member',
      query: pullQuery,
      reply: pullReply,
      handle: async ({ caller, query }) =>
        pageAsJson(await pull(context, inExpectedHousehold(caller, query), query)),
    }),
    endpoint({
      method: 'post',
      path: '/sync',
      summary: 'Push queued changes, and pull one page',
      access: 'member',
      body: pushRequest,
      bodyBytes: SYNC_LIMITS.bodyBytes,
      reply: pushReply,
      handle: async ({ caller, body }) =>
        pageAsJson(await push(context, inExpectedHousehold(caller, body), body)),
    }),
    endpoint({
      method: 'post',
      path: '/sync/recover',
      summary: 'Give back rows that the server lost in a restore',
      access: 'member',
      body: recoverRequest,
      bodyBytes: SYNC_LIMITS.bodyBytes,
      reply: recoverReply,
      handle: ({ caller, body }) => recover(context, inExpectedHousehold(caller, body), body.rows),
    }),
  ];
}
