import type { Rule } from '../../repeat';
import { DAY, type Zone } from '../../time';
import type { SourceOccurrence } from '../source';
import { propertiesOf, textOf, type Component, type Property } from './components';
import { BadEventError } from './limits';
import {
  UTC,
  dayOfWall,
  instantOfWall,
  readLength,
  readMoment,
  wallAt,
  type Length,
  type Moment,
  type Wall,
} from './moments';
import { readExportedRule } from './ruleTimes';

/** What one VCALENDAR says about all of its events. */
export interface CalendarSetting {
  findZone(id: string): Zone | null;
  /** X-WR-TIMEZONE: the zone of floating times, in which UTC series keep their wall time. */
  ownZone: Zone | null;
  householdZone: Zone;
  ownEmails: string[];
  isCancellation: boolean;
}

/** One VEVENT. An all-day one is reckoned in UTC, where every day is as long. */
export interface Entry {
  details: Pick<SourceOccurrence, 'title' | 'location' | 'shownAs' | 'isPrivate'>;
  sequence: number;
  cancelled: boolean;
  allDay: boolean;
  zone: Zone;
  start: Wall;
  length: Length;
  rules: Rule[];
  excludingRules: Rule[];
  added: { moment: Moment; length: Length | null }[];
  excluded: Moment[];
  /** RECURRENCE-ID. */
  replaces: { moment: Moment; andLater: boolean } | null;
}

function shownAs(event: Component, ownEmails: string[]): SourceOccurrence['shownAs'] {
  const marks = ['TRANSP', 'X-MICROSOFT-CDO-BUSYSTATUS'].map((name) => textOf(event, name).toUpperCase());
  const anyDeclined = event.lines.get('ATTENDEE')?.some((line) => /DECLINED/i.test(line));
  const declined =
    anyDeclined &&
    propertiesOf(event, 'ATTENDEE').some(
      ({ value, parameters }) =>
        parameters.partstat?.toUpperCase() === 'DECLINED' &&
        ownEmails.includes(value.toLowerCase().replace('mailto:', '')),
    );
  if (declined || marks.includes('TRANSPARENT') || marks.includes('FREE')) return 'free';
  return marks.some(Boolean) ? 'busy' : 'unmarked';
}

function lengthBetween(start: Moment, end: Moment, zone: Zone): Length {
  if (start.isDate) return { days: Math.ceil((end.wall - start.wall) / DAY), ms: 0 };
  return {
    days: 0,
    ms: instantOfWall(end.zone ?? zone, end.wall) - instantOfWall(start.zone ?? zone, start.wall),
  };
}

export function readEntry(event: Component, setting: CalendarSetting): Entry {
  const zoneOf = ({ parameters: { tzid } }: Property): Zone | null =>
    tzid ? setting.findZone(tzid.trim()) : null;
  const moment = (property: Property): Moment => readMoment(property.value, zoneOf(property));
  const listed = (name: string): Property[] =>
    propertiesOf(event, name).flatMap((list) =>
      list.value
        .split(',')
        .filter(Boolean)
        .map((value) => ({ ...list, value })),
    );
  const rules = (name: string): Rule[] =>
    propertiesOf(event, name).map(({ value }) => readExportedRule(value));

  const [replaced] = propertiesOf(event, 'RECURRENCE-ID');
  const startProperty = propertiesOf(event, 'DTSTART')[0] ?? replaced;
  if (!startProperty) throw new BadEventError('It has no start.');
  const start = moment(startProperty);
  // Outlook writes some all-day events as times from midnight.
  start.isDate ||=
    start.wall === dayOfWall(start.wall) * DAY && /true/i.test(textOf(event, 'X-MICROSOFT-CDO-ALLDAYEVENT'));
  const statedZone = start.zone === UTC && setting.ownZone && event.lines.has('RRULE') ? null : start.zone;
  const zone = start.isDate ? UTC : (statedZone ?? setting.ownZone ?? setting.householdZone);

  const [end] = propertiesOf(event, 'DTEND');
  const duration = textOf(event, 'DURATION');
  return {
    details: {
      title: textOf(event, 'SUMMARY'),
      location: textOf(event, 'LOCATION'),
      shownAs: shownAs(event, setting.ownEmails),
      isPrivate: /private|confidential/i.test(textOf(event, 'CLASS')),
    },
    sequence: Number(textOf(event, 'SEQUENCE')) || 0,
    cancelled: setting.isCancellation || /^cancell?ed$/i.test(textOf(event, 'STATUS')),
    allDay: start.isDate,
    zone,
    start: start.zone === UTC ? wallAt(zone, start.wall) : start.wall,
    length: end ? lengthBetween(start, moment(end), zone) : readLength(duration || 'PT0S'),
    rules: rules('RRULE'),
    excludingRules: rules('EXRULE'),
    added: listed('RDATE').map((period) => {
      const [from = '', to] = period.value.split('/');
      const first = moment({ ...period, value: from });
      if (to === undefined) return { moment: first, length: null };
      return {
        moment: first,
        length: /^[+-]?P/i.test(to)
          ? readLength(to)
          : lengthBetween(first, moment({ ...period, value: to }), zone),
      };
    }),
    excluded: listed('EXDATE').map(moment),
    replaces: replaced
      ? { moment: moment(replaced), andLater: /future/i.test(replaced.parameters.range ?? '') }
      : null,
  };
}
