import * as z from 'zod';
import { ENTITIES } from '../model';

export const planId = z.enum(['monthly', 'yearly'], 'Choose the monthly or the yearly plan.');
export type PlanId = z.infer<typeof planId>;

export const billingPlan = z.object({ id: planId, name: z.string(), months: z.int() });
export type BillingPlan = z.infer<typeof billingPlan>;

export const plansReply = z.object({ plans: z.array(billingPlan) });
export const purchaseRequest = z.object({ planId });

export const entitlementReply = z.object(ENTITIES.entitlement.fields);
export type EntitlementReply = z.infer<typeof entitlementReply>;
