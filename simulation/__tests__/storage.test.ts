import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, beforeEach, describe, test } from 'node:test';
import { ALL_TIME } from '@family-calendar/shared/rows';
import { DAY, HOUR } from '@family-calendar/shared/time';
import { Memory } from '../../mobile/src/testing/memoryDevice';
import { backUp, restore } from '../../server/src/db/backup';
import { Handheld, event, newEvent, newTask, task } from '../handheld';
import { FIRST_MORNING, Stage } from '../stage';

const LAST_YEAR = FIRST_MORNING - 365 * DAY;
const titles = (rows) => rows.map(({ title }) => title).sort();

function failing(failedStorage, { after: allowed = 0, message = 'database or disk is full' } = {}) {
  return (use, storage) => {
    if (use === 'write' && storage === failedStorage && allowed-- <= 0) throw new Error(message);
  };
}

describe('a device’s storage', () => {
  let stage, alex, phone;
  before(async () => (stage = await Stage.start()));
  after(() => stage.stop());
  beforeEach(async () => {
    [alex] = (await stage.newFamily()).adults;
    phone = await Handheld.of(stage, alex);
    await phone.save(newTask('synced', alex));
  });

  const disk = () => phone.memory.disks.get(`rows-${alex.userId}`);
  const manyEvents = (count) =>
    Array.from({ length: count }, (_, index) => newEvent(`event${index}`, alex, stage.now + index * HOUR));
  const relaunchOffline = () => Object.assign(phone, { isOnline: false }).launch();

  for (const [what, damage] of Object.entries({
    'a cut row': () => (disk().records.get('task/synced').text = '["task","syn'),
    'a row that lost a field': () =>
      (disk().records.get('task/synced').text = '["task","synced",{},1,"seal"]'),
    'no household': () => disk().records.delete(`household/${phone.state.view.household.id}`),
    'another version': () => (disk().head = disk().head.replace('"version":1', '"version":99')),
  })) {
    test(`a local copy with ${what} is rebuilt from the server, and the queue survives`, async () => {
      phone.isOnline = false;
      await phone.save(newTask('queued', alex));
      damage();
      await phone.launch();
      assert.deepEqual([phone.state.status, phone.state.waiting], ['loading', 1]);
      await phone.reconnect();
      await relaunchOffline();
      assert.deepEqual([titles(phone.rows.all('task')), phone.state.waiting], [['queued', 'synced'], 0]);
    });
  }

  test('a copy that breaks while it is being written is rebuilt behind the open screen', async () => {
    phone.beforeStorage = (use, storage) => {
      if (use === 'remove' && storage === 'disk') phone.beforeStorage = () => {};
      failing('disk', { message: 'database disk image is malformed' })(use, storage);
    };
    const statuses = new Set();
    phone.store.subscribe(() => statuses.add(phone.state.status));
    await phone.save(task('synced', { title: 'Renamed' }));
    assert.deepEqual([...statuses], ['ready']);
    assert.deepEqual(
      [titles((await relaunchOffline()).rows.all('task')), phone.state.waiting],
      [['Renamed'], 0],
    );
  });

  test('a damaged change is reported, and the rest of the queue goes out', async () => {
    phone.isOnline = false;
    await phone.save(newTask('damaged', alex));
    await phone.save(newTask('whole', alex));
    const [key] = [...phone.memory.values].find(([, text]) => text.includes('damaged'));
    phone.memory.values.set(key, '{"version":1,"edi');
    await (await phone.launch()).reconnect();
    assert.deepEqual(
      [titles(phone.rows.all('task')), phone.state.refused.map(({ code }) => code)],
      [['synced', 'whole'], ['unreadable']],
    );
  });

  test('a save that is not valid, or that the storage refuses part of, says so and leaves nothing', async () => {
    await assert.rejects(
      phone.save(newTask('fine', alex), task('synced', { estimateMin: 2 })),
      /Not saved\. Enter a whole number from 5 to 480/,
    );
    phone.beforeStorage = failing('values', { after: 1 });
    await assert.rejects(phone.save(...manyEvents(600)), /Not saved\. This device has no room left/);
    for (const { rows, state } of [phone, await phone.launch()]) {
      assert.deepEqual([rows.near('event', ALL_TIME), rows.all('task').length, state.waiting], [[], 1, 0]);
    }
  });

  test('an edit that a full disk keeps out of the copy stays in the queue', async () => {
    phone.beforeStorage = failing('disk');
    await phone.save(task('synced', { title: 'Renamed' }));
    assert.equal(phone.state.waiting, 0);
    assert.deepEqual(titles((await relaunchOffline()).rows.all('task')), ['Renamed']);
  });

  test('changes that a full disk keeps in the queue stay in order when the clock is put right', async () => {
    phone.beforeStorage = failing('disk');
    phone.skew = 5 * DAY;
    await phone.save(task('synced', { title: 'First' }));
    phone.isOnline = false;
    await phone.save(task('synced', { title: 'Second' }));
    assert.deepEqual(titles((await phone.launch()).rows.all('task')), ['Second']);
  });

  test('5,000 imported events fit Android’s storage offline, and importing them again queues nothing', async () => {
    const [calendarId, memberId] = [randomUUID(), randomUUID()];
    const details = {
      calendarId,
      sourceKey: 'a'.repeat(24),
      title: 'Quarterly planning with the northern team',
      location: 'Riverside Pool, 3 Mill Lane, Springfield',
    };
    const imported = Array.from({ length: 5000 }, (_, index) =>
      newEvent(randomUUID(), { memberId }, stage.now + index * HOUR, details),
    );
    phone.isOnline = false;
    await phone.save(...imported);
    const sizes = [...phone.memory.values.values()].map((text) => Buffer.byteLength(text));
    assert.ok(Math.max(...sizes) < 1e6 && sizes.reduce((sum, size) => sum + size) < 2.5e6);
    await (await phone.launch()).save(...imported);
    assert.deepEqual([phone.state.waiting, phone.memory.values.size], [1, sizes.length]);
  });

  test('a change that a proxy never lets through is refused, and the queue moves on', async () => {
    phone.isOnline = false;
    await phone.save(newTask('huge', alex));
    await phone.save(newTask('small', alex));
    phone.intercept = ({ body }) =>
      JSON.stringify(body ?? '').includes('huge') ? { status: 413, body: '' } : undefined;
    await phone.reconnect();
    assert.deepEqual(
      [titles(phone.rows.all('task')), phone.state.refused[0].edits[0].id],
      [['small', 'synced'], 'huge'],
    );
  });

  test('the app opens with what is recent, ahead or still open, and loads the rest on demand', async () => {
    const block = (taskId, start) => ({
      entity: 'block',
      id: `${taskId}-slot`,
      fields: { taskId, memberId: alex.memberId, start, end: start + HOUR, acceptedAt: start - DAY },
    });
    const long = { deadline: '2026-03-05', doneAt: LAST_YEAR };
    await phone.save(
      newEvent('old', alex, LAST_YEAR),
      newEvent('recent', alex, stage.now - 7 * DAY),
      newEvent('weekly', alex, LAST_YEAR - HOUR, { repeat: 'FREQ=WEEKLY' }),
      ...[newTask('done', alex, long), block('done', LAST_YEAR + DAY)],
      ...[newTask('open', alex), block('open', LAST_YEAR + 2 * DAY)],
      ...[
        newTask('done-step', alex, { ...long, parentId: 'open' }),
        newTask('open-step', alex, { parentId: 'open' }),
      ],
    );
    await relaunchOffline();
    assert.deepEqual(titles(phone.rows.near('event', ALL_TIME)), ['recent', 'weekly']);
    assert.deepEqual(titles(phone.rows.all('task')), ['done-step', 'open', 'open-step', 'synced']);
    assert.deepEqual(
      phone.rows.near('block', ALL_TIME).map(({ taskId }) => taskId),
      ['open'],
    );
    await phone.store.loadHistory({ start: LAST_YEAR });
    assert.deepEqual(
      [phone.rows.get('event', 'old').title, phone.rows.under('block', 'done').length],
      ['old', 1],
    );
  });

  test('an old event is not saved again unchanged, and brings its checklist when it is moved ahead', async () => {
    const old = newEvent('old', alex, LAST_YEAR);
    await phone.save(old, {
      entity: 'checklistItem',
      id: 'old|0',
      fields: { eventId: 'old', order: 0, text: 'Towel' },
    });
    assert.deepEqual(await (await phone.launch()).save(old), []);
    await phone.launch();
    await (await Handheld.of(stage, alex)).save(event('old', { start: stage.now, end: stage.now + HOUR }));
    await phone.store.syncNow();
    assert.equal(phone.rows.under('checklistItem', 'old').length, 1);
    assert.equal((await relaunchOffline()).rows.under('checklistItem', 'old').length, 1);
  });

  test('what one tab shelved with an old item comes back when another tab writes it as current', async () => {
    const towel = { eventId: 'swim', order: 0, text: 'Towel' };
    const long = { deadline: '2026-03-05' };
    await phone.save(
      ...[newEvent('swim', alex, stage.now), { entity: 'checklistItem', id: 'swim|0', fields: towel }],
      ...[newTask('tax', alex, long), newTask('step', alex, { ...long, parentId: 'tax' })],
    );
    const [tab, elsewhere] = [
      await new Handheld(stage, phone.memory).launch(),
      await Handheld.of(stage, alex),
    ];
    await tab.store.syncNow();
    const undo = await elsewhere.save(
      event('swim', { start: LAST_YEAR, end: LAST_YEAR + HOUR }),
      task('step', { doneAt: LAST_YEAR }),
    );
    await tab.store.syncNow();
    await tab.store.stop();
    await elsewhere.save(...undo);
    await phone.store.syncNow();
    const { rows } = await relaunchOffline();
    assert.deepEqual(
      [rows.get('checklistItem', 'swim|0')?.text, titles(rows.all('task'))],
      ['Towel', ['step', 'synced', 'tax']],
    );
  });

  for (const isSent of [true, false]) {
    test(`an old date of a series brings its duty when it is moved ahead, ${isSent ? 'elsewhere' : 'offline'}`, async () => {
      const { id: memberId } = phone.rows.all('member').find(({ role }) => role === 'child');
      const date = { eventId: 'swim', occurrenceKey: '2026-03-09' };
      await phone.save(newEvent('swim', { memberId }, LAST_YEAR, { repeat: 'FREQ=DAILY' }), {
        entity: 'duty',
        id: 'swim|2026-03-09|take',
        fields: { ...date, kind: 'take', cover: 'helper', helperName: 'Gran' },
      });
      const helpers = ({ rows }) => rows.under('duty', 'swim').map(({ helperName }) => helperName);
      assert.deepEqual(helpers(await phone.launch()), []);

      const mover = isSent ? await Handheld.of(stage, alex) : Object.assign(phone, { isOnline: false });
      const fields = { ...date, start: stage.now, end: stage.now + HOUR };
      await mover.save({ entity: 'occurrence', id: 'swim|2026-03-09', fields });
      await phone.store.syncNow();
      assert.deepEqual(helpers(phone), ['Gran']);
      assert.deepEqual(helpers(await relaunchOffline()), ['Gran']);
    });
  }

  test('the saved sample of version 1 opens offline, with its queue and its refusal', async () => {
    const sample = JSON.parse(await readFile(new URL('device-v1.json', import.meta.url), 'utf8'));
    const memory = Object.assign(new Memory(), { secret: sample.secret, values: new Map(sample.values) });
    memory.disks.set(sample.disk, {
      head: sample.head,
      records: new Map(sample.records.map((record) => [record.key, record])),
    });
    const { rows, state } = await Object.assign(new Handheld(stage, memory), { isOnline: false }).launch();
    assert.deepEqual(titles(rows.all('task')), ['Confirmed task', 'Queued task']);
    assert.deepEqual([state.waiting, state.refused[0].edits[0].fields.name], [1, 'Refused name']);
  });
});

test('after a restore from an older backup, devices upload their newer fields', async (context) => {
  const folder = await mkdtemp(join(tmpdir(), 'family-calendar-restore-'));
  const stage = await Stage.start({ env: { DATA_DIR: folder } });
  context.after(() => stage.stop().then(() => rm(folder, { recursive: true })));
  const { settings } = stage.context;
  const [alex, blair] = (await stage.newFamily()).adults;
  const [a, b, stale] = [
    await Handheld.of(stage, alex),
    await Handheld.of(stage, blair),
    await Handheld.of(stage, alex),
  ];
  await a.save(newTask('tax', alex), newTask('gone', alex));
  await stale.store.syncNow();
  await backUp(settings, join(folder, 'backup'));

  stage.now += HOUR;
  await a.save(
    task('tax', { title: 'Newer' }),
    task('gone', { deleted: true }),
    newEvent('old', alex, LAST_YEAR),
  );
  await b.save(newTask('secret', blair, { private: true }));
  a.isOnline = false;
  await (await a.launch()).save(newTask('queued', alex));

  await stage.stop();
  await restore(settings, join(folder, 'backup'));
  await stage.addServer({ DATA_DIR: folder });
  // These raise the counter past the others' cursors, which must not hide the loss from them.
  for (const estimateMin of [10, 20, 30, 40, 50, 60, 70]) await stale.save(task('tax', { estimateMin }));
  for (const device of [a, b]) await device.reconnect();

  const { rows } = await Handheld.of(stage, blair);
  assert.deepEqual(titles(rows.all('task')), ['Newer', 'queued', 'secret']);
  assert.deepEqual([rows.get('task', 'tax').estimateMin, rows.get('event', 'old').title], [70, 'old']);
});
