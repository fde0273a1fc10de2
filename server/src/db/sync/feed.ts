import type { EntityName } from '@family-calendar/shared/model';
import { sql } from 'kysely';
import type { Database } from '../connection';
import { selectAmong, writerFor } from '../keyedQueries';
import { prepared } from '../prepared';
import type { FeedEntry } from '../tables';

const KEY = ['householdId', 'entity', 'id'] as const;
const VALUES = ['version', 'audience', 'stopKey', 'whole', 'others'] as const;

const selectByIds = selectAmong<Pick<FeedEntry, 'householdId' | 'entity'>, FeedEntry>(
  'syncFeed',
  ['householdId', 'entity'],
  'id',
);

export const saveEntry = writerFor<FeedEntry>('syncFeed', KEY, VALUES);

interface FeedRange {
  householdId: string;
  memberId: string;
  after: number;
  upTo: number;
}

/** Few enough to hold in memory, even if each is as large as a row can be. */
export const ENTRIES_PER_SLICE = 250;

interface FeedSlice {
  count: number;
  lastVersion: number | null;
  /** Wire rows as JSON with commas between them, or null if this member is to know of none. */
  rows: string | null;
}

// The database joins the rows in half the time that it takes to hand them over one by one.
const selectSlice = prepared<Omit<FeedRange, 'memberId'> & { pattern: string }, FeedSlice>((db, slot) => {
  const lines = db
    .selectFrom('syncFeed')
    .select([
      'version',
      sql<string | null>`case
        when audience is null or replace(audience, ${slot('pattern')}, '') <> audience then whole
        else others end`.as('text'),
    ])
    .where('householdId', '=', slot('householdId'))
    .where('version', '>', slot('after'))
    .where('version', '<=', slot('upTo'))
    .orderBy('version')
    // SQLite would prepare the statement again for each bound limit.
    .limit(sql.lit(ENTRIES_PER_SLICE));
  return db
    .selectFrom(lines.as('line'))
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.max<number | null>('version').as('lastVersion'),
      fn.agg<string | null>('string_agg', ['text', sql.lit(',')]).as('rows'),
    ]);
});

/** The oldest entries of a range of the feed, as one member may see them. */
export async function readSlice(
  db: Database,
  { householdId, memberId, after, upTo }: FeedRange,
): Promise<{ rows: string | null; readUpTo: number }> {
  // `like` would take an id's "_" for a wildcard, and ignores case on SQLite.
  const [slice] = await selectSlice(db, { householdId, after, upTo, pattern: JSON.stringify(memberId) });
  const fullUpTo = slice?.count === ENTRIES_PER_SLICE ? slice.lastVersion : null;
  return { rows: slice?.rows ?? null, readUpTo: fullUpTo ?? upTo };
}

export function readEntries(
  db: Database,
  householdId: string,
  entity: EntityName,
  ids: readonly string[],
): Promise<FeedEntry[]> {
  return selectByIds(db, { householdId, entity, values: ids });
}

export async function hasSharedItemAt(
  db: Database,
  householdId: string,
  stopKeys: string[],
): Promise<boolean> {
  const found = await db
    .selectFrom('syncFeed')
    .select('stopKey')
    .where('householdId', '=', householdId)
    .where('stopKey', 'in', stopKeys)
    .where('audience', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return found !== undefined;
}

export function privateItemsAt(
  db: Database,
  householdId: string,
  stopKeys: string[],
): Promise<{ entity: EntityName; id: string; audience: string }[]> {
  return db
    .selectFrom('syncFeed')
    .select(['entity', 'id', 'audience'])
    .where('householdId', '=', householdId)
    .where('stopKey', 'in', stopKeys)
    .where('audience', 'is not', null)
    .$narrowType<{ audience: string }>()
    .execute();
}
