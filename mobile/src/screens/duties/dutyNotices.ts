import { nameOf } from '@family-calendar/shared/access';
import {
  asksOf,
  declinesFor,
  nextUncoveredToday,
  takenOverFrom,
  type OpenDuty,
} from '@family-calendar/shared/duties';
import { dutyIdOf, type DutyKind, type Row } from '@family-calendar/shared/model';
import type { Occurrence } from '@family-calendar/shared/schedule';
import { dateAt, type Instant } from '@family-calendar/shared/time';
import type { MyHousehold } from '../../hooks';
import { dutyInSentence, titleOfDuty, whenOfDuty } from './dutyWords';

export interface DutyNotice {
  about: 'ask' | 'uncovered' | 'decline' | 'takenOver';
  message: string;
  occurrence: Occurrence;
  kind: DutyKind;
  /** Null for what nobody has. */
  row: Row<'duty'> | null;
  /** Null for a notice that stays until it is settled. */
  dismissalKey: string | null;
}

function keyOf({ occurrence, kind }: Pick<DutyNotice, 'occurrence' | 'kind'>): string {
  return dutyIdOf(occurrence.event.id, occurrence.occurrenceKey, kind);
}

/** What Today has to tell an adult about duties, the most pressing first. */
export function dutyNoticesFor(view: MyHousehold, now: Instant): DutyNotice[] {
  const { rows, me } = view;
  const today = dateAt(view.zone, now);
  const sentence = (opening: string, occurrence: Occurrence, kind: DutyKind, ending = ''): string =>
    `${opening} ${dutyInSentence(view, occurrence, kind)}${ending} · ${whenOfDuty(view, occurrence, kind, today)}`;

  function noticeOf(about: Exclude<DutyNotice['about'], 'uncovered'>, duty: OpenDuty): DutyNotice {
    const { row, occurrence } = duty;
    const { kind } = row;
    const holder = nameOf(rows, row.memberId);
    const messages = {
      ask:
        row.state === 'agreed'
          ? `${titleOfDuty(view, occurrence, kind)} has moved, and clashes · ${whenOfDuty(view, occurrence, kind, today)}`
          : sentence(`${nameOf(rows, row.askedBy)} asks you to`, occurrence, kind),
      decline: sentence(`${holder} can’t`, occurrence, kind),
      takenOver: sentence(`${holder} will`, occurrence, kind, ' instead of you'),
    };
    const dismissalKey = about === 'ask' ? null : `${row.id} ${row.askedAt}`;
    return { about, message: messages[about], occurrence, kind, row, dismissalKey };
  }

  const asks = asksOf(view, me.id, now).map((duty) => noticeOf('ask', duty));
  const declines = declinesFor(view, me.id, now).map((duty) => noticeOf('decline', duty));
  const takenOver = takenOverFrom(view, me.id, now).map((duty) => noticeOf('takenOver', duty));
  const gap = nextUncoveredToday(view, now);
  if (!gap) return [...asks, ...declines, ...takenOver];

  const gapKey = keyOf(gap);
  // A decline says the same, and why.
  const uncovered = declines.find((decline) => keyOf(decline) === gapKey) ?? {
    ...gap,
    about: 'uncovered',
    message: sentence('Nobody yet to', gap.occurrence, gap.kind),
    row: null,
    dismissalKey: gapKey,
  };
  return [...asks, uncovered, ...declines.filter((decline) => decline !== uncovered), ...takenOver];
}
