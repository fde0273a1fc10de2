import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { rowWithDefaults } from '../../model';
import { DAY, HOUR, overlaps } from '../../time';
import { ALL_TIME, RowIndex, indexedRows, reachOf } from '..';

const START = Date.parse('2027-03-01');
const ids = (rows) => rows.map(({ id }) => id).sort();
const hours = (most) => fc.integer({ min: 0, max: most }).map((count) => count * HOUR);

const anyEvent = fc
  .record({
    id: fc.constantFrom(...'abcdefghijkl'),
    offset: hours(5000),
    length: fc.oneof(hours(3), hours(20_000)),
    calendarId: fc.constantFrom(null, 'work', 'school'),
    repeat: fc.constantFrom(null, null, 'FREQ=WEEKLY', 'FREQ=DAILY;UNTIL=20270601'),
    deleted: fc.constantFrom(false, false, false, true),
  })
  .map(({ id, offset, length, ...fields }) =>
    rowWithDefaults('event', id, { ...fields, start: START + offset, end: START + offset + length }),
  );

test('after any edits, the index finds exactly what a scan of the rows finds', () => {
  fc.assert(
    fc.property(fc.array(anyEvent, { maxLength: 40 }), hours(6000), hours(2000), (puts, offset, length) => {
      const index = new RowIndex();
      for (const row of puts) {
        index.put('event', row);
        index.rows.under('event', 'work');
      }
      const live = [...new Map(puts.map((row) => [row.id, row])).values()].filter((row) => !row.deleted);
      const span = { start: START + offset, end: START + offset + length + 1 };
      const reaching = live.filter((row) => overlaps(reachOf('event', row), span));
      assert.deepEqual(ids(index.rows.near('event', span)), ids(reaching));
      assert.deepEqual(ids(index.rows.near('event', ALL_TIME)), ids(live));
      assert.deepEqual(
        ids(index.rows.under('event', 'work')),
        ids(live.filter((row) => row.calendarId === 'work')),
      );
    }),
    { seed: 7, numRuns: 300 },
  );
});

test('an edit gives the rows a new identity and leaves the lists of other entities as they were', () => {
  const index = new RowIndex();
  index.put('task', rowWithDefaults('task', 'tax', {}));
  const before = index.rows;
  const tasks = before.all('task');
  assert.equal(index.rows, before);
  index.put('place', rowWithDefaults('place', 'pool', {}));
  assert.notEqual(index.rows, before);
  assert.equal(index.rows.all('task'), tasks);
});

test('a week among five years of days returns that week alone', () => {
  const event = Array.from({ length: 1826 }, (_, day) =>
    rowWithDefaults('event', `day${day}`, { start: START - day * DAY, end: START - day * DAY + HOUR }),
  );
  assert.equal(indexedRows({ event }).near('event', { start: START - 7 * DAY, end: START }).length, 7);
});
