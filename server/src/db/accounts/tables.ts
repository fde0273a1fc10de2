import type { Instant } from '@family-calendar/shared/time';

export interface AccountRecord {
  id: string;
  /** In lower case. */
  email: string;
  passwordHash: string | null;
  /** When the account became known to be that of the address's owner. */
  provenAt: Instant | null;
  /** The purchase, which outlasts a household. The synced `entitlement` row is its copy. */
  planId: string | null;
  proUntil: Instant | null;
  createdAt: Instant;
}

export interface SessionRecord {
  id: string;
  userId: string;
  /** The number of the newest pair of tokens. Each refresh raises it. */
  turn: number;
  /** The newest turn whose access token was used, which shows that its reply arrived. */
  seenTurn: number;
  refreshedAt: Instant;
  /** When a magic link began this session, until a password is set with it. */
  linkUsedAt: Instant | null;
}

export interface InviteRecord {
  id: string;
  householdId: string;
  code: string;
  forMemberId: string | null;
  /** The id of the user who made it. */
  madeBy: string;
  state: 'open' | 'used' | 'revoked';
  expiresAt: Instant;
}

/** The tables that are never synced to a device. */
export interface AccountTables {
  account: AccountRecord;
  session: SessionRecord;
  magicLink: { tokenHash: string; email: string; expiresAt: Instant };
  invite: InviteRecord;
  rateCount: { key: string; hits: number; resetsAt: Instant };
  serverSecret: { name: string; value: string };
}
