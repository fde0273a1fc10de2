import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import * as z from 'zod';
import { createClient } from '../../mobile/src/api/client';
import { transportTo } from '../../mobile/src/api/transport';

async function clientOf(context, answer) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const stop = () => (server.close(), server.closeAllConnections());
  context.after(stop);
  const refreshes = [];
  const api = createClient(transportTo(`http://127.0.0.1:${server.address().port}`), {
    current: async () => 'old',
    replace: async (refused) => (refreshes.push(refused), { accessToken: 'new', isFresh: true }),
  });
  return {
    call: (more) => api.call({ method: 'GET', path: '/', reply: z.object({}), ...more }),
    refreshes,
    stop,
  };
}

test('a call that gets no answer times out, and one that reaches no server needs a connection', async (context) => {
  const { call, stop } = await clientOf(context, () => {});
  await assert.rejects(call({ timeoutMs: 20 }), { code: 'timedOut' });
  stop();
  await assert.rejects(call(), { code: 'offline', message: 'Needs a connection' });
});

test('a call waits 10 seconds unless it says otherwise', async () => {
  const send = async ({ timeoutMs }) => ({ status: 200, body: timeoutMs });
  assert.equal(await createClient({ send }).call({ reply: z.number(), anonymous: true }), 10_000);
});

test('a 401 causes one refresh and no more', async (context) => {
  const seen = [];
  const { call, refreshes } = await clientOf(context, (request, response) => {
    seen.push(request.headers.authorization);
    response.writeHead(401).end('{"error":{"code":"signedOut","message":"Sign in to continue."}}');
  });
  await assert.rejects(call(), { code: 'signedOut' });
  assert.deepEqual([seen, refreshes], [['Bearer old', 'Bearer new'], ['old']]);
});

test('a page from a Wi-Fi’s sign-in is not taken for an answer', async (context) => {
  const { call } = await clientOf(context, (_, response) => response.end('<h1>Welcome</h1>'));
  await assert.rejects(call(), { code: 'unreadable' });
});

test('a form goes out as multipart', async (context) => {
  const { call } = await clientOf(context, async (request, response) =>
    response.end(`${request.headers['content-type']} ${await text(request)}`),
  );
  const body = new FormData();
  body.append('audio', new Blob(['sound']), 'clip.webm');
  assert.match(
    await call({ method: 'POST', body, reply: z.string() }),
    /^multipart\/form-data; boundary=.*sound/s,
  );
});
