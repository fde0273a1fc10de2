import { randomUUID } from 'node:crypto';
import type { RowEdit } from '@family-calendar/shared/model';
import {
  FIRST_CURSOR,
  type PullReply,
  type PushReply,
  type SessionReply,
} from '@family-calendar/shared/protocol';
import { listedRows, type HouseholdRows, type RowLists } from '@family-calendar/shared/rows';
import { decodeRow, inBatches, prepareEdits, stampAt } from '@family-calendar/shared/sync';

export interface Connection {
  url: string;
  session?: SessionReply;
}

/** A POST when there is a body, else a GET. */
export async function callApi<Reply>(
  { url, session }: Connection,
  path: string,
  body?: object,
): Promise<Reply> {
  const response = await fetch(url + path, {
    method: body ? 'POST' : 'GET',
    headers: {
      'content-type': 'application/json',
      ...(session && { authorization: `Bearer ${session.accessToken}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${path} answered ${response.status}: ${await response.text()}`);
  return (await response.json()) as Reply;
}

/** The household as this member may see it, and the last page's cursor and clock. */
export async function pullRows(
  connection: Connection,
): Promise<{ rows: HouseholdRows; lists: RowLists; last: PullReply }> {
  const lists: Record<string, unknown[]> = {};
  let { since, era } = FIRST_CURSOR;
  for (;;) {
    const last = await callApi<PullReply>(connection, `/sync?since=${since}&era=${era}`);
    for (const decoded of last.rows.map(decodeRow)) {
      if (decoded?.row && !decoded.row.deleted) (lists[decoded.entity] ??= []).push(decoded.row);
    }
    if (!last.more) return { rows: listedRows(lists), lists, last };
    ({ since, era } = last);
  }
}

/** Saves edits as a device of this member would, and throws if any is refused. */
export async function pushEdits(connection: Connection, edits: readonly RowEdit[]): Promise<void> {
  const { rows, last } = await pullRows(connection);
  const prepared = prepareEdits(rows.get, edits);
  if ('problem' in prepared)
    throw new Error(`${prepared.edit.entity}.${prepared.problem.field}: ${prepared.problem.message}`);
  const queueId = randomUUID();
  let reply = last;
  for (const [index, batch] of inBatches(prepared.edits).entries()) {
    const { since, era, householdId, now, latestStamp } = reply;
    const changes = [{ seq: index + 1, stamp: Math.max(stampAt(now), latestStamp + 1), edits: batch }];
    const pushed = await callApi<PushReply>(connection, '/sync', {
      queueId,
      householdId,
      since,
      era,
      changes,
    });
    if (pushed.refusals[0]) throw new Error(`The server refused an edit: ${pushed.refusals[0].message}`);
    reply = pushed;
  }
}
