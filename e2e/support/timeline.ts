import { expect, type Page } from '@playwright/test';

export const block = (page: Page, name: string | RegExp) =>
  page.getByTestId('time-grid').getByRole('button', { name });

/** The grid takes gestures once it has been measured, which is when it scrolls to its opening hour. */
export async function timelineMeasured(page: Page) {
  const scroller = page.getByRole('group', { name: 'Timeline' });
  await expect.poll(() => scroller.evaluate((element) => element.scrollTop)).toBeGreaterThan(0);
}
