import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { temporaryData } from '../../test/temporaryData';
import { openDatabase } from '../database';
import { readQueue, saveQueue } from '../sync/queues';

const data = await temporaryData();
const { db, commitSoon, close } = await openDatabase(data.env);
after(() => close().then(data.remove));

const queue = (queueId) => ({
  householdId: 'h',
  memberId: 'm',
  queueId,
  handled: 1,
  lastStamp: 0,
  refusals: '[]',
});

const WAYS = { 'a shared commit': commitSoon, 'a transaction': (work) => db.transaction().execute(work) };

for (const [name, transact] of Object.entries(WAYS)) {
  test(`others neither read nor join ${name} that is under way`, async () => {
    const [undone, alone, shared] = ['undone', 'alone', 'shared'].map((id) => queue(`${id} ${name}`));
    let others;
    const failing = transact(async (trx) => {
      await saveQueue(trx, undone, undefined);
      others = Promise.all([
        readQueue(db, undone),
        saveQueue(db, alone, undefined),
        commitSoon((next) => saveQueue(next, shared, undefined)),
      ]);
      await setTimeout(20);
      throw new Error('given up');
    });
    await assert.rejects(failing, /given up/);
    assert.equal((await others)[0], undefined);
    const stored = await Promise.all([undone, alone, shared].map((key) => readQueue(db, key)));
    assert.deepEqual(stored, [undefined, alone, shared]);
  });
}
