export {};

declare global {
  interface AppRoutes {
    Calendars: undefined;
    ConnectCalendar: undefined;
    CalendarDetail: { calendarId: string };
  }
}
