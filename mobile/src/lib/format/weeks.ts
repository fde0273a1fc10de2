import { shiftDate, weekdayOfDate, type LocalDate } from '@family-calendar/shared/time';
import { getWeekStartByRegion } from 'weekstart';

/** The first date of the week that holds `date`, as weeks run in that country. */
export function weekOpeningOf(date: LocalDate, country: string): LocalDate {
  return shiftDate(date, -((weekdayOfDate(date) - getWeekStartByRegion(country) + 7) % 7));
}
