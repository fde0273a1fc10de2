import { createHash } from 'node:crypto';
import { readFileSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.mjs';

const NOT_SOURCE = /^(node_modules|dist|__tests__|ios|android|\..*)$/;

/**
 * @param {string} path
 * @returns {string[]}
 */
function sourceFiles(path) {
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  const names = readdirSync(join(ROOT, path)).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().flatMap((name) => sourceFiles(join(path, name)));
}

/**
 * A hash of the source under these paths, to tell when a build is stale.
 * @param {string[]} paths
 */
export function fingerprintOf(paths) {
  const hash = createHash('sha256');
  for (const file of paths.flatMap(sourceFiles)) hash.update(file).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex');
}
