import type { Database } from '../connection';
import { excluded, prepared, slotsFor } from '../prepared';
import type { QueueRecord } from '../tables';

const KEY = ['householdId', 'memberId', 'queueId'] as const;
const VALUES = ['handled', 'lastStamp', 'refusals'] as const;
type QueueKey = Pick<QueueRecord, (typeof KEY)[number]>;

const select = prepared<QueueKey, QueueRecord>((db, slot) =>
  db
    .selectFrom('syncQueue')
    .selectAll()
    .where((queue) => queue.and(slotsFor(slot, KEY))),
);

const upsert = prepared<QueueRecord>((db, slot) =>
  db
    .insertInto('syncQueue')
    .values(slotsFor(slot, [...KEY, ...VALUES]))
    .onConflict((conflict) => conflict.columns(KEY).doUpdateSet(excluded(VALUES))),
);

export async function readQueue(db: Database, key: QueueKey): Promise<QueueRecord> {
  return (await select(db, key))[0] ?? { ...key, handled: 0, lastStamp: 0, refusals: '[]' };
}

export async function saveQueue(trx: Database, queue: QueueRecord): Promise<void> {
  await upsert(trx, queue);
}
