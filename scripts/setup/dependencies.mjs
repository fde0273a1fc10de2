import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run.mjs';

/**
 * @param {string} lockfile
 * @returns {Record<string, { version?: string, optional?: boolean }>}
 */
function packagesIn(lockfile) {
  const path = join(ROOT, lockfile);
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')).packages : {};
}

/** @param {string} command */
function npm(command) {
  // A global install from git passes its settings down, and they would send this one elsewhere.
  run(`npm ${command} --global=false --prefix=.`, { stdio: ['ignore', 2, 2] });
}

/** Unpacks what the lockfile names, unless it is all there. */
export function ensurePackages() {
  const installed = packagesIn('node_modules/.package-lock.json');
  const isMissing = Object.entries(packagesIn('package-lock.json')).some(
    ([path, { version, optional }]) =>
      path.includes('node_modules/') &&
      !optional &&
      (!installed[path] || installed[path].version !== version),
  );
  if (!isMissing) return;
  console.error('Installing dependencies. The first time takes about a minute.');
  npm('ci --include=dev --ignore-scripts');
}

/** Fetches or compiles the native addons, unless that is done. No other package needs its install script. */
export function ensureAddons() {
  if (existsSync(join(ROOT, 'node_modules/better-sqlite3/build/Release/better_sqlite3.node'))) return;
  console.error('Setting up SQLite. Where it has to be compiled, that takes a minute or two.');
  npm('rebuild argon2 better-sqlite3');
}

/** Installs whatever is missing. Progress goes to standard error. */
export function ensureDependencies() {
  ensurePackages();
  ensureAddons();
}
