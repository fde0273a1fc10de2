import { looksAfter } from '@family-calendar/shared/access';
import { blockOf, openPartsOf, progressOf, statusOfTask, type Task } from '@family-calendar/shared/tasks';
import { dateAt, type Instant } from '@family-calendar/shared/time';
import type { IconName, Mood } from '../../components';
import type { MyHousehold } from '../../hooks';
import { formatDayTime, formatDuration } from '../../lib/format';
import { dueInWords, memberName, progressInWords } from './taskWords';

export interface TaskTag {
  label: string;
  tone?: Mood;
  colour?: string;
  icon?: IconName;
}

/** What a list says about one task. */
export interface TaskLine {
  isDone: boolean;
  /** Whether the viewer may tick and schedule it. */
  isMine: boolean;
  needsTime: boolean;
  summary: string;
  tags: TaskTag[];
  fraction: number | null;
}

export function peopleTags({ rows, me }: MyHousehold, task: Task): TaskTag[] {
  const tags: TaskTag[] = [];
  if (task.memberId !== me.id) {
    tags.push({
      label: memberName(rows, task.memberId),
      colour: rows.get('member', task.memberId)?.colour,
      icon: 'person',
    });
  } else if (task.givenBy !== null) {
    tags.push({
      label: `From ${memberName(rows, task.givenBy)}`,
      colour: rows.get('member', task.givenBy)?.colour,
    });
  }
  if (task.declinedBy !== null)
    tags.push({ label: `${memberName(rows, task.declinedBy)} declined`, tone: 'warning' });
  if (task.private) tags.push({ label: 'Private', icon: 'lock-closed' });
  return tags;
}

/** Of the next thing to do. Another adult's missed time is not shown. */
function timeTag(view: MyHousehold, task: Task, isMine: boolean, now: Instant): TaskTag[] {
  const [next] = openPartsOf(view.rows, task);
  const block = next && blockOf(view.rows, next);
  if (!block) return [];
  if (block.end <= now) return isMine ? [{ label: 'Still to do?', tone: 'warning' }] : [];
  return [
    { label: formatDayTime(view.zone, block.start, dateAt(view.zone, now)), tone: 'accent', icon: 'time' },
  ];
}

export function taskLineOf(view: MyHousehold, task: Task, now: Instant): TaskLine {
  const { rows, zone, me } = view;
  const status = statusOfTask(view, task, now);
  const progress = progressOf(rows, task);
  const isMine = looksAfter(rows, me, task.memberId);
  const isStep = task.parentId !== null;
  const due = `${status === 'overdue' && isMine ? 'Was due' : 'Due'} ${dueInWords(task, dateAt(zone, now))}`;
  const size = progress ? progressInWords(progress) : formatDuration(task.estimateMin);
  return {
    isDone: status === 'done',
    isMine,
    needsTime: isMine && (status === 'open' || status === 'overdue'),
    summary: [size, !isStep && status !== 'done' && due, task.location].filter(Boolean).join(' · '),
    tags: [...timeTag(view, task, isMine, now), ...(isStep ? [] : peopleTags(view, task))],
    fraction: progress && status !== 'done' ? progress.fraction : null,
  };
}
