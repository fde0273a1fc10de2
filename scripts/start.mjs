import { join } from 'node:path';
import { ensureBrowserApp } from './setup/browserApp.mjs';
import { ensureDependencies } from './setup/dependencies.mjs';
import { ROOT } from './setup/run.mjs';

ensureDependencies();
ensureBrowserApp();

process.env.DATA_DIR ||= join(ROOT, '.data');

// The server runs in this process, so that a signal meant for it reaches it.
const { register } = await import('tsx/esm/api');
register();
await import(process.argv.includes('--demo') ? './demo/main.ts' : '../server/src/main.ts');
