import { nameOf } from '@family-calendar/shared/access';
import type { Decision } from '@family-calendar/shared/duties';
import { coverOf, type Gap } from '@family-calendar/shared/schedule';
import type { LocalDate } from '@family-calendar/shared/time';
import type { MyHousehold } from '../../hooks';
import { formatDayTime } from '../../lib/format';
import { titleOfDuty, whenOfDuty, wordsOfCover } from './dutyWords';

/** What is the matter, in a few words. */
export function wordsOfGap(view: MyHousehold, gap: Gap): string {
  const who = gap.memberId === view.me.id ? 'You have' : `${nameOf(view.rows, gap.memberId)} has`;
  if (gap.kind === 'clash') return `${who} ${gap.other.redacted ? 'something else' : gap.other.title} then`;
  if (gap.kind === 'short') return `Trip is ${gap.trip.shortMin} min short`;
  const duty =
    gap.kind === 'asked'
      ? coverOf(view, gap.item.occurrence)?.[gap.item.duty.kind]
      : coverOf(view, gap.occurrence)?.[gap.kind];
  return duty ? wordsOfCover(view, duty) : '';
}

export function titleOfGap(view: MyHousehold, gap: Gap): string {
  if ('occurrence' in gap) return titleOfDuty(view, gap.occurrence, gap.kind);
  return gap.kind === 'short' ? gap.squeeze.after.title : gap.item.title;
}

/** "Today, 16:00", and whether it comes up again. */
export function whenOfDecision(view: MyHousehold, decision: Decision, today: LocalDate): string {
  const { gap, duty, dateCount, everyDate } = decision;
  const when =
    duty && gap.kind !== 'short'
      ? whenOfDuty(view, duty.occurrence, duty.kind, today)
      : formatDayTime(view.zone, gap.at, today);
  return dateCount > 1 || everyDate ? `${when}, repeats` : when;
}
