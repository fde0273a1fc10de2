import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Instant } from '@family-calendar/shared/time';
import { pino } from 'pino';
import type { Mail } from '../adapters/mail';
import { startServer, type RunningServer } from '../server';
import { readSettings } from '../settings';
import { temporaryPostgres } from './temporaryPostgres';

export interface TestServerOptions {
  /** The system's clock unless given. `server.skip` adds to either. */
  clock?: () => Instant;
  webDir?: string;
  /** Settings. With DATA_DIR or DATABASE_URL among them, that data is used and is left in place. */
  env?: Record<string, string>;
}

export interface TestServer extends RunningServer {
  /** What would have been mailed, unless SMTP_URL is set. */
  mails: Mail[];
  logLines: string[];
  /** Moves the server's clock on. */
  skip(milliseconds: number): void;
}

/** The real app on a free port and an empty database: PostgreSQL if TEST_DATABASE_URL is set, else SQLite. */
export async function startTestServer({
  clock = Date.now,
  webDir,
  env = {},
}: TestServerOptions = {}): Promise<TestServer> {
  const folder = await mkdtemp(join(tmpdir(), 'family-calendar-test-'));
  const postgres = 'DATABASE_URL' in env || 'DATA_DIR' in env ? null : await temporaryPostgres();
  const settings = readSettings({
    PORT: '0',
    DATA_DIR: folder,
    DATABASE_URL: postgres?.url,
    WEB_DIR: webDir ?? join(folder, 'no-app'),
    RATE_LIMIT_SCALE: '1000',
    ...env,
  });
  const mails: Mail[] = [];
  const logLines: string[] = [];
  let skipped = 0;
  const server = await startServer(settings, {
    clock: () => clock() + skipped,
    logger: pino({ level: 'debug' }, { write: (line) => void logLines.push(line) }),
    ...(!settings.SMTP_URL && {
      mailer: { delivery: 'folder', send: async (mail) => void mails.push(mail) },
    }),
  });
  return {
    ...server,
    mails,
    logLines,
    skip: (milliseconds) => void (skipped += milliseconds),
    async stop() {
      await server.stop();
      await postgres?.drop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
