import { ERROR_STATUS, type ErrorReply } from '@family-calendar/shared/protocol';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError } from '../services/apiError';
import { describeFault } from '../services/faults';

/** Express and its parsers mark a bad request with a 4xx status. Their messages quote the request. */
function refusalFor(error: unknown): ApiError | null {
  if (error instanceof ApiError) return error;
  if (!(error instanceof Error) || !('status' in error) || typeof error.status !== 'number') return null;
  if (error.status === ERROR_STATUS.tooLarge) {
    const limit = 'limit' in error ? ` The limit is ${Math.round(Number(error.limit) / 1024)} KB.` : '';
    return new ApiError('tooLarge', `This request is too large.${limit}`);
  }
  if (error.status >= 500) return null;
  const isBadJson = error instanceof SyntaxError;
  return new ApiError(
    'invalid',
    isBadJson ? 'The body is not valid JSON.' : 'This request could not be read.',
  );
}

export const refuseUnknownPath: RequestHandler = () => {
  throw new ApiError('notFound', 'There is nothing at this address.');
};

export function errorHandler(logger: Logger): ErrorRequestHandler {
  // Express knows an error handler by its four parameters.
  return (error: unknown, request, response, _next) => {
    const refusal = refusalFor(error);
    if (!refusal) {
      const route = `${request.method} ${request.route?.path ?? ''}`;
      logger.error({ route, fault: describeFault(error) }, 'A request failed.');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const { code, message, field } =
      refusal ?? new ApiError('serverFault', 'The server had a problem. Try again in a moment.');
    response.status(ERROR_STATUS[code]).json({ error: { code, message, field } } satisfies ErrorReply);
  };
}
