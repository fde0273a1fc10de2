// Serves the API on the local network and starts Expo, with the app pointed at that server.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { ensureBrowserApp, EXPO_ENV } from './setup/browserApp.mjs';
import { ensureDependencies } from './setup/dependencies.mjs';
import { ROOT } from './setup/run.mjs';
import { bundleServer } from './setup/serverBundle.mjs';

/** Home networks first: 10.x is often a VPN, and 172.x a container bridge. */
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

function localNetworkAddress() {
  const addresses = Object.values(networkInterfaces()).flatMap(
    (list) => list?.map(({ address }) => address) ?? [],
  );
  return PRIVATE_RANGES.flatMap((range) => addresses.filter((address) => range.test(address)))[0];
}

const host = process.env.HOST || localNetworkAddress();
if (!host || host === '0.0.0.0' || host === '::') {
  console.error(
    'Join the same Wi-Fi as the phone, or set HOST to this computer’s own address on that network.',
  );
  process.exit(1);
}
const address = `http://${host}:${process.env.PORT || 3000}`;

ensureDependencies();
// A sign-in link opens the browser app first.
ensureBrowserApp();
const serverCommand = await bundleServer();
console.log(`The phone will use ${address}. Anyone on this network can reach it, without encryption.`);

const expoCli = createRequire(join(ROOT, 'mobile/package.json')).resolve('expo/bin/cli');
const children = [
  spawn(process.execPath, [serverCommand], {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { PUBLIC_URL: address, ...process.env, HOST: host },
  }),
  spawn(process.execPath, [expoCli, 'start', ...process.argv.slice(2)], {
    cwd: join(ROOT, 'mobile'),
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENV, SERVER_URL: address, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  }),
];

const stopAll = () => children.forEach((child) => child.kill());
process.on('SIGINT', stopAll).on('SIGTERM', stopAll);
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ??= code ?? 0;
    stopAll();
  });
}
