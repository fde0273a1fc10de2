import { getCalendars, getLocales } from 'expo-localization';

const SystemFormat = Intl.DateTimeFormat;

/** A formatter in the device's language and its 12- or 24-hour setting. */
export function deviceDateFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const uses24Hours = getCalendars()[0]?.uses24hourClock;
  const clock = typeof uses24Hours === 'boolean' ? ({ hourCycle: uses24Hours ? 'h23' : 'h12' } as const) : {};
  return new SystemFormat(getLocales()[0]?.languageTag, { ...options, ...clock });
}

export function deviceZone(): string {
  return getCalendars()[0]?.timeZone ?? new SystemFormat().resolvedOptions().timeZone;
}

/** The device's ISO country code, where it names one. */
export function countryOfDevice(): string | null {
  return getLocales()[0]?.regionCode ?? null;
}
