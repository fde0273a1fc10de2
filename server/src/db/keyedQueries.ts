import type { Kysely, RawBuilder, SelectQueryBuilder } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { StoredRecord } from './columns';
import type { Database } from './connection';
import { prepared, type Slot, type Statement } from './prepared';

/** Few enough for either engine's limit on a statement's values. */
const ROWS_PER_STATEMENT = 250;
const SHORT_LIST = 16;

export function chunksOf<Item>(items: readonly Item[]): Item[][] {
  const count = Math.ceil(items.length / ROWS_PER_STATEMENT);
  return Array.from({ length: count }, (_, n) =>
    items.slice(n * ROWS_PER_STATEMENT, (n + 1) * ROWS_PER_STATEMENT),
  );
}

type AnyTables = Record<string, StoredRecord>;

/** For queries that treat every table alike. */
export function untyped(db: Database): Kysely<AnyTables> {
  return db as unknown as Kysely<AnyTables>;
}

/** A slot for each of the columns. */
function slotsFor(slot: Slot<StoredRecord>, names: readonly string[]): Record<string, RawBuilder<never>> {
  return Object.fromEntries(names.map((name) => [name, slot(name).$castTo<never>()]));
}

type Selection = SelectQueryBuilder<AnyTables, string, StoredRecord>;

/** The records with a key, or those of them that `narrow` leaves. */
export function selectBy<Args extends object, Result>(
  table: string,
  key: readonly (keyof Args & string)[],
  narrow: (keyed: Selection, slot: Slot<StoredRecord>) => Selection = (keyed) => keyed,
): Statement<Args, Result> {
  return prepared<StoredRecord, Result>((db, slot) => {
    const all = untyped(db).selectFrom(table).selectAll();
    const keyed = all.where((row) => row.and(slotsFor(slot, key)));
    return narrow(keyed, slot).$castTo<Result>();
  }) as Statement<Args, Result>;
}

export type Listing<Key> = Key & { values: readonly string[] };

/** The records with a key whose `column` has one of the `values`. */
export function selectAmong<Key extends object, Result>(
  table: string,
  key: readonly (keyof Key & string)[],
  column: string,
): Statement<Listing<Key>, Result> {
  const withRoomFor = (length: number): Statement<Listing<Key>, Result> =>
    selectBy<Key, Result>(table, key, (keyed, slot) =>
      keyed.where(
        column,
        'in',
        Array.from({ length }, (_, index) => slot('values', index)),
      ),
    );
  // A shorter list is filled up with nulls, so that three statements serve every length.
  const [ofOne, ofSome, ofMany] = [withRoomFor(1), withRoomFor(SHORT_LIST), withRoomFor(ROWS_PER_STATEMENT)];
  async function inChunks(db: Database, args: Listing<Key>): Promise<Result[]> {
    const chunks: Result[][] = [];
    for (const values of chunksOf(args.values)) chunks.push(await ofMany(db, { ...args, values }));
    return chunks.flat();
  }
  return (db, args) => {
    const { length } = args.values;
    return (length === 1 ? ofOne : length <= SHORT_LIST ? ofSome : inChunks)(db, args);
  };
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
      .values(slotsFor(slot, [...key, ...values])),
  );
  const updateOf = (columns: readonly string[]): Statement<StoredRecord, unknown> =>
    prepared<StoredRecord>((db, slot) =>
      untyped(db)
        .updateTable(table)
        .set(slotsFor(slot, columns))
        .where((row) => row.and(slotsFor(slot, key))),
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
