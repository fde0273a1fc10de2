import type { Database } from '../database';
import type { AccountRecord } from './tables';

type NewAccount = Omit<AccountRecord, 'planId' | 'proUntil'>;

/** False when the address already has an account. */
export async function insertAccount(db: Database, account: NewAccount): Promise<boolean> {
  const inserted = await db
    .insertInto('account')
    .values(account)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  return inserted !== undefined;
}

export function accountById(db: Database, id: string): Promise<AccountRecord | undefined> {
  return db.selectFrom('account').selectAll().where('id', '=', id).executeTakeFirst();
}

export function accountByEmail(db: Database, email: string): Promise<AccountRecord | undefined> {
  return db.selectFrom('account').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Reads the account, and makes other transactions that do the same wait for this one. */
export function holdAccount(trx: Database, id: string): Promise<AccountRecord | undefined> {
  return trx
    .updateTable('account')
    .set((columns) => ({ createdAt: columns.ref('createdAt') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

export async function updateAccount(db: Database, id: string, fields: Partial<AccountRecord>): Promise<void> {
  await db.updateTable('account').set(fields).where('id', '=', id).execute();
}

export async function eraseAccount(db: Database, id: string): Promise<void> {
  await db.deleteFrom('account').where('id', '=', id).execute();
}
