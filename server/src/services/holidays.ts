import type { HolidayCountry, HolidaysReply, HolidaysRequest } from '@family-calendar/shared/protocol';
import { datesFrom, DAY } from '@family-calendar/shared/time';
import type Holidays from 'date-holidays';

// The rules of every country take tens of megabytes, so they load on first use.
const loadLibrary = async (): Promise<typeof Holidays> => (await import('date-holidays')).default;

function namedAreas(names: Record<string, string> | undefined): HolidayCountry['regions'] {
  return Object.entries(names ?? {})
    .map(([code, name]) => ({ code, name }))
    .sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

let countries: HolidayCountry[] | undefined;

export async function holidayCountries(): Promise<HolidayCountry[]> {
  const Library = await loadLibrary();
  const all = new Library();
  countries ??= namedAreas(all.getCountries('en')).map((country) => ({
    ...country,
    regions: namedAreas(all.getStates(country.code, 'en')),
    zones: new Library(country.code).getTimezones(),
  }));
  return countries;
}

/** A country that the library does not know has none, and an unknown region has its country's. */
export async function publicHolidays({ country, region, year }: HolidaysRequest): Promise<HolidaysReply> {
  const known = (await holidayCountries()).find(({ code }) => code === country);
  if (!known) return { holidays: [] };
  const state = known.regions.find(({ code }) => code === region)?.code;
  const Library = await loadLibrary();
  const rules = new Library({ country, state }, { languages: ['en'], types: ['public'] });
  // The year before, because a holiday of several days may run over New Year.
  const holidays = [...rules.getHolidays(year - 1), ...rules.getHolidays(year)].flatMap(
    ({ date, start, end, name }) => {
      const days = Math.max(1, Math.round((end.getTime() - start.getTime()) / DAY));
      return datesFrom(date.slice(0, 10), days).map((day) => ({ date: day, name }));
    },
  );
  return { holidays: holidays.filter(({ date }) => date.startsWith(`${year}-`)) };
}
