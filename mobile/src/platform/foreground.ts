import { AppState } from 'react-native';
import type { Unsubscribe } from './ports';

/** Reports whether the app is on screen, at once and then at each change. A hidden browser tab is not. */
export function watchForeground(listener: (isInFront: boolean) => void): Unsubscribe {
  let wasInFront = AppState.currentState !== 'background';
  listener(wasInFront);
  const subscription = AppState.addEventListener('change', (state) => {
    const isInFront = state !== 'background';
    if (isInFront !== wasInFront) listener((wasInFront = isInFront));
  });
  return () => subscription.remove();
}
