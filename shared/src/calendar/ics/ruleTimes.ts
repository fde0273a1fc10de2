import { isFinerThanDaily, matchingDays, readRule, type Rule } from '../../repeat';
import { DAY, HOUR, MINUTE, SECOND, type DayNumber, type Zone } from '../../time';
import { BadEventError, FILE_LIMITS, type Spend } from './limits';
import { dayOfWall, wallAt, type Wall } from './moments';

/** Parts that exporters write to mean nothing. */
const IDLE_PART = /^(X-.*|\w+=|COUNT=(0|-\d+)|INTERVAL=0|RSCALE=GREGORIAN|SKIP=OMIT)$/i;

export function readExportedRule(text: string): Rule {
  const parts = text.split(';').filter((part) => !IDLE_PART.test(part.trim()));
  return readRule(parts.join(';').replace(/UNTIL=[^;]*/i, (until) => until.replace(/[-:]/g, '')));
}

const UNITS = [
  { frequency: 'HOURLY', part: 'hours', ms: HOUR, inNext: 24 },
  { frequency: 'MINUTELY', part: 'minutes', ms: MINUTE, inNext: 60 },
  { frequency: 'SECONDLY', part: 'seconds', ms: SECOND, inNext: 60 },
] as const;

/** The times that a rule gives on a day that fits it. */
function timesOnDay(rule: Rule, first: Wall): (day: DayNumber) => Wall[] {
  const stepIndex = UNITS.findIndex(({ frequency }) => frequency === rule.frequency);
  const unit = UNITS[stepIndex]?.ms ?? DAY;
  const step = stepIndex < 0 ? DAY : unit * rule.interval;
  const origin = Math.floor(first / unit) * unit;
  const valueAt = (wall: Wall, { ms, inNext }: (typeof UNITS)[number]): number =>
    Math.floor((wall - dayOfWall(wall) * DAY) / ms) % inNext;

  // Units finer than the step add times; the others only filter.
  const offsets = UNITS.slice(stepIndex + 1)
    .map((finer) =>
      (rule[finer.part].length > 0 ? rule[finer.part] : [valueAt(first, finer)]).map(
        (value) => value * finer.ms,
      ),
    )
    .reduce((sums, values) => sums.flatMap((sum) => values.map((value) => sum + value)), [0])
    .sort((a, b) => a - b);
  const filters = UNITS.slice(0, stepIndex + 1).filter(({ part }) => rule[part].length > 0);
  if ((DAY / step) * offsets.length > FILE_LIMITS.timesADay) {
    throw new BadEventError(`It repeats more than ${FILE_LIMITS.timesADay} times a day.`);
  }
  if (rule.positions.length > 0 && offsets.length > 1)
    throw new BadEventError('Its repeat rule picks among times of day.');

  return (day) => {
    const times: Wall[] = [];
    for (
      let wall = origin + Math.ceil((day * DAY - origin) / step) * step;
      wall < (day + 1) * DAY;
      wall += step
    ) {
      if (!filters.every((coarser) => rule[coarser.part].includes(valueAt(wall, coarser)))) continue;
      for (const offset of offsets) times.push(wall + offset);
    }
    return times;
  };
}

/** The last wall time that UNTIL allows. */
export function lastWallOf({ until }: Rule, zone: Zone): Wall {
  if (until === null) return Infinity;
  if ('day' in until) return (until.day + 1) * DAY - 1;
  return 'wall' in until ? until.wall : wallAt(zone, until.instant);
}

export interface WallRange {
  from: Wall;
  to: Wall;
}

const DAYS_AT_ONCE = 92;

/** The times in a range that a rule adds after `first`, which counts as the first of its COUNT. */
export function ruleTimes(
  rule: Rule,
  first: Wall,
  zone: Zone,
  { from, to }: WallRange,
  spend: Spend,
): Wall[] {
  const firstDay = dayOfWall(first);
  const last = Math.min(to, lastWallOf(rule, zone));
  const ofDays: Rule = isFinerThanDaily(rule) ? { ...rule, frequency: 'DAILY', interval: 1 } : rule;
  const timesOn = timesOnDay(rule, first);
  const found: Wall[] = [];
  let left = (rule.count ?? Infinity) - 1;
  let day = rule.count === null ? Math.max(firstDay, dayOfWall(from)) : firstDay;
  for (; left > 0 && day * DAY <= last; day += DAYS_AT_ONCE) {
    const times = matchingDays(ofDays, firstDay, day, day + DAYS_AT_ONCE).flatMap(timesOn);
    spend(DAYS_AT_ONCE + times.length);
    for (const wall of times)
      if (wall > first && left-- > 0 && wall >= from && wall <= last) found.push(wall);
    if (found.length > FILE_LIMITS.occurrencesOfSeries) {
      throw new BadEventError(
        `It repeats more than ${FILE_LIMITS.occurrencesOfSeries} times in the dates read.`,
      );
    }
  }
  return found;
}
