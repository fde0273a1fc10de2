import type { Instant } from '@family-calendar/shared/time';
import type { NoticePayload, Notifier } from '../../platform/notifierPort';

export interface Notice {
  id: string;
  at: Instant;
  payload: NoticePayload;
}

/** Makes the system hold exactly these. One whose time has passed is kept, but never scheduled. */
export async function reconcile(notifier: Notifier, wanted: readonly Notice[]): Promise<void> {
  const held = await notifier.held();
  const wantedIds = new Set(wanted.map(({ id }) => id));
  // Cancelling comes first, to make room under the system's limit.
  for (const id of held.keys()) if (!wantedIds.has(id)) await notifier.cancel(id);
  if (wanted.length === 0 || (await notifier.permission()) !== 'granted') return;
  for (const { id, at, payload } of wanted) {
    if (at > Date.now() && held.get(id) !== JSON.stringify(payload)) await notifier.schedule(id, at, payload);
  }
}
