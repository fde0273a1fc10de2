import { EVERY_DATE, type DutyKind } from '../model';
import type { HouseholdView } from '../rows';
import { coverOf, dutySpan, gapsIn, occurrencesIn, type Gap, type Item, type Occurrence } from '../schedule';
import { dateAt, spanOfDates, type Instant, type Span, type Zone } from '../time';
import { standsForSeries } from './edits';

const DAYS_AHEAD = 7;

/** One thing to decide, however many of the coming dates it comes up on. */
export interface Decision {
  id: string;
  /** Its first date. */
  gap: Gap;
  dateCount: number;
  isToday: boolean;
  /** The duty that could go to someone else. Null for a short trip that involves none. */
  duty: { occurrence: Occurrence; kind: DutyKind } | null;
  /** Whether a fix is best made for the whole series. */
  everyDate: boolean;
}

/** The rest of today and the next seven days. */
export function daysAhead(zone: Zone, now: Instant): Span {
  return { start: now, end: spanOfDates(zone, dateAt(zone, now), 1 + DAYS_AHEAD).end };
}

function dutyIn(gap: Gap): Decision['duty'] {
  if ('occurrence' in gap) return { occurrence: gap.occurrence, kind: gap.kind };
  const items = gap.kind === 'short' ? [gap.squeeze.after, gap.squeeze.before] : [gap.item];
  const item = items.find((one) => one.kind === 'duty');
  return item ? { occurrence: item.occurrence, kind: item.duty.kind } : null;
}

function seriesOf({ ref }: Item): string {
  return `${ref.sourceId}|${ref.part}`;
}

function causeOf(gap: Gap): string {
  if ('occurrence' in gap) return gap.occurrence.event.id;
  if (gap.kind === 'short') return `${seriesOf(gap.squeeze.before)}|${seriesOf(gap.squeeze.after)}`;
  return gap.kind === 'clash' ? `${seriesOf(gap.item)}|${seriesOf(gap.other)}` : seriesOf(gap.item);
}

export function decisionsAhead(view: HouseholdView, now: Instant): Decision[] {
  const tomorrow = spanOfDates(view.zone, dateAt(view.zone, now)).end;
  const gaps = gapsIn(view, daysAhead(view.zone, now));
  const asked = new Set(gaps.flatMap((gap) => (gap.kind === 'asked' ? gap.item.id : [])));
  const decisions = new Map<string, Decision>();
  for (const gap of gaps) {
    // Answering the ask settles its clash too.
    if (gap.kind === 'clash' && asked.has(gap.item.id)) continue;
    const duty = dutyIn(gap);
    const cover = duty && coverOf(view, duty.occurrence)?.[duty.kind];
    const isSeries = duty && cover ? standsForSeries(view.rows, duty.occurrence, cover) : false;
    const dates = duty && !isSeries ? duty.occurrence.occurrenceKey : EVERY_DATE;
    const id = [gap.kind, gap.memberId, causeOf(gap), dates].join('|');
    const first = decisions.get(id);
    // A clash or a short trip on one date calls for a swap, not for a new arrangement.
    const everyDate = isSeries && (first !== undefined || (gap.kind !== 'clash' && gap.kind !== 'short'));
    const entry = first ?? { id, gap, duty, isToday: gap.at < tomorrow, dateCount: 0 };
    decisions.set(id, { ...entry, dateCount: entry.dateCount + 1, everyDate });
  }
  return [...decisions.values()];
}

/** The next take or collect today that nobody has or has been asked to do. */
export function nextUncoveredToday(view: HouseholdView, now: Instant): Decision['duty'] {
  if (!view.isPro) return null;
  const today = spanOfDates(view.zone, dateAt(view.zone, now));
  const [next] = occurrencesIn(view, today)
    .flatMap((occurrence) =>
      (coverOf(view, occurrence)?.missing ?? []).map((kind) => ({
        occurrence,
        kind,
        span: dutySpan(occurrence, kind),
      })),
    )
    .filter(({ span }) => span.end > now && span.start < today.end)
    .sort((a, b) => a.span.start - b.span.start);
  return next ? { occurrence: next.occurrence, kind: next.kind } : null;
}
