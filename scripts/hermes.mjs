import { execFileSync } from 'node:child_process';
import { ensureHermes } from './hermes/vm.mjs';
import { ensureDependencies } from './setup/dependencies.mjs';

ensureDependencies();
const vm = ensureHermes();
const { bundleForHermes } = await import('./hermes/bundle.mjs');
const report = execFileSync(vm, ['-w', await bundleForHermes()], { encoding: 'utf8' });
process.stdout.write(report);
// The VM exits with 0 after a rejected promise, so only its last line shows that every case ran.
process.exitCode = /^(\d+) of \1 cases passed$/m.test(report) ? 0 : 1;
