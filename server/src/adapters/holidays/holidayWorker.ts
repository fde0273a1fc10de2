import { parentPort } from 'node:worker_threads';
import type { HolidayCountry, HolidaysReply, HolidaysRequest } from '@family-calendar/shared/protocol';
import { datesFrom, DAY } from '@family-calendar/shared/time';
import Holidays from 'date-holidays';

const everywhere = new Holidays();

function namedAreas(names: Record<string, string> | undefined): HolidayCountry['regions'] {
  return Object.entries(names ?? {})
    .map(([code, name]) => ({ code, name }))
    .sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

const regionsOf = (country: string): HolidayCountry['regions'] =>
  namedAreas(everywhere.getStates(country, 'en'));
const countries = namedAreas(everywhere.getCountries('en'));

function describeCountries(): HolidayCountry[] {
  return countries.map(({ code, name }) => ({
    code,
    name,
    regions: regionsOf(code),
    zones: new Holidays(code).getTimezones(),
  }));
}

function holidaysOf({ country, region, year }: HolidaysRequest): HolidaysReply {
  if (!countries.some(({ code }) => code === country)) return { holidays: [] };
  const state = regionsOf(country).find(({ code }) => code === region)?.code;
  const rules = new Holidays({ country, state }, { languages: ['en'], types: ['public'] });
  // The year before, because a holiday of several days may run over New Year.
  const holidays = [...rules.getHolidays(year - 1), ...rules.getHolidays(year)].flatMap(
    ({ date, start, end, name }) => {
      const days = Math.max(1, Math.round((end.getTime() - start.getTime()) / DAY));
      return datesFrom(date.slice(0, 10), days).map((day) => ({ date: day, name }));
    },
  );
  return { holidays: holidays.filter(({ date }) => date.startsWith(`${year}-`)) };
}

parentPort?.on('message', (question: HolidaysRequest | 'countries') =>
  parentPort?.postMessage(question === 'countries' ? describeCountries() : holidaysOf(question)),
);
