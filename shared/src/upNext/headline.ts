import type { HouseholdRows, HouseholdView } from '../rows';
import { agendaOf, inItemOrder, jointTitle, type Commitment, type Item } from '../schedule';
import { DAY, MINUTE, type Instant } from '../time';

/** One headline or nudge stands for a whole school run, so it must leave no child out. */
export function namingEveryChild(
  rows: HouseholdRows,
  commitment: Commitment,
  items: readonly Item[],
): Commitment {
  const { item } = commitment;
  const title = jointTitle(rows, item, items);
  return title === item.title ? commitment : { ...commitment, item: { ...item, title } };
}

/** What Up Next can choose from during the minute that begins at `from`, in order of start. */
export function commitmentsAhead(view: HouseholdView, memberId: string, from: Instant): Commitment[] {
  const { commitments, items } = agendaOf(view, memberId, { start: from, end: from + DAY + MINUTE });
  return commitments
    .filter(({ item }) => !item.done)
    .map((commitment) => namingEveryChild(view.rows, commitment, items))
    .sort((a, b) => inItemOrder(a.item, b.item));
}

/** The current item until it is time to get ready for another, or else the next one within 24 hours. */
export function headlineAt(commitments: readonly Commitment[], now: Instant): Commitment | null {
  const coming = commitments.filter(({ item }) => item.start > now && item.start <= now + DAY);
  const current = commitments.filter(({ item }) => item.start <= now && now < item.leavesAt);
  const latestStart = current[current.length - 1]?.item.start;
  return (
    coming.find(({ getReadyAt }) => getReadyAt <= now) ??
    current.find(({ item }) => item.start === latestStart) ??
    coming[0] ??
    null
  );
}
