import { useEffect } from 'react';
import type * as Phone from './useScrollLock';

export const useScrollLock: typeof Phone.useScrollLock = (surface, isDragging) => {
  useEffect(() => {
    const element: unknown = surface.current;
    if (!(element instanceof HTMLElement)) return undefined;
    const hold = (event: Event): void => {
      if (isDragging()) event.preventDefault();
    };
    element.addEventListener('touchmove', hold, { passive: false });
    return () => element.removeEventListener('touchmove', hold);
  }, [surface, isDragging]);
};
