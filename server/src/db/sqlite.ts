import { EventEmitter } from 'node:events';
import { closeSync, openSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, sql, type SqliteDatabase } from 'kysely';
import { columnsByTable, type Connection } from './connection';
import { groupCommits } from './groupCommit';
import { offerShortcut } from './prepared';
import type { Tables } from './tables';

const MOST_STATEMENTS = 500;

/** Preparing a statement costs more than running it. */
function reusingStatements(file: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => file.close(),
    prepare(text) {
      // SQLite rolls back by itself when the disk is full, and a second rollback would hide that error.
      const wanted = text === 'rollback' && !file.inTransaction ? 'select 1' : text;
      let statement = statements.get(wanted);
      if (!statement) {
        if (statements.size >= MOST_STATEMENTS) statements.clear();
        statements.set(wanted, (statement = file.prepare(wanted)));
      }
      return statement;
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
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database: reusingStatements(file) }) });
  offerShortcut(db, (text) => {
    const statement = file.prepare(text);
    if (statement.reader) return (parameters) => statement.all(parameters);
    return (parameters) => (statement.run(parameters), []);
  });
  const signals = new EventEmitter();
  return {
    engine: 'sqlite',
    db,
    commitSoon: groupCommits(db),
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
