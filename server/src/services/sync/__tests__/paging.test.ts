import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { checklistItemIdOf } from '@family-calendar/shared/model';
import { SYNC_LIMITS } from '@family-calendar/shared/sync';
import { ENTRIES_PER_SLICE } from '../../../db/sync/feed';
import { bodyOf, startTestServer } from '../../../test';
import { edit, newEvent, newFamily } from '../../../test/family';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const pageAfter = (device, { since, era }) => bodyOf(device.user.get('/sync').query({ since, era }));
const idsIn = (...pages) => pages.flatMap(({ rows }) => rows.map(([, id]) => id));
const eventsOf = ({ memberId }, length, fields) => Array.from({ length }, () => newEvent(memberId, fields));

test('a pull comes in pages that miss nothing, also when rows change in between', async () => {
  const { alex } = await newFamily(server);
  const events = eventsOf(alex, 1000, { notes: 'x'.repeat(4000) });
  await alex.save(...events);
  const first = await pageAfter(alex, { since: 0 });
  assert.ok(first.more && first.rows.length < SYNC_LIMITS.rowsPerPage);
  await alex.save(edit('event', events[0].id, { title: 'Changed' }));
  const rest = await pageAfter(alex, first);
  assert.equal(rest.more, false);
  const pulled = new Map([...first.rows, ...rest.rows].map((row) => [`${row[0]} ${row[1]}`, row]));
  assert.deepEqual(pulled, alex.held);
});

test('each row comes once and in order, however the rows divide into slices and pages', async () => {
  const { alex } = await newFamily(server);
  const { rowsPerPage } = SYNC_LIMITS;
  const events = eventsOf(alex, rowsPerPage + 1);
  await alex.save(...events);
  const ids = events.map(({ id }) => id);
  for (const count of [0, 1, ENTRIES_PER_SLICE, ENTRIES_PER_SLICE + 1, rowsPerPage, rowsPerPage + 1]) {
    const first = await pageAfter(alex, { since: alex.cursor.since - count });
    assert.deepEqual([first.rows.length, first.more], [Math.min(count, rowsPerPage), count > rowsPerPage]);
    assert.deepEqual(idsIn(first, await pageAfter(alex, first)), ids.slice(ids.length - count));
  }
});

test('a long run of rows that a member may not know of does not end their pull', async () => {
  const { alex, sam } = await newFamily(server);
  const [secret, shared] = [newEvent(alex.memberId, { private: true }), newEvent(alex.memberId)];
  const checklist = Array.from({ length: 2 * ENTRIES_PER_SLICE }, (_, order) =>
    edit('checklistItem', checklistItemIdOf(secret.id, order), { eventId: secret.id, text: 'Towel', order }),
  );
  await alex.save(secret, ...checklist);
  await alex.save(shared);
  const page = await pageAfter(sam, sam.cursor);
  assert.deepEqual([idsIn(page), page.since, page.more], [[secret.id, shared.id], alex.cursor.since, false]);
});
