import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../platform/ports';

/** Like useSyncExternalStore, but a screen that is out of focus rests until it comes back. */
export function useWhileFocused<Value>(
  subscribe: (notify: () => void) => Unsubscribe,
  read: () => Value,
): Value {
  const navigation = useContext(NavigationContext);
  const subscribeWhileFocused = useCallback(
    (notify: () => void) => {
      const stopWatching = subscribe(() => {
        if (navigation?.isFocused() ?? true) notify();
      });
      const stopWaiting = navigation?.addListener('focus', notify);
      return () => {
        stopWatching();
        stopWaiting?.();
      };
    },
    [navigation, subscribe],
  );
  return useSyncExternalStore(subscribeWhileFocused, read);
}
