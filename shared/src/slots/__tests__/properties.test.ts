import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { listedRows, viewOf, type RowLists } from '../../rows';
import { agendaOf, agendasOf, gapsIn, type Trip } from '../../schedule';
import { DAY, MINUTE, overlaps, type Span } from '../../time';
import { checkSlot, checkSlotIn, diaryOf, findSlots, rankedSlots, slotsByTime } from '..';
import { bruteForce, thingsOfAna, travelOf } from './bruteForce';
import { householdFor, randomWeek, wholeWeek, type RandomWeek } from './randomWeeks';

const numRuns = Number(process.env.PROPERTY_RUNS ?? 300);
const forRandomWeeks = (check: (week: RandomWeek) => void) =>
  fc.assert(fc.property(randomWeek, check), { seed: 20270510, numRuns });
const startsOf = (spans: Iterable<Span>) => Array.from(spans, ({ start }) => start);
const timesOf = (spans: readonly Span[]) =>
  [...new Set(spans.map(({ start, end }) => `${start} ${end}`))].sort();

test('every slot offered is valid and none better was missed', () => {
  forRandomWeeks((week) => {
    const { home, task, now } = householdFor(week);
    const { view } = home;
    const { candidates, picks } = bruteForce(home, week, task, now);
    const ranked = [...rankedSlots(diaryOf(view, 'ana'), task, now)];
    assert.deepEqual(
      startsOf(slotsByTime(diaryOf(view, 'ana'), task, now)),
      startsOf(candidates).sort((a, b) => a - b),
    );
    assert.deepEqual(
      startsOf(ranked),
      startsOf(ranked).sort((a, b) => scoreAt(b) - scoreAt(a)),
    );
    for (const slot of ranked) assert.ok(Math.abs(slot.score - scoreAt(slot.start)) < 1e-9);
    assert.equal(ranked.length, candidates.length);
    const offered = findSlots(view, task, now);
    assert.deepEqual(
      offered.map(({ start }) => scoreAt(start)),
      startsOf(picks).map(scoreAt),
    );

    function scoreAt(start: number): number {
      return Math.round((candidates.find((one) => one.start === start)?.score ?? Number.NaN) * 1e10) / 1e10;
    }
  });
});

test('the check of one time agrees with the brute force, on and off the marks', () => {
  forRandomWeeks((week) => {
    const { home, task, now } = householdFor(week);
    const { isValid } = bruteForce(home, week, task, now);
    const diary = diaryOf(home.view, 'ana');
    for (let start = now; start < now + 3 * DAY; start += 47 * MINUTE) {
      const blocker = checkSlotIn(diary, task, { start, end: start + task.estimateMin * MINUTE }, now);
      assert.equal(blocker === null, isValid(start), `${home.show(start)}: ${blocker?.kind}`);
    }
  });
});

test('no accepted slot overlaps a trip or makes one short, and the server would keep it', () => {
  const shortOf = (trips: Trip[]) => trips.reduce((sum, { shortMin }) => sum + shortMin, 0);
  forRandomWeeks((week) => {
    const { home, task, now } = householdFor(week);
    const before = agendaOf(home.view, 'ana', wholeWeek(now));
    for (const slot of findSlots(home.view, task, now)) {
      home.lists.block = [];
      const block = home.block(task, slot);
      const { trips } = agendaOf(home.view, 'ana', wholeWeek(now));
      assert.deepEqual(
        trips.filter((trip) => overlaps(trip, slot)),
        [],
      );
      assert.ok(shortOf(trips) <= shortOf(before.trips));
      assert.deepEqual(timesOf(trips.filter(({ item }) => item.block === block)), timesOf(slot.trips));
      assert.equal(checkSlot(home.view, task, slot, now, { rules: 'clashes' }), null);
    }
  });
});

test('a tentative block counts exactly as a stored one', () => {
  forRandomWeeks((week) => {
    const { home, task, now } = householdFor(week);
    const next = home.task({ deadline: task.deadline, estimateMin: 30, location: 'Park' });
    const diary = diaryOf(home.view, 'ana');
    const untouched = startsOf(rankedSlots(diary, next, now));
    const [slot] = rankedSlots(diary, task, now);
    if (!slot) return;
    const tentative = startsOf(rankedSlots(diary.withBlock(task, slot), next, now));
    assert.deepEqual(startsOf(rankedSlots(diary, next, now)), untouched);
    home.block(task, slot);
    assert.deepEqual(tentative, startsOf(rankedSlots(diaryOf(home.view, 'ana'), next, now)));
  });
});

test('trips match the brute force, whether a day or the week is asked for', () => {
  forRandomWeeks((week) => {
    const { home, now } = householdFor(week);
    const { legs, waits } = travelOf(thingsOfAna(home), week);
    const { view } = home;
    const whole = agendaOf(view, 'ana', wholeWeek(now));
    for (const span of [wholeWeek(now), { start: now + DAY, end: now + 2 * DAY }]) {
      const within = (spans: Span[]) => timesOf(spans.filter((one) => overlaps(one, span)));
      const agenda = agendaOf(view, 'ana', span);
      assert.deepEqual(timesOf(agenda.trips), within(legs));
      assert.deepEqual(timesOf(agenda.waits), within(waits));
      assert.deepEqual(timesOf(agenda.buffers), within(whole.buffers));
    }
  });
});

test('two devices with their rows in different orders derive the same days, gaps and slots', () => {
  forRandomWeeks((week) => {
    const { home, task, now } = householdFor(week);
    const shuffled = Object.entries(home.lists).map(([entity, rows]) => {
      const order = fc.shuffledSubarray<object>(rows, { minLength: rows.length });
      return [entity, fc.sample(order, { seed: week.nowMinute, numRuns: 1 })[0]];
    });
    const [one, other] = [home.view, viewOf(listedRows(Object.fromEntries(shuffled) as RowLists), now)].map(
      (view) => [agendasOf(view, wholeWeek(now)), gapsIn(view, wholeWeek(now)), findSlots(view, task, now)],
    );
    assert.deepEqual(one, other);
  });
});
