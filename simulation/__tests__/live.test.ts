import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocket } from 'ws';
import { transportTo } from '../../mobile/src/api/transport';
import { timers } from '../../mobile/src/platform/timers';
import { memoryDevice } from '../../mobile/src/testing/memoryDevice';
import { Handheld, newTask } from '../handheld';
import { Stage } from '../stage';

Object.assign(globalThis, { WebSocket });

test(
  'an edit reaches an open app by a hint, from another server where there are two',
  { timeout: 30_000 },
  async (context) => {
    const stage = await Stage.start({ servers: process.env.TEST_DATABASE_URL ? 2 : 1 });
    const [alex, blair] = (await stage.newFamily()).adults;
    const writer = await Handheld.of(stage, alex);
    const reader = await Handheld.of(stage, blair, {
      transport: transportTo(stage.servers.at(-1).url),
      timers,
      surroundings: {
        ...memoryDevice().surroundings,
        onForegroundChange: (listener) => (listener(true), () => {}),
      },
    });
    context.after(() => reader.store.stop().then(() => stage.stop()));

    // The second needs the socket to outlast, or come back after, the access token.
    for (const id of ['first', 'second', 'third']) {
      await writer.save(newTask(id, alex));
      while (!reader.rows.get('task', id)) await sleep(5, null, { signal: context.signal });
      stage.now += 3_600_000;
    }
    assert.equal(reader.rows.all('task').length, 3);
  },
);
