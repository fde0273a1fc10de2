// Starts a throwaway PostgreSQL for the tests. As a command, it runs another one against it:
//   node scripts/postgres.mjs node scripts/checks/nodeTests.mjs server/src/services/sync
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { randomBytes } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder with PostgreSQL's server programs, or null when it is not installed. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  const folders = [
    ...versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
    ...(process.env.PATH ?? '').split(delimiter),
  ];
  return folders.find((folder) => existsSync(join(folder, 'postgres'))) ?? null;
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function userToRunAs() {
  if (process.getuid?.() !== 0) return {};
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** Resolves to `{ url, stop }`. Give the url to the tests as TEST_DATABASE_URL. */
export async function startPostgres() {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed. On Debian: apt-get install postgresql');
  const folder = mkdtempSync(join(tmpdir(), 'family-calendar-postgres-'));
  const user = userToRunAs();
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const run = (program, ...args) =>
    execFileSync(join(programs, program), ['-D', 'data', ...args], { ...user, cwd: folder, stdio: 'pipe' });

  const password = randomBytes(16).toString('hex');
  const port = await freePort();
  const remove = () => rmSync(folder, { recursive: true, force: true });
  try {
    writeFileSync(join(folder, 'password'), password, { mode: 0o644 });
    run(
      'initdb',
      '-U',
      'test',
      '--pwfile=password',
      '--auth=password',
      '-E',
      'UTF8',
      '--locale=C',
      '--no-sync',
    );
    const options = `-p ${port} -h 127.0.0.1 -k "" -c max_connections=300`;
    run('pg_ctl', 'start', '--wait', '-l', 'log', '-o', options);
  } catch (error) {
    remove();
    throw error;
  }
  return {
    url: `postgres://test:${password}@127.0.0.1:${port}/postgres`,
    stop() {
      run('pg_ctl', 'stop', '--wait', '-m', 'immediate');
      remove();
    },
  };
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  const [command, ...args] = process.argv.slice(2);
  if (!command) throw new Error('Usage: node scripts/postgres.mjs <command> [arguments]');
  const { url, stop } = await startPostgres();
  const child = spawn(command, args, { stdio: 'inherit', env: { ...process.env, TEST_DATABASE_URL: url } });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  const [code] = await once(child, 'exit').finally(stop);
  process.exitCode = code ?? 1;
}
