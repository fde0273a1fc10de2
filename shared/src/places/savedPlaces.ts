import { looksAfter, looksAfterEvent } from '../access';
import {
  ENTITIES,
  deletionOf,
  placePairIdOf,
  tripMode,
  type Row,
  type RowEdit,
  type RowFields,
  type TripMode,
} from '../model';
import { ALL_TIME, type HouseholdRows } from '../rows';
import { MINUTES_FIELD, nameKey, savedMinutes } from '../schedule';

export type Place = Row<'place'>;

export function placeEdit(id: string, fields: RowFields<'place'>): RowEdit {
  return { entity: 'place', id, fields };
}

/** With null for the minutes the question was skipped, and the place remembers that. */
export function newPlace(
  id: string,
  name: string,
  minutes: number | null,
  mode: TripMode = 'drive',
): RowEdit {
  return placeEdit(id, { name, mode, [MINUTES_FIELD[mode]]: minutes });
}

/** Keeps a whole trip's minutes. The place holds them without its time to park. */
export function rememberMinutes(place: Place, mode: TripMode, minutes: number): RowEdit {
  return placeEdit(place.id, { [MINUTES_FIELD[mode]]: withoutParking(place, mode, minutes) });
}

export function parkingMin(place: Place, mode: TripMode): number {
  return mode === 'drive' ? place.parkMin : 0;
}

export function withoutParking(place: Place, mode: TripMode, minutes: number): number {
  return Math.max(0, minutes - parkingMin(place, mode));
}

export function placesInOrder(rows: HouseholdRows): Place[] {
  return [...rows.all('place')].sort((a, b) => (nameKey(a.name) < nameKey(b.name) ? -1 : 1));
}

export function minutesBetween(rows: HouseholdRows, placeId: string, otherPlaceId: string): number | null {
  return rows.get('placePair', placePairIdOf(placeId, otherPlaceId))?.minutes ?? null;
}

/** Null forgets the figure. */
export function pairEdits(
  rows: HouseholdRows,
  placeId: string,
  otherPlaceId: string,
  minutes: number | null,
): RowEdit[] {
  const id = placePairIdOf(placeId, otherPlaceId);
  const held = rows.get('placePair', id);
  if (minutes === null) return held ? [deletionOf('placePair', id)] : [];
  return [
    {
      entity: 'placePair',
      id,
      fields: held ? { minutes } : { placeId, otherPlaceId, minutes, deleted: false },
    },
  ];
}

/** The names without blanks, repeats or the place's own. */
export function tidyAliases(name: string, aliases: readonly string[]): string[] {
  const keys = aliases.map(nameKey);
  return aliases
    .filter(
      (alias, index) =>
        ![nameKey(name), ''].includes(nameKey(alias)) && keys.indexOf(nameKey(alias)) === index,
    )
    .map((alias) => alias.trim());
}

export function canHoldAliases(aliases: readonly string[]): boolean {
  return ENTITIES.place.fields.aliases.safeParse(aliases).success;
}

/** Its items keep their locations, and their trips become guesses. */
export function removePlace(rows: HouseholdRows, { id }: Place): RowEdit[] {
  return [
    ...rows.all('place').flatMap((other) => pairEdits(rows, id, other.id, null)),
    placeEdit(id, { deleted: true }),
  ];
}

/** Merging a private place with any other would show its name to people who do not know it. */
export function mergeTargets(rows: HouseholdRows, place: Place): Place[] {
  const knowers = ({ privateTo, sharedWith }: Place): string => [privateTo, ...sharedWith].sort().join();
  return placesInOrder(rows).filter(
    (other) =>
      other.id !== place.id &&
      knowers(other) === knowers(place) &&
      canHoldAliases(mergedAliases(place, other)),
  );
}

function mergedAliases(duplicate: Place, kept: Place): string[] {
  return tidyAliases(kept.name, [...kept.aliases, duplicate.name, ...duplicate.aliases]);
}

function relinks(rows: HouseholdRows, me: Row<'member'>, fromId: string, placeId: string): RowEdit[] {
  const isLinked = (row: { placeId: string | null }): boolean => row.placeId === fromId;
  const mayEdit = (event: Row<'event'> | undefined): boolean =>
    event !== undefined && looksAfterEvent(rows, me, event);
  const linked = {
    event: rows.near('event', ALL_TIME).filter((row) => isLinked(row) && mayEdit(row)),
    occurrence: rows
      .near('occurrence', ALL_TIME)
      .filter((row) => isLinked(row) && mayEdit(rows.get('event', row.eventId))),
    task: rows.all('task').filter((row) => isLinked(row) && looksAfter(rows, me, row.memberId)),
  };
  return (['event', 'occurrence', 'task'] as const).flatMap((entity) =>
    linked[entity].map(({ id }): RowEdit => ({ entity, id, fields: { placeId } })),
  );
}

/** The kept place takes the duplicate's names, and its figures where it has none of its own. */
export function mergePlaces(
  rows: HouseholdRows,
  me: Row<'member'>,
  duplicate: Place,
  kept: Place,
): RowEdit[] {
  const minutes = tripMode.options.map((mode) => [
    MINUTES_FIELD[mode],
    savedMinutes(kept, mode) ?? savedMinutes(duplicate, mode),
  ]);
  const pairs = rows.all('place').flatMap(({ id }) => {
    const isKnown = id === kept.id || minutesBetween(rows, kept.id, id) !== null;
    return isKnown ? [] : pairEdits(rows, kept.id, id, minutesBetween(rows, duplicate.id, id));
  });
  return [
    placeEdit(kept.id, {
      ...Object.fromEntries(minutes),
      aliases: mergedAliases(duplicate, kept),
      mode: savedMinutes(kept) === null && savedMinutes(duplicate) !== null ? duplicate.mode : kept.mode,
      parkMin: kept.parkMin || duplicate.parkMin,
      savedByHand: kept.savedByHand || duplicate.savedByHand,
    }),
    ...pairs,
    ...relinks(rows, me, duplicate.id, kept.id),
    ...removePlace(rows, duplicate),
  ];
}
