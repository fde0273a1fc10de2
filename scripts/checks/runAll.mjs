import { Buffer } from 'node:buffer';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { ROOT } from '../setup/run.mjs';

/**
 * @typedef {object} Check
 * @property {string} name
 * @property {string} command
 * @property {Check[]} [needs]
 * @property {boolean} [givesWay] it has no time-out, so it runs at low priority
 */

// Compilers make much short-lived garbage, and every core is too busy for V8's helper threads to be of use.
const NODE_OPTIONS = `--max-semi-space-size=64 --v8-pool-size=1 ${process.env.NODE_OPTIONS ?? ''}`;

/**
 * Prints the check's output in one piece, so that checks which run together stay readable.
 * @param {Check} check
 */
async function passes({ name, command, givesWay }) {
  const started = Date.now();
  const child = spawn(command, {
    cwd: ROOT,
    shell: true,
    env: { ...process.env, NODE_OPTIONS },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  if (givesWay && child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => output.push(chunk));
  const [code] = await once(child, 'close');
  const seconds = Math.round((Date.now() - started) / 1000);
  console.log(`\n── ${name}: ${code === 0 ? 'passed' : 'FAILED'} in ${seconds} s\n${Buffer.concat(output)}`);
  return code === 0;
}

/**
 * Runs the checks, `atOnce` at a time, and gives the names of those that failed. What they need is run
 * once, by the first to need it, and a check fails with it.
 * @param {Check[]} checks
 * @param {number} atOnce
 */
export async function runAll(checks, atOnce) {
  const waiting = [...checks];
  const failed = [];
  const outcomes = new Map();
  /** @param {Check} check */
  async function passesWithNeeds(check) {
    for (const need of check.needs ?? []) {
      if (!outcomes.has(need)) outcomes.set(need, passes(need));
      if (!(await outcomes.get(need))) return false;
    }
    return passes(check);
  }
  async function work() {
    for (let check = waiting.shift(); check; check = waiting.shift())
      if (!(await passesWithNeeds(check))) failed.push(check.name);
  }
  await Promise.all(Array.from({ length: atOnce }, work));
  return failed;
}
