// Runs every check, or those named: `npm test -- lint shared`.
import { availableParallelism } from 'node:os';
import { runAll } from './checks/runAll.mjs';
import { ensurePackages } from './setup/dependencies.mjs';

const [addons, chromium, app] = ['addons', 'chromium', 'app'].map((step) => ({
  name: `set up ${step}`,
  command: `node scripts/checks/setUp.mjs ${step}`,
}));
const nodeTests = 'node scripts/checks/nodeTests.mjs';
const serverTests = `${nodeTests} server/src simulation`;

// The longest come first, so that the cores finish together.
const CHECKS = [
  { name: 'browser', command: 'npx playwright test', needs: [chromium, app, addons] },
  { name: 'postgres', command: `node scripts/postgres.mjs ${serverTests}`, needs: [addons] },
  { name: 'server', command: serverTests, needs: [addons] },
  { name: 'phones', command: 'node scripts/checks/phoneBundles.mjs', givesWay: true },
  { name: 'mobile', command: 'cd mobile && npx jest --ci --runInBand', needs: [addons] },
  {
    name: 'types',
    command: ['shared', 'mobile', '.'].map((project) => `npx tsc -p ${project}`).join(' && '),
    givesWay: true,
  },
  { name: 'lint', command: 'npm run -s lint', givesWay: true },
  { name: 'shared', command: `${nodeTests} shared/src scripts` },
  { name: 'format', command: 'npx prettier --check .', givesWay: true },
  { name: 'unused', command: 'npx knip', givesWay: true },
];

const known = CHECKS.map(({ name }) => name);
const named = process.argv.slice(2);
if (named.some((name) => !known.includes(name))) {
  console.error(`Choose from: ${known.join(', ')}.`);
  process.exit(2);
}
// PostgreSQL has to be installed, so that check runs only when it is named, as CI does.
const chosen = CHECKS.filter(({ name }) => (named.length > 0 ? named.includes(name) : name !== 'postgres'));

ensurePackages();
// One more than there are cores, to use the time that tests spend waiting.
const failed = await runAll(chosen, availableParallelism() + 1);

if (failed.length > 0) console.log(`These checks failed: ${failed.join(', ')}`);
console.log(`checks: ${chosen.length - failed.length} passed, ${failed.length} failed`);
process.exitCode = failed.length > 0 ? 1 : 0;
