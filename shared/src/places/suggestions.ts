import type { HouseholdRows } from '../rows';
import { PlaceBook, nameKey, stopLocation } from '../schedule';
import { DAY, type Instant } from '../time';
import { placesInOrder } from './savedPlaces';

const RECENT = 30 * DAY;
const MOST_SUGGESTED = 8;

export interface KnownLocation {
  name: string;
  isSaved: boolean;
  /** Its name and aliases, as they are matched. */
  keys: string[];
}

/** Saved places and the locations of recent items, the one used nearest to now first. */
export function knownLocations(rows: HouseholdRows, now: Instant): KnownLocation[] {
  const events = rows.near('event', { start: now - RECENT, end: now + RECENT });
  const uses = [
    ...events.map(({ location, start, repeat, listsOccurrences }) => ({
      location,
      distance: repeat !== null || listsOccurrences ? 7 * DAY : Math.abs((start ?? now - RECENT) - now),
    })),
    ...rows.all('task').map(({ location, createdAt }) => ({ location, distance: Math.abs(createdAt - now) })),
  ].filter(({ location, distance }) => location && distance <= RECENT);
  const inOrderOfUse = new Set(uses.sort((a, b) => a.distance - b.distance).map(({ location }) => location));

  const book = new PlaceBook(rows);
  const known = new Map<string, KnownLocation>();
  for (const location of [...inOrderOfUse, ...placesInOrder(rows).map(({ name }) => name)]) {
    const place = book.placeOf(location, null);
    const name = place?.name ?? stopLocation(location);
    if (name === null || known.has(nameKey(name))) continue;
    known.set(nameKey(name), {
      name,
      isSaved: place !== null,
      keys: [name, ...(place?.aliases ?? [])].map(nameKey),
    });
  }
  return [...known.values()];
}

/** Saved places come before recent locations. What is already typed in full is not offered. */
export function suggestLocations(known: readonly KnownLocation[], typed: string): KnownLocation[] {
  const wanted = nameKey(typed);
  return known
    .filter(({ keys }) => !keys.includes(wanted) && keys.some((key) => key.includes(wanted)))
    .sort((a, b) => Number(b.isSaved) - Number(a.isSaved))
    .slice(0, MOST_SUGGESTED);
}
