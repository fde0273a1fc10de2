import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumPath } from './scripts/setup/chromium.mjs';
import { recordingPath } from './server/src/test/recordings';

// Given to every test, because options of its own would start another worker and browser.
const args = [
  '--disable-gpu',
  // A name for the test's server, for the test of plain http.
  '--no-proxy-server',
  '--host-resolver-rules=MAP home.test 127.0.0.1',
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  `--use-file-for-fake-audio-capture=${recordingPath('kitchen.wav')}%noloop`,
];

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: availableParallelism(),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: chromiumPath({ preferShell: true }), args },
  },
});
