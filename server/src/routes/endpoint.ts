import type { Request, RequestHandler, Response } from 'express';
import type * as z from 'zod';
import type { RateLimitName } from '../middleware/rateLimits';
import type { Access } from '../middleware/session';
import type { MemberCaller, UserCaller } from '../services/context';

interface CallerByAccess {
  anyone: null;
  session: UserCaller;
  user: UserCaller;
  member: MemberCaller;
  organiser: MemberCaller;
  pro: MemberCaller;
}

interface Call<Who extends Access, Body, Query, Params> {
  caller: CallerByAccess[Who];
  body: Body;
  query: Query;
  params: Params;
  request: Request;
  response: Response;
}

/** One route, declared once. Its guards, its parsing and its OpenAPI entry all come from this. */
export interface Endpoint<
  Who extends Access = Access,
  Body = unknown,
  Query = unknown,
  Params = unknown,
  Reply = unknown,
> {
  method: 'get' | 'post' | 'delete';
  /** In Express's form, such as `/households/invites/:id`. */
  path: string;
  summary: string;
  access: Who;
  rateLimits?: readonly RateLimitName[];
  params?: z.ZodType<Params> & z.ZodObject;
  query?: z.ZodType<Query> & z.ZodObject;
  /** A JSON body. */
  body?: z.ZodType<Body>;
  /** The largest JSON body in bytes, if the usual 16 KB is too little. */
  bodyBytes?: number;
  /** A file sent as one field of a multipart form, and the middleware that reads it. */
  upload?: { field: string; read: RequestHandler };
  /** With no reply schema and no `replyType` the answer is 204. */
  reply?: z.ZodType<Reply>;
  /** The media type of a reply that the handler returns as finished text. */
  replyType?: string;
  status?: number;
  handle(call: Call<Who, Body, Query, Params>): Promise<NoInfer<Reply> | string> | NoInfer<Reply> | string;
}

export function endpoint<Who extends Access, Body, Query, Params, Reply = void>(
  declaration: Endpoint<Who, Body, Query, Params, Reply>,
): Endpoint {
  return declaration;
}

export function successStatusOf({ status, reply, replyType }: Endpoint): number {
  return status ?? (reply || replyType ? 200 : 204);
}
