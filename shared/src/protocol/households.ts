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

const { peakStart, peakEnd, lowStart, lowEnd, bufferMin, drainThreshold } = ENTITIES.profile.fields;
const SAME_TIMES = 'Choose an end that differs from the start.';

/** The part of a profile that onboarding asks for. */
export const energyProfile = z
  .object({
    peakStart: peakStart.unwrap(),
    peakEnd: peakEnd.unwrap(),
    lowStart: lowStart.unwrap(),
    lowEnd: lowEnd.unwrap(),
    bufferMin: bufferMin.unwrap(),
    drainThreshold: drainThreshold.unwrap(),
  })
  .refine((hours) => hours.peakStart !== hours.peakEnd, { path: ['peakEnd'], error: SAME_TIMES })
  .refine((hours) => hours.lowStart !== hours.lowEnd, { path: ['lowEnd'], error: SAME_TIMES });
export type EnergyProfile = z.infer<typeof energyProfile>;

export const newcomer = z.object({ displayName, profile: energyProfile.optional() });

export const householdDetails = z.object({ name, timeZone, country, region });
export const newHouseholdRequest = householdDetails.extend(newcomer.shape);
export type NewHouseholdRequest = z.input<typeof newHouseholdRequest>;

/** Takes a code in any case, with or without its dash or spaces. */
const typedCode = z
  .string('Enter the invite code.')
  .max(64, `A code has ${INVITE_LENGTH} letters and digits.`)
  .overwrite((typed) => typed.toUpperCase().replace(/[^A-Z0-9]/g, ''))
  .length(INVITE_LENGTH, `A code has ${INVITE_LENGTH} letters and digits.`);

export const codeRequest = z.object({ code: typedCode });
export const invitedToReply = z.object({ householdName: z.string() });

export const joinRequest = codeRequest.extend(newcomer.shape);
export type JoiningDetails = z.infer<typeof joinRequest>;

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
