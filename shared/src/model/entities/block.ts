import { declareEntity } from '../declaration';
import { instant, rowId } from '../values';

/** Time set aside for a task. Buffers and trips have this shape too, but are derived and never stored. */
export const block = declareEntity({
  fields: {
    taskId: rowId,
    /** Whose time it takes. It counts only while the task is still theirs. */
    memberId: rowId,
    start: instant,
    end: instant,
    /** When the user accepted this time: the "now" that the server re-checks it with. */
    acceptedAt: instant,
  },
  together: [['start', 'end', 'acceptedAt']],
  problem: ({ start, end }) =>
    end <= start ? { field: 'end', message: 'The end is before the start.' } : null,
  points: { taskId: ['task'], memberId: ['member'] },
  fixed: ['taskId', 'memberId'],
  writtenBy: 'blockRule',
  seenBy: 'everyone',
});
