import { LRUCache } from 'lru-cache';
import { EventEmitter } from 'node:events';
import { closeSync, openSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, SqliteDriver, sql, type SqliteDatabase } from 'kysely';
import { columnsByTable, type Connection, type Database } from './connection';
import { groupCommits, type Transact } from './groupCommit';
import { offerShortcut, type DirectStatement } from './prepared';
import type { Tables } from './tables';

const MOST_STATEMENTS = 500;

/** Preparing a statement costs more than running it. */
function reusingStatements(file: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: MOST_STATEMENTS,
    memoMethod: (text) => file.prepare(text),
  });
  return {
    close: () => file.close(),
    prepare(text) {
      // SQLite rolls back by itself when the disk is full, and a second rollback would hide that error.
      const wanted = text === 'rollback' && !file.inTransaction ? 'select 1' : text;
      return statements.memo(wanted);
    },
  };
}

function directStatement(file: Sqlite.Database, text: string): DirectStatement {
  const statement = file.prepare<unknown[], unknown[]>(text);
  if (!statement.reader) return (parameters) => (statement.run(...parameters), []);
  // The driver takes several times as long to name a row's cells as this does.
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  return (parameters) =>
    statement.all(...parameters).map((cells) => {
      const record = { ...blank };
      names.forEach((name, index) => {
        if (cells[index] !== null) record[name] = cells[index];
      });
      return record;
    });
}

/** Kysely builds itself anew for each transaction. The ones made here take its lock, and share one instance. */
function kyselyOn(file: Sqlite.Database): { db: Database; transact: Transact } {
  const database = reusingStatements(file);
  const driver = new SqliteDriver({ database });
  const dialect = Object.assign(new SqliteDialect({ database }), { createDriver: () => driver });
  const db = new Kysely<Tables>({ dialect });
  const inside = new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
  const prepare = (text: string): DirectStatement => directStatement(file, text);
  offerShortcut(db, { prepare, isOpenTo: (caller) => caller.isTransaction || !file.inTransaction });
  offerShortcut(inside, { prepare, isOpenTo: () => true });
  return {
    db,
    async transact(work) {
      await driver.acquireConnection();
      try {
        database.prepare('begin').run([]);
        await work(inside);
        database.prepare('commit').run([]);
      } catch (error) {
        database.prepare('rollback').run([]);
        throw error;
      } finally {
        await driver.releaseConnection();
      }
    },
  };
}

export function meansDamage(error: unknown): boolean {
  return error instanceof Sqlite.SqliteError && /^SQLITE_(NOTADB|CORRUPT)/.test(error.code);
}

export function connectSqlite(path: string): Connection {
  // Made here so that only its owner can read it.
  closeSync(openSync(path, 'a', 0o600));
  const file = new Sqlite(path);
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  file.pragma('foreign_keys = ON');
  // An erased account's text must not linger in free pages.
  file.pragma('secure_delete = ON');
  const { db, transact } = kyselyOn(file);
  const signals = new EventEmitter();
  return {
    engine: 'sqlite',
    db,
    commitSoon: groupCommits(transact),
    // There is one connection, so whatever a listener reads waits for the transaction.
    async signal(_trx, signal) {
      signals.emit('signal', signal);
    },
    onSignal: (listener) => void signals.on('signal', listener),
    async listColumns(reader) {
      const { rows } = await sql<{ table: string; column: string }>`
        select t.name as "table", c.name as "column" from sqlite_master t, pragma_table_info(t.name) c
        where t.type = 'table' and t.name not like 'sqlite%' order by t.rowid, c.cid`.execute(reader);
      return columnsByTable(rows);
    },
    lockSchema: async () => {},
    // The log still holds each page as it was before the erase.
    scrubFiles: async () => void (await sql`pragma wal_checkpoint(truncate)`.execute(db)),
    async close() {
      await db.destroy();
      file.close();
    },
  };
}
