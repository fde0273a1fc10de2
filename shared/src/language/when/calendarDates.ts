import { casual, GB } from 'chrono-node/en';
import { DAY, type DayNumber } from '../../time';

export const MONTH =
  'jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?';

const MONTH_FIRST = new Set('US CA PH PR GU VI AS MP FM MH PW BZ CN JP KR TW HU LT MN'.split(' '));

export interface Today {
  today: DayNumber;
  country: string;
}

/** The first day of the month that lies `months` after the one that holds `day`. */
export function monthStart(day: DayNumber, months = 0): DayNumber {
  const date = new Date(day * DAY);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + months, 1) / DAY;
}

/** The 31st of January and one month is the last day of February. */
export function monthsLater(day: DayNumber, months: number): DayNumber {
  return Math.min(monthStart(day, months) + day - monthStart(day), monthStart(day, months + 1) - 1);
}

/** The next day with that number, today included, from `months` ahead. */
export function nextDayOfMonth(today: DayNumber, number: number, months = 0): DayNumber | null {
  for (let ahead = months; ahead < months + 3 && number > 0; ahead++) {
    const day = monthStart(today, ahead) + number - 1;
    if (day >= today && day < monthStart(today, ahead + 1)) return day;
  }
  return null;
}

/**
 * The day that chrono reads in `words`. Chrono counts in the zone of the process, so it is handed
 * the household's date as a local noon, and only the year, month and day are read back.
 */
export function chronoDay(words: string, { today, country }: Today): DayNumber | null {
  const date = new Date(today * DAY);
  const noon = new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), 12);
  // Chrono's British reader takes "March 20" for the year 2020, so it gets only the dates in figures.
  const reader = /^[\d./-]+$/.test(words) && !MONTH_FIRST.has(country) ? GB : casual;
  const start = reader.parse(words.replace(/\./g, '/'), noon)[0]?.start;
  if (!start) return null;
  const year = start.get('year') ?? 0;
  const dayIn = (inYear: number): DayNumber =>
    Date.UTC(inYear, (start.get('month') ?? 1) - 1, start.get('day') ?? 1) / DAY;
  if (start.isCertain('year')) return year >= 2000 && year < 2100 ? dayIn(year) : null;
  return dayIn(year) < today ? dayIn(year + 1) : dayIn(year);
}
