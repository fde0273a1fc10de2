import { TEXT_LIMITS } from '@family-calendar/shared/model';
import type { HolidayCountry } from '@family-calendar/shared/protocol';

/** "Alex" for alex.smith84@example.com. */
export function guessName(email: string): string {
  const word = /\p{L}+/u.exec(email.slice(0, email.indexOf('@')))?.[0].slice(0, TEXT_LIMITS.name) ?? 'me';
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** The zone says more than the language does: many people outside America use American English. */
export function guessCountry(
  countries: readonly HolidayCountry[],
  zone: string,
  fromLanguage: string | null,
): string {
  const inZone = countries.filter(({ zones }) => zones.includes(zone));
  const likeliest =
    inZone.find(({ code }) => code === fromLanguage) ??
    inZone.find(({ zones }) => zones[0] === zone) ??
    inZone[0];
  return likeliest?.code ?? fromLanguage ?? 'US';
}
