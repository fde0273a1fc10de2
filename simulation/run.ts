import { parseArgs } from 'node:util';
import { runHistory } from './history';
import type { Tally } from './ledger';
import { Stage } from './stage';

const { values } = parseArgs({
  options: {
    from: { type: 'string', default: '1' },
    histories: { type: 'string', default: '1000' },
    servers: { type: 'string', default: '1' },
    'keep-going': { type: 'boolean', default: false },
  },
});
const [from, histories, servers] = [values.from, values.histories, values.servers].map(Number) as [
  number,
  number,
  number,
];
if (![from, histories, servers].every((count) => Number.isInteger(count) && count > 0)) {
  throw new Error('--from, --histories and --servers each take a whole number above 0.');
}

const stage = await Stage.start({ servers });
const tally: Tally = {};
let [ran, failed] = [0, 0];
while (ran < histories && (failed === 0 || values['keep-going'])) {
  await runHistory(stage, from + ran, tally).catch((error: Error) => {
    failed += 1;
    console.error(values['keep-going'] ? error.message : error);
  });
  if (++ran % 500 === 0) console.log(`${ran} histories, ${failed} failed`);
}
const { engine } = stage.context.connection;
await stage.stop();

console.table(Object.fromEntries(Object.entries(tally).sort()));
console.log(`${ran} histories on ${engine}, ${servers} server(s): ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
