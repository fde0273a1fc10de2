import type { Instant } from '@family-calendar/shared/time';
import type { Database } from '../database';
import type { InviteRecord } from './tables';

export async function insertInvite(db: Database, invite: InviteRecord): Promise<void> {
  await db.insertInto('invite').values(invite).execute();
}

export function inviteByCode(db: Database, code: string): Promise<InviteRecord | undefined> {
  return db.selectFrom('invite').selectAll().where('code', '=', code).executeTakeFirst();
}

export function openInvitesOf(db: Database, householdId: string, now: Instant): Promise<InviteRecord[]> {
  return db
    .selectFrom('invite')
    .selectAll()
    .where('householdId', '=', householdId)
    .where('state', '=', 'open')
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc')
    .execute();
}

/** False when the household has no such open invite, so of two who race for one, one wins. */
export async function closeInvite(
  db: Database,
  { id, householdId }: Pick<InviteRecord, 'id' | 'householdId'>,
  state: 'used' | 'revoked',
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('invite')
    .set({ state })
    .where('id', '=', id)
    .where('householdId', '=', householdId)
    .where('state', '=', 'open')
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

export async function revokeInvitesMadeBy(db: Database, userId: string): Promise<void> {
  await db
    .updateTable('invite')
    .set({ state: 'revoked' })
    .where('madeBy', '=', userId)
    .where('state', '=', 'open')
    .execute();
}

export async function deleteInvitesOf(db: Database, householdId: string): Promise<void> {
  await db.deleteFrom('invite').where('householdId', '=', householdId).execute();
}

export async function deleteInvitesMadeBy(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('invite').where('madeBy', '=', userId).execute();
}
