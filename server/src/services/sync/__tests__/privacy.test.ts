import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import * as model from '@family-calendar/shared/model';
import { newAdult, startTestServer } from '../../../test';
import {
  edit,
  hoursAfterTen,
  newBlock,
  newCalendar,
  newEvent,
  newFamily,
  newTask,
} from '../../../test/family';
import { listenForHints } from '../../../test/hintListener';
import { SyncDevice } from '../../../test/syncDevice';
import { closeAccount } from '../../households/erasing';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const WORD = 'Zebrafinch';
const mentions = (value) => new RegExp(WORD, 'i').test(JSON.stringify(value));
const rowsWithWord = (device) =>
  [...device.held.values()]
    .filter(mentions)
    .map(([entity]) => entity)
    .sort();
const newPlace = (name, fields = {}) => edit('place', randomUUID(), { name, ...fields });

/** An event, a task and a calendar, with the word in every text that hangs on them. */
function rowsFullOfWord(memberId, isPrivate) {
  const texts = { title: WORD, location: `${WORD} clinic` };
  const event = newEvent(memberId, { ...texts, notes: WORD, repeat: 'FREQ=WEEKLY', private: isPrivate });
  const task = newTask(memberId, {
    ...texts,
    private: isPrivate,
    limits: [{ kind: 'afterItem', title: WORD }],
  });
  const sharing = isPrivate ? 'busy' : 'details';
  const calendar = newCalendar(memberId, { title: WORD, deviceCalendarId: WORD, sharing });
  const synced = newEvent(memberId, {
    ...texts,
    calendarId: calendar.id,
    sourceKey: WORD,
    listsOccurrences: true,
  });
  const [clinic, pool] = [
    newPlace(texts.location, { driveMin: 20 }),
    newPlace('Pool', { savedByHand: true }),
  ];
  const pair = edit('placePair', model.placePairIdOf(clinic.id, pool.id), {
    placeId: clinic.id,
    otherPlaceId: pool.id,
    minutes: 5,
  });
  const hanging = [event, synced].flatMap(({ id: eventId }) => {
    const checklistItemId = model.checklistItemIdOf(eventId, 0);
    const date = { eventId, occurrenceKey: '2030-03-11' };
    return [
      edit('occurrence', model.occurrenceIdOf(eventId, date.occurrenceKey), {
        ...date,
        title: WORD,
        location: WORD,
      }),
      edit('checklistItem', checklistItemId, { eventId, text: WORD, order: 0 }),
      edit('tick', model.tickIdOf(checklistItemId, '*'), {
        eventId,
        checklistItemId,
        occurrenceKey: '*',
        done: true,
      }),
    ];
  });
  const all = [
    ...[event, task, calendar, synced, clinic, pool, pair, ...hanging],
    newTask(memberId, { title: WORD, parentId: task.id }),
    edit('proposal', randomUUID(), {
      taskId: task.id,
      memberId,
      ...hoursAfterTen(0, 1),
      reason: WORD,
      state: 'offered',
    }),
    edit('profile', memberId, { listeningUrl: `https://example.com/${WORD}`, bufferMin: 30 }),
  ];
  return { all, event, task, calendar, synced, clinic, pair, hanging };
}

test('a private word is in no reply, hint, error, export or log line that another member can get', async () => {
  const { alex, sam, childId } = await newFamily(server);
  const hints = await listenForHints(server, alex.user);
  const { all, event } = rowsFullOfWord(sam.memberId, true);
  await sam.save(...all);
  await sam.save(edit('event', event.id, { attendeeIds: [childId] }));
  assert.equal((await sam.attempt(newEvent(sam.memberId, { title: WORD, drainScore: 9 }))).status, 400);
  assert.ok(mentions(sam.heard));

  for (const { entity, id } of all.filter(mentions)) {
    assert.equal((await alex.attempt({ entity, id, fields: { deleted: true } })).status, 403, entity);
  }
  const childsTask = newTask(childId);
  assert.equal((await alex.attempt(childsTask, newBlock(childsTask.id, childId, -2, -1))).code, 'slotClash');
  const fresh = await SyncDevice.of(alex.user);
  const exported = await alex.user.get('/account/export.json').expect(200);
  await hints.next();
  hints.close();

  assert.deepEqual(new Set(hints.messages), new Set(['changed']));
  assert.equal(mentions([alex.heard, fresh.heard, exported.text, server.logLines]), false);
  const { title, redacted, start, repeat } = alex.row('event', event.id);
  assert.deepEqual([title, redacted, start, repeat], ['Busy', true, event.fields.start, 'FREQ=WEEKLY']);
  assert.equal(alex.row('profile', sam.memberId).bufferMin, 30);
});

test('turning privacy on clears other devices at their next sync, and turning it off fills them again', async () => {
  const { alex, sam } = await newFamily(server);
  const { all, event, task, calendar, pair, hanging } = rowsFullOfWord(sam.memberId, false);
  await sam.save(...all);
  await alex.pull();
  const whileShared = rowsWithWord(alex);
  assert.deepEqual(
    new Set(whileShared),
    new Set(['calendar', 'checklistItem', 'event', 'occurrence', 'place', 'task']),
  );
  const switches = (isPrivate) => [
    edit('event', event.id, { private: isPrivate }),
    edit('task', task.id, { private: isPrivate }),
    edit('calendar', calendar.id, { sharing: isPrivate ? 'busy' : 'details' }),
  ];

  await sam.save(edit('checklistItem', hanging[1].id, { deleted: true }));
  await sam.save(...switches(true));
  assert.equal(mentions(await alex.pull()), false);
  assert.deepEqual(rowsWithWord(alex), []);
  assert.deepEqual([alex.row('placePair', pair.id), alex.row('tick', hanging[2].id)], [undefined, undefined]);
  assert.deepEqual(rowsWithWord(await SyncDevice.of(alex.user)), []);

  await sam.save(...switches(false));
  await alex.pull();
  assert.deepEqual(rowsWithWord(alex), whileShared);
  assert.ok(alex.row('placePair', pair.id));
});

test('an attendee sees a private event and its place, until they are taken off it', async () => {
  const { alex, sam } = await newFamily(server);
  const { all, event } = rowsFullOfWord(sam.memberId, true);
  await sam.save(...all);
  await sam.save(edit('event', event.id, { attendeeIds: [alex.memberId] }));
  await alex.pull();
  assert.deepEqual(rowsWithWord(alex), ['checklistItem', 'event', 'occurrence', 'place']);
  await sam.save(edit('event', event.id, { attendeeIds: [] }));
  await alex.pull();
  assert.deepEqual(rowsWithWord(alex), []);
});

test('a child’s calendar is always visible, and is hidden again when the child becomes an adult', async () => {
  const { alex, sam, childId } = await newFamily(server);
  const calendar = newCalendar(sam.memberId, { title: WORD });
  await sam.save(calendar, newEvent(sam.memberId, { title: WORD, calendarId: calendar.id }));
  await sam.save(
    edit('calendar', calendar.id, { memberId: childId }),
    newTask(childId, { title: WORD, private: true }),
  );
  await alex.pull();
  assert.deepEqual(rowsWithWord(alex), ['calendar', 'event', 'task']);
  const grownUp = await SyncDevice.of(await newAdult(server, alex.user, { forMemberId: childId }));
  await alex.pull();
  assert.deepEqual([rowsWithWord(alex), rowsWithWord(grownUp)], [[], ['calendar', 'event', 'task']]);
});

test('others get a private item’s travel minutes, and get them again when its place changes', async () => {
  const { alex, sam } = await newFamily(server);
  const place = newPlace(WORD, { driveMin: 20, aliases: ['The clinic'] });
  const locations = [` ${WORD.toUpperCase()}`, 'The clinic', 'Elsewhere', 'Home', 'https://example.com/call'];
  const events = locations.map((location) => newEvent(sam.memberId, { location, private: true }));
  await sam.save(...events);
  await sam.save(place);
  const stops = async () => (await alex.pull()) && events.map(({ id }) => alex.row('event', id).hiddenStop);
  const [byName, byAlias, unknown, home, call] = await stops();
  assert.deepEqual(
    [byName.minutes, byAlias, unknown.minutes, home.key, call],
    [20, byName, null, 'home', null],
  );
  assert.notEqual(unknown.key, byName.key);

  await sam.save(edit('place', place.id, { driveMin: 35, parkMin: 5, aliases: [] }));
  const [changed, unlinked] = await stops();
  assert.deepEqual([changed, unlinked.minutes], [{ key: byName.key, minutes: 35, parkMin: 5 }, null]);
});

test('a place is its maker’s alone until something shared is there', async () => {
  const { alex, sam } = await newFamily(server);
  const place = newPlace('Clinic', { aliases: [WORD] });
  const isSeen = async () => (await alex.pull()) && alex.row('place', place.id) !== undefined;
  await sam.save(place);
  await sam.save(newEvent(sam.memberId, { location: 'Clinic', private: true }));
  await alex.save(newEvent(alex.memberId, { location: 'Clinic', private: true }));
  assert.equal(await isSeen(), false);
  assert.ok(!alex.heard.join().includes(place.id));

  const shared = newTask(sam.memberId, { location: 'clinic' });
  await sam.save(shared);
  assert.equal(await isSeen(), true);
  await sam.save(edit('task', shared.id, { location: null }));
  assert.notEqual(sam.row('place', place.id).privateTo, null);
  await sam.save(edit('place', place.id, { savedByHand: true }));
  assert.equal(sam.row('place', place.id).privateTo, null);
});

test('nobody else hears of an arrival or a mute', async () => {
  const { alex, sam } = await newFamily(server);
  const event = newEvent(sam.memberId);
  await sam.save(event);
  await alex.pull();
  const ref = { memberId: sam.memberId, sourceId: event.id, occurrenceKey: '*', part: 'own' };
  await sam.save(
    edit('arrival', model.itemIdOf(ref), { ...ref, itemStart: 1, lateAckAt: 2 }),
    edit('mute', model.muteIdOf(event.id, sam.memberId), { eventId: event.id, memberId: sam.memberId }),
  );
  assert.deepEqual((await alex.pull()).rows, []);
});

test('a removed member’s private items stay private, and a deleted account’s are erased for good', async () => {
  const { alex, sam } = await newFamily(server);
  const kim = await SyncDevice.of(await newAdult(server, alex.user, { displayName: WORD }));
  await sam.save(...rowsFullOfWord(sam.memberId, true).all);
  await kim.save(
    ...rowsFullOfWord(kim.memberId, false).all.filter(({ entity }) => !entity.startsWith('place')),
  );
  await alex.save(edit('member', sam.memberId, { deleted: true }));
  const heldBefore = [...alex.held.values()];
  assert.ok(mentions(heldBefore));

  await closeAccount(server.context, kim.user.userId);
  await alex.user.post('/sync/recover', { rows: heldBefore }).expect(200, { recovered: 0 });
  await alex.pull();
  assert.deepEqual(rowsWithWord(alex), []);
});
