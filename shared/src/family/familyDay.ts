import { looksAfter } from '../access';
import { isOutOfDate } from '../calendar';
import type { Row } from '../model';
import { isChild, membersInOrder, type HouseholdView } from '../rows';
import {
  agendasOf,
  coverOf,
  drainAmong,
  type Agenda,
  type Cover,
  type DayDrain,
  type Item,
} from '../schedule';
import {
  instantOn,
  spanOfDates,
  wallMinutesAt,
  type Instant,
  type LocalDate,
  type Span,
  type Zone,
} from '../time';

const USUAL_HOURS = { first: 7, last: 20 };

export interface MemberDay extends Pick<Agenda, 'items' | 'trips' | 'waits'> {
  member: Row<'member'>;
  drain: DayDrain;
  /** Who takes and collects, by the id of each of a child's outings. */
  covers: ReadonlyMap<string, Cover>;
  /** The one of their calendars that has gone longest without a sync, if that is long. */
  staleCalendar: Row<'calendar'> | null;
}

/** Done or not, every past block goes and no other says which it is, so that a miss cannot be told. */
function withoutOutcomes(
  { items, trips, waits }: Agenda,
  now: Instant,
): Pick<Agenda, 'items' | 'trips' | 'waits'> {
  const isShown = (item: Item): boolean => item.kind !== 'task' || item.end > now;
  return {
    items: items.filter(isShown).map((item) => (item.done ? { ...item, done: false } : item)),
    trips: trips.filter(({ item }) => isShown(item)),
    waits: waits.filter(({ next }) => isShown(next)),
  };
}

function coversAmong(view: HouseholdView, items: readonly Item[]): Map<string, Cover> {
  const covers = new Map<string, Cover>();
  for (const item of items) {
    const cover = item.kind === 'event' ? coverOf(view, item.occurrence) : null;
    if (cover) covers.set(item.id, cover);
  }
  return covers;
}

/** Everyone's date as `me` may see it: their own first, then the other adults', then the children's. */
export function familyDay(
  view: HouseholdView,
  me: Row<'member'>,
  date: LocalDate,
  now: Instant,
): MemberDay[] {
  const { rows, zone } = view;
  const span = spanOfDates(zone, date);
  const agendas = agendasOf(view, span);
  const stale = rows
    .all('calendar')
    .filter((calendar) => isOutOfDate(calendar, now))
    .sort((a, b) => (a.lastSyncAt ?? 0) - (b.lastSyncAt ?? 0));
  return [me, ...membersInOrder(rows).filter(({ id }) => id !== me.id)].flatMap((member) => {
    const agenda = agendas.get(member.id);
    if (!agenda) return [];
    const { items, trips, waits } = looksAfter(rows, me, member.id) ? agenda : withoutOutcomes(agenda, now);
    return {
      member,
      items,
      trips,
      waits,
      drain: drainAmong(view, member.id, { ...span, date }, agenda.items),
      covers: coversAmong(view, isChild(member) ? items : []),
      staleCalendar: stale.find(({ memberId }) => memberId === member.id) ?? null,
    };
  });
}

/** The usual waking hours, widened to whole hours that take in now and everyone's timed items and trips. */
export function hoursWorthShowing(
  zone: Zone,
  date: LocalDate,
  days: readonly MemberDay[],
  now: Instant,
): Span {
  const whole = spanOfDates(zone, date);
  const timed: Span[] = days.flatMap(({ items, trips }) => [
    ...items.filter(({ allDay }) => !allDay),
    ...trips,
  ]);
  let { first, last } = USUAL_HOURS;
  for (const at of [now, ...timed.flatMap(({ start, end }) => [start, end - 1])]) {
    if (at < whole.start || at >= whole.end) continue;
    const hour = Math.floor(wallMinutesAt(zone, at) / 60);
    first = Math.min(first, hour);
    last = Math.max(last, hour + 1);
  }
  // What runs over midnight needs room on this side of it.
  if (timed.some(({ start, end }) => start < whole.start && end < whole.end)) first = Math.max(0, first - 1);
  if (timed.some(({ start, end }) => start > whole.start && end > whole.end)) last = Math.min(24, last + 1);
  return { start: instantOn(zone, date, first * 60), end: instantOn(zone, date, last * 60) };
}
