import type { FileOptions, FileReading } from '@family-calendar/shared/calendar/ics';
import { NEEDS_A_CONNECTION } from '../api/callError';
import type * as Phone from './calendarFiles';

// Unlike File.text(), FileReader honours a UTF-16 byte-order mark.
function textOf(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(new Error('This file could not be opened.', { cause: reader.error }));
    reader.readAsText(file);
  });
}

async function read(file: File, options: FileOptions): Promise<FileReading> {
  // A bundle of its own, so that ical.js is no part of the app's launch.
  const ics = await import('@family-calendar/shared/calendar/ics').catch((cause: unknown) => {
    throw new Error(NEEDS_A_CONNECTION, { cause });
  });
  ics.refuseOversizeFile(file.size);
  return ics.readCalendarFile(await textOf(file), options);
}

export const chooseCalendarFile: typeof Phone.chooseCalendarFile = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: '.ics,.ical,text/calendar',
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? { name: file.name, read: (options) => read(file, options) } : null);
    };
    document.body.append(input);
    input.click();
  });
