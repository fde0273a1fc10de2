import { ENTITIES, type ItemRef } from '@family-calendar/shared/model';
import type { Instant, Zone } from '@family-calendar/shared/time';
import type { Nudge } from '@family-calendar/shared/upNext';
import * as z from 'zod';
import type { NoticePayload, Notifier } from '../../platform/notifierPort';
import { NUDGE_REPLIES, REPLY_LABELS, wordsOfNudge } from './words';

const noticeData = z
  .object(ENTITIES.arrival.fields)
  .pick({ memberId: true, sourceId: true, occurrenceKey: true, part: true });

export function itemRefIn(data: unknown): ItemRef | null {
  return noticeData.safeParse(data).data ?? null;
}

export interface Notice {
  id: string;
  at: Instant;
  payload: NoticePayload;
}

export function noticeOf(zone: Zone, nudge: Nudge): Notice {
  const { id, at, kind, until, commitment } = nudge;
  const actions = NUDGE_REPLIES[kind].map((reply) => ({ id: reply, label: REPLY_LABELS[reply] }));
  return {
    id,
    at,
    payload: {
      ...wordsOfNudge(zone, nudge),
      category: kind,
      actions,
      until,
      data: { ...commitment.item.ref },
    },
  };
}

/** Touches only what differs. Nothing is scheduled for the past, and one failure does not stop the rest. */
export async function reconcileNotices(
  notifier: Notifier,
  wanted: readonly Notice[],
  now: () => Instant,
): Promise<void> {
  const held = new Map((await notifier.held()).map((notice) => [notice.id, notice]));
  const wantedIds = new Set(wanted.map(({ id }) => id));
  for (const id of held.keys()) if (!wantedIds.has(id)) await notifier.cancel(id).catch(console.warn);
  if ((await notifier.permission()) !== 'granted') return;
  for (const { id, at, payload } of wanted) {
    const isHeld = held.get(id)?.title === payload.title && held.get(id)?.body === payload.body;
    if (!isHeld && at > now()) await notifier.schedule(id, at, payload).catch(console.warn);
  }
}
