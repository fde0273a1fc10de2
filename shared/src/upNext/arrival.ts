import { rowWithDefaults, type Row, type RowEdit, type RowFields } from '../model';
import type { HouseholdRows, HouseholdView } from '../rows';
import { agendaOf, widened, type Commitment, type Item } from '../schedule';
import { HOUR, MINUTE, type Instant, type Span } from '../time';

const ARRIVAL_REACH = 30 * MINUTE;
const SNOOZE = 5 * MINUTE;
/** What was said still holds when the item moves by up to this much. */
const CARRIES_OVER = HOUR;

/** What a member can say, on Up Next, in Item detail or to a nudge. */
export const REPLIES = ['here', 'notHere', 'leaving', 'snooze', 'onMyWay', 'skip'] as const;
export type Reply = (typeof REPLIES)[number];

/** What the member has said about this item at its present time; blank if nothing. */
export function arrivalOf(rows: HouseholdRows, item: Item): Row<'arrival'> {
  const said = rows.get('arrival', item.id);
  if (said && Math.abs(said.itemStart - item.start) <= CARRIES_OVER) return said;
  return rowWithDefaults('arrival', item.id, { ...item.ref, itemStart: item.start });
}

export function isOnTheWay({ leftAt, lateAckAt }: Row<'arrival'>): boolean {
  return leftAt !== null || lateAckAt !== null;
}

/** When "I'm Here" can be said. It outlasts a five-minute drop-off. */
export function arrivalWindow({ start, end }: Span): Span {
  return { start: start - ARRIVAL_REACH, end: Math.max(end, start + ARRIVAL_REACH) };
}

/** Two children dropped at one gate are one arrival. */
export function arrivalKeyOf({ id, stop, start }: Item): string {
  return stop === null ? id : `${start} ${stop.key}`;
}

/** Only a trip from home that goes by its place's minutes says anything about them. */
function timedPlace({ tripThere: trip }: Commitment): RowFields<'arrival'> {
  const place = trip?.leg === 'there' && trip.to?.ownMin === null ? trip.to.place : null;
  return trip && place ? { placeId: place.id, mode: trip.mode } : { placeId: null, mode: null };
}

function replyFields(commitment: Commitment, reply: Reply, now: Instant): RowFields<'arrival'> {
  const fields: Record<Reply, RowFields<'arrival'>> = {
    here: { arrivedAt: now },
    notHere: { arrivedAt: null },
    leaving: { leftAt: now, ...timedPlace(commitment) },
    snooze: { snoozedUntil: Math.max(now, commitment.leaveBy ?? now) + SNOOZE },
    onMyWay: { lateAckAt: now },
    skip: { skippedAt: now },
  };
  return fields[reply];
}

export function replyEdits(view: HouseholdView, item: Item, reply: Reply, now: Instant): RowEdit[] {
  return agendaOf(view, item.ref.memberId, widened(item, MINUTE))
    .commitments.filter((commitment) => arrivalKeyOf(commitment.item) === arrivalKeyOf(item))
    .map((commitment) => {
      const { id, ...said } = arrivalOf(view.rows, commitment.item);
      const fields = { ...said, itemStart: item.start, ...replyFields(commitment, reply, now) };
      return { entity: 'arrival', id, fields };
    });
}
