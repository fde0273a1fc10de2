import type { ReadingContext } from '@family-calendar/shared/language';
import { agendaOf } from '@family-calendar/shared/schedule';
import { spanOfDates } from '@family-calendar/shared/time';
import { useMemo } from 'react';
import { useHousehold, useNow, useToday } from '../../hooks';

const DAYS_OF_TITLES = 14;

/** What the viewer's words can refer to. */
export function useReadingContext(): ReadingContext {
  const view = useHousehold();
  const { rows, zone, household } = view;
  const now = useNow();
  const today = useToday();
  const itemTitles = useMemo(() => {
    const { items } = agendaOf(view, view.me.id, spanOfDates(view.zone, today, DAYS_OF_TITLES));
    return [
      ...new Set(
        items.filter(({ blocking }) => blocking).map((item) => item.occurrence?.title ?? item.title),
      ),
    ];
  }, [view, today]);
  return useMemo(
    () => ({
      now,
      zone,
      country: household.country,
      members: rows.all('member'),
      places: rows.all('place'),
      itemTitles,
    }),
    [now, zone, household.country, rows, itemTitles],
  );
}
