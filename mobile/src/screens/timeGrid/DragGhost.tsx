import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform } from 'react-native';
import { AppText, Box, Icon } from '../../components';
import { blockExtent, colourOfItem } from '../../components/timeline';
import type { MyHousehold } from '../../hooks';
import { formatTime } from '../../lib/format';
import { useCalmMotion, usePalette, useTint } from '../../theme';
import { ColumnOverlay } from './ColumnOverlay';
import { TimePill } from './TimePill';
import type { Carried } from './useGridDrag';

const RETURN_MS = 220;

interface Props {
  view: MyHousehold;
  carried: Carried;
  count: number;
  columnWidth: number;
  onReturned: () => void;
}

/** The block under the finger, at the time where it would land. */
export function DragGhost({ view, carried, count, columnWidth, onReturned }: Props): ReactElement {
  const { item, origin, landing, isRefused, returning } = carried;
  const palette = usePalette();
  const tint = useTint(item ? colourOfItem(view, item) : view.me.colour);
  const calm = useCalmMotion();
  const [shift] = useState(() => new Animated.ValueXY());
  const extent = blockExtent(landing.column.scale, landing);
  const x = (origin.index - landing.index) * columnWidth;
  const y = blockExtent(origin.column.scale, origin).top - extent.top;

  useEffect(() => {
    if (!returning) return undefined;
    const motion = Animated.timing(shift, {
      toValue: { x, y },
      duration: calm ? 0 : RETURN_MS,
      useNativeDriver: Platform.OS !== 'web',
    });
    motion.start(({ finished }) => finished && onReturned());
    return () => {
      motion.stop();
      shift.setValue({ x: 0, y: 0 });
    };
  }, [returning, shift, x, y, calm, onReturned]);

  const colour = isRefused ? palette.warning : tint.onSolid;
  return (
    <Box aria-hidden testID="drag-ghost" pointerEvents="none" className="absolute inset-0">
      {!returning && <TimePill top={extent.top} time={formatTime(view.zone, landing.start)} />}
      <ColumnOverlay index={landing.index} count={count}>
        <Animated.View style={{ ...extent, transform: shift.getTranslateTransform() }}>
          <Box
            className="flex-1 overflow-hidden rounded-md border p-0.5"
            style={
              isRefused
                ? { backgroundColor: palette['warning-soft'], borderColor: colour }
                : { backgroundColor: tint.solid, borderColor: palette.page }
            }
          >
            {isRefused && <Icon name="ban" size={14} colour={colour} />}
            <AppText
              variant={count > 1 ? 'tiny' : 'label'}
              fixed
              colour={colour}
              className={count > 1 ? '' : 'px-1.5'}
            >
              {item?.title ?? 'New event'}
            </AppText>
          </Box>
        </Animated.View>
      </ColumnOverlay>
    </Box>
  );
}
