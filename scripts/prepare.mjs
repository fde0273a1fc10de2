// Builds what the published package runs. npm calls this before packing and when installing from git.
import { rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { ensureBrowserApp } from './setup/browserApp.mjs';
import { ensureDependencies } from './setup/dependencies.mjs';
import { ROOT } from './setup/run.mjs';
import { bundleServer } from './setup/serverBundle.mjs';

// npm also calls this after a plain install, where `npm start` builds only what it needs.
const isPlainInstall =
  ['ci', 'install'].includes(process.env.npm_command ?? '') && process.env.INIT_CWD === resolve(ROOT);
if (!isPlainInstall) {
  ensureDependencies();
  ensureBrowserApp();
  rmSync(join(ROOT, 'server/dist'), { recursive: true, force: true });
  await bundleServer();
}
