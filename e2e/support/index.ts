import { test as base, expect } from '@playwright/test';
import { startWorld, type World } from './world';

export { expect };
export * from './access';
export * from './rows';
export type { World };

export const test = base.extend<{ world: World; serverEnv: Record<string, string> }>({
  serverEnv: [{}, { option: true }],
  async world({ browser, serverEnv }, use) {
    const world = await startWorld(browser, serverEnv);
    await use(world);
    await world.stop();
    expect(world.pageErrors).toEqual([]);
  },
});
