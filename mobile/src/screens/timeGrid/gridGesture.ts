import { Platform } from 'react-native';
import { Gesture, PointerType, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import type { GridPoint } from './dragTargets';
import { pagesSwiped, sidewaysPan } from './swipe';
import type { GridDrag } from './useGridDrag';

const HOLD_MS = 300;
const MOUSE_DRAG_DISTANCE = 6;

interface GridHandlers {
  drag: GridDrag;
  pointAt: (place: { x: number; y: number }) => GridPoint;

  /** Called as a gesture ends, so that the click a browser then sends can be ignored. */
  onEnd: () => void;
  onSwipe: (pages: number) => void;
}

/** A finger holds and then drags, so that it can still scroll and swipe. A mouse drags at once. */
export function gridGesture({ drag, pointAt, onEnd, onSwipe }: GridHandlers): ComposedGesture {
  const carrying = (pan: PanGesture, whenEmptyHanded?: typeof onSwipe): PanGesture =>
    pan
      .runOnJS(true)
      .onBegin((event) => drag.aim(pointAt(event)))
      .onUpdate((event) => drag.carry(pointAt(event)))
      .onEnd((event, finished) => {
        onEnd();
        if (!finished) drag.clear();
        else if (drag.isDragging()) void drag.drop();
        else if (pagesSwiped(event) !== 0) whenEmptyHanded?.(pagesSwiped(event));
      });

  const held = Gesture.Pan()
    .activateAfterLongPress(HOLD_MS)
    .onStart(() => drag.lift());
  const quick = (
    Platform.OS === 'web' ? Gesture.Pan().minDistance(MOUSE_DRAG_DISTANCE) : sidewaysPan()
  ).onStart(({ pointerType }) => {
    if (pointerType === PointerType.MOUSE) drag.lift({ itemsOnly: true });
  });
  return Gesture.Race(carrying(held), carrying(quick, onSwipe));
}
