import type * as Phone from './calendars';

export const deviceCalendars: typeof Phone.deviceCalendars = null;
