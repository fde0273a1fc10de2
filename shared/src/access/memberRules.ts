import type { Row } from '../model';
import { isChild } from '../rows';
import { looksAfter, may } from './roles';
import { forbidden, nameOf, unless, writesOnly, type Denial, type Write, type WriteRule } from './write';

export const householdRule: WriteRule<'household'> = ({ me, before, after }) => {
  if (!before || after.deleted) return forbidden('A household is created and deleted in Settings.');
  return unless(may(me.role, 'editHousehold'), 'Only an organiser can change the household’s settings.');
};

/** Why this member's child flag cannot be switched. */
export function childFlagRefusal(member: Row<'member'>): string {
  return isChild(member)
    ? `${member.displayName} becomes an adult by accepting an invite made for them.`
    : `${member.displayName} has a login, so cannot be marked as a child.`;
}

function roleDenial({ me, before, after }: Write<'member'>): Denial | null {
  if (!may(me.role, 'changeRoles')) return forbidden('Only an organiser can change roles.');
  if (isChild(before) === isChild(after)) return null;
  return forbidden(childFlagRefusal({ ...after, role: before?.role ?? after.role }));
}

function removalDenial({ me, before, after }: Write<'member'>): Denial | null {
  if (after.id === me.id) return null;
  if (!may(me.role, 'removeMember')) return forbidden('Only an organiser can remove someone.');
  const bringsBackAdult = before?.deleted === true && !after.deleted && !isChild(after);
  return unless(!bringsBackAdult, `${after.displayName} needs a new invite to come back.`);
}

export const memberRule: WriteRule<'member'> = (write) => {
  const { me, before, after, fields } = write;
  if (!before) return unless(isChild(after) && may(me.role, 'addChild'), 'An adult joins with an invite.');
  const mayRename = may(me.role, isChild(before) ? 'editChild' : 'editAdult');
  return (
    (fields.includes('role') ? roleDenial(write) : null) ??
    (fields.includes('deleted') ? removalDenial(write) : null) ??
    unless(
      mayRename || writesOnly(write, ['role', 'deleted']),
      'Only an organiser can change an adult’s name, colour or label.',
    )
  );
};

export const profileRule: WriteRule<'profile'> = ({ me, rows, after }) => {
  if (!rows.get('member', after.id))
    return { code: 'missing', message: 'That person is not in the household.' };
  return unless(looksAfter(rows, me, after.id), `Only ${nameOf(rows, after.id)} can change their profile.`);
};
