import {
  countriesReply,
  holidaysReply,
  type HolidayCountry,
  type HolidaysReply,
  type HolidaysRequest,
} from '@family-calendar/shared/protocol';
import type { ApiClient } from './client';

export function fetchPublicHolidays(api: ApiClient, query: HolidaysRequest): Promise<HolidaysReply> {
  return api.call({ method: 'GET', path: '/holidays', query, reply: holidaysReply });
}

export async function fetchCountries(api: ApiClient): Promise<HolidayCountry[]> {
  return (await api.call({ method: 'GET', path: '/holidays/countries', reply: countriesReply })).countries;
}
