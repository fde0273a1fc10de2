import { checklistFor, type ChecklistEntry } from '../checklists';
import type { DutyKind } from '../model';
import type { HouseholdView } from '../rows';
import { agendaOf, coverOf, occurrencesIn, type Cover, type Occurrence, type Trip } from '../schedule';
import { dateAt, shiftDate, spanOfDates, wallMinutesAt, type Instant, type LocalDate } from '../time';

const EVENING_FROM = 17 * 60;

interface Outing {
  occurrence: Occurrence;
  cover: Cover;
  /** It began before tomorrow, so only collecting is left. */
  overnight: boolean;
  /** The first duty that nobody has. */
  uncovered: DutyKind | null;
  /** Its checklist, when the viewer is the one who brings the child. */
  toPack: ChecklistEntry[];
}

export interface Tomorrow {
  date: LocalDate;
  firstTrip: Trip | null;
  /** The children's, in order of start. */
  outings: Outing[];
}

function isBroughtBy(memberId: string, { memberIds }: Occurrence, { take, stay }: Cover): boolean {
  return memberIds.includes(memberId) || (take.state === 'open' ? stay : take).memberId === memberId;
}

/** What an adult needs to know the night before. Null until the evening, and when nobody goes anywhere. */
export function tomorrowFrom(view: HouseholdView, memberId: string, now: Instant): Tomorrow | null {
  const { rows, zone } = view;
  if (!view.isPro || wallMinutesAt(zone, now) < EVENING_FROM) return null;
  const date = shiftDate(dateAt(zone, now), 1);
  const span = spanOfDates(zone, date);
  const firstTrip =
    agendaOf(view, memberId, span).trips.find(({ leg, start }) => leg === 'there' && start >= span.start) ??
    null;
  const outings = occurrencesIn(view, span)
    .filter(({ start, end }) => start >= span.start || end <= span.end)
    .flatMap((occurrence) => {
      const cover = coverOf(view, occurrence);
      if (!cover) return [];
      const overnight = occurrence.start < span.start;
      const uncovered = cover.missing.find((kind) => !overnight || kind === 'collect') ?? null;
      const isMine = !overnight && isBroughtBy(memberId, occurrence, cover);
      const toPack = isMine ? checklistFor(rows, occurrence.event.id, occurrence.occurrenceKey) : [];
      return { occurrence, cover, overnight, uncovered, toPack };
    });
  return firstTrip || outings.length > 0 ? { date, firstTrip, outings } : null;
}
