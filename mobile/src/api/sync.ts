import {
  pullReply,
  pushReply,
  recoverReply,
  type PullReply,
  type PushReply,
  type PushRequest,
  type SyncCursor,
} from '@family-calendar/shared/protocol';
import type { WireRow } from '@family-calendar/shared/sync';
import type { ApiClient } from './client';

export async function pullRows(
  api: ApiClient,
  query: SyncCursor & { householdId: string },
): Promise<PullReply> {
  return (await api.call({ method: 'GET', path: '/sync', query, reply: pullReply })) as PullReply;
}

export async function pushChanges(api: ApiClient, body: PushRequest): Promise<PushReply> {
  return (await api.call({ method: 'POST', path: '/sync', body, reply: pushReply })) as PushReply;
}

export async function recoverRows(api: ApiClient, householdId: string, rows: WireRow[]): Promise<void> {
  await api.call({ method: 'POST', path: '/sync/recover', body: { householdId, rows }, reply: recoverReply });
}
