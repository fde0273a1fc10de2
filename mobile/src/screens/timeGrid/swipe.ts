import { Gesture, type PanGesture } from 'react-native-gesture-handler';

const SWIPE_DISTANCE = 48;

/** 1 for a swipe towards later dates, -1 towards earlier ones, and 0 for anything else. */
export function pagesSwiped({
  translationX,
  translationY,
}: {
  translationX: number;
  translationY: number;
}): number {
  const isSwipe = Math.abs(translationX) >= Math.max(SWIPE_DISTANCE, 2 * Math.abs(translationY));
  return isSwipe ? -Math.sign(translationX) : 0;
}

/** A sideways pan that gives way to scrolling. */
export function sidewaysPan(): PanGesture {
  return Gesture.Pan().runOnJS(true).activeOffsetX([-16, 16]).failOffsetY([-16, 16]);
}
