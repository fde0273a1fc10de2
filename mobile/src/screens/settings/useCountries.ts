import type { HolidayCountry } from '@family-calendar/shared/protocol';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchCountries } from '../../api/holidays';
import { appStore } from '../../store/appStore';

export function useCountries(): UseQueryResult<HolidayCountry[]> {
  return useQuery({
    queryKey: ['countries'],
    queryFn: () => fetchCountries(appStore.api),
    staleTime: Infinity,
  });
}
