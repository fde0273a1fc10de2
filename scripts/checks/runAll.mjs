import { Buffer } from 'node:buffer';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROOT } from '../setup/run.mjs';

/** @typedef {{ name: string, command: string, env?: Record<string, string> }} Check */

/**
 * Prints the check's output in one piece, so that checks which run together stay readable.
 * @param {Check} check
 */
async function passes({ name, command, env }) {
  const started = Date.now();
  const child = spawn(command, {
    cwd: ROOT,
    shell: true,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => output.push(chunk));
  const [code] = await once(child, 'close');
  const seconds = Math.round((Date.now() - started) / 1000);
  console.log(`\n── ${name}: ${code === 0 ? 'passed' : 'FAILED'} in ${seconds} s\n${Buffer.concat(output)}`);
  return code === 0;
}

/**
 * Runs the checks, `atOnce` at a time, and gives the names of those that failed.
 * @param {Check[]} checks
 * @param {number} atOnce
 */
export async function runAll(checks, atOnce) {
  const waiting = [...checks];
  const failed = [];
  async function work() {
    for (let check = waiting.shift(); check; check = waiting.shift())
      if (!(await passes(check))) failed.push(check.name);
  }
  await Promise.all(Array.from({ length: atOnce }, work));
  return failed;
}
