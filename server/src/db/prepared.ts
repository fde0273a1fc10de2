import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './connection';

/** Stands for a value that is given when the query runs. */
type Slot<Args> = <Name extends keyof Args & string>(name: Name) => RawBuilder<Args[Name]>;

class Placeholder {
  constructor(readonly name: string) {}
}

/** A query that Kysely builds once for each database: building one costs more than SQLite takes to run it. */
export function prepared<Args extends object, Result = unknown>(
  build: (db: Database, slot: Slot<Args>) => Compilable<Result>,
): (db: Database, args: Args) => Promise<Result[]> {
  const compiled = new WeakMap<object, CompiledQuery<Result>>();
  return async (db, args) => {
    const executor = db.getExecutor();
    let query = compiled.get(executor.adapter);
    if (!query) {
      query = build(db, (name) => sql`${new Placeholder(name)}`).compile();
      compiled.set(executor.adapter, query);
    }
    const parameters = query.parameters.map((value) =>
      value instanceof Placeholder ? args[value.name as keyof Args] : value,
    );
    return (await executor.executeQuery<Result>({ ...query, parameters })).rows;
  };
}

/** A slot for each of the columns. */
export function slotsFor<Args, Name extends keyof Args & string>(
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

/** For `doUpdateSet`: takes these columns from the row that was being inserted. */
export function excluded(names: readonly string[]): Record<string, RawBuilder<never>> {
  return Object.fromEntries(names.map((name) => [name, sql.ref<never>(`excluded.${name}`)]));
}
