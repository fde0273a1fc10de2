import * as z from 'zod';
import { declareEntity } from '../declaration';
import { instant, rowId, textUpTo } from '../values';

export const proposal = declareEntity({
  fields: {
    taskId: rowId,
    /** Who it was offered to. The reason can name their private items, so nobody else sees it. */
    memberId: rowId,
    start: instant,
    end: instant,
    reason: textUpTo(1000),
    state: z.enum(['offered', 'accepted', 'dismissed']),
  },
  together: [['start', 'end']],
  points: { taskId: ['task'], memberId: ['member'] },
  fixed: ['taskId', 'memberId'],
  writtenBy: 'itsMember',
  pro: 'slots',
  seenBy: 'itsMember',
});
