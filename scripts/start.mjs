import { join } from 'node:path';
import { ensureBrowserApp } from './setup/browserApp.mjs';
import { ensureDependencies } from './setup/dependencies.mjs';
import { ROOT } from './setup/run.mjs';
import { bundleServer } from './setup/serverBundle.mjs';

ensureDependencies();
ensureBrowserApp();
await bundleServer();
process.env.DATA_DIR ||= join(ROOT, '.data');

// The server runs in this process, so that a signal meant for it reaches it.
await import(new URL('../server/dist/cli.js', import.meta.url).href);
