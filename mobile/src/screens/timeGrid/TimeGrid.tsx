import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffectEvent, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { Dimensions, Platform, RefreshControl, ScrollView } from 'react-native';
import { Box } from '../../components';
import {
  AgendaColumn,
  itemsUnderThumb,
  LABELS_WIDTH,
  type HourMark,
  type Piece,
  type PlacedAgenda,
} from '../../components/timeline';
import type { MyHousehold } from '../../hooks';
import { formatDay } from '../../lib/format';
import { useRefreshCalendars } from '../calendars/useRefreshCalendars';
import { chooseItem } from './chooseItem';
import { columnWidthIn, type Column } from './column';
import { DragSurface } from './DragSurface';
import { RuledHours } from './RuledHours';

const CLICK_AFTER_GESTURE_MS = 150;

interface Props {
  view: MyHousehold;
  columns: readonly Column[];
  marks: readonly HourMark[];
  /** Where to scroll to. Asked again whenever `openingKey` changes. */
  openingTop: () => number;
  openingKey?: string;
  onSwipe: (pages: number) => void;
}

/** The scrolling hours of Today and Week. */
export function TimeGrid({ view, columns, marks, openingTop, openingKey, onSwipe }: Props): ReactElement {
  const navigation = useNavigation();
  const refresh = useRefreshCalendars();
  const scroller = useRef<ScrollView>(null);
  // A browser can scroll before its first frame, and a phone only once it has laid the hours out.
  const [isMeasured, setMeasured] = useState(false);
  const scrollToOpening = useEffectEvent(() =>
    scroller.current?.scrollTo({ y: Math.max(0, openingTop()), animated: false }),
  );
  useLayoutEffect(() => {
    scrollToOpening();
  }, [isMeasured, openingKey]);

  // A timer, not a timestamp: on a slow phone the drop itself can outlast any fixed wait.
  const justGestured = useRef(false);
  const ignoreNextClick = (): void => {
    justGestured.current = true;
    setTimeout(() => (justGestured.current = false), CLICK_AFTER_GESTURE_MS);
  };
  const open = useCallback(
    async (layout: PlacedAgenda, piece: Piece) => {
      if (justGestured.current) return;
      const columnWidth = columnWidthIn(Dimensions.get('window').width, columns.length);
      const chosen = await chooseItem(itemsUnderThumb(layout, piece, columnWidth));
      if (chosen) navigation.navigate('ItemDetail', chosen.ref);
    },
    [navigation, columns.length],
  );

  const isWeek = columns.length > 1;
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      role="group"
      aria-label="Timeline"
      className="flex-1 border-t border-line"
      contentContainerClassName={`pb-24 pt-3 ${isWeek ? '' : 'pr-2'}`}
      showsVerticalScrollIndicator={!isWeek}
      refreshControl={Platform.OS === 'web' ? undefined : <RefreshControl {...refresh} />}
      // A browser reports no height for a screen that was opened beneath another.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setMeasured(true)}
    >
      <DragSurface view={view} columns={columns} onSwipe={onSwipe} onGestureEnd={ignoreNextClick}>
        <RuledHours zone={view.zone} marks={marks} columns={columns}>
          <Box className="flex-1 flex-row" style={{ paddingLeft: LABELS_WIDTH }}>
            {columns.map(({ date, layout }, index) => (
              <Box key={index} className={`flex-1 ${isWeek ? 'border-l border-line' : ''}`}>
                <AgendaColumn
                  view={view}
                  layout={layout}
                  narrowDay={isWeek ? formatDay(date, 'long') : undefined}
                  onOpen={open}
                />
              </Box>
            ))}
          </Box>
        </RuledHours>
      </DragSurface>
    </ScrollView>
  );
}
