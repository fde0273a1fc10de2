import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Dimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { LABELS_WIDTH } from '../../components/timeline';
import type { MyHousehold } from '../../hooks';
import { columnWidthIn, type Column } from './column';
import { DragGhost } from './DragGhost';
import type { GridPoint } from './dragTargets';
import { gridGesture } from './gridGesture';
import { useGridDrag } from './useGridDrag';
import { useScrollLock } from './useScrollLock';

interface Props {
  view: MyHousehold;
  columns: readonly Column[];
  onGestureEnd: () => void;
  onSwipe: (pages: number) => void;
}

/** One gesture for the whole grid. A drag renders only its ghost. */
export function DragSurface({
  view,
  columns,
  onGestureEnd,
  onSwipe,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const surface = useRef<View>(null);
  // The window's width serves a gesture that begins before the grid has been measured.
  const [width, setWidth] = useState(Dimensions.get('window').width);
  const drag = useGridDrag(view, columns);
  useScrollLock(surface, drag.isDragging);
  const columnWidth = columnWidthIn(width, columns.length);
  const pointAt = ({ x, y }: { x: number; y: number }): GridPoint => ({
    across: (x - LABELS_WIDTH) / columnWidth,
    top: y,
  });
  return (
    <GestureDetector
      touchAction="pan-y"
      gesture={gridGesture({ drag, pointAt, onEnd: onGestureEnd, onSwipe })}
    >
      <View
        ref={surface}
        testID="time-grid"
        collapsable={false}
        style={{ height: columns[0]?.scale.height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {children}
        {drag.carried && (
          <DragGhost
            view={view}
            carried={drag.carried}
            count={columns.length}
            columnWidth={columnWidth}
            onReturned={drag.clear}
          />
        )}
      </View>
    </GestureDetector>
  );
}
