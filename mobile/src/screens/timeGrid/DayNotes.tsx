import type { DayDrain } from '@family-calendar/shared/schedule';
import { MINUTE, type LocalDate, type Zone } from '@family-calendar/shared/time';
import type { ReactElement } from 'react';
import { Box, Tag } from '../../components';
import { formatDay, formatZoneName } from '../../lib/format';

interface Props {
  zone: Zone;
  days: readonly DayDrain[];
  holidays: ReadonlyMap<LocalDate, string>;
}

function drainWords(days: readonly DayDrain[]): string | null {
  const drained = days.filter((day) => day.drained);
  if (drained.length === 0) return null;
  if (days.length > 1)
    return `Drained: ${drained.map(({ date }) => formatDay(date, 'weekdayShort')).join(', ')}`;
  return drained[0]?.lowEnergy ? 'Low-energy day' : 'Drained day · errands only before noon';
}

/** The marks on the dates in words, and the zone shown when the device's clock differs from it. */
export function DayNotes({ zone, days, holidays }: Props): ReactElement | null {
  const now = new Date();
  const isElsewhere = zone.offsetAt(now.getTime()) !== -now.getTimezoneOffset() * MINUTE;
  const drain = drainWords(days);
  const named = days.flatMap(({ date }) => {
    const name = holidays.get(date);
    return name === undefined ? [] : [days.length > 1 ? `${formatDay(date, 'weekdayShort')}: ${name}` : name];
  });
  if (!isElsewhere && drain === null && named.length === 0) return null;
  return (
    <Box className="flex-row flex-wrap justify-center gap-1 px-4 pb-1.5">
      {named.map((label) => (
        <Tag key={label} icon="flag" tone="success" label={label} />
      ))}
      {drain !== null && <Tag icon="battery-half" tone="warning" label={drain} />}
      {isElsewhere && <Tag icon="globe-outline" label={`Times are in ${formatZoneName(zone.name)} time`} />}
    </Box>
  );
}
