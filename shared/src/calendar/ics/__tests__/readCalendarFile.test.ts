import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { spanOfDates, writeWallTime, zoneNamed } from '../../../time';
import { CalendarFileError, readCalendarFile } from '..';

const zone = zoneNamed('Europe/London');
const march = spanOfDates(zone, '2027-03-01', 31);

const block = (name: string, ...lines: string[]) => [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n');
const event = (...lines: string[]) => block('VEVENT', ...lines);
const calendar = (...parts: string[]) => block('VCALENDAR', 'VERSION:2.0', ...parts);
const read = (text: string) => readCalendarFile(text, { zone, range: march, email: 'Me@example.com' });
const short = (instant: number | null) => writeWallTime(zone, instant ?? NaN).slice(5);

async function spans(...parts: string[]) {
  const { occurrences, skipped } = await read(calendar(...parts));
  assert.deepEqual(skipped, []);
  return occurrences
    .map(({ timing: { start, end, startDate, endDate } }) =>
      startDate ? `${startDate.slice(5)} to ${endDate?.slice(5)}` : `${short(start)} to ${short(end)}`,
    )
    .sort();
}
const starts = async (...parts: string[]) =>
  (await spans(...parts)).map((span) => span.split(' ')[0]).join(' ');

const TUESDAYS = ['UID:swim', 'SUMMARY:Swim', 'DTSTART;TZID=Europe/London:20270302T160000', 'DURATION:PT1H'];
const weekly = (rule: string, ...more: string[]) => event(...TUESDAYS, `RRULE:FREQ=WEEKLY;${rule}`, ...more);
const edit = (original: string, start: string, ...more: string[]) =>
  event('UID:swim', `RECURRENCE-ID${original}`, `DTSTART:${start}`, ...more);

test('a series keeps its wall time across clock changes, in its own zone', async () => {
  const call = event('DTSTART;TZID=America/New_York:20200107T090000', 'RRULE:FREQ=WEEKLY');
  assert.equal(await starts(call), '03-02T14:00 03-09T14:00 03-16T13:00 03-23T13:00 03-30T14:00');
  const night = event('DTSTART:20270327T013000', 'RRULE:FREQ=DAILY;COUNT=3');
  assert.equal(await starts(night), '03-27T01:30 03-28T02:30 03-29T01:30');
});

test('an end may be a time, a length, a date, wrong or missing', async () => {
  const from = (start: string, ...end: string[]) => spans(event(`DTSTART${start}`, ...end));
  assert.deepEqual(await from(':20270302T090000Z'), ['03-02T09:00 to 03-02T09:00']);
  assert.deepEqual(await from(':20270302T090000Z', 'DTEND:20270302T080000Z'), ['03-02T09:00 to 03-02T09:00']);
  assert.deepEqual(await from(':20270302T090000', 'DTEND;TZID=Europe/Paris:20270302T113000'), [
    '03-02T09:00 to 03-02T10:30',
  ]);
  assert.deepEqual(await from(':20270327T090000', 'DURATION:P1D'), ['03-27T09:00 to 03-28T09:00']);
  assert.deepEqual(await from(':20270327T090000', 'DURATION:PT24H'), ['03-27T09:00 to 03-28T10:00']);
  assert.deepEqual(await from(':20270302'), ['03-02 to 03-03']);
  assert.deepEqual(await from(';VALUE=DATE:20270302', 'DTEND;VALUE=DATE:20270302'), ['03-02 to 03-03']);
  assert.deepEqual(await from(';VALUE=DATE:20270220', 'DURATION:P2W'), ['02-20 to 03-06']);
  const outlook = ['DTEND;TZID=Asia/Tokyo:20270303T000000', 'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE'];
  assert.deepEqual(await from(';TZID=Asia/Tokyo:20270302T000000', ...outlook), ['03-02 to 03-03']);
});

test('UNTIL, EXDATE and RDATE are read in every form', async () => {
  for (const end of [
    'UNTIL=20270309',
    'UNTIL=20270309T160000',
    'UNTIL=20270309T160000Z',
    'UNTIL=2027-03-09',
    'COUNT=2;',
    'COUNT=-1;UNTIL=20270310',
  ]) {
    assert.equal(await starts(weekly(end)), '03-02T16:00 03-09T16:00', end);
  }
  assert.equal(await starts(weekly('UNTIL=20270301')), '');
  for (const form of [
    ':20270309T160000Z',
    ':20270309T160000',
    ';VALUE=DATE:20270309',
    ':20270309',
    ';TZID=Europe/Paris:20270309T170000,20270310T170000',
  ]) {
    assert.equal(await starts(weekly('COUNT=3', `EXDATE${form}`)), '03-02T16:00 03-16T16:00', form);
  }
  const bins = event(
    'DTSTART:20270302',
    'RRULE:FREQ=DAILY;COUNT=4',
    'EXDATE:20270302T230000Z',
    'EXDATE;TZID=Asia/Tokyo:20270305T000000',
  );
  assert.equal(await starts(bins), '03-02 03-04');
  const extras = [
    'RDATE:20270302T160000Z,20270303T100000Z',
    'RDATE;VALUE=DATE:20270304',
    'RDATE;VALUE=PERIOD:20270305T090000Z/PT2H,20270306T090000Z/20270306T093000Z',
  ];
  assert.deepEqual(await spans(event(...TUESDAYS, ...extras)), [
    '03-02T16:00 to 03-02T17:00',
    '03-03T10:00 to 03-03T11:00',
    '03-04T16:00 to 03-04T17:00',
    '03-05T09:00 to 03-05T11:00',
    '03-06T09:00 to 03-06T09:30',
  ]);
  assert.equal(
    await starts(weekly('COUNT=4', 'EXRULE:FREQ=WEEKLY;INTERVAL=2')),
    '03-02T16:00 03-09T16:00 03-23T16:00',
  );
});

test('a rule may give several times a day', async () => {
  const from = (rule: string) => starts(event('DTSTART:20270302T081500', `RRULE:${rule}`));
  assert.equal(await from('FREQ=HOURLY;INTERVAL=10;COUNT=3'), '03-02T08:15 03-02T18:15 03-03T04:15');
  assert.equal(await from('FREQ=DAILY;BYHOUR=8,20;COUNT=3'), '03-02T08:15 03-02T20:15 03-03T08:15');
  assert.equal(
    await from('FREQ=MINUTELY;INTERVAL=30;BYHOUR=8;COUNT=3'),
    '03-02T08:15 03-02T08:45 03-03T08:15',
  );
});

test('an occurrence can move within, into and out of the range, and keeps its original start as its key', async () => {
  const parts = [
    edit(':20270309T160000Z', '20270310T090000'),
    weekly('COUNT=8'),
    edit(';VALUE=DATE:20270316', '20270501T090000'),
    edit(';TZID=Europe/London:20270413T160000', '20270320T090000'),
    edit(':20270323T160000', '20270323T160000', 'STATUS:CANCELLED'),
    edit(':20270330T080000', '20270331T090000'),
  ];
  assert.equal(await starts(...parts), '03-02T16:00 03-10T09:00 03-20T09:00 03-31T09:00');
  const moved = (await read(calendar(...parts))).occurrences.find(({ kind }) => kind === 'changed');
  assert.equal(moved?.originalKey, String(Date.parse('2027-03-09T16:00Z')));
});

test('THISANDFUTURE moves or cancels the later occurrences', async () => {
  const later = ';RANGE=THISANDFUTURE:20270309T160000';
  assert.deepEqual(
    await spans(
      weekly('COUNT=4'),
      edit(later, '20270311T100000', 'DURATION:PT2H'),
      edit(':20270316T160000', '20270316T070000'),
    ),
    [
      '03-02T16:00 to 03-02T17:00',
      '03-11T10:00 to 03-11T12:00',
      '03-16T07:00 to 03-16T07:00',
      '03-25T10:00 to 03-25T12:00',
    ],
  );
  assert.equal(
    await starts(weekly('COUNT=4'), edit(later, '20270309T160000', 'STATUS:CANCELLED')),
    '03-02T16:00',
  );
});

test('an edit with no series stands alone, and one of a deleted date or a cancelled series goes', async () => {
  const moved = edit(':20270309T160000', '20270310T090000');
  assert.equal(await starts(moved), '03-10T09:00');
  assert.equal(await starts(weekly('COUNT=2', 'EXDATE:20270309T160000'), moved), '03-02T16:00');
  assert.equal(await starts(weekly('COUNT=2', 'STATUS:CANCELLED'), moved), '');
});

test('the highest SEQUENCE wins, copies count once, and events that only share a UID are all kept', async () => {
  const version = (day: string, sequence: number) =>
    event('UID:a', `DTSTART:202703${day}`, `SEQUENCE:${sequence}`);
  assert.equal(await starts(version('05', 2), version('04', 1), version('05', 2)), '03-05');
  assert.equal(await starts(version('05', 0), version('04', 0)), '03-04 03-05');
  const edits = [2, 1].map((sequence) =>
    edit(':20270302T160000', `2027030${sequence}T090000`, `SEQUENCE:${sequence}`),
  );
  assert.equal(await starts(weekly('COUNT=1'), ...edits), '03-02T09:00');
});

test('a zone is found by its name, its Windows name or its definition', async () => {
  const noonIn = (id: string) => event(`DTSTART;TZID=${id}:20270323T120000`, 'RRULE:FREQ=WEEKLY');
  for (const id of [
    'Europe/Berlin',
    'W. Europe Standard Time',
    '/mozilla.org/20050126_1/Europe/Berlin',
    '"(UTC+01:00) Amsterdam, Berlin"',
  ]) {
    assert.equal(await starts(noonIn(id)), '03-23T11:00 03-30T11:00', id);
  }
  const change = (name: string, month: number, from: string, to: string) =>
    block(
      name,
      'DTSTART:16010101T020000',
      `TZOFFSETFROM:${from}`,
      `TZOFFSETTO:${to}`,
      `RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=${month}`,
    );
  const custom = block(
    'VTIMEZONE',
    'TZID:Custom',
    change('STANDARD', 10, '+0630', '+0530'),
    change('DAYLIGHT', 3, '+0530', '+0630'),
  );
  assert.equal(await starts(noonIn('Custom'), custom), '03-23T06:30 03-30T06:30');
  assert.equal(await starts(noonIn('BST')), '03-23T12:00 03-30T12:00');
  assert.deepEqual((await read(calendar(noonIn('BST')))).unknownZones, ['BST']);
});

test("X-WR-TIMEZONE places floating times and keeps a UTC series' wall time", async () => {
  const newYork = 'X-WR-TIMEZONE:America/New_York';
  assert.equal(await starts(newYork, event('DTSTART:20270302T090000')), '03-02T14:00');
  assert.equal(
    await starts(newYork, event('DTSTART:20270309T140000Z', 'RRULE:FREQ=WEEKLY;COUNT=2')),
    '03-09T14:00 03-16T13:00',
  );
});

test('free and declined events are free, and only the reader’s own answer counts', async () => {
  const shown = async (...lines: string[]) =>
    (await read(calendar(event(...TUESDAYS, ...lines)))).occurrences[0]?.shownAs;
  assert.equal(await shown(), 'unmarked');
  assert.equal(await shown('TRANSP:OPAQUE'), 'busy');
  assert.equal(await shown('TRANSP:TRANSPARENT'), 'free');
  assert.equal(await shown('ATTENDEE;CN="Me: too";PARTSTAT=DECLINED:MAILTO:me@example.com'), 'free');
  assert.equal(await shown('ATTENDEE;PARTSTAT=DECLINED:mailto:other@example.com'), 'unmarked');
});

test('files as people have them read like clean ones', async () => {
  const alarm = block('VALARM', 'SUMMARY:Alarm', 'DURATION:PT5M');
  const clean = calendar(
    event('UID:1', alarm, 'SUMMARY;LANGUAGE=fr:Fête\\, Zo', ' ë 🎉', 'DTSTART:20270302T090000'),
    block('VTODO', 'DTSTART:20270303'),
  );
  const expected = (await read(clean)).occurrences;
  assert.deepEqual(
    expected.map(({ title }) => title),
    ['Fête, Zoë 🎉'],
  );
  for (const text of [
    `\ufeff${clean}`,
    `\n${clean}\n\n`,
    ...['\n', '\r', '\r\r\n', '\n\n'].map((end) => clean.replaceAll('\r\n', end)),
    clean.replace('BEGIN:VEVENT', 'begin:vevent ').replace('DTSTART', 'a stray line\r\ndtstart'),
    `${calendar()}\r\n${clean}\r\n${clean}`,
  ]) {
    assert.deepEqual((await read(text)).occurrences, expected, JSON.stringify(text));
  }
});

test('a bad event among good ones is named with its cause', async () => {
  const bad = (title: string, ...lines: string[]) => event(`UID:${title}`, `SUMMARY:${title}`, ...lines);
  const { occurrences, skipped, unreadableIds } = await read(
    calendar(
      bad('A'),
      bad('B', 'DTSTART:20270230T090000'),
      event(...TUESDAYS),
      bad('C', 'DTSTART:20270302', 'RRULE:FREQ=WEEKLY;BYDAY=XX'),
      bad('D', 'DTSTART:19700101T000000', 'RRULE:FREQ=SECONDLY'),
    ),
  );
  assert.equal(occurrences.length, 1);
  assert.deepEqual(unreadableIds, ['A', 'B', 'C', 'D']);
  assert.deepEqual(
    skipped.map(({ title, cause }) => `${title}: ${cause}`),
    [
      'A: It has no start.',
      'B: "20270230T090000" is not a date.',
      'C: The repeat rule cannot have BYDAY=XX.',
      'D: It repeats more than 96 times a day.',
    ],
  );
});

test('a file that is no calendar, is cut off or is past a limit is refused with the cause', async () => {
  await assert.rejects(read('name,date\nSwim,2027-03-02'), /not a calendar/);
  await assert.rejects(read(block('VCARD', 'FN:Sam')), /not a calendar/);
  await assert.rejects(read(calendar(event(...TUESDAYS)).slice(0, -20)), /cut off/);
  await assert.rejects(read('x'.repeat(21 * 2 ** 20)), /over 20 MB/);
  const many = (count: number, ...lines: string[]) =>
    calendar(...Array.from({ length: count }, (_, id) => event(`UID:${id}`, ...lines)));
  await assert.rejects(
    read(many(70, 'DTSTART:20270301T000000', 'RRULE:FREQ=HOURLY')),
    /more than 50000 events/,
  );
  await assert.rejects(
    read(many(20, 'DTSTART:01000101', 'RRULE:FREQ=YEARLY;INTERVAL=999;COUNT=9')),
    /too many repeats/,
  );
});

test('a damaged file is read or refused, and never fails in another way', async () => {
  const zoneBlock = block(
    'VTIMEZONE',
    'TZID:Own',
    block('STANDARD', 'DTSTART:19700101T000000', 'TZOFFSETTO:+0100'),
  );
  const whole = calendar(
    'X-WR-TIMEZONE:Own',
    zoneBlock,
    weekly('COUNT=4', 'RDATE:20270305T090000Z/P1D', 'EXDATE:20270309'),
    edit(';RANGE=THISANDFUTURE:20270316T160000', '20270317T090000', 'DURATION:P1D'),
  );
  const damage = fc.tuple(
    fc.nat(whole.length),
    fc.nat(4),
    fc.constantFrom(
      '',
      '9',
      '0000',
      '99999999999',
      ';',
      ':',
      '"',
      '=',
      ',',
      '\n',
      '-',
      ';A=1,2',
      ';VALUE=DATE',
    ),
  );
  const survives = fc.asyncProperty(fc.array(damage, { maxLength: 4 }), async (cuts) => {
    const text = cuts.reduce(
      (all, [at, length, insert]) => all.slice(0, at) + insert + all.slice(at + length),
      whole,
    );
    await read(text).catch((error: unknown) =>
      assert.ok(error instanceof CalendarFileError, `${String(error)}\n${text}`),
    );
  });
  await fc.assert(survives, { seed: 5545, numRuns: Number(process.env.RUNS ?? 300) });
});
