import type { Row } from '@family-calendar/shared/model';
import type { Instant } from '@family-calendar/shared/time';
import type { Database } from '../database';
import { prepared } from '../prepared';
import type { AccountRecord, SessionRecord } from './tables';

interface SessionWithMember
  extends Pick<SessionRecord, 'userId' | 'seenTurn'>, Pick<AccountRecord, 'passwordHash' | 'provenAt'> {
  householdId: string | null;
  memberId: string | null;
  role: Row<'member'>['role'] | null;
}

const selectWithMember = prepared<{ id: string }, SessionWithMember>((db, slot) =>
  db
    .selectFrom('session')
    .innerJoin('account', 'account.id', 'session.userId')
    .leftJoin('member', (join) =>
      join.onRef('member.userId', '=', 'session.userId').on((row) => row('member.deleted', '=', row.lit(0))),
    )
    .select([
      'session.userId',
      'session.seenTurn',
      'account.passwordHash',
      'account.provenAt',
      'member.householdId',
      'member.id as memberId',
      'member.role',
    ])
    .where('session.id', '=', slot('id')),
);

export async function sessionWithMember(db: Database, id: string): Promise<SessionWithMember | undefined> {
  return (await selectWithMember(db, { id }))[0];
}

export async function insertSession(db: Database, session: SessionRecord): Promise<void> {
  await db.insertInto('session').values(session).execute();
}

export function sessionById(db: Database, id: string): Promise<SessionRecord | undefined> {
  return db.selectFrom('session').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function recordRefresh(
  db: Database,
  id: string,
  turn: number,
  refreshedAt: Instant,
): Promise<void> {
  await db
    .updateTable('session')
    .set({ turn, refreshedAt })
    .where('id', '=', id)
    .where('turn', '<=', turn)
    .execute();
}

export async function markTurnSeen(db: Database, id: string, seenTurn: number): Promise<void> {
  await db
    .updateTable('session')
    .set({ seenTurn })
    .where('id', '=', id)
    .where('seenTurn', '<', seenTurn)
    .execute();
}

/** False when the session has ended. */
export async function spendLinkProof(db: Database, id: string): Promise<boolean> {
  const result = await db
    .updateTable('session')
    .set({ linkUsedAt: null })
    .where('id', '=', id)
    .executeTakeFirst();
  return result.numUpdatedRows > 0n;
}

export async function deleteSession(db: Database, id: string): Promise<void> {
  await db.deleteFrom('session').where('id', '=', id).execute();
}

export async function deleteSessionsOf(db: Database, userId: string, exceptId = ''): Promise<void> {
  await db.deleteFrom('session').where('userId', '=', userId).where('id', '!=', exceptId).execute();
}

export async function moveSessions(db: Database, fromUserId: string, toUserId: string): Promise<void> {
  await db.updateTable('session').set({ userId: toUserId }).where('userId', '=', fromUserId).execute();
}
