import { ensureBrowserApp } from './setup/browserApp.mjs';
import { ensureDependencies } from './setup/dependencies.mjs';

ensureDependencies();
ensureBrowserApp();

const { register } = await import('tsx/esm/api');
register();
await import('./demo/main.ts');
