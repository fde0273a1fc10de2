import * as z from 'zod';
import { ENTITIES, localDate, textUpTo } from '../model';

export const HOLIDAY_YEARS = { first: 1970, last: 2100 } as const;
const NOT_A_YEAR = `Choose a year from ${HOLIDAY_YEARS.first} to ${HOLIDAY_YEARS.last}.`;

export const holidaysRequest = z.object({
  country: ENTITIES.household.fields.country,
  region: textUpTo(16).optional(),
  year: z.coerce
    .number(NOT_A_YEAR)
    .int(NOT_A_YEAR)
    .min(HOLIDAY_YEARS.first, NOT_A_YEAR)
    .max(HOLIDAY_YEARS.last, NOT_A_YEAR),
});
export type HolidaysRequest = z.infer<typeof holidaysRequest>;

/** A holiday of several days is listed once for each. */
export const holidaysReply = z.object({ holidays: z.array(z.object({ date: localDate, name: z.string() })) });
export type HolidaysReply = z.infer<typeof holidaysReply>;

const namedArea = z.object({ code: z.string(), name: z.string() });
const holidayCountry = namedArea.extend({ regions: z.array(namedArea), zones: z.array(z.string()) });
export type HolidayCountry = z.infer<typeof holidayCountry>;

export const countriesReply = z.object({ countries: z.array(holidayCountry) });
