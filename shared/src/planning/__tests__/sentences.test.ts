import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { SlotLimit } from '../../model';
import { TODAY, TestHousehold } from '../../schedule/__tests__/household';
import type { Task } from '../../tasks';
import { describeLimit, narrowed, shortageOf, suggestTimes, whyNotAt, whyNotOn, whyRefused } from '..';
import { plainWords, writingAt } from './support';

function asking(home: TestHousehold, task: Task, time = '07:00') {
  const [now, words, { view }] = [
    home.at(time),
    plainWords(home.zone, task.memberId === 'kit' ? 'Kit' : null),
    home,
  ];
  return {
    reasons: () => suggestTimes(view, task, now, words).map(({ reason }) => reason),
    at: (start: string) => whyNotAt(view, task, home.at(start), now, words),
    on: (date: string) => whyNotOn(view, task, date, now, words).answer,
    no() {
      const { cause, ways } = shortageOf(view, task, writingAt(now), words);
      return [cause, ...ways.map(({ label }) => label)];
    },
  };
}

test('a reason names the peak and the next trip, and the cards differ', () => {
  const home = new TestHousehold();
  home.event('11:15', '12:00', { title: 'Dentist', location: 'High Street' });
  const reasons = asking(home, home.task({ energy: 'high', deadline: '2027-05-14' })).reasons();
  assert.equal(reasons[0], 'Your peak hours, and done 60 min before you leave for Dentist.');
  assert.equal(new Set(reasons).size, 3);
});

test('a reason says when a drained day was passed over', () => {
  const home = new TestHousehold();
  home.event('18:00', '20:00', { drainScore: 3 });
  assert.match(asking(home, home.task({ deadline: '2027-05-14' })).reasons()[0] ?? '', /^Keeps 05-10 light/);
});

test('"Mornings" narrows the working window and does not open it', () => {
  const home = new TestHousehold();
  home.event('08:00', '12:00');
  const task = home.task();
  const inMornings = home.task(narrowed(task, 'morning', [], home.zone, home.at('05:00')));
  assert.deepEqual(asking(home, inMornings, '05:00').no().slice(0, 2), [
    'What you asked for leaves no time before it is due.',
    'Drop “Mornings only”',
  ]);
});

test('a child’s task uses the child’s day and speaks of it', () => {
  const home = new TestHousehold();
  home.event('09:00', '10:00', { title: 'Piano', memberId: 'kit' });
  const { reasons, at } = asking(home, home.task({ memberId: 'kit', energy: 'high' }));
  assert.equal(reasons()[0], 'Kit’s peak hours, and starts 15 min after Piano.');
  assert.equal(at('09:00').answer, 'Kit has Piano then, 09:00–10:00.');
});

test('a named time comes first, and the others say how far off they are', () => {
  const home = new TestHousehold();
  const reasons = asking(home, home.task({ limits: [{ kind: 'startAt', at: home.at('10:00') }] })).reasons();
  assert.match(reasons[0] ?? '', /^The time you asked for/);
  assert.match(reasons[1] ?? '', /^120 min (before|after) the time you asked for/);
});

test('"why not" names what rules out a whole day', () => {
  const home = new TestHousehold();
  home.event('08:00', '19:30', { title: 'Work' });
  home.dayPlan('2027-05-11', { away: true });
  home.dayPlan('2027-05-12', { lowEnergy: true });
  const limits: SlotLimit[] = [{ kind: 'notOnWeekdays', weekdays: [4] }];
  const { on } = asking(home, home.task({ deadline: '2027-05-14', energy: 'high', limits }));
  assert.deepEqual([TODAY, '2027-05-11', '2027-05-12', '2027-05-13', '2027-05-14'].map(on), [
    'No gap that day fits 60 min. You have Work then, 08:00–19:30.',
    'That day is marked as away.',
    'That is a low-energy day, so it is kept light.',
    'You asked for “Not Thursday”.',
    'It has to be finished before 05-14.',
  ]);
});

test('a time that only breaks the user’s own wish can still be taken', () => {
  const home = new TestHousehold();
  const { answer, usable } = asking(
    home,
    home.task({ limits: [{ kind: 'inHours', start: 360, end: 720 }] }),
  ).at('17:00');
  assert.equal(answer, 'You asked for “Mornings only”. The time itself is free.');
  assert.deepEqual(usable, home.span('17:00', '18:00'));
});

test('a step cannot be moved past its neighbours', () => {
  const home = new TestHousehold();
  const parent = home.task();
  const [first, second] = [0, 1].map((order) =>
    home.task({ parentId: parent.id, order, title: `step ${order + 1}` }),
  );
  assert.ok(first && second);
  home.block(first, home.span('12:00', '13:00'));
  const refusal = whyRefused(
    home.view,
    second,
    home.span('09:00', '10:00'),
    home.at('07:00'),
    plainWords(home.zone),
  );
  assert.equal(refusal, 'The step “step 1” comes first, 05-10 at 12:00.');
});

test('a useful no names the longest gap and offers what would work', () => {
  const home = new TestHousehold();
  home.event('09:00', '19:00');
  assert.deepEqual(asking(home, home.task()).no(), [
    'Your longest gap is 45 min, with buffers and trips allowed for.',
    'Use the due day too',
    'Make it due 05-12',
    'Shorten it to 45 min',
    'Split it into 2 sittings of 30 min',
    'Ask Ben',
  ]);
});

test('a useful no blames a condition when that is the cause, and keeps a private task in the house', () => {
  const home = new TestHousehold();
  const task = home.task({ private: true, limits: [{ kind: 'onWeekdays', weekdays: [6, 0] }] });
  assert.deepEqual(asking(home, task).no(), [
    'What you asked for leaves no time before it is due.',
    'Drop “Weekends only”',
    'Make it due 05-16',
  ]);
});

test('a useful no explains a task that is due today, and an errand on a drained day', () => {
  const home = new TestHousehold();
  home.event('18:00', '19:00', { drainScore: 3 });
  assert.deepEqual(
    asking(home, home.task({ deadline: TODAY }))
      .no()
      .slice(0, 2),
    ['It is due today, and times are planned before the due day.', 'Use the due day too'],
  );
  assert.match(
    asking(home, home.task({ errand: true }), '13:00').no()[0] ?? '',
    /^Errands are kept off drained days/,
  );
});

test('conditions add up, and a new part of the day replaces the old one', () => {
  const home = new TestHousehold();
  const shown = [home.span('09:00', '10:00'), home.span('05-11T09:00', '05-11T10:00')];
  let task = home.task();
  for (const narrowing of ['notToday', 'morning', 'anotherDay', 'evening', 'weekend', 'shorter'] as const) {
    task = { ...task, ...narrowed(task, narrowing, shown, home.zone, home.at('07:00')) };
  }
  const labels = task.limits.map((limit) => describeLimit(limit, plainWords(home.zone)));
  assert.deepEqual(
    [labels, task.estimateMin],
    [['Not 05-10', 'Not 05-11', 'Evenings only', 'Weekends only'], 45],
  );
});
