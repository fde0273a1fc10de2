import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { Connection } from './connection';
import { migrate } from './migrate';
import { connectPostgres } from './postgres';
import { connectSqlite } from './sqlite';

export type { Connection, Database } from './connection';

export interface DatabaseSettings {
  DATA_DIR: string;
  DATABASE_URL?: string | undefined;
}

export function sqlitePathIn(dataDir: string): string {
  return join(dataDir, 'calendar.sqlite');
}

export function datedFileIn(dataDir: string, name: string): string {
  return join(dataDir, `${name}-${new Date().toISOString().replace(/[:.]/g, '-')}.sqlite`);
}

async function copyBeforeUpgrade({ engine, db }: Connection, dataDir: string): Promise<void> {
  if (engine !== 'sqlite') return;
  await sql`vacuum into ${datedFileIn(dataDir, 'before-upgrade')}`.execute(db);
}

/** Connects to PostgreSQL if there is an address for it and to SQLite if not, and brings the tables up to date. */
export async function openDatabase({ DATA_DIR, DATABASE_URL }: DatabaseSettings): Promise<Connection> {
  await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
  const connection = DATABASE_URL
    ? await connectPostgres(DATABASE_URL)
    : connectSqlite(sqlitePathIn(DATA_DIR));
  try {
    await migrate(connection, () => copyBeforeUpgrade(connection, DATA_DIR));
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
