import { accountReply, makerAnswer } from '@family-calendar/shared/protocol';
import { answerWhoMade } from '../services/accounts/makerQuestion';
import { describeAccount } from '../services/accounts/sessions';
import type { ServerContext } from '../services/context';
import { exportCalendar, exportEverything } from '../services/exports/exportFiles';
import { closeAccount } from '../services/households/erasing';
import { endpoint, type Endpoint } from './endpoint';

export function accountEndpoints(context: ServerContext): Endpoint[] {
  return [
    endpoint({
      method: 'get',
      path: '/account',
      summary: "The caller's address and household",
      access: 'session',
      reply: accountReply,
      handle: ({ caller }) => describeAccount(context.db, caller.userId),
    }),
    endpoint({
      method: 'post',
      path: '/account/maker',
      summary:
        'Say whether the caller made the account. Yes keeps it; no gives them a new one. The first answer stands',
      access: 'session',
      body: makerAnswer,
      reply: accountReply,
      handle: ({ caller, body }) => answerWhoMade(context, caller, body.madeByMe),
    }),
    endpoint({
      method: 'delete',
      path: '/account',
      summary: "Delete the caller's account and own items, and the household if no other adult is in it",
      access: 'user',
      handle: ({ caller }) => closeAccount(context, caller.userId),
    }),
    endpoint({
      method: 'get',
      path: '/account/export.json',
      summary: 'The account, and every row of the household that the caller can see',
      access: 'user',
      rateLimits: ['exports'],
      replyType: 'application/json',
      handle: ({ caller }) => exportEverything(context, caller),
    }),
    endpoint({
      method: 'get',
      path: '/account/calendar.ics',
      summary: "The caller's and the children's events and task blocks, as iCalendar",
      access: 'member',
      rateLimits: ['exports'],
      replyType: 'text/calendar',
      handle: ({ caller }) => exportCalendar(context, caller),
    }),
  ];
}
