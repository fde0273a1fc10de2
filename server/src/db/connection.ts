import type { Kysely } from 'kysely';
import type { Tables } from './tables';

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;

export interface HouseholdSignal {
  /** Null when signals may have been missed, so that any household may have changed. */
  householdId: string | null;
  /** Someone may have lost access. */
  membersChanged: boolean;
}

/** A database, with the few things that each engine does in its own way. */
export interface Connection {
  engine: 'sqlite' | 'postgres';
  db: Database;
  /** Runs the work in a transaction, which it may share. It may be run again after a rollback. */
  commitSoon<Result>(work: (trx: Database) => Promise<Result>): Promise<Result>;
  /** Tells every server on this database. Nobody can read the change before the transaction ends. */
  signal(trx: Database, signal: HouseholdSignal): Promise<void>;
  onSignal(listener: (signal: HouseholdSignal) => void): void;
  /** Each table's column names. */
  listColumns(db: Database): Promise<Map<string, string[]>>;
  /** Keeps other servers from migrating until the transaction ends. */
  lockSchema(trx: Database): Promise<void>;
  /** Clears what was just erased out of the engine's files, as far as it allows. Not for use in a transaction. */
  scrubFiles(): Promise<void>;
  close(): Promise<void>;
}

export function columnsByTable(rows: readonly { table: string; column: string }[]): Map<string, string[]> {
  const tables = new Map<string, string[]>();
  for (const { table, column } of rows) tables.set(table, [...(tables.get(table) ?? []), column]);
  return tables;
}
