import type { TaskDraft } from '../language';
import { ESTIMATE_MIN, rowWithDefaults, type RowEdit } from '../model';
import { isChild, type HouseholdRows, type HouseholdView } from '../rows';
import { dateAt, shiftDate, type Instant } from '../time';
import type { Task } from './status';

export const DUE_IN_DAYS = 7;

/** Whose a task is, when `viewerId` hands it to `memberId`. Only another adult can decline. */
export function assignment(
  rows: HouseholdRows,
  viewerId: string,
  memberId: string,
): Pick<Task, 'memberId' | 'givenBy' | 'declinedBy'> {
  const isGift = memberId !== viewerId && !isChild(rows.get('member', memberId));
  return { memberId, givenBy: isGift ? viewerId : null, declinedBy: null };
}

/** The task that a request asks for, with a default for whatever it does not say. */
export function taskFromDraft(
  view: HouseholdView,
  draft: TaskDraft,
  { id, viewerId, now }: { id: string; viewerId: string; now: Instant },
): Task {
  const earliest = Math.max(
    now,
    ...draft.limits.map((limit) => (limit.kind === 'notBefore' ? limit.at : now)),
  );
  return rowWithDefaults('task', id, {
    ...assignment(view.rows, viewerId, draft.memberId ?? viewerId),
    title: draft.title,
    deadline: draft.deadline ?? shiftDate(dateAt(view.zone, earliest), DUE_IN_DAYS),
    dueTime: draft.dueTime,
    estimateMin: draft.estimateMin ?? ESTIMATE_MIN.usual,
    energy: draft.energy ?? 'medium',
    location: draft.location,
    errand: draft.errand,
    anywhere: draft.anywhere,
    limits: draft.limits,
    createdAt: now,
  });
}

export function addTask({ id, deleted, redacted, hiddenStop, ...fields }: Task): RowEdit<'task'> {
  return { entity: 'task', id, fields };
}
