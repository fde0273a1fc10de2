import type { ColumnDefinitionBuilder } from 'kysely';
import type { Database } from '../connection';

const notNull = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();

export async function createSyncTables({ schema }: Database): Promise<void> {
  await schema
    .createTable('syncHead')
    .addColumn('householdId', 'text', (column) => column.primaryKey())
    .addColumn('version', 'bigint', notNull)
    .addColumn('era', 'text', notNull)
    .addColumn('latestStamp', 'bigint', notNull)
    .addColumn('coreMark', 'text', notNull)
    .addColumn('secret', 'text', notNull)
    .addColumn('proHeldUntil', 'bigint', notNull)
    .execute();
  await schema
    .createTable('syncEra')
    .addColumn('householdId', 'text', notNull)
    .addColumn('era', 'text', notNull)
    .addColumn('lastVersion', 'bigint', notNull)
    .addPrimaryKeyConstraint('syncEraKey', ['householdId', 'era'])
    .execute();
  await schema
    .createTable('syncFeed')
    .addColumn('householdId', 'text', notNull)
    .addColumn('entity', 'text', notNull)
    .addColumn('id', 'text', notNull)
    .addColumn('version', 'bigint', notNull)
    .addColumn('audience', 'text')
    .addColumn('stopKey', 'text')
    .addColumn('whole', 'text', notNull)
    .addColumn('others', 'text')
    .addPrimaryKeyConstraint('syncFeedKey', ['householdId', 'entity', 'id'])
    .execute();
  await schema.createIndex('syncFeedInOrder').on('syncFeed').columns(['householdId', 'version']).execute();
  await schema
    .createIndex('syncFeedByStop')
    .on('syncFeed')
    .columns(['householdId', 'stopKey', 'audience'])
    .where('stopKey', 'is not', null)
    .execute();
  await schema
    .createTable('syncQueue')
    .addColumn('householdId', 'text', notNull)
    .addColumn('memberId', 'text', notNull)
    .addColumn('queueId', 'text', notNull)
    .addColumn('handled', 'bigint', notNull)
    .addColumn('lastStamp', 'bigint', notNull)
    .addColumn('refusals', 'text', notNull)
    .addPrimaryKeyConstraint('syncQueueKey', ['householdId', 'memberId', 'queueId'])
    .execute();
}
