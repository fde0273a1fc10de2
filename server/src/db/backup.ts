import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { sql } from 'kysely';
import type { Connection, Database } from './connection';
import { datedFileIn, openDatabase, sqlitePathIn, type DatabaseSettings } from './database';
import { chunksOf, untyped } from './keyedQueries';
import { NewerDataError, migrate } from './migrate';
import { connectSqlite, meansDamage } from './sqlite';
import { beginNewEras } from './sync/heads';

// A backup is always one SQLite file, whichever engine it came from, so it also moves data between them.

async function using<Result>(
  connection: Connection,
  work: (open: Connection) => Promise<Result>,
): Promise<Result> {
  try {
    return await work(connection);
  } finally {
    await connection.close();
  }
}

async function inTemporaryFolder<Result>(
  parent: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(parent, '.family-calendar-'));
  return work(folder).finally(() => rm(folder, { recursive: true, force: true }));
}

async function* pagesOf(
  { engine }: Connection,
  trx: Database,
  table: string,
): AsyncGenerator<Record<string, never>[]> {
  if (engine === 'postgres')
    await sql`declare page cursor for select * from ${sql.table(table)}`.execute(trx);
  for (let after = 0; ;) {
    const query =
      engine === 'postgres'
        ? sql`fetch 2000 from page`
        : sql`select rowid as "__at", * from ${sql.table(table)} where rowid > ${after} order by rowid limit 2000`;
    const rows = (await query.execute(trx)).rows as Record<string, never>[];
    if (rows.length === 0) break;
    after = rows.at(-1)?.__at ?? 0;
    yield rows.map(({ __at, ...row }) => row);
  }
  if (engine === 'postgres') await sql`close page`.execute(trx);
}

/** Replaces all of `target` with one snapshot of `source`, in one transaction. */
async function copyTables(source: Connection, target: Connection): Promise<void> {
  const snapshot = source.db.transaction();
  await (source.engine === 'postgres' ? snapshot.setIsolationLevel('repeatable read') : snapshot).execute(
    (from) =>
      target.db.transaction().execute(async (to) => {
        // The SQLite side has our tables and no others, in the order that they were made: parents first.
        const listed = await (target.engine === 'sqlite' ? target.listColumns(to) : source.listColumns(from));
        const tables = [...listed.keys()];
        for (const table of tables.toReversed()) await untyped(to).deleteFrom(table).execute();
        for (const table of tables) {
          for await (const page of pagesOf(source, from, table)) {
            for (const rows of chunksOf(page)) await untyped(to).insertInto(table).values(rows).execute();
          }
        }
        await target.signal(to, { householdId: null, membersChanged: true });
      }),
  );
}

async function writeBackup(source: Connection, file: string): Promise<void> {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`);
  // The file gets its name only once it is whole and on the disk.
  await inTemporaryFolder(dirname(file), async (folder) => {
    const partial = join(folder, 'backup.sqlite');
    await using(connectSqlite(partial), async (copy) => {
      await migrate(copy);
      await copyTables(source, copy);
    });
    await rename(partial, file);
  });
}

/** Writes everything to a new file. The server may be running. */
export async function backUp(settings: DatabaseSettings, file: string): Promise<void> {
  if (!settings.DATABASE_URL && !existsSync(sqlitePathIn(settings.DATA_DIR))) {
    throw new Error(`There is nothing to back up in ${settings.DATA_DIR}.`);
  }
  await using(await openDatabase(settings), (source) => writeBackup(source, resolve(file)));
}

async function openBackup(file: string, copy: string): Promise<Connection> {
  await copyFile(file, copy);
  await chmod(copy, 0o600);
  let backup: Connection | undefined;
  try {
    backup = connectSqlite(copy);
    const { rows } = await sql<{ quick_check: string }>`pragma quick_check`.execute(backup.db);
    if (rows[0]?.quick_check === 'ok' && (await backup.listColumns(backup.db)).has('dataFormat'))
      return backup;
  } catch (error) {
    if (!meansDamage(error)) throw error;
  }
  await backup?.close();
  throw new Error(`${file} is not a backup, or it is damaged. Nothing was changed.`);
}

/** A file that is damaged, or too new to open, is set aside, since that is when a restore is needed most. */
async function keepCurrent(settings: DatabaseSettings, keptFile: string): Promise<void> {
  try {
    await using(await openDatabase(settings), (current) => writeBackup(current, keptFile));
  } catch (error) {
    if (settings.DATABASE_URL || !(meansDamage(error) || error instanceof NewerDataError)) throw error;
    const path = sqlitePathIn(settings.DATA_DIR);
    for (const end of ['', '-wal', '-shm'])
      if (existsSync(path + end)) await rename(path + end, keptFile + end);
  }
}

/** Replaces everything with a backup. Returns the file in which what was there before is kept. */
export async function restore(settings: DatabaseSettings, file: string): Promise<string> {
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  const keptFile = datedFileIn(settings.DATA_DIR, 'before-restore');
  await inTemporaryFolder(tmpdir(), async (folder) =>
    using(await openBackup(file, join(folder, 'backup.sqlite')), async (backup) => {
      await migrate(backup);
      await beginNewEras(backup.db);
      await keepCurrent(settings, keptFile);
      await using(await openDatabase(settings), (target) => copyTables(backup, target));
    }),
  );
  return keptFile;
}
