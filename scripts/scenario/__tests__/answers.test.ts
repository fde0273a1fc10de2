import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { answerLine } from '../answers';

const ask = (scenario: object) => answerLine(JSON.stringify(scenario));
const at = (time: string) => `2027-03-02T${time}`;
const club = { start: at('10:00'), end: at('12:00'), member: 'child', location: 'Dojo', take: 'me' };
const household = { places: { Dojo: 20 }, members: { me: { window: ['09:00', '11:30'] } }, events: [club] };

test('slots, days and gaps are answered in wall times', async () => {
  assert.deepEqual(await ask({ ...household, ask: { slots: { minutes: 45, deadline: '2027-03-03' } } }), {
    slots: [[at('10:35'), at('11:20')]],
  });
  assert.deepEqual(await ask({ ...household, ask: { day: { date: '2027-03-02' } } }), {
    travel: [
      [at('09:35'), at('09:55')],
      [at('10:00'), at('10:20')],
    ],
    buffers: [
      [at('09:20'), at('09:35')],
      [at('10:20'), at('10:35')],
    ],
    drain: 0,
    drained: false,
  });
  assert.deepEqual(await ask({ ...household, ask: { gaps: { date: '2027-03-02' } } }), {
    gaps: [{ kind: 'collect', member: 'child', at: at('12:00') }],
  });
});

test('a request is read, with null for what it does not say', async () => {
  assert.deepEqual(await ask({ ask: { parse: { text: 'water the plants this afternoon' } } }), {
    title: 'water the plants',
    deadline: null,
    minutes: null,
    energy: null,
    location: null,
    from: at('12:00'),
    to: at('17:00'),
  });
});

test('a calendar file gives the starts inside the range', async (context) => {
  const folder = await mkdtemp(join(tmpdir(), 'scenario-'));
  context.after(() => rm(folder, { recursive: true }));
  const file = join(folder, 'nights.ics');
  const event = ['UID:1', 'DTSTART:20270301T230000Z', 'DURATION:PT2H', 'RRULE:FREQ=DAILY'];
  await writeFile(
    file,
    ['BEGIN:VCALENDAR', 'BEGIN:VEVENT', ...event, 'END:VEVENT', 'END:VCALENDAR'].join('\r\n'),
  );
  assert.deepEqual(await ask({ ask: { calendar: { file, from: '2027-03-02', to: '2027-03-03' } } }), {
    starts: [at('23:00')],
  });
});

test('a bad line gets an error that names its cause', async () => {
  const day = { day: { date: '2027-03-02' } };
  const errors: [object, RegExp][] = [
    [await answerLine('{"ask":'), /JSON/],
    [await ask({ ask: {} }), /Ask one of/],
    [await ask({ zone: 'Mars/Olympus', ask: day }), /time zone/],
    [
      await ask({ events: [{ ...club, end: at('09:00') }], ask: day }),
      /Event 1: The end is before the start/,
    ],
    [await ask({ events: [{ ...club, take: 'gran' }], ask: day }), /no member .*gran/],
  ];
  for (const [answer, cause] of errors) assert.match(JSON.stringify(answer), cause);
});
