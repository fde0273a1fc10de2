import type { Database } from '../connection';
import { selectBy, writerFor } from '../keyedQueries';
import type { QueueRecord } from '../tables';

const KEY = ['householdId', 'memberId', 'queueId'] as const;
type QueueKey = Pick<QueueRecord, (typeof KEY)[number]>;

const select = selectBy<QueueKey, QueueRecord>('syncQueue', KEY);

export async function readQueue(db: Database, key: QueueKey): Promise<QueueRecord | undefined> {
  return (await select(db, key))[0];
}

export const saveQueue = writerFor<QueueRecord>('syncQueue', KEY, ['handled', 'lastStamp', 'refusals']);
