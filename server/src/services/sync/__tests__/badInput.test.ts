import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { ENTITIES, ENTITY_NAMES } from '@family-calendar/shared/model';
import { SYNC_LIMITS } from '@family-calendar/shared/sync';
import fc from 'fast-check';
import { bodyOf, startTestServer } from '../../../test';
import { edit, newBlock, newCalendar, newEvent, newFamily, newTask, takeDuty } from '../../../test/family';
import { SyncDevice } from '../../../test/syncDevice';

let server, alex, childId;
before(async () => {
  server = await startTestServer();
  ({ alex, childId } = await newFamily(server));
});
after(() => server.stop());

const SEED = 20_300_304;
const awkward = fc.constantFrom(
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '__proto__',
  "'; --",
  '*',
  -1,
  0,
  0.5,
  1e308,
  2 ** 53,
);
const anything = fc.oneof(awkward, fc.jsonValue({ maxDepth: 2 }));

test('arbitrary bodies and queries get no 500', async () => {
  const parts = ['queueId', 'acknowledged', 'since', 'era', 'householdId', 'changes', 'rows'];
  const body = fc.dictionary(fc.constantFrom(...parts), fc.oneof(anything, fc.array(anything)));
  const property = fc.asyncProperty(body, async (given) => {
    const query = new URLSearchParams(
      Object.entries({ since: 1, ...given }).map(([name, value]) => [
        name,
        JSON.stringify(value).replace(/"/g, ''),
      ]),
    );
    const replies = await Promise.all([
      alex.user.post('/sync', { queueId: 'q', since: 1, changes: [], ...given }),
      alex.user.post('/sync/recover', { rows: [], ...given }),
      alex.user.get(`/sync?${query}`),
    ]);
    for (const { status } of replies) assert.ok(status < 500);
  });
  await fc.assert(property, { seed: SEED, numRuns: 60 });
});

test('real edits with arbitrary values are applied or refused, and never jam the queue', async () => {
  const me = alex.memberId;
  const [calendar, event, task] = [newCalendar(me), newEvent(childId, { location: 'Pool' }), newTask(me)];
  const real = [
    ...[calendar, event, task, newBlock(task.id, me, 0, 1), takeDuty(event.id, { memberId: me })],
    ...[edit('place', 'pool', { name: 'Pool' }), edit('profile', me, { bufferMin: 5 })],
  ];
  await alex.save(...real);
  const plausible = fc.constantFrom(
    null,
    true,
    me,
    childId,
    ...real.map(({ id }) => id),
    'https://example.com/\0',
    'FREQ=DAILY',
    -2208988800000,
    7258118400000,
  );
  const altered = fc.constantFrom(...real).chain(({ entity, id, fields }) => {
    const names = fc.constantFrom('deleted', 'constructor', ...Object.keys(ENTITIES[entity].fields));
    return fc.record({
      entity: fc.constant(entity),
      id: fc.oneof(fc.constant(id), fc.uuid()),
      fields: fc
        .dictionary(names, fc.oneof(awkward, plausible), { maxKeys: 2 })
        .map((other) => ({ ...fields, ...other })),
    });
  });
  const junk = fc.record({
    entity: fc.constantFrom(...ENTITY_NAMES, 'toString'),
    id: anything,
    fields: anything,
  });
  const change = fc.record({
    stamp: fc.oneof({ arbitrary: fc.constant(9e15), weight: 9 }, anything),
    edits: fc.array(fc.oneof({ arbitrary: altered, weight: 9 }, junk, anything), { maxLength: 2 }),
  });
  const changes = fc
    .sample(change, { seed: SEED, numRuns: 1500 })
    .map((given, index) => ({ ...given, seq: index + 1 }));
  let refused = 0;
  for (let handled = 0; handled < changes.length; handled += 100) {
    const push = { queueId: 'fuzz', acknowledged: handled, changes: changes.slice(handled, handled + 100) };
    const reply = await bodyOf(alex.user.post('/sync', push));
    assert.equal(reply.handled, handled + 100);
    refused += reply.refusals.length;
  }
  assert.ok(refused > 100 && refused < 1400);
  assert.deepEqual(
    server.logLines.filter((line) => line.includes('fault')),
    [],
  );
});

test('input past a limit is refused with its cause', async () => {
  const device = await SyncDevice.of(alex.user);
  const many = (count, make) => Array.from({ length: count }, (_, index) => make(index + 1));
  const push = (changes) => alex.user.post('/sync', { queueId: 'limits', changes });
  await push([{ seq: 1, padding: 'x'.repeat(SYNC_LIMITS.bodyBytes) }]).expect(413, /The limit is/);
  await push(many(SYNC_LIMITS.edits + 1, (seq) => ({ seq }))).expect(400, /at most 500/);
  const tooMany = await device.attempt(...many(SYNC_LIMITS.edits + 1, () => newTask(alex.memberId)));
  assert.equal(tooMany.message, 'This change is too large.');
  const tooLong = await device.attempt(newEvent(alex.memberId, { notes: 'x'.repeat(4001) }));
  assert.equal(tooLong.message, 'Keep this to 4000 characters.');

  const deep = '['.repeat(100_000) + ']'.repeat(100_000);
  const send = (path, text) => alex.user.post(path).type('json').send(text);
  const edits = `[{"entity":"task","id":"a","fields":{"limits":${deep}}}]`;
  await send('/sync', `{"queueId":"deep","changes":[{"seq":1,"stamp":1,"edits":${edits}}]}`).expect(
    200,
    /"status":400/,
  );
  await send('/sync/recover', `{"rows":[${deep}]}`).expect(200, { recovered: 0 });
});

test('text comes back as it was typed', async () => {
  const title = `Zoë’s "🎂" <b>\\ '); -- %_ \u2028 $1`;
  const event = newEvent(alex.memberId, { title: `${title}\0` });
  assert.equal(await alex.attempt(event), undefined);
  await alex.save(edit('event', event.id, { notes: 'Read back from the table' }));
  assert.equal(alex.row('event', event.id).title, title);
});
