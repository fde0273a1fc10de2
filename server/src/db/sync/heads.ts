import { randomBytes } from 'node:crypto';
import { SqliteAdapter } from 'kysely';
import type { Database } from '../connection';
import { selectBy, writerFor } from '../keyedQueries';
import type { SyncHead } from '../tables';

type Key = Pick<SyncHead, 'householdId'>;

const select = selectBy<Key, SyncHead>('syncHead', ['householdId']);
const selectForUpdate = selectBy<Key, SyncHead>('syncHead', ['householdId'], (head) => head.forUpdate());

const VALUES = ['version', 'era', 'latestStamp', 'coreMark', 'secret', 'proHeldUntil'] as const;
export const saveHead = writerFor<SyncHead>('syncHead', ['householdId'], VALUES);

export async function readHead(db: Database, householdId: string): Promise<SyncHead | undefined> {
  return (await select(db, { householdId }))[0];
}

/** Every other writer of the household waits until the transaction ends. */
export async function lockHead(trx: Database, householdId: string): Promise<SyncHead | undefined> {
  // SQLite has one connection, which the transaction holds already.
  const lock = trx.getExecutor().adapter instanceof SqliteAdapter ? select : selectForUpdate;
  return (await lock(trx, { householdId }))[0];
}

export async function closeEra(trx: Database, { householdId, era, version }: SyncHead): Promise<void> {
  await trx.insertInto('syncEra').values({ householdId, era, lastVersion: version }).execute();
}

export async function lastVersionOfEra(
  db: Database,
  householdId: string,
  era: string,
): Promise<number | undefined> {
  const found = await db
    .selectFrom('syncEra')
    .select('lastVersion')
    .where('householdId', '=', householdId)
    .where('era', '=', era)
    .executeTakeFirst();
  return found?.lastVersion;
}

/** For restored data: a server that is still running must not carry on an era that devices have read further. */
export async function beginNewEras(db: Database): Promise<void> {
  const era = randomBytes(9).toString('base64url');
  const ended = db.selectFrom('syncHead').select(['householdId', 'era', 'version']);
  await db.insertInto('syncEra').columns(['householdId', 'era', 'lastVersion']).expression(ended).execute();
  await db.updateTable('syncHead').set({ era }).execute();
}
