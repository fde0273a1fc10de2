import { errorReply } from '@family-calendar/shared/protocol';
import type * as z from 'zod';
import { CallError } from './callError';
import type { HttpReply, HttpRequest, Transport } from './transport';

export const USUAL_TIMEOUT_MS = 10_000;
/** For the language endpoints. */
export const LONG_TIMEOUT_MS = 15_000;

export interface Call<Reply> extends Omit<HttpRequest, 'timeoutMs' | 'accessToken'> {
  reply: z.ZodType<Reply>;
  timeoutMs?: number;
  /** Sent with no session. */
  anonymous?: boolean;
}

/** The app's one way to the server. A failure is a CallError. */
export interface ApiClient {
  call<Reply>(call: Call<Reply>): Promise<Reply>;
}

/** Both reject when nobody is signed in. */
export interface AccessTokens {
  current(): Promise<string>;
  /** In place of a token that was turned down: a fresh one, or one from another tab, which may be old too. */
  replace(refused: string): Promise<{ accessToken: string; isFresh: boolean }>;
}

function readReply<Reply>({ status, body }: HttpReply, schema: z.ZodType<Reply>): Reply {
  if (status < 400) {
    const reply = schema.safeParse(body);
    if (reply.success) return reply.data;
    throw new CallError('unreadable', 'The server’s answer could not be read. Please try again.');
  }
  const failure = errorReply.safeParse(body).data?.error;
  if (failure) throw new CallError(failure.code, failure.message, failure.field);
  // These come from a proxy in front of the server, or from a Wi-Fi's sign-in page.
  throw status === 413
    ? new CallError('tooLarge', 'That is too large to send.')
    : new CallError('unavailable', 'The server is not answering. Please try again.');
}

export function createClient(transport: Transport, tokens: AccessTokens): ApiClient {
  return {
    async call({ reply, anonymous, timeoutMs = USUAL_TIMEOUT_MS, ...request }) {
      const send = (accessToken?: string): Promise<HttpReply> =>
        transport.send({ ...request, timeoutMs, accessToken });
      if (anonymous) return readReply(await send(), reply);
      let token = { accessToken: await tokens.current(), isFresh: false };
      for (;;) {
        const answer = await send(token.accessToken);
        if (answer.status !== 401 || token.isFresh) return readReply(answer, reply);
        token = await tokens.replace(token.accessToken);
      }
    },
  };
}
