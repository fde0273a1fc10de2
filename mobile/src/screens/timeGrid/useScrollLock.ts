import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Stops a drag from also scrolling. On a phone the active gesture does that by itself. */
export function useScrollLock(_surface: RefObject<View | null>, _isDragging: () => boolean): void {}
