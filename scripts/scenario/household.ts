import {
  EVERY_DATE,
  defaultsOf,
  dutyIdOf,
  dutyKind,
  onDates,
  placePairIdOf,
  rowWithDefaults,
  timed,
  timingProblem,
  type Row,
} from '@family-calendar/shared/model';
import { repeatProblem } from '@family-calendar/shared/repeat';
import { indexedRows, viewOf, type HouseholdView } from '@family-calendar/shared/rows';
import { nameKey } from '@family-calendar/shared/schedule';
import { instantOn, readWallTime, zoneNamed, type Instant, type Zone } from '@family-calendar/shared/time';
import type { Scenario } from './format';

const ROLES: Record<string, Row<'member'>['role']> = {
  me: 'organiser',
  partner: 'adult',
  child: 'child',
  child2: 'child',
};

const isDate = (text: string): boolean => !text.includes('T');

export function readInstant(zone: Zone, text: string): Instant {
  return isDate(text) ? instantOn(zone, text, 0) : readWallTime(zone, text);
}

function memberIdsOf({ members }: Scenario): string[] {
  return [...new Set([...Object.keys(ROLES), ...Object.keys(members)])];
}

export function knownMember(scenario: Scenario, id: string): string {
  if (!memberIdsOf(scenario).includes(id)) throw new Error(`There is no member "${id}".`);
  return id;
}

function memberRow(id: string, createdAt: number): Row<'member'> {
  const role = ROLES[id] ?? 'adult';
  const userId = role === 'child' ? null : id;
  return rowWithDefaults('member', id, { displayName: id, colour: '#1976D2', role, userId, createdAt });
}

function profileRow([id, { window, peak, low, bufferMin, drainThreshold }]: [
  string,
  Scenario['members'][string],
]): Row<'profile'> {
  const usual = defaultsOf('profile');
  return rowWithDefaults('profile', id, {
    ...(window && { windows: Array.from({ length: 7 }, () => window) }),
    ...(peak && { peakStart: peak.start, peakEnd: peak.end }),
    ...(low && { lowStart: low.start, lowEnd: low.end }),
    bufferMin: bufferMin ?? usual.bufferMin,
    drainThreshold: drainThreshold ?? usual.drainThreshold,
  });
}

/** A route may name a place that has no minutes from home. */
function placeRows({ places, routes }: Scenario): Row<'place'>[] {
  const named = [
    ...routes.flatMap(([from, to]): [string, null][] => [
      [from, null],
      [to, null],
    ]),
    ...Object.entries(places),
  ];
  const rows = named.map(([name, driveMin]) => rowWithDefaults('place', nameKey(name), { name, driveMin }));
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}

function pairRow([from, to, minutes]: Scenario['routes'][number]): Row<'placePair'> {
  const [placeId, otherPlaceId] = [nameKey(from), nameKey(to)];
  return rowWithDefaults('placePair', placePairIdOf(placeId, otherPlaceId), {
    placeId,
    otherPlaceId,
    minutes,
  });
}

const eventIdAt = (index: number): string => `event-${String(index + 1).padStart(5, '0')}`;

function eventRows(scenario: Scenario, zone: Zone): Row<'event'>[] {
  return scenario.events.map(
    ({ start, end, member, drain, context, busy, location, travelMin, repeat }, index) => {
      const timing =
        isDate(start) && isDate(end)
          ? onDates(start, end)
          : timed({ start: readInstant(zone, start), end: readInstant(zone, end) });
      const problem = timingProblem(timing)?.message ?? (repeat ? repeatProblem(repeat) : null);
      if (problem) throw new Error(`Event ${index + 1}: ${problem}`);
      return rowWithDefaults('event', eventIdAt(index), {
        ...timing,
        memberId: knownMember(scenario, member),
        title: `Event ${index + 1}`,
        drainScore: drain,
        context,
        busy,
        location: location ?? null,
        travelMin: travelMin ?? null,
        repeat: repeat || null,
      });
    },
  );
}

function dutyRows(scenario: Scenario): Row<'duty'>[] {
  return scenario.events.flatMap((event, index) =>
    dutyKind.options.flatMap((kind) => {
      const [eventId, adult] = [eventIdAt(index), event[kind]];
      if (!adult) return [];
      const memberId = knownMember(scenario, adult);
      const fields = { eventId, occurrenceKey: EVERY_DATE, kind, cover: 'adult', memberId } as const;
      return [rowWithDefaults('duty', dutyIdOf(eventId, EVERY_DATE, kind), fields)];
    }),
  );
}

/** The scenario as the rows that the app would hold, for a household on Pro. */
export function householdOf(scenario: Scenario): { view: HouseholdView; now: Instant } {
  const { zone: timeZone, country } = scenario;
  const zone = zoneNamed(timeZone);
  const now = readWallTime(zone, scenario.now);
  const rows = indexedRows({
    household: [
      rowWithDefaults('household', 'household', { name: 'Scenario', timeZone, country, createdAt: now }),
    ],
    entitlement: [rowWithDefaults('entitlement', 'me', { isPro: true })],
    member: memberIdsOf(scenario).map(memberRow),
    profile: Object.entries(scenario.members).map(profileRow),
    place: placeRows(scenario),
    placePair: scenario.routes.map(pairRow),
    event: eventRows(scenario, zone),
    duty: dutyRows(scenario),
  });
  return { view: viewOf(rows, now), now };
}
