import { countriesReply, holidaysReply, holidaysRequest } from '@family-calendar/shared/protocol';
import { holidayCountries, publicHolidays } from '../adapters/holidays/holidayBook';
import { endpoint, type Endpoint } from './endpoint';

export const holidayEndpoints: Endpoint[] = [
  endpoint({
    method: 'get',
    path: '/holidays',
    summary: 'The public holidays of a country or region in one year',
    access: 'user',
    query: holidaysRequest,
    reply: holidaysReply,
    handle: ({ query }) => publicHolidays(query),
  }),
  endpoint({
    method: 'get',
    path: '/holidays/countries',
    summary: 'The countries whose holidays are known, with their regions and time zones',
    access: 'user',
    reply: countriesReply,
    handle: async () => ({ countries: await holidayCountries() }),
  }),
];
