import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { build } from 'esbuild';

const ROOT = join(import.meta.dirname, '../../..');

interface ServerProcess {
  url: string;
  pid: number;
  kill(signal?: NodeJS.Signals): Promise<void>;
}

let bundled: Promise<string> | undefined;

/** Bundled, so that it starts quickly and carries no compiler in its memory. */
async function bundleServer(): Promise<string> {
  const outfile = join(ROOT, '.cache/server-process/main.mjs');
  const alias = { '@family-calendar/shared': join(ROOT, 'shared/src') };
  const entryPoints = [join(ROOT, 'server/src/main.ts')];
  await build({
    entryPoints,
    outfile,
    alias,
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
  });
  return outfile;
}

/** The real server in a process of its own, on a free port. */
export async function startServerProcess(env: Record<string, string | undefined>): Promise<ServerProcess> {
  const usual = {
    PORT: '0',
    HOST: '127.0.0.1',
    DATABASE_URL: '',
    RATE_LIMIT_SCALE: '1000',
    LOG_LEVEL: 'error',
  };
  const child = spawn(process.execPath, [await (bundled ??= bundleServer())], {
    env: { ...process.env, ...usual, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  for await (const line of createInterface(child.stdout)) {
    const [url] = /http:\S+/.exec(line) ?? [];
    if (!url) continue;
    child.stdout.resume();
    const kill = async (signal?: NodeJS.Signals): Promise<void> =>
      void (child.kill(signal) && (await exited));
    return { url, pid: child.pid ?? 0, kill };
  }
  throw new Error('The server ended before it listened.');
}
