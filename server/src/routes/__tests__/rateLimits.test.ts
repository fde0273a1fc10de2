import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '@family-calendar/shared/time';
import { callerWith, newOrganiser, refusalOf, signUpUser, startTestServer, TEST_PASSWORD } from '../../test';

// A fifth of the real limits, on two servers that share a database.
const limits = { RATE_LIMIT_SCALE: '0.2', TRUST_PROXY: '1' };
const server = await startTestServer({ env: limits });
const { DATA_DIR, DATABASE_URL = '' } = server.context.settings;
const twin = await startTestServer({ env: { ...limits, DATA_DIR, DATABASE_URL } });
after(() => twin.stop().then(() => server.stop()));

const logIn = (on, email, password, network = '192.0.2.1') =>
  callerWith(on).post('/auth/login', { email, password }).set('X-Forwarded-For', network);

test('sign-ins that succeed are not counted, and a session from one server works on the other', async () => {
  const user = await signUpUser(server);
  for (let count = 0; count < 4; count++) await logIn(server, user.email, TEST_PASSWORD).expect(200);
  await callerWith(twin, () => user.session.accessToken)
    .get('/account')
    .expect(200);
});

test('a link can be asked for only so often for one address', async () => {
  const ask = (email) => callerWith(server).post('/auth/magic', { email });
  await ask('pestered@example.com').expect(200);
  await ask('Pestered@example.com').expect(200);
  assert.equal(await refusalOf(ask('pestered@example.com ')), '429 rateLimited');
  await ask('other@example.com').expect(200);
  assert.equal(server.mails.length, 3);
});

test('guessing invite codes is stopped, even when the next guess is right', async () => {
  const { code } = (await (await newOrganiser(server)).post('/households/invites', {})).body;
  const guesser = await signUpUser(server);
  await guesser.post('/households/join/check', { code: 'AAAAAAAAAA' }).expect(404);
  await guesser.post('/households/join', { code: 'BBBBBBBBBB', displayName: 'X' }).expect(404);
  await guesser.post('/households/join', { code, displayName: 'X' }).expect(429);
});

test('wrong passwords are counted across servers, do not lock the owner out, and are forgotten', async () => {
  const { email } = await signUpUser(server);
  await logIn(server, email, 'wrong').expect(400);
  await logIn(twin, email.toUpperCase(), 'wrong').expect(400);
  const refused = await logIn(server, email, TEST_PASSWORD).expect(429);
  assert.equal(refused.body.error.message, 'That was a lot of tries. Try again in 15 minutes.');
  await logIn(server, email, TEST_PASSWORD, '192.0.2.2').expect(200);
  server.skip(15 * MINUTE);
  await logIn(server, email, TEST_PASSWORD).expect(200);
});
