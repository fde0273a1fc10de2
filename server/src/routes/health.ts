import * as z from 'zod';
import { VERSION } from '../version';
import { endpoint } from './endpoint';

export const healthEndpoint = endpoint({
  method: 'get',
  path: '/health',
  summary: 'Whether the server is up',
  access: 'anyone',
  reply: z.object({ ok: z.boolean(), version: z.string() }),
  handle: () => ({ ok: true, version: VERSION }),
});
