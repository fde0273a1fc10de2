import { randomInt, randomUUID } from 'node:crypto';
import {
  INVITE_ALPHABET,
  INVITE_LENGTH,
  INVITE_LIFE,
  OPEN_INVITES,
  type InviteReply,
} from '@family-calendar/shared/protocol';
import { closeInvite, insertInvite, openInvitesOf } from '../../db/accounts/invites';
import { membersOf, type MemberFacts } from '../../db/accounts/memberships';
import type { InviteRecord } from '../../db/accounts/tables';
import { ApiError } from '../apiError';
import type { MemberCaller, ServerContext } from '../context';

function randomCode(): string {
  return Array.from({ length: INVITE_LENGTH }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join(
    '',
  );
}

function shown({ id, code, forMemberId, expiresAt }: InviteRecord): InviteReply {
  const half = INVITE_LENGTH / 2;
  return { id, code: `${code.slice(0, half)}-${code.slice(half)}`, forMemberId, expiresAt };
}

/** An invite lapses when its maker stops being an organiser, or its child profile is gone or taken. */
export function stillStands({ madeBy, forMemberId }: InviteRecord, members: MemberFacts[]): boolean {
  return (
    members.some(({ userId, role }) => userId === madeBy && role === 'organiser') &&
    (forMemberId === null || members.some(({ id, role }) => id === forMemberId && role === 'child'))
  );
}

export async function listInvites({ db, clock }: ServerContext, householdId: string): Promise<InviteReply[]> {
  const members = await membersOf(db, householdId);
  const invites = await openInvitesOf(db, householdId, clock());
  return invites.filter((invite) => stillStands(invite, members)).map(shown);
}

export async function makeInvite(
  context: ServerContext,
  { householdId, userId }: MemberCaller,
  forMemberId: string | null,
): Promise<InviteReply> {
  const invite: InviteRecord = {
    id: randomUUID(),
    householdId,
    code: randomCode(),
    forMemberId,
    madeBy: userId,
    state: 'open',
    expiresAt: context.clock() + INVITE_LIFE,
  };
  if (!stillStands(invite, await membersOf(context.db, householdId))) {
    throw new ApiError('invalid', 'That is not a child of this household.', 'forMemberId');
  }
  if ((await listInvites(context, householdId)).length >= OPEN_INVITES) {
    throw new ApiError('conflict', `There are ${OPEN_INVITES} open invites already. Revoke one first.`);
  }
  await insertInvite(context.db, invite);
  return shown(invite);
}

export async function withdrawInvite({ db }: ServerContext, householdId: string, id: string): Promise<void> {
  if (!(await closeInvite(db, { id, householdId }, 'revoked'))) {
    throw new ApiError('notFound', 'That invite is no longer open.');
  }
}
