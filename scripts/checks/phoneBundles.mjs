// Exports the app for iOS and Android, and has Hermes compile each bundle.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { hermesProgram } from '../hermes/program.mjs';
import { EXPO_ENV } from '../setup/browserApp.mjs';
import { ROOT, run } from '../setup/run.mjs';
import { scratchFolder } from './scratchFolder.mjs';

const folder = scratchFolder();

// Expo's own call to Hermes also optimises, which takes seven times as long and shows nothing more.
run(`npx expo export -p ios -p android --no-bytecode --no-minify --output-dir "${folder}"`, {
  cwd: join(ROOT, 'mobile'),
  env: { ...process.env, ...EXPO_ENV, COMPILE_PHONES_TOGETHER: '1' },
});

const compiler = hermesProgram(join(ROOT, 'node_modules/hermes-compiler/hermesc'), 'hermesc');
const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
for (const platform of ['ios', 'android']) {
  if (compiler) {
    run(`"${compiler}" -O0 -w -emit-binary -out ${platform}.hbc ${fileMetadata[platform].bundle}`, {
      cwd: folder,
    });
    console.log(`Hermes compiles the ${platform} bundle.`);
  } else console.log(`The ${platform} bundle was not compiled: Hermes has no compiler for this machine.`);
}
