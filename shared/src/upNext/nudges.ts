import { checklistFor } from '../checklists';
import { muteIdOf, type Row, type RowEdit } from '../model';
import { calendarOf, profileOf, type HouseholdRows, type HouseholdView } from '../rows';
import { agendaOf, type Commitment, type Item } from '../schedule';
import { DAY, HOUR, MINUTE, type Instant, type Span } from '../time';
import { arrivalKeyOf, arrivalOf, arrivalWindow, isOnTheWay } from './arrival';
import { leavingTimeOf } from './cue';
import { namingEveryChild } from './headline';

const LATE_AFTER = 5 * MINUTE;
/** How long an unanswered late alert is still worth showing. */
const LATE_STANDS = HOUR;
const PLANNED_AHEAD = 14 * DAY;

export type NudgeKind = 'getReady' | 'leave' | 'late';

export interface Nudge {
  /** The same on every device, and different once it or its item has moved. */
  id: string;
  kind: NudgeKind;
  at: Instant;
  /** From then on it is no longer true. */
  until: Instant;
  commitment: Commitment;
  /** What is still to pack. */
  unticked: string[];
}

export function lateMuteOf(rows: HouseholdRows, { occurrence, ref }: Item): 'calendar' | 'series' | null {
  if (occurrence === null) return null;
  if (calendarOf(rows, occurrence.event)?.muteLate) return 'calendar';
  return rows.get('mute', muteIdOf(ref.sourceId, ref.memberId)) ? 'series' : null;
}

export function muteSeriesEdit({ ref }: Item, isMuted: boolean): RowEdit {
  const fields = { eventId: ref.sourceId, memberId: ref.memberId, deleted: !isMuted };
  return { entity: 'mute', id: muteIdOf(ref.sourceId, ref.memberId), fields };
}

function untickedFor(rows: HouseholdRows, { occurrence, ref }: Item): string[] {
  if (occurrence === null || ref.part === 'collect') return [];
  return checklistFor(rows, ref.sourceId, ref.occurrenceKey).flatMap(({ text, done }) => (done ? [] : text));
}

/** `items` all begin at one place and time, and the commitment is the one that holds their trip. */
function nudgesFor(
  rows: HouseholdRows,
  profile: Row<'profile'>,
  commitment: Commitment,
  items: readonly Item[],
): Nudge[] {
  const { item, getReadyAt } = commitment;
  const said = arrivalOf(rows, item);
  if (said.arrivedAt !== null) return [];
  const nudges: Nudge[] = [];
  const add = (kind: NudgeKind, { start: at, end: until }: Span): void => {
    const unticked = kind === 'late' ? [] : [...new Set(items.flatMap((one) => untickedFor(rows, one)))];
    nudges.push({ id: `${kind}|${at}|${item.start}|${item.id}`, kind, at, until, commitment, unticked });
  };

  const lateAt = item.start + LATE_AFTER;
  const leaveAt = leavingTimeOf(commitment, said);
  if (!isOnTheWay(said)) {
    if (profile.nudgeGetReady && getReadyAt < commitment.start)
      add('getReady', { start: getReadyAt, end: commitment.start });
    if (profile.nudgeLeave && leaveAt !== null)
      add('leave', { start: leaveAt, end: Math.max(item.start, leaveAt) + LATE_AFTER });
  }
  // An answer given before the item was moved later was about the old time.
  const isAnswered = [said.lateAckAt, said.skippedAt].some((at) => at !== null && at >= item.start);
  if (profile.nudgeLate && !isAnswered && lateMuteOf(rows, item) === null)
    add('late', { start: lateAt, end: Math.min(arrivalWindow(item).end, lateAt + LATE_STANDS) });
  return nudges;
}

/** A member's nudges that are still true or are yet to come, soonest first. */
export function planNudges(view: HouseholdView, memberId: string, now: Instant): Nudge[] {
  const profile = profileOf(view.rows, memberId);
  const { commitments } = agendaOf(view, memberId, { start: now - LATE_STANDS, end: now + PLANNED_AHEAD });
  const arrivals = new Map<string, { first: Commitment; items: Item[] }>();
  for (const commitment of commitments) {
    const { item } = commitment;
    const { first = commitment, items = [] } = arrivals.get(arrivalKeyOf(item)) ?? {};
    if (!item.done) arrivals.set(arrivalKeyOf(item), { first, items: [...items, item] });
  }
  return [...arrivals.values()]
    .flatMap(({ first, items }) =>
      nudgesFor(view.rows, profile, namingEveryChild(view.rows, first, items), items),
    )
    .filter(({ until }) => until > now)
    .sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1));
}
