// Runs one step of the set-up in a process of its own, so that checks can run beside it.
import { ensureBrowserApp } from '../setup/browserApp.mjs';
import { ensureChromium } from '../setup/chromium.mjs';
import { ensureAddons } from '../setup/dependencies.mjs';

const STEPS = { addons: ensureAddons, chromium: ensureChromium, app: ensureBrowserApp };

STEPS[process.argv[2]]();
