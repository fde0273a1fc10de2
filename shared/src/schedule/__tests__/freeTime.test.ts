import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVERY_DATE, timed, type RowFields } from '../../model';
import { checkEvent, commitmentOf, drainOf, drainsOf } from '..';
import { TODAY, TestHousehold } from './household';

test('a gap keeps both buffers, one after the earlier item, or one cut to fit', () => {
  const between = (nextStart: string) => {
    const home = new TestHousehold().profile({ bufferMin: 20 });
    home.event('12:00', '13:00');
    home.event(nextStart, '15:00');
    const { buffers, commitments } = home.agenda();
    return [...home.showAll(buffers.slice(1, -1)), `ready ${home.show(commitments[1]?.getReadyAt ?? 0)}`];
  };
  assert.deepEqual(between('13:40'), ['13:00 13:20', '13:20 13:40', 'ready 13:20']);
  assert.deepEqual(between('13:39'), ['13:00 13:20', 'ready 13:19']);
  assert.deepEqual(between('13:20'), ['13:00 13:20', 'ready 13:00']);
  assert.deepEqual(between('13:05'), ['13:00 13:05', 'ready 13:00']);
});

test('back-to-back items keep their outer buffers and are marked', () => {
  const home = new TestHousehold();
  home.event('13:00', '14:00');
  home.event('14:00', '14:30');
  home.event('13:15', '13:30');
  const { buffers, noBreather } = home.agenda();
  assert.deepEqual(home.showAll(buffers), ['12:45 13:00', '14:30 14:45']);
  assert.deepEqual(noBreather, [home.at('14:00')]);
});

test('context and all-day events get no buffer and no trip', () => {
  const home = new TestHousehold();
  home.event('13:00', '14:00', { context: true, location: 'Gym' });
  home.allDay(TODAY, '2027-05-11', { busy: true, location: 'Gym' });
  const { items, buffers, trips, commitments } = home.agenda();
  assert.deepEqual([items.length, buffers, trips, commitments], [2, [], [], []]);
});

test('the order is buffer, trip, item, trip home, buffer', () => {
  const home = new TestHousehold().place('Gym', 25);
  home.event('10:00', '11:00', { location: 'Gym' });
  home.event('11:20', '12:00', { location: 'Gym' });
  const { buffers, commitments } = home.agenda();
  assert.deepEqual(home.showAll(buffers), ['09:20 09:35', '11:00 11:15', '12:25 12:40']);
  assert.deepEqual(
    commitments.map(({ getReadyAt, leaveBy, homeBy }) =>
      [getReadyAt, leaveBy, homeBy].map((at) => at && home.show(at)),
    ),
    [
      ['09:20', '09:35', '12:25'],
      ['11:05', null, '12:25'],
    ],
  );
  for (const commitment of commitments)
    assert.deepEqual(commitmentOf(home.view, commitment.item), commitment);
});

test('drain sums the blocking events that start on a day, with one more from 17:00', () => {
  const home = new TestHousehold();
  home.event('16:59', '18:00', { drainScore: 1 });
  home.event('17:00', '05-11T09:00', { drainScore: 2 });
  home.event('19:00', '20:00', { drainScore: 3, context: true });
  home.event('19:00', '20:00', { drainScore: 3, memberId: 'ben' });
  home.allDay(TODAY, '2027-05-13', { drainScore: 1, busy: true });
  home.allDay(TODAY, '2027-05-13', { drainScore: 3 });
  assert.deepEqual(
    drainsOf(home.view, 'ana', TODAY, 2).map(({ drain, drained }) => [drain, drained]),
    [
      [5, true],
      [0, false],
    ],
  );
});

test('a day is drained at half the threshold, not rounded down', () => {
  const drainedAt = (drainThreshold: number) => {
    const home = new TestHousehold().profile({ drainThreshold });
    home.event('09:00', '10:00', { drainScore: 3 });
    return drainOf(home.view, 'ana', TODAY).drained;
  };
  assert.deepEqual([6, 7].map(drainedAt), [true, false]);
});

test('staying drains an adult as the event would, once, and taking does not', () => {
  const home = new TestHousehold();
  const outing = { memberId: 'kit', location: 'Gym', drainScore: 2 };
  home.duty(home.event('17:30', '18:30', outing), 'stay', 'ana');
  home.duty(home.event('09:00', '10:00', outing), 'take', 'ana');
  home.duty(home.event('12:00', '13:00', { ...outing, attendeeIds: ['ana'] }), 'stay', 'ana');
  assert.equal(drainOf(home.view, 'ana', TODAY).drain, 5);
});

test('a low-energy day counts as drained', () => {
  const home = new TestHousehold();
  home.dayPlan(TODAY, { lowEnergy: true });
  assert.deepEqual(drainOf(home.view, 'ana', TODAY), {
    date: TODAY,
    drain: 0,
    drained: true,
    lowEnergy: true,
  });
});

function movedTo(start: string, end: string, fields: RowFields<'event'> = {}) {
  const home = new TestHousehold().place('Gym', 20);
  home.event('12:00', '13:00', { location: 'Gym' });
  const { id } = home.event('18:00', '18:30', fields);
  if (fields.memberId === 'kit') home.duty(home.lists.event![1]!, 'take', 'ana');
  const edits = [{ entity: 'event', id, fields: timed(home.span(start, end)) }] as const;
  const { blocker, warnings } = checkEvent(
    home.view,
    edits,
    { eventId: id, occurrenceKey: EVERY_DATE },
    home.at('08:00'),
  );
  return [blocker?.kind ?? null, warnings[0]?.kind ?? null];
}

test('a dragged event may not land in the past, on an item or on its trips', () => {
  assert.equal(movedTo('07:30', '08:00')[0], 'past');
  assert.equal(movedTo('12:45', '13:15')[0], 'item');
  assert.equal(movedTo('13:10', '13:40')[0], 'trip');
  assert.deepEqual(movedTo('18:15', '18:45'), [null, null]);
  assert.deepEqual(movedTo('12:15', '12:45', { context: true }), [null, null]);
});

test('a squeezed buffer, a short trip and a duty that clashes only warn', () => {
  assert.deepEqual(movedTo('13:20', '13:50'), [null, 'buffer']);
  assert.deepEqual(movedTo('13:10', '13:40', { location: 'Bank' }), [null, 'short']);
  assert.deepEqual(movedTo('12:30', '13:30', { memberId: 'kit', location: 'Bank' }), [null, 'dutyClash']);
});
