import type { Row } from '../model';
import { looksAfter, may } from './roles';
import {
  forbidden,
  nameOf,
  unless,
  unlessPro,
  writesOnly,
  type Denial,
  type Write,
  type WriteRule,
} from './write';

type Task = Row<'task'>;

const ASSIGNMENT = ['memberId', 'givenBy', 'declinedBy'] as const;

function isAssignedAlike(a: Task | undefined, b: Task): boolean {
  return ASSIGNMENT.every((field) => a?.[field] === b[field]);
}

/** A giver may take a task back or withdraw it, and whoever declined one may change their mind. */
function mayReclaim(write: Write<'task'>, before: Task): boolean {
  const { me, rows, after } = write;
  if (before.declinedBy === me.id) return after.memberId === me.id;
  if (before.givenBy !== me.id) return false;
  return looksAfter(rows, me, after.memberId) || writesOnly(write, [...ASSIGNMENT, 'deleted']);
}

function assignmentDenial({ me, rows, before, after }: Write<'task'>): Denial | null {
  const { memberId, givenBy, declinedBy } = after;
  if (declinedBy === me.id && before?.givenBy === memberId) return null;
  if (looksAfter(rows, me, memberId)) return null;
  return unless(
    givenBy === me.id && declinedBy === null && may(me.role, 'askAnotherAdult'),
    `A task is given to ${nameOf(rows, memberId)} in your own name.`,
  );
}

function newStepDenial(write: Write<'task'>, parent: Task): Denial | null {
  const { me, rows, after } = write;
  if (parent.parentId !== null || parent.id === after.id) {
    return { code: 'invalid', message: 'A step cannot have steps of its own.' };
  }
  const mayAdd = looksAfter(rows, me, parent.memberId) || (parent.givenBy === me.id && !parent.private);
  return (
    unless(mayAdd, `Only ${nameOf(rows, parent.memberId)} can change their tasks.`) ??
    unlessPro(write, 'breakDown')
  );
}

export const taskRule: WriteRule<'task'> = (write) => {
  const { me, rows, before, after } = write;
  if (before && !looksAfter(rows, me, before.memberId) && !mayReclaim(write, before)) {
    return forbidden(`Only ${nameOf(rows, before.memberId)} can change their tasks.`);
  }
  const parent = !before && after.parentId !== null ? rows.get('task', after.parentId) : undefined;
  return (
    (parent ? newStepDenial(write, parent) : null) ??
    (isAssignedAlike(before ?? parent, after) ? null : assignmentDenial(write))
  );
};

export const blockRule: WriteRule<'block'> = ({ me, rows, rowsAfter, after }) => {
  const task = rows.get('task', after.taskId);
  const isMine = looksAfter(rows, me, after.memberId);
  if (after.deleted && (isMine || task?.givenBy === me.id)) return null;
  if (!isMine) return forbidden(`Only ${nameOf(rows, after.memberId)} can choose their times.`);
  const assigneeId = rowsAfter.get('task', after.taskId)?.memberId ?? after.memberId;
  return unless(assigneeId === after.memberId, `This task is with ${nameOf(rows, assigneeId)} now.`);
};
