import { isChild, type HouseholdView } from '@family-calendar/shared/rows';
import { type Item, type Trip } from '@family-calendar/shared/schedule';
import { MEMBER_COLOURS } from '@family-calendar/shared/model';
import type { Zone } from '@family-calendar/shared/time';
import { formatTime, formatTimeRange } from '../../lib/format';
import type { IconName } from '../Icon';
import type { PlainStyle } from '../primitives/props';
import type { Piece } from './dayLayout';

/** A duty wears its child's colour, and everything else its member's. */
export function colourOfItem({ rows }: HouseholdView, item: Item): string {
  const attendees = item.kind === 'duty' ? item.occurrence.memberIds.map((id) => rows.get('member', id)) : [];
  const member = attendees.find(isChild) ?? rows.get('member', item.ref.memberId);
  return member?.colour ?? MEMBER_COLOURS[0].hex;
}

export function iconOfItem(item: Item): IconName | null {
  if (item.kind === 'task') return item.done ? 'checkmark-circle' : 'ellipse-outline';
  if (item.kind === 'duty') return item.duty.state === 'asked' ? 'help-circle' : 'people';
  return null;
}

/** What the block's icon or outline means, in a word. */
export function stateOfItem(item: Item): string | null {
  if (item.kind === 'task') return item.done ? 'done' : 'task';
  if (item.kind === 'duty') return item.duty.state === 'asked' ? 'asked of you' : null;
  return item.occurrence.context ? 'context only' : null;
}

export function spokenItem(zone: Zone, item: Item, title = item.title): string {
  const when = item.allDay ? 'all day' : formatTimeRange(zone, item);
  return [title, when, item.location, stateOfItem(item)].filter(Boolean).join(', ');
}

/** The time comes before the place, which is what a narrow band cuts off. */
export function wordsOfTrip(zone: Zone, { start, leg, to, shortMin }: Trip): string {
  const destination = leg === 'home' ? 'home' : to?.name;
  const leaving = [`leave ${formatTime(zone, start)}`, destination].filter(Boolean).join(' for ');
  return [shortMin > 0 && `${shortMin} min short`, 'Listening time', leaving].filter(Boolean).join(' · ');
}

export function boxOf({ top, height, left, width }: Piece): PlainStyle {
  return { top, height, left: `${left * 100}%`, width: `${width * 100}%` };
}
