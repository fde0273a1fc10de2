import type { Instant } from '@family-calendar/shared/time';
import type { Database } from '../database';
import type { AccountTables } from './tables';

export async function insertLink(db: Database, link: AccountTables['magicLink']): Promise<void> {
  await db.insertInto('magicLink').values(link).execute();
}

/** The address that a live link was sent to. One statement reads and deletes, so only one caller gets it. */
export async function takeLink(db: Database, tokenHash: string, now: Instant): Promise<string | undefined> {
  const link = await db
    .deleteFrom('magicLink')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .returning('email')
    .executeTakeFirst();
  return link?.email;
}

export async function deleteLinksFor(db: Database, email: string): Promise<void> {
  await db.deleteFrom('magicLink').where('email', '=', email).execute();
}
