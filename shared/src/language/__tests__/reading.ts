import type { SlotLimit } from '../../model';
import { readWallTime, writeWallTime, zoneNamed } from '../../time';
import type { ReadingContext, TaskDraft } from '..';

/** By default 07:00 on Tuesday 2 March 2027 in London. */
export function contextAt(
  now = '2027-03-02T07:00',
  zoneName = 'Europe/London',
  country = 'GB',
): ReadingContext {
  const zone = zoneNamed(zoneName);
  return {
    now: readWallTime(zone, now),
    zone,
    country,
    members: [
      { id: 'sam', displayName: 'Sam Reed', label: 'Dad' },
      { id: 'mia', displayName: 'Mia', label: null },
      { id: 'will', displayName: 'Will', label: null },
    ],
    places: [
      { name: 'Riverside Pool', aliases: ['pool'] },
      { name: 'Tesco', aliases: [] },
    ],
    itemTitles: ['School run', 'Swimming lesson', 'Team meeting', 'Dentist'],
  };
}

const clock = (minutes: number) => `${Math.floor(minutes / 60)}${minutes % 60 ? `:${minutes % 60}` : ''}`;
const short = (text: string) => text.replace('2027-', '').replace('T00:00', '').replace('T', ' ');

function limitInBrief(limit: SlotLimit, { zone }: ReadingContext) {
  const wall = (instant: number) => short(writeWallTime(zone, instant));
  if (limit.kind === 'period') return `${wall(limit.from)}..${wall(limit.to)}`;
  if ('at' in limit) return `${limit.kind} ${wall(limit.at)}`;
  if ('start' in limit) return `${limit.kind} ${clock(limit.start)}-${clock(limit.end)}`;
  return `${limit.kind} ${'date' in limit ? short(limit.date) : 'title' in limit ? limit.title : limit.weekdays}`;
}

/** All that a draft says, on one line: `title; due 03-05; 20m; low; @place; #member; limits`. */
export function inBrief(draft: TaskDraft | undefined, context = contextAt()) {
  if (!draft) return 'no task';
  const { title, deadline, dueTime, dueImplied, estimateMin, energy, location, memberId } = draft;
  return [
    title,
    deadline && !dueImplied && `due ${short(deadline)}${dueTime === null ? '' : ` ${clock(dueTime)}`}`,
    estimateMin && `${estimateMin}m`,
    energy,
    location && `@${location}`,
    memberId && `#${memberId}`,
    ...draft.limits.map((limit) => limitInBrief(limit, context)),
    draft.problem && 'problem',
    draft.note && 'note',
  ]
    .filter(Boolean)
    .join('; ');
}
