import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { tokenInLink } from '@family-calendar/shared/protocol';
import { MINUTE } from '@family-calendar/shared/time';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { folderMailer } from '../../adapters/mail';
import {
  bodyOf,
  callerWith,
  newOrganiser,
  refusalOf,
  signUpUser,
  startTestServer,
  TEST_PASSWORD,
  userWith,
} from '../../test';

const server = await startTestServer({ env: { PUBLIC_URL: 'https://calendar.example.com/' } });
const anyone = callerWith(server);
after(() => server.stop());

async function tokenFor(email) {
  await anyone.post('/auth/magic', { email }).expect(200);
  return tokenInLink(server.mails.at(-1).text);
}
const redeem = (token) => anyone.post('/auth/magic', { token });
const signInByLink = async (email) => userWith(server, await bodyOf(redeem(await tokenFor(email))));

test('a link read from a real SMTP server signs in, and a mail failure is reported', async (t) => {
  const received = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, done) => simpleParser(stream).then((mail) => (received.push(mail), done())),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const mailing = await startTestServer({
    env: { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` },
  });
  t.after(() => mailing.stop());
  const ask = (body) => callerWith(mailing).post('/auth/magic', body);

  assert.deepEqual((await ask({ email: 'Sam@example.com' })).body, { delivery: 'mail' });
  assert.equal(received[0].to.text, 'sam@example.com');
  assert.ok(received[0].text.includes(`${mailing.url}/sign-in#token=`));
  assert.equal((await ask({ token: tokenInLink(received[0].text) })).body.account.email, 'sam@example.com');

  await new Promise((closed) => smtp.close(closed));
  assert.equal(await refusalOf(ask({ email: 'sam@example.com' })), '503 unavailable');
});

test('with no SMTP server the mail is a readable file, and the log names the file and not the link', async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'mail-'));
  t.after(() => rm(folder, { recursive: true }));
  const link = `https://calendar.example.com/sign-in#token=${'x'.repeat(90)}`;
  await folderMailer(folder, server.context.logger).send({
    to: 'sam@example.com',
    subject: 'Link',
    text: link,
  });
  const [file] = await readdir(folder);
  assert.ok((await readFile(join(folder, file), 'utf8')).includes(link));
  assert.ok(server.logLines.at(-1).includes(file));
  assert.doesNotMatch(server.logLines.join(), /token=/);
});

test('any address gets the same reply, and a new one gets an account with no household', async () => {
  const known = await signUpUser(server);
  const ask = async (email) => (await anyone.post('/auth/magic', { email })).text;
  assert.equal(await ask(known.email), '{"delivery":"folder"}');
  assert.equal(await ask('new@example.com'), '{"delivery":"folder"}');
  const { session } = await signInByLink('new@example.com');
  assert.deepEqual([session.account.membership, session.passwordRemoved], [null, false]);
});

test('a link is built from PUBLIC_URL and the app’s scheme, whatever the Host header says', async () => {
  await anyone
    .post('/auth/magic', { email: 'a@example.com' })
    .set({ Host: 'other.example', 'X-Forwarded-Host': 'other.example' });
  const links = server.mails.at(-1).text.match(/\S+#token=/g);
  assert.deepEqual(links, ['https://calendar.example.com/sign-in#token=', 'familycalendar://sign-in#token=']);
});

test('a link is stored hashed, is not spent by opening it, and works once', async () => {
  const token = await tokenFor('once@example.com');
  const stored = await server.context.db.selectFrom('magicLink').selectAll().execute();
  assert.ok(stored.some(({ email }) => email === 'once@example.com'));
  assert.ok(!JSON.stringify(stored).includes(token));
  await anyone.get(`/sign-in#token=${token}`).accept('html');
  await anyone.get(`/auth/magic?token=${token}`).expect(404);
  const racing = await Promise.all([redeem(token), redeem(token), redeem(token)]);
  assert.deepEqual(racing.map(({ status }) => status).sort(), [200, 400, 400]);
});

test('a link lasts 15 minutes', async () => {
  const [early, late] = [await tokenFor('late@example.com'), await tokenFor('late@example.com')];
  server.skip(14 * MINUTE);
  await redeem(early).expect(200);
  server.skip(MINUTE);
  assert.equal(await refusalOf(redeem(late)), '400 linkNotValid');
});

test('a link is good for setting one new password, for 15 minutes', async () => {
  const email = 'forgetful@example.com';
  await (await signInByLink(email)).post('/auth/password', { password: 'the first password' }).expect(204);
  const slow = await signInByLink(email);
  server.skip(16 * MINUTE);
  await slow.refresh();
  await slow.post('/auth/password', { password: 'much too late' }).expect(400);
  await anyone.post('/auth/login', { email, password: 'the first password' }).expect(200);

  const prompt = await signInByLink(email);
  await prompt.post('/auth/password', { password: 'the second password' }).expect(204);
  await prompt.post('/auth/password', { password: 'the third password' }).expect(400);
  await anyone.post('/auth/login', { email, password: 'the second password' }).expect(200);
});

test('whoever signed up with another’s address keeps nothing once its owner uses a link', async () => {
  const squatter = await newOrganiser(server, { email: 'owner@example.com' });
  const { code } = await bodyOf(squatter.post('/households/invites', {}));
  const owner = await signInByLink('owner@example.com');
  assert.equal(owner.session.passwordRemoved, true);
  await squatter.get('/account').expect(401);
  await anyone.post('/auth/refresh', { refreshToken: squatter.session.refreshToken }).expect(401);
  await anyone.post('/auth/login', { email: owner.email, password: TEST_PASSWORD }).expect(400);
  const accomplice = await signUpUser(server);
  assert.equal(
    await refusalOf(accomplice.post('/households/join', { code, displayName: 'X' })),
    '410 inviteRevoked code',
  );

  await signInByLink('owner@example.com');
  await owner.get('/account').expect(200);
});
