import {
  DAY,
  MINUTE,
  dateOfDay,
  dayAt,
  dayNumberOf,
  instantOnDay,
  wallMinutesAt,
  type DayNumber,
  type Instant,
  type LocalDate,
  type WallMinutes,
  type Zone,
} from '../time';
import { matchingDays } from './matchingDays';
import { partsOfRule, readRule, repeatProblem, type Rule, type Until } from './rule';

/** The wall time of a series' first occurrence; `minutes` is 0 when it is all-day. */
export interface SeriesStart {
  zone: Zone;
  day: DayNumber;
  minutes: WallMinutes;
}

export function seriesStartOf(
  zone: Zone,
  first: { start: Instant | null; startDate: LocalDate | null },
): SeriesStart {
  if (first.start !== null)
    return { zone, day: dayAt(zone, first.start), minutes: wallMinutesAt(zone, first.start) };
  if (first.startDate === null) throw new RangeError('A series needs a start.');
  return { zone, day: dayNumberOf(first.startDate), minutes: 0 };
}

export function lastDayAllowedBy(until: Until, { zone, minutes }: SeriesStart): DayNumber {
  if ('day' in until) return until.day;
  if ('wall' in until) return Math.floor((until.wall - minutes * MINUTE) / DAY);
  const day = dayAt(zone, until.instant);
  return instantOnDay(zone, day, minutes) <= until.instant ? day : day - 1;
}

interface Tally {
  /** The occurrences before this day have been counted. */
  upTo: DayNumber;
  seen: number;
  lastDay: DayNumber;
}

const COUNTING_STEP_DAYS = 366;
const tallies = new WeakMap<Rule, Map<DayNumber, Tally>>();

// Only COUNT needs a walk from the first day, so the walk is kept and resumed. Infinity: not ended by `to`.
function lastDayByCount(rule: Rule, count: number, firstDay: DayNumber, to: DayNumber): DayNumber {
  const ofRule = tallies.get(rule) ?? new Map<DayNumber, Tally>();
  const tally = ofRule.get(firstDay) ?? {
    upTo: firstDay + 1,
    seen: 1,
    lastDay: count === 1 ? firstDay : Infinity,
  };
  tallies.set(rule, ofRule.set(firstDay, tally));
  while (tally.seen < count && tally.upTo < to) {
    const next = Math.min(to, tally.upTo + COUNTING_STEP_DAYS);
    const days = matchingDays(rule, firstDay, tally.upTo, next);
    tally.lastDay = days[count - tally.seen - 1] ?? Infinity;
    tally.seen += days.length;
    tally.upTo = next;
  }
  return tally.lastDay;
}

/** The days in [from, to) on which a series occurs. Its first day is always its first occurrence. */
function daysOfRule(rule: Rule, start: SeriesStart, from: DayNumber, to: DayNumber): DayNumber[] {
  let end = rule.until === null ? to : Math.min(to, lastDayAllowedBy(rule.until, start) + 1);
  if (end <= from || end <= start.day) return [];
  if (rule.count !== null) end = Math.min(end, lastDayByCount(rule, rule.count, start.day, end) + 1);
  const later = matchingDays(rule, start.day, Math.max(from, start.day + 1), end);
  return from <= start.day ? [start.day, ...later] : later;
}

const MOST_RULES_KEPT = 2000;
const ONCE = readRule('FREQ=DAILY;COUNT=1');
const rulesByText = new Map<string, Rule>();

/** A rule that would be refused on save gives its first day alone, so one bad row breaks no screen. */
export function localRule(text: string): Rule {
  let rule = rulesByText.get(text);
  if (rule === undefined) {
    if (rulesByText.size >= MOST_RULES_KEPT) rulesByText.clear();
    rulesByText.set(text, (rule = repeatProblem(text) === null ? readRule(text) : ONCE));
  }
  return rule;
}

/** The days in [from, to) on which a local series occurs, in order. */
export function repeatDays(rule: string, start: SeriesStart, from: DayNumber, to: DayNumber): DayNumber[] {
  return daysOfRule(localRule(rule), start, from, to);
}

export function untilPart(lastDate: LocalDate): string {
  return `UNTIL=${lastDate.replaceAll('-', '')}`;
}

function withEnding(rule: string, ending: string): string {
  const pattern = [...partsOfRule(rule)].filter(([name]) => name !== 'COUNT' && name !== 'UNTIL');
  return [...pattern.map((part) => part.join('=')), ending].join(';');
}

/** The rule with only its occurrences before `date`, or null when there are none. */
export function ruleEndingBefore(rule: string, start: SeriesStart, date: LocalDate): string | null {
  const lastDay = repeatDays(rule, start, start.day, dayNumberOf(date)).pop();
  return lastDay === undefined ? null : withEnding(rule, untilPart(dateOfDay(lastDay)));
}

/** The rule for a new series that takes over at the occurrence on `date`. */
export function ruleContinuingFrom(rule: string, start: SeriesStart, date: LocalDate): string {
  const { count } = localRule(rule);
  if (count === null) return rule;
  const before = repeatDays(rule, start, start.day, dayNumberOf(date)).length;
  return withEnding(rule, `COUNT=${Math.max(1, count - before)}`);
}
