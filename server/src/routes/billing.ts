import { entitlementReply, plansReply, purchaseRequest } from '@family-calendar/shared/protocol';
import { endPro, entitlementOf, PLANS, purchase, restorePurchase } from '../services/billing';
import type { ServerContext } from '../services/context';
import { endpoint, type Endpoint } from './endpoint';

export function billingEndpoints(context: ServerContext): Endpoint[] {
  return [
    endpoint({
      method: 'get',
      path: '/billing/plans',
      summary: 'The plans on offer',
      access: 'anyone',
      reply: plansReply,
      handle: () => ({ plans: Object.values(PLANS) }),
    }),
    endpoint({
      method: 'post',
      path: '/billing/purchase',
      summary: 'Start Pro for the household. No payment is taken',
      access: 'organiser',
      body: purchaseRequest,
      reply: entitlementReply,
      handle: ({ caller, body }) => purchase(context, caller, body.planId),
    }),
    endpoint({
      method: 'post',
      path: '/billing/restore',
      summary: "Bring the caller's own purchase into this household",
      access: 'organiser',
      reply: entitlementReply,
      handle: ({ caller }) => restorePurchase(context, caller),
    }),
    endpoint({
      method: 'get',
      path: '/billing/entitlement',
      summary: "The caller's own entitlement",
      access: 'user',
      reply: entitlementReply,
      handle: ({ caller }) => entitlementOf(context, caller.userId),
    }),
    endpoint({
      method: 'delete',
      path: '/billing/entitlement',
      summary: "End the caller's own Pro now. No data is deleted",
      access: 'member',
      reply: entitlementReply,
      handle: ({ caller }) => endPro(context, caller),
    }),
  ];
}
