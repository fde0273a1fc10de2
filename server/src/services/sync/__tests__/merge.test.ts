import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { timed } from '@family-calendar/shared/model';
import { stampAt } from '@family-calendar/shared/sync';
import { DAY, HOUR, MINUTE } from '@family-calendar/shared/time';
import { bodyOf, newOrganiser, startTestServer } from '../../../test';
import { edit, hoursAfterTen, newBlock, newCalendar, newEvent, newTask } from '../../../test/family';
import { SyncDevice } from '../../../test/syncDevice';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

/** Two devices of one member, which both hold the rows. The rows were made a day ago. */
async function twoDevices(rowsOf = (_memberId) => []) {
  const a = await SyncDevice.of(await newOrganiser(server, { pro: true }));
  const rows = rowsOf(a.memberId);
  a.queue(rows, Date.now() - DAY);
  assert.deepEqual(await a.push(), []);
  return { a, b: await SyncDevice.of(a.user), me: a.memberId, ids: rows.map(({ id }) => id) };
}

const hoursAgo = (hours) => Date.now() - hours * HOUR;

test('the last edit of each field wins, not the last upload', async () => {
  const { a, b, ids } = await twoDevices((me) => [newTask(me)]);
  a.queue([edit('task', ids[0], { title: 'From A', estimateMin: 45 })], hoursAgo(2));
  b.queue([edit('task', ids[0], { title: 'From B' })], hoursAgo(1));
  await b.push();
  assert.deepEqual(await a.push(), []);
  await b.pull();
  for (const device of [a, b]) {
    const { title, estimateMin } = device.row('task', ids[0]);
    assert.deepEqual({ title, estimateMin }, { title: 'From B', estimateMin: 45 });
  }
});

test('an event that one device moves while another shortens it never ends before it starts', async () => {
  const { a, b, ids } = await twoDevices((me) => [newEvent(me, timed(hoursAfterTen(0, 2)))]);
  a.queue([edit('event', ids[0], hoursAfterTen(5, 7))], hoursAgo(2));
  b.queue([edit('event', ids[0], { end: hoursAfterTen(0, 1).end })], hoursAgo(1));
  await b.push();
  await a.push();
  const { start, end } = a.row('event', ids[0]);
  assert.deepEqual({ start, end }, hoursAfterTen(0, 1));
  assert.equal((await a.attempt(edit('event', ids[0], { end: start + MINUTE }))).status, 400);
});

test('a task done offline stays done when its deadline is changed elsewhere', async () => {
  const { a, b, ids } = await twoDevices((me) => [newTask(me)]);
  a.queue([edit('task', ids[0], { doneAt: 5 })], hoursAgo(2));
  await b.save(edit('task', ids[0], { ...b.row('task', ids[0]), deadline: '2030-04-01' }));
  await a.push();
  assert.deepEqual([a.row('task', ids[0]).doneAt, a.row('task', ids[0]).deadline], [5, '2030-04-01']);
});

test('two devices that each create the same row keep what each set', async () => {
  const { a, b, me } = await twoDevices();
  a.queue([edit('profile', me, { bufferMin: 5, drainThreshold: 6 })], hoursAgo(2));
  await b.save(edit('profile', me, { bufferMin: 15, drainThreshold: 9 }));
  await a.push();
  assert.deepEqual([a.row('profile', me).bufferMin, a.row('profile', me).drainThreshold], [5, 9]);
});

test('a clock that is days ahead locks no field, and its own changes keep their order', async () => {
  const { a, b, ids } = await twoDevices((me) => [newTask(me)]);
  a.queue([edit('task', ids[0], { title: 'First' })], Date.now() + 9 * DAY);
  a.queue([edit('task', ids[0], { title: 'Second' })], Date.now() - HOUR);
  await a.push();
  assert.equal(a.row('task', ids[0]).title, 'Second');
  await b.save(edit('task', ids[0], { title: 'Third' }));
  assert.equal(b.row('task', ids[0]).title, 'Third');
  assert.ok((await b.pull()).latestStamp < stampAt(Date.now() + MINUTE));
});

test('an edit does not bring a deleted row back, and undo brings it back with that edit', async () => {
  const { a, b, ids } = await twoDevices((me) => [newEvent(me, { notes: 'Goggles' })]);
  await a.save(edit('event', ids[0], { deleted: true }));
  b.queue([edit('event', ids[0], { title: 'Diving' })]);
  await b.push();
  assert.equal(b.row('event', ids[0]).deleted, true);
  await a.save(edit('event', ids[0], { deleted: false }));
  const { deleted, title, notes } = a.row('event', ids[0]);
  assert.deepEqual({ deleted, title, notes }, { deleted: false, title: 'Diving', notes: 'Goggles' });
});

test('a calendar’s events go with it, and only those come back with it', async () => {
  const { a, me, ids } = await twoDevices((memberId) => [newCalendar(memberId)]);
  const [kept, cancelled] = [1, 2].map(() => newEvent(me, { calendarId: ids[0] }));
  await a.save(kept, cancelled);
  await a.save(edit('event', cancelled.id, { deleted: true }));
  await a.save(edit('calendar', ids[0], { deleted: true }));
  assert.equal(a.row('event', kept.id).deleted, true);
  await a.save(edit('calendar', ids[0], { deleted: false }));
  assert.deepEqual([a.row('event', kept.id).deleted, a.row('event', cancelled.id).deleted], [false, true]);
});

test('a push is applied once, and its refusals are repeated until they are acknowledged', async () => {
  const { a, b, me } = await twoDevices();
  const task = newTask(me);
  const stamp = stampAt(Date.now() + DAY);
  const changes = [[task], [newTask(me, { title: ' ' })]].map((edits, index) => ({
    seq: index + 1,
    stamp,
    edits,
  }));
  const send = (acknowledged) =>
    bodyOf(a.user.post('/sync', { queueId: 'lost-replies', acknowledged, changes }));
  const [first, twin] = await Promise.all([send(0), send(0)]);
  const refusal = { seq: 2, status: 400, code: 'invalid', message: 'Add a title.', editIndexes: null };
  for (const { handled, refusals } of [first, twin]) assert.deepEqual([handled, refusals], [2, [refusal]]);

  await b.save(edit('task', task.id, { title: 'Later' }));
  assert.deepEqual((await send(0)).refusals, [refusal]);
  assert.deepEqual((await send(2)).refusals, []);
  await b.pull();
  assert.equal(b.row('task', task.id).title, 'Later');
});

test('a refused change leaves nothing behind, its dependants are refused, and the queue moves on', async () => {
  const { a, me } = await twoDevices();
  const [task, fine] = [newTask(me), newTask(me)];
  a.queueRaw([task, newEvent('nobody')]);
  a.queueRaw([edit('task', task.id, { estimateMin: 20 })]);
  a.queueRaw([newBlock(task.id, me, 0, 1)]);
  a.queueRaw([fine]);
  assert.deepEqual(
    (await a.push()).map(({ code }) => code),
    ['missing', 'missing', 'missing'],
  );
  assert.deepEqual([a.row('task', task.id), a.row('task', fine.id).id], [undefined, fine.id]);
});

test('of two overlapping slots accepted offline one stands, and the other’s task is kept', async () => {
  const { a, b, me } = await twoDevices();
  const [first, second, third] = [newTask(me), newTask(me), newTask(me)];
  const [clashing, free] = [newBlock(second.id, me, 0.5, 1.5), newBlock(third.id, me, 3, 4)];
  a.queue([first, newBlock(first.id, me, 0, 1)]);
  b.queue([second, clashing, third, free]);
  assert.deepEqual(await a.push(), []);
  const [{ status, code, editIndexes }, ...rest] = await b.push();
  assert.deepEqual([status, code, editIndexes, rest], [409, 'slotClash', [1], []]);
  assert.deepEqual([b.row('block', clashing.id), b.row('block', free.id).id], [undefined, free.id]);
  assert.ok(b.row('task', second.id));
});

test('a moved block is checked against a series’ dates and trips, and two blocks may swap', async () => {
  const weekly = { ...timed(hoursAfterTen(4 - 24 * 70, 5 - 24 * 70)), repeat: 'FREQ=WEEKLY' };
  const { a, me, ids } = await twoDevices((memberId) => [
    newTask(memberId),
    newTask(memberId),
    newEvent(memberId, { ...weekly, location: 'Pool', travelMin: 60 }),
  ]);
  const [one, other] = [newBlock(ids[0], me, -2, -1), newBlock(ids[1], me, 0, 1)];
  await a.save(one, other);
  const move = (block, from, to) =>
    edit('block', block.id, { ...hoursAfterTen(from, to), acceptedAt: Date.now() });
  assert.match((await a.attempt(move(one, 4, 5))).message, /taken by something else/);
  assert.match((await a.attempt(move(one, 3, 3.5))).message, /needed for travel/);
  assert.equal(await a.attempt(move(one, 0, 1), move(other, -2, -1)), undefined);
});

test('a block is checked against the trip home from a stay that began days before', async () => {
  const { a, me, ids } = await twoDevices((memberId) => [
    newTask(memberId),
    // It opens the visit, so the trip home takes its minutes.
    newEvent(memberId, { location: 'Camp', travelMin: 120, ...timed(hoursAfterTen(-241, -240)) }),
    newEvent(memberId, { location: 'Camp', ...timed(hoursAfterTen(-240, 0)) }),
  ]);
  assert.match((await a.attempt(newBlock(ids[0], me, 1, 2))).message, /needed for travel/);
  assert.equal(await a.attempt(newBlock(ids[0], me, 2, 3)), undefined);
});

test('undo may put a block back where an event has since landed', async () => {
  const { a, me, ids } = await twoDevices((memberId) => [newTask(memberId)]);
  const block = newBlock(ids[0], me, 0, 1);
  await a.save(block);
  await a.save(newEvent(me, timed(hoursAfterTen(0, 1))));
  await a.save(edit('block', block.id, { ...hoursAfterTen(3, 4), acceptedAt: Date.now() + 1 }));
  await a.save(block);
  assert.equal(a.row('block', block.id).start, hoursAfterTen(0, 1).start);
});
