import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { AppearanceChoice } from './appearance';
import { PALETTES, type Scheme } from './tokens';

/** Makes what the system draws (alerts, pickers, the keyboard, the window) follow the app. */
export function paintSystemChrome(choice: AppearanceChoice, scheme: Scheme): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void setBackgroundColorAsync(PALETTES[scheme].page);
}
