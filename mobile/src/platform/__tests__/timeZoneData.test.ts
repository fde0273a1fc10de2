import { HOUR, zoneNamed } from '@family-calendar/shared/time';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-DE' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

test('the polyfills give zone offsets, and dates stay in the language of the device', () => {
  const systemFormat = Intl.DateTimeFormat;
  jest.requireActual('../timeZoneData');
  expect(Intl.DateTimeFormat).not.toBe(systemFormat);

  const july = Date.UTC(2027, 6, 1);
  const offsets = ['Asia/Kolkata', 'America/New_York', 'Europe/London', 'UTC'].map(
    (name) => zoneNamed(name).offsetAt(july) / HOUR,
  );
  expect(offsets).toEqual([5.5, -4, 1, 0]);
  expect(jest.requireActual('../../lib/format').formatDay('2027-01-06', 'weekday')).toBe('Mittwoch');
});
