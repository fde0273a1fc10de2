import { weekdayOfDay, type DayNumber } from '../../time';
import { applyRules, phrase, type Rule, type Sentence } from '../sentence';
import { chronoDay, MONTH, monthsLater, monthStart, nextDayOfMonth, type Today } from './calendarDates';

export interface Days {
  first: DayNumber;
  last: DayNumber;
  /** The deadline that "by" makes of these days, where it is not the first. */
  due?: DayNumber;
  /** Set when they were named by weekday alone: "not Wednesday" means no Wednesday. */
  weekdays?: number[];
  /** "Saturdays", "weekdays": any week will do. */
  anyWeek?: boolean;
  /** The words have other meanings ("sun", "May", "1/2"), so they count only after a word such as "by". */
  needsCue?: boolean;
  /** The words mean nothing else, wherever they stand. */
  certain?: boolean;
}

const WEEKDAY_STEMS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const FULL_WEEKDAY = '(?:sun|mon|tues|wednes|thurs|fri|satur)day';
const WEEKDAY = `${FULL_WEEKDAY}|sun|mon|wed|sat`;
const AMOUNT = '(\\d{1,3}|an?|(?:a )?couple(?: of)?|(?:a )?few) (day|week|fortnight|month|year)s?';
const YEAR = '(?: (?:, )?20\\d\\d)?';
const NOT_A_COUNT = '(?! (?:[ap]m|oclock|min\\w*|h|hrs?|hours?) )';
const WRITTEN_DATE = `\\d\\d?(?:th)? (?:of )?(?:${MONTH})${YEAR}|(?:${MONTH}) (?:\\. )?(?:the )?\\d\\d?(?:th)?${NOT_A_COUNT}${YEAR}`;
const FEASTS: Record<string, string> = {
  christmas: 'dec 25',
  xmas: 'dec 25',
  'christmas day': 'dec 25',
  'christmas eve': 'dec 24',
  'boxing day': 'dec 26',
  'new years eve': 'dec 31',
  'new years day': 'jan 1',
  'new year': 'jan 1',
  halloween: 'oct 31',
  'valentines day': 'feb 14',
};

function oneDay(day: DayNumber | null, marks: Partial<Days> = {}): Days | null {
  return day === null ? null : { first: day, last: day, ...marks };
}

function weekdayNamed(name: string): number {
  return WEEKDAY_STEMS.indexOf(name.slice(0, 3));
}

function nextWeekday(today: DayNumber, weekday: number): DayNumber {
  return today + 1 + ((weekday + 6 - weekdayOfDay(today)) % 7);
}

function mondayOf(today: DayNumber, weeks: number): DayNumber {
  return nextWeekday(today, 1) + 7 * (weeks - 1);
}

function stepsAhead(which = ''): number {
  if (which.includes('after')) return 2;
  return /next|following/.test(which) ? 1 : 0;
}

function shifted(day: DayNumber, amount = '', unit = '', sign = 1): DayNumber {
  const vague = amount.includes('few') ? 3 : amount.includes('couple') ? 2 : 1;
  const count = sign * (/^\d/.test(amount) ? Number(amount) : vague);
  if (unit === 'month' || unit === 'year') return monthsLater(day, unit === 'year' ? 12 * count : count);
  return day + count * (unit === 'day' ? 1 : unit === 'week' ? 7 : 14);
}

function wholeOf(unit: string, steps: number, given: Today): Days | null {
  const { today } = given;
  if (unit === 'week') return { first: mondayOf(today, steps), last: mondayOf(today, steps) + 6 };
  if (unit === 'weekend') return { first: mondayOf(today, steps) + 5, last: mondayOf(today, steps) + 6 };
  if (unit === 'month') return { first: monthStart(today, steps), last: monthStart(today, steps + 1) - 1 };
  // Counting from the 1st keeps the present month in this year.
  const first = chronoDay(`1 ${unit === 'year' ? 'dec' : unit}`, { ...given, today: monthStart(today) });
  if (first === null) return null;
  if (unit !== 'year') return { first, last: monthStart(first, 1) - 1 };
  return { first: monthStart(first, 12 * steps - 11), last: monthStart(first, 12 * steps + 1) - 1 };
}

function partOf(part: string, whole: Days | null, { today }: Today): Days | null {
  if (!whole) return null;
  const { first, last } = whole;
  const third = Math.floor((last - first + 1) / 3);
  if (/end|last/.test(part)) return oneDay(last);
  if (/start|beginning|1th/.test(part)) return oneDay(Math.max(first, today));
  if (part === 'early') return { first, last: first + third, due: first + third };
  if (part.startsWith('late')) return { first: Math.max(today, last - third - 1), last, due: last };
  return oneDay(first + Math.min(14, Math.floor((last - first - 1) / 2)));
}

function weekdayInWeek(name = '', which: string | undefined, { today }: Today): Days | null {
  const day = mondayOf(today, stepsAhead(which)) + ((weekdayNamed(name) + 6) % 7);
  return oneDay(day < today ? day + 7 : day, { certain: true });
}

function writtenDate(words = '', given: Today): Days | null {
  return oneDay(chronoDay(words.replace(/the |\. |, |th\b/g, ''), given), { certain: /th\b/.test(words) });
}

const RULES: readonly Rule<Days, Today>[] = [
  [phrase('today'), (_, { today }) => oneDay(today, { certain: true })],
  [phrase('tomorrow'), (_, { today }) => oneDay(today + 1, { certain: true })],
  [
    phrase(`(?:(?:${WEEKDAY}) (?:, )?)?(?:the )?(${WRITTEN_DATE})`),
    ([words], given) => writtenDate(words, given),
  ],
  [
    phrase(
      `(?:(?:${WEEKDAY}) )?(\\d{4}-\\d\\d-\\d\\d|\\d\\d?[/.-]\\d\\d?[/.-](?:\\d\\d){1,2}|(\\d\\d?/\\d\\d?))`,
    ),
    ([words = '', short], given) => oneDay(chronoDay(words, given), { needsCue: short !== undefined }),
  ],
  [
    phrase(
      `(?:(?:${WEEKDAY}) (?:, )?(?:the )?(?=\\d+th)|(the )|(?=\\d+th))(\\d\\d?)(th)?(?! thing)(?: (?:day )?of (this|the|next) month)?`,
    ),
    ([article, number, ordinal, which], { today }) =>
      oneDay(nextDayOfMonth(today, Number(number), stepsAhead(which)), { needsCue: !!article && !ordinal }),
  ],
  [
    phrase(`(${WEEKDAY}) (?:of )?(this week|next week|after next|week(?= (?:$|[,.]|at|for)))`),
    ([name, which], given) => weekdayInWeek(name, which === 'week' ? 'next' : which, given),
  ],
  [
    phrase(`(this|next) week (?:on )?(${WEEKDAY})`),
    ([which, name], given) => weekdayInWeek(name, which, given),
  ],
  [
    phrase(`next (${WEEKDAY})`),
    ([name], given) => oneDay(chronoDay(`next ${name}`, given), { certain: true }),
  ],
  [
    phrase(`(this coming|the coming|coming|this) (${WEEKDAY})`),
    ([which, name = ''], { today }) =>
      oneDay(nextWeekday(which === 'this' ? today - 1 : today, weekdayNamed(name)), { certain: true }),
  ],
  [
    phrase(`(an? )?(?:(${FULL_WEEKDAY}|weekday|weekend|work ?day)(s)?|(${WEEKDAY}))`),
    ([article, full, plural, short], { today }) => {
      const name = full ?? short ?? '';
      if (name === 'weekend' && !article && !plural) return wholeOf(name, 0, { today, country: '' });
      const weekdays =
        name === 'weekend' ? [6, 0] : /^w[eo][er]k/.test(name) ? [1, 2, 3, 4, 5] : [weekdayNamed(name)];
      const anyWeek = !!plural || !!article || weekdays.length > 1;
      return oneDay(nextWeekday(today, weekdays[0] ?? 0), {
        weekdays,
        anyWeek,
        needsCue: !!short || !!article,
      });
    },
  ],
  [
    phrase(
      `(?:the )?(end|last day|start|beginning|1th day|middle|mid|early|later?)(?: of| in)?(?: (the|this|next))? (week|month|year|${MONTH})`,
    ),
    ([part = '', which, unit = ''], given) => partOf(part, wholeOf(unit, stepsAhead(which), given), given),
  ],
  [
    phrase('(?:the )?(week|month|year)(?: |-)end'),
    ([unit = ''], given) => partOf('end', wholeOf(unit, 0, given), given),
  ],
  [phrase('(?:the )?(week|weekend|month) after next'), ([unit = ''], given) => wholeOf(unit, 2, given)],
  [
    phrase('(this coming|this|next|the following|the(?= weekend)) (week|weekend|month|year)'),
    ([which, unit = ''], given) => {
      const steps = stepsAhead(which);
      const days = wholeOf(unit, steps, given);
      if (!days) return null;
      const first = Math.max(days.first, given.today);
      const due = unit === 'weekend' ? first : steps ? shifted(given.today, '1', unit) : days.last;
      return { ...days, first, due, certain: which !== 'the' };
    },
  ],
  [
    phrase(`in ${AMOUNT}(?:'s?)?(?: time)?(?: from (?:now|today))?`),
    ([amount, unit], { today }) => oneDay(shifted(today, amount, unit), { certain: true }),
  ],
  [
    phrase(`${AMOUNT}(?: from now|'s? time| time)`),
    ([amount, unit], { today }) => oneDay(shifted(today, amount, unit), { certain: true }),
  ],
  [
    phrase(`(?:next )?(${MONTH})`),
    ([name = ''], given) => {
      const days = wholeOf(name, 0, given);
      return days && { ...days, first: Math.max(days.first, given.today), needsCue: true };
    },
  ],
  [
    phrase("(?:the )?((?:christmas|xmas|boxing|new year'?s?|valentine'?s|halloween)(?: day| eve)?)"),
    ([name = ''], given) => {
      const date = FEASTS[name.replace("'", '')];
      return date === undefined ? null : oneDay(chronoDay(date, given), { needsCue: true });
    },
  ],
];

const COUNTED_FROM = phrase(`(?:${AMOUNT}|the day|day)(?: (before|after|from|on)|(?= today| tomorrow))`);
const WITHIN = phrase(
  `(?:(?:within|in|over|during) the (?:next|coming)|within) (?:${AMOUNT}|(week|fortnight|month))`,
);
const WITHIN_THIS = phrase('within (?:the|this) (week|month|year)');

/** The day or days named at `from`. */
export function readDays(
  sentence: Sentence,
  from: number,
  given: Today,
): { meaning: Days; to: number } | null {
  const counted = sentence.matchAt(COUNTED_FROM, from);
  const base = counted && applyRules(RULES, sentence, counted.to, given);
  if (!counted || !base) return applyRules(RULES, sentence, from, given);
  const [amount, unit = 'day', direction] = counted.groups;
  const day = shifted(base.meaning.first, amount, unit, direction === 'before' ? -1 : 1);
  return { meaning: { first: day, last: day, certain: true }, to: base.to };
}

const WITHIN_RULES: readonly Rule<Days, Today>[] = [
  [
    WITHIN,
    ([amount, unit, lone], { today }) => oneDay(shifted(today, amount, unit ?? lone), { certain: true }),
  ],
  [WITHIN_THIS, ([unit = ''], given) => partOf('end', wholeOf(unit, 0, given), given)],
];

/** The last day of "within two weeks". */
export function readWithin(
  sentence: Sentence,
  from: number,
  given: Today,
): { meaning: Days; to: number } | null {
  return applyRules(WITHIN_RULES, sentence, from, given);
}
