import { readWallTime, zoneNamed } from '@family-calendar/shared/time';

const zone = zoneNamed('Asia/Kolkata');
const span = (start, end) => ({ start: readWallTime(zone, start), end: readWallTime(zone, end) });
const plain = (text) => text.replace(/\s/g, ' ');

function onDevice(languageTag, uses24hourClock) {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({
    getLocales: () => [{ languageTag }],
    getCalendars: () => [{ uses24hourClock }],
  }));
  return jest.requireActual('..');
}

test('times follow the clock setting of the device, in the zone of the household', () => {
  const morning = span('2027-01-06T09:00', '2027-01-06T10:30');
  expect(plain(onDevice('en-US', false).formatTimeRange(zone, morning))).toBe('9:00 – 10:30 AM');
  expect(onDevice('en-US', true).formatTimeRange(zone, morning)).toBe('09:00 – 10:30');
  expect(plain(onDevice('en-US', false).formatHour(13 * 60))).toBe('1 PM');
  expect(onDevice('de-DE', true).formatHour(13 * 60)).toBe('13:00');
});

test('a range across noon keeps both day periods', () => {
  const text = onDevice('en-US', false).formatTimeRange(zone, span('2027-01-06T11:00', '2027-01-06T13:00'));
  expect(plain(text)).toBe('11:00 AM – 1:00 PM');
});

test('a line cannot break inside a time', () => {
  expect(onDevice('en-US', false).formatWallTime(13 * 60)).toMatch(/^1:00[\u00a0\u202f]PM$/);
});

test('days are named by how near they are', () => {
  const { formatRelativeDay } = onDevice('en-US', false);
  const names = ['2027-01-05', '2027-01-06', '2027-01-07', '2027-01-12', '2027-01-13', '2028-01-06'].map(
    (date) => formatRelativeDay(date, '2027-01-06'),
  );
  expect(names).toEqual(['Yesterday', 'Today', 'Tomorrow', 'Tuesday', 'Wed, Jan 13', 'Jan 6, 2028']);
});

test('a span names its second day only when it runs past midnight', () => {
  const { formatDaySpan } = onDevice('en-GB', true);
  expect(formatDaySpan(zone, span('2027-01-06T22:00', '2027-01-07T00:00'), '2027-01-06')).toBe(
    'Today, 22:00 – 00:00',
  );
  expect(formatDaySpan(zone, span('2027-01-06T22:00', '2027-01-07T01:00'), '2027-01-06')).toBe(
    'Today, 22:00 – Tomorrow, 01:00',
  );
});

test('durations are written in hours and minutes', () => {
  expect([0, 45, 60, 95].map(onDevice('en-GB', true).formatDuration)).toEqual([
    '0 min',
    '45 min',
    '1 h',
    '1 h 35 min',
  ]);
});
