import { may } from '@family-calendar/shared/access';
import { familyDay, hoursWorthShowing } from '@family-calendar/shared/family';
import { datesFrom, shiftDate, spanOfDates } from '@family-calendar/shared/time';
import { useMemo, useState, type ReactElement } from 'react';
import { Platform, RefreshControl, ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import {
  ActionButton,
  Box,
  EmptyNotice,
  IconButton,
  LoadingRows,
  Page,
  RowGroup,
  TabHeading,
} from '../../components';
import { useHistory, useHousehold, useIsPainted, useNow } from '../../hooks';
import { useHolidays } from '../../hooks/useHolidays';
import { formatDay, weekOpeningOf } from '../../lib/format';
import { useRefreshCalendars } from '../calendars/useRefreshCalendars';
import { Decisions } from '../duties/Decisions';
import type { TabProps } from '../routeTypes';
import { DayNotes } from '../timeGrid/DayNotes';
import { pagesSwiped, sidewaysPan } from '../timeGrid/swipe';
import { useShownDate } from '../timeGrid/useShownDate';
import { SwipedDayHeads } from '../timeGrid/SwipedDayHeads';
import { axisAcross } from './axis';
import { AxisLabels } from './AxisLabels';
import { FamilyRow, ROW_INSET } from './FamilyRow';

const WIDE_FROM = 720;
const NAMES_WIDTH = 270;
/** From the screen's edge to a track's: the page's padding, the card's hairline and the row's inset. */
const TRACK_MARGIN = 16 + 1 + ROW_INSET;
const DATES_AND_AXIS = 1;
/** The least that the heading, decisions, dates and tab bar take, and the least height of a row. */
const HEIGHTS = { frame: 260, row: 104, wideRow: 60 };

export function FamilyScreen(props: TabProps<'Family'>): ReactElement {
  const { navigation } = props;
  const view = useHousehold();
  const { zone, me } = view;
  const now = useNow();
  const refresh = useRefreshCalendars();
  const { today, date, show } = useShownDate(props);
  const holidays = useHolidays(date);
  const isLoaded = useHistory(spanOfDates(zone, shiftDate(date, -1)));
  const days = useMemo(() => familyDay(view, me, date, now), [view, me, date, now]);

  // The window's width serves for the first paint, which then needs no second pass.
  const { width: windowWidth, height } = useWindowDimensions();
  const [unusable, setUnusable] = useState(0);
  const width = windowWidth - unusable;
  const wide = width >= WIDE_FROM;
  const trackWidth = width - 2 * TRACK_MARGIN - (wide ? NAMES_WIDTH : 0);
  const axis = useMemo(
    () => axisAcross(zone, hoursWorthShowing(zone, date, days, now), trackWidth),
    [zone, date, days, now, trackWidth],
  );
  // The first paint does not wait for the rows below the fold.
  const rowsInView = Math.max(
    1,
    Math.ceil((height - HEIGHTS.frame) / (wide ? HEIGHTS.wideRow : HEIGHTS.row)),
  );
  const rowCount = useIsPainted() ? Infinity : rowsInView;

  // Each row marks its own drained day, so the dates mark nobody's.
  const week = datesFrom(weekOpeningOf(date, view.household.country), 7).map((one) => ({
    date: one,
    drain: 0,
    drained: false,
    lowEnergy: false,
  }));
  const step = (count: number): void => show(shiftDate(date, count));
  const openHousehold = (): void => navigation.navigate('HouseholdMembers');

  return (
    <Page scroll={false}>
      <TabHeading title="Family" overline={formatDay(date, 'long')}>
        {date !== today && <ActionButton compact kind="link" label="Today" onPress={() => show(today)} />}
        <IconButton icon="chevron-back" label="Previous day" onPress={() => step(-1)} />
        <IconButton icon="chevron-forward" label="Next day" onPress={() => step(1)} />
        <IconButton icon="people-outline" label="Household" onPress={openHousehold} />
      </TabHeading>
      <ScrollView
        stickyHeaderIndices={[DATES_AND_AXIS]}
        refreshControl={Platform.OS === 'web' ? undefined : <RefreshControl {...refresh} />}
        // A browser reports no width for a screen that was opened beneath another.
        onContentSizeChange={(inner) => inner > 0 && setUnusable(Math.round(windowWidth - inner))}
      >
        <Box className="px-4 py-1">
          <Decisions />
        </Box>
        <Box className="bg-page">
          <SwipedDayHeads days={week} holidays={holidays} today={today} chosen={date} onChoose={show} />
          <DayNotes zone={zone} days={week.filter((day) => day.date === date)} holidays={holidays} />
          <Box className="items-end" style={{ paddingRight: TRACK_MARGIN }}>
            <AxisLabels zone={zone} axis={axis} now={date === today ? now : null} />
          </Box>
        </Box>
        <GestureDetector
          touchAction="pan-y"
          gesture={sidewaysPan().onEnd((event) => step(pagesSwiped(event)))}
        >
          <View testID="family-rows" collapsable={false} style={{ paddingHorizontal: 16, paddingBottom: 24 }}>
            {isLoaded ? (
              <RowGroup>
                {days.slice(0, rowCount).map((day) => (
                  <FamilyRow key={day.member.id} view={view} day={day} axis={axis} now={now} wide={wide} />
                ))}
              </RowGroup>
            ) : (
              <LoadingRows />
            )}
          </View>
        </GestureDetector>
        {days.length === 1 && (
          <EmptyNotice
            icon="people"
            title="Just you so far"
            message={`Add a child${may(me.role, 'invite') ? ' or invite another adult' : ''} to see who is where, and who takes whom.`}
            action={{ label: 'Add someone', onPress: openHousehold }}
          />
        )}
      </ScrollView>
    </Page>
  );
}
