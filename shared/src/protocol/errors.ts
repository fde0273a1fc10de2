import * as z from 'zod';

/** Every way in which a request can fail, with its HTTP status. */
export const ERROR_STATUS = {
  invalid: 400,
  wrongCredentials: 400,
  linkNotValid: 400,
  /** The access token is missing or old: refresh once and try again. */
  signedOut: 401,
  /** The refresh token was refused: the user has to sign in again. */
  sessionEnded: 401,
  needsPro: 402,
  forbidden: 403,
  /** The user never had a household, left it or was removed from it. */
  noHousehold: 403,
  /** The user has to say whether they made the account. */
  answerFirst: 403,
  notFound: 404,
  inviteUnknown: 404,
  conflict: 409,
  emailTaken: 409,
  inviteUsed: 410,
  inviteExpired: 410,
  inviteRevoked: 410,
  tooLarge: 413,
  unreadable: 422,
  rateLimited: 429,
  serverFault: 500,
  unavailable: 503,
  timedOut: 504,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** The body of every reply with a status of 400 or more. */
export const errorReply = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    /** A sentence that can be shown to the user as it is. */
    message: z.string(),
    /** The field of the request that the message is about. */
    field: z.string().optional(),
  }),
});
export type ErrorReply = z.infer<typeof errorReply>;
