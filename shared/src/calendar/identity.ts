import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { occurrenceIdOf, type Row, type Timing } from '../model';
import type { HouseholdRows } from '../rows';
import { DAY, dayAt, type Instant, type Zone } from '../time';
import { startKeyOf, type SourceOccurrence } from './source';

// Duties, ticks and arrivals hang on an event's id and an occurrence's key, so both must outlast changes at the source.

/** A hash, since a source id can be long and can hold a title. */
export function sourceKeyOf(calendarId: string, sourceId: string): string {
  return bytesToHex(sha256(`${calendarId} ${sourceId}`).subarray(0, 12));
}

/** What an event is known by when its source id changes, as on a new phone or in a new export. */
export function likenessOf(title: string, timing: Timing): string {
  return `${startKeyOf(timing)} ${title}`;
}

/** iOS can give an occurrence that was edited by itself an id of its own. This finds the series that lost it. */
export function seriesThatLost(
  { kind, originalKey }: SourceOccurrence,
  seriesIds: Iterable<[eventId: string, occurrences: readonly SourceOccurrence[]]>,
  rows: HouseholdRows,
): string | undefined {
  if (kind !== 'changed' || originalKey === null) return undefined;
  for (const [eventId, occurrences] of seriesIds) {
    const hadIt = rows.get('occurrence', occurrenceIdOf(eventId, originalKey)) !== undefined;
    if (hadIt && occurrences.every((other) => other.originalKey !== originalKey)) return eventId;
  }
  return undefined;
}

export function roughStart({ start, startDate }: Timing): Instant {
  return start ?? Date.parse(startDate ?? '');
}

/**
 * A series' occurrences by key. One that has no row takes over a row that would otherwise go: that of the same
 * day when the whole series changed its time, or the nearest when Android does not say which occurrence moved.
 */
export function keyedOccurrences(
  zone: Zone,
  occurrences: readonly SourceOccurrence[],
  rowsInRange: readonly Row<'occurrence'>[],
  hasRow: (key: string) => boolean,
): Map<string, SourceOccurrence> {
  const keyed = new Map<string, SourceOccurrence>();
  const unplaced = new Set<SourceOccurrence>();
  for (const occurrence of occurrences) {
    if (occurrence.originalKey !== null && hasRow(occurrence.originalKey))
      keyed.set(occurrence.originalKey, occurrence);
    else unplaced.add(occurrence);
  }

  const spare = rowsInRange.filter((row) => !keyed.has(row.occurrenceKey));
  const dayOf = (timing: Timing): number =>
    timing.start === null ? roughStart(timing) / DAY : dayAt(zone, timing.start);
  const spareByDay = new Map<number, Row<'occurrence'>[]>();
  for (const row of spare) spareByDay.set(dayOf(row), [...(spareByDay.get(dayOf(row)) ?? []), row]);
  const pairs = [...unplaced].flatMap((occurrence) =>
    (occurrence.originalKey === null ? spare : (spareByDay.get(dayOf(occurrence.timing)) ?? [])).map(
      (row) => ({
        occurrence,
        key: row.occurrenceKey,
        distance: Math.abs(roughStart(row) - roughStart(occurrence.timing)),
      }),
    ),
  );
  for (const { occurrence, key } of pairs.sort((a, b) => a.distance - b.distance)) {
    if (!keyed.has(key) && unplaced.delete(occurrence)) keyed.set(key, occurrence);
  }

  const known = [...unplaced].filter(({ originalKey }) => originalKey !== null);
  for (const occurrence of [...known, ...[...unplaced].filter(({ originalKey }) => originalKey === null)]) {
    let key = occurrence.originalKey ?? startKeyOf(occurrence.timing);
    for (let nudge = 1; keyed.has(key); nudge++) key = String(roughStart(occurrence.timing) + nudge);
    keyed.set(key, occurrence);
  }
  return keyed;
}
