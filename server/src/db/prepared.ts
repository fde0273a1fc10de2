import { sql, type Compilable, type CompiledQuery, type Kysely, type RawBuilder } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { StoredRecord } from './columns';
import type { Database } from './connection';

/** Stands for a value that is given when the query runs. */
type Slot<Args> = <Name extends keyof Args & string>(name: Name) => RawBuilder<Args[Name]>;

class Placeholder {
  constructor(readonly name: string) {}
}

type Statement<Args, Result> = (db: Database, args: Args) => Promise<Result[]>;

export type DirectStatement = (parameters: unknown[]) => unknown[];

interface Shortcut {
  prepare(text: string): DirectStatement;
  /** False while someone else's transaction holds the connection. */
  isOpenTo(caller: Database): boolean;
}

const shortcuts = new WeakMap<object, Shortcut>();

/** Gives prepared queries a way straight to the driver. */
export function offerShortcut(db: Database, shortcut: Shortcut): void {
  shortcuts.set(db.getExecutor().adapter, shortcut);
}

/** A query that Kysely builds once for each database: building one costs more than SQLite takes to run it. */
export function prepared<Args extends object, Result = unknown>(
  build: (db: Database, slot: Slot<Args>) => Compilable<Result>,
): Statement<Args, Result> {
  const built = new WeakMap<object, { query: CompiledQuery<Result>; direct?: DirectStatement }>();
  return async (db, args) => {
    const executor = db.getExecutor();
    const shortcut = shortcuts.get(executor.adapter);
    let ready = built.get(executor.adapter);
    if (!ready) {
      const query = build(db, (name) => sql`${new Placeholder(name)}`).compile();
      ready = { query, direct: shortcut?.prepare(query.sql) };
      built.set(executor.adapter, ready);
    }
    const { query, direct } = ready;
    const parameters = query.parameters.map((value) =>
      value instanceof Placeholder ? args[value.name as keyof Args] : value,
    );
    if (direct && shortcut?.isOpenTo(db)) return direct(parameters) as Result[];
    return (await executor.executeQuery<Result>({ ...query, parameters })).rows;
  };
}

/** A slot for each of the columns. */
function slotsFor<Args, Name extends keyof Args & string>(
  slot: Slot<Args>,
  names: readonly Name[],
): { [Column in Name]: RawBuilder<Args[Column]> } {
  return Object.fromEntries(names.map((name) => [name, slot(name)])) as {
    [Column in Name]: RawBuilder<Args[Column]>;
  };
}

/** Few enough for either engine's limit on a statement's values. */
const ROWS_PER_STATEMENT = 250;

export function chunksOf<Item>(items: readonly Item[]): Item[][] {
  const count = Math.ceil(items.length / ROWS_PER_STATEMENT);
  return Array.from({ length: count }, (_, n) =>
    items.slice(n * ROWS_PER_STATEMENT, (n + 1) * ROWS_PER_STATEMENT),
  );
}

export type AnyTables = Record<string, StoredRecord>;

/** For queries that treat every table alike. */
export function untyped(db: Database): Kysely<AnyTables> {
  return db as unknown as Kysely<AnyTables>;
}

export function selectBy<Args extends object, Result>(
  table: string,
  key: readonly (keyof Args & string)[],
): Statement<Args, Result> {
  return prepared<StoredRecord, Result>((db, slot) =>
    untyped(db)
      .selectFrom(table)
      .selectAll()
      .where((row) => row.and(slotsFor(slot, key as readonly string[])))
      .$castTo<Result>(),
  ) as Statement<Args, Result>;
}

const MOST_UPDATE_SHAPES = 50;

/**
 * Inserts a record, or updates those of its columns that differ from `old`. Leaving the rest alone
 * spares their indexes, and each page that is not touched is one less for the commit to write.
 */
export function writerFor<Stored extends object>(
  table: string,
  key: readonly (keyof Stored & string)[],
  values: readonly (keyof Stored & string)[],
): (trx: Database, record: Stored, old: Stored | undefined) => Promise<unknown> {
  const insert = prepared<StoredRecord>((db, slot) =>
    untyped(db)
      .insertInto(table)
      .values(slotsFor(slot, [...key, ...values] as string[])),
  );
  const updateOf = (columns: readonly string[]): Statement<StoredRecord, unknown> =>
    prepared<StoredRecord>((db, slot) =>
      untyped(db)
        .updateTable(table)
        .set(slotsFor(slot, columns))
        .where((row) => row.and(slotsFor(slot, key as readonly string[]))),
    );
  const updates = new LRUCache<string, Statement<StoredRecord, unknown>>({
    max: MOST_UPDATE_SHAPES,
    memoMethod: (columns) => updateOf(columns.split(',')),
  });

  return (trx, record, old) => {
    if (!old) return insert(trx, record as StoredRecord);
    const changed = values.filter((name) => record[name] !== undefined && record[name] !== old[name]);
    if (changed.length === 0) return Promise.resolve();
    return updates.memo(changed.join())(trx, record as StoredRecord);
  };
}
