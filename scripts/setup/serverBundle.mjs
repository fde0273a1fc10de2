import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.mjs';

/**
 * Bundles the server, and gives the path of its command. The bundle starts sooner and needs less memory
 * than the source.
 */
export async function bundleServer(outdir = join(ROOT, 'server/dist')) {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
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
  return join(outdir, 'cli.js');
}
