import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { errorReply } from '@family-calendar/shared/protocol';
import fc from 'fast-check';
import { callerWith, newOrganiser, signUpUser, startTestServer, TEST_PASSWORD } from '../test';

const server = await startTestServer();
const anyone = callerWith(server);
after(() => server.stop());

const description = (await anyone.get('/openapi.json').expect(200)).body;
const operations = Object.entries(description.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ ...operation, method, path })),
);

const awkward = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '__proto__',
    'constructor',
    "' or 1=1 --",
    'x'.repeat(5000),
  ),
  fc.constantFrom(-1, 0.5, 2 ** 31, 2 ** 53, 1e308, null, true, [], {}),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 3 }),
);

// Values that pass validation, so that an awkward one beside them reaches the service and the database.
const PLAUSIBLE = {
  email: 'someone@example.com',
  password: TEST_PASSWORD,
  timeZone: 'Europe/London',
  country: 'GB',
  code: 'ABCDE-23456',
  deadline: '2027-03-05',
  year: 2027,
};

function valueLike(schema, name = '') {
  const options = schema.anyOf ?? schema.oneOf;
  const type = [schema.type].flat()[0];
  let likely = fc.constant({ string: 'word', boolean: true }[type] ?? schema.minimum ?? 1);
  if (name in PLAUSIBLE) likely = fc.constant(PLAUSIBLE[name]);
  else if (options) likely = fc.oneof(...options.map((option) => valueLike(option)));
  else if (schema.enum) likely = fc.constantFrom(...schema.enum);
  else if (type === 'array') likely = fc.array(valueLike(schema.items ?? {}), { maxLength: 2 });
  else if (type === 'object') {
    const fields = Object.entries(schema.properties ?? {}).map(([key, field]) => [
      key,
      valueLike(field, key),
    ]);
    likely = fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
  }
  return fc.oneof({ weight: 4, arbitrary: likely }, awkward);
}

function requestsFor({ parameters = [], requestBody }) {
  const query = parameters.map(({ name, schema }) => [name, valueLike(schema, name)]);
  return fc.record({
    query: fc.record(Object.fromEntries(query)),
    body: valueLike(requestBody?.content['application/json']?.schema ?? {}),
    file: fc.uint8Array(),
  });
}

const asText = (value) => (typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));

function send(caller, { method, path, requestBody }, { query, body, file }) {
  const address = path.replace(/{(\w+)}/g, (_, name) => `-${encodeURIComponent(asText(query[name]))}`);
  const search = new URLSearchParams(
    Object.entries(query).map(([name, value]) => [name, asText(value).slice(0, 300)]),
  );
  const call = caller[method](`${address.slice(0, 2000)}?${search}`).timeout(20_000);
  const [fileField] = Object.keys(requestBody?.content['multipart/form-data']?.schema.properties ?? {});
  if (fileField && file.length > 0) return call.attach(fileField, Buffer.from(file), 'clip');
  return method === 'get' ? call : call.type('json').send(JSON.stringify(body));
}

test('the OpenAPI description has the routes that the app needs, with their schemas', () => {
  const routes = operations.map(({ method, path }) => `${method} ${path}`);
  const posted = [
    'auth/signup',
    'auth/login',
    'auth/magic',
    'auth/refresh',
    'sync',
    'ai/parse',
    'ai/subtasks',
    'ai/transcribe',
  ];
  for (const route of ['get /sync', ...posted.map((path) => `post /${path}`)])
    assert.ok(routes.includes(route), route);
  const { schema } = description.paths['/auth/signup'].post.requestBody.content['application/json'];
  assert.deepEqual([schema.required, schema.properties.password.minLength], [['email', 'password'], 8]);
});

test('every route that is not declared open refuses a caller with no session', async () => {
  const open = operations.filter(({ security }) => security.length === 0).map(({ path }) => path);
  assert.deepEqual(open.filter((path) => !path.startsWith('/auth/')).sort(), [
    '/billing/plans',
    '/health',
    '/openapi.json',
  ]);
  for (const { method, path, security } of operations) {
    if (security.length > 0) await anyone[method](path.replace(/{\w+}/g, 'x')).expect(401);
  }
});

for (const operation of operations) {
  test(`arbitrary input at ${operation.method} ${operation.path} gives no 500 and no hang`, async () => {
    const isForNewcomers = operation.method === 'post' && /^\/households(\/join.*)?$/.test(operation.path);
    const newCaller = () => (isForNewcomers ? signUpUser(server) : newOrganiser(server, { pro: true }));
    let caller = operation.security.length > 0 ? await newCaller() : anyone;
    const numRuns = Number(process.env.FUZZ_RUNS ?? (operation.requestBody || operation.parameters ? 20 : 2));
    await fc.assert(
      fc.asyncProperty(requestsFor(operation), async (request) => {
        const { status, body, text } = await send(caller, operation, request);
        assert.ok(status < 500, `${status} ${text} ${server.logLines.at(-1)}`);
        if (status >= 400) errorReply.parse(body);
        else if (isForNewcomers) caller = await newCaller();
      }),
      { seed: 20270302, numRuns, endOnFailure: true },
    );
  });
}

test('a body nested as deeply as its size allows gives no 500', async () => {
  const caller = await newOrganiser(server, { pro: true });
  const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);
  const edit = `{"entity":"task","id":"a","fields":{"limits":${nested(200_000)}}}`;
  const bodies = [
    ['/auth/login', `{"email":${nested(8000)}}`],
    ['/ai/parse', `{"text":"a","itemTitles":${nested(100_000)}}`],
    ['/sync/recover', `{"rows":${nested(400_000)}}`],
    ['/sync', `{"queueId":"queue-of-a-test","changes":[{"seq":1,"stamp":1,"edits":[${edit}]}]}`],
  ];
  const replies = [];
  for (const [path, body] of bodies) replies.push(await caller.post(path).type('json').send(body));
  assert.deepEqual(
    replies.map(({ status }) => status),
    [400, 400, 200, 200],
  );
  assert.equal(replies.at(-1).body.refusals.length, 1);
});
