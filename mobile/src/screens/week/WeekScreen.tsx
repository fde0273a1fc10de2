import { agendaOf, drainsOf } from '@family-calendar/shared/schedule';
import { datesFrom, shiftDate, spanOfDates } from '@family-calendar/shared/time';
import { useMemo, type ReactElement } from 'react';
import { AppText, Box, IconButton, Page, TabHeading } from '../../components';
import { LABELS_WIDTH, layOutAgenda, wallScale } from '../../components/timeline';
import { useHistory, useHousehold } from '../../hooks';
import { useHolidays } from '../../hooks/useHolidays';
import { formatDay, weekOpeningOf } from '../../lib/format';
import type { TabProps } from '../routeTypes';
import { AllDayBars } from '../timeGrid/AllDayBars';
import { DayHeads } from '../timeGrid/DayHeads';
import { DayNotes } from '../timeGrid/DayNotes';
import { GridButtons } from '../timeGrid/GridButtons';
import { HoverPill } from '../timeGrid/HoverPill';
import { TimeGrid } from '../timeGrid/TimeGrid';
import { useShownDate } from '../timeGrid/useShownDate';

const HOUR_POINTS = 52;
const OPENING_HOUR = 7;
const MARKS = Array.from({ length: 24 }, (_, hour) => ({ top: hour * HOUR_POINTS, minutes: hour * 60 }));

export function WeekScreen(props: TabProps<'Week'>): ReactElement {
  const view = useHousehold();
  const { zone, me } = view;
  const { today, date, show } = useShownDate(props);
  const holidays = useHolidays(date);
  const first = weekOpeningOf(date, view.household.country);
  const isLoaded = useHistory(spanOfDates(zone, shiftDate(first, -1)));
  const { items, columns, days } = useMemo(() => {
    const agenda = agendaOf(view, me.id, spanOfDates(zone, first, 7));
    const columns = datesFrom(first, 7).map((day) => {
      const scale = wallScale(zone, day, HOUR_POINTS);
      return { date: day, scale, layout: layOutAgenda(agenda, scale, { narrow: true }) };
    });
    return { items: agenda.items, columns, days: drainsOf(view, me.id, first, 7) };
  }, [view, zone, me.id, first]);

  const step = (weeks: number): void => show(shiftDate(date, 7 * weeks));
  const last = shiftDate(first, 6);
  const isThisWeek = first <= today && today <= last;
  return (
    <Page scroll={false}>
      <TabHeading
        title={formatDay(shiftDate(first, 3), 'month')}
        overline={`${formatDay(first, 'dayMonth')} – ${formatDay(last, 'dayMonth')}`}
      >
        <IconButton icon="chevron-back" label="Previous week" onPress={() => step(-1)} />
        <IconButton icon="chevron-forward" label="Next week" onPress={() => step(1)} />
      </TabHeading>
      <Box style={{ paddingLeft: LABELS_WIDTH }}>
        <DayHeads
          days={days}
          holidays={holidays}
          today={today}
          chosen={today}
          onChoose={(day) => props.navigation.navigate('Today', { date: day === today ? undefined : day })}
        />
      </Box>
      <DayNotes zone={zone} days={days} holidays={holidays} />
      <AllDayBars view={view} items={items} columns={columns} />
      {isLoaded && items.length === 0 && (
        <AppText variant="note" className="px-4 pb-2 text-center">
          A free week. Tap + or hold a time to add something.
        </AppText>
      )}
      <TimeGrid
        view={view}
        columns={columns}
        marks={MARKS}
        openingTop={() => OPENING_HOUR * HOUR_POINTS}
        onSwipe={step}
      />
      <GridButtons
        date={isThisWeek ? today : first}
        left={!isThisWeek && <HoverPill label="This week" onPress={() => show(today)} />}
      />
    </Page>
  );
}
