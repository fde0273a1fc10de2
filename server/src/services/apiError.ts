import type { ErrorCode } from '@family-calendar/shared/protocol';

/** A refusal whose message is written for the user. Any other error is answered with a plain 500. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}
