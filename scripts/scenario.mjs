import { ensureDependencies } from './setup/dependencies.mjs';

ensureDependencies();

const { register } = await import('tsx/esm/api');
register();
await import('./scenario/main.ts');
