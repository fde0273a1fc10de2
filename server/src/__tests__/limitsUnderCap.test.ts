import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { RECORDING_LIMITS } from '@family-calendar/shared/protocol';
import { SYNC_LIMITS } from '@family-calendar/shared/sync';
import { openDatabase } from '../db/database';
import { saveEntry } from '../db/sync/feed';
import { lockHead, saveHead } from '../db/sync/heads';
import { bodyOf, newOrganiser } from '../test';
import { newEvent } from '../test/family';
import { recordingPath } from '../test/recordings';
import { startServerProcess } from '../test/serverProcess';
import { SyncDevice } from '../test/syncDevice';
import { temporaryData } from '../test/temporaryData';

const MEGABYTE = 2 ** 20;

const data = await temporaryData();
const server = await startServerProcess({ ...data.env, NODE_OPTIONS: '--max-old-space-size=128' });
after(() => server.kill('SIGKILL').then(data.remove));
const user = await newOrganiser(server, { pro: true });
const device = await SyncDevice.of(user);

function capped(title, sendTooMuch) {
  test(`${title}, and the server carries on`, { timeout: 60_000 }, async () => {
    await sendTooMuch();
    await user.get('/health').expect(200);
  });
}

const send = (path, body) =>
  user
    .post(path)
    .type('json')
    .serialize((same) => same)
    .send(body);

/** A push is answered 200, and each change that it refuses has a status of its own. */
async function refusalOfEdits(edits) {
  device.queueRaw([edits].flat());
  const [{ status, message }] = await device.push();
  return `${status} ${message}`;
}

capped('a body past its limit is refused, also when it is compressed', async () => {
  const spaces = Buffer.alloc(MEGABYTE, ' ');
  const packed = gzipSync(spaces);
  // Joined gzip members unpack as one: half a gigabyte.
  const halfGigabyte = Buffer.concat(Array(512).fill(packed));
  const kilobytes = { '/auth/login': 16, '/ai/parse': 256, '/sync': 977, '/sync/recover': 977 };
  for (const [path, limit] of Object.entries(kilobytes)) {
    const cause = new RegExp(`The limit is ${limit} KB`);
    await send(path, spaces).expect(413, cause);
    await send(path, halfGigabyte).set('Content-Encoding', 'gzip').expect(413, cause);
  }
});

capped('a batch past its limit is refused', async () => {
  const events = Array.from({ length: SYNC_LIMITS.edits + 1 }, () => newEvent(user.memberId));
  assert.match(await refusalOfEdits(events), /^4\d\d This change is too large/);
  // As many bad entries as the body has room for: a message for each would fill the memory.
  const crowd = Array(300_000).fill({});
  await user.post('/sync', { queueId: 'crowd', changes: crowd }).expect(400, /at most 500/);
  await user.post('/sync/recover', { rows: crowd }).expect(400, /500/);
  assert.match(await refusalOfEdits(crowd), /^4\d\d This change is too large/);
  assert.match(await refusalOfEdits(newEvent(user.memberId, { attendeeIds: crowd })), /^400 /);
  await user.post('/ai/parse', { text: 'Call', itemTitles: crowd.slice(0, 80_000) }).expect(400);
});

capped('text past its limit is refused', async () => {
  const long = 'x'.repeat(900_000);
  assert.match(await refusalOfEdits(newEvent(user.memberId, { title: long })), /^400 .*300 characters/);
  assert.match(await refusalOfEdits(newEvent(user.memberId, { notes: long })), /^400 .*4,?000 characters/);
  await user.post('/ai/parse', { text: 'a '.repeat(100_000) }).expect(400, /2,000 characters/);
  await user
    .post('/auth/signup', { email: 'a@example.com', password: long.slice(0, 15_000) })
    .expect(400, /200/);
  await user
    .post('/auth/signup', { email: 'a.'.repeat(7000), password: 'long enough' })
    .expect(400, /"email"/);
});

capped('deep nesting is refused', async () => {
  const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);
  const edits = `[{"entity":"task","id":"a","fields":{"limits":${nested(450_000)}}}]`;
  const push = `{"queueId":"deep","changes":[{"seq":1,"stamp":1,"edits":${edits}}]}`;
  await send('/sync', push).expect(200, /"status":400/);
  await send('/sync/recover', `{"rows":[${nested(450_000)}]}`).expect(200, { recovered: 0 });
  await send('/ai/parse', `{"text":${nested(120_000)}}`).expect(400, /"field":"text"/);
  await send('/auth/login', `{"email":${nested(8000)}}`).expect(400, /"field":"email"/);
});

capped('a rule that repeats every second, or too many times, is refused', async () => {
  for (const repeat of ['FREQ=SECONDLY', 'FREQ=DAILY;BYSECOND=0,1,2', 'FREQ=DAILY;COUNT=999999999']) {
    assert.match(await refusalOfEdits(newEvent(user.memberId, { repeat })), /^400 .*(repeat|rule)/i);
  }
});

capped('a recording that is too large or too long is refused', async () => {
  const long = await readFile(recordingPath('long-silence.m4a'));
  for (const file of [Buffer.alloc(RECORDING_LIMITS.bytes + 1), long]) {
    await user
      .post('/ai/transcribe')
      .attach('audio', file, 'recording')
      .expect(413, /60 seconds/);
  }
});

/** Straight into the feed, since pushing this much takes ten seconds. */
async function addLargestTemplates(householdId, count) {
  const fields = { name: 'Trip', items: Array(100).fill('’'.padEnd(300, 'x')) };
  const { commitSoon, close } = await openDatabase(data.env);
  await commitSoon(async (trx) => {
    const head = await lockHead(trx, householdId);
    const shared = { householdId, entity: 'template', audience: null, stopKey: null, others: null };
    for (let n = 1; n <= count; n++) {
      const whole = JSON.stringify(['template', `t${n}`, fields]);
      await saveEntry(trx, { ...shared, id: `t${n}`, version: head.version + n, whole });
    }
    await saveHead(trx, { ...head, version: head.version + count }, head);
  }).finally(close);
}

capped('a household larger than the memory is pulled a page at a time', async () => {
  const hoarder = await newOrganiser(server);
  await addLargestTemplates(hoarder.householdId, 2500);
  const { more, rows, since } = await bodyOf(hoarder.get('/sync'));
  assert.deepEqual([more, rows.length, since], [true, 250, 250]);
});
