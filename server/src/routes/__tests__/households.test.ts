import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '@family-calendar/shared/time';
import { bodyOf, newAdult, newOrganiser, refusalOf, signUpUser, startTestServer } from '../../test';
import { rowsOf, saveEdits } from '../../test/householdData';

const server = await startTestServer();
after(() => server.stop());

const DETAILS = {
  name: 'Test household',
  timeZone: 'Europe/Berlin',
  country: 'DE',
  region: 'BY',
  displayName: 'Alex',
};
const CHILD = { displayName: 'Robin', colour: '#43A047', role: 'child', createdAt: 1 };
const invite = (organiser, forMemberId = undefined) =>
  bodyOf(organiser.post('/households/invites', { forMemberId }));
const join = (user, code) => user.post('/households/join', { code, displayName: 'Sam' });

test('the founder is the organiser, and their energy profile is saved with the household', async () => {
  const profile = {
    peakStart: 600,
    peakEnd: 780,
    lowStart: 900,
    lowEnd: 960,
    bufferMin: 5,
    drainThreshold: 4,
  };
  const founder = await newOrganiser(server, { ...DETAILS, profile });
  const rows = await rowsOf(founder);
  assert.deepEqual([rows.household[0].id, rows.household[0].region], [founder.householdId, 'BY']);
  assert.deepEqual([rows.member[0].userId, rows.member[0].role], [founder.userId, 'organiser']);
  assert.deepEqual(rows.profile[0], { ...rows.profile[0], id: founder.memberId, ...profile });
});

test('a user is in one household, even when they ask for several at once', async () => {
  const user = await signUpUser(server);
  assert.equal(
    await refusalOf(user.post('/households', { ...DETAILS, timeZone: 'Mars/Base' })),
    '400 invalid timeZone',
  );
  const replies = await Promise.all([1, 2, 3].map(() => user.post('/households', DETAILS)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409, 409]);
  const { code } = await invite(await newOrganiser(server));
  assert.equal(await refusalOf(join(user, code)), '409 conflict');
  await join(await signUpUser(server), code).expect(200);
});

test('a code works however it is typed, and gives an adult with a colour of their own', async () => {
  const organiser = await newOrganiser(server);
  const { code } = await invite(organiser);
  const guest = await signUpUser(server);
  assert.deepEqual((await guest.post('/households/join/check', { code })).body, {
    householdName: 'Test household',
  });
  await join(guest, ` ${code.toLowerCase().replace('-', ' ')}\n`).expect(200);
  const { member } = await rowsOf(guest);
  assert.equal(member.find(({ userId }) => userId === guest.userId).role, 'adult');
  assert.equal(new Set(member.map(({ colour }) => colour)).size, 2);
});

test('a code is used once, also by two people at the same moment', async () => {
  const { code } = await invite(await newOrganiser(server));
  const guests = [await signUpUser(server), await signUpUser(server)];
  const replies = await Promise.all(guests.map((guest) => join(guest, code)));
  assert.deepEqual(replies.map(({ body }) => body.error?.code).sort(), ['inviteUsed', undefined]);
});

test('a wrong, revoked or expired code each gets its own message', async () => {
  const [organiser, guest] = [await newOrganiser(server), await signUpUser(server)];
  const [revoked, old] = [await invite(organiser), await invite(organiser)];
  await organiser.delete(`/households/invites/${revoked.id}`).expect(204);
  assert.deepEqual((await organiser.get('/households/invites')).body.invites, [old]);
  assert.equal(await refusalOf(join(guest, 'ABC')), '400 invalid code');
  assert.equal(await refusalOf(join(guest, 'AAAAA-AAAAA')), '404 inviteUnknown code');
  assert.equal(await refusalOf(join(guest, revoked.code)), '410 inviteRevoked code');
  server.skip(7 * DAY);
  await guest.refresh();
  assert.equal(await refusalOf(join(guest, old.code)), '410 inviteExpired code');
});

test('only an organiser of the household makes, sees or revokes its invites', async () => {
  const [organiser, stranger] = [await newOrganiser(server), await newOrganiser(server)];
  const adult = await newAdult(server, organiser);
  const { id } = await invite(organiser);
  await adult.post('/households/invites', {}).expect(403);
  await adult.get('/households/invites').expect(403);
  await adult.delete(`/households/invites/${id}`).expect(403);
  await stranger.delete(`/households/invites/${id}`).expect(404);
  assert.deepEqual((await stranger.get('/households/invites')).body.invites, []);
});

test('a child becomes an adult by accepting an invite made for that profile', async () => {
  const organiser = await newOrganiser(server);
  await saveEdits(organiser, [{ entity: 'member', id: 'robin', fields: CHILD }]);
  const forAdult = organiser.post('/households/invites', { forMemberId: organiser.memberId });
  assert.equal(await refusalOf(forAdult), '400 invalid forMemberId');
  const spare = await invite(organiser, 'robin');
  const robin = await newAdult(server, organiser, { displayName: 'Robin', forMemberId: 'robin' });
  const row = (await rowsOf(robin)).member.find(({ id }) => id === 'robin');
  assert.deepEqual(
    [robin.memberId, row.role, row.userId, row.colour],
    ['robin', 'adult', robin.userId, CHILD.colour],
  );
  assert.equal(await refusalOf(join(await signUpUser(server), spare.code)), '410 inviteRevoked code');
});

test('a removed member loses access and their invites at once, and can start again', async () => {
  const organiser = await newOrganiser(server);
  const second = await newAdult(server, organiser);
  await saveEdits(organiser, [{ entity: 'member', id: second.memberId, fields: { role: 'organiser' } }]);
  const { code } = await invite(second);
  await saveEdits(organiser, [{ entity: 'member', id: second.memberId, fields: { deleted: true } }]);
  assert.equal(await refusalOf(second.get('/account/calendar.ics')), '403 noHousehold');
  assert.equal((await second.get('/account')).body.membership, null);
  assert.equal(await refusalOf(join(second, code)), '410 inviteRevoked code');
  await join(second, (await invite(organiser)).code).expect(200);
});
