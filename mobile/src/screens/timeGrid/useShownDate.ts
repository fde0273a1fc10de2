import { localDate } from '@family-calendar/shared/model';
import type { LocalDate } from '@family-calendar/shared/time';
import { useEffect } from 'react';
import { useToday } from '../../hooks';
import type { TabProps } from '../routeTypes';

interface ShownDate {
  today: LocalDate;
  date: LocalDate;
  show: (date: LocalDate) => void;
}

/** The date in the tab's address. With none it follows today, past midnight too. Pressing the open tab returns there. */
export function useShownDate({ navigation, route }: TabProps<'Today' | 'Week' | 'Family'>): ShownDate {
  const today = useToday();
  const asked = route.params?.date;
  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) navigation.setParams({ date: undefined });
      }),
    [navigation],
  );
  return {
    today,
    date: asked !== undefined && localDate.safeParse(asked).success ? asked : today,
    show: (date) => navigation.setParams({ date: date === today ? undefined : date }),
  };
}
