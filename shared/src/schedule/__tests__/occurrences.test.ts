import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVERY_DATE, timed } from '../../model';
import { itemOf, occurrenceOf, occurrencesIn } from '..';
import { TODAY, TestHousehold } from './household';

const datesOf = (home: TestHousehold, first: string, count: number) =>
  home.showAll(occurrencesIn(home.view, home.day(first, count)));

test('a series keeps its wall time over a clock change', () => {
  const home = new TestHousehold();
  home.event('10-25T18:00', '10-25T19:30', { repeat: 'FREQ=WEEKLY' });
  assert.deepEqual(datesOf(home, '2027-11-01', 1), ['11-01T18:00 11-01T19:30']);
});

test('a date can be cancelled, paused, retitled or moved to another week', () => {
  const home = new TestHousehold();
  const club = home.event('09:00', '10:00', {
    repeat: 'FREQ=WEEKLY;COUNT=5',
    pauses: [{ from: '2027-05-22', to: '2027-05-24' }],
  });
  home.changeDate(club, '2027-05-17', { cancelled: true });
  home.changeDate(club, '2027-05-31', { title: 'Gala' });
  home.changeDate(club, '2027-06-07', timed(home.span('07-02T11:00', '07-02T12:00')));
  assert.deepEqual(datesOf(home, TODAY, 40), ['09:00 10:00', '05-31T09:00 05-31T10:00']);
  assert.deepEqual(datesOf(home, '2027-07-02', 1), ['07-02T11:00 07-02T12:00']);
  assert.equal(occurrenceOf(home.view, club.id, '2027-05-31')?.title, 'Gala');
  for (const key of ['2027-05-17', '2027-05-24', '2027-05-11', EVERY_DATE])
    assert.equal(occurrenceOf(home.view, club.id, key), null);
});

test('a moved date goes when the rule no longer has it', () => {
  const home = new TestHousehold();
  const club = home.event('09:00', '10:00', { repeat: 'FREQ=WEEKLY;COUNT=1' });
  home.changeDate(club, '2027-05-17', timed(home.span('05-18T09:00', '05-18T10:00')));
  assert.deepEqual(datesOf(home, TODAY, 14), ['09:00 10:00']);
});

test('a long occurrence is found from its last day, with its own changes', () => {
  const home = new TestHousehold();
  const shift = home.event('08:00', '05-15T12:00', { repeat: 'FREQ=WEEKLY' });
  home.changeDate(shift, '2027-05-17', { cancelled: true });
  assert.deepEqual(datesOf(home, '2027-05-15', 1), ['08:00 05-15T12:00']);
  assert.deepEqual(datesOf(home, '2027-05-22', 1), []);
});

test('an all-day series lies on its own dates in any zone', () => {
  const home = new TestHousehold({ timeZone: 'Pacific/Kiritimati' });
  home.allDay('2020-05-10', '2020-05-12', { repeat: 'FREQ=YEARLY' });
  assert.deepEqual(occurrencesIn(home.view, home.day('2027-05-11'))[0]?.dates, {
    startDate: TODAY,
    endDate: '2027-05-12',
  });
  assert.deepEqual([...datesOf(home, '2027-05-09', 1), ...datesOf(home, '2027-05-12', 1)], []);
});

test('a synced series has only the occurrences that it lists', () => {
  const home = new TestHousehold();
  home.calendar('work');
  const series = home.event('09:00', '10:00', { calendarId: 'work', listsOccurrences: true });
  home.changeDate(series, String(home.at('05-12T09:00')), timed(home.span('05-13T15:00', '05-13T16:00')));
  assert.deepEqual(datesOf(home, TODAY, 7), ['05-13T15:00 05-13T16:00']);
});

test('a calendar sets the owner, the mode and the default drain, and takes its events with it', () => {
  const home = new TestHousehold();
  home.calendar('school', { memberId: 'kit', mode: 'context', defaultDrain: 2 });
  home.event('08:00', '09:00', { calendarId: 'school', drainScore: null });
  home.event('09:00', '10:00', { calendarId: 'school', drainScore: 0 });
  home.event('10:00', '11:00', { drainScore: null });
  home.event('11:00', '12:00', { calendarId: 'deleted' });
  assert.deepEqual(
    occurrencesIn(home.view, home.day()).map(({ memberIds, blocking, drainScore }) => [
      memberIds,
      blocking,
      drainScore,
    ]),
    [
      [['kit'], false, 2],
      [['kit'], false, 0],
      [['ana'], true, 1],
    ],
  );
});

test('an event is the own item of each attendee', () => {
  const home = new TestHousehold();
  const { id } = home.event('09:00', '10:00', { attendeeIds: ['ben', 'ana'] });
  assert.deepEqual(
    ['ana', 'ben', 'kit'].map((member) => home.agenda(member).commitments.length),
    [1, 1, 0],
  );
  const ref = { sourceId: id, occurrenceKey: EVERY_DATE, part: 'own' } as const;
  assert.equal(itemOf(home.view, { ...ref, memberId: 'ben' })?.start, home.at('09:00'));
  assert.equal(itemOf(home.view, { ...ref, memberId: 'kit' }), null);
});

test('an event that ends at midnight belongs to one day, and so does one of no length', () => {
  const home = new TestHousehold();
  home.event('22:00', '05-11T00:00');
  home.event('05-11T00:00', '05-11T00:00');
  assert.deepEqual(home.showAll(home.agenda().items), ['22:00 05-11T00:00']);
  assert.deepEqual(home.showAll(home.agenda('ana', '2027-05-11').items), ['05-11T00:00 05-11T00:00']);
});

test('a block counts while its task lives, is still theirs and was not done ahead of it', () => {
  const home = new TestHousehold();
  home.block(home.task(), home.span('08:00', '09:00'));
  home.block(home.task({ memberId: 'ben' }), home.span('10:00', '11:00'), 'ana');
  home.block(home.task({ deleted: true }), home.span('12:00', '13:00'));
  home.block(home.task({ parentId: 'deleted' }), home.span('14:00', '15:00'));
  home.block(home.task({ doneAt: home.at('07:00'), location: 'Shop' }), home.span('16:00', '17:00'));
  const { items, trips } = home.agenda();
  assert.deepEqual(
    items.map(({ start, blocking, done }) => [home.show(start), blocking, done]),
    [
      ['08:00', true, false],
      ['16:00', false, true],
    ],
  );
  assert.deepEqual(trips, []);
});
