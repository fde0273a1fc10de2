import { agendaOf, drainsOf } from '@family-calendar/shared/schedule';
import { daysFromTo, instantOn, shiftDate, spanOfDates } from '@family-calendar/shared/time';
import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText, Box, IconButton, Page, PAGE_COLUMN, TabHeading } from '../../components';
import { elapsedScale, hourMarksOf, layOutAgenda } from '../../components/timeline';
import { useHistory, useHousehold, useProGate } from '../../hooks';
import { useHolidays } from '../../hooks/useHolidays';
import { formatDay, formatRelativeDay, weekOpeningOf } from '../../lib/format';
import { SyncStatus } from '../review/SyncStatus';
import type { TabProps } from '../routeTypes';
import { AllDayBars } from '../timeGrid/AllDayBars';
import { DayNotes } from '../timeGrid/DayNotes';
import { GridButtons } from '../timeGrid/GridButtons';
import { HoverPill } from '../timeGrid/HoverPill';
import { TimeGrid } from '../timeGrid/TimeGrid';
import { useShownDate } from '../timeGrid/useShownDate';
import { SwipedDayHeads } from '../timeGrid/SwipedDayHeads';
import { TodayNotices } from './TodayNotices';
import { useHourOfReturn } from './useHourOfReturn';

const HOUR_POINTS = 72;
const NOW_FROM_TOP = 60;
const EMPTY_DAY_OPENS_AT = 8 * 60;
/** A shorter screen gives the dates' room to the hours. The arrows and Week still reach any day. */
const LEAST_HEIGHT_FOR_DATES = 660;

export function TodayScreen(props: TabProps<'Today'>): ReactElement {
  const { navigation } = props;
  const view = useHousehold();
  const { zone, me } = view;
  const showsDates = useWindowDimensions().height >= LEAST_HEIGHT_FOR_DATES;
  const mayUse = useProGate();
  const hourOfReturn = useHourOfReturn();
  const { today, date, show } = useShownDate(props);
  const holidays = useHolidays(date);
  const first = weekOpeningOf(date, view.household.country);
  const isLoaded = useHistory(spanOfDates(zone, shiftDate(first, -1)));
  const days = useMemo(() => drainsOf(view, me.id, first, 7), [view, me.id, first]);
  const { items, columns, marks } = useMemo(() => {
    const scale = elapsedScale(spanOfDates(zone, date), HOUR_POINTS);
    const agenda = agendaOf(view, me.id, scale.span);
    const column = { date, scale, layout: layOutAgenda(agenda, scale) };
    return { items: agenda.items, columns: [column] as const, marks: hourMarksOf(zone, scale) };
  }, [view, zone, me.id, date]);

  const [{ scale, layout }] = columns;
  const openingTop = (): number => {
    if (date === today) return scale.topOf(Date.now()) - NOW_FROM_TOP;
    const firstOfDay = layout.pieces.find(({ top }) => top > 0)?.top;
    return (firstOfDay ?? scale.topOf(instantOn(zone, date, EMPTY_DAY_OPENS_AT))) - HOUR_POINTS / 2;
  };
  const step = (count: number): void => show(shiftDate(date, count));
  const isNear = Math.abs(daysFromTo(today, date)) <= 1;

  return (
    <Page scroll={false}>
      <Box className={`${PAGE_COLUMN} flex-1`}>
        <TabHeading
          title={isNear ? formatRelativeDay(date, today) : formatDay(date, 'weekday')}
          overline={formatDay(date, isNear ? 'long' : 'withYear')}
        >
          <SyncStatus />
          <IconButton icon="chevron-back" label="Previous day" onPress={() => step(-1)} />
          <IconButton icon="chevron-forward" label="Next day" onPress={() => step(1)} />
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </TabHeading>
        <TodayNotices />
        {showsDates && (
          <SwipedDayHeads days={days} holidays={holidays} today={today} chosen={date} onChoose={show} />
        )}
        <DayNotes zone={zone} days={days.filter((day) => day.date === date)} holidays={holidays} />
        <AllDayBars view={view} items={items} columns={columns} />
        {isLoaded && items.length === 0 && (
          <AppText variant="note" className="px-4 pb-2 text-center">
            Nothing planned. Tap + or hold a time to add something.
          </AppText>
        )}
        <TimeGrid
          view={view}
          columns={columns}
          marks={marks}
          openingKey={`${date} ${isLoaded} ${date === today && hourOfReturn}`}
          openingTop={openingTop}
          onSwipe={step}
        />
        <GridButtons
          date={date}
          left={date !== today && <HoverPill label="Today" onPress={() => show(today)} />}
        >
          <HoverPill
            label="Suggest slots"
            icon={date === today ? 'sparkles' : undefined}
            onPress={() => mayUse('slots') && navigation.navigate('Suggest', {})}
          />
          <HoverPill
            round
            label="Add by voice"
            icon="mic"
            onPress={() => mayUse('voice') && navigation.navigate('Voice')}
          />
        </GridButtons>
      </Box>
    </Page>
  );
}
