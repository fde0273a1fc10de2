import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/**
 * Runs a shell command from the project's root, and ends this process if it fails.
 * @param {string} command
 * @param {import('node:child_process').SpawnSyncOptions} [options]
 */
export function run(command, options = {}) {
  const { status } = spawnSync(command, { cwd: ROOT, shell: true, stdio: 'inherit', ...options });
  if (status === 0) return;
  console.error(`Stopped, because this failed: ${command}`);
  process.exit(status ?? 1);
}
