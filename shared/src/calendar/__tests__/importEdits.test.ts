import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ENTITIES, onDates, rowWithDefaults, timed, type RowEdit } from '../../model';
import { listedRows, withEdits, type HouseholdView } from '../../rows';
import { DAY, HOUR, spanOfDates, zoneNamed } from '../../time';
import {
  canConnectAnother,
  importEdits,
  isPausedByPlan,
  type CalendarReading,
  type SourceOccurrence,
} from '..';

const zone = zoneNamed('Europe/London');
const range = spanOfDates(zone, '2027-03-01', 60);
const TUESDAY = Date.parse('2027-03-02T16:00Z');
const WEEK = 7 * DAY;
const calendar = rowWithDefaults('calendar', 'work', { memberId: 'me', connectedBy: 'me', createdAt: 1 });
const hourFrom = (start: number) => timed({ start, end: start + HOUR });

function single(sourceId: string, start: number, more: Partial<SourceOccurrence> = {}): SourceOccurrence {
  const plain = { title: sourceId, location: '', shownAs: 'unmarked', isPrivate: false } as const;
  return { sourceId, kind: 'single', originalKey: String(start), timing: hourFrom(start), ...plain, ...more };
}
const swim = (week: number, more: Partial<SourceOccurrence> = {}, first = TUESDAY) =>
  single('swim', first + week * WEEK, { kind: 'regular', location: 'Pool', ...more });

function device(isPro = false) {
  const household = rowWithDefaults('household', 'home', {});
  const view: HouseholdView = { rows: listedRows({ calendar: [calendar] }), household, zone, isPro };
  const save = (edits: RowEdit[]) => void (view.rows = withEdits(view.rows, edits));
  const events = () => view.rows.under('event', calendar.id);
  return {
    view,
    save,
    events,
    /** Each occurrence row's id, by its start. */
    dates: () => new Map(view.rows.near('occurrence', range).map(({ id, start }) => [start, id])),
    /** Every import is also run a second time, which must change nothing. */
    async sync(occurrences: SourceOccurrence[], more: Partial<CalendarReading> = {}) {
      const reading = { range, occurrences, unreadableIds: [], ...more };
      const edits = await importEdits(view, calendar, reading);
      save(edits);
      assert.deepEqual(await importEdits(view, calendar, reading), []);
      return edits;
    },
  };
}

test('a one-off is one event, and a series is one event with a row for each occurrence', async () => {
  const phone = device();
  await phone.sync([
    single('Dentist', TUESDAY),
    swim(0),
    swim(1, { kind: 'changed', title: 'Gala', location: '' }),
  ]);
  assert.deepEqual(
    phone.events().map(({ title, listsOccurrences }) => [title, listsOccurrences]),
    [
      ['Dentist', false],
      ['swim', true],
    ],
  );
  assert.deepEqual(
    phone.view.rows
      .near('occurrence', range)
      .map(({ occurrenceKey, title, location }) => [occurrenceKey, title, location]),
    [
      [String(TUESDAY), null, null],
      [String(TUESDAY + WEEK), 'Gala', ''],
    ],
  );
  for (const { id } of phone.events()) assert.match(id, /^[0-9a-f]{24}$/);
});

test("a change at the source writes that field alone, so the family's fields survive", async () => {
  const phone = device();
  const [{ id } = { id: '' }] = await phone.sync([single('Dentist', TUESDAY)]);
  phone.save([{ entity: 'event', id, fields: { drainScore: 3, travelMin: 40, private: true } }]);
  assert.deepEqual(await phone.sync([single('Dentist', TUESDAY + DAY)]), [
    { entity: 'event', id, fields: hourFrom(TUESDAY + DAY) },
  ]);
});

test('a moved occurrence keeps its row, whether or not the source says which one moved', async () => {
  for (const originalKey of [String(TUESDAY + WEEK), null]) {
    const phone = device();
    await phone.sync([swim(0), swim(1), swim(2)]);
    const id = phone.dates().get(TUESDAY + WEEK);
    for (const start of [TUESDAY + WEEK + DAY, TUESDAY + 2 * WEEK, TUESDAY + 5 * WEEK]) {
      const edits = await phone.sync([
        swim(0),
        swim(1, { kind: 'changed', originalKey, timing: hourFrom(start) }),
        swim(2),
      ]);
      assert.deepEqual(edits, [{ entity: 'occurrence', id, fields: hourFrom(start) }]);
    }
  }
});

test('a moved occurrence that comes with an id of its own stays in its series', async () => {
  const phone = device();
  await phone.sync([swim(0), swim(1)]);
  const id = phone.dates().get(TUESDAY + WEEK);
  const timing = hourFrom(TUESDAY + DAY);
  const edits = await phone.sync([swim(0), swim(1, { sourceId: 'detached', kind: 'changed', timing })]);
  assert.deepEqual(edits, [{ entity: 'occurrence', id, fields: timing }]);
});

test('a series that changes its time keeps the row of each date', async () => {
  const phone = device();
  await phone.sync([swim(0), swim(1)]);
  const ids = [...phone.dates().values()];
  await phone.sync([swim(0, {}, TUESDAY + HOUR), swim(1, {}, TUESDAY + HOUR)]);
  assert.deepEqual(
    [...phone.dates()],
    [
      [TUESDAY + HOUR, ids[0]],
      [TUESDAY + WEEK + HOUR, ids[1]],
    ],
  );
  assert.equal(phone.events()[0]?.start, TUESDAY + HOUR);
});

test('events keep their rows when a new phone or a new export gives them other ids', async () => {
  const phone = device();
  await phone.sync([single('Dentist', TUESDAY), swim(0), swim(1)]);
  const ids = phone.events().map(({ id }) => id);
  const renamed = (one: SourceOccurrence) => ({ ...one, sourceId: `new ${one.sourceId}` });
  await phone.sync([single('Dentist', TUESDAY), swim(0), swim(1)].map(renamed));
  await phone.sync([single('Dentist', TUESDAY + DAY), swim(0), swim(1)].map(renamed));
  assert.deepEqual(
    phone
      .events()
      .map(({ id }) => id)
      .sort(),
    ids.sort(),
  );

  await phone.sync([
    renamed(single('Dentist', TUESDAY + DAY)),
    single('Dentist', TUESDAY, { title: 'Other' }),
  ]);
  assert.deepEqual(
    phone
      .events()
      .map(({ title }) => title)
      .sort(),
    ['Dentist', 'Other'],
  );
});

test('what is missing is deleted only inside the range read, and never when it was unreadable', async () => {
  const phone = device();
  await phone.sync([
    single('Early', TUESDAY),
    single('Late', TUESDAY + WEEK),
    single('Bad', TUESDAY + WEEK),
    swim(0),
    swim(1),
  ]);
  await phone.sync([], { range: { start: TUESDAY + DAY, end: range.end }, unreadableIds: ['Bad'] });
  assert.deepEqual(
    phone
      .events()
      .map(({ title }) => title)
      .sort(),
    ['Bad', 'Early', 'swim'],
  );
  assert.deepEqual([...phone.dates().keys()], [TUESDAY]);
  await phone.sync([]);
  assert.deepEqual(phone.events(), []);
});

test('a one-off can become a series and a one-off again', async () => {
  const phone = device();
  await phone.sync([single('swim', TUESDAY)]);
  await phone.sync([swim(0), swim(1)]);
  assert.equal(phone.dates().size, 2);
  await phone.sync([single('swim', TUESDAY + DAY)]);
  assert.deepEqual([phone.dates().size, phone.events().map(({ start }) => start)], [0, [TUESDAY + DAY]]);
});

test('free is context, all-day blocks only when marked busy, and private stays private', async () => {
  const phone = device();
  const timing = onDates('2027-03-02', '2027-03-03');
  await phone.sync([
    single('a', TUESDAY, { shownAs: 'free', isPrivate: true }),
    single('b', TUESDAY, { timing }),
    single('c', TUESDAY, { timing, shownAs: 'busy' }),
  ]);
  assert.deepEqual(
    phone.events().map((event) => [event.context, event.busy, event.private]),
    [
      [true, false, true],
      [false, false, false],
      [false, true, false],
    ],
  );
});

test('empty and over-long text imports as valid text', async () => {
  const phone = device();
  await phone.sync([
    single('a', TUESDAY, { title: ' \n', location: '1 High St\nLeeds\0' }),
    single('b', TUESDAY, { title: `a${'🎉'.repeat(400)}` }),
  ]);
  const [empty, long] = phone.events();
  assert.deepEqual([empty?.title, empty?.location], ['Untitled', '1 High St, Leeds']);
  assert.equal(ENTITIES.event.fields.title.parse(long?.title), `a${'🎉'.repeat(149)}…`);
});

test('an import attaches a checklist once', async () => {
  const phone = device(true);
  phone.save([{ entity: 'template', id: 'kit', fields: { name: 'Swim', items: ['Towel'] } }]);
  const edits = await phone.sync([swim(0), swim(1)]);
  assert.equal(edits.filter(({ entity }) => entity === 'checklistItem').length, 1);
});

test('without Pro a member has one calendar, and the oldest goes on syncing', () => {
  const phone = device();
  const newer = { ...calendar, id: 'newer', createdAt: 2 };
  assert.deepEqual(
    [canConnectAnother(phone.view, 'me'), canConnectAnother(phone.view, 'partner')],
    [false, true],
  );
  phone.save([{ entity: 'calendar', id: newer.id, fields: newer }]);
  assert.deepEqual(
    [calendar, newer].map((one) => isPausedByPlan(phone.view, one)),
    [false, true],
  );
  assert.equal(isPausedByPlan({ ...phone.view, isPro: true }, newer), false);
});

test('a new address drops the link to a saved place, and keeps the minutes', async () => {
  const phone = device();
  const [{ id } = { id: '' }] = await phone.sync([single('Dentist', TUESDAY, { location: '1 High St' })]);
  phone.save([{ entity: 'event', id, fields: { placeId: 'surgery', travelMin: 40 } }]);
  await phone.sync([single('Dentist', TUESDAY + DAY, { location: '1 High St' })]);
  assert.equal(phone.events()[0]?.placeId, 'surgery');
  await phone.sync([single('Dentist', TUESDAY + DAY, { location: '9 Low Rd' })]);
  assert.deepEqual(
    phone.events().map(({ placeId, travelMin }) => [placeId, travelMin]),
    [[null, 40]],
  );
});
