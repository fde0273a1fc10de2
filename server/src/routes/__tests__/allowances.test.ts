import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR, MINUTE } from '@family-calendar/shared/time';
import { callerWith, newOrganiser, refusalOf, startTestServer, TEST_PASSWORD } from '../../test';

// A tenth of the real limits. Each test starts with the counts of the last one run out.
const server = await startTestServer({ env: { RATE_LIMIT_SCALE: '0.1', TRUST_PROXY: '1' } });
after(() => server.stop());

function twoUsers(options?) {
  server.skip(HOUR);
  return Promise.all([newOrganiser(server, options), newOrganiser(server, options)]);
}

/** `most` calls pass and the next is refused. Another user's passes, and so does a call after the wait. */
async function assertAllowance(users, most, within, call) {
  const [user, other] = users;
  const passes = async (caller) => assert.ok((await call(caller)).ok);
  for (let count = 0; count < most; count++) await passes(user);
  const refused = await call(user);
  assert.equal(refused.status, 429);
  assert.match(refused.body.error.message, new RegExp(`Try again in ${within / MINUTE} minutes`));
  await passes(other);
  server.skip(within);
  await user.refresh();
  await passes(user);
}

test('sign-ups are limited for each network', async () => {
  let count = 0;
  const signUp = (network) =>
    callerWith(server)
      .post('/auth/signup', { email: `${++count}@example.com`, password: TEST_PASSWORD })
      .set('X-Forwarded-For', network);
  for (const host of [1, 2, 3]) await signUp(`2001:db8::${host}`).expect(201);
  assert.equal(await refusalOf(signUp('2001:db8:0:ff::1')), '429 rateLimited');
  await signUp('2001:db8:0:100::1').expect(201);
  server.skip(HOUR);
  await signUp('2001:db8::1').expect(201);
});

test('password changes are limited for each user', async () => {
  const body = { password: TEST_PASSWORD, currentPassword: TEST_PASSWORD };
  await assertAllowance(await twoUsers(), 1, 15 * MINUTE, (user) => user.post('/auth/password', body));
});

test('new invites are limited for each user', async () => {
  await assertAllowance(await twoUsers(), 10, HOUR, (user) => user.post('/households/invites', {}));
});

test('the two exports share one limit for each user', async () => {
  const paths = ['/account/export.json', '/account/calendar.ics'];
  let count = 0;
  await assertAllowance(await twoUsers(), 3, HOUR, (user) => user.get(paths[count++ % 2]));
});

test('the AI routes share one limit for each user', async () => {
  const users = await twoUsers({ pro: true });
  const steps = (user) => user.post('/ai/subtasks', { title: 'Clean the oven', estimateMin: 60 });
  await assertAllowance(users, 20, 15 * MINUTE, steps);
  for (let count = 1; count < 20; count++) await steps(users[0]).expect(200);
  await users[0].post('/ai/parse', { text: 'Call the bank' }).expect(429);
  await users[0].post('/ai/transcribe').expect(429);
});
