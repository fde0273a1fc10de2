import type { PullReply, SyncCursor } from '@family-calendar/shared/protocol';
import { SYNC_LIMITS } from '@family-calendar/shared/sync';
import type { Instant } from '@family-calendar/shared/time';
import type { Database } from '../../db/database';
import { readFeed } from '../../db/sync/feed';
import { lastVersionOfEra, readHead } from '../../db/sync/heads';
import type { SyncHead } from '../../db/tables';
import { ApiError } from '../apiError';
import type { MemberCaller, ServerContext } from '../context';

const MOST_PAGE_CHARACTERS = 3_000_000;

/** A reply, apart from its rows, which are still the JSON that the feed holds. */
export interface Page<Reply = PullReply> {
  envelope: Omit<Reply, 'rows'>;
  rows: string[];
}

export function notInHousehold(): ApiError {
  return new ApiError('noHousehold', 'You are no longer in this household.');
}

export function pageAsJson({ envelope, rows }: Page): string {
  return `${JSON.stringify(envelope).slice(0, -1)},"rows":[${rows.join(',')}]}`;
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
    rows: [],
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
  const page = emptyPage(head, memberId, { since: version, era }, now);
  if (since === version) return page;
  const lines = await readFeed(db, { householdId, memberId, after: since, upTo: version });
  let characters = 0;
  for (const [index, line] of lines.entries()) {
    if (line.text !== null) page.rows.push(line.text);
    characters += line.text?.length ?? 0;
    const isFull = index + 1 === SYNC_LIMITS.rowsPerPage || characters > MOST_PAGE_CHARACTERS;
    if (!isFull) continue;
    Object.assign(page.envelope, { since: line.version, more: line.version < version });
    break;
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
