import type { Span, Zone } from '../../time';
import { isInRange, type CalendarReading, type Pause, type SourceOccurrence } from '../source';
import { childrenNamed, readCalendars, textOf, type Component } from './components';
import { readEntry, type CalendarSetting, type Entry } from './entries';
import {
  CalendarFileError,
  FILE_LIMITS,
  expansionBudget,
  isBadEvent,
  refuseOversizeFile,
  type Spend,
} from './limits';
import { occurrencesOf } from './occurrences';
import { zoneFinder } from './zones';

export interface FileOptions {
  /** For times that name no zone. */
  zone: Zone;
  range: Span;
  /** Whose "declined" counts, besides the address that the calendar is named after. */
  email?: string;
  pause?: Pause;
}

export interface FileReading extends CalendarReading {
  /** The calendar's own name, or empty. */
  name: string;
  skipped: { title: string; cause: string }[];
  /** Zone names that nothing explains. Their times were read as if they named no zone. */
  unknownZones: string[];
}

interface EventInFile {
  component: Component;
  setting: CalendarSetting;
}

function settingOf(
  calendar: Component,
  options: FileOptions,
  spend: Spend,
  unknownZones: Set<string>,
): CalendarSetting {
  const lookUp = zoneFinder(calendar, options.range.end, spend);
  const findZone = (id: string): Zone | null => {
    const zone = lookUp(id);
    if (zone === null) unknownZones.add(id);
    return zone;
  };
  const ownZoneId = textOf(calendar, 'X-WR-TIMEZONE');
  return {
    findZone,
    ownZone: ownZoneId ? findZone(ownZoneId) : null,
    householdZone: options.zone,
    ownEmails: [options.email ?? '', textOf(calendar, 'X-WR-CALNAME')].map((email) => email.toLowerCase()),
    isCancellation: textOf(calendar, 'METHOD').toUpperCase() === 'CANCEL',
  };
}

function refuseTooManyOccurrences(count: number): void {
  if (count <= FILE_LIMITS.occurrences) return;
  throw new CalendarFileError(
    `This calendar has more than ${FILE_LIMITS.occurrences} events in the dates read.`,
  );
}

function occurrencesOfUid(
  uid: string,
  entries: readonly Entry[],
  { zone, range }: FileOptions,
  spend: Spend,
): SourceOccurrence[] {
  const edits = entries.filter(({ replaces }) => replaces !== null);
  const mains = entries.filter(({ replaces }) => replaces === null);
  const newest = mains.reduce((most, { sequence }) => Math.max(most, sequence), -Infinity);
  // Some exporters give different events one UID, so only those with the same start are taken as copies.
  const distinct = [
    ...new Map(
      mains.filter(({ sequence }) => sequence === newest).map((main) => [main.start, main]),
    ).values(),
  ];
  const series = distinct.find(({ rules }) => rules.length > 0) ?? distinct[0] ?? null;
  const idOf = (main: Entry | null): string => (main && distinct.length > 1 ? `${uid} ${main.start}` : uid);
  const found: SourceOccurrence[] = [];
  for (const main of [series, ...distinct.filter((other) => other !== series)]) {
    for (const occurrence of occurrencesOf(idOf(main), main, main === series ? edits : [], range, spend)) {
      if (isInRange(zone, occurrence.timing, range)) found.push(occurrence);
    }
    refuseTooManyOccurrences(found.length);
  }
  return found;
}

function uidOf(event: Component): string {
  return textOf(event, 'UID') || ['SUMMARY', 'DTSTART'].map((name) => event.lines.get(name)).join(' ');
}

/** The occurrences of an .ics text that overlap a range. Throws a CalendarFileError that names the cause. */
export async function readCalendarFile(text: string, options: FileOptions): Promise<FileReading> {
  const { range, pause = () => undefined } = options;
  refuseOversizeFile(text.length);
  const spend = expansionBudget();
  const unknownZones = new Set<string>();
  const calendars = await readCalendars(text, pause);
  const eventsByUid = new Map<string, EventInFile[]>();
  for (const calendar of calendars) {
    const setting = settingOf(calendar, options, spend, unknownZones);
    for (const component of childrenNamed(calendar, 'VEVENT')) {
      const uid = uidOf(component);
      if (!eventsByUid.get(uid)?.push({ component, setting })) eventsByUid.set(uid, [{ component, setting }]);
      await pause();
    }
  }

  const name = calendars
    .map((calendar) => textOf(calendar, 'X-WR-CALNAME') || textOf(calendar, 'NAME'))
    .find(Boolean);
  const reading: FileReading = {
    name: name ?? '',
    range,
    occurrences: [],
    unreadableIds: [],
    skipped: [],
    unknownZones: [],
  };
  for (const [uid, events] of eventsByUid) {
    const orSkip = <Result>(component: Component | undefined, read: () => Result[]): Result[] => {
      try {
        return read();
      } catch (error) {
        if (!isBadEvent(error)) throw error;
        reading.skipped.push({ title: component ? textOf(component, 'SUMMARY') : '', cause: error.message });
        reading.unreadableIds.push(uid);
        return [];
      }
    };
    const entries = events.flatMap(({ component, setting }) =>
      orSkip(component, () => [readEntry(component, setting)]),
    );
    for (const occurrence of orSkip(events[0]?.component, () =>
      occurrencesOfUid(uid, entries, options, spend),
    )) {
      reading.occurrences.push(occurrence);
    }
    refuseTooManyOccurrences(reading.occurrences.length);
    await pause();
  }
  return { ...reading, unknownZones: [...unknownZones] };
}
