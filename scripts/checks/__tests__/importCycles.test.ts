import assert from 'node:assert/strict';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { ROOT } from '../../setup/run.mjs';
import { importCycles } from '../importCycles.mjs';
import { scratchFolder } from '../scratchFolder.mjs';

const FOLDERS = ['shared/src', 'server/src', 'mobile/src', 'scripts', 'simulation', 'bench', 'e2e'];

test('the project has no import cycle', async () => {
  const files = FOLDERS.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' })
      .filter((file) => /(?<!\.d)\.(tsx?|mjs)$/.test(file))
      .map((file) => join(folder, file)),
  );
  assert.deepEqual(await importCycles(ROOT, files), []);
});

test('a cycle is found through a barrel and through a browser twin, but not through a type', async () => {
  const sources = {
    'a.ts': `import { b } from './index'; export const a = () => b;`,
    'b.ts': `import { a } from './a'; export const b = () => a;`,
    'index.ts': `export * from './b';`,
    'c.ts': `import { d } from './d'; export const c = () => d; export type C = 1;`,
    'd.ts': `import type { C } from './c'; export const d: C = 1;`,
    'd.web.ts': `import { c } from './c'; export const d = () => c;`,
  };
  const folder = scratchFolder();
  for (const [file, source] of Object.entries(sources)) writeFileSync(join(folder, file), source);
  const cycles = await importCycles(folder, Object.keys(sources));
  assert.deepEqual(cycles.map((cycle) => [...new Set(cycle.split(' → '))].sort().join(' ')).sort(), [
    'a.ts b.ts index.ts',
    'c.ts d.web.ts',
  ]);
});
