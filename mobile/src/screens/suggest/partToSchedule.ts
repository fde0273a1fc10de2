import { looksAfter } from '@family-calendar/shared/access';
import { hasTimeAhead, openPartsOf, type Task } from '@family-calendar/shared/tasks';
import type { Instant } from '@family-calendar/shared/time';
import type { MyHousehold } from '../../hooks';

/** The task itself, or its first step that still needs a time. */
export function partToSchedule(
  { rows, me }: MyHousehold,
  task: Task | undefined,
  now: Instant,
): Task | undefined {
  if (!task || !looksAfter(rows, me, task.memberId)) return undefined;
  const open = openPartsOf(rows, task);
  return open.find((part) => !hasTimeAhead(rows, part, now)) ?? open[0];
}
