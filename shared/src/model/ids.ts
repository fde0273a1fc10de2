import type { LocalDate } from '../time';
import type { DutyKind, ItemPart } from './values';

// These ids are built from what the row is about, so two devices that write it offline write one row.

/** Points at one item of a member's day: an event's occurrence, a duty at it, or a task block. */
export interface ItemRef {
  memberId: string;
  /** The id of the event or of the task block. */
  sourceId: string;
  occurrenceKey: string;
  part: ItemPart;
}

/** Also the id of the item's `arrival` row and of its `tripChoice` row. */
export function itemIdOf({ memberId, sourceId, occurrenceKey, part }: ItemRef): string {
  return `${sourceId}|${occurrenceKey}|${memberId}|${part}`;
}

export function occurrenceIdOf(eventId: string, occurrenceKey: string): string {
  return `${eventId}|${occurrenceKey}`;
}

export function dutyIdOf(eventId: string, occurrenceKey: string, kind: DutyKind): string {
  return `${eventId}|${occurrenceKey}|${kind}`;
}

export function dayPlanIdOf(memberId: string, date: LocalDate): string {
  return `${memberId}|${date}`;
}

export function muteIdOf(eventId: string, memberId: string): string {
  return `${eventId}|${memberId}`;
}

export function placePairIdOf(placeId: string, otherPlaceId: string): string {
  return placeId < otherPlaceId ? `${placeId}|${otherPlaceId}` : `${otherPlaceId}|${placeId}`;
}

export function checklistItemIdOf(eventId: string, position: number): string {
  return `${eventId}|${position}`;
}

export function tickIdOf(checklistItemId: string, occurrenceKey: string): string {
  return `${checklistItemId}|${occurrenceKey}`;
}
