import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { RECORDING_LIMITS } from '@family-calendar/shared/protocol';
import {
  bodyOf,
  callerWith,
  newAdult,
  newOrganiser,
  startTestServer,
  type TestMember,
  type TestServer,
} from '../../test';
import { recordingPath } from '../../test/recordings';

const clock = () => Date.parse('2027-03-03T05:30Z');
let server: TestServer;
let me: TestMember;

before(async () => {
  server = await startTestServer({ clock });
  me = await newOrganiser(server, { pro: true, timeZone: 'America/Chicago', country: 'US' });
});
after(() => server.stop());

const transcribe = (file: Buffer) => me.post('/ai/transcribe').attach('audio', file, 'recording');

async function refusalOf(call) {
  const { status, body } = await call;
  return `${status} ${body.error.message}`;
}

/** The sample's 44-byte header, with "read to the end" as its length, before that much silence. */
async function silence(seconds: number) {
  const header = Buffer.from((await readFile(recordingPath('kitchen.wav'))).subarray(0, 44)).fill(0, 40);
  return Buffer.concat([header, Buffer.alloc(seconds * 32_000)]);
}

test('every AI route needs a session and Pro', async () => {
  const free = await newOrganiser(server);
  for (const path of ['/ai/parse', '/ai/subtasks', '/ai/transcribe']) {
    assert.equal((await callerWith(server).post(path, {})).status, 401);
    assert.equal((await free.post(path, {})).status, 402);
  }
});

test("a request is read with the household's zone, country and members", async () => {
  const sam = await newAdult(server, me);
  const text = 'ask Sam to pay the gas by tomorrow after the school run\nsend the form by 4/3, 20 minutes';
  const { drafts } = await bodyOf(me.post('/ai/parse', { text, itemTitles: ['School run'] }));
  assert.deepEqual(
    drafts.map(({ title, deadline, memberId, estimateMin, limits }) => [
      title,
      deadline,
      memberId,
      estimateMin,
      limits,
    ]),
    [
      ['pay the gas', '2027-03-03', sam.memberId, null, [{ kind: 'afterItem', title: 'School run' }]],
      ['send the form', '2027-04-03', null, 20, []],
    ],
  );
});

test('text with no task, or too much text, gets a clear message', async () => {
  assert.match(await refusalOf(me.post('/ai/parse', { text: 'um, hello' })), /^422 No task was found/);
  assert.match(await refusalOf(me.post('/ai/parse', { text: 'a'.repeat(2001) })), /^400 .*2,000 characters/);
  assert.match(
    await refusalOf(me.post('/ai/subtasks', { title: 'Paint', estimateMin: 481 })),
    /^400 .*5 to 480/,
  );
});

test('steps come from a playbook unless LLM_URL is set', async (t) => {
  const task = { title: 'Clean the oven', estimateMin: 60 };
  assert.equal((await bodyOf(me.post('/ai/subtasks', task))).source, 'playbook');
  // The first server stands in for a model server that answers every question with a 404.
  const withModel = await startTestServer({ env: { LLM_URL: server.url } });
  t.after(() => withModel.stop());
  const other = await newOrganiser(withModel, { pro: true });
  assert.match(await refusalOf(other.post('/ai/subtasks', task)), /^503 The language model/);
});

test("the real model writes down a phone's and a browser's recording, and the log keeps none of it", async () => {
  const files = await Promise.all(
    (['kitchen.m4a', 'kitchen.webm'] as const).map((name) => readFile(recordingPath(name))),
  );
  for (const { text } of await Promise.all(files.map((file) => bodyOf(transcribe(file))))) {
    assert.match(text, /clean the kitchen by Friday.*(20|twenty) minutes/);
  }
  assert.doesNotMatch(server.logLines.join(), /kitchen/);
});

test('silence, a file that is not audio and a long recording each get their own message', async () => {
  const cutShort = (await readFile(recordingPath('kitchen.m4a'))).subarray(0, 9000);
  for (const file of [await silence(3), await silence(0.01), await silence(60)]) {
    assert.match(await refusalOf(transcribe(file)), /^422 No words were heard/);
  }
  for (const file of [Buffer.from('a shopping list'), Buffer.alloc(0), cutShort]) {
    assert.match(await refusalOf(transcribe(file)), /^422 That file is not a recording/);
  }
  for (const file of [
    await silence(61),
    await readFile(recordingPath('long-silence.m4a')),
    Buffer.alloc(RECORDING_LIMITS.bytes + 1),
  ]) {
    assert.match(await refusalOf(transcribe(file)), /^413 .*60 seconds/);
  }
  assert.match(await refusalOf(me.post('/ai/transcribe', { audio: 'x' })), /^400 Send one recording/);
});

test('a model that cannot be loaded is reported, and the server carries on', async (t) => {
  const broken = await startTestServer({ env: { SPEECH_MODEL_DIR: recordingPath('kitchen.wav') } });
  t.after(() => broken.stop());
  const user = await newOrganiser(broken, { pro: true });
  const send = (file) => refusalOf(user.post('/ai/transcribe').attach('audio', file, 'recording'));
  assert.match(await send(recordingPath('kitchen.webm')), /^503 Speech is not working/);
  assert.match(await send(await silence(1)), /^422 No words/);
});
