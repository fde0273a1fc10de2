import { ENTITY_NAMES } from '@family-calendar/shared/model';
import { createAccountTables } from './accounts/migration';
import { valueColumns } from './columns';
import type { Connection, Database } from './connection';
import { addEntityColumn, createEntityTable } from './entityTables';
import { createSyncTables } from './sync/migration';

type Step = (db: Database) => Promise<unknown>;

/** Only ever added to. The data's format version is how many of these it has been through. */
const MIGRATIONS: readonly Step[] = [
  async (db) => {
    await db.schema.createTable('dataFormat').addColumn('version', 'integer').execute();
    await db.insertInto('dataFormat').values({ version: 0 }).execute();
    await createAccountTables(db);
    await createSyncTables(db);
  },
];

export class NewerDataError extends Error {
  constructor() {
    super('This data was saved by a newer version. Update the server; nothing was changed.');
  }
}

async function formatVersionOf(db: Database, tables: Map<string, string[]>): Promise<number> {
  if (!tables.has('dataFormat')) return 0;
  return (await db.selectFrom('dataFormat').select('version').executeTakeFirstOrThrow()).version;
}

/** Entity tables follow their declarations, so a new entity or field needs no migration of its own. */
function entitySteps(tables: Map<string, string[]>): Step[] {
  return ENTITY_NAMES.flatMap((entity): Step[] => {
    const present = tables.get(entity);
    if (!present) return [(db) => createEntityTable(db, entity)];
    const columns = valueColumns(entity);
    const known = ['householdId', 'id', ...columns.map(({ name }) => name)];
    if (present.some((name) => !known.includes(name))) throw new NewerDataError();
    return columns
      .filter(({ name }) => !present.includes(name))
      .map((column) => (db) => addEntityColumn(db, entity, column));
  });
}

async function isBehind(connection: Connection, db: Database): Promise<boolean> {
  const tables = await connection.listColumns(db);
  const version = await formatVersionOf(db, tables);
  if (version > MIGRATIONS.length) throw new NewerDataError();
  return version > 0 && (version < MIGRATIONS.length || entitySteps(tables).length > 0);
}

/** All or nothing, and one server at a time. `beforeChange` runs first if existing data is about to change. */
export async function migrate(connection: Connection, beforeChange?: () => Promise<void>): Promise<void> {
  if (await isBehind(connection, connection.db)) await beforeChange?.();
  await connection.db.transaction().execute(async (trx) => {
    await connection.lockSchema(trx);
    const version = await formatVersionOf(trx, await connection.listColumns(trx));
    for (const step of MIGRATIONS.slice(version)) await step(trx);
    for (const step of entitySteps(await connection.listColumns(trx))) await step(trx);
    if (version < MIGRATIONS.length) {
      await trx.updateTable('dataFormat').set({ version: MIGRATIONS.length }).execute();
    }
  });
}
