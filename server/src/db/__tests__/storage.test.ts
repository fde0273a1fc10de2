import assert from 'node:assert/strict';
import { readFile, readdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { bodyOf, callerWith, newOrganiser, startTestServer, TEST_PASSWORD, userWith } from '../../test';
import { edit, newTask } from '../../test/family';
import { SyncDevice } from '../../test/syncDevice';
import { temporaryData } from '../../test/temporaryData';
import { backUp, restore } from '../backup';
import { openDatabase, sqlitePathIn } from '../database';

const onSqliteOnly = { skip: !!process.env.TEST_DATABASE_URL && 'needs SQLite' };
const EMAIL = 'sample@example.com';

async function emptyData(t) {
  const data = await temporaryData();
  t.after(() => data.remove());
  return data.env;
}

async function withServer(env, work) {
  const server = await startTestServer({ env });
  return work(server).finally(() => server.stop());
}

async function signIn(server) {
  const session = await bodyOf(
    callerWith(server).post('/auth/login', { email: EMAIL, password: TEST_PASSWORD }),
  );
  return SyncDevice.of({ ...userWith(server, session), ...session.account.membership });
}

/** Data with one task in it, whose id is "task". */
async function dataWithTask(t) {
  const env = await emptyData(t);
  await withServer(env, async (server) => {
    const device = new SyncDevice(await newOrganiser(server, { email: EMAIL }));
    await device.save({ ...newTask(device.memberId, { order: 0.5, errand: true }), id: 'task' });
  });
  return env;
}

async function run(env, statement) {
  const connection = await openDatabase(env);
  return (await statement.execute(connection.db).finally(() => connection.close())).rows;
}

const taskIn = (env) => withServer(env, async (server) => (await signIn(server)).row('task', 'task'));

test('SQLite syncs every commit, in a file that only its owner reads', onSqliteOnly, async (t) => {
  const env = await emptyData(t);
  const settings = sql`select * from pragma_journal_mode, pragma_synchronous`;
  assert.deepEqual(await run(env, settings), [{ journal_mode: 'wal', synchronous: 2 }]);
  assert.equal((await stat(sqlitePathIn(env.DATA_DIR))).mode & 0o077, 0);
});

test('a newly declared field becomes a column with its default, after a copy of SQLite is kept', async (t) => {
  const env = await dataWithTask(t);
  await run(env, sql`alter table task drop column "estimateMin"`);
  assert.deepEqual(await run(env, sql`select "estimateMin" from task`), [{ estimateMin: 30 }]);
  await run(env, sql`select 1`);
  const copies = (await readdir(env.DATA_DIR)).filter((name) => name.startsWith('before-upgrade'));
  assert.equal(copies.length, env.DATABASE_URL ? 0 : 1);
});

test('an older server refuses newer data', async (t) => {
  for (const newer of [
    sql`update "dataFormat" set version = version + 1`,
    sql`alter table task add column mood text`,
  ]) {
    const env = await emptyData(t);
    await run(env, newer);
    await assert.rejects(openDatabase(env), /saved by a newer version/);
  }
});

test('a backup restores into an empty database, and what a restore replaces is kept', async (t) => {
  const [source, target] = [await dataWithTask(t), await emptyData(t)];
  const file = join(source.DATA_DIR, 'backup');
  await backUp(source, file);
  await assert.rejects(backUp(source, file), /already exists/);
  await restore(target, file);
  assert.deepEqual(await taskIn(target), await taskIn(source));

  await withServer(target, async (server) =>
    (await signIn(server)).save(edit('task', 'task', { title: 'Newer' })),
  );
  const keptFile = await restore(target, file);
  assert.equal((await taskIn(target)).title, 'Call the bank');
  await restore(target, keptFile);
  assert.equal((await taskIn(target)).title, 'Newer');
});

test('a file that is no backup, or half of one, changes nothing', async (t) => {
  const env = await dataWithTask(t);
  const file = join(env.DATA_DIR, 'backup');
  await assert.rejects(restore(env, file), /There is no file/);
  await backUp(env, file);
  for (const content of [
    (await readFile(file)).subarray(0, 50_000),
    '',
    'A shopping list, not a database.',
  ]) {
    await writeFile(file, content);
    await assert.rejects(restore(env, file), /not a backup, or it is damaged/);
  }
  assert.ok(await taskIn(env));
});

test('a backup restores over a damaged SQLite file', onSqliteOnly, async (t) => {
  const env = await dataWithTask(t);
  await backUp(env, join(env.DATA_DIR, 'backup'));
  await writeFile(sqlitePathIn(env.DATA_DIR), 'Not a database any more.'.repeat(99));
  await restore(env, join(env.DATA_DIR, 'backup'));
  assert.ok(await taskIn(env));
});

test('the saved sample of format 1 opens, reads and takes edits', async (t) => {
  const env = await emptyData(t);
  const file = join(env.DATA_DIR, 'sample');
  new Sqlite(file).exec(await readFile(join(import.meta.dirname, 'format1.sql'), 'utf8')).close();
  await restore(env, file);
  await withServer(env, async (server) => {
    const device = await signIn(server);
    assert.equal(device.row('event', 'event').title, 'Swimming');
    await device.save(edit('task', 'task', { title: 'Edited' }));
    const { title, limits, errand } = device.row('task', 'task');
    assert.deepEqual([title, limits, errand], ['Edited', [{ kind: 'notOnWeekdays', weekdays: [3] }], true]);
  });
});
