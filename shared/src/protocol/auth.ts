import * as z from 'zod';
import { MINUTE } from '../time';

export const EMAIL_LENGTH = 254;
export const PASSWORD_LENGTH = { least: 8, most: 200 } as const;
export const MAGIC_LINK_LIFE = 15 * MINUTE;
export const APP_SCHEME = 'familycalendar';
/** A link is `<app address>/sign-in#token=…`. The fragment reaches no server, proxy or log. */
export const MAGIC_LINK_PATH = 'sign-in';

const NOT_AN_ADDRESS = 'Enter an email address, like name@example.com.';

export const emailAddress = z
  .string(NOT_AN_ADDRESS)
  .trim()
  .toLowerCase()
  .normalize()
  .max(EMAIL_LENGTH, NOT_AN_ADDRESS)
  .regex(/^[^\s\p{Cc}@<>()[\]\\,;:"]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u, NOT_AN_ADDRESS);

const anyPassword = z
  .string('Enter your password.')
  .max(PASSWORD_LENGTH.most, `Keep this to ${PASSWORD_LENGTH.most} characters.`);
const newPassword = anyPassword.min(
  PASSWORD_LENGTH.least,
  `Use at least ${PASSWORD_LENGTH.least} characters.`,
);
const secretToken = z.string().min(1).max(512);

export const signUpRequest = z.object({ email: emailAddress, password: newPassword });
export const logInRequest = z.object({
  email: emailAddress,
  password: anyPassword.min(1, 'Enter your password.'),
});
export type Credentials = z.infer<typeof logInRequest>;

/** Also the body of `POST /auth/logout`. */
export const refreshRequest = z.object({ refreshToken: secretToken });

/** `POST /auth/magic` mails a link when it is given an address, and signs in when it is given the link's token. */
export const linkRequest = z.object({ email: emailAddress });
export const linkTokenRequest = z.object({
  token: secretToken,
  /** Of the session that this device holds. If it is the same account's, nobody is asked who made it. */
  refreshToken: secretToken.optional(),
});
export type LinkTokenRequest = z.infer<typeof linkTokenRequest>;

/** `folder` means that the server has no mail set up, and keeps its mail in its data folder. */
export const linkSentReply = z.object({ delivery: z.enum(['mail', 'folder']) });
export type LinkSentReply = z.infer<typeof linkSentReply>;

export const passwordRequest = z.object({
  password: newPassword,
  /** Not needed by an account with no password, or just after signing in by link. */
  currentPassword: anyPassword.optional(),
});
export type PasswordRequest = z.infer<typeof passwordRequest>;

export const membership = z.object({ householdId: z.string(), memberId: z.string() });
export type Membership = z.infer<typeof membership>;

export const accountReply = z.object({
  userId: z.string(),
  email: z.string(),
  /** Null until onboarding is done, and again after leaving or being removed. */
  membership: membership.nullable(),
  /** Present until `POST /account/maker` is answered. Until then `membership` is null. */
  makerUnknown: z.object({ madeAt: z.int() }).optional(),
});
export type AccountReply = z.infer<typeof accountReply>;

export const makerAnswer = z.object({ madeByMe: z.boolean('Say whether you made this account.') });

export const sessionReply = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  account: accountReply,
  /** A link proved the address for the first time, so a password that was set before no longer works. */
  passwordRemoved: z.boolean().optional(),
});
export type SessionReply = z.infer<typeof sessionReply>;

export const passwordStateReply = z.object({ hasPassword: z.boolean(), needsCurrent: z.boolean() });
export type PasswordStateReply = z.infer<typeof passwordStateReply>;

/** The token in an address that the app was opened with, if it is a sign-in link. */
export function tokenInLink(url: string): string | null {
  return new RegExp(`/${MAGIC_LINK_PATH}/?#token=([\\w-]+)`).exec(url)?.[1] ?? null;
}
