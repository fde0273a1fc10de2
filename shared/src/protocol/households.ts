import * as z from 'zod';
import { ENTITIES, instant, rowId } from '../model';
import { DAY } from '../time';

export const INVITE_LIFE = 7 * DAY;
export const OPEN_INVITES = 50;
/** No letter or digit that is easily read as another. */
export const INVITE_ALPHABET = 'ABCDEFGHJKMNPQRSTVWXYZ23456789';
export const INVITE_LENGTH = 10;

const { name, timeZone, country, region } = ENTITIES.household.fields;
const { displayName } = ENTITIES.member.fields;

export const householdDetails = z.object({ name, timeZone, country, region });
export const newHouseholdRequest = householdDetails.extend({ displayName });
export type NewHouseholdRequest = z.input<typeof newHouseholdRequest>;

/** Takes a code in any case, with or without its dash or spaces. */
const typedCode = z
  .string('Enter the invite code.')
  .max(64, `A code has ${INVITE_LENGTH} letters and digits.`)
  .overwrite((typed) => typed.toUpperCase().replace(/[^A-Z0-9]/g, ''))
  .length(INVITE_LENGTH, `A code has ${INVITE_LENGTH} letters and digits.`);

export const joinRequest = z.object({ code: typedCode, displayName });
export type JoinRequest = z.infer<typeof joinRequest>;

export const newInviteRequest = z.object({
  /** A child profile that whoever accepts takes over, as an adult. */
  forMemberId: rowId.nullable().default(null),
});

export const inviteReply = z.object({
  id: z.string(),
  /** As it is shown, like `ABCDE-23456`. */
  code: z.string(),
  forMemberId: z.string().nullable(),
  expiresAt: instant,
});
export type InviteReply = z.infer<typeof inviteReply>;

export const openInvitesReply = z.object({ invites: z.array(inviteReply) });
