import { findIana } from 'windows-iana';
import { DAY, clockLength, isKnownZone, zoneNamed, type Instant, type Zone } from '../../time';
import { childrenNamed, propertiesOf, textOf, type Component } from './components';
import { BadEventError, isBadEvent, type Spend } from './limits';
import { readMoment, type Wall } from './moments';
import { readExportedRule, ruleTimes } from './ruleTimes';

function readOffset(text: string): number {
  const [, sign, hours, minutes, seconds] = /^([+-]?)(\d\d?):?(\d\d)?:?(\d\d)?$/.exec(text) ?? [];
  if (hours === undefined) throw new BadEventError(`Its time zone has the offset "${text.slice(0, 20)}".`);
  return (sign === '-' ? -1 : 1) * clockLength(hours, minutes, seconds);
}

function fixedZone(name: string, offset: number): Zone {
  return { name, offsetAt: () => offset };
}

interface ClockChange {
  at: Instant;
  before: number;
  after: number;
}

function changesOf(observance: Component, horizon: Wall, spend: Spend): ClockChange[] {
  const after = readOffset(textOf(observance, 'TZOFFSETTO'));
  const before = observance.lines.has('TZOFFSETFROM')
    ? readOffset(textOf(observance, 'TZOFFSETFROM'))
    : after;
  const first = readMoment(textOf(observance, 'DTSTART'), null).wall;
  const listed = propertiesOf(observance, 'RDATE').flatMap(({ value }) => value.split(','));
  const repeated = propertiesOf(observance, 'RRULE').flatMap(({ value }) =>
    ruleTimes(readExportedRule(value), first, fixedZone('', before), { from: 0, to: horizon }, spend),
  );
  const walls = [first, ...listed.map((text) => readMoment(text, null).wall), ...repeated];
  return walls.map((wall) => ({ at: wall - before, before, after }));
}

/** A zone from the file's own VTIMEZONE. */
function definedZone(name: string, definition: Component, horizon: Wall, spend: Spend): Zone {
  const latestFirst = definition.children
    .flatMap((part) => changesOf(part, horizon, spend))
    .sort((a, b) => b.at - a.at);
  const earliest = latestFirst[latestFirst.length - 1]?.before ?? 0;
  return {
    name,
    offsetAt(instant) {
      const index = latestFirst.findIndex(({ at }) => at <= instant);
      spend(Math.ceil((index < 0 ? latestFirst.length : index) / 100));
      return latestFirst[index]?.after ?? earliest;
    },
  };
}

const REGIONS = ['Europe', 'America', 'Asia', 'Australia', 'Africa', 'Pacific', 'Atlantic'];

/** "/mozilla.org/20050126_1/Europe/Berlin", a Windows name, or "(UTC+01:00) Amsterdam, Berlin". */
function likelyNames(id: string): string[] {
  const path = id.split('/');
  const cities = /^\((?:UTC|GMT)[^)]*\)(.*)/.exec(id)?.[1]?.split(',', 8) ?? [];
  return [
    // Intl takes "BST" for Bangladesh and "IST" for India, so few abbreviations are trusted.
    ...(/^([A-Z]{3}|[+-].*)$/i.test(id) && !/^(UTC|GMT|[CEW]ET)$/i.test(id) ? [] : [id]),
    ...(path.length > 2 ? [path.slice(-3).join('/'), path.slice(-2).join('/')] : []),
    ...(findIana(id, '001') ?? []),
    ...cities.flatMap((city) => REGIONS.map((region) => `${region}/${city.trim().replaceAll(' ', '_')}`)),
  ];
}

const STEPS_TO_LOOK_UP_A_ZONE = 10_000;

/** Finds the zone that a TZID means in one VCALENDAR, or null when nothing says. */
export function zoneFinder(calendar: Component, until: Instant, spend: Spend): (id: string) => Zone | null {
  const definitions = new Map(
    childrenNamed(calendar, 'VTIMEZONE').map((zone) => [textOf(zone, 'TZID'), zone]),
  );
  const found = new Map<string, Zone | null>();

  function lookUp(id: string): Zone | null {
    // Files often define only this year's clock changes, so a proper name outranks its definition.
    if (id.includes('/') && isKnownZone(id)) return zoneNamed(id);
    const definition = definitions.get(id);
    try {
      if (definition?.children.length) return definedZone(id, definition, until + 366 * DAY, spend);
    } catch (error) {
      // A damaged definition leaves the name to go by.
      if (!isBadEvent(error)) throw error;
    }
    const offset = /^(?:UTC|GMT)([+-]\d\d?(?::?\d\d)?)$/i.exec(id)?.[1];
    if (offset) return fixedZone(id, readOffset(offset));
    const name = likelyNames(id).find(isKnownZone);
    if (name === undefined) spend(STEPS_TO_LOOK_UP_A_ZONE);
    return name === undefined ? null : zoneNamed(name);
  }

  return (id) => {
    if (!found.has(id)) found.set(id, lookUp(id));
    return found.get(id) ?? null;
  };
}
