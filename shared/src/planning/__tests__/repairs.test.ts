import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY, TestHousehold } from '../../schedule/__tests__/household';
import { blockOf, stepsOf } from '../../tasks';
import { dueRepairs, freshTime, reviseTask, smallerEstimate } from '..';
import { after } from './support';

test('a block is due for repair once it has passed unmarked, or something has landed on it', () => {
  const home = new TestHousehold();
  const blockAt = (title: string, start: string, end: string, fields = {}) =>
    home.block(home.task({ title, ...fields }), home.span(start, end));
  blockAt('missed', '08:00', '09:00');
  blockAt('done', '07:00', '08:00', { doneAt: 1 });
  blockAt('another adult’s', '07:00', '08:00', { memberId: 'ben' });
  blockAt('under an event', '11:00', '12:00');
  home.event('11:30', '12:30');
  blockAt('under a trip', '14:00', '15:00');
  home.event('15:05', '15:30', { location: 'Town' });
  blockAt('only squeezed', '17:00', '18:00');
  home.event('18:00', '19:00');
  home.event('17:00', '18:00', { context: true });
  assert.deepEqual(
    dueRepairs(home.view, 'ana', home.at('09:00')).map(({ kind, task }) => `${kind}: ${task.title}`),
    ['missed: missed', 'displaced: under an event', 'displaced: under a trip'],
  );
});

test('a refused time is due for repair until a later one has been accepted', () => {
  const home = new TestHousehold();
  const task = home.task();
  const now = home.at('07:00');
  const refused = [{ taskId: task.id, ...home.span('09:00', '10:00'), acceptedAt: now }];
  assert.equal(dueRepairs(home.view, 'ana', now, refused)[0]?.kind, 'refused');
  const repaired = after(home.view, freshTime(home.view, task, now + 1)?.edits ?? [], task.id);
  assert.deepEqual(dueRepairs(repaired.view, 'ana', now + 1, refused), []);
});

test('the new time gives up as little as it must', () => {
  const home = new TestHousehold();
  const freshAt = (time: string, fields = {}) => {
    const task = home.task(fields);
    const fresh = freshTime(home.view, task, home.at(time)) ?? assert.fail();
    const { deadline, dueTime, limits } = after(home.view, fresh.edits, task.id).task;
    return [home.show(fresh.time.start), deadline, dueTime, limits.length];
  };
  const thisMorning = { kind: 'period', from: home.at('06:00'), to: home.at('12:00'), statesHours: true };
  assert.deepEqual(freshAt('10:00', { limits: [thisMorning] }), ['10:05', '2027-05-11', null, 1]);
  assert.deepEqual(freshAt('12:00', { limits: [thisMorning] }), ['12:05', '2027-05-11', null, 0]);
  assert.deepEqual(freshAt('21:00'), ['05-11T08:00', '2027-05-11', 1440, 0]);
  assert.deepEqual(freshAt('12:00', { limits: [thisMorning], deadline: TODAY, dueTime: 720 }), [
    '12:05',
    '2027-05-11',
    null,
    0,
  ]);
});

test('a missed step moves the later ones only when it cannot fit before them', () => {
  const home = new TestHousehold();
  const parent = home.task();
  const [first, second] = [0, 1].map((order) => home.task({ parentId: parent.id, order }));
  assert.ok(first && second);
  home.block(first, home.span('08:00', '09:00'));
  home.block(second, home.span('11:00', '12:00'));
  assert.equal(freshTime(home.view, first, home.at('09:00'))?.stepsMoved, 0);
  const fresh = freshTime(home.view, first, home.at('10:00')) ?? assert.fail();
  const { rows } = after(home.view, fresh.edits, first.id).view;
  assert.equal(fresh.stepsMoved, 1);
  assert.deepEqual(home.showAll(stepsOf(rows, parent.id).flatMap((step) => blockOf(rows, step) ?? [])), [
    '10:05 11:05',
    '11:20 12:20',
  ]);
});

test('the new time says what it gives up', () => {
  const home = new TestHousehold();
  const givenUpAt = (time: string, fields = {}) => {
    const task = home.task(fields);
    const fresh = freshTime(home.view, task, home.at(time)) ?? assert.fail();
    return [fresh.dropsNamedTime, fresh.usesDueDay];
  };
  const limits = [{ kind: 'period', from: home.at('06:00'), to: home.at('12:00'), statesHours: true }];
  assert.deepEqual(givenUpAt('10:00', { limits }), [false, false]);
  assert.deepEqual(givenUpAt('12:00', { limits }), [true, false]);
  assert.deepEqual(givenUpAt('21:00'), [false, true]);
  assert.deepEqual(givenUpAt('21:00', { limits }), [true, true]);
});

test('smaller is half, on a five-minute mark, and never under five', () => {
  const task = new TestHousehold().task();
  assert.deepEqual(
    [60, 45, 7, 5].map((estimateMin) => smallerEstimate({ ...task, estimateMin })),
    [30, 20, 5, null],
  );
});

test('a block follows a new estimate only where there is room', () => {
  const home = new TestHousehold();
  const task = home.task();
  home.block(task, home.span('09:00', '10:00'));
  home.event('10:30', '11:00');
  const endWith = (estimateMin: number) => {
    const { view } = after(
      home.view,
      reviseTask(home.view, task, { estimateMin }, 'ana', home.at('07:00')),
      task.id,
    );
    return home.show(blockOf(view.rows, task)?.end ?? 0);
  };
  assert.deepEqual([30, 90, 120].map(endWith), ['09:30', '10:30', '10:00']);
});
