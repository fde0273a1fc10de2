import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, test } from 'node:test';
import { HINTS_REFUSED, tokenInLink } from '@family-calendar/shared/protocol';
import { DAY, MINUTE } from '@family-calendar/shared/time';
import { bodyOf, callerWith, newAdult, newOrganiser, refusalOf, startTestServer, userWith } from '../../test';
import { edit, newEvent } from '../../test/family';
import { openHints } from '../../test/hintListener';
import { rowsOf, saveEdits } from '../../test/householdData';

const server = await startTestServer();
const anyone = callerWith(server);
after(() => server.stop());

async function useLink({ email }, held = {}) {
  await anyone.post('/auth/magic', { email }).expect(200);
  const token = tokenInLink(server.mails.at(-1).text);
  return userWith(server, await bodyOf(anyone.post('/auth/magic', { token, ...held })));
}

const answer = (user, madeByMe) => bodyOf(user.post('/account/maker', { madeByMe }));
const rolesSeenBy = async (user) =>
  Object.fromEntries((await rowsOf(user)).member.map(({ displayName, role }) => [displayName, role]));

async function household(options) {
  const maker = await newOrganiser(server, options);
  return { maker, second: await newAdult(server, maker) };
}

test('until it is answered, no route but the question serves the account, on any device or day', async () => {
  const { maker, second } = await household({ pro: true });
  const first = await useLink(maker);
  await maker.get('/account').expect(401);
  server.skip(30 * DAY);
  await Promise.all([first.refresh(), second.refresh()]);
  const later = await useLink(maker, { refreshToken: first.session.refreshToken });

  const { paths } = await bodyOf(anyone.get('/openapi.json'));
  for (const owner of [first, later]) {
    const account = await bodyOf(owner.get('/account'));
    assert.deepEqual(account, owner.session.account);
    assert.deepEqual([account.membership, Object.keys(account.makerUnknown)], [null, ['madeAt']]);
    const served = [];
    for (const [path, methods] of Object.entries(paths)) {
      for (const [method, { security }] of Object.entries(methods)) {
        const call = () => owner[method](path.replace('{id}', maker.householdId));
        if (security.length > 0 && (await refusalOf(call())) !== '403 answerFirst')
          served.push(`${method} ${path}`);
      }
    }
    assert.deepEqual(served, ['get /account', 'post /account/maker']);
  }
  assert.equal(await (await openHints(server, later.session.accessToken)).closed, HINTS_REFUSED);
  assert.equal(await refusalOf(later.post('/account/maker', {})), '400 invalid madeByMe');
  await second.get('/sync').expect(200);
});

test('yes keeps everything, and a later no changes nothing', async () => {
  const { maker } = await household({ pro: true });
  await saveEdits(maker, [newEvent(maker.memberId, { private: true })]);
  const before = await rowsOf(maker);
  const owner = await useLink(maker);
  for (const madeByMe of [true, false])
    assert.deepEqual(await answer(owner, madeByMe), maker.session.account);
  assert.deepEqual(await rowsOf(owner), before);
  assert.deepEqual((await useLink(maker)).session.account, maker.session.account);
});

test('no gives a new, empty account on every device, and can be repeated or raced', async () => {
  const { maker } = await household({ pro: true });
  const [phone, tablet] = [await useLink(maker), await useLink(maker)];
  const [account, raced] = await Promise.all([answer(phone, false), answer(tablet, false)]);
  assert.notEqual(account.userId, maker.userId);
  assert.deepEqual(account, { userId: account.userId, email: maker.email, membership: null });
  assert.deepEqual(
    [raced, await answer(phone, false), await answer(tablet, true)],
    [account, account, account],
  );
  assert.equal(await refusalOf(phone.get('/sync')), '403 noHousehold');
  assert.equal((await bodyOf(phone.get('/billing/entitlement'))).isPro, false);
  assert.deepEqual((await bodyOf(phone.get('/account/export.json'))).rows, {});
  assert.deepEqual((await useLink(maker)).session.account, account);
});

test('after no the others keep their items and Pro, and the longest-standing adult organises', async () => {
  const { maker, second } = await household({ pro: true });
  server.skip(MINUTE);
  await newAdult(server, maker, { displayName: 'Jo' });
  const childId = randomUUID();
  const child = { displayName: 'Kit', colour: '#1976D2', role: 'child', createdAt: 0 };
  await saveEdits(maker, [edit('member', childId, child), newEvent(childId)]);
  await saveEdits(second, [newEvent(second.memberId)]);
  const { event } = await rowsOf(second);
  const paid = await bodyOf(maker.get('/billing/entitlement'));

  await answer(await useLink(maker), false);
  assert.deepEqual(await rolesSeenBy(second), { Sam: 'organiser', Jo: 'adult', Kit: 'child' });
  assert.deepEqual((await rowsOf(second)).event, event);
  assert.deepEqual(await bodyOf(second.get('/billing/entitlement')), paid);
  await second.post('/ai/parse', { text: 'Call the dentist' }).expect(200);
});

test('someone whose address was used to join a household is asked too, and its organiser stays', async () => {
  const { maker, second } = await household({ pro: true });
  const paid = await bodyOf(maker.get('/billing/entitlement'));
  assert.equal((await answer(await useLink(second), false)).membership, null);
  assert.deepEqual(await rolesSeenBy(maker), { Alex: 'organiser' });
  assert.deepEqual(await bodyOf(maker.get('/billing/entitlement')), paid);
});

test('no also works once the others have left, or have removed the account', async () => {
  const deserted = await household();
  const lastOne = await useLink(deserted.maker);
  await deserted.second.delete('/account').expect(204);
  assert.equal((await answer(lastOne, false)).membership, null);
  const members = server.context.db.selectFrom('member').select('id');
  assert.deepEqual(await members.where('householdId', '=', deserted.maker.householdId).execute(), []);

  const { maker, second } = await household();
  const removed = await useLink(second);
  await saveEdits(maker, [edit('member', second.memberId, { deleted: true })]);
  assert.equal((await answer(removed, false)).makerUnknown, undefined);
});

test('nobody is asked when no other adult is in the household, or on a device signed in by password', async () => {
  const alone = await newOrganiser(server);
  assert.deepEqual((await useLink(alone)).session.account, alone.session.account);

  const { maker, second } = await household();
  const held = { refreshToken: maker.session.refreshToken };
  const owner = await useLink(maker, held);
  assert.deepEqual(owner.session.account, maker.session.account);
  const asAnother = await useLink(second, { refreshToken: owner.session.refreshToken });
  assert.ok(asAnother.session.account.makerUnknown);
});

test('a request that the maker began before the link cannot be finished after it', async () => {
  const maker = await newOrganiser(server);
  const headers = {
    authorization: `Bearer ${maker.session.accessToken}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slow = request(`${server.url}/households/invites`, { method: 'POST', headers });
  await once(slow, 'continue');
  await useLink(maker);
  const [reply] = await once(slow.end('{}'), 'response');
  assert.equal(reply.resume().statusCode, 401);
});
