import { onDates, timed, type Timing } from '../../model';
import { DAY, dateOfDay, type Span } from '../../time';
import { startKeyOf, type SourceOccurrence } from '../source';
import type { Entry } from './entries';
import type { Spend } from './limits';
import { UTC, dayOfWall, instantOfWall, wallAt, type Length, type Moment, type Wall } from './moments';
import { lastWallOf, ruleTimes, type WallRange } from './ruleTimes';

const LONGEST_DAYS = 36_500;

function timingAt({ allDay, zone }: Entry, wall: Wall, length: Length): Timing {
  const days = Math.min(Math.max(0, length.days), LONGEST_DAYS);
  const ms = Math.min(Math.max(0, length.ms), LONGEST_DAYS * DAY);
  if (allDay) {
    const day = dayOfWall(wall);
    return onDates(dateOfDay(day), dateOfDay(day + Math.max(1, days + Math.ceil(ms / DAY))));
  }
  return timed({ start: instantOfWall(zone, wall), end: instantOfWall(zone, wall + days * DAY) + ms });
}

/** A moment on the series' own clock. A bare date takes the series' time of day. */
function wallIn(series: Entry, { wall, isDate, zone }: Moment): Wall {
  // An all-day date that is written in UTC is some zone's midnight, so it is the nearest one.
  if (series.allDay) return dayOfWall(zone === UTC ? wall + DAY / 2 - 1 : wall) * DAY;
  if (isDate) return wall + series.start - dayOfWall(series.start) * DAY;
  return zone === null || zone === series.zone ? wall : wallAt(series.zone, instantOfWall(zone, wall));
}

/** Two wall times are one occurrence when a clock change moves the first onto the second. */
function keyAt(series: Entry, wall: Wall): string {
  return startKeyOf(timingAt(series, wall, { days: 0, ms: 0 }));
}

function exclusionTest(series: Entry, range: WallRange, spend: Spend): (wall: Wall) => boolean {
  const days = new Set(series.excluded.filter(({ isDate }) => isDate).map(({ wall }) => dayOfWall(wall)));
  const walls = [
    ...series.excluded.map((moment) => wallIn(series, moment)),
    ...series.excludingRules.flatMap((rule) => ruleTimes(rule, series.start, series.zone, range, spend)),
  ];
  const keys = new Set(walls.map((wall) => keyAt(series, wall)));
  return (wall) => days.has(dayOfWall(wall)) || (keys.size > 0 && keys.has(keyAt(series, wall)));
}

/** Each original start in the range, with the length that an RDATE period gives it. */
function originalStarts(series: Entry, range: WallRange, spend: Spend): Map<Wall, Length | null> {
  const { rules, start, zone, added } = series;
  const starts = new Map<Wall, Length | null>();
  const endsBeforeItBegins = rules.length > 0 && rules.every((rule) => lastWallOf(rule, zone) < start);
  if (!endsBeforeItBegins) starts.set(start, null);
  for (const rule of rules)
    for (const wall of ruleTimes(rule, start, zone, range, spend)) starts.set(wall, null);
  for (const { moment, length } of added) starts.set(wallIn(series, moment), length);
  return starts;
}

interface Change {
  entry: Entry;
  original: Wall;
  /** How far it moves the later occurrences; null when it changes only its own. */
  laterShift: number | null;
}

/** The newest change of each occurrence, in order. */
function changesOf(series: Entry, entries: readonly Entry[]): Change[] {
  const newest = new Map<Wall, Change>();
  for (const entry of entries) {
    if (!entry.replaces) continue;
    const original = wallIn(series, entry.replaces.moment);
    const moved = wallIn(series, {
      wall: entry.start,
      isDate: entry.allDay,
      zone: entry.allDay ? null : entry.zone,
    });
    if (entry.sequence < (newest.get(original)?.entry.sequence ?? -Infinity)) continue;
    newest.set(original, { entry, original, laterShift: entry.replaces.andLater ? moved - original : null });
  }
  return [...newest.values()].sort((a, b) => a.original - b.original);
}

/** A change left over from before the series' time was changed still means that day's occurrence. */
function startMeant(original: Wall, starts: ReadonlyMap<Wall, unknown>, spend: Spend): Wall {
  if (starts.has(original)) return original;
  spend(starts.size);
  const [only, other] = [...starts.keys()].filter((wall) => dayOfWall(wall) === dayOfWall(original));
  return only !== undefined && other === undefined ? only : original;
}

/** Wide enough for every original start whose occurrence may reach into the span. */
function rangeAround(span: Span, series: Entry, shifting: readonly Change[]): WallRange {
  const reach = ({ days, ms }: Length): number => Math.max(0, days * DAY + ms);
  const margin = shifting.reduce(
    (most, { entry, laterShift }) => Math.max(most, Math.abs(laterShift ?? 0) + reach(entry.length)),
    reach(series.length),
  );
  const bounded = Math.min(margin, LONGEST_DAYS * DAY) + 2 * DAY;
  return { from: span.start - bounded, to: span.end + (shifting.length > 0 ? bounded : 2 * DAY) };
}

/**
 * The occurrences of one event in and around a span. `series` is its main entry, and `edits` are those with
 * a RECURRENCE-ID. An invitation to single dates of someone else's series has only edits.
 */
export function occurrencesOf(
  sourceId: string,
  series: Entry | null,
  edits: readonly Entry[],
  span: Span,
  spend: Spend,
): SourceOccurrence[] {
  const clock = series ?? edits[0];
  if (!clock || series?.cancelled) return [];
  const changes = changesOf(clock, edits);
  const shifting = changes.filter(({ laterShift }) => laterShift !== null);
  const range = rangeAround(span, clock, shifting);
  const isExcluded = exclusionTest(clock, range, spend);
  const byKey = new Map<string, SourceOccurrence>();
  const put = (kind: SourceOccurrence['kind'], original: Wall, entry: Entry, timing: Timing): void => {
    const originalKey = keyAt(clock, original);
    if (entry.cancelled) byKey.delete(originalKey);
    else byKey.set(originalKey, { sourceId, kind, originalKey, timing, ...entry.details });
  };

  const starts = series ? originalStarts(series, range, spend) : new Map<Wall, null>();
  if (series) {
    const kind = series.rules.length + series.added.length + edits.length > 0 ? 'regular' : 'single';
    for (const [wall, length] of starts) {
      if (wall < range.from - (length ? LONGEST_DAYS * DAY : 0) || wall > range.to || isExcluded(wall))
        continue;
      spend(shifting.length);
      const change = shifting.filter(({ original }) => original <= wall).pop();
      const entry = change?.entry ?? series;
      const shifted = wall + (change?.laterShift ?? 0);
      put(kind, wall, entry, timingAt({ ...series, allDay: entry.allDay }, shifted, length ?? entry.length));
    }
  }
  const changed = new Set(changes.map(({ original }) => original));
  for (const { entry, original: stated } of changes) {
    const meant = stated < range.from || stated > range.to ? stated : startMeant(stated, starts, spend);
    const original = changed.has(meant) ? stated : meant;
    // Deleting a moved occurrence may leave its edit in the file; an edit made after the deletion stands.
    if (series && isExcluded(original) && entry.sequence <= series.sequence) continue;
    put('changed', original, entry, timingAt(entry, entry.start, entry.length));
  }
  return [...byKey.values()];
}
