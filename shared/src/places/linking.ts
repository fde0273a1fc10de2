import { audienceOf, looksAfter, looksAfterEvent } from '../access';
import { changeOccurrence } from '../events';
import type { Row, RowEdit } from '../model';
import type { HouseholdRows } from '../rows';
import { stopLocation, type Item } from '../schedule';
import { canHoldAliases, placeEdit, tidyAliases, type Place } from './savedPlaces';

/** Whether `me` may change the event or task itself, and not only their own trip to it. */
export function mayChangeSource(rows: HouseholdRows, me: Row<'member'>, item: Item): boolean {
  if (item.redacted) return false;
  return item.kind === 'task'
    ? looksAfter(rows, me, item.task.memberId)
    : looksAfterEvent(rows, me, item.occurrence.event);
}

function isSeenByAll(rows: HouseholdRows, item: Item): boolean {
  return (
    (item.kind === 'task'
      ? audienceOf(rows, 'task', item.task)
      : audienceOf(rows, 'event', item.occurrence.event)) === null
  );
}

function ownLink(item: Item, placeId: string): RowEdit[] {
  if (item.kind === 'task') return [{ entity: 'task', id: item.task.id, fields: { placeId } }];
  const { event, location } = item.occurrence;
  return location === event.location
    ? [{ entity: 'event', id: event.id, fields: { placeId } }]
    : changeOccurrence(item.occurrence, { placeId });
}

/**
 * Makes an item's location mean a saved place, on every date. A location that the family can read becomes
 * one of the place's names; a private one never does, so only that event or task is linked. Empty if neither can be.
 */
export function linkToPlace(rows: HouseholdRows, me: Row<'member'>, item: Item, place: Place): RowEdit[] {
  const address = stopLocation(item.location);
  if (address === null) return [];
  const aliases = tidyAliases(place.name, [...place.aliases, address]);
  if (isSeenByAll(rows, item) && canHoldAliases(aliases)) return [placeEdit(place.id, { aliases })];
  return mayChangeSource(rows, me, item) ? ownLink(item, place.id) : [];
}
