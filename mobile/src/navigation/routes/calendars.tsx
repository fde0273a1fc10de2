import { CalendarDetailScreen } from '../../screens/calendars/CalendarDetailScreen';
import { CalendarsScreen } from '../../screens/calendars/CalendarsScreen';
import { CalendarSync } from '../../screens/calendars/CalendarSync';
import { ConnectCalendarScreen } from '../../screens/calendars/ConnectCalendarScreen';
import type { Area } from '../area';

export const calendarsArea: Area = {
  routes: {
    Calendars: { screen: () => CalendarsScreen, title: 'Calendars', path: 'calendars' },
    ConnectCalendar: {
      screen: () => ConnectCalendarScreen,
      title: 'Connect a calendar',
      path: 'connect-calendar',
      modal: true,
    },
    CalendarDetail: { screen: () => CalendarDetailScreen, title: 'Calendar', path: 'calendars/:calendarId' },
  },
  background: () => CalendarSync,
};
