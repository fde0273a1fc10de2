import type { HouseholdView } from '../rows';
import { HOUR, overlaps, type Instant, type Span } from '../time';
import { agendasOf, widened } from './agenda';
import { clashOf } from './clashes';
import { coverWith } from './cover';
import { PlaceBook } from './places';
import type { Agenda, DutyItem, Item, Occurrence, Squeeze, Trip } from './types';

/** Something that needs a decision. `memberId` is the child for a missing duty, and else the adult. */
export type Gap = { id: string; memberId: string; at: Instant } & (
  | { kind: 'take' | 'collect'; occurrence: Occurrence }
  | { kind: 'asked'; item: DutyItem }
  | { kind: 'clash'; item: DutyItem; other: Item }
  | { kind: 'short'; trip: Trip; squeeze: Squeeze }
);

/** Wide enough for the trip home from whatever a gap's item overlaps, and for the end of a stay. */
const GAP_CONTEXT = 12 * HOUR;

function isClashAlready({ before, after }: Squeeze, items: readonly Item[]): boolean {
  if (after.kind === 'duty' && clashOf(after, items) !== null) return true;
  return before.kind === 'duty' && overlaps(before, after) && clashOf(before, items) !== null;
}

function ownGaps(memberId: string, { items, trips }: Agenda): Gap[] {
  const gaps: Gap[] = [];
  for (const item of items) {
    if (item.kind !== 'duty') continue;
    const at = item.start;
    const other = clashOf(item, items);
    if (other) gaps.push({ id: `clash|${item.id}`, kind: 'clash', memberId, at, item, other });
    if (item.duty.state === 'asked') gaps.push({ id: `asked|${item.id}`, kind: 'asked', memberId, at, item });
  }
  for (const trip of trips) {
    const { squeeze, leg, item } = trip;
    if (squeeze === null || isClashAlready(squeeze, items)) continue;
    gaps.push({
      id: `short|${leg}|${item.id}`,
      kind: 'short',
      memberId,
      at: squeeze.after.start,
      trip,
      squeeze,
    });
  }
  return gaps;
}

function missingDuties(view: HouseholdView, places: PlaceBook, item: Item): Gap[] {
  const { memberId } = item.ref;
  if (item.kind !== 'event') return [];
  const { occurrence } = item;
  const cover = coverWith(view, places, occurrence);
  // Children who go together are one gap.
  if (cover?.children[0]?.id !== memberId) return [];
  return cover.missing.map((kind) => {
    const at = kind === 'take' ? item.start : item.end;
    return { id: `${kind}|${item.id}`, kind, memberId, at, occurrence };
  });
}

/** The household's gaps whose `at` lies in the span, in order. Duties and short trips are Pro. */
export function gapsIn(view: HouseholdView, span: Span): Gap[] {
  if (!view.isPro) return [];
  const places = new PlaceBook(view.rows);
  const gaps: Gap[] = [];
  agendasOf(view, widened(span, GAP_CONTEXT)).forEach((agenda, memberId) => {
    gaps.push(...ownGaps(memberId, agenda));
    for (const item of agenda.items) gaps.push(...missingDuties(view, places, item));
  });
  return gaps
    .filter(({ at }) => at >= span.start && at < span.end)
    .sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1));
}
