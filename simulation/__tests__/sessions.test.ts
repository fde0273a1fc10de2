import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, test } from 'node:test';
import { HOUR } from '@family-calendar/shared/time';
import * as z from 'zod';
import { CallError } from '../../mobile/src/api/callError';
import { Handheld, newTask, task } from '../handheld';
import { Stage } from '../stage';

const NOTE = { name: 'note', schema: z.string(), initial: 'none' };

describe('a device and its users', () => {
  let stage, alex, blair, casey, phone;
  before(async () => (stage = await Stage.start()));
  after(() => stage.stop());
  beforeEach(async () => {
    [alex, blair, casey] = (await stage.newFamily()).adults;
    phone = await Handheld.of(stage, casey);
  });

  const refreshes = (...devices) =>
    devices.flatMap(({ sent }) => sent).filter(({ path }) => path === '/auth/refresh');
  const remove = async ({ memberId }) =>
    (await Handheld.of(stage, alex)).save({ entity: 'member', id: memberId, fields: { deleted: true } });

  test('edits queued when a session is refused replay for that user only', async () => {
    phone.isOnline = false;
    await phone.save(newTask('mine', casey));
    await phone.store.values.set(NOTE, 'Casey’s');
    await stage.send({ method: 'POST', path: '/auth/logout', body: JSON.parse(phone.memory.secret) });
    await phone.reconnect();
    await phone.store.syncNow();
    assert.deepEqual([phone.state.status, phone.state.expired, phone.state.view], ['signedOut', true, null]);

    await phone.signIn(blair);
    assert.deepEqual(
      [phone.state.waiting, phone.rows.all('task'), phone.store.values.get(NOTE)],
      [0, [], 'none'],
    );

    await phone.store.signOut();
    await phone.signIn(casey);
    assert.equal(phone.store.values.get(NOTE), 'Casey’s');
    assert.equal((await Handheld.of(stage, alex)).rows.get('task', 'mine').memberId, casey.memberId);
  });

  test('a push that is under way when the user changes is not sent again in the new user’s name', async () => {
    phone.intercept = async ({ method }) => {
      if (method !== 'POST') return undefined;
      phone.intercept = () => undefined;
      await phone.store.adoptSession(await stage.signIn(blair));
      return { status: 401, body: {} };
    };
    await phone.save(newTask('mine', casey));
    assert.equal(phone.sent.filter(({ method }) => method === 'POST').length, 1);
  });

  test('calls that meet an old token together cause one refresh', async () => {
    stage.now += HOUR;
    const call = () =>
      phone.store.api.call({ method: 'GET', path: '/account', reply: z.object({ userId: z.string() }) });
    const [first, second] = await Promise.all([call(), call(), phone.store.syncNow()]);
    assert.deepEqual([first.userId, second.userId, refreshes(phone).length], [casey.userId, casey.userId, 1]);
  });

  test('two tabs that refresh at once, or long after each other, stay signed in', async () => {
    const tab = await new Handheld(stage, phone.memory).launch();
    for (const devices of [[phone, tab], [phone], [phone], [tab], [tab, phone]]) {
      stage.now += HOUR;
      await Promise.all(devices.map((device) => device.reconnect()));
      for (const { state } of devices) assert.deepEqual([state.status, state.online], ['ready', true]);
    }
  });

  for (const [what, answer] of Object.entries({
    'times out': () => Promise.reject(new CallError('timedOut', 'Too slow')),
    'meets a server fault': () => ({
      status: 500,
      body: { error: { code: 'serverFault', message: 'Sorry' } },
    }),
    'is answered by a proxy': () => ({ status: 401, body: '<h1>Hotel Wi-Fi</h1>' }),
  })) {
    test(`a refresh that ${what} leaves the user signed in`, async () => {
      stage.now += HOUR;
      phone.intercept = ({ path }) => (path === '/auth/refresh' ? answer() : undefined);
      await phone.save(newTask('kept', casey));
      await phone.launch();
      assert.deepEqual([phone.state.status, phone.state.waiting], ['ready', 1]);
    });
  }

  test('signing out removes all that the device keeps for the user, and ends the session', async () => {
    const { refreshToken } = JSON.parse(phone.memory.secret);
    const deviceId = phone.store.deviceId();
    phone.isOnline = false;
    await phone.save(newTask('unsent', casey));
    await phone.store.values.set(NOTE, 'Casey’s');
    phone.isOnline = true;
    let loggedOut;
    phone.intercept = (request) => (loggedOut = stage.send(request));
    await phone.store.signOut();
    await loggedOut;
    await phone.launch();
    assert.deepEqual(
      [phone.memory.secret, [...phone.memory.values.values()], phone.memory.disks.size],
      [null, [deviceId], 0],
    );
    assert.equal(
      (await stage.send({ method: 'POST', path: '/auth/refresh', body: { refreshToken } })).status,
      401,
    );
  });

  test('a removed member’s copy goes, and their unsent change never lands in their next household', async () => {
    await phone.save(newTask('old', casey));
    phone.isOnline = false;
    await phone.save(newTask('unsent', casey));
    await remove(casey);
    const { accessToken } = await stage.signIn(casey);
    const body = { name: 'Next', timeZone: 'UTC', country: 'GB', displayName: 'Casey' };
    await stage.send({ method: 'POST', path: '/households', body, accessToken });
    await phone.reconnect();
    await phone.store.syncNow();

    assert.deepEqual([phone.state.view.household.name, phone.rows.all('task')], ['Next', []]);
    assert.deepEqual(
      phone.state.refused.map(({ code, edits }) => [code, edits[0].id]),
      [['leftHousehold', 'unsent']],
    );
    assert.ok(![...phone.memory.disks.values()].some(({ records }) => records.has('task/old')));
  });

  test('leaving ends at onboarding, with nothing left on the device', async () => {
    phone.isOnline = false;
    await phone.save({ entity: 'member', id: casey.memberId, fields: { deleted: true } });
    assert.equal(phone.state.view.me.id, casey.memberId);
    await phone.reconnect();
    await phone.store.syncNow();
    assert.deepEqual(
      [phone.state.status, phone.memory.disks.size, phone.memory.values.size],
      ['needsHousehold', 0, 1],
    );
  });

  test('a refused change is kept with the ones built on it, and can be tried again once the role allows', async () => {
    const organiser = await Handheld.of(stage, alex);
    const household = { entity: 'household', id: phone.state.view.household.id, fields: { name: 'Ours' } };
    phone.isOnline = false;
    await phone.save(household, newTask('party', casey));
    await phone.save(task('party', { title: 'Plan the party' }));
    await phone.save(newTask('apart', casey));
    await phone.reconnect();
    await phone.launch();
    assert.deepEqual(
      phone.rows.all('task').map(({ id }) => id),
      ['apart'],
    );
    assert.deepEqual(
      phone.state.refused.map(({ code, edits }) => [code, edits.length]),
      [['forbidden', 3]],
    );

    await organiser.save({ entity: 'member', id: casey.memberId, fields: { role: 'organiser' } });
    await phone.store.retryRefused(phone.state.refused[0]);
    await phone.store.syncNow();
    await organiser.store.syncNow();
    assert.deepEqual(
      [organiser.state.view.household.name, organiser.rows.get('task', 'party').title],
      ['Ours', 'Plan the party'],
    );
    assert.deepEqual((await phone.launch()).state.refused, []);
  });

  for (const answer of ['discardRefused', 'retryRefused']) {
    test(`${answer} leaves a refusal that joined the card after it was shown`, async () => {
      const household = { entity: 'household', id: phone.state.view.household.id, fields: { name: 'Ours' } };
      let shown;
      phone.isOnline = false;
      await phone.save(household, newTask('party', casey));
      await (await phone.launch()).save(task('party', { title: 'Plan the party' }));
      phone.store.subscribe(() => (shown ??= phone.state.refused[0]));
      await phone.reconnect();
      assert.deepEqual([shown.edits.length, phone.state.refused[0].edits.length], [2, 3]);

      phone.isOnline = false;
      await phone.store[answer](shown);
      assert.deepEqual(
        (await phone.launch()).state.refused.flatMap(({ edits }) => edits),
        [task('party', { title: 'Plan the party' })],
      );
    });
  }

  test('a tab does not acknowledge a refusal that only another tab can store', async () => {
    const rename = (name) => ({ entity: 'household', id: phone.state.view.household.id, fields: { name } });
    phone.isOnline = false;
    await phone.save(rename('First'));
    const tab = await new Handheld(stage, phone.memory).launch();
    await phone.save(rename('Second'));
    phone.intercept = (request) =>
      stage.send(request).then(() => Promise.reject(new CallError('timedOut', 'Lost')));
    await phone.reconnect();
    await tab.reconnect();
    phone.intercept = () => undefined;
    await phone.reconnect();
    await phone.launch();
    assert.deepEqual(
      phone.state.refused.map(({ edits }) => edits[0].fields.name),
      ['First', 'Second'],
    );
  });

  test('a stored device value that its schema refuses reads as the initial one', async () => {
    await phone.store.values.set({ ...NOTE, schema: z.number() }, 7);
    assert.equal((await phone.launch()).store.values.get(NOTE), 'none');
  });
});
