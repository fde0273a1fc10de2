import { EVERY_DATE, dutyHolder, type Row } from '../model';
import { isChild } from '../rows';
import { looksAfterEvent, may } from './roles';
import {
  forbidden,
  isCarriedOver,
  nameOf,
  unless,
  unlessPro,
  type Denial,
  type Write,
  type WriteRule,
} from './write';

type Duty = Row<'duty'>;

/** What the server keeps in `undoKey` when `byId` replaces this cover. */
export function undoKeyOf(byId: string, { cover, memberId, state, askedBy, askedAt }: Duty): string {
  return [byId, cover, memberId, state, askedBy, askedAt].join(' ');
}

/** The cover that this row changes: its own, or else the series' that it stands in for. */
function coverBefore({ rows, before, after }: Write<'duty'>): Duty | undefined {
  if (before && !before.deleted) return before;
  return rows
    .under('duty', after.eventId)
    .find((duty) => duty.kind === after.kind && duty.occurrenceKey === EVERY_DATE);
}

function consentDenial(write: Write<'duty'>, earlier: Duty | undefined): Denial | null {
  const { me, rows, after } = write;
  if (isChild(rows.get('member', after.memberId ?? ''))) return forbidden('A duty goes to an adult.');
  if (after.memberId === me.id && after.state !== 'asked') return null;
  const isSameAdult = earlier?.cover === 'adult' && earlier.memberId === after.memberId;
  const keepsAsker = isSameAdult && after.askedBy === earlier.askedBy;
  if (!keepsAsker && after.askedBy !== null && after.askedBy !== me.id) {
    return forbidden('You can only ask in your own name.');
  }
  if (after.memberId === me.id || (keepsAsker && write.before?.state === after.state)) return null;
  return unless(
    after.state === 'asked' && may(me.role, 'askAnotherAdult'),
    `Only ${nameOf(rows, after.memberId)} can answer. You can ask them.`,
  );
}

export const dutyRule: WriteRule<'duty'> = (write) => {
  const { me, rows, before, after, fields } = write;
  const event = rows.get('event', after.eventId);
  if (event && looksAfterEvent(rows, me, event) && isCarriedOver(write)) return null;

  const marksSeen = fields.includes('seenAsk') && after.seenAsk !== null && after.seenAsk === after.askedAt;
  if (marksSeen && after.memberId !== me.id) return forbidden('Only the person asked can mark this as seen.');
  if (!fields.includes('cover') || before?.undoKey === undoKeyOf(me.id, after)) return null;

  const earlier = before?.deleted && before.memberId === after.memberId ? before : coverBefore(write);
  const denial = after.cover === 'adult' ? consentDenial(write, earlier) : null;
  // After a downgrade a duty can still be answered or given up, but not handed to anyone new.
  const holder = dutyHolder(after);
  const isNewHolder = holder !== null && holder !== (earlier?.memberId ?? earlier?.cover);
  return denial ?? (isNewHolder ? unlessPro(write, 'family') : null);
};
