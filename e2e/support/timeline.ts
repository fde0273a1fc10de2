import { expect, type Page } from '@playwright/test';

/** The grid takes gestures once it has been measured, which is when it scrolls to its opening hour. */
export async function timelineMeasured(page: Page) {
  const scroller = page.getByRole('group', { name: 'Timeline' });
  await expect.poll(() => scroller.evaluate((element) => element.scrollTop)).toBeGreaterThan(0);
}
