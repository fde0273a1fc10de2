import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  answerLearnedTime,
  fixesFor,
  formOfPlace,
  learnedTimes,
  linkToPlace,
  mergePlaces,
  mergeTargets,
  placeForm,
  placeFormEdits,
  tripEdits,
} from '..';
import { rowWithDefaults as row } from '../../model';
import { listedRows, viewOf, withEdits } from '../../rows';
import { agendaOf } from '../../schedule';
import { DAY, MINUTE, readWallTime, spanOfDates, zoneNamed } from '../../time';

const zone = zoneNamed('Europe/London');
const at = (time) => readWallTime(zone, `2027-03-02T${time}`);
const me = row('member', 'me', { role: 'organiser', userId: 'me' });
const pool = row('place', 'pool', { name: 'Pool', driveMin: 20, walkMin: 50 });
const event = (id, start, end, more) =>
  row('event', id, { memberId: 'me', title: id, start: at(start), end: at(end), ...more });

function household(lists) {
  const household = [row('household', 'home', { timeZone: zone.name })];
  return viewOf(
    listedRows({
      household,
      member: [me],
      entitlement: [row('entitlement', 'me', { isPro: true })],
      place: [pool],
      ...lists,
    }),
    0,
  );
}

const after = (view, edits) => ({ ...view, rows: withEdits(view.rows, edits) });
const dayOf = (view, date = '2027-03-02') => agendaOf(view, 'me', spanOfDates(zone, date));
const minutesThere = (view, date) => dayOf(view, date).trips[0]?.minutes;

test('a trip is changed for one date or for the series, and each mode has its own minutes', () => {
  const view = household({
    event: [event('swim', '09:00', '10:00', { location: 'Pool', repeat: 'FREQ=DAILY' })],
  });
  const changed = (form) => {
    const whole = { minutes: null, mode: 'drive', route: 'auto', scope: 'this', remember: false, ...form };
    const edited = after(
      view,
      tripEdits(view, dayOf(view).items[0], whole, null, () => 'new'),
    );
    return [minutesThere(edited), minutesThere(edited, '2027-03-03')];
  };
  assert.deepEqual(changed({ minutes: 35 }), [35, 20]);
  assert.deepEqual(changed({ mode: 'walk', scope: 'all' }), [50, 50]);
  assert.deepEqual(changed({ route: 'none' }), [undefined, 20]);
});

test('a private location is linked without becoming a name of the place', () => {
  const linked = (more) => {
    const view = household({
      event: [event('swim', '09:00', '10:00', { location: 'Riverside, 3 Mill Lane', ...more })],
    });
    const edited = after(view, linkToPlace(view.rows, me, dayOf(view).items[0], pool));
    return [minutesThere(edited), edited.rows.get('place', 'pool').aliases];
  };
  assert.deepEqual(linked({}), [20, ['Riverside, 3 Mill Lane']]);
  assert.deepEqual(linked({ private: true }), [20, []]);
});

test('a renamed or merged place keeps the trips of its events, and a private one is not merged', () => {
  const [baths, clinic] = [
    row('place', 'baths', { name: 'Baths' }),
    row('place', 'clinic', { name: 'Clinic', privateTo: 'me' }),
  ];
  const view = household({
    place: [pool, baths, clinic],
    event: [event('swim', '09:00', '10:00', { location: 'Pool' })],
  });
  const opened = formOfPlace(view.rows, pool);
  assert.equal(
    minutesThere(after(view, placeFormEdits(view.rows, 'pool', opened, { ...opened, name: 'Lido' }))),
    20,
  );
  assert.equal(minutesThere(after(view, mergePlaces(view.rows, me, pool, baths))), 20);
  assert.deepEqual(mergeTargets(view.rows, pool), [baths]);
  assert.match(
    placeForm(view.rows, pool).safeParse({ ...opened, name: 'baths' }).error.issues[0].message,
    /already means Baths/,
  );
});

test('each fix that is offered mends the short trip', () => {
  const view = household({
    event: [event('call', '08:00', '08:50'), event('swim', '09:00', '10:00', { location: 'Pool' })],
  });
  const fixes = fixesFor(view, me, dayOf(view).trips[0], at('07:00'));
  assert.deepEqual(
    fixes.map(({ kind, minutes }) => [kind, minutes]),
    [['leaveEarly', 10]],
  );
  assert.equal(dayOf(after(view, fixes[0].edits)).trips[0].shortMin, 0);
});

test('a time is learned from three plausible timings that differ, and asked about once', () => {
  const timed = (...lengths) =>
    household({
      arrival: lengths.map((minutes, day) => {
        const arrivedAt = at('09:00') + day * DAY;
        return row('arrival', `${day}`, {
          memberId: 'me',
          placeId: 'pool',
          mode: 'drive',
          arrivedAt,
          leftAt: arrivedAt - minutes * MINUTE,
        });
      }),
    });
  const offers = (view) => learnedTimes(view, 'me').map(({ minutes }) => minutes);
  assert.deepEqual([timed(30, 31), timed(30, 31, 0, 200), timed(30, 20, 31), timed(29, 33, 31)].map(offers), [
    [],
    [],
    [],
    [30],
  ]);
  const view = timed(29, 33, 31);
  const declined = after(view, answerLearnedTime(learnedTimes(view, 'me')[0], false));
  assert.deepEqual([offers(declined), declined.rows.get('place', 'pool').driveMin], [[], 20]);
});
