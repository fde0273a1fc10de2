import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { canBeDoneAnywhere, isErrand, readLimits, readRequests, taskDraft } from '..';
import { HOUR } from '../../time';
import { contextAt, inBrief } from './reading';
import { TIME_REQUESTS } from './timeRequests';
import { WORDED_REQUESTS } from './wordedRequests';

const read = (text: string, context = contextAt()) => inBrief(readRequests(text, context)[0], context);
const rowsOf = (table: string) => table.trim().split('\n');
const textOf = (row: string) => row.slice(0, row.indexOf(' => '));

function assertReads(table: string, reader = read) {
  const rows = rowsOf(table);
  assert.deepEqual(
    rows.map((row) => `${textOf(row)} => ${reader(textOf(row))}`),
    rows,
  );
}

const TABLES = Object.entries({ ...TIME_REQUESTS, ...WORDED_REQUESTS });

for (const [kind, table] of TABLES) test(`reads ${kind}`, () => assertReads(table));

test('reads a reply to "None fit" as limits on any day', () => {
  assertReads(
    `
not today => notOnDate 03-02
not Wednesday or Thursday => notOnWeekdays 3,4
mornings => inHours 6-12
afternoons only, not Friday => inHours 12-17; notOnWeekdays 5
after 3 => notInHours 0-15
before noon => notInHours 12-24
weekends => onWeekdays 6,0
this weekend => 03-06..03-08
not before 10 => notInHours 0-10
not this week => notBefore 03-08
evening => inHours 17-24
I can't do Thursday => notOnWeekdays 4
Thursday => 03-04..03-05
no mornings => notInHours 6-12
not in the afternoon => notInHours 12-17
only on weekdays => onWeekdays 1,2,3,4,5
after the 10th => notBefore 03-11`,
    (text) => inBrief(readLimits(text, contextAt())),
  );
});

test('letter case changes nothing but the title', () => {
  for (const text of rowsOf(TIME_REQUESTS.deadlines + TIME_REQUESTS['wanted times']).map(textOf)) {
    assert.equal(read(text.toUpperCase()).toLowerCase(), read(text).toLowerCase());
  }
});

test('the zone of the process changes nothing', (t) => {
  const original = process.env.TZ;
  t.after(() => (original === undefined ? delete process.env.TZ : (process.env.TZ = original)));
  for (const zone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    process.env.TZ = zone;
    assertReads(TIME_REQUESTS.deadlines);
  }
});

test("dates follow the household's country, zone and calendar", () => {
  const inChicago = contextAt('2027-03-02T23:30', 'America/Chicago', 'US');
  assert.equal(read('pay the gas due 4/3'), 'pay the gas; due 03-04');
  assert.equal(read('pay the gas due 4/3', inChicago), 'pay the gas; due 04-03');
  assert.equal(read('pay the gas by tomorrow', inChicago), 'pay the gas; due 03-03');
  assert.equal(read('call Jo tomorrow at 2 pm EST', inChicago), 'call Jo; startAt 03-03 13:00');
  assert.equal(read('pay by the 31st', contextAt('2027-04-10T09:00')), 'pay; due 05-31');
  assert.equal(read('pay within a month', contextAt('2027-01-31T09:00')), 'pay; due 02-28');
  assert.equal(read('pay by 5 Jan', contextAt('2027-12-30T09:00')), 'pay; due 2028-01-05');
  assert.equal(read('pay by next Monday', contextAt('2027-03-07T09:00')), 'pay; due 03-08');
});

test('wall times hold across a clock change, and "in 3 hours" is elapsed time', () => {
  const eve = contextAt('2027-03-27T23:00');
  const [day] = readRequests('tidy up tomorrow', eve)[0].limits;
  assert.equal(day.to - day.from, 23 * HOUR);
  assert.equal(read('tidy up tomorrow morning', eve), 'tidy up; 03-28 06:00..03-28 12:00');
  assert.equal(read('tidy up tomorrow at 1:30am', eve), 'tidy up; startAt 03-28 02:30');
  assert.equal(read('tidy up in 3 hours', eve), 'tidy up; startAt 03-28 03:00');
});

test('a time with no day is the next one, and one that has passed says so', () => {
  const afternoon = contextAt('2027-03-02T16:00');
  assert.equal(read('ring Jo at 8', afternoon), 'ring Jo; startAt 03-02 20:00');
  assert.equal(read('ring Jo at 3', afternoon), 'ring Jo; startAt 03-03 15:00');
  assert.equal(read('ring Jo in the morning', afternoon), 'ring Jo; 03-03 06:00..03-03 12:00');
  assert.match(readRequests('ring Jo this morning', afternoon)[0].note, /already passed/);
});

test('a bare time makes the end of its period the due time', () => {
  const dueOf = (text: string) => {
    const [{ deadline, dueTime, dueImplied }] = readRequests(text, contextAt());
    return [deadline, dueTime, dueImplied];
  };
  assert.deepEqual(dueOf('iron tomorrow morning'), ['2027-03-03', 720, true]);
  assert.deepEqual(dueOf('iron on Saturday'), ['2027-03-06', 1440, true]);
  assert.deepEqual(dueOf('iron at 3'), ['2027-03-02', 1440, true]);
  assert.deepEqual(dueOf('iron after the 20th'), ['2027-03-28', null, true]);
  assert.deepEqual(dueOf('iron shirts for Friday'), ['2027-03-05', null, true]);
  assert.deepEqual(dueOf('iron'), [null, null, false]);
});

test('several lines make several tasks', () => {
  const drafts = readRequests('To do:\r\n• buy eggs by Friday\r\n\r\n2) ring Jo, 10 min\n', contextAt());
  assert.deepEqual(
    drafts.map((draft) => inBrief(draft)),
    ['buy eggs; due 03-05', 'ring Jo; 10m'],
  );
});

test('too long a request, title or estimate gets a message', () => {
  const problemOf = (text: string) => readRequests(text, contextAt())[0].problem;
  assert.match(problemOf('a'.repeat(2001)), /over 2,000 characters/);
  assert.match(problemOf('word '.repeat(100)), /300 characters/);
  for (const length of ['4 min', '0 minutes', '-10 minutes', '481 minutes', '9 hours', 'takes 2 days']) {
    assert.match(problemOf(`paint, ${length}`), /from 5 to 480 minutes/, length);
  }
  assert.equal(read('paint, 8 hours'), 'paint; 480m');
});

test('knows errands, and what can be done anywhere', () => {
  const errands = ['Buy milk', 'return the books', 'pick the coats up', 'wrap and post it', 'food shop'];
  const others = [
    'do the tax return',
    'write a blog post',
    'write the shopping list',
    'buy tickets online',
    'go to bed',
  ];
  const calls = ['Call the vet', "return Jo's call", 'send Jo an email', 'give Gran a ring'];
  assert.deepEqual([...errands, ...others, ...calls].filter(isErrand), errands);
  assert.deepEqual([...errands, ...others, ...calls].filter(canBeDoneAnywhere), calls);
});

test('any text gives valid drafts and never throws', () => {
  const vocabulary = [
    ...new Set(TABLES.flatMap(([, table]) => rowsOf(table).flatMap((row) => textOf(row).split(' ')))),
  ];
  const timeWords =
    'by at not after before until every on in from to 24 0 12 31st 99999 midnight tonight 24:00 13pm years 999 29/2 § , 1/1/99';
  const word = fc.oneof(fc.constantFrom(...vocabulary), fc.constantFrom(...timeWords.split(' ')));
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(word, { maxLength: 14, size: 'max' }).map((words) => words.join(' ')),
  );
  fc.assert(
    fc.property(text, (request) => {
      for (const draft of [...readRequests(request, contextAt()), readLimits(request, contextAt())])
        taskDraft.parse(draft);
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test('a long run of one phrase is read to its end', () => {
  for (const unit of [
    'so ',
    'by ',
    ', ',
    'x, ',
    'remind me ',
    'at the ',
    '1 ',
    'not today ',
    'i need to ',
    '§',
    '(',
    'a-',
  ]) {
    assert.ok(
      readRequests(`tidy ${unit.repeat(2000)}`.slice(0, 2000), contextAt())[0].title.startsWith('tidy'),
    );
  }
});
