import type { EntityName } from '@family-calendar/shared/model';
import { PARENT_FIELDS, isChildEntity, isDatedEntity } from '@family-calendar/shared/rows';
import { shapeOf } from '@family-calendar/shared/sync';
import { sql, type ColumnDefinitionBuilder } from 'kysely';
import { SQL_TYPES, toCell, valueColumns, type Column } from './columns';
import type { Database } from './connection';

async function createIndexes({ schema }: Database, entity: EntityName): Promise<void> {
  if (isChildEntity(entity)) {
    const parentField = PARENT_FIELDS[entity];
    await schema
      .createIndex(`${entity}ByParent`)
      .on(entity)
      .columns(['householdId', parentField])
      .where(parentField, 'is not', null)
      .execute();
  }
  if (isDatedEntity(entity)) {
    await schema.createIndex(`${entity}ByTime`).on(entity).columns(['householdId', 'reachEnd']).execute();
  }
  if (entity === 'member') await schema.createIndex('memberByUser').on(entity).column('userId').execute();
}

export async function createEntityTable(db: Database, entity: EntityName): Promise<void> {
  const notNull = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
  const keyed = db.schema
    .createTable(entity)
    .addColumn('householdId', 'text', notNull)
    .addColumn('id', 'text', notNull)
    .addPrimaryKeyConstraint(`${entity}Key`, ['householdId', 'id']);
  await valueColumns(entity)
    .reduce((table, { name, kind }) => table.addColumn(name, SQL_TYPES[kind]), keyed)
    .execute();
  await createIndexes(db, entity);
}

/** The rows that are already there get the field's default. */
export async function addEntityColumn(db: Database, entity: EntityName, column: Column): Promise<void> {
  const { defaults } = shapeOf(entity);
  if (!(column.name in defaults)) throw new Error(`The new field ${entity}.${column.name} needs a default.`);
  await db.schema.alterTable(entity).addColumn(column.name, SQL_TYPES[column.kind]).execute();
  const value = toCell(column, defaults[column.name]);
  await sql`update ${sql.table(entity)} set ${sql.ref(column.name)} = ${value}`.execute(db);
}
