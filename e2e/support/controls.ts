import type { Page } from '@playwright/test';

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();
export const field = (page: Page, label: string) => page.getByRole('textbox', { name: label, exact: true });

/** Only where it can be seen: covered screens and the other tabs are in the page too. */
export const shownText = (page: Page, ...text: Parameters<Page['getByText']>) =>
  page.getByText(...text).filter({ visible: true });
