import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { DiskRecord, RowDisk } from './ports';
import { takeTurns } from './turns';

const TABLES = `
  PRAGMA journal_mode = WAL;
  CREATE TABLE IF NOT EXISTS head (one INTEGER PRIMARY KEY, text TEXT NOT NULL);
  CREATE TABLE IF NOT EXISTS records (key TEXT PRIMARY KEY, until INTEGER NOT NULL, text TEXT NOT NULL);
  CREATE INDEX IF NOT EXISTS records_until ON records (until);`;

// Records travel as one JSON array, since each call into native code costs more than the write.
const PUT_RECORDS = `INSERT OR REPLACE INTO records
  SELECT value ->> 'key', value ->> 'until', value ->> 'text' FROM json_each(?)`;

async function headIn(database: SQLiteDatabase): Promise<string | null> {
  return (await database.getFirstAsync<{ text: string }>('SELECT text FROM head'))?.text ?? null;
}

export function openRowDisk(name: string): RowDisk {
  const file = `${name}.db`;
  let database: SQLiteDatabase | null = null;
  // A transaction takes in every statement that runs on its connection, so calls take turns.
  const inTurn = takeTurns();

  function transaction<Result>(work: (open: SQLiteDatabase) => Promise<Result>): Promise<Result> {
    return inTurn(async () => {
      if (!database) await (database = await openDatabaseAsync(file)).execAsync(TABLES);
      const open = database;
      let result!: Result;
      await open.withTransactionAsync(async () => {
        result = await work(open);
      });
      return result;
    });
  }

  return {
    readBetween: (from, to) =>
      transaction(async (open) => ({
        head: await headIn(open),
        records: await open.getAllAsync<DiskRecord>(
          'SELECT * FROM records WHERE until >= ? AND until < ?',
          from,
          to,
        ),
      })),
    readKeys: (keys) =>
      transaction((open) =>
        open.getAllAsync<DiskRecord>(
          'SELECT * FROM records WHERE key IN (SELECT value FROM json_each(?))',
          JSON.stringify(keys),
        ),
      ),
    write: ({ head, records, replaceAll }, allows) =>
      transaction(async (open) => {
        if (!allows(await headIn(open))) return false;
        if (replaceAll) await open.runAsync('DELETE FROM records');
        await open.runAsync(PUT_RECORDS, JSON.stringify(records));
        await open.runAsync('INSERT OR REPLACE INTO head VALUES (1, ?)', head);
        return true;
      }),
    erase: () =>
      inTurn(async () => {
        // Only a file that exists and is closed can be deleted.
        await (database ?? (await openDatabaseAsync(file))).closeAsync();
        database = null;
        await deleteDatabaseAsync(file);
      }),
  };
}
