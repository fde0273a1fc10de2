import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import pg from 'pg';
import { newOrganiser, startTestServer } from '../../../test';
import { newEvent } from '../../../test/family';
import { killUnderLoad } from '../../../test/killUnderLoad';
import { SyncDevice } from '../../../test/syncDevice';

const postgresUrl = process.env.TEST_DATABASE_URL;

test('killing the server under write load loses no acknowledged change', async () => {
  assert.ok((await killUnderLoad(3)) > 0);
});

/** While the fault lasts a push gets a 5xx and nothing is kept; afterwards the same push goes through. */
async function survives(t, startFault) {
  const server = await startTestServer();
  t.after(() => server.stop());
  const device = await SyncDevice.of(await newOrganiser(server));
  const events = Array.from({ length: 30 }, () =>
    newEvent(device.memberId, { notes: 'Zebrafinch '.repeat(300) }),
  );
  device.queue(events);
  const endFault = await startFault(server.context);
  await assert.rejects(device.push(), /answered 500/);
  await endFault();
  assert.deepEqual((await device.pull()).rows, []);
  assert.deepEqual(await device.push(), []);
  assert.ok(events.every(({ id }) => device.row('event', id)));
  assert.doesNotMatch(server.logLines.join(), /Zebrafinch/);
  return server.logLines.join();
}

async function fillSqlite({ db }) {
  await sql`pragma max_page_count = 1`.execute(db);
  return () => sql`pragma max_page_count = 1000000`.execute(db);
}

async function fillPostgres({ db }) {
  await sql`create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end';
    create trigger no_room before insert on "syncQueue" execute function no_room()`.execute(db);
  return () => sql`drop function no_room cascade`.execute(db);
}

test('a full disk gives a 5xx, and the retry is applied', async (t) => {
  assert.match(await survives(t, postgresUrl ? fillPostgres : fillSqlite), /SQLITE_FULL|53100/);
});

test(
  'a lost database gives a 5xx, and the retry is applied',
  { skip: !postgresUrl && 'needs PostgreSQL' },
  (t) =>
    survives(t, async ({ settings }) => {
      const name = new URL(settings.DATABASE_URL).pathname.slice(1);
      const admin = new pg.Client(postgresUrl);
      await admin.connect();
      await admin.query(`alter database ${name} allow_connections false`);
      await admin.query('select pg_terminate_backend(pid, 2000) from pg_stat_activity where datname = $1', [
        name,
      ]);
      return () => admin.query(`alter database ${name} allow_connections true`).finally(() => admin.end());
    }),
);
