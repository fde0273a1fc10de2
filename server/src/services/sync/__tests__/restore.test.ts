import assert from 'node:assert/strict';
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { checklistItemIdOf } from '@family-calendar/shared/model';
import { isSealed } from '@family-calendar/shared/sync';
import { backUp, restore } from '../../../db/backup';
import { newOrganiser, startTestServer } from '../../../test';
import { edit, newChild, newEvent, newFamily, newTask } from '../../../test/family';
import { SyncDevice } from '../../../test/syncDevice';
import { temporaryData } from '../../../test/temporaryData';

/** A server that can be stopped and started on the same data, and a family on it. */
async function familyOnServer(t) {
  const data = await temporaryData();
  let running = await startTestServer({ env: data.env });
  t.after(() => running.stop().then(data.remove));
  const server = { url: running.url };
  async function whileStopped(work) {
    await running.stop();
    await work();
    running = await startTestServer({ env: data.env });
    server.url = running.url;
  }
  return { ...(await newFamily(server)), server, env: data.env, whileStopped };
}

test('after a restore, devices give back every newer field that they hold, whoever wrote it', async (t) => {
  const { alex, sam, env, whileStopped } = await familyOnServer(t);
  const [kept, dropped] = [newTask(sam.memberId), newTask(sam.memberId)];
  await sam.save(kept, dropped);
  const file = join(env.DATA_DIR, 'backup');
  await backUp(env, file);

  const child = newChild('Jo');
  const [club, secret] = [newEvent(child.id), newEvent(sam.memberId, { title: 'Secret', private: true })];
  await sam.save(
    child,
    club,
    secret,
    edit('task', kept.id, { title: 'Newer' }),
    edit('task', dropped.id, { deleted: true }),
  );
  await alex.pull();
  await whileStopped(() => restore(env, file));

  // A new phone writes first, until the counter has passed the other devices' cursors.
  const newPhone = await SyncDevice.of(sam.user);
  assert.equal(newPhone.row('task', kept.id).title, 'Call the bank');
  await newPhone.save(
    edit('task', kept.id, { estimateMin: 90 }),
    ...Array.from({ length: 9 }, () => newTask(sam.memberId)),
  );
  alex.queue([edit('event', club.id, { title: 'Queued meanwhile' })]);
  assert.deepEqual(await alex.push(), []);
  await newPhone.pull();
  const { title, estimateMin } = newPhone.row('task', kept.id);
  assert.deepEqual([title, estimateMin, newPhone.row('task', dropped.id).deleted], ['Newer', 90, true]);
  assert.equal(newPhone.row('event', club.id).title, 'Queued meanwhile');

  await sam.pull();
  await Promise.all([alex.pull(), newPhone.pull()]);
  assert.deepEqual(
    [alex.row('event', secret.id).title, newPhone.row('event', secret.id).title],
    ['Busy', 'Secret'],
  );
  assert.deepEqual(sam.held, newPhone.held);
});

test('a restore is noticed when the server kept running, and a plain restart is not taken for one', async (t) => {
  const { alex, sam, env, whileStopped } = await familyOnServer(t);
  await whileStopped(async () => {});
  await alex.save(newTask(alex.memberId));
  assert.equal((await sam.pull()).restored, false);
  await backUp(env, join(env.DATA_DIR, 'backup'));
  await sam.save(newTask(sam.memberId));
  await restore(env, join(env.DATA_DIR, 'backup'));
  await alex.save(newTask(alex.memberId), newTask(alex.memberId));
  assert.equal((await sam.pull()).restored, true);
});

const onSqliteOnly = { skip: !!process.env.TEST_DATABASE_URL && 'needs SQLite' };

test('putting back a copy of the data folder is noticed too', onSqliteOnly, async (t) => {
  const { alex, sam, env, whileStopped } = await familyOnServer(t);
  const copy = `${env.DATA_DIR}-copy`;
  t.after(() => rm(copy, { recursive: true }));
  await whileStopped(() => cp(env.DATA_DIR, copy, { recursive: true }));
  const task = newTask(sam.memberId);
  await sam.save(task);
  await whileStopped(() => cp(copy, env.DATA_DIR, { recursive: true }));
  await alex.save(newTask(alex.memberId), newTask(alex.memberId));
  await sam.pull();
  await alex.pull();
  assert.ok(alex.row('task', task.id));
});

test('rows come back in any order without a leak, and an altered or foreign row is ignored', async (t) => {
  const { alex, sam, env, server, whileStopped } = await familyOnServer(t);
  await backUp(env, join(env.DATA_DIR, 'backup'));
  const events = [true, false].map((isPrivate) => newEvent(sam.memberId, { private: isPrivate }));
  const items = events.map(({ id: eventId }, n) =>
    edit('checklistItem', checklistItemIdOf(eventId, 0), { eventId, text: ['Secret', 'Towel'][n], order: 0 }),
  );
  await sam.save(...events, ...items);
  await whileStopped(() => restore(env, join(env.DATA_DIR, 'backup')));
  const stranger = await SyncDevice.of(await newOrganiser(server));

  const held = [...sam.held.values()].filter(isSealed);
  const altered = held.map(([entity, id, fields, , seal]) => [
    entity,
    id,
    { ...fields, role: 'organiser' },
    2e15,
    seal,
  ]);
  await sam.user
    .post('/sync/recover', { rows: [...altered, ...stranger.held.values()] })
    .expect(200, { recovered: 0 });
  for (const row of held.reverse()) {
    await sam.user.post('/sync/recover', { rows: [row] }).expect(200);
    await alex.pull();
  }
  assert.ok(!alex.heard.join().includes('Secret'));
  assert.equal(alex.row('checklistItem', items[1].id).text, 'Towel');
});
