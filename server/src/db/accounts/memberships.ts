import type { Row } from '@family-calendar/shared/model';
import type { Membership } from '@family-calendar/shared/protocol';
import type { Database } from '../database';

export type MemberFacts = Pick<Row<'member'>, 'id' | 'userId' | 'role' | 'colour' | 'createdAt'>;

export async function membershipOf(db: Database, userId: string): Promise<Membership | null> {
  const found = await db
    .selectFrom('member')
    .select(['householdId', 'id as memberId'])
    .where('userId', '=', userId)
    .where('deleted', '=', 0)
    .executeTakeFirst();
  return found ? { ...found } : null;
}

export function membersOf(db: Database, householdId: string): Promise<MemberFacts[]> {
  return db
    .selectFrom('member')
    .select(['id', 'userId', 'role', 'colour', 'createdAt'])
    .where('householdId', '=', householdId)
    .where('deleted', '=', 0)
    .execute();
}
