import { holidaysReply } from '@family-calendar/shared/protocol';
import type { LocalDate } from '@family-calendar/shared/time';
import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import * as z from 'zod';
import { fetchPublicHolidays } from '../api/holidays';
import { appStore } from '../store/appStore';
import type { DeviceValue } from '../store/deviceValues';
import { useDeviceValue } from './useDeviceValue';
import { useHousehold } from './useHousehold';

const keptHolidays = z.object({
  area: z.string(),
  byYear: z.record(z.string(), holidaysReply.shape.holidays),
});
const KEPT: DeviceValue<z.infer<typeof keptHolidays>> = {
  name: 'holidays',
  schema: keptHolidays,
  initial: { area: '', byYear: {} },
};

/** The names of the household's public holidays by date, for the year of `around` and those beside it. */
export function useHolidays(around: LocalDate): ReadonlyMap<LocalDate, string> {
  const { country, region } = useHousehold().household;
  const [kept] = useDeviceValue(KEPT);
  const area = `${country} ${region ?? ''}`;

  // Fetched again at each launch, since governments move holidays. Offline, what was kept is shown.
  const fetchAndKeep = async (year: number): Promise<true> => {
    const { holidays } = await fetchPublicHolidays(appStore.api, {
      country,
      region: region ?? undefined,
      year,
    });
    const latest = appStore.values.get(KEPT);
    await appStore.values.set(KEPT, {
      area,
      byYear: { ...(latest.area === area && latest.byYear), [year]: holidays },
    });
    return true;
  };
  const middle = Number(around.slice(0, 4));
  useQueries({
    queries: [middle, middle + 1, middle - 1].map((year) => ({
      queryKey: ['holidays', area, year],
      queryFn: () => fetchAndKeep(year),
      staleTime: kept.area === area ? Infinity : 0,
      notifyOnChangeProps: [],
    })),
  });

  return useMemo(() => {
    const names = new Map<LocalDate, string>();
    for (const { date, name } of kept.area === area ? Object.values(kept.byYear).flat() : []) {
      names.set(date, names.has(date) ? `${names.get(date)}, ${name}` : name);
    }
    return names;
  }, [kept, area]);
}
