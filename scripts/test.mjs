// Runs every check, or those named: `npm test -- lint shared`.
import { availableParallelism } from 'node:os';
import { runAll } from './checks/runAll.mjs';
import { EXPO_ENV, ensureBrowserApp } from './setup/browserApp.mjs';
import { ensureChromium } from './setup/chromium.mjs';
import { ensureDependencies } from './setup/dependencies.mjs';

const nodeTests = 'node scripts/checks/nodeTests.mjs';
const serverTests = `${nodeTests} server/src simulation`;

// The longest come first, so that the cores finish together.
const CHECKS = [
  {
    name: 'phones',
    command: 'cd mobile && npx expo export -p ios -p android --output-dir ../.cache/phones',
    env: EXPO_ENV,
  },
  { name: 'postgres', command: `node scripts/postgres.mjs ${serverTests}` },
  { name: 'server', command: serverTests },
  { name: 'mobile', command: 'cd mobile && npx jest --ci --runInBand' },
  { name: 'shared', command: `${nodeTests} shared/src scripts` },
  { name: 'lint', command: 'npm run -s lint' },
  {
    name: 'types',
    command: ['shared', 'server', 'mobile', '.'].map((project) => `npx tsc -p ${project}`).join(' && '),
  },
  { name: 'format', command: 'npx prettier --check .' },
  { name: 'unused', command: 'npx knip' },
];
const BROWSER = { name: 'browser', command: 'npx playwright test' };

const known = [...CHECKS, BROWSER].map(({ name }) => name);
const named = process.argv.slice(2);
if (named.some((name) => !known.includes(name))) {
  console.error(`Choose from: ${known.join(', ')}.`);
  process.exit(2);
}
// PostgreSQL has to be installed, so that check runs only when it is named, as CI does.
const chosen = named.length > 0 ? named : known.filter((name) => name !== 'postgres');

ensureDependencies();
const failed = await runAll(
  CHECKS.filter(({ name }) => chosen.includes(name)),
  availableParallelism(),
);
if (chosen.includes(BROWSER.name)) {
  ensureChromium();
  ensureBrowserApp();
  failed.push(...(await runAll([BROWSER], 1)));
}

if (failed.length > 0) console.log(`These checks failed: ${failed.join(', ')}`);
console.log(`checks: ${chosen.length - failed.length} passed, ${failed.length} failed`);
process.exitCode = failed.length > 0 ? 1 : 0;
