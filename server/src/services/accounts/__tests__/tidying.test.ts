import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { DAY, HOUR } from '@family-calendar/shared/time';
import { newOrganiser, startTestServer } from '../../../test';

const TABLES = ['magicLink', 'rateCount', 'session', 'invite'] as const;

test('each hour, what has run out is cleared and what has not is kept', { timeout: 60_000 }, async (t) => {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const server = await startTestServer();
  t.after(() => server.stop());
  const counts = () =>
    Promise.all(
      TABLES.map(async (name) => (await server.context.db.selectFrom(name).selectAll().execute()).length),
    );
  const leaveRecords = async () => {
    const user = await newOrganiser(server);
    await user.post('/households/invites', {}).expect(201);
    await user.post('/auth/magic', { email: user.email }).expect(200);
    return user;
  };

  await leaveRecords();
  server.skip(91 * DAY);
  // Idle for 90 days, and with an invite that ran out 83 days ago, when the hour strikes.
  const resting = await leaveRecords();
  server.skip(90 * DAY);
  const active = await leaveRecords();
  assert.deepEqual(await counts(), [3, 8, 3, 3]);

  t.mock.timers.tick(HOUR);
  const kept = [1, 4, 2, 2];
  for (let tries = 0; tries < 500 && !isDeepStrictEqual(await counts(), kept); tries++) await setTimeout(20);
  assert.deepEqual(await counts(), kept);
  await resting.refresh();
  assert.equal((await active.get('/households/invites')).body.invites.length, 1);
});
