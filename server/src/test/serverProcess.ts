import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, rename, writeFile } from 'node:fs/promises';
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
  const outdir = join(ROOT, '.cache/server-process');
  const { outputFiles } = await build({
    entryPoints: ['main.ts', 'adapters/speech/speechWorker.ts'].map((path) => join(ROOT, 'server/src', path)),
    outdir,
    entryNames: '[name]',
    outExtension: { '.js': '.mjs' },
    alias: { '@family-calendar/shared': join(ROOT, 'shared/src') },
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    write: false,
  });
  await mkdir(outdir, { recursive: true });
  // Test files run side by side, and none may start a bundle that another has half written.
  for (const { path, contents } of outputFiles) {
    await writeFile(`${path}.${process.pid}`, contents);
    await rename(`${path}.${process.pid}`, path);
  }
  return join(outdir, 'main.mjs');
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
