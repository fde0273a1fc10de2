import { itemIdOf, type ItemRef } from '../model';
import { profileOf, type HouseholdView } from '../rows';
import { HOUR, MINUTE, type Span } from '../time';
import { withMovedDutiesAsked } from './clashes';
import { bufferedCommitments } from './commitments';
import { ItemReader } from './items';
import { fallsIn, occurrenceOf } from './occurrences';
import { travelAmong } from './trips';
import type { Agenda, Commitment, Item } from './types';

/** Nothing further from a span than this can change what is in it: two longest trips, a wait and buffers. */
const CONTEXT_REACH = 21 * HOUR;

export function widened({ start, end }: Span, by: number): Span {
  return { start: start - by, end: end + by };
}

function agendaFrom(
  { view, places }: ItemReader,
  memberId: string,
  around: readonly Item[],
  span: Span,
): Agenda {
  const items = view.isPro ? withMovedDutiesAsked(view.zone, around) : around;
  const { trips, waits } = travelAmong(items, places, view.isPro);
  const buffer = profileOf(view.rows, memberId).bufferMin * MINUTE;
  const { commitments, buffers, noBreather } = bufferedCommitments(items, trips, buffer);
  const isInSpan = (part: Span): boolean => fallsIn(part, span);
  return {
    items: items.filter(isInSpan),
    trips: trips.filter(isInSpan),
    waits: waits.filter(isInSpan),
    commitments: commitments.filter(
      (one) => isInSpan(one) || isInSpan({ start: one.getReadyAt, end: one.end }),
    ),
    buffers: buffers.filter(isInSpan),
    noBreather: noBreather.filter((at) => at >= span.start && at < span.end),
  };
}

export function agendaOf(view: HouseholdView, memberId: string, span: Span): Agenda {
  const reader = new ItemReader(view);
  return agendaFrom(reader, memberId, reader.itemsOf(memberId, widened(span, CONTEXT_REACH)), span);
}

/** Every member's agenda by their id, reading the rows once. */
export function agendasOf(view: HouseholdView, span: Span): Map<string, Agenda> {
  const reader = new ItemReader(view);
  const memberIds = view.rows.all('member').map(({ id }) => id);
  const agendas = new Map<string, Agenda>();
  reader.itemsIn(memberIds.sort(), widened(span, CONTEXT_REACH)).forEach((items, memberId) => {
    agendas.set(memberId, agendaFrom(reader, memberId, items, span));
  });
  return agendas;
}

/** Null when it was deleted, or is no longer that member's. */
export function itemOf(view: HouseholdView, ref: ItemRef): Item | null {
  const span = view.rows.get('block', ref.sourceId) ?? occurrenceOf(view, ref.sourceId, ref.occurrenceKey);
  if (!span) return null;
  const id = itemIdOf(ref);
  const around = new ItemReader(view).itemsOf(ref.memberId, widened(span, HOUR));
  return (
    (view.isPro ? withMovedDutiesAsked(view.zone, around) : around).find((item) => item.id === id) ?? null
  );
}

/** The item with its trips and its get-ready, leave-by and home-by times; null if it takes no clock time. */
export function commitmentOf(view: HouseholdView, item: Item): Commitment | null {
  const { commitments } = agendaOf(view, item.ref.memberId, widened(item, MINUTE));
  return commitments.find((commitment) => commitment.item.id === item.id) ?? null;
}
