import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { agendaOf, drainOf } from '../../schedule';
import { findSlots } from '../../slots';
import { bruteForce } from '../../slots/__tests__/bruteForce';
import { householdFor, randomWeek, wholeWeek, type RandomWeek } from '../../slots/__tests__/randomWeeks';
import { blockOf, stepsOf } from '../../tasks';
import {
  DAY,
  MINUTE,
  dateAt,
  daysFromTo,
  overlaps,
  shiftDate,
  spanOfDates,
  wallMinutesAt,
  type Span,
} from '../../time';
import { shortageOf, suggestTimes, whyNotAt, whyNotOn, whyRefused } from '..';
import { after, clock, plainWords, writingAt } from './support';

const numRuns = Number(process.env.PROPERTY_RUNS ?? 150);
const forRandomWeeks = (check: (week: RandomWeek) => void) =>
  fc.assert(fc.property(randomWeek, check), { seed: 5, numRuns });

/** Checks each clause of a sentence by the claim that it matches. A clause that matches none fails. */
function assertTrue(clauses: string[], claims: [RegExp, (...parts: string[]) => boolean][]) {
  for (const clause of clauses) {
    const claim = claims.find(([pattern]) => pattern.test(clause));
    assert.ok(claim, `Unknown claim: ${clause}`);
    assert.ok(claim[1](...(claim[0].exec(clause)?.slice(1) ?? [])), `False: ${clause}`);
  }
}

function minutesOf({ start, end }: Span) {
  return Array.from({ length: (end - start) / MINUTE }, (_, index) => start + index * MINUTE);
}

function isAmong(minute: number, { start, end }: { start: number; end: number }) {
  return end > start ? minute >= start && minute < end : minute >= start || minute < end;
}

test('every clause of every reason is true, and whatever counted against a slot is said', () => {
  forRandomWeeks((week) => {
    const { home, task, now } = householdFor(week);
    const { zone } = home;
    const { candidates } = bruteForce(home, week, task, now);
    for (const slot of suggestTimes(home.view, task, now, plainWords(zone))) {
      home.lists.block = [];
      home.block(task, slot);
      const date = dateAt(zone, slot.start);
      const { commitments, waits } = agendaOf(home.view, 'ana', spanOfDates(zone, date));
      const others = commitments.filter(({ item }) => item.kind !== 'task');
      const about = (name = '') => others.filter(({ item }) => name.includes(item.occurrence?.title ?? '?'));
      const wall = minutesOf(slot).map((instant) => wallMinutesAt(zone, instant));
      const inPeak = wall.filter((minute) => isAmong(minute, week.peak)).length;
      const cutsPeak = (edge: number) =>
        [edge - MINUTE, edge].every((one) => isAmong(wallMinutesAt(zone, one), week.peak));
      const isLow = wall.some((minute) => isAmong(minute, week.low));
      const { drained } = drainOf(home.view, 'ana', date);
      const gap = (minutes = '') => Number(minutes) * MINUTE;

      const [praise = '', against = ''] = slot.reason.toLowerCase().slice(0, -1).split('. it is ');
      assert.equal(against.includes('low hours'), isLow);
      assert.equal(against.includes('drained'), drained);
      assertTrue(praise.split(', and '), [
        [
          /^your peak hours$/,
          () =>
            task.energy === 'high' &&
            (inPeak === wall.length || (inPeak > 0 && !cutsPeak(slot.start) && !cutsPeak(slot.end))),
        ],
        [/^the first time that fits$/, () => candidates.every(({ start }) => start >= slot.start)],
        [
          /^at the same place as (.+)/,
          (name) => about(name).some(({ item }) => item.location === task.location),
        ],
        [
          /^uses the wait before (.+)/,
          (name) =>
            waits.some((wait) => overlaps(wait, slot) && name === (wait.next.occurrence?.title ?? '')),
        ],
        [
          /^done (\d+) min before you leave for (.+)/,
          (room, name) => about(name).some(({ leaveBy }) => leaveBy === slot.end + gap(room)),
        ],
        [
          /^done (\d+) min before (.+)/,
          (room, name) => about(name).some(({ item }) => item.start === slot.end + gap(room)),
        ],
        [
          /^starts (\d+) min after getting home from (.+)/,
          (room, name) => about(name).some(({ homeBy }) => homeBy === slot.start - gap(room)),
        ],
        [
          /^starts (\d+) min after (.+)/,
          (room, name) => about(name).some(({ item }) => item.end === slot.start - gap(room)),
        ],
        [/^nothing else is on that day$|^there is room to run over$/, () => others.length === 0],
        [/^nothing else follows that day$/, () => others.every(({ item }) => item.start < slot.end)],
        [
          /^keeps (.+) light$/,
          (day) =>
            !drained &&
            drainOf(home.view, 'ana', `2027-${day}`).drained &&
            candidates.some(({ start }) => dateAt(zone, start) === `2027-${day}`),
        ],
        [/^clear of your low hours$/, () => !isLow],
        [/^the day before it is due$/, () => shiftDate(dateAt(zone, slot.end), 1) === task.deadline],
        [
          /^(\d+) days before it is due$/,
          (days) => daysFromTo(dateAt(zone, slot.end), task.deadline) === Number(days),
        ],
        [/^out of the way by midday$/, () => wall.every((minute) => minute < 720)],
        [/^a free time$/, () => true],
      ]);
    }
  });
});

test('every "why not" for a time is true, and a time is usable exactly when it is valid', () => {
  forRandomWeeks((week) => {
    const { home, task, now } = householdFor(week);
    const { view, zone } = home;
    const { isValid } = bruteForce(home, week, task, now);
    const at = (instant: number) => clock(wallMinutesAt(zone, instant));
    for (let start = now - 60 * MINUTE; start < now + 2 * DAY; start += 295 * MINUTE) {
      const time = { start, end: start + task.estimateMin * MINUTE };
      const { answer, usable } = whyNotAt(view, task, start, now, plainWords(zone));
      assert.equal(usable !== null, isValid(start), answer);
      const placed = home.block(task, time);
      const { items, trips, waits } = agendaOf(home.view, 'ana', wholeWeek(now));
      home.lists.block = [];
      const own = trips.filter(({ item }) => item.block === placed);
      const outing = {
        start: Math.min(start, ...own.map((trip) => trip.start)),
        end: Math.max(time.end, ...own.map((trip) => trip.end)),
      };
      const partsOf = (name = '') => {
        const named = items.filter((item) => item.blocking && name.includes(item.occurrence?.title ?? '?'));
        return [...named, ...trips.filter(({ item }) => named.includes(item))];
      };
      const covers = (span: Span, range = '') =>
        overlaps(span, time) && (range === 'all day' || range === `${at(span.start)}–${at(span.end)}`);
      const near = {
        start: outing.start - week.bufferMin * MINUTE,
        end: outing.end + week.bufferMin * MINUTE,
      };
      assertTrue(
        [answer],
        [
          [/ is free\./, () => isValid(start)],
          [/^That time has passed/, () => start < now + 5 * MINUTE],
          [/^That is too soon/, () => outing.start < now + 5 * MINUTE],
          [/^It has to be finished/, () => dateAt(zone, time.end) >= task.deadline],
          [
            /^That is outside your hours/,
            () =>
              minutesOf(time).some((one) => !isAmong(wallMinutesAt(zone, one), week.window)) ||
              dateAt(zone, start) !== dateAt(zone, time.end - 1),
          ],
          [
            /^You have (.+) then, (.+)\.$/,
            (name, range) => partsOf(name).some((part) => covers(part, range)),
          ],
          [
            /^That is during your trip (.+), (.+)\.$/,
            (name, range) => partsOf(name).some((part) => 'leg' in part && covers(part, range)),
          ],
          [
            /^The (\d+) min trip \w+ would run into (.+)/,
            (minutes, name) =>
              own.some(
                (trip) =>
                  trip.minutes === Number(minutes) && partsOf(name).some((part) => overlaps(part, trip)),
              ),
          ],
          [
            /^It would leave your trip (.+) (\d+) min short/,
            (name, short) => partsOf(name).some((part) => 'leg' in part && part.shortMin === Number(short)),
          ],
          [
            /^That cuts into your (\d+) min buffer next to (.+)/,
            (minutes, name) =>
              Number(minutes) === week.bufferMin && partsOf(name).some((part) => overlaps(part, near)),
          ],
          [
            /^That is time out of the house, (.+), before/,
            (range) => !task.anywhere && waits.some((wait) => covers(wait, range)),
          ],
          [/^That is a drained day/, () => task.errand && drainOf(view, 'ana', dateAt(zone, start)).drained],
        ],
      );
    }
  });
});

test('"why not" for a day finds room exactly when that day has some', () => {
  forRandomWeeks((week) => {
    const { home, task, now } = householdFor(week);
    const { candidates, isValid } = bruteForce(home, week, task, now);
    const date = dateAt(home.zone, now + DAY);
    const { answer, usable } = whyNotOn(home.view, task, date, now, plainWords(home.zone));
    assert.equal(
      usable !== null,
      candidates.some(({ start }) => dateAt(home.zone, start) === date),
      answer,
    );
    assert.ok(usable ? isValid(usable.start) : !answer.includes('No time on that day'), answer);
  });
});

test('every offer of a useful no gives more times, and the new due date is the first that gives two', () => {
  const seen = new Set<string>();
  forRandomWeeks((week) => {
    const { home, task, now } = householdFor(week);
    const { view, zone } = home;
    const found = findSlots(view, task, now).length;
    if (found > 1) return;
    const { cause, ways } = shortageOf(view, task, writingAt(now), plainWords(zone));
    const longest = Number(/longest gap is (\d+)/.exec(cause)?.[1]);
    if (longest) {
      assert.ok(findSlots(view, { ...task, estimateMin: longest }, now).length > 0);
      assert.equal(findSlots(view, { ...task, estimateMin: longest + 5 }, now).length, 0);
    }
    for (const { kind, edits } of ways) {
      seen.add(kind);
      const changed = after(view, edits, task.id);
      const count = findSlots(changed.view, changed.task, now).length;
      if (kind === 'sittings') {
        const sittings = stepsOf(changed.view.rows, task.id);
        assert.ok(sittings.reduce((sum, { estimateMin }) => sum + estimateMin, 0) >= task.estimateMin);
        for (const sitting of sittings) {
          const block = blockOf(changed.view.rows, sitting);
          assert.ok(block);
          assert.equal(whyRefused(changed.view, sitting, block, now, plainWords(zone)), null);
        }
      } else if (kind === 'deadline') {
        assert.ok(count >= 2);
        assert.ok(
          findSlots(view, { ...task, deadline: shiftDate(changed.task.deadline, -1) }, now).length < 2,
        );
      } else {
        assert.ok(count > (kind === 'adult' ? 0 : found), kind);
      }
    }
  });
  assert.deepEqual([...seen].sort(), ['adult', 'deadline', 'dueDay', 'shorter', 'sittings']);
});
