import express, { type Express, type RequestHandler } from 'express';
import * as z from 'zod';
import { rateLimiters } from '../middleware/rateLimits';
import { callerIn, guarded } from '../middleware/session';
import { ApiError } from '../services/apiError';
import type { ServerContext } from '../services/context';
import { successStatusOf, type Endpoint } from './endpoint';

const USUAL_BODY_BYTES = 16 * 1024;

/** Of the shapes that a union allows, the one that the input came closest to names the cause best. */
function causeOf(issue: z.core.$ZodIssue): z.core.$ZodIssue {
  const [closest] = issue.code === 'invalid_union' ? (issue.errors[0] ?? []) : [];
  return closest ? { ...closest, path: [...issue.path, ...closest.path] } : issue;
}

function parse(schema: z.ZodType | undefined, input: unknown): unknown {
  const result = schema?.safeParse(input);
  const [issue] = result?.error?.issues ?? [];
  if (!issue) return result?.data;
  const { message, path } = causeOf(issue);
  throw new ApiError('invalid', message, path.join('.') || undefined);
}

function answer(endpoint: Endpoint): RequestHandler {
  const status = successStatusOf(endpoint);
  const textType = `${endpoint.replyType ?? 'application/json'}; charset=utf-8`;
  const [params, query, body] = [endpoint.params, endpoint.query, endpoint.body].map(
    (schema) => schema && z.compile(schema),
  );
  return async (request, response) => {
    const reply = await endpoint.handle({
      caller: callerIn(request),
      params: parse(params, request.params),
      query: query && parse(query, request.query),
      body: parse(body, request.body ?? {}),
      request,
      response,
    });
    response.status(status).setHeader('Cache-Control', 'no-store');
    if (typeof reply === 'string') {
      // `send` would work the type out anew for each reply.
      const bytes = Buffer.from(reply);
      response.setHeader('Content-Type', textType).setHeader('Content-Length', bytes.length).end(bytes);
    } else if (reply === undefined) response.end();
    else response.json(reply);
  };
}

/** Nothing of an upload is read before its sender is known to be allowed. */
export function mountEndpoint(app: Express, context: ServerContext, endpoint: Endpoint): void {
  const { method, path, access, body, bodyBytes = USUAL_BODY_BYTES, rateLimits = [], upload } = endpoint;
  app[method](
    path,
    ...guarded(context, access, body ? [express.json({ limit: bodyBytes })] : []),
    ...rateLimits.flatMap((name) => rateLimiters(context, name)),
    ...(upload ? [upload.read] : []),
    answer(endpoint),
  );
}
