import type { ErrorCode } from '@family-calendar/shared/protocol';

export const NEEDS_A_CONNECTION = 'Needs a connection';

/** Why a call to the server failed, in words that can be shown as they are. */
export class CallError extends Error {
  override readonly name = 'CallError';
  readonly code: ErrorCode | 'offline';
  /** The field of the request that the message is about. */
  readonly field: string | undefined;

  constructor(code: CallError['code'], message: string, field?: string) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

export function failedWith(error: unknown, ...codes: CallError['code'][]): boolean {
  return error instanceof CallError && codes.includes(error.code);
}
