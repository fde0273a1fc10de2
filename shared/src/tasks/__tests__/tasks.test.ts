import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EMPTY_DRAFT } from '../../language';
import type { Row, RowEdit } from '../../model';
import { withEdits, type HouseholdView } from '../../rows';
import { TestHousehold } from '../../schedule/__tests__/household';
import { findSlots } from '../../slots';
import {
  acceptTime,
  blockOf,
  changeTask,
  declineTask,
  dismissTimes,
  giveTask,
  markDone,
  progressOf,
  removeTask,
  reopenTask,
  saveSteps,
  statusOfTask,
  stepsOf,
  taskForm,
  taskFormChanges,
  taskFormOf,
  taskFromDraft,
  taskGroups,
} from '..';

const edited = (view: HouseholdView, edits: RowEdit[]) => ({ ...view, rows: withEdits(view.rows, edits) });
const current = ({ rows }: HouseholdView, { id }: Row<'task'>) =>
  rows.get('task', id) ?? assert.fail(`${id} is gone`);

test('status goes from open to scheduled, back to open after a miss, and to overdue after the due date', () => {
  const home = new TestHousehold();
  const task = home.task();
  const statusAt = (time: string) => statusOfTask(home.view, task, home.at(time));
  assert.equal(statusAt('07:00'), 'open');
  home.block(task, home.span('09:00', '10:00'));
  assert.deepEqual(['09:59', '10:00', '05-11T23:59', '05-12T00:00'].map(statusAt), [
    'scheduled',
    'open',
    'open',
    'overdue',
  ]);
  assert.equal(statusOfTask(home.view, { ...task, dueTime: 720 }, home.at('05-11T12:00')), 'overdue');
  assert.equal(statusOfTask(home.view, { ...task, doneAt: 1 }, home.at('06-01T00:00')), 'done');
});

test('a parent is done when its live steps are, and an untick or a new step reopens it', () => {
  const home = new TestHousehold();
  const parent = home.task();
  const steps = [1, 1, null, null].map((doneAt, order) => home.task({ parentId: parent.id, doneAt, order }));
  const now = home.at('07:00');
  assert.deepEqual(progressOf(home.view.rows, parent), { done: 2, total: 4, fraction: 0.5 });

  const done = edited(home.view, markDone(home.view.rows, parent, now));
  assert.equal(statusOfTask(done, parent, now), 'done');
  const unticked = edited(done, reopenTask(done.rows, parent));
  assert.equal(progressOf(unticked.rows, parent)?.done, 3);
  const longer = edited(
    done,
    saveSteps(done, parent, [...steps, { title: 'One more', estimateMin: 5 }], { now, newId: () => 'new' }),
  );
  assert.deepEqual(
    [statusOfTask(longer, parent, now), progressOf(longer.rows, parent)?.fraction],
    ['open', 0.8],
  );
  const shorter = edited(
    home.view,
    saveSteps(home.view, parent, steps.slice(0, 2), { now, newId: () => 'new' }),
  );
  assert.equal(statusOfTask(shorter, parent, now), 'done');
});

test('done gives back a block that has not begun, and keeps one that has', () => {
  const home = new TestHousehold();
  const task = home.task();
  const block = home.block(task, home.span('09:00', '10:00'));
  const blockAfterDoneAt = (time: string) =>
    blockOf(edited(home.view, markDone(home.view.rows, task, home.at(time))).rows, task);
  assert.equal(blockAfterDoneAt('08:00'), undefined);
  assert.equal(blockAfterDoneAt('09:30'), block);
});

test('proposals are offered, accepted or dismissed, and a dismissed time does not come back', () => {
  const home = new TestHousehold();
  const task = home.task();
  const now = home.at('07:00');
  const shown = (view: HouseholdView) =>
    findSlots(view, task, now).map((slot) => ({ ...slot, reason: 'Free.' }));
  const first = shown(home.view);
  const passed = edited(home.view, dismissTimes(task, 'ana', first));
  const among = shown(passed);
  assert.ok(among.every((one) => first.every((other) => one.end <= other.start || other.end <= one.start)));
  const accept = (view: HouseholdView, index: number) =>
    edited(view, acceptTime(view.rows, task, among[index] ?? assert.fail(), { viewerId: 'ana', now, among }));
  const { rows } = accept(accept(passed, 0), 1);
  const states = rows.under('proposal', task.id).map(({ state }) => state);
  assert.deepEqual(states.sort(), ['accepted', 'dismissed', 'dismissed', 'dismissed', 'offered', 'offered']);
  assert.deepEqual(home.showAll(rows.under('block', task.id)), home.showAll(among.slice(1, 2)));
});

test('a given task takes its steps along and leaves its times behind, and a declined one returns', () => {
  const home = new TestHousehold();
  const parent = home.task({ private: true });
  const step = home.task({ parentId: parent.id, private: true });
  home.block(step, home.span('09:00', '10:00'));
  const holders = (view: HouseholdView) =>
    [parent, step]
      .map((task) => current(view, task))
      .map((task) => [task.memberId, task.givenBy, task.declinedBy, task.private]);

  const given = edited(home.view, giveTask(home.view.rows, parent, 'ana', 'ben'));
  assert.deepEqual(holders(given), Array(2).fill(['ben', 'ana', null, false]));
  assert.deepEqual(given.rows.under('block', step.id), []);
  assert.deepEqual(
    holders(edited(given, declineTask(given.rows, current(given, parent)))),
    Array(2).fill(['ana', null, 'ben', false]),
  );
  assert.equal(
    current(edited(home.view, giveTask(home.view.rows, parent, 'ana', 'kit')), parent).givenBy,
    null,
  );
});

test('steps follow their parent’s deadline, and go with it when it is deleted', () => {
  const home = new TestHousehold();
  const parent = home.task();
  const step = home.task({ parentId: parent.id });
  home.block(step, home.span('09:00', '10:00'));
  const { view } = home;
  const moved = current(
    edited(view, changeTask(view.rows, parent, { deadline: '2027-06-01', title: 'New' })),
    step,
  );
  assert.deepEqual([moved.deadline, moved.title], ['2027-06-01', step.title]);
  const { rows } = edited(view, removeTask(view.rows, parent));
  assert.deepEqual([rows.all('task'), stepsOf(rows, parent.id), rows.under('block', step.id)], [[], [], []]);
});

test('the list groups by deadline, has the children’s tasks, and never shows another adult’s lateness', () => {
  const home = new TestHousehold();
  const now = home.at('07:00');
  for (const day of ['30', '17', '11', '10', '09']) home.task({ title: day, deadline: `2027-05-${day}` });
  home.task({ title: 'child', memberId: 'kit', deadline: '2027-05-12' });
  home.task({ title: 'given', memberId: 'ben', givenBy: 'ana', deadline: '2027-05-01' });
  home.task({ title: 'theirs', memberId: 'ben' });
  home.task({ title: 'just done', doneAt: now });
  home.task({ title: 'long done', doneAt: home.at('04-01T09:00') });
  const me = home.view.rows.get('member', 'ana') ?? assert.fail();
  assert.deepEqual(
    taskGroups(home.view, me, now).map(
      ({ key, tasks }) => `${key}: ${tasks.map(({ title }) => title).join()}`,
    ),
    [
      'needsDate: 09',
      'today: 10',
      'tomorrow: 11',
      'thisWeek: child,17',
      'later: 30',
      'given: given',
      'done: just done',
    ],
  );
});

test('what a request leaves out gets its default, and the due date follows a later start', () => {
  const home = new TestHousehold();
  const author = { id: 'new', viewerId: 'ana', now: home.at('07:00') };
  const task = taskFromDraft(home.view, { ...EMPTY_DRAFT, title: 'Tidy up' }, author);
  assert.deepEqual(
    [task.memberId, task.deadline, task.estimateMin, task.energy],
    ['ana', '2027-05-17', 30, 'medium'],
  );
  const limits = [{ kind: 'notBefore' as const, at: home.at('06-01T00:00') }];
  assert.equal(taskFromDraft(home.view, { ...EMPTY_DRAFT, limits }, author).deadline, '2027-06-08');
});

test('the form keeps the estimate in 5–480, and saves only what changed', () => {
  const opened = taskFormOf(new TestHousehold().task());
  assert.deepEqual(
    [4, 5, 480, 481].map((estimateMin) => taskForm.safeParse({ ...opened, estimateMin }).success),
    [false, true, true, false],
  );
  assert.deepEqual(taskFormChanges(opened, taskForm.parse({ ...opened, title: ' New ', location: '' })), {
    title: 'New',
  });
});
