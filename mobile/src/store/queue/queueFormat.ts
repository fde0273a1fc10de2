import type { RowEdit } from '@family-calendar/shared/model';
import { changeRefusal } from '@family-calendar/shared/protocol';
import { isEntityName } from '@family-calendar/shared/sync';
import * as z from 'zod';

export const QUEUE_VERSION = 1;

// The values were checked before they were queued, and the server checks them again.
const edits = z.array(
  z.custom<RowEdit>((edit) => {
    const { entity, id, fields } = Object(edit) as Record<string, unknown>;
    return isEntityName(String(entity)) && typeof id === 'string' && Object(fields) === fields;
  }),
);

const saved = z.object({ version: z.literal(QUEUE_VERSION), memberId: z.string(), stamp: z.int(), edits });

export const storedChange = saved.extend({
  queueId: z.string(),
  seq: z.int(),
  /** A huge save is several changes. It counts only once the last of them has been written. */
  lastSeq: z.int(),
});
export type QueuedChange = z.infer<typeof storedChange> & { key: string };

export const storedRefusal = saved.extend(changeRefusal.pick({ code: true, message: true }).shape);
export type StoredRefusal = z.infer<typeof storedRefusal>;

/** The order of saving. Each save is stamped later than every change that is still stored. */
export function bySaveOrder(a: QueuedChange, b: QueuedChange): number {
  if (a.stamp !== b.stamp) return a.stamp - b.stamp;
  return a.queueId === b.queueId ? a.seq - b.seq : a.queueId < b.queueId ? -1 : 1;
}
