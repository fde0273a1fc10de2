import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { HINTS_REFUSED } from '@family-calendar/shared/protocol';
import { sql } from 'kysely';
import { newOrganiser, startTestServer, userWith } from '../../../test';
import { edit, newFamily, newTask } from '../../../test/family';
import { listenForHints, openHints } from '../../../test/hintListener';
import { SyncDevice } from '../../../test/syncDevice';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

test('a change is hinted to its own household, and can be pulled as soon as the hint comes', async () => {
  const { alex, sam } = await newFamily(server);
  const [ours, theirs] = [
    await listenForHints(server, sam.user),
    await listenForHints(server, await newOrganiser(server)),
  ];
  const task = newTask(alex.memberId);
  await Promise.all([alex.save(task), ours.next().then(() => sam.pull())]);
  assert.ok(sam.row('task', task.id));
  assert.deepEqual([ours.messages.length, theirs.messages.length], [2, 1]);
});

test('a socket with no valid token is closed without a hint', async () => {
  const refused = await openHints(server, 'not a token');
  assert.deepEqual([await refused.closed, refused.messages], [HINTS_REFUSED, []]);
});

test('being removed, or leaving, closes the hints and ends access at once', async () => {
  for (const leaves of [false, true]) {
    const { alex, sam } = await newFamily(server);
    const hints = await listenForHints(server, sam.user);
    await (leaves ? sam : alex).save(edit('member', sam.memberId, { deleted: true }));
    assert.deepEqual([await hints.closed, hints.messages.length], [HINTS_REFUSED, 1]);
    await sam.user.get('/sync').expect(403);
  }
});

const onPostgresOnly = { skip: !process.env.TEST_DATABASE_URL && 'needs PostgreSQL' };

test(
  'two servers share hints and roles, also after losing their listening connections',
  onPostgresOnly,
  async (t) => {
    const other = await startTestServer({ env: { DATABASE_URL: server.context.settings.DATABASE_URL } });
    t.after(() => other.stop());
    const { alex, sam } = await newFamily(server);
    const samThere = await SyncDevice.of({ ...sam.user, ...userWith(other, sam.user.session) });
    const rename = () => samThere.attempt(edit('household', sam.user.householdId, { name: 'Ours' }));
    assert.equal((await rename()).status, 403);
    const hints = await listenForHints(other, sam.user);
    await alex.save(edit('member', sam.memberId, { role: 'organiser' }));
    await hints.next();

    await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'listen%'`.execute(server.context.db);
    await hints.next();
    assert.equal(await rename(), undefined);
    await hints.next();
  },
);
