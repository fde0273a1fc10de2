import type * as Phone from './locale';

export const deviceDateFormat: typeof Phone.deviceDateFormat = (options) =>
  new Intl.DateTimeFormat(undefined, options);

export const deviceZone: typeof Phone.deviceZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

export const countryOfDevice: typeof Phone.countryOfDevice = () =>
  new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale).maximize().region ?? null;
