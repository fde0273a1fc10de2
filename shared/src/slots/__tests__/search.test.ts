import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { RowFields, SlotLimit } from '../../model';
import { TODAY, TestHousehold } from '../../schedule/__tests__/household';
import { findSlots, type SlotOptions } from '..';

const FRIDAY = '2027-05-14';

function offers(
  home: TestHousehold,
  fields: RowFields<'task'> = {},
  now = '07:00',
  options?: SlotOptions,
): string[] {
  return findSlots(home.view, home.task(fields), home.at(now), options).map(({ start }) => home.show(start));
}

const limited = (home: TestHousehold, ...limits: SlotLimit[]) => offers(home, { deadline: FRIDAY, limits });

test('three slots an hour apart are offered, earliest first when nothing else counts', () => {
  assert.deepEqual(offers(new TestHousehold(), { estimateMin: 20 }), ['08:00', '09:30', '11:00']);
});

test('peak hours win for a high-energy task, however late, and low hours come last', () => {
  const home = new TestHousehold();
  home.event('05-11T09:00', '05-12T12:00');
  assert.deepEqual(offers(home, { energy: 'high', deadline: FRIDAY }, '13:10'), [
    '05-13T09:00',
    '05-13T11:00',
    '16:00',
  ]);
  assert.deepEqual(
    offers(home, { energy: 'high', deadline: FRIDAY, estimateMin: 210 }, '13:10')[0],
    '05-13T08:30',
  );
});

test('the best pair is offered when the best slot has no partner', () => {
  const home = new TestHousehold().profile({ peakStart: 18 * 60, peakEnd: 21 * 60 }, [17, 20]);
  assert.deepEqual(offers(home, { energy: 'high' }), ['19:00', '17:00']);
});

test('a slot keeps one buffer from each neighbour, and starts on the first mark of a gap', () => {
  const between = (nextStart: string) => {
    const home = new TestHousehold();
    home.event('08:00', '12:05');
    home.event(nextStart, '20:00');
    return offers(home, { estimateMin: 45 });
  };
  assert.deepEqual([between('13:20'), between('13:19')], [['12:20'], []]);
});

test('nothing starts within five minutes of now, its trip included', () => {
  const home = new TestHousehold().place('Bank', 10).profile({ bufferMin: 30 });
  assert.equal(offers(home, {}, '10:01')[0], '10:10');
  assert.equal(offers(home, { location: 'Bank' }, '10:01')[0], '10:20');
  home.event('09:00', '09:55');
  assert.equal(offers(home, {}, '10:01')[0], '10:25');
});

test('a slot ends before the due date begins, or by the due time', () => {
  const home = new TestHousehold();
  assert.deepEqual(offers(home, { deadline: TODAY }), []);
  assert.deepEqual(offers(home, { deadline: TODAY, dueTime: 11 * 60 }), ['08:00', '10:00']);
  assert.deepEqual(
    offers(home, { deadline: '2199-01-01', limits: [{ kind: 'afterItem', title: 'never' }] }),
    [],
  );
});

test('only blocking items of the assignee take time', () => {
  const home = new TestHousehold({ timeZone: 'America/Denver' });
  home.event('08:00', '20:00', { context: true, drainScore: 3 });
  home.event('08:00', '20:00', { memberId: 'kit' });
  home.allDay(TODAY, '2027-05-11');
  assert.deepEqual([offers(home, { errand: true })[0], offers(home, { memberId: 'kit' })], ['08:00', []]);
  home.allDay(TODAY, '2027-05-11', { busy: true });
  home.event('05-11T06:00', '05-13T10:00');
  assert.equal(offers(home, { deadline: FRIDAY })[0], '05-13T10:15');
});

test('on a drained day an errand ends by noon, and a calm later day comes first', () => {
  const home = new TestHousehold();
  home.event('18:30', '21:00', { drainScore: 2 });
  assert.deepEqual(offers(home, { errand: true }, '09:40'), ['09:45']);
  assert.equal(offers(home, { deadline: FRIDAY })[0], '05-11T08:00');
});

test('a low-energy day takes no errand and no high-energy task', () => {
  const home = new TestHousehold();
  home.dayPlan(TODAY, { lowEnergy: true });
  assert.deepEqual(
    [offers(home, { errand: true }), offers(home, { energy: 'high' }), offers(home).length],
    [[], [], 3],
  );
});

test('the window is per weekday, and one date can change it or be away', () => {
  const home = new TestHousehold().profile({
    windows: [null, null, null, null, { start: 600, end: 660 }, null, null],
  });
  home.dayPlan('2027-05-11', { window: { start: 1260, end: 1320 } });
  home.dayPlan('2027-05-12', { window: { start: 600, end: 700 }, away: true });
  assert.deepEqual(offers(home, { deadline: FRIDAY }), ['05-11T21:00', '05-13T10:00']);
  assert.equal(limited(home, { kind: 'inHours', start: 360, end: 720 })[0], '05-13T10:00');
  assert.deepEqual(offers(home, { limits: [{ kind: 'inHours', start: 360, end: 720 }] }), []);
});

test('a window may cross midnight, and keeps its wall times when clocks change', () => {
  const nights = new TestHousehold().profile({}, [22, 3]);
  assert.deepEqual(offers(nights, { dueTime: 360, estimateMin: 45 }), ['22:00', '23:45', '05-11T01:30']);
  const autumn = new TestHousehold({ timeZone: 'America/Chicago' }).profile({}, [16, 19]);
  assert.deepEqual(offers(autumn, { deadline: '2027-11-08' }, '11-07T00:15'), ['11-07T16:00', '11-07T18:00']);
});

test('no slot lies on a trip or a duty, and a wait takes only what can be done anywhere', () => {
  const home = new TestHousehold().place('Dojo', 25);
  const judo = home.event('08:00', '09:10', { memberId: 'kit', location: 'Dojo' });
  for (const kind of ['take', 'collect'] as const) home.duty(judo, kind, 'ana');
  assert.equal(offers(home, { estimateMin: 15 })[0], '09:55');
  assert.equal(offers(home, { estimateMin: 15, anywhere: true })[0], '08:15');
  assert.equal(
    offers(home.place('Bank', 5).pair('Dojo', 'Bank', 5), { estimateMin: 15, location: 'Bank' })[0],
    '08:20',
  );
});

test('a task with a location needs room for its trips, which may leave the window', () => {
  const home = new TestHousehold().place('Bank', 10);
  assert.deepEqual(
    home.showAll(findSlots(home.view, home.task({ location: 'Bank' }), home.at('07:00'))[0]!.trips),
    ['07:50 08:00', '09:00 09:10'],
  );
  home.event('08:00', '12:00');
  home.event('13:45', '20:00');
  assert.deepEqual([offers(home).length, offers(home, { location: 'Bank' })], [1, []]);
});

test('an errand prefers to be next to a visit to its place, and a day without tasks is preferred', () => {
  const home = new TestHousehold().place('Bank', 10);
  const visit = home.event('05-11T10:00', '05-11T11:00', { location: 'Bank' });
  const [slot] = findSlots(
    home.view,
    home.task({ location: 'Bank', errand: true, deadline: FRIDAY }),
    home.at('07:00'),
  );
  assert.deepEqual([home.show(slot!.start), slot?.facts.nearVisit?.ref.sourceId], ['05-11T08:30', visit.id]);
  home.block(home.task(), home.span('19:00', '20:00'));
  assert.equal(offers(home, { deadline: '2027-05-24' })[0], '05-11T08:00');
});

test('stated hours override the window, whose part of them comes first', () => {
  const home = new TestHousehold();
  const period = (from: string, to: string, statesHours: boolean): SlotLimit => ({
    kind: 'period',
    from: home.at(from),
    to: home.at(to),
    statesHours,
  });
  assert.deepEqual(limited(home, period('05-11T06:00', '05-11T12:00', true)), [
    '05-11T08:00',
    '05-11T10:00',
    '05-11T06:00',
  ]);
  assert.deepEqual(limited(home, period('17:00', '05-11T00:00', true)), ['17:00', '19:00', '21:00']);
  assert.deepEqual(limited(home, period('05-12T00:00', '05-13T00:00', false)), [
    '05-12T08:00',
    '05-12T10:00',
    '05-12T12:00',
  ]);
  assert.deepEqual(limited(home, { kind: 'inHours', start: 1260, end: 1350 }), [
    '21:00',
    '05-11T21:00',
    '05-12T21:00',
  ]);
  assert.deepEqual(offers(home, { limits: [{ kind: 'inHours', start: 0, end: 540 }] }, '00:10'), [
    '08:00',
    '06:00',
  ]);
});

test('a clock time is offered first if it is free, then the nearest times that day', () => {
  const home = new TestHousehold();
  assert.deepEqual(limited(home, { kind: 'startAt', at: home.at('05-11T14:20') }), [
    '05-11T14:20',
    '05-11T12:15',
    '05-11T16:30',
  ]);
  assert.equal(limited(home, { kind: 'startAt', at: home.at('22:07') })[0], '22:07');
  home.event('09:30', '10:30');
  assert.deepEqual(limited(home, { kind: 'startAt', at: home.at('10:00') }), ['10:45', '08:15', '12:45']);
});

test('limits on days, hours and other items add up', () => {
  const home = new TestHousehold();
  home.event('05-12T08:30', '05-12T09:00', { title: 'School run' });
  home.event('05-13T10:00', '05-13T11:00', { title: 'Dentist' });
  assert.equal(
    limited(home, { kind: 'notOnDate', date: TODAY }, { kind: 'notOnWeekdays', weekdays: [2] })[0],
    '05-12T09:15',
  );
  assert.equal(
    limited(home, { kind: 'onWeekdays', weekdays: [2] }, { kind: 'notInHours', start: 1320, end: 600 })[0],
    '05-11T10:00',
  );
  assert.equal(limited(home, { kind: 'notBefore', at: home.at('11:20') })[0], '11:20');
  assert.equal(limited(home, { kind: 'afterItem', title: 'school run' })[0], '05-12T09:15');
  assert.deepEqual(limited(home, { kind: 'beforeItem', title: 'dentist' }), ['05-13T08:00']);
  assert.deepEqual(offers(home, { allowedHours: { start: 1080, end: 1380 } }), ['18:00']);
});

test('dismissed times do not come back', () => {
  const home = new TestHousehold();
  const task = home.task();
  home.add('proposal', 'p1', {
    taskId: task.id,
    memberId: 'ana',
    state: 'dismissed',
    ...home.span('08:00', '09:00'),
  });
  home.add('proposal', 'p2', {
    taskId: task.id,
    memberId: 'ana',
    state: 'offered',
    ...home.span('10:00', '11:00'),
  });
  const [slot] = findSlots(home.view, task, home.at('07:00'), { avoid: [home.span('09:00', '10:00')] });
  assert.equal(home.show(slot!.start), '10:00');
});
