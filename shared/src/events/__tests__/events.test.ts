import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  blankEventForm,
  changeEvent,
  createEvent,
  eventForm,
  formOfOccurrence,
  removeEvent,
  scopesFor,
  startingAt,
} from '..';
import { dutyIdOf, rowWithDefaults } from '../../model';
import { everyOne } from '../../repeat';
import { listedRows, viewOf, withEdits } from '../../rows';
import { coverOf, occurrencesIn } from '../../schedule';
import { readWallTime, spanOfDates, writeWallTime, zoneNamed } from '../../time';

const zone = zoneNamed('Europe/London');
const member = (id, role) =>
  rowWithDefaults('member', id, { displayName: id, role, userId: role === 'child' ? null : id });

/** A household with one event, made on Tuesday 9 March 2027 at 16:00. Clocks change on the 28th. */
function household(form = {}) {
  let count = 0;
  const editor = { memberId: 'me', newId: () => `event${++count}` };
  let view = viewOf(
    listedRows({
      household: [rowWithDefaults('household', 'home', { timeZone: zone.name })],
      member: [member('me', 'organiser'), member('partner', 'adult'), member('child', 'child')],
      entitlement: [rowWithDefaults('entitlement', 'me', { isPro: true })],
    }),
    0,
  );
  const save = (edits) => void (view = { ...view, rows: withEdits(view.rows, edits) });
  const all = () => occurrencesIn(view, spanOfDates(zone, '2027-03-01', 35));
  const on = (day) => all().find(({ start }) => writeWallTime(zone, start).slice(5, 10) === day);
  const changeOf = (day, fields) => {
    const before = formOfOccurrence(zone, on(day));
    return { before, after: { ...before, ...(typeof fields === 'function' ? fields(before) : fields) } };
  };
  save(
    createEvent(
      view,
      { ...blankEventForm(zone, readWallTime(zone, '2027-03-09T16:00'), 'me'), title: 'Swim', ...form },
      editor,
    ).edits,
  );
  return {
    on,
    save,
    cover: (day) => coverOf(view, on(day)),
    shown: () => all().map(({ start, title }) => `${writeWallTime(zone, start).slice(5)} ${title}`),
    scopes: (day, fields) => scopesFor(zone, on(day), changeOf(day, fields)),
    edits: (day, scope, fields) => changeEvent(view, on(day), changeOf(day, fields), scope, editor).edits,
    change(day, scope, fields) {
      save(this.edits(day, scope, fields));
    },
    remove: (day, scope) => save(removeEvent(zone, on(day), scope)),
  };
}

const weekly = { repeat: everyOne('week') };
const atFive = (form) => startingAt(form, form.startDate, 17 * 60);
const onDate = (date) => (form) => startingAt(form, date, form.startTime);

test('changing this one leaves the other dates alone', () => {
  const home = household(weekly);
  home.change('03-16', 'this', (form) => ({ ...atFive(form), title: 'Gala' }));
  assert.deepEqual(home.shown(), [
    '03-09T16:00 Swim',
    '03-16T17:00 Gala',
    '03-23T16:00 Swim',
    '03-30T16:00 Swim',
  ]);
});

test('changing all from a later date keeps the first date and the wall time', () => {
  const home = household(weekly);
  home.change('03-30', 'all', atFive);
  assert.deepEqual(home.shown(), [
    '03-09T17:00 Swim',
    '03-16T17:00 Swim',
    '03-23T17:00 Swim',
    '03-30T17:00 Swim',
  ]);
});

test('this and later keeps the count, and the changes to earlier dates', () => {
  const home = household({ repeat: { ...everyOne('week'), times: 3 } });
  home.change('03-09', 'this', { title: 'Trial' });
  home.change('03-16', 'later', onDate('2027-03-17'));
  assert.deepEqual(home.shown(), ['03-09T16:00 Trial', '03-17T16:00 Swim', '03-24T16:00 Swim']);
});

test('renaming this and later from a moved date does not move the rest', () => {
  const home = household(weekly);
  home.change('03-16', 'this', (form) => startingAt(form, '2027-03-18', 600));
  home.change('03-18', 'later', { title: 'Squad' });
  assert.deepEqual(home.shown(), [
    '03-09T16:00 Swim',
    '03-18T10:00 Squad',
    '03-23T16:00 Squad',
    '03-30T16:00 Squad',
  ]);
});

test('a skipped week stays skipped when the series moves to another weekday', () => {
  const home = household(weekly);
  home.remove('03-23', 'this');
  home.change('03-09', 'all', onDate('2027-03-10'));
  assert.deepEqual(home.shown(), ['03-10T16:00 Swim', '03-17T16:00 Swim', '03-31T16:00 Swim']);
});

test('both parts of a split series keep their agreed duties', () => {
  const home = household({ ...weekly, memberIds: ['child'], location: 'Pool' });
  const fields = { eventId: 'event1', occurrenceKey: '*', kind: 'take', cover: 'adult', memberId: 'partner' };
  home.save([{ entity: 'duty', id: dutyIdOf('event1', '*', 'take'), fields }]);
  home.change('03-23', 'later', atFive);
  assert.deepEqual([home.on('03-16').event.id, home.on('03-30').event.id], ['event2', 'event1']);
  assert.deepEqual([home.cover('03-16').take.state, home.cover('03-30').take.state], ['agreed', 'agreed']);
});

test('a repeat can be started, paused and stopped', () => {
  const home = household();
  home.change('03-09', 'all', weekly);
  home.change('03-09', 'all', { pauses: [{ from: '2027-03-15', to: '2027-03-19' }] });
  home.change('03-23', 'later', { repeat: null });
  assert.deepEqual(home.shown(), ['03-09T16:00 Swim', '03-23T16:00 Swim']);
});

test('deleting takes this one, this and later, or all', () => {
  const home = household(weekly);
  home.remove('03-16', 'this');
  home.remove('03-30', 'later');
  assert.deepEqual(home.shown(), ['03-09T16:00 Swim', '03-23T16:00 Swim']);
  home.remove('03-23', 'all');
  assert.deepEqual(home.shown(), []);
});

test('only the scopes that can hold a change are offered', () => {
  const home = household(weekly);
  assert.deepEqual(home.scopes('03-16', atFive), ['this', 'later', 'all']);
  assert.deepEqual(home.scopes('03-09', atFive), ['this', 'all']);
  assert.deepEqual(home.scopes('03-16', onDate('2027-03-17')), ['this', 'later']);
  assert.deepEqual(home.scopes('03-16', { notes: 'Goggles' }), ['later', 'all']);
});

test('only what was changed is written', () => {
  assert.deepEqual(household().edits('03-09', 'all', { title: 'Gala' }), [
    { entity: 'event', id: 'event1', fields: { title: 'Gala' } },
  ]);
});

test('an all-day event is stored as dates, and a child’s event is theirs and never private', () => {
  const { event } = household({
    allDay: true,
    endDate: '2027-03-10',
    memberIds: ['me', 'child'],
    private: true,
  }).on('03-09');
  assert.deepEqual(
    [event.startDate, event.endDate, event.start, event.memberId, event.attendeeIds, event.private],
    ['2027-03-09', '2027-03-11', null, 'child', ['me'], false],
  );
});

test('an end before the start is refused beside the field', () => {
  const form = {
    ...blankEventForm(zone, readWallTime(zone, '2027-03-09T16:00'), 'me'),
    title: 'Swim',
    endTime: 900,
  };
  const [issue] = eventForm.safeParse(form).error.issues;
  assert.deepEqual([issue.path, issue.message], [['endDate'], 'Choose an end after the start.']);
});
