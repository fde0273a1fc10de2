import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import ICAL from 'ical.js';
import {
  callerWith,
  newAdult,
  newOrganiser,
  refusalOf,
  signUpUser,
  startTestServer,
  TEST_PASSWORD,
} from '../../test';
import { rowsOf, saveEdits } from '../../test/householdData';

const server = await startTestServer({ clock: () => Date.parse('2027-03-02T07:00Z') });
after(() => server.stop());

const hourFrom = (start) => ({ start: Date.parse(start), end: Date.parse(start) + 3_600_000 });
const event = (id, memberId, title, more = {}) => ({
  entity: 'event',
  id,
  fields: { memberId, title, ...hourFrom('2027-03-20T10:00Z'), ...more },
});
const task = (id, memberId, title) => ({
  entity: 'task',
  id,
  fields: { memberId, title, deadline: '2027-03-05', createdAt: 1 },
});

async function entriesOf(user) {
  const { text, type } = await user.get('/account/calendar.ics').expect(200);
  assert.equal(type, 'text/calendar');
  const events = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
  return events.map((component) => new ICAL.Event(component));
}

async function tablesHolding(word) {
  const { db, connection } = server.context;
  const found = [];
  for (const table of (await connection.listColumns(db)).keys()) {
    if (JSON.stringify(await db.selectFrom(table).selectAll().execute()).includes(word)) found.push(table);
  }
  return found;
}

test('an export has the caller’s private items, and nothing private of another’s', async () => {
  const alex = await newOrganiser(server);
  const sam = await newAdult(server, alex);
  await saveEdits(alex, [event('own', alex.memberId, 'Counselling', { private: true })]);
  await saveEdits(sam, [
    event('other', sam.memberId, 'Quokka', { private: true, location: 'Quokka Street' }),
  ]);
  const { body, text } = await alex.get('/account/export.json').expect(200);
  assert.equal(body.account.email, alex.email);
  assert.deepEqual(body.rows.event.map(({ title }) => title).sort(), ['Busy', 'Counselling']);
  assert.doesNotMatch(text, /Quokka|argon2/);
  assert.deepEqual(
    (await entriesOf(alex)).map(({ summary }) => summary),
    ['Counselling'],
  );
});

test('a calendar file has repeats across a clock change, all-day dates, task blocks and awkward text', async () => {
  const alex = await newOrganiser(server, { pro: true });
  const title = 'Tea; cake, “Zoë”\r\nEND:VEVENT';
  const allDay = { start: null, end: null, startDate: '2040-07-01', endDate: '2040-07-03' };
  await saveEdits(alex, [
    {
      entity: 'member',
      id: 'robin',
      fields: { displayName: 'Robin', colour: '#43A047', role: 'child', createdAt: 1 },
    },
    event('swim', 'robin', 'Swimming', {
      repeat: 'FREQ=WEEKLY;COUNT=4',
      pauses: [{ from: '2027-03-27', to: '2027-03-27' }],
    }),
    event('tea', alex.memberId, title, allDay),
    task('call', alex.memberId, 'Call'),
    {
      entity: 'block',
      id: 'block',
      fields: {
        taskId: 'call',
        memberId: alex.memberId,
        ...hourFrom('2027-03-03T10:00Z'),
        acceptedAt: server.context.clock(),
      },
    },
  ]);
  const entries = await entriesOf(alex);
  assert.deepEqual(entries.map(({ startDate, summary }) => `${startDate} ${summary}`).sort(), [
    '2027-03-03T10:00:00Z Call',
    '2027-03-20T10:00:00Z Swimming',
    '2027-04-03T09:00:00Z Swimming',
    '2027-04-10T09:00:00Z Swimming',
    `2040-07-01 ${title.replace('\r', '')}`,
  ]);
  assert.equal(new Set(entries.map(({ uid }) => uid)).size, entries.length);
});

test('deleting the household leaves nothing of it, and its members keep their accounts', async () => {
  const [alex, stranger] = [await newOrganiser(server), await newOrganiser(server)];
  const sam = await newAdult(server, alex);
  await sam.delete(`/households/${alex.householdId}`).expect(403);
  await stranger.delete(`/households/${alex.householdId}`).expect(404);
  assert.notDeepEqual(await tablesHolding(alex.householdId), []);
  assert.equal((await alex.delete(`/households/${alex.householdId}`)).body.membership, null);
  assert.deepEqual(await tablesHolding(alex.householdId), []);
  assert.equal((await sam.get('/account')).body.membership, null);
  assert.equal((await rowsOf(stranger)).household.length, 1);
});

test('deleting an account erases its own items and leaves the rest of the household', async () => {
  const alex = await newOrganiser(server);
  const sam = await newAdult(server, alex, { displayName: 'Wombat' });
  await saveEdits(alex, [event('kept', alex.memberId, 'Kept')]);
  await saveEdits(sam, [
    event('gone', sam.memberId, 'Wombat event'),
    task('gone', sam.memberId, 'Wombat task'),
  ]);
  await sam.delete('/account').expect(204);
  await sam.get('/account').expect(401);
  await callerWith(server).post('/auth/login', { email: sam.email, password: TEST_PASSWORD }).expect(400);
  assert.deepEqual([await tablesHolding('Wombat'), await tablesHolding(sam.email)], [[], []]);
  const rows = await rowsOf(alex);
  assert.deepEqual([rows.member.length, rows.event.map(({ title }) => title)], [1, ['Kept']]);
  await signUpUser(server, sam.email);
});

test('the last organiser hands over first, and the last adult takes the household along', async () => {
  const alex = await newOrganiser(server);
  const sam = await newAdult(server, alex);
  assert.equal(await refusalOf(alex.delete('/account')), '409 conflict');
  await saveEdits(alex, [{ entity: 'member', id: sam.memberId, fields: { role: 'organiser' } }]);
  await alex.delete('/account').expect(204);
  await sam.delete('/account').expect(204);
  assert.deepEqual(await tablesHolding(alex.householdId), []);
});

test('erased words are gone from SQLite’s files, with its free pages and its log', async (t) => {
  const { connection, settings } = server.context;
  if (connection.engine !== 'sqlite') return t.skip('PostgreSQL keeps its own files.');
  const isOnDisk = async (word) => {
    const names = await readdir(settings.DATA_DIR);
    const files = await Promise.all(names.map((name) => readFile(join(settings.DATA_DIR, name))));
    return files.some((file) => file.includes(word));
  };
  const alex = await newOrganiser(server);
  const sam = await newAdult(server, alex);
  const writeThenReword = async (user, word) => {
    const secret = { private: true, notes: `${word} `.repeat(400) };
    await saveEdits(
      user,
      Array.from({ length: 20 }, (_, n) => event(`${user.memberId}-${n}`, user.memberId, word, secret)),
    );
    await saveEdits(user, [{ entity: 'event', id: `${user.memberId}-0`, fields: { notes: 'Reworded' } }]);
    assert.equal(await isOnDisk(word), true);
  };
  await writeThenReword(alex, 'Numbat');
  await writeThenReword(sam, 'Pangolin');

  await sam.delete('/account').expect(204);
  assert.deepEqual(await Promise.all(['Pangolin', sam.email, 'Numbat'].map(isOnDisk)), [false, false, true]);
  await alex.delete(`/households/${alex.householdId}`).expect(200);
  assert.equal(await isOnDisk('Numbat'), false);
});
