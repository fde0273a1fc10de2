import { fallsIn, type Item } from '@family-calendar/shared/schedule';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText, Box, Tappable } from '../../components';
import { LABELS_WIDTH, lanesOf, spokenItem } from '../../components/timeline';
import type { MyHousehold } from '../../hooks';
import { formatDay } from '../../lib/format';
import { usePalette, useTint } from '../../theme';
import { chooseItem } from './chooseItem';
import type { Column } from './column';

const MOST_ROWS = 2;

interface Props {
  view: MyHousehold;
  items: readonly Item[];
  columns: readonly Column[];
}

/** All-day events, each a bar across its days. A bar is too thin for a thumb, so a tap goes to its whole day. */
export function AllDayBars({ view, items, columns }: Props): ReactElement | null {
  const navigation = useNavigation();
  const palette = usePalette();
  const tint = useTint(view.me.colour);
  const allDay = items.filter((item) => item.allDay);
  if (allDay.length === 0) return null;
  // The lanes of a timeline, on their side: `top` is the first column and `height` the number of columns.
  const rows = lanesOf(
    allDay.map((item) => {
      const covered = columns.map(({ scale }) => fallsIn(item, scale.span));
      return { item, top: covered.indexOf(true), height: covered.filter(Boolean).length };
    }),
  );
  const undrawn = rows.slice(MOST_ROWS).flat().length;
  const percent = (count: number): `${number}%` => `${(count / columns.length) * 100}%`;
  const isWeek = columns.length > 1;

  async function open(ofDay: readonly Item[]): Promise<void> {
    const chosen = await chooseItem(ofDay);
    if (chosen) navigation.navigate('ItemDetail', chosen.ref);
  }

  return (
    <Box className={`min-h-11 flex-row ${isWeek ? '' : 'pr-2'}`}>
      <Box aria-hidden className="items-end justify-center pr-1.5" style={{ width: LABELS_WIDTH }}>
        <AppText variant="caption" tone="muted" fixed>
          All day
        </AppText>
        {undrawn > 0 && (
          <AppText variant="tag" tone="accent" fixed>
            +{undrawn}
          </AppText>
        )}
      </Box>
      <Box className="flex-1 justify-center gap-0.5 py-0.5">
        {rows.slice(0, MOST_ROWS).map((row, index) => (
          <Box key={index} aria-hidden className="h-[26px]">
            {row.map(({ item, top, height }) => (
              <Box
                key={item.id}
                className={`absolute inset-y-0 justify-center rounded-md border-r border-page ${isWeek ? 'px-1' : 'px-1.5'}`}
                style={{
                  left: percent(top),
                  width: percent(height),
                  backgroundColor: item.occurrence?.context ? palette.well : tint.fill,
                }}
              >
                <AppText
                  variant={isWeek ? 'tiny' : 'small'}
                  fixed
                  numberOfLines={1}
                  colour={item.occurrence?.context ? palette.muted : tint.text}
                >
                  {item.title}
                </AppText>
              </Box>
            ))}
          </Box>
        ))}
        {columns.map(({ date, scale }, index) => {
          const ofDay = allDay.filter((item) => fallsIn(item, scale.span));
          const words = ofDay.map((item) => spokenItem(view.zone, item)).join('; ');
          return (
            ofDay.length > 0 && (
              <Tappable
                key={date}
                role="button"
                aria-label={isWeek ? `${words}, ${formatDay(date, 'long')}` : words}
                onPress={() => void open(ofDay)}
                className="absolute inset-y-0 rounded-md active:bg-page/40"
                style={{ left: percent(index), width: percent(1) }}
              />
            )
          );
        })}
      </Box>
    </Box>
  );
}
