import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { RRuleTemporal } from 'rrule-temporal';
import { DAY, dateOfDay, dayNumberOf, zoneNamed } from '../../time';
import {
  choiceOfRule,
  describeRepeat,
  everyOne,
  matchingDays,
  monthlyOptions,
  readRule,
  repeatDays,
  repeatProblem,
  ruleContinuingFrom,
  ruleEndingBefore,
  ruleOfChoice,
} from '..';

const zone = zoneNamed('America/New_York');
const startOn = (date: string, minutes = 600) => ({ zone, day: dayNumberOf(date), minutes });
const datesOf = (rule: string, first: string, from = first, to = '2040-01-01', minutes = 600) =>
  repeatDays(rule, startOn(first, minutes), dayNumberOf(from), dayNumberOf(to)).map(dateOfDay);

const part = (name: string, values: (string | number)[]) =>
  fc
    .subarray(values, { minLength: 1, maxLength: Math.min(3, values.length) })
    .map((some) => `;${name}=${some.join()}`);
const maybe = (text: fc.Arbitrary<string>) => fc.oneof(fc.constant(''), text);
const joined = (...parts: (string | fc.Arbitrary<string>)[]) =>
  fc
    .tuple(...parts.map((one) => (typeof one === 'string' ? fc.constant(one) : one)))
    .map((all) => all.join(''));

const byDay = part('BYDAY', ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU']);
const byNthDay = part('BYDAY', ['1MO', '2TU', '-1FR', '-2SU', '5WE', '3SA']);
const byMonthDay = part('BYMONTHDAY', [1, 13, 28, 29, 31, -1, -3]);
const byMonth = part('BYMONTH', [1, 2, 3, 7, 11, 12]);
const bySetPos = part('BYSETPOS', [1, 2, -1]);
const patterns = joined(
  fc.oneof(
    joined('FREQ=DAILY', maybe(byDay), maybe(byMonth)),
    joined('FREQ=WEEKLY', maybe(byDay), maybe(byMonth), fc.constantFrom('', ';WKST=SU', ';WKST=SA')),
    joined(
      'FREQ=MONTHLY',
      maybe(fc.oneof(byDay, byNthDay, byMonthDay, joined(byDay, bySetPos), joined(byDay, byMonthDay))),
    ),
    joined(
      'FREQ=YEARLY',
      maybe(joined(byMonth, maybe(fc.oneof(byNthDay, byMonthDay, joined(byDay, bySetPos))))),
    ),
    joined(
      'FREQ=YEARLY',
      fc.oneof(part('BYYEARDAY', [1, 60, 200, -1]), joined(part('BYWEEKNO', [2, 20, 51]), byDay)),
    ),
  ),
  fc.constantFrom('', ';INTERVAL=2', ';INTERVAL=3', ';INTERVAL=5'),
);
const endings = fc.constantFrom('', ';COUNT=1', ';COUNT=7', ';COUNT=40', ';UNTIL=20280314T140000Z');
const someDay = fc.integer({ min: dayNumberOf('2026-01-01'), max: dayNumberOf('2027-12-31') });

/** A series whose first day fits its rule, since RFC 5545 leaves the others undefined. */
const series = fc
  .tuple(patterns, endings, someDay)
  .map(([pattern, ending, near]) => {
    const [day] = matchingDays(readRule(pattern), near, near, dayNumberOf('2028-03-01'));
    return { rule: pattern + ending, start: { zone, day: day ?? NaN, minutes: 600 } };
  })
  .filter(({ start }) => !Number.isNaN(start.day));

test('any window of any rule has the same days as rrule-temporal gives', () => {
  const agrees = fc.property(series, fc.nat(700), fc.nat(500), ({ rule, start }, skip, length) => {
    const from = start.day - 3 + skip;
    const dtstart = `DTSTART;TZID=${zone.name}:${dateOfDay(start.day).replaceAll('-', '')}T100000`;
    const expected = new RRuleTemporal({ rruleString: `${dtstart}\nRRULE:${rule}` })
      .between(new Date(from * DAY), new Date((from + length) * DAY))
      .map((time) => time.toPlainDate().toString());
    assert.deepEqual(repeatDays(rule, start, from, from + length).map(dateOfDay), expected);
  });
  fc.assert(agrees, { seed: 5545, numRuns: Number(process.env.RUNS ?? 400) });
});

test('a series split at any occurrence keeps every date once', () => {
  const keepsDates = fc.property(series, fc.nat(), ({ rule, start }, pick) => {
    const to = start.day + 1500;
    const all = repeatDays(rule, start, start.day, to);
    const day = all[pick % all.length] ?? NaN;
    const earlier = ruleEndingBefore(rule, start, dateOfDay(day));
    const later = repeatDays(ruleContinuingFrom(rule, start, dateOfDay(day)), { ...start, day }, day, to);
    assert.deepEqual([...(earlier ? repeatDays(earlier, start, start.day, to) : []), ...later], all);
  });
  fc.assert(keepsDates, { seed: 5545, numRuns: 200 });
});

test('UNTIL includes its date, its instant or its wall time', () => {
  const last = (until: string) =>
    datesOf(`FREQ=DAILY;UNTIL=${until}`, '2027-03-01', undefined, undefined, 22 * 60).pop();
  assert.equal(last('20270303'), '2027-03-03');
  assert.equal(last('20270304T030000Z'), '2027-03-03');
  assert.equal(last('20270304T025959Z'), '2027-03-02');
  assert.equal(last('20270303T220000'), '2027-03-03');
  assert.equal(last('20270228'), undefined);
});

test('the first day counts as the first occurrence even when the pattern skips it', () => {
  assert.deepEqual(datesOf('FREQ=WEEKLY;BYDAY=FR;COUNT=2', '2027-03-02'), ['2027-03-02', '2027-03-05']);
});

test('a date that a month or year lacks is skipped', () => {
  assert.deepEqual(datesOf('FREQ=MONTHLY;COUNT=3', '2027-01-31'), ['2027-01-31', '2027-03-31', '2027-05-31']);
  assert.deepEqual(datesOf('FREQ=YEARLY;COUNT=2', '2028-02-29'), ['2028-02-29', '2032-02-29']);
});

test('a very old series and one that never matches both end', () => {
  assert.deepEqual(datesOf('FREQ=WEEKLY', '1901-01-01', '2027-03-01', '2027-03-08'), ['2027-03-02']);
  assert.deepEqual(datesOf('FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30;COUNT=9', '2027-03-02'), ['2027-03-02']);
});

test('rules past the limits are refused with the cause, and draw only their first day', () => {
  const causes = {
    'FREQ=SECONDLY': /at most once a day/,
    'FREQ=DAILY;BYHOUR=1,2': /at most once a day/,
    'FREQ=DAILY;COUNT=999999999999': /up to 5000 times/,
    'FREQ=DAILY;INTERVAL=0': /INTERVAL=0/,
    'FREQ=DAILY;UNTIL=20270230': /UNTIL=20270230/,
    'FREQ=DAILY;COUNT=2;UNTIL=20270330': /not both/,
    'FREQ=WEEKLY;BYDAY=XX': /BYDAY=XX/,
    'FREQ=WEEKLY;COLOUR=RED': /COLOUR=RED/,
    '': /how often/,
  };
  for (const [rule, cause] of Object.entries(causes)) {
    assert.match(repeatProblem(rule) ?? '', cause);
    assert.deepEqual(datesOf(rule, '2027-03-02'), ['2027-03-02']);
  }
  assert.equal(repeatProblem('freq=weekly;byday=mo,we;'), null);
});

test("an editor's fields survive a trip through a rule, and a richer rule is left alone", () => {
  const start = startOn('2027-03-23');
  for (const choice of [
    everyOne('year'),
    { ...everyOne('week'), every: 2, weekdays: [2, 4], lastDate: '2027-07-19' },
    { ...everyOne('month'), monthlyOn: 'nthWeekday' as const, times: 6 },
  ]) {
    assert.deepEqual(choiceOfRule(ruleOfChoice(choice, start.day), start), choice);
  }
  assert.equal(choiceOfRule('FREQ=MONTHLY;BYDAY=MO,TU;BYSETPOS=-1', start), null);
  assert.deepEqual(monthlyOptions(start.day), ['date', 'nthWeekday']);
  assert.deepEqual(monthlyOptions(start.day + 7), ['date', 'lastWeekday']);
});

test('a rule is described in words', () => {
  const words = {
    'FREQ=DAILY;COUNT=5': 'Every day, 5 times',
    'FREQ=WEEKLY': 'Every week on Tuesday',
    'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR': 'Every week on weekdays',
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,TU;UNTIL=20270719':
      'Every 2 weeks on Tuesday and Sunday, until 2027-07-19',
    'FREQ=MONTHLY;BYDAY=-1TU': 'Every month on the last Tuesday',
    'FREQ=MONTHLY;BYMONTHDAY=11,-1': 'Every month on the 11th and last day',
    'FREQ=YEARLY': 'Every year on the 2nd of March',
  };
  for (const [rule, text] of Object.entries(words)) {
    assert.equal(describeRepeat(rule, startOn('2027-03-02'), String), text);
  }
});
