import { fileURLToPath } from 'node:url';
import type { Browser, BrowserContext, BrowserContextOptions } from '@playwright/test';
import type { RowEdit } from '@family-calendar/shared/model';
import { pullRows, pushEdits } from '../../scripts/demo/apiCalls';
import { newAdult, newOrganiser, signInAgain, startTestServer, type TestUser } from '../../server/src/test';
import { at } from './rows';

const WEB_DIR = process.env.WEB_DIR ?? fileURLToPath(new URL('../../mobile/dist', import.meta.url));

export type World = Awaited<ReturnType<typeof startWorld>>;

/** The real server on an empty database, and any number of devices, all on one running clock. */
export async function startWorld(browser: Browser, env: Record<string, string> = {}) {
  let offset = at('07:00') - Date.now();
  const now = () => Date.now() + offset;
  const server = await startTestServer({ clock: now, webDir: WEB_DIR, env });
  const devices: BrowserContext[] = [];
  const pageErrors: string[] = [];

  async function connectionOf(user: TestUser) {
    await user.refresh();
    return { url: server.url, session: user.session };
  }

  /** Jumps every clock ahead. Timers that fall due fire once, as when a phone wakes. */
  async function skip(milliseconds: number) {
    offset += milliseconds;
    for (const device of devices) if (device.pages().length > 0) await device.clock.fastForward(milliseconds);
  }

  return {
    server,
    pageErrors,
    now,
    skip,
    skipTo: (wallTime: string) => skip(at(wallTime) - now()),
    organiser: (options?: Parameters<typeof newOrganiser>[1]) => newOrganiser(server, options),
    adult: (organiser: TestUser, options?: Parameters<typeof newAdult>[2]) =>
      newAdult(server, organiser, options),
    save: async (user: TestUser, edits: RowEdit[]) => pushEdits(await connectionOf(user), edits),

    /** The live rows that the server holds, as this user may see them, by entity. */
    stored: async (user: TestUser) => (await pullRows(await connectionOf(user))).lists,

    /** Opens the app on a new device, signed in unless `user` is null. */
    async open(user: TestUser | null, path = '/', options: BrowserContextOptions = {}) {
      const session = user && (await signInAgain(server, user)).session;
      const localStorage = session ? [{ name: 'session', value: JSON.stringify(session) }] : [];
      const storageState = { cookies: [], origins: [{ origin: server.url, localStorage }] };
      const device = await browser.newContext({ baseURL: server.url, storageState, ...options });
      devices.push(device);
      device.on('weberror', (failure) => pageErrors.push(String(failure.error().stack)));
      device.on('console', (line) => {
        // A crash that the app catches is only logged. A refused or offline request is not one.
        if (line.type() === 'error' && !/Failed to load resource|WebSocket connection/.test(line.text()))
          pageErrors.push(line.text());
      });
      await device.clock.install({ time: now() });
      const page = await device.newPage();
      await page.goto(path);
      return page;
    },

    async stop() {
      await Promise.all(devices.map((device) => device.close()));
      await server.stop();
    },
  };
}
