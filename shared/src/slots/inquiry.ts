import type { SlotLimit } from '../model';
import type { TaskItem } from '../schedule';
import { MINUTE, instantOn, type Instant, type Span, type Zone } from '../time';
import type { Diary } from './diary';
import type { SlotOptions, Task } from './types';

/** Nothing is offered that would have to start sooner than this. */
const TIME_TO_ACT = 5 * MINUTE;

/** One task against one diary: all that stays the same from one candidate time to the next. */
export interface Inquiry {
  diary: Diary;
  task: Task;
  /** The task as an item, at no time in particular. */
  item: TaskItem;
  rules: NonNullable<SlotOptions['rules']>;
  earliest: Instant;
  endsBy: Instant;
  /** The member's buffer in milliseconds, or 0 when only clashes count. */
  buffer: number;
  limits: readonly SlotLimit[];
  dismissed: readonly Span[];
  wantedStart: Instant | null;
  /** Without hours that the user stated, nothing outside the window is worth trying. */
  statesHours: boolean;
}

/** A slot ends before its due date begins, unless the task has a due time. */
export function latestEndOf(zone: Zone, { deadline, dueTime }: Pick<Task, 'deadline' | 'dueTime'>): Instant {
  return instantOn(zone, deadline, dueTime ?? 0);
}

export function inquiryOf(diary: Diary, task: Task, now: Instant, options: SlotOptions): Inquiry {
  const { rules = 'offer', avoid = [], notBefore } = options;
  const { rows, zone } = diary.view;
  const isOffer = rules === 'offer';
  const limits = isOffer ? [...task.limits] : [];
  if (notBefore !== undefined) limits.push({ kind: 'notBefore', at: notBefore });
  let wantedStart: Instant | null = null;
  for (const limit of limits) if (limit.kind === 'startAt') wantedStart = limit.at;
  const proposals = isOffer ? rows.under('proposal', task.id) : [];
  const dismissed = proposals.filter(
    ({ state, memberId }) => state === 'dismissed' && memberId === diary.memberId,
  );
  return {
    diary,
    task,
    item: diary.itemFor(task, { start: now, end: now }),
    rules,
    earliest: rules === 'clashes' ? -Infinity : now + TIME_TO_ACT,
    endsBy: latestEndOf(zone, task),
    buffer: rules === 'clashes' ? 0 : diary.profile.bufferMin * MINUTE,
    limits,
    dismissed: [...avoid, ...dismissed].sort((a, b) => a.start - b.start || a.end - b.end),
    wantedStart,
    statesHours: task.limits.some(
      ({ kind }) => kind === 'period' || kind === 'startAt' || kind === 'inHours',
    ),
  };
}
