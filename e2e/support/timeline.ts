import type { Page } from '@playwright/test';

/** The one in view: Today and Week each have their own. */
export const timeGrid = (page: Page) =>
  page.getByRole('group', { name: 'Timeline' }).getByTestId('time-grid');

export const block = (page: Page, name: string | RegExp) => timeGrid(page).getByRole('button', { name });
