import type { PullReply, SyncCursor } from '@family-calendar/shared/protocol';
import { SYNC_LIMITS } from '@family-calendar/shared/sync';
import type { Instant } from '@family-calendar/shared/time';
import type { Database } from '../../db/database';
import { ENTRIES_PER_SLICE, readSlice } from '../../db/sync/feed';
import { lastVersionOfEra, readHead } from '../../db/sync/heads';
import type { SyncHead } from '../../db/tables';
import { ApiError } from '../apiError';
import type { MemberCaller, ServerContext } from '../context';

const SLICES_PER_PAGE = SYNC_LIMITS.rowsPerPage / ENTRIES_PER_SLICE;
const FULL_PAGE_CHARACTERS = 3_000_000;

/** A reply, apart from its rows, which are still the JSON that the feed holds. */
export interface Page<Reply = PullReply> {
  envelope: Omit<Reply, 'rows'>;
  /** Each holds one or more rows, with commas between them. */
  slices: string[];
}

export function notInHousehold(): ApiError {
  return new ApiError('noHousehold', 'You are no longer in this household.');
}

export function rowsAsJson({ slices }: Page): string {
  return `[${slices.join(',')}]`;
}

export function pageAsJson(page: Page): string {
  return `${JSON.stringify(page.envelope).slice(0, -1)},"rows":${rowsAsJson(page)}}`;
}

/** Whether the device has read versions that this database does not have. */
export async function isAheadOfHistory(
  db: Database,
  head: SyncHead,
  { since, era }: SyncCursor,
): Promise<boolean> {
  if (since === 0) return false;
  const last =
    era === '' || era === head.era ? head.version : await lastVersionOfEra(db, head.householdId, era);
  return since > (last ?? 0);
}

function emptyPage(
  head: SyncHead,
  memberId: string,
  { since, era }: SyncCursor,
  now: Instant,
  restored = false,
): Page {
  const { householdId, latestStamp } = head;
  return {
    envelope: { householdId, memberId, now, latestStamp, since, era, more: false, restored },
    slices: [],
  };
}

/** For a device that is ahead of this database. */
export function restoredPage(head: SyncHead, memberId: string, cursor: SyncCursor, now: Instant): Page {
  return emptyPage(head, memberId, cursor, now, true);
}

/** Nothing past `head` is read, so the cursor always lies inside the era that it names. */
export async function readPage(
  db: Database,
  head: SyncHead,
  memberId: string,
  since: number,
  now: Instant,
): Promise<Page> {
  const { householdId, version, era } = head;
  const page = emptyPage(head, memberId, { since, era }, now);
  const { envelope, slices } = page;
  let characters = 0;
  for (let read = 0; envelope.since < version; read++) {
    envelope.more = read >= SLICES_PER_PAGE || characters > FULL_PAGE_CHARACTERS;
    if (envelope.more) break;
    const { rows, readUpTo } = await readSlice(db, {
      householdId,
      memberId,
      after: envelope.since,
      upTo: version,
    });
    if (rows !== null) slices.push(rows);
    characters += rows?.length ?? 0;
    envelope.since = readUpTo;
  }
  return page;
}

export async function pull(
  { db, clock }: ServerContext,
  caller: MemberCaller,
  cursor: SyncCursor,
): Promise<Page> {
  const head = await readHead(db, caller.householdId);
  if (!head) throw notInHousehold();
  if (await isAheadOfHistory(db, head, cursor)) return restoredPage(head, caller.memberId, cursor, clock());
  return readPage(db, head, caller.memberId, cursor.since, clock());
}
