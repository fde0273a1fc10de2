import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { scratchFolder } from '../../../scripts/checks/scratchFolder.mjs';
import { bundleServer } from '../../../scripts/setup/serverBundle.mjs';

interface ServerProcess {
  url: string;
  pid: number;
  kill(signal?: NodeJS.Signals): Promise<void>;
}

let bundled: Promise<string> | undefined;

/** The command as it is published, in a copy that no other process can be rewriting. */
export function serverCommand(): Promise<string> {
  return (bundled ??= bundleServer(scratchFolder()));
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
  const child = spawn(process.execPath, [await serverCommand()], {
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
