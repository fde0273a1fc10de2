import { randomBytes } from 'node:crypto';
import type { Database } from '../connection';
import { prepared, slotsFor } from '../prepared';
import type { SyncHead } from '../tables';

type Key = Pick<SyncHead, 'householdId'>;

const select = prepared<Key, SyncHead>((db, slot) =>
  db.selectFrom('syncHead').selectAll().where('householdId', '=', slot('householdId')),
);

// An update takes the row's lock on both engines, and SQLite has no "for update".
const lock = prepared<Key, SyncHead>((db, slot) =>
  db
    .updateTable('syncHead')
    .set((head) => ({ version: head.ref('version') }))
    .where('householdId', '=', slot('householdId'))
    .returningAll(),
);

const update = prepared<SyncHead>((db, slot) =>
  db
    .updateTable('syncHead')
    .set(slotsFor(slot, ['version', 'era', 'latestStamp', 'coreMark', 'proHeldUntil']))
    .where('householdId', '=', slot('householdId')),
);

export async function readHead(db: Database, householdId: string): Promise<SyncHead | undefined> {
  return (await select(db, { householdId }))[0];
}

/** Every other writer of the household waits until the transaction ends. */
export async function lockHead(trx: Database, householdId: string): Promise<SyncHead | undefined> {
  return (await lock(trx, { householdId }))[0];
}

export async function insertHead(trx: Database, head: SyncHead): Promise<void> {
  await trx.insertInto('syncHead').values(head).execute();
}

export async function saveHead(trx: Database, head: SyncHead): Promise<void> {
  await update(trx, head);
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
