import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

const primary = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.primaryKey();
const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
const unique = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().unique();

export async function createAccountTables({ schema }: Pick<Kysely<unknown>, 'schema'>): Promise<void> {
  await schema
    .createTable('account')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', unique)
    .addColumn('passwordHash', 'text')
    .addColumn('provenAt', 'bigint')
    .addColumn('planId', 'text')
    .addColumn('proUntil', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createTable('session')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', (column) => column.notNull().references('account.id').onDelete('cascade'))
    .addColumn('turn', 'integer', required)
    .addColumn('seenTurn', 'integer', required)
    .addColumn('refreshedAt', 'bigint', required)
    .addColumn('linkUsedAt', 'bigint')
    .execute();
  await schema.createIndex('sessionByUser').on('session').column('userId').execute();
  await schema
    .createTable('magicLink')
    .addColumn('tokenHash', 'text', primary)
    .addColumn('email', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema
    .createTable('invite')
    .addColumn('id', 'text', primary)
    .addColumn('householdId', 'text', required)
    .addColumn('code', 'text', unique)
    .addColumn('forMemberId', 'text')
    .addColumn('madeBy', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema.createIndex('inviteByHousehold').on('invite').column('householdId').execute();
  await schema
    .createTable('rateCount')
    .addColumn('key', 'text', primary)
    .addColumn('hits', 'integer', required)
    .addColumn('resetsAt', 'bigint', required)
    .execute();
  await schema
    .createTable('serverSecret')
    .addColumn('name', 'text', primary)
    .addColumn('value', 'text', required)
    .execute();
}
