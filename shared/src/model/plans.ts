import type { Instant } from '../time';
import type { Row } from './registry';

/** Every gate of the plans. What is not listed here works on every plan. */
export const PRO_FEATURES = {
  slots: 'Times you could really keep, from one sentence',
  family: 'The family dashboard, with who takes and collects',
  deepTravel: 'Trips there, between stops and home',
  breakDown: 'Big tasks broken into small steps',
  voice: 'Add a task by voice',
  checklists: 'Checklists that attach themselves',
  moreCalendars: 'As many calendars as you like',
} as const;
export type ProFeature = keyof typeof PRO_FEATURES;

export const FREE_CALENDARS = 1;

export function isActive({ isPro, expiresAt }: Row<'entitlement'>, now: Instant): boolean {
  return isPro && (expiresAt === null || expiresAt > now);
}
