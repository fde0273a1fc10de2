import { nameOf } from '@family-calendar/shared/access';
import { dutyHolder, type Row } from '@family-calendar/shared/model';
import { viewOf, type HouseholdRows } from '@family-calendar/shared/rows';
import { checkSlot } from '@family-calendar/shared/slots';

type Duty = Row<'duty'>;

/** Says who has a duty, if the writer did not know of them. */
export function dutyConflict(
  rows: HouseholdRows,
  writerId: string,
  before: Duty,
  wanted: Duty,
): string | null {
  const holder = dutyHolder(before);
  if (holder === null || holder === wanted.replaces || holder === writerId) return null;
  if (holder === dutyHolder(wanted) && before.state === wanted.state) return null;
  if (before.cover === 'alone') return 'This was already set to “goes alone”.';
  if (before.cover === 'helper') return `${before.helperName} is already doing this.`;
  if (rows.get('member', holder)?.deleted !== false) return null;
  return `${nameOf(rows, holder)} ${before.state === 'asked' ? 'has already been asked' : 'is already doing this'}.`;
}

/** Whether the edit chooses a time. Putting back an earlier choice, as undo does, is not checked again. */
export function choosesTime(before: Row<'block'> | undefined, after: Row<'block'>): boolean {
  if (after.deleted || !before) return !after.deleted;
  const isSameTime = after.start === before.start && after.end === before.end;
  return before.deleted
    ? after.acceptedAt !== before.acceptedAt
    : !isSameTime && after.acceptedAt >= before.acceptedAt;
}

/** Names no item, since the one in the way may be private to someone else. */
export function slotConflict(rowsAfter: HouseholdRows, block: Row<'block'>): string | null {
  const task = rowsAfter.get('task', block.taskId);
  if (task?.memberId !== block.memberId || task.doneAt !== null) return null;
  const blocker = checkSlot(viewOf(rowsAfter, block.acceptedAt), task, block, block.acceptedAt, {
    rules: 'clashes',
  });
  if (blocker === null) return null;
  if (blocker.kind !== 'item') return 'That time is now needed for travel. Choose another.';
  return `That time has been taken by ${blocker.item.kind === 'task' ? 'another task' : 'something else'}. Choose another.`;
}
