import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { callerWith, signUpUser, startTestServer } from '../test';
import { serverCommand } from '../test/serverProcess';
import { VERSION } from '../version';

const folder = await mkdtemp(join(tmpdir(), 'cli-'));
const env = { PATH: process.env.PATH, HOME: folder };
const command = await serverCommand();
after(() => rm(folder, { recursive: true }));

function run(...args) {
  return new Promise((resolve) => {
    execFile(process.execPath, [command, ...args], { env }, (error, out, err) =>
      resolve(`${error?.code ?? 0} ${out}${err}`),
    );
  });
}

test('help, version, and a mistake that is named', async () => {
  const [help, version, mistake] = await Promise.all([run('--help'), run('--version'), run('bakup')]);
  assert.match(help, /^0 .*backup <file>.*--port/s);
  assert.equal(version, `0 ${VERSION}\n`);
  assert.equal(mistake, '1 There is no command "bakup". See --help.\n');
});

test('it serves from the user’s own folder, refuses a busy port, stops cleanly, and its backup restores', async (t) => {
  const child = spawn(process.execPath, [command, '--port', '0'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  t.after(() => child.kill());
  const [url, port] = /http:\/\/127\.0\.0\.1:(\d+)/.exec(String(await once(child.stdout, 'data')));
  const user = await signUpUser({ url });
  const [backup, restored] = [join(folder, 'saved.backup'), join(folder, 'restored')];
  const [busy, saved] = await Promise.all([
    run('-p', port, '-d', join(folder, 'other')),
    run('backup', backup),
  ]);
  assert.match(busy, /^1 Cannot listen on 127\.0\.0\.1, port \d+\. That port is in use\./);
  assert.match(saved, /^0 Saved a backup/);
  child.kill('SIGTERM');
  assert.deepEqual(await once(child, 'exit'), [0, null]);

  assert.match(await run('restore', backup, '--data-dir', restored), /^0 Restored/);
  for (const DATA_DIR of [join(folder, '.adhd-family-calendar'), restored]) {
    const again = await startTestServer({ env: { DATA_DIR } });
    const { status } = await callerWith(again, () => user.session.accessToken).get('/account');
    await again.stop();
    assert.equal(status, 200);
  }
});
