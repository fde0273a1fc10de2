import { itemPart, type ItemRef } from '@family-calendar/shared/model';
import type { Zone } from '@family-calendar/shared/time';
import { REPLIES, placeToName, type Nudge, type NudgeKind, type Reply } from '@family-calendar/shared/upNext';
import * as z from 'zod';
import type { NoticePayload, NoticeResponse } from '../../platform/notifierPort';
import { readStored } from '../../store/stored';
import { formatTime } from '../format';
import { NUDGE_REPLIES, REPLY_LABELS } from './replies';

const MOST_LISTED = 5;

const itemRef = z.object({
  memberId: z.string(),
  sourceId: z.string(),
  occurrenceKey: z.string(),
  part: itemPart,
});

function wordsOfUnticked(unticked: readonly string[]): string {
  if (unticked.length === 0) return '';
  const more = unticked.length - MOST_LISTED;
  return `\nStill to pack: ${unticked.slice(0, MOST_LISTED).join(', ')}${more > 0 ? ` and ${more} more` : ''}`;
}

/** What a nudge says, in the app and as a notification. */
export function noticeOf(zone: Zone, { kind, commitment, unticked }: Nudge): NoticePayload {
  const { item, leaveBy } = commitment;
  const start = formatTime(zone, item.start);
  const what = `${item.title} at ${start}`;
  const place = placeToName(item);
  const words: Record<NudgeKind, { title: string; body: string }> = {
    getReady: {
      title: 'Time to get ready',
      body: leaveBy === null ? what : `${what} · leave ${formatTime(zone, leaveBy)}`,
    },
    leave: { title: 'Time to leave', body: place ? `${what} · ${place}` : what },
    late: {
      title: 'A gentle reminder',
      body: `${item.title} ${item.kind === 'event' ? 'began at' : 'was planned for'} ${start}.`,
    },
  };
  return {
    title: words[kind].title,
    body: words[kind].body + wordsOfUnticked(unticked),
    category: kind,
    actions: NUDGE_REPLIES[kind].map((id) => ({ id, label: REPLY_LABELS[id] })),
    data: JSON.stringify(item.ref),
  };
}

export function readResponse({ data, actionId }: NoticeResponse): { ref: ItemRef; reply?: Reply } | null {
  const ref = readStored(data, itemRef);
  return ref ? { ref, reply: REPLIES.find((reply) => reply === actionId) } : null;
}
