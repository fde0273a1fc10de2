import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ENTITY_NAMES, rowWithDefaults } from '../../model';
import { DAY } from '../../time';
import {
  NEW_CLOCK,
  SYNC_LIMITS,
  decodeRow,
  hearServer,
  inBatches,
  mergeCopies,
  mergeEdit,
  nextPush,
  packFields,
  packStamps,
  prepareEdits,
  shapeOf,
  stampAt,
  tickClock,
  unpackRow,
} from '..';

const NOW = Date.parse('2030-03-04T10:00Z');
const REQUIRED = { memberId: 'me', title: 'Call', deadline: '2030-03-08', createdAt: 1 };
const task = rowWithDefaults('task', 't', REQUIRED);
const taskEdit = (fields) => ({ entity: 'task', id: 't', fields });
const prepare = (stored, ...fields) => prepareEdits(() => stored, fields.map(taskEdit));

test('stamps rise when the device’s clock falls, and follow the server’s time once it is heard', () => {
  const first = tickClock(NEW_CLOCK, NOW + 3 * DAY);
  const second = tickClock(first, NOW);
  assert.equal(second.last, first.last + 1);
  for (const error of [3 * DAY, -3 * DAY]) {
    const heard = hearServer(second, { now: NOW, latestStamp: stampAt(NOW - 5) }, NOW + error);
    assert.equal(tickClock(heard, NOW + error + 1000).last, stampAt(NOW + 1000));
  }
});

const someEdits = fc.array(
  fc.oneof(
    fc.record({ title: fc.constantFrom('A', 'B') }),
    fc.record({ estimateMin: fc.constantFrom(30, 45), deleted: fc.boolean() }),
    fc.record({ deadline: fc.constantFrom('2030-01-01', '2030-02-02'), dueTime: fc.constantFrom(null, 600) }),
  ),
  { maxLength: 8 },
);
const stampedFrom = (edits) => edits.map((fields, index) => ({ fields, stamp: index + 2 }));
const afterAll = (stamped) =>
  stamped.reduce(
    (row, { fields, stamp }) => mergeEdit(row, taskEdit(fields), stamp),
    mergeEdit(undefined, taskEdit(REQUIRED), 1),
  );

test('the order in which edits arrive makes no difference, nor does merging two partial copies', () => {
  const shuffled = someEdits
    .map(stampedFrom)
    .chain((inOrder) =>
      fc.tuple(fc.constant(inOrder), fc.shuffledSubarray(inOrder, { minLength: inOrder.length })),
    );
  const property = fc.property(shuffled, ([inOrder, arrived]) => {
    const expected = afterAll(inOrder);
    assert.deepEqual(afterAll(arrived), expected);
    assert.deepEqual(
      mergeCopies('task', afterAll(arrived.slice(0, 3)), afterAll(arrived.slice(3))),
      expected,
    );
  });
  fc.assert(property, { seed: 1 });
});

test('a row and its stamps survive the wire', () => {
  const property = fc.property(someEdits, (edits) => {
    const { row, stamps } = afterAll(stampedFrom(edits));
    const fields = packFields('task', row);
    const wire = JSON.parse(
      JSON.stringify(['task', 't', fields, packStamps('task', fields, stamps), 'seal']),
    );
    const unpacked = unpackRow('task', wire);
    assert.deepEqual(decodeRow(wire).row, row);
    assert.deepEqual(
      Object.fromEntries(Object.entries(unpacked.stamps).filter(([, stamp]) => stamp > 0)),
      stamps,
    );
  });
  fc.assert(property, { seed: 1 });
  assert.equal(decodeRow(['fromANewerVersion', 'id', {}]), null);
});

test('a save queues only what changed, with the rest of its group', () => {
  assert.deepEqual(prepare(task, { ...task, title: ' Call ' }), { edits: [] });
  assert.deepEqual(prepare(task, { ...task, dueTime: 600 }, { errand: true }).edits, [
    taskEdit({ deadline: '2030-03-08', dueTime: 600, errand: true }),
  ]);
});

test('a save that could never be accepted is stopped, with its field', () => {
  assert.equal(prepare(task, { estimateMin: 4 }).problem.field, 'estimateMin');
  assert.equal(prepare(undefined, { title: 'Call' }).problem.field, 'memberId');
});

test('a whole row starts a deleted one afresh, undo brings it back, and a small edit does neither', () => {
  const deleted = { ...task, deleted: true, errand: true };
  assert.deepEqual(prepare(deleted, REQUIRED).edits, [taskEdit({ deleted: false, errand: false })]);
  assert.deepEqual(prepare(deleted, { deleted: false }).edits, [taskEdit({ deleted: false })]);
  assert.deepEqual(prepare(deleted, { title: 'Write' }).edits, [taskEdit({ title: 'Write' })]);
});

test('every push fits the server’s limits, whatever the text', () => {
  for (const title of ['a', '語'.repeat(4000)]) {
    const edits = Array.from({ length: 1200 }, () => taskEdit({ title }));
    const queue = inBatches(edits).map((batch, index) => ({ seq: index + 1, stamp: 1, edits: batch }));
    assert.equal(queue.flatMap((change) => change.edits).length, edits.length);
    const push = nextPush(queue);
    assert.ok(push.length > 0 && push.flatMap((change) => change.edits).length <= SYNC_LIMITS.edits);
    assert.ok(Buffer.byteLength(JSON.stringify(push)) < SYNC_LIMITS.bodyBytes);
  }
});

test('a redacted row has every field that a whole one needs', () => {
  for (const entity of ENTITY_NAMES) {
    const { declaration, required } = shapeOf(entity);
    if (!declaration.othersSee) continue;
    const given = [...declaration.othersSee, ...Object.keys(declaration.standIns ?? {})];
    assert.deepEqual(
      required.filter((field) => !given.includes(field)),
      [],
      entity,
    );
  }
});
