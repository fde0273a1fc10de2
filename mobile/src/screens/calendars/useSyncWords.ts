import { isOutOfDate, isPausedByPlan } from '@family-calendar/shared/calendar';
import type { Row } from '@family-calendar/shared/model';
import { dateAt } from '@family-calendar/shared/time';
import { useDeviceValue, useHousehold, useNow } from '../../hooks';
import { LAST_READS, lastSyncOf } from '../../lib/calendarImport/importReading';
import { isLinkedHere } from '../../lib/calendarImport/links';
import { formatDayTime } from '../../lib/format';
import { NEEDS_A_BUILD } from './choices';

const TROUBLES = {
  denied: 'Calendar access is off.',
  needsBuild: NEEDS_A_BUILD,
  missing: 'It is hidden or no longer on this phone. Its events are kept.',
  failed: 'It could not be updated just now. Its events are kept.',
};

/** When a calendar was last synced, and why it is not being synced if it is not. */
export function useSyncWords(calendar: Row<'calendar'>): { when: string; why: string | null } {
  const view = useHousehold();
  const now = useNow();
  const [reads] = useDeviceValue(LAST_READS);
  const read = isLinkedHere(view, calendar) ? reads[calendar.id] : undefined;
  const lastSyncAt = lastSyncOf(calendar, read);
  const why = isPausedByPlan(view, calendar)
    ? 'Without Pro only the oldest calendar is updated. Its events are kept.'
    : read?.trouble
      ? TROUBLES[read.trouble]
      : null;
  if (lastSyncAt === null) return { when: 'Not synced yet', why };
  const time = formatDayTime(view.zone, lastSyncAt, dateAt(view.zone, now)).replace(
    /^(To|Yester)day/,
    (day) => day.toLowerCase(),
  );
  return {
    when:
      why || isOutOfDate({ ...calendar, lastSyncAt }, now)
        ? `Not updated since ${time}`
        : `Last synced ${time}`,
    why,
  };
}
