import type { RowEdit } from '@family-calendar/shared/model';
import type { BillingPlan, EntitlementReply, PlanId } from '@family-calendar/shared/protocol';
import type { Instant } from '@family-calendar/shared/time';
import { TZDate } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';
import { accountById, holdAccount, updateAccount } from '../db/accounts/accounts';
import type { AccountRecord } from '../db/accounts/tables';
import type { Database } from '../db/database';
import type { MemberCaller, ServerContext } from './context';
import { writeAsServer } from './sync';

export const PLANS: Record<PlanId, BillingPlan> = {
  monthly: { id: 'monthly', name: 'Monthly', months: 1 },
  yearly: { id: 'yearly', name: 'Yearly', months: 12 },
};

type Purchase = Pick<AccountRecord, 'planId' | 'proUntil'>;
const NO_PURCHASE: Purchase = { planId: null, proUntil: null };

function entitlementFrom({ planId, proUntil }: Purchase, now: Instant): EntitlementReply {
  return { isPro: proUntil !== null && proUntil > now, planId, expiresAt: proUntil };
}

/** Copies an account's purchase into the household that it enters. */
export function carriedEntitlement(account: AccountRecord, now: Instant): RowEdit[] {
  const fields = entitlementFrom(account, now);
  return fields.isPro ? [{ entity: 'entitlement', id: account.id, fields }] : [];
}

/** Gives a purchase to another account, unless its own lasts longer. Returns the edits that tell its household. */
export async function passPurchaseOn(
  trx: Database,
  { planId, proUntil }: Purchase,
  heirId: string,
  now: Instant,
): Promise<RowEdit[]> {
  const heir = await accountById(trx, heirId);
  if (!heir || (proUntil ?? 0) <= (heir.proUntil ?? 0)) return [];
  await updateAccount(trx, heirId, { planId, proUntil });
  return carriedEntitlement({ ...heir, planId, proUntil }, now);
}

function changePurchase(
  context: ServerContext,
  { userId, householdId }: MemberCaller,
  change: (current: Purchase) => Purchase,
): Promise<EntitlementReply> {
  return context.db.transaction().execute(async (trx) => {
    const { planId, proUntil } = change((await holdAccount(trx, userId)) ?? NO_PURCHASE);
    await updateAccount(trx, userId, { planId, proUntil });
    const fields = entitlementFrom({ planId, proUntil }, context.clock());
    await writeAsServer(context, trx, householdId, [{ entity: 'entitlement', id: userId, fields }]);
    return fields;
  });
}

/** The term runs from now, so a repeated request adds nothing. It never shortens what is left. */
export function purchase(
  context: ServerContext,
  caller: MemberCaller,
  planId: PlanId,
): Promise<EntitlementReply> {
  const proUntil = addMonths(new TZDate(context.clock(), 'UTC'), PLANS[planId].months).getTime();
  return changePurchase(context, caller, (current) =>
    (current.proUntil ?? 0) > proUntil ? current : { planId, proUntil },
  );
}

export function restorePurchase(context: ServerContext, caller: MemberCaller): Promise<EntitlementReply> {
  return changePurchase(context, caller, (current) => current);
}

export function endPro(context: ServerContext, caller: MemberCaller): Promise<EntitlementReply> {
  return changePurchase(context, caller, () => NO_PURCHASE);
}

export async function entitlementOf({ db, clock }: ServerContext, userId: string): Promise<EntitlementReply> {
  return entitlementFrom((await accountById(db, userId)) ?? NO_PURCHASE, clock());
}
