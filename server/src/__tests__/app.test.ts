import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { describeFault } from '../services/faults';
import { readSettings } from '../settings';
import { callerWith, refusalOf, signUpUser, startTestServer, TEST_PASSWORD } from '../test';

// Under a dot folder, as it is when npx installs the package.
const folder = await mkdtemp(join(tmpdir(), '.web-'));
const webDir = join(folder, 'dist');
await mkdir(join(webDir, '_expo'), { recursive: true });
await writeFile(join(webDir, 'index.html'), '<title>App</title>');
await writeFile(join(webDir, '_expo/app-123.js'), 'run();'.repeat(1000));
await writeFile(join(folder, 'outside.txt'), 'outside');
const server = await startTestServer({ webDir });
const anyone = callerWith(server);
after(() => server.stop().then(() => rm(folder, { recursive: true })));

test('the page is served at any address of the app and is never stale, and hashed files are kept', async () => {
  for (const path of ['/', '/week', '/settings/energy']) {
    const page = await anyone.get(path).accept('text/html').expect(200, '<title>App</title>');
    assert.match(page.get('cache-control'), /max-age=0/);
  }
  const script = await anyone.get('/_expo/app-123.js').expect('content-encoding', 'gzip');
  assert.match(script.get('cache-control'), /immutable/);
  assert.equal(await refusalOf(anyone.get('/_expo/app-old.js').accept('*/*')), '404 notFound');
  assert.equal(await refusalOf(anyone.get('/_expo/..%2f..%2foutside.txt')), '404 notFound');
});

test('the content policy is strict, and plain http is not forced to https', async () => {
  const { headers } = await anyone.get('/health').set('Origin', 'https://other.example').expect(200);
  assert.match(headers['content-security-policy'], /default-src 'none';script-src 'self';/);
  assert.doesNotMatch(headers['content-security-policy'], /upgrade-insecure/);
  assert.equal(headers['strict-transport-security'], undefined);
  assert.equal(headers['access-control-allow-origin'], undefined);
  assert.equal(headers['cache-control'], 'no-store');
});

test('an https address turns strict transport on, and a listed origin may call the API', async (t) => {
  const origin = 'http://localhost:8081';
  const other = await startTestServer({
    env: { PUBLIC_URL: 'https://calendar.example.com', ALLOWED_ORIGINS: origin },
  });
  t.after(() => other.stop());
  const { headers } = await callerWith(other).get('/health').set('Origin', origin);
  assert.match(headers['strict-transport-security'], /max-age=/);
  assert.equal(headers['access-control-allow-origin'], origin);
});

test('a body that is broken or too large is refused without being quoted', async () => {
  const broken = await anyone.post('/auth/login').type('json').send('{"password": Quokka}').expect(400);
  assert.equal(broken.body.error.message, 'The body is not valid JSON.');
  const large = await anyone.post('/auth/login', { password: 'x'.repeat(20_000) }).expect(413);
  assert.match(large.body.error.message, /16 KB/);
});

test('a lost database gives a 5xx, never a sign-out, and the log holds no secret', async (t) => {
  const failing = await startTestServer();
  t.after(() => failing.stop());
  const user = await signUpUser(failing);
  const { accessToken, refreshToken } = user.session;
  await failing.context.db.schema.dropTable('session').execute();
  assert.equal(await refusalOf(user.get('/account')), '500 serverFault');
  await user.post('/auth/refresh', { refreshToken }).expect(500);
  await user.post('/auth/login', { email: user.email, password: TEST_PASSWORD }).expect(500);
  assert.equal(failing.logLines.length, 3);
  for (const secret of [accessToken, refreshToken, TEST_PASSWORD, user.email]) {
    assert.ok(!failing.logLines.join().includes(secret));
  }
});

test('a logged fault has its place and code, and no part of its message', () => {
  const error = Object.assign(new TypeError('Bad title: Quokka\n    at Quokka'), {
    code: 'E1',
    detail: 'Quokka',
  });
  const fault = describeFault(error);
  assert.deepEqual([fault.kind, fault.code], ['TypeError', 'E1']);
  assert.match(fault.at[0], /app\.test\.ts/);
  assert.doesNotMatch(JSON.stringify(fault), /Quokka/);
});

test('settings default to loopback, and a bad one is named without its value', () => {
  assert.equal(readSettings({ HOST: '' }).HOST, '127.0.0.1');
  assert.throws(() => readSettings({ PORT: '80a' }), /PORT: must be a whole number/);
  assert.throws(
    () => readSettings({ PUBLIC_URL: 'https://example.com/app' }),
    /PUBLIC_URL: must have no path/,
  );
  assert.throws(() => readSettings({ SMTP_URL: 'me:Quokka@mail' }), {
    message: 'SMTP_URL: must start with smtp:// or smtps://.',
  });
});
