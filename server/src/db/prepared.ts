import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './connection';

/** Stands for a value that is given when the query runs. With an index, for one item of a list, or null past its end. */
export type Slot<Args> = <Name extends keyof Args & string>(
  name: Name,
  index?: number,
) => RawBuilder<Args[Name]>;

class Placeholder {
  constructor(
    private readonly name: string,
    private readonly index: number | undefined,
  ) {}

  valueIn(args: object): unknown {
    const value = (args as Record<string, unknown>)[this.name];
    return this.index === undefined ? value : ((value as unknown[])[this.index] ?? null);
  }
}

export type Statement<Args, Result> = (db: Database, args: Args) => Promise<Result[]>;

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
      const query = build(db, (name, index) => sql`${new Placeholder(name, index)}`).compile();
      ready = { query, direct: shortcut?.prepare(query.sql) };
      built.set(executor.adapter, ready);
    }
    const { query, direct } = ready;
    const parameters = query.parameters.map((value) =>
      value instanceof Placeholder ? value.valueIn(args) : value,
    );
    if (direct && shortcut?.isOpenTo(db)) return direct(parameters) as Result[];
    return (await executor.executeQuery<Result>({ ...query, parameters })).rows;
  };
}
