import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { backUp, restore } from './db/backup';
import { reportFailure, serveUntilStopped } from './serve';
import { readSettings } from './settings';
import { VERSION } from './version';

const HELP = `A family calendar: its server, and the browser app that it serves.

Usage:
  adhd-family-calendar [options]                  Start the server
  adhd-family-calendar backup <file> [options]    Copy all data to a file; the server may be running
  adhd-family-calendar restore <file> [options]   Replace all data with a backup; stop the server first

Options:
  -p, --port <number>     The port to listen on (PORT, default 3000)
      --host <address>    0.0.0.0 lets other devices in (HOST, default 127.0.0.1)
  -d, --data-dir <path>   Where the data is kept (DATA_DIR, default ~/.adhd-family-calendar)
  -h, --help              Show this
  -v, --version           Show the version

PUBLIC_URL, SMTP_URL, DATABASE_URL and the other settings are read from the environment.
docs/settings.md lists them.`;

const OPTIONS = {
  port: { type: 'string', short: 'p' },
  host: { type: 'string' },
  'data-dir': { type: 'string', short: 'd' },
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
} as const;

async function run(): Promise<void> {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(VERSION);

  const { env } = process;
  const variables = {
    ...env,
    PORT: values.port ?? env.PORT,
    HOST: values.host ?? env.HOST,
    DATA_DIR: values['data-dir'] ?? env.DATA_DIR,
  };
  const [command, file, ...extra] = positionals;
  if (command === undefined) return serveUntilStopped(variables);
  if (command !== 'backup' && command !== 'restore')
    throw new Error(`There is no command "${command}". See --help.`);
  if (!file || extra.length > 0) throw new Error(`Name one file: adhd-family-calendar ${command} <file>`);

  const settings = readSettings(variables);
  if (command === 'backup') {
    await backUp(settings, file);
    console.log(`Saved a backup as ${resolve(file)}`);
  } else {
    const replaced = await restore(settings, file);
    console.log(`Restored ${resolve(file)}. What it replaced is kept as ${replaced}`);
  }
}

await run().catch(reportFailure);
