import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { join, normalize } from 'node:path';
import { describe, test } from 'node:test';
import { promisify } from 'node:util';
import { bundleInPlace } from '../../scripts/checks/bundleInPlace.mjs';
import { runHistory } from '../history';
import { Stage } from '../stage';

const FAULTS = [
  'requests lost',
  'replies lost',
  'pushes repeated',
  'times offline',
  'clocks changed',
  'restarts',
  'deaths before a write',
  'writes to a full storage',
  'sessions ended',
  'refused: forbidden',
];

test('no edit is lost in 20 histories that meet every fault, on two servers if there is PostgreSQL', async (context) => {
  const stage = await Stage.start({ servers: process.env.TEST_DATABASE_URL ? 2 : 1 });
  context.after(() => stage.stop());
  const tally = {};
  for (let seed = 1; seed <= 20; seed++) await runHistory(stage, seed, tally);
  assert.deepEqual(
    FAULTS.filter((fault) => !tally[fault]),
    [],
  );
});

describe('the simulation catches', { concurrency: true }, () => {
  const faults = {
    'a merge in which the last upload wins': {
      change: ['sync/merge.ts', 'stamp < (stamps[key] ?? 0)', 'false'],
      message: /Seed \d+: An edit was lost/,
    },
    'a push that is applied twice': {
      change: ['sync/push.ts', 'seq <= queue.handled', 'false'],
      message: /Seed \d+: A push that had been handled before changed the household again/,
    },
  };
  for (const [name, { change, message }] of Object.entries(faults)) {
    test(name, async () => {
      const [file, right, wrong] = change;
      const [sabotaged] = await bundleInPlace([join(import.meta.dirname, '../run.ts')], (source, path) => {
        if (!path.endsWith(normalize(file))) return source;
        assert.ok(source.includes(right), `${file} no longer holds the text to break: ${right}`);
        return source.replace(right, wrong);
      });
      const run = promisify(execFile)(process.execPath, [sabotaged, '--histories', '200']);
      await assert.rejects(run, { stderr: message });
    });
  }
});
