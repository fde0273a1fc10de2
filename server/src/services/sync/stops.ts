import type { EntityName, Row } from '@family-calendar/shared/model';
import { ownerIdOf, type HouseholdRows } from '@family-calendar/shared/rows';
import {
  HIDDEN_HOME_KEY,
  isHome,
  nameKey,
  savedMinutes,
  stopLocation,
  type PlaceBook,
} from '@family-calendar/shared/schedule';
import type { AnyRow, FieldValues } from '@family-calendar/shared/sync';
import { sealOf } from './seals';

/** Where a row says that its item takes place. */
interface Whereabouts {
  ownerId: string;
  location: string | null;
  placeId: string | null;
  travelMin: number | null;
  isLive: boolean;
}

/** Null for a date that follows its series. */
function whereOnDate(rows: HouseholdRows, date: Row<'occurrence'>): Whereabouts | null {
  const event = rows.get('event', date.eventId);
  const isElsewhere = date.location !== null && date.location !== event?.location;
  if (!event || (!isElsewhere && date.placeId === null)) return null;
  const { location, travelMin } = isElsewhere ? date : event;
  return {
    ownerId: ownerIdOf(rows, event),
    location,
    placeId: date.placeId,
    travelMin: date.travelMin ?? travelMin,
    isLive: !date.deleted && !event.deleted,
  };
}

export function whereaboutsOf(rows: HouseholdRows, entity: EntityName, row: AnyRow): Whereabouts | null {
  if (entity === 'occurrence') return whereOnDate(rows, row as Row<'occurrence'>);
  if (entity !== 'event' && entity !== 'task') return null;
  const { memberId, location, placeId, travelMin, deleted } = row as Row<'event' | 'task'>;
  const ownerId = entity === 'event' ? ownerIdOf(rows, row as Row<'event'>) : memberId;
  return { ownerId, location, placeId, travelMin, isLive: !deleted };
}

function keyOfAddress(address: string): string {
  return `name ${nameKey(address)}`;
}

/** By this key the feed finds the items at a place. */
export function stopKeyOf(rows: HouseholdRows, { location, placeId, isLive }: Whereabouts): string | null {
  const address = isLive ? stopLocation(location) : null;
  if (address === null) return null;
  const isLinked = placeId !== null && rows.get('place', placeId)?.deleted === false;
  return isLinked ? `id ${placeId}` : keyOfAddress(address);
}

export function stopKeysOfPlace({ id, name, aliases }: Row<'place'>): string[] {
  return [`id ${id}`, ...[name, ...aliases].map((text) => keyOfAddress(stopLocation(text) ?? text))];
}

/** The fields that let others draw the trips of an item whose location they may not read. */
export function hiddenStopFields(places: PlaceBook, secret: string, where: Whereabouts): FieldValues {
  const { ownerId, location, placeId, travelMin } = where;
  if (isHome(location)) return { hiddenStop: { key: HIDDEN_HOME_KEY, minutes: 0 } };
  const address = stopLocation(location);
  if (address === null) return { location: '' };
  const place = places.placeOf(location, placeId, ownerId);
  const key = sealOf(secret, `stop ${ownerId} ${place?.id ?? nameKey(address)}`);
  const parking = place?.mode === 'drive' && place.parkMin > 0 ? { parkMin: place.parkMin } : {};
  return { travelMin, hiddenStop: { key, minutes: place && savedMinutes(place), ...parking } };
}
