import type { Instant } from '@family-calendar/shared/time';
import type { Database } from '../database';

export function addHit(
  db: Database,
  key: string,
  now: Instant,
  within: number,
): Promise<{ hits: number; resetsAt: Instant }> {
  return db
    .insertInto('rateCount')
    .values({ key, hits: 1, resetsAt: now + within })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((row) => {
        const whenRunning = row.case().when('rateCount.resetsAt', '>', now);
        return {
          hits: whenRunning
            .then(row('rateCount.hits', '+', 1))
            .else(row.ref('excluded.hits'))
            .end(),
          resetsAt: whenRunning.then(row.ref('rateCount.resetsAt')).else(row.ref('excluded.resetsAt')).end(),
        };
      }),
    )
    .returning(['hits', 'resetsAt'])
    .executeTakeFirstOrThrow();
}

export async function takeBackHit(db: Database, key: string): Promise<void> {
  await db
    .updateTable('rateCount')
    .set((row) => ({ hits: row('hits', '-', 1) }))
    .where('key', '=', key)
    .where('hits', '>', 0)
    .execute();
}

export async function forgetHits(db: Database, key: string): Promise<void> {
  await db.deleteFrom('rateCount').where('key', '=', key).execute();
}
