import { errorReply } from '@family-calendar/shared/protocol';
import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import * as z from 'zod';
import type { Access } from '../middleware/session';
import { VERSION } from '../version';
import { endpoint, successStatusOf, type Endpoint } from './endpoint';

const WHO_MAY_CALL: Record<Access, string> = {
  anyone: 'Needs no access token.',
  session: 'For any signed-in user, also one who has yet to say whether they made the account.',
  user: 'For any signed-in user.',
  member: 'For a member of a household.',
  organiser: 'For an organiser.',
  pro: 'For a member of a household that has Pro.',
};

type RequestBody = NonNullable<RouteConfig['request']>['body'];

function requestBodyOf({ body, upload }: Endpoint): RequestBody {
  if (body) return { required: true, content: { 'application/json': { schema: body } } };
  if (!upload) return undefined;
  const schema = z.object({ [upload.field]: z.string().meta({ format: 'binary' }) });
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function routeOf(declared: Endpoint): RouteConfig {
  const { method, path, summary, access, params, query, reply, replyType } = declared;
  const content = { [replyType ?? 'application/json']: { schema: reply ?? z.string() } };
  return {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    description: WHO_MAY_CALL[access],
    security: access === 'anyone' ? [] : [{ accessToken: [] }],
    request: { params, query, body: requestBodyOf(declared) },
    responses: {
      [successStatusOf(declared)]: {
        description: 'Done.',
        content: reply || replyType ? content : undefined,
      },
      default: {
        description: 'Refused or failed.',
        content: { 'application/json': { schema: errorReply.meta({ id: 'Error' }) } },
      },
    },
  };
}

async function describeApi(endpoints: Endpoint[]): Promise<object> {
  const { OpenApiGeneratorV31, OpenAPIRegistry } = await import('@asteasolutions/zod-to-openapi');
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });
  for (const declared of endpoints) registry.registerPath(routeOf(declared));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Family Calendar', version: VERSION },
  });
}

/** Adds the endpoint that describes them all, itself included. */
export function withOpenApi(endpoints: Endpoint[]): Endpoint[] {
  let description: Promise<object> | undefined;
  const all: Endpoint[] = [
    ...endpoints,
    endpoint({
      method: 'get',
      path: '/openapi.json',
      summary: 'This description',
      access: 'anyone',
      replyType: 'application/json',
      handle: async () => JSON.stringify(await (description ??= describeApi(all))),
    }),
  ];
  return all;
}
