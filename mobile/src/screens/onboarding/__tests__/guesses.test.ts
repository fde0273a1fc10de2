import { guessCountry, guessName } from '../guesses';

const country = (code, ...zones) => ({ code, name: code, regions: [], zones });
const COUNTRIES = [
  country('CH', 'Europe/Zurich'),
  country('DE', 'Europe/Berlin', 'Europe/Zurich'),
  country('GB', 'Europe/London'),
  country('US', 'America/New_York'),
];

test('the name is the first word of the address', () => {
  expect(['alex.smith84@example.com', 'élodie@example.com', '1234@example.com'].map(guessName)).toEqual([
    'Alex',
    'Élodie',
    'Me',
  ]);
});

test('the country follows the zone, and the language only settles a doubt', () => {
  expect(guessCountry(COUNTRIES, 'Europe/London', 'US')).toBe('GB');
  expect(guessCountry(COUNTRIES, 'Europe/Zurich', 'DE')).toBe('DE');
  expect(guessCountry(COUNTRIES, 'Europe/Zurich', 'US')).toBe('CH');
  expect(guessCountry(COUNTRIES, 'UTC', 'GB')).toBe('GB');
});
