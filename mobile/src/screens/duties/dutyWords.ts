import { nameOf } from '@family-calendar/shared/access';
import { isUnseen, type Candidate, type DutyChoice, type Obstacle } from '@family-calendar/shared/duties';
import { EVERY_DATE, dutyHolder, dutyIdOf, type DutyKind } from '@family-calendar/shared/model';
import {
  coverOf,
  dutySpan,
  dutyTitle,
  type DutyCover,
  type Occurrence,
} from '@family-calendar/shared/schedule';
import { dateAt, type LocalDate } from '@family-calendar/shared/time';
import type { MyHousehold } from '../../hooks';
import { formatDay, formatDayTime, formatRelativeDay, formatTime } from '../../lib/format';

export const KIND_LABELS: Record<DutyKind, string> = { take: 'Take', collect: 'Collect', stay: 'Stay' };

/** "Take Kit to Swimming". */
export function titleOfDuty(view: MyHousehold, occurrence: Occurrence, kind: DutyKind): string {
  return dutyTitle(coverOf(view, occurrence)?.children ?? [], occurrence.title, kind);
}

/** "take Kit to Swimming". */
export function dutyInSentence(view: MyHousehold, occurrence: Occurrence, kind: DutyKind): string {
  return titleOfDuty(view, occurrence, kind).replace(KIND_LABELS[kind], kind);
}

/** The time that a parent has in mind: when it starts, or for collecting when it ends. */
export function whenOfDuty(
  view: MyHousehold,
  occurrence: Occurrence,
  kind: DutyKind,
  today: LocalDate,
): string {
  return formatDayTime(view.zone, kind === 'collect' ? occurrence.end : occurrence.start, today);
}

export function wordsOfChoice({ rows, me }: MyHousehold, choice: DutyChoice): string {
  if (choice.cover === 'helper') return choice.helperName;
  if (choice.cover !== 'adult') return choice.cover === 'alone' ? 'Goes alone' : 'Nobody yet';
  return choice.memberId === me.id ? 'You' : `Ask ${nameOf(rows, choice.memberId)}`;
}

/** Who has a duty, in a few words. */
export function wordsOfCover({ rows, me }: MyHousehold, { state, row, movedIntoClash }: DutyCover): string {
  if (row === null) return 'Nobody yet';
  const isMine = row.memberId === me.id;
  const who = isMine ? 'You' : nameOf(rows, row.memberId);
  switch (state) {
    case 'open':
      return row.state === 'declined' ? `${who} can’t` : 'Nobody yet';
    case 'helper':
      return row.helperName ?? 'A helper';
    case 'alone':
      return 'Goes alone';
    case 'agreed':
      return who;
    case 'asked':
      if (movedIntoClash) return `Moved, so ${isMine ? 'you are' : `${who} is`} asked again`;
      if (isMine) return `${nameOf(rows, row.askedBy)} asked you`;
      return `Asked ${who}, ${isUnseen(row) ? 'not seen yet' : 'seen'}`;
  }
}

/** For a date with an arrangement of its own: "This date only · usually Sam". */
export function wordsOfSwap({ rows, me }: MyHousehold, { event }: Occurrence, kind: DutyKind): string {
  const series = rows.get('duty', dutyIdOf(event.id, EVERY_DATE, kind));
  const holder = series?.state === 'agreed' ? dutyHolder(series) : null;
  if (holder === null) return 'This date only';
  return `This date only · usually ${holder === me.id ? 'you' : nameOf(rows, holder)}`;
}

function wordsOfObstacle(obstacle: Obstacle): string {
  if (obstacle.kind === 'tooLate') return 'Not enough time to get there from home';
  if (obstacle.kind === 'busy') return obstacle.title === null ? 'Busy then' : `Busy with ${obstacle.title}`;
  const { shortMin, isAfter, title } = obstacle;
  return `${shortMin} min short ${isAfter ? 'for' : 'after'} ${title ?? 'something else'}`;
}

/** Why an adult cannot, or how it fits their day. */
export function wordsOfFit({ zone }: MyHousehold, candidate: Candidate, today: LocalDate): string {
  const { obstacle, leaveBy, day } = candidate;
  if (obstacle) {
    const date = dateAt(zone, obstacle.at);
    return `${date === day.date ? '' : `${formatRelativeDay(date, today)}: `}${wordsOfObstacle(obstacle)}`;
  }
  const leaving = leaveBy === null ? '' : ` · leave ${formatTime(zone, leaveBy)}`;
  return `${day.drained ? 'Free, on a drained day' : 'Free'}${leaving}`;
}

/** For the share sheet. It holds nothing but the child's event. */
export function messageOfAsk(view: MyHousehold, occurrence: Occurrence, duty: DutyCover): string {
  const { zone } = view;
  const { kind, row } = duty;
  const day = formatDay(dateAt(zone, dutySpan(occurrence, kind).start), 'long');
  const time = formatTime(zone, kind === 'collect' ? occurrence.end : occurrence.start);
  const isSeries = occurrence.occurrenceKey !== EVERY_DATE && row?.occurrenceKey === EVERY_DATE;
  const when = isSeries ? `each time, from ${day}` : `on ${day}`;
  const where = occurrence.location ? ` It is at ${occurrence.location}.` : '';
  return `Could you ${dutyInSentence(view, occurrence, kind)} ${when} at ${time}?${where}`;
}
