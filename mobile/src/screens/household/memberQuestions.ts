import { endsPro, handOver, leavesNoOrganiser, removalOf } from '@family-calendar/shared/access';
import type { Row, RowEdit } from '@family-calendar/shared/model';
import { isChild } from '@family-calendar/shared/rows';
import { askToConfirm } from '../../components';
import type { MyHousehold } from '../../hooks';

const PRO_ENDS =
  'Pro comes from an organiser’s subscription, so the household goes back to Free. Nothing is deleted, and the subscription is not cancelled.';

interface Warning {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
}

/** The edits once they are agreed to, or null. */
type Agreed = Promise<RowEdit[] | null>;

async function agreeTo({ rows }: MyHousehold, edits: RowEdit[], warning: Warning): Agreed {
  const message = endsPro(rows, edits, Date.now()) ? `${warning.message}\n\n${PRO_ENDS}` : warning.message;
  return (await askToConfirm({ ...warning, message })) ? edits : null;
}

export function askToRemove(view: MyHousehold, member: Row<'member'>): Agreed {
  const name = member.displayName;
  return agreeTo(view, removalOf(member.id), {
    title: `Remove ${name}?`,
    message: isChild(member)
      ? `${name}’s day leaves the calendar, along with the duties to take and collect them.`
      : `${name} loses access at once, and needs a new invite to come back. Their duties become gaps for someone else to cover.`,
    confirmLabel: 'Remove',
    destructive: true,
  });
}

export function askToLeave(view: MyHousehold): Agreed {
  return agreeTo(view, removalOf(view.me.id), {
    title: `Leave ${view.household.name}?`,
    message:
      'You lose access to its calendar, your own events and tasks included, and need a new invite to come back. Your duties become gaps for someone else to cover.',
    confirmLabel: 'Leave',
    destructive: true,
  });
}

export function askToHandOver(view: MyHousehold, heir: Row<'member'>): Agreed {
  return agreeTo(view, handOver(view.me.id, heir.id), {
    title: `Hand over to ${heir.displayName}?`,
    message: `${heir.displayName} becomes the organiser, and you stay as an adult. Only an organiser can change that back.`,
    confirmLabel: 'Hand over',
  });
}

/** Asks only if the edit takes something away that the editor may not expect, or cannot give back. */
export async function askToStepDown(view: MyHousehold, member: Row<'member'>, edits: RowEdit[]): Agreed {
  const isMe = member.id === view.me.id;
  if (!isMe && !endsPro(view.rows, edits, Date.now())) return edits;
  return agreeTo(view, edits, {
    title: isMe ? 'Stop being an organiser?' : `Make ${member.displayName} an adult?`,
    message: 'Only an organiser can change that back.',
    confirmLabel: 'Change role',
  });
}

export function isOnlyOrganiser({ rows }: MyHousehold, member: Row<'member'>): boolean {
  return leavesNoOrganiser(rows, removalOf(member.id));
}
