// Runs the twelve acceptance checks in a browser against the real server.
import { ensureBrowserApp } from './setup/browserApp.mjs';
import { ensureChromium } from './setup/chromium.mjs';
import { ensureDependencies } from './setup/dependencies.mjs';
import { run } from './setup/run.mjs';

ensureDependencies();
ensureChromium();
ensureBrowserApp();
run('npx playwright test --grep @acceptance');
