import { presenceAt, type MemberDay, type Presence } from '@family-calendar/shared/family';
import type { DutyKind, Row } from '@family-calendar/shared/model';
import type { HouseholdRows, HouseholdView } from '@family-calendar/shared/rows';
import {
  jointTitle,
  stopLocation,
  type Cover,
  type DutyCover,
  type Item,
} from '@family-calendar/shared/schedule';
import { dateAt, type Instant, type Zone } from '@family-calendar/shared/time';
import { formatDayInSentence, formatTime, formatTimeRange } from '../../lib/format';
import { ROLE_WORDS } from '../household/roleWords';

type Viewer = HouseholdView & { me: { id: string } };

const DOING: Record<DutyKind, string> = { take: 'taking', collect: 'collecting', stay: 'staying' };

export function labelOrRole({ label, role }: Row<'member'>): string {
  return label || ROLE_WORDS[role].name;
}

/** The helper or adult who has a duty, or has been asked. */
export function holderName(rows: HouseholdRows, { state, memberId, row }: DutyCover): string | null {
  if (state === 'helper') return row?.helperName ?? null;
  return memberId === null ? null : (rows.get('member', memberId)?.displayName ?? null);
}

function wordsOfDuty({ rows, me }: Viewer, duty: DutyCover): string {
  const { kind, state, memberId } = duty;
  if (state === 'open') return `Nobody ${DOING[kind]} yet`;
  if (state === 'alone') return kind === 'collect' ? 'Comes home alone' : 'Goes alone';
  const isMe = memberId === me.id;
  const name = isMe ? 'You' : holderName(rows, duty);
  if (state === 'asked') return `${name} ${isMe ? 'are' : 'is'} asked to ${kind}`;
  return `${name} ${kind}${isMe ? '' : 's'}`;
}

/** The duty that sees to one end of an outing; null when an adult is there anyway. */
export function dutyAtEnd(cover: Cover, end: 'take' | 'collect'): DutyCover | null {
  if (cover[end].state !== 'open' || cover.missing.includes(end)) return cover[end];
  return cover.stay.state === 'open' ? null : cover.stay;
}

/** "Sam takes · Nobody collecting yet". */
export function wordsOfOuting(view: Viewer, cover: Cover): string {
  if (cover.missing.length === 2) return 'Nobody taking or collecting yet';
  const duties = [...new Set([dutyAtEnd(cover, 'take'), dutyAtEnd(cover, 'collect')])];
  return duties.map((duty) => (duty ? wordsOfDuty(view, duty) : 'With an adult')).join(' · ');
}

/** A duty goes by its event's title where room is short. */
export function shortTitle({ occurrence, title }: Item): string {
  return occurrence?.title ?? title;
}

/** An address is known by its first line. */
function shortPlace(name: string | null | undefined): string | undefined {
  return name?.split(/[,\n]/)[0]?.trim() || undefined;
}

function whereabouts(rows: HouseholdRows, day: MemberDay, item: Item): string {
  if (item.kind === 'duty' || item.atHome) return jointTitle(rows, item, day.items);
  const place = shortPlace(item.stop ? item.stop.name : stopLocation(item.location));
  return place ? `At ${place}` : item.title;
}

function wordsOfDoing({ rows, zone }: Viewer, day: MemberDay, doing: Presence['doing']): string {
  const today = day.drain.date;
  const until = (at: Instant): string => {
    const date = dateAt(zone, at - 1);
    return `until ${date > today ? `${formatDayInSentence(date, today)} ` : ''}${formatTime(zone, at)}`;
  };
  switch (doing.kind) {
    case 'item':
      return doing.item.allDay
        ? `${doing.item.title}, all day`
        : `${whereabouts(rows, day, doing.item)} ${until(doing.item.leavesAt)}`;
    case 'trip': {
      const place = shortPlace(doing.trip.to?.name);
      const goal = doing.trip.leg === 'home' ? ' home' : place ? ` to ${place}` : '';
      return `On the way${goal} ${until(doing.trip.end)}`;
    }
    case 'wait':
      return `Out ${until(doing.wait.end)}`;
    case 'free':
      return doing.until === null ? 'Free for the rest of the day' : `Free ${until(doing.until)}`;
  }
}

function lineOf(notes: readonly (string | false | null | undefined)[]): string | null {
  return notes.filter(Boolean).join(' · ') || null;
}

interface Headline {
  first: string;
  second: string | null;
}

/** Today: where they are, and what is next. Another day: what it holds. */
export function headlineOf(view: Viewer, day: MemberDay, now: Instant): Headline {
  const { rows, zone } = view;
  const timeAndTitle = (item: Item): string =>
    `${formatTime(zone, item.start)} ${jointTitle(rows, item, day.items)}`;
  if (day.items.length === 0) return { first: 'Nothing planned', second: null };
  if (day.drain.date !== dateAt(zone, now)) {
    const timed = day.items.filter(({ allDay }) => !allDay);
    const [opening] = timed;
    if (!opening) return { first: 'Nothing at a set time', second: null };
    const later = [...new Set(timed.map((item) => jointTitle(rows, item, day.items)))].slice(1);
    const cover = day.covers.get(opening.id);
    const isCarriedOver = dateAt(zone, opening.start) < day.drain.date;
    const notes = [cover && wordsOfOuting(view, cover), later.length > 0 && `Then ${later.join(', ')}`];
    return { first: isCarriedOver ? opening.title : timeAndTitle(opening), second: lineOf(notes) };
  }
  const { doing, next } = presenceAt(day, now);
  const cover = doing.kind === 'item' ? day.covers.get(doing.item.id) : undefined;
  const collect = cover && dutyAtEnd(cover, 'collect');
  const notes = [collect && wordsOfDuty(view, collect), next && `Next: ${timeAndTitle(next)}`];
  return { first: wordsOfDoing(view, day, doing), second: lineOf(notes) };
}

export function wordsOfStaleness(zone: Zone, { lastSyncAt }: Row<'calendar'>, now: Instant): string {
  if (lastSyncAt === null) return 'A calendar has not synced yet';
  return `Calendars last synced ${formatDayInSentence(dateAt(zone, lastSyncAt), dateAt(zone, now))}`;
}

/** What is said of an item besides its title and time. */
export function notesOn(view: Viewer, { covers, trips }: MemberDay, item: Item): string[] {
  const cover = covers.get(item.id);
  const legs = trips
    .filter((trip) => trip.item.id === item.id)
    .map(({ leg, start, end, shortMin }) => {
      const time =
        leg === 'home' ? `Home by ${formatTime(view.zone, end)}` : `Leave ${formatTime(view.zone, start)}`;
      return shortMin > 0 ? `${time}, ${shortMin} min short` : time;
    });
  return [
    item.location !== item.title && item.location,
    item.kind === 'task' && (item.done ? 'Done' : 'Task'),
    item.duty?.state === 'asked' && 'Asked, not agreed yet',
    item.occurrence?.context && 'Context only',
    cover && wordsOfOuting(view, cover),
    ...legs,
  ].filter((note) => typeof note === 'string');
}

export function whenOf(zone: Zone, item: Item): string {
  return item.allDay ? 'All day' : formatTimeRange(zone, item);
}

export function spokenInFamily(view: Viewer, day: MemberDay, item: Item): string {
  return [item.title, whenOf(view.zone, item), ...notesOn(view, day, item)].join(', ');
}
