import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Surroundings } from './ports';

// Only the family's own server counts, and NetInfo would otherwise keep asking one of Google's.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const surroundings: Surroundings = {
  onForegroundChange(listener) {
    listener(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
    return () => subscription.remove();
  },
  onConnectionChange: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  onStorageChange: () => () => undefined,
};
