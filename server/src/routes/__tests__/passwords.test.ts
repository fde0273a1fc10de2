import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, MINUTE } from '@family-calendar/shared/time';
import jwt from 'jsonwebtoken';
import { callerWith, refusalOf, signInAgain, signUpUser, startTestServer, TEST_PASSWORD } from '../../test';

const server = await startTestServer();
const anyone = callerWith(server);
after(() => server.stop());

const logIn = (email, password = TEST_PASSWORD) => anyone.post('/auth/login', { email, password });
const refresh = ({ refreshToken }) => anyone.post('/auth/refresh', { refreshToken });

test('an address matches in any case and with stray spaces', async () => {
  const user = await signUpUser(server, ' Alex@Example.COM ');
  assert.equal(user.email, 'alex@example.com');
  assert.equal((await logIn('ALEX@example.com')).body.account.userId, user.userId);
  const again = anyone.post('/auth/signup', { email: 'alex@EXAMPLE.com', password: 'another password' });
  assert.equal(await refusalOf(again), '409 emailTaken email');
});

test('a bad address or a short password is refused, and the field is named', async () => {
  const signUp = (email, password) => refusalOf(anyone.post('/auth/signup', { email, password }));
  for (const email of ['alex', 'a@b', 'a@example.com,b@example.com', 'a@example.com\r\nBcc: b@example.com']) {
    assert.equal(await signUp(email, TEST_PASSWORD), '400 invalid email');
  }
  assert.equal(await signUp('short@example.com', '1234567'), '400 invalid password');
});

test('a wrong password and an unknown address get the same reply', async () => {
  const user = await signUpUser(server);
  const wrong = await logIn(user.email, 'not the password');
  assert.equal(wrong.body.error.code, 'wrongCredentials');
  assert.deepEqual((await logIn('nobody@example.com')).body, wrong.body);
});

test('only an argon2 hash is stored, and accents match however a keyboard writes them', async () => {
  const email = 'zoë@example.com';
  await anyone.post('/auth/signup', { email, password: 'crème brûlée'.normalize('NFC') }).expect(201);
  await logIn(email.normalize('NFD'), 'crème brûlée'.normalize('NFD')).expect(200);
  const stored = await server.context.db
    .selectFrom('account')
    .selectAll()
    .where('email', '=', email)
    .execute();
  assert.match(stored[0].passwordHash, /^\$argon2id\$/);
});

test('an access token lasts 15 minutes, and counts only in the header and with its signature', async () => {
  const user = await signUpUser(server);
  const { accessToken, refreshToken } = user.session;
  const unsigned = jwt.sign(jwt.decode(accessToken), '', { algorithm: 'none' });
  for (const token of [unsigned, refreshToken])
    await callerWith(server, () => token)
      .get('/account')
      .expect(401);
  await anyone.get(`/account?token=${accessToken}&access_token=${accessToken}`).expect(401);
  await user.get('/account').expect(200);
  server.skip(15 * MINUTE + 1000);
  assert.equal(await refusalOf(user.get('/account')), '401 signedOut');
  await user.refresh();
  await user.get('/account').expect(200);
});

test('a refresh whose reply was lost can be retried days later', async () => {
  const { session } = await signUpUser(server);
  const lost = (await refresh(session)).body;
  assert.notEqual(lost.refreshToken, session.refreshToken);
  server.skip(3 * DAY);
  const retried = (await refresh(session).expect(200)).body;
  assert.equal(retried.refreshToken, lost.refreshToken);
  await refresh(retried).expect(200);
});

test('two tabs may refresh at the same moment', async () => {
  const user = await signUpUser(server);
  const first = user.session;
  await user.refresh();
  await user.get('/account').expect(200);
  assert.equal((await refresh(first)).body.refreshToken, user.session.refreshToken);
});

test('two tabs may retry a long-lost refresh at the same moment', async () => {
  const user = await signUpUser(server);
  const first = user.session;
  await refresh(first).expect(200);
  server.skip(DAY);
  await user.refresh();
  await user.get('/account').expect(200);
  await refresh(first).expect(200);
});

test('reuse of a rotated refresh token ends that session and no other', async () => {
  const user = await signUpUser(server);
  const otherDevice = await signInAgain(server, user);
  const stolen = user.session;
  await user.refresh();
  await user.get('/account').expect(200);
  server.skip(2 * MINUTE);
  assert.equal(await refusalOf(refresh(stolen)), '401 sessionEnded');
  await user.get('/account').expect(401);
  await refresh(user.session).expect(401);
  await otherDevice.get('/account').expect(200);
});

test('a made-up refresh token ends nothing', async () => {
  const user = await signUpUser(server);
  const [sessionId, , signature] = user.session.refreshToken.split('.');
  await refresh({ refreshToken: `${sessionId}.7.${signature}` }).expect(401);
  await refresh(user.session).expect(200);
});

test('signing out ends the session at once', async () => {
  const user = await signUpUser(server);
  await anyone.post('/auth/logout', { refreshToken: user.session.refreshToken }).expect(204);
  await user.get('/account').expect(401);
  await refresh(user.session).expect(401);
});

test('a session that is not used for 180 days ends', async () => {
  const { session } = await signUpUser(server);
  server.skip(181 * DAY);
  await refresh(session).expect(401);
});

test('a new password needs the current one, and ends the other sessions', async () => {
  const user = await signUpUser(server);
  const otherDevice = await signInAgain(server, user);
  const password = 'a newer password';
  assert.equal(
    await refusalOf(user.post('/auth/password', { password })),
    '400 wrongCredentials currentPassword',
  );
  await user.post('/auth/password', { password, currentPassword: TEST_PASSWORD }).expect(204);
  await user.get('/account').expect(200);
  await otherDevice.get('/account').expect(401);
  await refresh(otherDevice.session).expect(401);
  await logIn(user.email).expect(400);
  await logIn(user.email, password).expect(200);
});
