import type { Database } from '../database';

/** Stores `candidate` unless a secret of that name exists, and returns the one that stands. */
export async function keepSecret(db: Database, name: string, candidate: string): Promise<string> {
  await db
    .insertInto('serverSecret')
    .values({ name, value: candidate })
    .onConflict((conflict) => conflict.column('name').doNothing())
    .execute();
  const kept = await db
    .selectFrom('serverSecret')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  return kept.value;
}
