import { randomUUID } from 'node:crypto';
import { leastUsedColour, type RowEdit } from '@family-calendar/shared/model';
import type {
  AccountReply,
  EnergyProfile,
  JoiningDetails,
  NewHouseholdRequest,
} from '@family-calendar/shared/protocol';
import type { Instant } from '@family-calendar/shared/time';
import { holdAccount } from '../../db/accounts/accounts';
import { closeInvite, inviteByCode } from '../../db/accounts/invites';
import { membershipOf, membersOf } from '../../db/accounts/memberships';
import type { InviteRecord } from '../../db/accounts/tables';
import type { Database } from '../../db/database';
import { describeAccount } from '../accounts/sessions';
import { ApiError } from '../apiError';
import { carriedEntitlement } from '../billing';
import type { ServerContext } from '../context';
import { lockHousehold, readLiveRows, writeAsServer } from '../sync';
import { stillStands } from './invites';

interface Entry {
  householdId: string;
  memberId: string;
  edits: RowEdit[];
}

/** A user is in one household at most, also when two of their requests arrive together. */
async function enterHousehold(
  context: ServerContext,
  userId: string,
  profile: EnergyProfile | undefined,
  prepare: (trx: Database, now: Instant) => Promise<Entry> | Entry,
): Promise<AccountReply> {
  const now = context.clock();
  await context.db.transaction().execute(async (trx) => {
    const account = await holdAccount(trx, userId);
    if (!account) throw new ApiError('signedOut', 'Sign in to continue.');
    if (await membershipOf(trx, userId)) throw new ApiError('conflict', 'You are in a household already.');
    const { householdId, memberId, edits } = await prepare(trx, now);
    if (profile) edits.push({ entity: 'profile', id: memberId, fields: profile });
    await writeAsServer(context, trx, householdId, [...edits, ...carriedEntitlement(account, now)]);
  });
  return describeAccount(context.db, userId);
}

export function foundHousehold(
  context: ServerContext,
  userId: string,
  { displayName, profile, ...details }: NewHouseholdRequest,
): Promise<AccountReply> {
  const [householdId, memberId] = [randomUUID(), randomUUID()];
  return enterHousehold(context, userId, profile, (_trx, createdAt) => ({
    householdId,
    memberId,
    edits: [
      { entity: 'household', id: householdId, fields: { ...details, createdAt } },
      {
        entity: 'member',
        id: memberId,
        fields: { userId, displayName, role: 'organiser', colour: leastUsedColour([]), createdAt },
      },
    ],
  }));
}

const ASK_AGAIN = 'Ask the organiser for a new one.';
const usedCode = (): ApiError => new ApiError('inviteUsed', `This code has been used. ${ASK_AGAIN}`, 'code');
const revokedCode = (): ApiError =>
  new ApiError('inviteRevoked', `This code was withdrawn. ${ASK_AGAIN}`, 'code');

async function openInviteFor(trx: Database, code: string, now: Instant): Promise<InviteRecord> {
  const invite = await inviteByCode(trx, code);
  if (!invite)
    throw new ApiError('inviteUnknown', 'No invite has this code. Check it and try again.', 'code');
  if (invite.state === 'used') throw usedCode();
  if (invite.state === 'revoked') throw revokedCode();
  if (invite.expiresAt <= now)
    throw new ApiError('inviteExpired', `This code has expired. ${ASK_AGAIN}`, 'code');
  return invite;
}

export async function householdBehind({ db, clock }: ServerContext, code: string): Promise<string> {
  const invite = await openInviteFor(db, code, clock());
  const [household] = await readLiveRows(db, invite.householdId, 'household');
  if (!household || !stillStands(invite, await membersOf(db, invite.householdId))) throw revokedCode();
  return household.name;
}

export function joinByCode(
  context: ServerContext,
  userId: string,
  { code, displayName, profile }: JoiningDetails,
): Promise<AccountReply> {
  return enterHousehold(context, userId, profile, async (trx, now) => {
    const invite = await openInviteFor(trx, code, now);
    const { householdId, forMemberId } = invite;
    await lockHousehold(trx, householdId);
    if (!(await closeInvite(trx, invite, 'used'))) throw usedCode();
    const members = await membersOf(trx, householdId);
    if (!stillStands(invite, members)) throw revokedCode();

    // A child profile keeps its colour and all of its items.
    const ofNewMember = { colour: leastUsedColour(members.map(({ colour }) => colour)), createdAt: now };
    const fields = { userId, displayName, role: 'adult' as const, ...(forMemberId === null && ofNewMember) };
    const memberId = forMemberId ?? randomUUID();
    return { householdId, memberId, edits: [{ entity: 'member', id: memberId, fields }] };
  });
}
