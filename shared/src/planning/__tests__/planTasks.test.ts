import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { TODAY, TestHousehold } from '../../schedule/__tests__/household';
import { checkSlotIn, diaryOf, slotsByTime, type Diary } from '../../slots';
import { blockOf, stepsOf, type Task } from '../../tasks';
import { MINUTE, dayAt, instantOn, shiftDate } from '../../time';
import { giveAnotherWeek, planEdits, planTasks, scheduleSteps, viewAfter, type TaskPlan } from '..';
import { writingAt } from './support';

const timesOf = (home: TestHousehold, { placed }: TaskPlan) =>
  placed.map(({ task, slot }) => `${task.title} ${home.show(slot.start)}`);

test('an urgent task is placed before one that would like the same peak', () => {
  const home = new TestHousehold().profile({}, [9, 10]);
  home.task({ title: 'later', energy: 'high', deadline: '2027-05-14' });
  home.task({ title: 'urgent' });
  assert.deepEqual(timesOf(home, planTasks(home.view, 'ana', home.at('07:00'))), [
    'urgent 09:00',
    'later 05-11T09:00',
  ]);
});

test('among tasks due together, the high-energy one gets the peak', () => {
  const home = new TestHousehold().profile({ peakStart: 540, peakEnd: 600 }, [9, 13]);
  home.task({ title: 'plain' });
  home.task({ title: 'hard', energy: 'high' });
  assert.deepEqual(timesOf(home, planTasks(home.view, 'ana', home.at('07:00'))), [
    'hard 09:00',
    'plain 10:15',
  ]);
});

test('the daily cap counts accepted blocks, which never move, and what does not fit is named', () => {
  const home = new TestHousehold().profile({ dailyTaskCapMin: 120 });
  home.block(home.task({ title: 'accepted' }), home.span('08:00', '09:00'));
  home.task({ title: 'first' });
  home.task({ title: 'second' });
  home.task({ title: 'late', deadline: '2027-05-09' });
  const plan = planTasks(home.view, 'ana', home.at('07:00'));
  assert.deepEqual(timesOf(home, plan), ['first 09:15']);
  assert.deepEqual(
    plan.unplaced.map(({ task, cause }) => `${task.title} ${cause}`),
    ['late due', 'second cap'],
  );
});

test('tasks whose dates have gone by can all be given another week, and are then planned', () => {
  const home = new TestHousehold();
  const past = { deadline: '2027-05-03', dueTime: 720 };
  const tasks = [home.task({ title: 'plain', ...past }), home.task({ title: 'big', ...past })];
  home.task({ title: 'step', parentId: tasks[1]?.id, ...past });
  const now = home.at('07:00');
  assert.deepEqual(planTasks(home.view, 'ana', now).placed, []);
  const { placed, unplaced } = planTasks(
    viewAfter(home.view, giveAnotherWeek(home.view, tasks, now)),
    'ana',
    now,
  );
  assert.deepEqual(placed.map(({ task }) => `${task.title} ${task.deadline}`).sort(), [
    'plain 2027-05-17',
    'step 2027-05-17',
  ]);
  assert.deepEqual(unplaced, []);
});

test('a drained day is used only when no other day will do', () => {
  const home = new TestHousehold();
  home.event('18:00', '20:00', { drainScore: 3 });
  home.task({ title: 'can wait', energy: 'high', deadline: '2027-05-13' });
  home.task({ title: 'cannot' });
  assert.deepEqual(timesOf(home, planTasks(home.view, 'ana', home.at('07:00'))), [
    'cannot 08:00',
    'can wait 05-11T09:00',
  ]);
});

test('an errand goes beside a trip to the same place', () => {
  const home = new TestHousehold().place('Town', 20);
  const visit = home.event('11:00', '12:00', { location: 'Town' });
  home.task({ location: 'Town', errand: true, estimateMin: 20, deadline: '2027-05-13' });
  const [errand] = planTasks(home.view, 'ana', home.at('07:00')).placed;
  assert.equal(errand?.slot.facts.nearVisit?.title, visit.title);
});

const steps = (...minutes: number[]) =>
  minutes.map((estimateMin, index) => ({ title: `step ${index + 1}`, estimateMin }));

test('Schedule all keeps the order, even where a later step would fit an earlier gap', () => {
  const home = new TestHousehold();
  home.event('08:45', '12:00');
  const parent = home.task();
  home.block(parent, home.span('17:00', '18:00'));
  const result = scheduleSteps(home.view, parent, steps(60, 10), writingAt(home.at('07:00')));
  assert.ok('edits' in result);
  const { rows } = viewAfter(home.view, result.edits);
  assert.deepEqual(home.showAll(stepsOf(rows, parent.id).flatMap((step) => blockOf(rows, step) ?? [])), [
    '12:15 13:15',
    '13:30 13:40',
  ]);
  assert.equal(blockOf(rows, parent), undefined);
});

test('Schedule all gives up the peak and the daily cap before it gives up', () => {
  const home = new TestHousehold().profile({ peakStart: 660, peakEnd: 720, dailyTaskCapMin: 60 }, [8, 12]);
  const result = scheduleSteps(
    home.view,
    home.task({ energy: 'high' }),
    steps(60, 60, 60),
    writingAt(home.at('07:00')),
  );
  assert.ok('placed' in result);
  assert.deepEqual(
    result.placed.map(({ slot }) => home.show(slot.start)),
    ['08:00', '09:15', '11:00'],
  );
});

test('Schedule all places none when one step does not fit, and names it', () => {
  const home = new TestHousehold().profile({}, [8, 10]);
  const result = scheduleSteps(home.view, home.task(), steps(60, 60, 5), writingAt(home.at('07:00')));
  assert.ok('unplaced' in result);
  assert.match(result.message, /^“step 2” does not fit/);
});

test('Schedule all leaves the steps that already have good times where they are', () => {
  const home = new TestHousehold();
  const parent = home.task();
  const first = home.task({ parentId: parent.id });
  home.block(first, home.span('17:00', '18:00'));
  const result = scheduleSteps(home.view, parent, [first, ...steps(30)], writingAt(home.at('07:00')));
  assert.ok('placed' in result);
  assert.deepEqual(home.showAll(result.placed.map(({ slot }) => slot)), ['18:15 18:45']);
});

const quarters = (least: number, most: number) =>
  fc.integer({ min: least / 15, max: most / 15 }).map((n) => n * 15);
const smallWeek = fc.record({
  bufferMin: fc.constantFrom(0, 15, 15),
  dailyTaskCapMin: fc.constantFrom(120, 180, 720),
  events: fc.array(
    fc.record({
      day: fc.nat(1),
      minute: quarters(600, 840),
      length: quarters(15, 90),
      drainScore: fc.constantFrom(0, 0, 3),
      location: fc.constantFrom(null, null, 'Town'),
    }),
    { minLength: 1, maxLength: 4 },
  ),
  tasks: fc.array(
    fc.record({
      days: fc.constantFrom(1, 2, 2),
      estimateMin: fc.constantFrom(20, 30, 45, 60, 90),
      energy: fc.constantFrom('low', 'medium', 'high'),
      errand: fc.constantFrom(false, false, true),
      location: fc.constantFrom(null, null, null, null, 'Town'),
      allowedHours: fc.constantFrom(null, null, null, { start: 720, end: 900 }),
    }),
    { minLength: 3, maxLength: 5, size: 'max' },
  ),
});

/** Tries every task as the next in time, at every candidate start. */
function canPlaceAll(
  diary: Diary,
  tasks: Task[],
  now: number,
  from: number,
  hopeless = new Set<string>(),
): boolean {
  if (tasks.length === 0) return true;
  const today = dayAt(diary.view.zone, from);
  const last = diary
    .dayOf(today)
    .items.filter(({ kind }) => kind === 'task')
    .pop();
  const state = [tasks.map(({ id }) => id), from, last?.location, diary.taskMinutesOn(today)].join();
  if (hopeless.has(state)) return false;
  const options = tasks.map((task) => ({
    task,
    slots: [...slotsByTime(diary, task, now, { notBefore: from })],
  }));
  const works =
    options.every(({ slots }) => slots.length > 0) &&
    options.some(({ task, slots }) =>
      slots.some(
        (slot) =>
          diary.taskMinutesOn(dayAt(diary.view.zone, slot.start)) + task.estimateMin <=
            diary.profile.dailyTaskCapMin &&
          canPlaceAll(
            diary.withBlock(task, slot),
            tasks.filter((other) => other !== task),
            now,
            slot.end,
            hopeless,
          ),
      ),
    );
  if (!works) hopeless.add(state);
  return works;
}

test('every plan is valid, and places every task in at least 99% of the weeks where that is possible', (context) => {
  let [whole, missed, impossible] = [0, 0, 0];
  for (const week of fc.sample(smallWeek, { seed: 5, numRuns: Number(process.env.PROPERTY_RUNS ?? 300) })) {
    const { bufferMin, dailyTaskCapMin } = week;
    const home = new TestHousehold().profile({ bufferMin, dailyTaskCapMin }, [10, 15]).place('Town', 10);
    for (const { day, minute, length, ...fields } of week.events) {
      const start = instantOn(home.zone, shiftDate(TODAY, day), minute);
      home.eventIn({ start, end: start + length * MINUTE }, fields);
    }
    const tasks = week.tasks.map(({ days, ...fields }) =>
      home.task({ ...fields, deadline: shiftDate(TODAY, days) }),
    );
    const [now, { view }] = [home.at('07:00'), home];
    const { placed, unplaced } = planTasks(view, 'ana', now);
    assert.equal(placed.length + unplaced.length, tasks.length);
    const diary = diaryOf(viewAfter(view, planEdits(view.rows, placed, now)), 'ana');
    for (const { task, slot } of placed) {
      assert.equal(checkSlotIn(diary, task, slot, now), null);
      assert.ok(diary.taskMinutesOn(dayAt(home.zone, slot.start)) <= dailyTaskCapMin);
    }
    if (unplaced.length === 0) whole++;
    else if (canPlaceAll(diaryOf(view, 'ana'), tasks, now, now)) missed++;
    else impossible++;
  }
  context.diagnostic(`${whole} weeks placed whole, ${missed} missed, ${impossible} impossible`);
  assert.ok(impossible > whole / 10, 'The weeks are tight enough to tell.');
  assert.ok(whole / (whole + missed) >= 0.99);
});
