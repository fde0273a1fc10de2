import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { temporaryPostgres } from './temporaryPostgres';

interface TemporaryData {
  /** Settings for any number of servers, one after another or side by side. */
  env: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

/** An empty database that outlives its servers, on the engine that TEST_DATABASE_URL chooses. */
export async function temporaryData(): Promise<TemporaryData> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'family-calendar-data-'));
  const postgres = await temporaryPostgres();
  return {
    env: { DATA_DIR, ...(postgres && { DATABASE_URL: postgres.url }) },
    async remove() {
      await postgres?.drop();
      await rm(DATA_DIR, { recursive: true, force: true });
    },
  };
}
