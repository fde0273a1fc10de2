import type { Page } from '@playwright/test';

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();
export const field = (page: Page, label: string) => page.getByRole('textbox', { name: label, exact: true });
