import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from '../setup/run.mjs';
import { HERMES_DIR } from './vm.mjs';

const fromMobile = createRequire(join(ROOT, 'mobile/package.json'));
const HOST = './scripts/hermes/host.ts';

/** Writes the cases, the engine and the phone's polyfills as one script, and gives its path. */
export async function bundleForHermes() {
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: ['scripts/hermes/main.ts'],
    bundle: true,
    write: false,
    target: 'es2020',
    alias: { 'node:fs/promises': HOST, 'expo-localization': HOST },
    // A phone's Hermes has an Intl for the polyfills to fill. This build has none.
    banner: { js: 'globalThis.Intl = globalThis.Intl || {};' },
  });
  // This VM is older than the phone's, and needs classes and block scopes lowered too.
  const { code } = await fromMobile('@babel/core').transformAsync(outputFiles[0].text, {
    filename: 'cases.js',
    configFile: false,
    sourceType: 'script',
    compact: false,
    presets: [
      [
        fromMobile.resolve('babel-preset-expo'),
        {
          unstable_transformProfile: 'hermes-v0',
          enableBabelRuntime: false,
          worklets: false,
          reanimated: false,
        },
      ],
    ],
  });
  const path = join(HERMES_DIR, 'cases.js');
  await writeFile(path, code);
  return path;
}
