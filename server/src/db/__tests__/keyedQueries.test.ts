import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { temporaryData } from '../../test/temporaryData';
import { openDatabase } from '../database';
import { selectAmong } from '../keyedQueries';

const data = await temporaryData();
const { db, close } = await openDatabase(data.env);
after(() => close().then(data.remove));

test('a list of any length finds its records once, and none with another key', async () => {
  const eras = Array.from({ length: 600 }, (_, n) => `era ${n}`);
  const records = ['ours', 'theirs'].flatMap((householdId) =>
    eras.map((era, lastVersion) => ({ householdId, era, lastVersion })),
  );
  await db.insertInto('syncEra').values(records).execute();
  const select = selectAmong('syncEra', ['householdId'], 'era');
  for (const length of [0, 1, 2, 16, 17, 250, 251, 599]) {
    const found = await select(db, { householdId: 'ours', values: eras.slice(0, length) });
    found.sort((a, b) => a.lastVersion - b.lastVersion);
    assert.deepEqual(found, records.slice(0, length));
  }
});
