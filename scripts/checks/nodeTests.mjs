// Runs the node:test files that are named, or that lie under the named folders:
//   node scripts/checks/nodeTests.mjs shared/src/slots server/src/__tests__/cli.test.ts
import { spawnSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { bundleInPlace } from './bundleInPlace.mjs';

/** @param {string} path */
function testFilesAt(path) {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path, { recursive: true, encoding: 'utf8' }).flatMap((file) =>
    file.endsWith('.test.ts') ? [join(path, file)] : [],
  );
}

const files = process.argv.slice(2).flatMap((path) => testFilesAt(resolve(path)));
if (files.length === 0) throw new Error('Name a test file, or a folder that holds some.');

const bundles = await bundleInPlace(files);
const options = ['--enable-source-maps', '--test', '--test-concurrency=1', '--test-reporter=spec'];
const { status } = spawnSync(process.execPath, [...options, ...bundles], { stdio: 'inherit' });
process.exitCode = status ?? 1;
