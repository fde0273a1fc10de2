import type { Page } from '@playwright/test';

export const event = (uid: string, title: string, ...lines: string[]) => [
  'BEGIN:VEVENT',
  `UID:${uid}`,
  `SUMMARY:${title}`,
  ...lines,
  'END:VEVENT',
];

export const calendarFile = (...events: string[][]) =>
  ['BEGIN:VCALENDAR', 'X-WR-CALNAME:Work', ...events.flat(), 'END:VCALENDAR'].join('\r\n');

export async function chooseFile(page: Page, button: string, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (
    await chooser
  ).setFiles({ name: 'export.ics', mimeType: 'text/calendar', buffer: Buffer.from(content) });
}
