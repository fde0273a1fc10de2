import type { RowEdit } from '../model';
import { ruleEndingBefore, seriesStartOf } from '../repeat';
import type { Occurrence } from '../schedule';
import type { Zone } from '../time';
import type { Scope } from './changes';
import { dateEdit } from './oneDate';

/** Rows that hang on the event stay, so that undoing brings its duties and ticks back too. */
export function removeEvent(zone: Zone, occurrence: Occurrence, scope: Scope): RowEdit[] {
  const { event, occurrenceKey } = occurrence;
  if (event.repeat !== null && scope === 'this') return [dateEdit(occurrence, { cancelled: true })];
  const repeat =
    event.repeat !== null &&
    scope === 'later' &&
    ruleEndingBefore(event.repeat, seriesStartOf(zone, event), occurrenceKey);
  return [{ entity: 'event', id: event.id, fields: repeat ? { repeat } : { deleted: true } }];
}
