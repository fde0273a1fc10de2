import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { newAdult, startTestServer } from '../../../test';
import { edit, newBlock, newEvent, newFamily, newTask, takeDuty } from '../../../test/family';
import { SyncDevice } from '../../../test/syncDevice';

let server, alex, sam, kim, childId;
before(async () => {
  server = await startTestServer();
  ({ alex, sam, childId } = await newFamily(server));
  kim = await SyncDevice.of(await newAdult(server, alex.user, { displayName: 'Kim' }));
});
after(() => server.stop());

/** As the app would send it, from what the device holds now. */
async function tryTo(device, ...edits) {
  await device.pull();
  device.queue(edits);
  return (await device.push())[0]?.code ?? 'ok';
}

async function club() {
  const event = newEvent(childId, { location: 'Pool', repeat: 'FREQ=WEEKLY' });
  await alex.save(event);
  return event.id;
}

const ask = (eventId, by, whom) =>
  takeDuty(eventId, { memberId: whom.memberId, state: 'asked', askedBy: by.memberId, askedAt: 7 });

test('a task is given in the giver’s own name, and is then the other adult’s to schedule or decline', async () => {
  assert.equal(await tryTo(alex, newTask(sam.memberId, { givenBy: kim.memberId })), 'forbidden');
  const task = newTask(sam.memberId, { givenBy: alex.memberId });
  const step = newTask(sam.memberId, { givenBy: alex.memberId, parentId: task.id });
  await alex.save(step, task);
  assert.equal(await tryTo(alex, newBlock(task.id, sam.memberId, 0, 1)), 'forbidden');
  assert.equal(await tryTo(alex, edit('task', task.id, { doneAt: 1 })), 'forbidden');
  assert.equal(await tryTo(kim, edit('task', task.id, { memberId: kim.memberId })), 'forbidden');

  const both = (fields) => [task, step].map(({ id }) => edit('task', id, fields));
  const declined = { memberId: alex.memberId, givenBy: null, declinedBy: sam.memberId };
  assert.equal(await tryTo(sam, ...both({ ...declined, memberId: kim.memberId })), 'forbidden');
  await sam.save(...both(declined));
  await sam.save(...both({ memberId: sam.memberId, givenBy: alex.memberId, declinedBy: null }));
  const block = newBlock(step.id, sam.memberId, 0, 1);
  await sam.save(block);
  await alex.save(
    edit('block', block.id, { deleted: true }),
    ...both({ memberId: alex.memberId, givenBy: null }),
  );
});

test('only the adult who is asked sees, accepts or declines a duty', async () => {
  const eventId = await club();
  assert.equal(await tryTo(alex, takeDuty(eventId, { memberId: sam.memberId })), 'forbidden');
  assert.equal(await tryTo(alex, ask(eventId, kim, sam)), 'forbidden');
  assert.equal(await tryTo(alex, ask(eventId, alex, { memberId: childId })), 'forbidden');
  const { id } = ask(eventId, alex, sam);
  await alex.save(ask(eventId, alex, sam));
  for (const fields of [{ seenAsk: 7 }, { state: 'agreed' }, { state: 'declined' }]) {
    for (const device of [alex, kim])
      assert.equal(await tryTo(device, edit('duty', id, fields)), 'forbidden');
    await sam.save(edit('duty', id, fields));
  }
  assert.equal(sam.row('duty', id).state, 'declined');
});

test('the second of two offline claims is refused, and names the holder', async () => {
  const eventId = await club();
  await Promise.all([sam.pull(), kim.pull()]);
  const claim = takeDuty(eventId, { memberId: sam.memberId });
  sam.queue([claim]);
  kim.queue([takeDuty(eventId, { memberId: kim.memberId })]);
  assert.deepEqual(await sam.push(), []);
  const [{ status, message }] = await kim.push();
  assert.deepEqual([status, message], [409, 'Sam is already doing this.']);
  assert.equal(kim.row('duty', claim.id).memberId, sam.memberId);
  await kim.save(takeDuty(eventId, { memberId: kim.memberId }));
});

test('accepting offline is refused when the asker has taken the duty back', async () => {
  const eventId = await club();
  await alex.save(takeDuty(eventId, { memberId: alex.memberId }));
  await alex.save(ask(eventId, alex, sam));
  await sam.pull();
  sam.queue([edit('duty', ask(eventId, alex, sam).id, { state: 'agreed' })]);
  await alex.save(takeDuty(eventId, { memberId: alex.memberId }));
  assert.equal((await sam.push())[0].code, 'dutyTaken');
});

test('only whoever took a duty over can put back its holder’s agreement', async () => {
  const eventId = await club();
  const agreed = takeDuty(eventId, { memberId: sam.memberId });
  await sam.save(agreed);
  await alex.save(takeDuty(eventId, { memberId: alex.memberId }));
  assert.equal(await tryTo(kim, agreed), 'forbidden');
  await alex.save(agreed);
  await alex.save(edit('duty', agreed.id, { deleted: true }));
  await alex.save(edit('duty', agreed.id, { deleted: false }));
  assert.equal(alex.row('duty', agreed.id).memberId, sam.memberId);
});

test('an agreed duty is carried over when its series is split, and at no other time', async () => {
  const eventId = await club();
  await sam.save(takeDuty(eventId, { memberId: sam.memberId }));
  const later = newEvent(childId, { location: 'Pool', repeat: 'FREQ=WEEKLY' });
  const copy = takeDuty(later.id, { memberId: sam.memberId });
  const ending = edit('event', eventId, { repeat: 'FREQ=WEEKLY;COUNT=2' });
  assert.equal(await tryTo(alex, later, copy), 'forbidden');
  assert.equal(await tryTo(alex, ending, later, takeDuty(later.id, { memberId: kim.memberId })), 'forbidden');
  await alex.save(ending, later, copy);
});

test('a series can be split after the adult who held its duty has been removed', async () => {
  const eventId = await club();
  const lee = await SyncDevice.of(await newAdult(server, alex.user, { displayName: 'Lee' }));
  await lee.save(takeDuty(eventId, { memberId: lee.memberId }));
  await alex.save(edit('member', lee.memberId, { deleted: true }));
  const earlier = newEvent(childId);
  const copy = takeDuty(earlier.id, { memberId: lee.memberId });
  assert.equal(await tryTo(alex, edit('event', eventId, { title: 'Diving' }), earlier, copy), 'ok');
  assert.equal(await tryTo(sam, takeDuty(eventId, { memberId: sam.memberId })), 'ok');
});
