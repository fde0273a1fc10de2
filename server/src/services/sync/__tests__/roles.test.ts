import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import * as model from '@family-calendar/shared/model';
import { newAdult, newOrganiser, startTestServer } from '../../../test';
import {
  edit,
  hoursAfterTen,
  newBlock,
  newCalendar,
  newChild,
  newEvent,
  newFamily,
  newTask,
  takeDuty,
} from '../../../test/family';
import { SyncDevice } from '../../../test/syncDevice';

let server, alex, sam, kim, stranger, removed, childId;
before(async () => {
  server = await startTestServer();
  ({ alex, sam, childId } = await newFamily(server));
  kim = await SyncDevice.of(await newAdult(server, alex.user, { displayName: 'Kim' }));
  stranger = await SyncDevice.of(await newOrganiser(server, { pro: true }));
  removed = await SyncDevice.of(await newAdult(server, alex.user, { displayName: 'Lee' }));
  await alex.save(edit('member', removed.memberId, { deleted: true }));
});
after(() => server.stop());

let turn = 0;
const anotherDate = () => new Date(Date.UTC(2031, 0, ++turn)).toISOString().slice(0, 10);
const under = (parent, make) => [parent, make(parent.id)];
const newPlace = () => edit('place', randomUUID(), { name: randomUUID(), savedByHand: true });
const newItem = (eventId) =>
  edit('checklistItem', model.checklistItemIdOf(eventId, 0), { eventId, text: 'Towel', order: 0 });
const refTo = (memberId, sourceId) => ({ memberId, sourceId, occurrenceKey: '*', part: 'own' });

/**
 * For each entity: who may write it, a sample for a member (parents first), and a change to it.
 * `carers`: the member, and any adult for a child. `self`: the member alone. `adults`: any adult.
 */
const SAMPLES = {
  profile: ['carers', (id) => [edit('profile', id, { bufferMin: ++turn % 60 })], { drainThreshold: 3 }],
  dayPlan: [
    'carers',
    (memberId, _by, date = anotherDate()) => [
      edit('dayPlan', model.dayPlanIdOf(memberId, date), { memberId, date }),
    ],
    { lowEnergy: true },
  ],
  calendar: ['connector', (memberId, by) => [newCalendar(by, { memberId })], { title: 'Renamed' }],
  place: ['adults', () => [newPlace()], { driveMin: 10 }],
  placePair: [
    'adults',
    (_id, _by, a = newPlace(), b = newPlace()) => [
      a,
      b,
      edit('placePair', model.placePairIdOf(a.id, b.id), { placeId: a.id, otherPlaceId: b.id, minutes: 5 }),
    ],
    { minutes: 9 },
  ],
  template: ['adults', () => [edit('template', randomUUID(), { name: 'Trip' })], { items: ['Lunch'] }],
  event: ['carers', (id) => [newEvent(id)], { title: 'Renamed' }],
  occurrence: [
    'carers',
    (id) =>
      under(newEvent(id, { repeat: 'FREQ=YEARLY' }), (eventId) =>
        edit('occurrence', model.occurrenceIdOf(eventId, '2031-03-04'), {
          eventId,
          occurrenceKey: '2031-03-04',
        }),
      ),
    { cancelled: true },
  ],
  duty: [
    'adults',
    () => under(newEvent(childId), (eventId) => takeDuty(eventId, { cover: 'alone' })),
    { ...takeDuty('', { cover: 'nobody', replaces: 'alone' }).fields, eventId: undefined },
  ],
  checklistItem: ['carers', (id) => under(newEvent(id), newItem), { text: 'Cap' }],
  tick: [
    'carers',
    (id, _by, [{ id: eventId, ...event }, item] = under(newEvent(id), newItem)) => [
      { id: eventId, ...event },
      item,
      edit('tick', model.tickIdOf(item.id, '*'), { eventId, checklistItemId: item.id, occurrenceKey: '*' }),
    ],
    { done: true },
  ],
  mute: [
    'self',
    (memberId) =>
      under(newEvent(memberId), (eventId) =>
        edit('mute', model.muteIdOf(eventId, memberId), { eventId, memberId }),
      ),
    { deleted: false },
  ],
  task: ['carers', (id) => [newTask(id)], { title: 'Renamed' }],
  block: [
    'carers',
    (id, _by, from = 48 + 2 * ++turn) => under(newTask(id), (taskId) => newBlock(taskId, id, from, from + 1)),
    { deleted: false },
  ],
  proposal: [
    'self',
    (memberId) =>
      under(newTask(memberId), (taskId) =>
        edit('proposal', randomUUID(), {
          taskId,
          memberId,
          ...hoursAfterTen(0, 1),
          reason: 'Free',
          state: 'offered',
        }),
      ),
    { state: 'dismissed' },
  ],
  tripChoice: [
    'carers',
    (id) =>
      under(newEvent(id), (eventId) =>
        edit('tripChoice', model.itemIdOf(refTo(id, eventId)), refTo(id, eventId)),
      ),
    { minutes: 20 },
  ],
  arrival: [
    'self',
    (id) =>
      under(newEvent(id), (eventId) =>
        edit('arrival', model.itemIdOf(refTo(id, eventId)), { ...refTo(id, eventId), itemStart: 1 }),
      ),
    { arrivedAt: 2 },
  ],
};

test('every entity is in the tests of roles', () => {
  const tested = [...Object.keys(SAMPLES), 'household', 'member', 'entitlement'];
  assert.deepEqual(tested.sort(), [...model.ENTITY_NAMES].sort());
});

for (const [entity, [writers, sampleFor, change]] of Object.entries(SAMPLES)) {
  test(`${entity}: create, change and delete, by each role, for each kind of owner`, async () => {
    for (const [actor, otherAdult] of [
      [alex, sam],
      [sam, alex],
    ]) {
      for (const whose of writers === 'adults' ? ['other'] : ['own', 'child', 'other']) {
        const keeper = { own: actor, child: kim, other: otherAdult }[whose];
        const ownerId = whose === 'child' ? childId : keeper.memberId;
        const isAllowed =
          writers === 'adults' || whose === 'own' || (whose === 'child' && writers === 'carers');
        const expected = isAllowed ? undefined : 403;
        const label = `${actor === alex ? 'organiser' : 'adult'} on ${whose}`;

        const [fresh, existing] = [sampleFor(ownerId, keeper.memberId), sampleFor(ownerId, keeper.memberId)];
        await keeper.save(...fresh.slice(0, -1), ...existing.slice(0, -1));
        assert.equal((await actor.attempt(fresh.at(-1)))?.status, expected, `create: ${label}`);
        // Nobody writes these for a child, so there is none to change.
        if (writers === 'self' && whose === 'child') continue;

        const { id } = existing.at(-1);
        assert.equal(await keeper.attempt(existing.at(-1)), undefined);
        await actor.pull();
        for (const fields of [change, { deleted: true }]) {
          assert.equal(
            (await actor.attempt({ entity, id, fields }))?.status,
            expected,
            `${Object.keys(fields)}: ${label}`,
          );
        }
        await keeper.pull();
        assert.equal(keeper.row(entity, id).deleted, isAllowed, label);
        await keeper.attempt({ entity, id, fields: { deleted: entity !== 'profile' } });
      }
    }
  });

  test(`${entity}: another household and a removed member can neither read nor write it`, async () => {
    const [existing, fresh] = [
      sampleFor(alex.memberId, alex.memberId),
      sampleFor(alex.memberId, alex.memberId),
    ];
    await alex.save(...existing, ...fresh.slice(0, -1));
    const { id } = existing.at(-1);
    for (const attempt of [
      fresh.at(-1),
      { entity, id, fields: change },
      { entity, id, fields: { deleted: true } },
    ]) {
      const makesTheirOwn = attempt === fresh.at(-1) && ['place', 'template'].includes(entity);
      assert.equal((await stranger.attempt(attempt))?.status, makesTheirOwn ? undefined : 400);
      const changes = [{ seq: ++turn, stamp: 1, edits: [attempt] }];
      await removed.user.post('/sync', { queueId: 'q', changes }).expect(403);
    }
    assert.deepEqual((await alex.pull()).rows, []);
    assert.equal(stranger.row(entity, id), undefined);
    await removed.user.get('/sync').expect(403);
  });
}

const codeOf = async (device, ...edits) => (await device.attempt(...edits))?.code ?? 'ok';

test('household: only an organiser changes it, and nobody creates or deletes it here', async () => {
  const id = alex.user.householdId;
  const fields = { name: 'Other', timeZone: 'UTC', country: 'US', region: null, createdAt: 1 };
  assert.equal(await codeOf(alex, edit('household', id, { name: 'Ours' })), 'ok');
  assert.equal(await codeOf(sam, edit('household', id, { name: 'Mine' })), 'forbidden');
  assert.equal(await codeOf(stranger, edit('household', id, fields)), 'forbidden');
  for (const actor of [alex, sam]) {
    assert.equal(await codeOf(actor, edit('household', randomUUID(), fields)), 'forbidden');
    assert.equal(await codeOf(actor, edit('household', id, { deleted: true })), 'forbidden');
  }
  await removed.user.post('/sync/recover', { rows: [] }).expect(403);
  await stranger.user.get('/sync').query({ householdId: id }).expect(403);
});

test('entitlement: nobody but the server writes it', async () => {
  const forever = { isPro: true, planId: 'yearly', expiresAt: null };
  for (const actor of [alex, sam, stranger]) {
    for (const fields of [forever, { deleted: true }]) {
      assert.equal(await codeOf(actor, edit('entitlement', actor.user.userId, fields)), 'forbidden');
    }
  }
});

test('member: any adult adds and edits a child, and only an organiser does the rest', async () => {
  for (const [actor, asOrganiser] of [
    [sam, 'forbidden'],
    [alex, 'ok'],
  ]) {
    const child = newChild();
    assert.equal(await codeOf(actor, child), 'ok');
    assert.equal(
      await codeOf(actor, edit('member', child.id, { displayName: 'Rob', colour: '#F9A825' })),
      'ok',
    );
    assert.equal(await codeOf(actor, edit('member', child.id, { deleted: true })), asOrganiser);
    assert.equal(await codeOf(actor, edit('member', actor.memberId, { label: 'Dad' })), asOrganiser);
    assert.equal(await codeOf(actor, edit('member', kim.memberId, { colour: '#F9A825' })), asOrganiser);
    assert.equal(await codeOf(actor, edit('member', kim.memberId, { role: 'organiser' })), asOrganiser);
    assert.equal(await codeOf(actor, edit('member', kim.memberId, { role: 'adult' })), asOrganiser);
    assert.equal(
      await codeOf(actor, edit('member', randomUUID(), { ...child.fields, role: 'adult' })),
      'forbidden',
    );
    assert.equal(await codeOf(actor, edit('member', childId, { userId: stranger.user.userId })), 'forbidden');
    assert.equal(await codeOf(actor, edit('member', removed.memberId, { deleted: false })), 'forbidden');
  }
  assert.equal(await codeOf(sam, edit('member', sam.memberId, { role: 'organiser' })), 'forbidden');
  assert.equal(await codeOf(sam, edit('member', kim.memberId, { deleted: true })), 'forbidden');
  assert.equal(await codeOf(stranger, edit('member', kim.memberId, { deleted: true })), 'missing');
});

test('the child flag is refused with the reason', async () => {
  const toChild = await alex.attempt(edit('member', sam.memberId, { role: 'child' }));
  assert.equal(toChild.message, 'Sam has a login, so cannot be marked as a child.');
  const toAdult = await alex.attempt(edit('member', childId, { role: 'adult' }));
  assert.equal(toAdult.message, 'Robin becomes an adult by accepting an invite made for them.');
});

test('two organisers who demote each other at once leave one, who cannot step down or leave', async () => {
  const { alex: one, sam: other } = await newFamily(server);
  await one.save(edit('member', other.memberId, { role: 'organiser' }));
  await other.pull();
  const demote = (by, whom) => codeOf(by, edit('member', whom.memberId, { role: 'adult' }));
  const codes = await Promise.all([demote(one, other), demote(other, one)]);
  assert.deepEqual([...codes].sort(), ['forbidden', 'ok']);
  const [last, demoted] = codes[0] === 'ok' ? [one, other] : [other, one];
  assert.equal(await demote(last, last), 'lastOrganiser');
  assert.equal(await codeOf(last, edit('member', last.memberId, { deleted: true })), 'lastOrganiser');

  const handOver = [
    edit('member', last.memberId, { deleted: true }),
    edit('member', demoted.memberId, { role: 'organiser' }),
  ];
  assert.equal(await codeOf(last, ...handOver), 'ok');
  await last.user.get('/sync').expect(403);
});

test('ids are checked: what they point at, what they are built from, and those that never change', async () => {
  const [mine, theirs, elsewhere] = [newEvent(sam.memberId), newTask(alex.memberId), newPlace()];
  await sam.save(mine);
  await alex.save(theirs);
  await stranger.save(elsewhere);
  const change = (fields) => codeOf(sam, edit('event', mine.id, fields));
  assert.equal(await change({ memberId: alex.memberId }), 'forbidden');
  assert.equal(await change({ attendeeIds: [stranger.memberId] }), 'missing');
  assert.equal(await change({ placeId: elsewhere.id }), 'missing');
  assert.equal(await change({ redacted: true }), 'forbidden');
  assert.equal(await change({ hiddenStop: { key: 'x', minutes: 1 } }), 'forbidden');
  assert.equal(await change({ repeat: 'FREQ=SECONDLY' }), 'invalid');
  assert.equal(await codeOf(sam, newTask(sam.memberId, { parentId: theirs.id })), 'forbidden');
  assert.equal(await codeOf(sam, newBlock(theirs.id, sam.memberId, 0, 1)), 'forbidden');
  assert.equal(await codeOf(sam, newTask(removed.memberId)), 'missing');
  assert.equal(await codeOf(sam, { ...newItem(mine.id), id: `${theirs.id}|0` }), 'invalid');
});
