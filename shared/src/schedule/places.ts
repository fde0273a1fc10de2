import { TRAVEL_MIN, placePairIdOf, type Row, type TripMode } from '../model';
import type { HouseholdRows } from '../rows';
import { HIDDEN_HOME_KEY, nameKey, stopLocation } from './locations';
import type { Stop, TripRoute, Whereabouts } from './types';

type Place = Row<'place'>;

/** What a member has changed about the trip to one item. */
export interface TripWishes {
  minutes: number | null;
  mode: TripMode | null;
  route: TripRoute | null;
  leaveEarlyMin: number | null;
}

export const MINUTES_FIELD = {
  drive: 'driveMin',
  walk: 'walkMin',
  transit: 'transitMin',
  bike: 'bikeMin',
} as const;

/** A place's saved minutes from home, without the time to park. */
export function savedMinutes(place: Place, mode: TripMode = place.mode): number | null {
  return place[MINUTES_FIELD[mode]];
}

// Two devices can save one name offline, so the order of the rows must not decide between them.
function byUsefulness(a: Place, b: Place): number {
  return Number(savedMinutes(a) === null) - Number(savedMinutes(b) === null) || (a.id < b.id ? -1 : 1);
}

function placesByName(rows: HouseholdRows): Map<string, Place[]> {
  const places = [...rows.all('place')].sort(byUsefulness);
  const byName = new Map<string, Place[]>();
  const add = (name: string, place: Place): void => {
    const key = nameKey(name);
    byName.set(key, [...(byName.get(key) ?? []), place]);
  };
  for (const place of places) add(place.name, place);
  for (const place of places) for (const alias of place.aliases) add(alias, place);
  return byName;
}

function isKnownTo({ privateTo, sharedWith }: Place, memberId: string): boolean {
  return privateTo === null || privateTo === memberId || sharedWith.includes(memberId);
}

interface Address {
  text: string;
  key: string;
  places: readonly Place[];
}

/** Turns locations into stops. It remembers what it has read, so it lasts for one derivation. */
export class PlaceBook {
  private byName: Map<string, Place[]> | undefined;
  private readonly addresses = new Map<string, Address | null>();
  private longestPair: number | undefined;

  constructor(private readonly rows: HouseholdRows) {}

  private addressOf(location: string | null): Address | null {
    if (location === null) return null;
    let address = this.addresses.get(location);
    if (address === undefined) {
      const text = stopLocation(location);
      const key = nameKey(text ?? '');
      this.byName ??= placesByName(this.rows);
      const places = this.byName.get(nameKey(location)) ?? this.byName.get(key) ?? [];
      this.addresses.set(location, (address = text === null ? null : { text, key, places }));
    }
    return address;
  }

  isStop({ location, hiddenStop }: Whereabouts): boolean {
    return hiddenStop === null ? this.addressOf(location) !== null : hiddenStop.key !== HIDDEN_HOME_KEY;
  }

  /** With a member, a place that is private to someone else is passed over, as it is on their device. */
  placeOf(location: string | null, placeId: string | null, memberId?: string): Place | null {
    const address = this.addressOf(location);
    if (address === null) return null;
    const linked = placeId === null ? undefined : this.rows.get('place', placeId);
    for (const place of linked ? [linked, ...address.places] : address.places) {
      if (memberId === undefined || isKnownTo(place, memberId)) return place;
    }
    return null;
  }

  stopOf(where: Whereabouts, memberId: string, wishes: TripWishes | null): Stop | null {
    const { location, placeId, travelMin, hiddenStop } = where;
    if (!this.isStop(where)) return null;
    const address = this.addressOf(location);
    const place = this.placeOf(location, placeId, memberId);
    const mode = wishes?.mode ?? place?.mode ?? 'drive';
    const wishedMin = wishes?.minutes ?? null;
    const knownMin = travelMin ?? (place ? savedMinutes(place, mode) : hiddenStop?.minutes) ?? wishedMin;
    return {
      key: place ? place.id : address ? `at ${address.key}` : `hidden ${hiddenStop?.key}`,
      name: place?.name ?? address?.text ?? null,
      place,
      homeMin: knownMin ?? TRAVEL_MIN.guess,
      guess: knownMin === null,
      ownMin: wishedMin ?? travelMin,
      parkMin: place && mode === 'drive' ? place.parkMin : (hiddenStop?.parkMin ?? 0),
      mode,
      route: wishes?.route ?? 'auto',
    };
  }

  minutesBetween({ place: from }: Stop, { place: to }: Stop): number | null {
    return (from && to && this.rows.get('placePair', placePairIdOf(from.id, to.id)))?.minutes ?? null;
  }

  get longestPairMin(): number {
    return (this.longestPair ??= this.rows
      .all('placePair')
      .reduce((most, { minutes }) => Math.max(most, minutes), 0));
  }
}

/** The saved place that a location was linked to, or that has its name or alias. */
export function placeFor(
  rows: HouseholdRows,
  location: string | null,
  placeId: string | null = null,
): Place | null {
  return new PlaceBook(rows).placeOf(location, placeId);
}
