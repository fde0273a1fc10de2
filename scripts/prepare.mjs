// Builds what the published package runs. npm calls this before packing and when installing from git.
import { readFileSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { ensureBrowserApp } from './setup/browserApp.mjs';
import { ensureDependencies } from './setup/dependencies.mjs';
import { ROOT } from './setup/run.mjs';

async function bundleServer() {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  const outdir = join(ROOT, 'server/dist');
  rmSync(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: {
      cli: 'server/src/cli.ts',
      speechWorker: 'server/src/adapters/speech/speechWorker.ts',
      holidayWorker: 'server/src/adapters/holidays/holidayWorker.ts',
    },
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    banner: { js: '#!/usr/bin/env node' },
    logLevel: 'warning',
  });
}

// npm also calls this after a plain install, where `npm start` builds only what it needs.
const isPlainInstall =
  ['ci', 'install'].includes(process.env.npm_command ?? '') && process.env.INIT_CWD === resolve(ROOT);
if (!isPlainInstall) {
  ensureDependencies();
  ensureBrowserApp();
  await bundleServer();
}
