import assert from 'node:assert/strict';
import { once } from 'node:events';
import { join } from 'node:path';
import { test } from 'node:test';
import { Worker } from 'node:worker_threads';
import { build } from 'esbuild';

const MEGABYTE = 2 ** 20;
const HEAP_MB = 192;

const READER = `
  import { parentPort, workerData } from 'node:worker_threads';
  import { CalendarFileError, readCalendarFile } from './calendar/ics';
  import { zoneNamed } from './time';
  const range = { start: Date.parse('2027-01-01'), end: Date.parse('2028-01-01') };
  readCalendarFile(workerData, { zone: zoneNamed('Europe/London'), range }).then(
    ({ occurrences, skipped }) => parentPort.postMessage(occurrences.length + ' read. ' + (skipped[0]?.cause ?? '')),
    (error) => parentPort.postMessage((error instanceof CalendarFileError ? 'Refused. ' : 'Fault. ') + error.message),
  );`;
const { outputFiles } = await build({
  stdin: { contents: READER, resolveDir: join(import.meta.dirname, '../../../shared/src') },
  bundle: true,
  platform: 'node',
  write: false,
});

function readsAs(title, outcome, makeLines) {
  test(`under a cap on memory: ${title}`, { timeout: 60_000 }, async (t) => {
    const reader = new Worker(outputFiles[0].text, {
      eval: true,
      execArgv: [],
      workerData: `BEGIN:VCALENDAR\n${makeLines()}END:VCALENDAR\n`,
      resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
    });
    t.after(() => reader.terminate());
    assert.match((await once(reader, 'message'))[0], outcome);
  });
}

const event = (uid, lines) => `BEGIN:VEVENT\nUID:${uid}\nDTSTART:20270302T090000Z\n${lines}END:VEVENT\n`;
const besideGoodEvent = (lines) => event('good', '') + event('bad', lines);
const many = (count, make) => Array.from({ length: count }, (_, index) => make(index)).join('');
const fillingTheFile = (text) => text.repeat((19.9 * MEGABYTE) / text.length);

readsAs('a file over 20 MB', /^Refused.*over 20 MB/, () => 'x'.repeat(20 * MEGABYTE));
readsAs('an every-second rule', /^1 read.*96 times a day/, () => besideGoodEvent('RRULE:FREQ=SECONDLY\n'));
readsAs('an event with thousands of rules', /^1 read.*10 repeat rules/, () =>
  besideGoodEvent('RRULE:FREQ=DAILY\n'.repeat(20_000)),
);
readsAs('an event that lists 20 MB of dates', /^1 read.*too many dates/, () =>
  besideGoodEvent(`RDATE:${fillingTheFile('20270303,')}\n`),
);
readsAs('too many occurrences under one UID', /^Refused.*more than 50000 events/, () =>
  many(2000, (n) =>
    event('one', 'RRULE:FREQ=DAILY\n').replace('090000', `09${10 + (n % 50)}${10 + Math.floor(n / 50)}`),
  ),
);
readsAs('empty blocks', /^Refused.*more than 200000 blocks/, () => 'BEGIN:A\n'.repeat(990_000));
readsAs('one line folded after every letter', /^Refused.*more than 1000000 lines/, () =>
  event('a', `ATTACH:${fillingTheFile('x\n ')}x\n`),
);
readsAs('an attachment of nearly 20 MB', /^1 read/, () =>
  event('a', `ATTACH:${fillingTheFile(`${'x'.repeat(74)}\n `)}x\n`),
);
