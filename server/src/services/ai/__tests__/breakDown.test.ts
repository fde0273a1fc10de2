import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { test, type TestContext } from 'node:test';
import { isErrand } from '@family-calendar/shared/language';
import { subtasksReply } from '@family-calendar/shared/protocol';
import { stepsFromModel, stepsFromPlaybooks } from '../breakDown';
import { playbookFor, PLAYBOOKS } from '../playbooks';

test('there are over 40 playbooks, and each is found by the task that it is meant for', () => {
  assert.ok(PLAYBOOKS.length > 40);
  assert.deepEqual(
    PLAYBOOKS.map(({ example }) => playbookFor(example)?.example),
    PLAYBOOKS.map(({ example }) => example),
  );
});

test('a title finds the playbook of its job, not of a word that it mentions', () => {
  const expected = {
    'do my taxes': 'Do the tax return',
    'TIDY THE KIDS’ ROOM': 'Tidy the bedroom',
    'pack for the Year 4 trip': 'Pack for the school trip',
    'book flights for August': 'Plan the summer holiday',
    "organise Mia's party": 'Plan the birthday party',
    'buy a present for the party': 'Buy a birthday present',
    'call the dentist': 'Book the dentist',
    'fix the washing machine': 'Fix the dripping tap',
    'fold laundry': 'Catch up on the laundry',
    'buy garden gloves': undefined,
    'email Jo about the party': undefined,
    'learn the ukulele': undefined,
  };
  const found = Object.keys(expected).map((title) => [title, playbookFor(title)?.example]);
  assert.deepEqual(Object.fromEntries(found), expected);
});

test('steps start with five minutes, take an hour at most unless they are errands, and add up to the estimate', () => {
  const others = ['Learn the ukulele', 'Email Jo', 'Buy a hat', 'x'.repeat(300)];
  for (const title of [...PLAYBOOKS.map(({ example }) => example), ...others]) {
    for (const estimateMin of [5, 9, 10, 15, 20, 23, 25, 30, 45, 60, 91, 120, 240, 479, 480]) {
      const { steps } = subtasksReply.parse(stepsFromPlaybooks({ title, estimateMin }));
      const minutes = steps.map((step) => step.estimateMin);
      const label = `${title}, ${estimateMin}: ${minutes}`;
      assert.equal(minutes[0], 5, label);
      assert.ok(
        steps.length >= 2 && steps.every((step) => step.estimateMin <= 60 || isErrand(step.title)),
        label,
      );
      assert.equal(
        minutes.reduce((sum, one) => sum + one),
        Math.max(10, estimateMin),
        label,
      );
    }
  }
});

test('a short estimate joins steps and drops none', () => {
  const { steps, source } = stepsFromPlaybooks({ title: 'Do the tax return', estimateMin: 30 });
  assert.equal(source, 'playbook');
  assert.equal(
    steps.map(({ title }) => title).join('. '),
    playbookFor('taxes')
      .steps.map(([title]) => title)
      .join('. '),
  );
});

const TASK = { title: 'Tune the piano', estimateMin: 30 };

async function standInModel(
  t: TestContext,
  answer: (request: IncomingMessage, response: ServerResponse) => unknown,
) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

const saying = (content: string) =>
  JSON.stringify({ choices: [{ message: { role: 'assistant', content } }] });

test("an operator's model is asked in the OpenAI chat protocol", async (t) => {
  const asked = [];
  const steps = [
    { title: 'Open the lid', estimateMin: 2 },
    { title: 'Tune it', estimateMin: 25 },
  ];
  const url = await standInModel(t, async (request, response) => {
    const { model, messages } = await json(request);
    asked.push([request.url, request.headers.authorization, model, JSON.parse(messages[1].content)]);
    response.end(saying(`<think>{maybe}</think>\n\`\`\`json\n${JSON.stringify({ steps })}\n\`\`\``));
  });
  for (const path of ['', '/v1/', '/v1/chat/completions']) {
    assert.deepEqual(await stepsFromModel({ url: url + path, model: 'small', apiKey: 'key' }, TASK), {
      source: 'model',
      steps: [{ title: 'Open the lid', estimateMin: 5 }, steps[1]],
    });
    assert.deepEqual(asked.pop(), ['/v1/chat/completions', 'Bearer key', 'small', TASK]);
  }
});

test('junk from a model is refused', async (t) => {
  const withSteps = (steps: unknown) => saying(JSON.stringify({ steps }));
  const junk = [
    '<html>',
    '{"choices":[]}',
    saying('Sure! First, relax.'),
    withSteps([]),
    withSteps([{ title: ' ', estimateMin: 5 }]),
    withSteps([{ title: 'Wait', estimateMin: 9000 }]),
    withSteps(Array(31).fill({ title: 'Again', estimateMin: 5 })),
  ];
  const url = await standInModel(t, (_, response) => response.end(junk.pop()));
  while (junk.length > 0) await assert.rejects(stepsFromModel({ url }, TASK), { code: 'unreadable' });
});

test('a silent or failing model is reported as such', async (t) => {
  const silent = await standInModel(t, (_, response) => response.write('{'));
  await assert.rejects(stepsFromModel({ url: silent, timeoutMs: 50 }, TASK), { code: 'timedOut' });
  const failing = await standInModel(t, (_, response) => response.writeHead(500).end());
  await assert.rejects(stepsFromModel({ url: failing }, TASK), { code: 'unavailable' });
});
