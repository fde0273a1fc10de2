import { EVERY_DATE, type Row } from '../model';
import { isChild, membersInOrder, withEdits, type HouseholdView } from '../rows';
import {
  agendaOf,
  clashOf,
  drainOf,
  dutySpan,
  newlyShort,
  widened,
  type DayDrain,
  type DutyItem,
  type Item,
} from '../schedule';
import { DAY, HOUR, dateAt, minutesIn, spanOfDates, type Instant } from '../time';
import { giveDuty, type DutyTarget } from './edits';

/** `title` is null when the item is private to someone else. */
export type Obstacle = { at: Instant } & (
  | { kind: 'busy'; title: string | null }
  | { kind: 'short'; title: string | null; shortMin: number; isAfter: boolean }
  | { kind: 'tooLate' }
);

export interface Candidate {
  member: Row<'member'>;
  /** Null when they are free, with the trips there and back. */
  obstacle: Obstacle | null;
  leaveBy: Instant | null;
  day: DayDrain;
  busyMin: number;
}

/** The longest trip that a duty can make short starts this far from it. */
const NEIGHBOURHOOD = 12 * HOUR;
/** With the neighbourhood, this reaches a series' other dates in the same week. */
const REST_OF_WEEK = 6 * DAY;

function readableTitle({ redacted, title }: Item): string | null {
  return redacted ? null : title;
}

function candidateOf(
  view: HouseholdView,
  target: DutyTarget,
  member: Row<'member'>,
  now: Instant,
): Candidate {
  const { occurrence, kind, everyDate } = target;
  const agendaWith = (choice: Parameters<typeof giveDuty>[2]): ReturnType<typeof agendaOf> => {
    const edits = giveDuty(view.rows, target, choice, { memberId: member.id, now });
    const { start, end } = widened(dutySpan(occurrence, kind), NEIGHBOURHOOD);
    const isSeries = everyDate && occurrence.occurrenceKey !== EVERY_DATE;
    const span = { start, end: end + (isSeries ? REST_OF_WEEK : 0) };
    return agendaOf({ ...view, rows: withEdits(view.rows, edits) }, member.id, span);
  };
  const without = agendaWith({ cover: 'nobody' });
  const { items, trips, commitments } = agendaWith({ cover: 'adult', memberId: member.id });
  const isThisDuty = (item: Item): item is DutyItem =>
    item.ref.sourceId === occurrence.event.id && item.ref.part === kind;

  const obstacles = items.filter(isThisDuty).flatMap((duty): Obstacle[] => {
    const other = clashOf(duty, items);
    return other ? [{ kind: 'busy', at: duty.start, title: readableTitle(other) }] : [];
  });
  for (const { squeeze, shortMin } of newlyShort(trips, without.trips)) {
    if (squeeze === null) continue;
    const isAfter = !isThisDuty(squeeze.after);
    const title = readableTitle(isAfter ? squeeze.after : squeeze.before);
    obstacles.push({ kind: 'short', at: squeeze.after.start, title, shortMin, isAfter });
  }
  const leaveBy =
    commitments.find(({ item }) => isThisDuty(item) && item.ref.occurrenceKey === occurrence.occurrenceKey)
      ?.leaveBy ?? null;
  const { start } = dutySpan(occurrence, kind);
  if (leaveBy !== null && leaveBy < now && now < start) obstacles.push({ kind: 'tooLate', at: start });

  const date = dateAt(view.zone, start);
  const busyMin = agendaOf(view, member.id, spanOfDates(view.zone, date))
    .commitments.map(minutesIn)
    .reduce((sum, minutes) => sum + minutes, 0);
  return { member, obstacle: obstacles[0] ?? null, leaveBy, day: drainOf(view, member.id, date), busyMin };
}

/** Every adult, tried in the duty: those who can come first, and of them the one with the lighter day. */
export function whoCan(view: HouseholdView, target: DutyTarget, now: Instant): Candidate[] {
  return membersInOrder(view.rows)
    .filter((member) => !isChild(member))
    .map((member) => candidateOf(view, target, member, now))
    .sort(
      (a, b) =>
        Number(a.obstacle !== null) - Number(b.obstacle !== null) ||
        Number(a.day.drained) - Number(b.day.drained) ||
        a.day.drain - b.day.drain ||
        a.busyMin - b.busyMin,
    );
}
