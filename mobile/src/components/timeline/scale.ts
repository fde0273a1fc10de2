import {
  HOUR,
  MINUTES_PER_DAY,
  QUARTER_HOUR,
  instantOn,
  spanOfDates,
  wallMinutesAt,
  type Instant,
  type LocalDate,
  type Span,
  type WallMinutes,
  type Zone,
} from '@family-calendar/shared/time';

/** Maps a span of time onto a column. Times outside the span land on its ends. */
export interface TimeScale {
  span: Span;
  height: number;
  topOf: (instant: Instant) => number;
  instantAt: (top: number) => Instant;
}

export interface HourMark {
  top: number;
  minutes: WallMinutes;
}

/** True to elapsed time, so the day of a clock change is 23 or 25 hours tall. */
export function elapsedScale(span: Span, hourHeight: number): TimeScale {
  const topOf = (instant: Instant): number =>
    ((Math.min(Math.max(instant, span.start), span.end) - span.start) / HOUR) * hourHeight;
  return { span, height: topOf(span.end), topOf, instantAt: (top) => span.start + (top / hourHeight) * HOUR };
}

/** True to the wall clock, so that days side by side share one set of hour labels. */
export function wallScale(zone: Zone, date: LocalDate, hourHeight: number): TimeScale {
  const span = spanOfDates(zone, date);
  const minutesAt = (instant: Instant): WallMinutes => {
    if (instant >= span.end) return MINUTES_PER_DAY;
    return instant <= span.start ? 0 : wallMinutesAt(zone, instant);
  };
  return {
    span,
    height: 24 * hourHeight,
    topOf: (instant) => (minutesAt(instant) / 60) * hourHeight,
    instantAt: (top) => instantOn(zone, date, Math.round((top / hourHeight) * 60)),
  };
}

/** Every zone in use is a whole number of quarter hours from UTC. */
export function toQuarterHour(instant: Instant, round = Math.round): Instant {
  return round(instant / QUARTER_HOUR) * QUARTER_HOUR;
}

/** Where the wall clock strikes each hour. */
export function hourMarksOf(zone: Zone, { span, topOf }: TimeScale): HourMark[] {
  const marks: HourMark[] = [];
  for (let at = toQuarterHour(span.start, Math.ceil); at < span.end; at += QUARTER_HOUR) {
    const minutes = wallMinutesAt(zone, at);
    if (minutes % 60 === 0) marks.push({ top: topOf(at), minutes });
  }
  return marks;
}
