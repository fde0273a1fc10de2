import { fallsIn, type Item } from '@family-calendar/shared/schedule';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { AppText, Box, Tappable } from '../../components';
import { LABELS_WIDTH, lanesOf, spokenItem } from '../../components/timeline';
import type { MyHousehold } from '../../hooks';
import { usePalette, useTint } from '../../theme';
import type { Column } from './column';

const FOLDED_ROWS = 2;

interface Props {
  view: MyHousehold;
  items: readonly Item[];
  columns: readonly Column[];
}

/** All-day events, each a bar across its days. More than two rows fold away. */
export function AllDayBars({ view, items, columns }: Props): ReactElement | null {
  const navigation = useNavigation();
  const palette = usePalette();
  const tint = useTint(view.me.colour);
  const [unfolded, setUnfolded] = useState(false);
  // The lanes of a timeline, on their side: `top` is the first column and `height` the number of columns.
  const bars = items
    .filter((item) => item.allDay)
    .map((item) => {
      const covered = columns.map(({ scale }) => fallsIn(item, scale.span));
      return { item, top: covered.indexOf(true), height: covered.filter(Boolean).length };
    });
  const rows = lanesOf(bars);
  if (rows.length === 0) return null;
  const folded = rows.slice(FOLDED_ROWS).flat().length;
  const percent = (count: number): `${number}%` => `${(count / columns.length) * 100}%`;

  return (
    <Box className={`flex-row pb-1 ${columns.length > 1 ? '' : 'pr-2'}`}>
      <Box className="items-end pr-1.5 pt-1.5" style={{ width: LABELS_WIDTH }}>
        <AppText variant="caption" tone="muted" fixed>
          All day
        </AppText>
        {folded > 0 && (
          <Tappable
            role="button"
            aria-label={`${folded} more all-day`}
            aria-expanded={unfolded}
            hitSlop={{ top: 6, bottom: 6 }}
            onPress={() => setUnfolded(!unfolded)}
            className="h-8 w-11 items-end justify-center active:opacity-60"
          >
            <AppText variant="tag" tone="accent" fixed>
              {unfolded ? 'Less' : `+${folded}`}
            </AppText>
          </Tappable>
        )}
      </Box>
      <ScrollView className="max-h-36 flex-1" contentContainerClassName="gap-0.5">
        {(unfolded ? rows : rows.slice(0, FOLDED_ROWS)).map((row, index) => (
          <Box key={index} className="h-[26px]">
            {row.map(({ item, top, height }) => (
              <Tappable
                key={item.id}
                role="button"
                aria-label={spokenItem(view.zone, item)}
                hitSlop={{ top: 9, bottom: 9 }}
                onPress={() => navigation.navigate('ItemDetail', item.ref)}
                className="absolute inset-y-0 justify-center rounded-md border-r border-page px-1.5 active:opacity-70"
                style={{
                  left: percent(top),
                  width: percent(height),
                  backgroundColor: item.occurrence?.context ? palette.well : tint.fill,
                }}
              >
                <AppText
                  variant="small"
                  fixed
                  numberOfLines={1}
                  colour={item.occurrence?.context ? palette.muted : tint.text}
                >
                  {item.title}
                </AppText>
              </Tappable>
            ))}
          </Box>
        ))}
      </ScrollView>
    </Box>
  );
}
