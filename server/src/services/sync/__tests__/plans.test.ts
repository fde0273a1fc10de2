import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { checklistItemIdOf } from '@family-calendar/shared/model';
import { DAY, MINUTE } from '@family-calendar/shared/time';
import { startTestServer } from '../../../test';
import { edit, newBlock, newCalendar, newEvent, newFamily, newTask, takeDuty } from '../../../test/family';
import { endPro } from '../../billing';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const codeOf = async (device, ...edits) => (await device.attempt(...edits))?.code ?? 'ok';

async function downgrade(organiser, ...others) {
  await endPro(server.context, organiser.user);
  server.skip(MINUTE);
  for (const device of [organiser, ...others]) await device.pull();
}

test('the free plan has events, tasks and one calendar for each adult, and no Pro feature', async () => {
  const { alex, sam, childId } = await newFamily(server, { pro: false });
  const [event, task, first] = [newEvent(childId), newTask(alex.memberId), newCalendar(alex.memberId)];
  await alex.save(event, task, newBlock(task.id, alex.memberId, 0, 1), first);
  await sam.save(newCalendar(sam.memberId));
  const gated = [
    newCalendar(alex.memberId),
    newTask(alex.memberId, { parentId: task.id }),
    takeDuty(event.id, { memberId: alex.memberId }),
    edit('place', randomUUID(), { name: 'Pool' }),
    edit('template', randomUUID(), { name: 'Trip' }),
    edit('checklistItem', checklistItemIdOf(event.id, 0), { eventId: event.id, text: 'Towel', order: 0 }),
  ];
  for (const attempt of gated) assert.equal(await codeOf(alex, attempt), 'needsPro', attempt.entity);
  await alex.save(edit('calendar', first.id, { deleted: true }), newCalendar(alex.memberId));
  assert.equal(await codeOf(alex, edit('calendar', first.id, { deleted: false })), 'needsPro');
});

test('only the adult who connected a calendar imports for it, and what is ours stays editable', async () => {
  const { alex, sam, childId } = await newFamily(server);
  const calendar = newCalendar(alex.memberId, { memberId: childId });
  const event = newEvent(childId, { calendarId: calendar.id });
  await alex.save(calendar, event);
  assert.equal(await codeOf(sam, newEvent(childId, { calendarId: calendar.id })), 'forbidden');
  for (const fields of [{ title: 'Other' }, { location: 'Other' }, { deleted: true }, { calendarId: null }]) {
    assert.equal(await codeOf(sam, edit('event', event.id, fields)), 'forbidden');
  }
  await sam.save(
    edit('event', event.id, { drainScore: 3, travelMin: 25 }),
    edit('calendar', calendar.id, { noTravel: true }),
  );
  assert.equal(await codeOf(alex, edit('calendar', calendar.id, { memberId: sam.memberId })), 'forbidden');

  await sam.save(edit('calendar', calendar.id, { connectedBy: sam.memberId, deviceId: 'other-phone' }));
  await sam.save(edit('event', event.id, { title: 'Imported by Sam' }));
  assert.equal(await codeOf(alex, edit('event', event.id, { title: 'Imported by Alex' })), 'forbidden');
});

test('after a downgrade nothing is deleted, only the oldest calendar syncs, and an ask can be answered', async () => {
  const { alex, sam, childId } = await newFamily(server);
  const calendars = [1, 2].map((createdAt) => newCalendar(alex.memberId, { createdAt }));
  const [older, newer] = calendars.map(({ id }) => newEvent(alex.memberId, { calendarId: id }));
  const club = newEvent(childId);
  const duty = takeDuty(club.id, { memberId: sam.memberId, state: 'asked', askedBy: alex.memberId });
  await alex.save(...calendars, older, newer, club, duty);
  await downgrade(alex, sam);

  assert.equal(await codeOf(alex, edit('event', older.id, { title: 'Updated' })), 'ok');
  assert.equal(await codeOf(alex, edit('event', newer.id, { title: 'Updated' })), 'needsPro');
  assert.equal(await codeOf(alex, edit('event', newer.id, { drainScore: 2 })), 'ok');
  assert.equal(await codeOf(alex, edit('calendar', calendars[1].id, { createdAt: 0 })), 'forbidden');
  await sam.save(edit('duty', duty.id, { state: 'agreed' }));
  assert.deepEqual(
    [...alex.held.values()].filter(([, , fields]) => fields.deleted),
    [],
  );
});

test('work done offline under Pro is taken after Pro has been ended, or has expired', async () => {
  const place = () => edit('place', randomUUID(), { name: 'Pool' });
  const { alex } = await newFamily(server);
  alex.queue([place()], server.context.clock() - MINUTE);
  await downgrade(alex);
  assert.deepEqual(await alex.push(), []);
  assert.equal(await codeOf(alex, place()), 'needsPro');

  const { alex: lapsed } = await newFamily(server);
  lapsed.queue([place()], server.context.clock() + 360 * DAY);
  for (let quarter = 0; quarter < 4; quarter++) {
    server.skip(95 * DAY);
    await lapsed.user.refresh();
  }
  assert.deepEqual(await lapsed.push(), []);
  assert.equal(await codeOf(lapsed, place()), 'needsPro');
});
