import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { RowFields } from '../../model';
import { TestHousehold } from '../../schedule/__tests__/household';
import { MINUTE } from '../../time';
import { checkSlot, type SlotOptions } from '..';

/** Out from 09:40 to 12:50 with a wait at 11:00, and a heavy evening. */
function busyDay(): TestHousehold {
  const home = new TestHousehold().place('Gym', 20).place('Bank', 10);
  home.event('10:00', '11:00', { location: 'Gym' });
  home.event('12:00', '12:30', { location: 'Gym' });
  home.event('18:00', '19:00', { drainScore: 3 });
  return home;
}

function blockerAt(
  time: string,
  fields: RowFields<'task'> = {},
  rules?: SlotOptions['rules'],
  home = busyDay(),
) {
  const start = home.at(time);
  const task = home.task({ estimateMin: 10, ...fields });
  return (
    checkSlot(home.view, task, { start, end: start + 10 * MINUTE }, home.at('07:00'), { rules })?.kind ?? null
  );
}

const NOT_MONDAY: RowFields<'task'> = { limits: [{ kind: 'notOnWeekdays', weekdays: [1] }] };
const SOFT: [string, RowFields<'task'>, string][] = [
  ['07:03', {}, 'past'],
  ['05-11T09:00', {}, 'deadline'],
  ['14:00', NOT_MONDAY, 'limit'],
  ['19:55', {}, 'window'],
  ['14:00', { allowedHours: { start: 540, end: 780 } }, 'allowedHours'],
  ['17:45', {}, 'buffer'],
  ['12:55', {}, 'buffer'],
  ['11:20', {}, 'wait'],
  ['14:00', { errand: true }, 'drained'],
];
const CLASHES: typeof SOFT = [
  ['10:30', {}, 'item'],
  ['09:35', {}, 'trip'],
  ['19:20', { location: 'Bank', travelMin: 30 }, 'ownTrip'],
  ['09:35', { location: 'Bank' }, 'makesShort'],
];

test('a time that is not valid names its real blocker', () => {
  for (const [time, fields, kind] of [...SOFT, ...CLASHES]) assert.equal(blockerAt(time, fields), kind, time);
  assert.equal(blockerAt('14:00'), null);
});

test('the re-check of an accepted block refuses only clashes', () => {
  for (const [time, fields] of SOFT) assert.equal(blockerAt(time, fields, 'clashes'), null, time);
  for (const [time, fields, kind] of CLASHES) assert.equal(blockerAt(time, fields, 'clashes'), kind, time);
});

test("a user's own choice is free of the task's limits, and of nothing else", () => {
  for (const [time, fields, kind] of [...SOFT, ...CLASHES]) {
    assert.equal(blockerAt(time, fields, 'ownChoice'), kind === 'limit' ? null : kind, time);
  }
});

test("a task's own block is not in its way, and another task's is", () => {
  const home = busyDay();
  const task = home.task();
  home.block(task, home.span('14:00', '15:00'));
  assert.equal(checkSlot(home.view, task, home.span('14:30', '15:30'), home.at('07:00')), null);
  assert.equal(blockerAt('14:30', {}, 'clashes', home), 'item');
});

test('an errand may not keep the member out during a task planned at home', () => {
  const home = new TestHousehold().place('Farm', 30).place('Coast', 120).profile({ bufferMin: 5 });
  home.event('09:00', '10:00', { location: 'Farm' });
  home.block(home.task(), home.span('10:35', '10:45'));
  home.pair('Farm', 'Coast', 90);
  assert.equal(blockerAt('12:30', { location: 'Coast' }, 'offer', home), 'keepsOut');
});
