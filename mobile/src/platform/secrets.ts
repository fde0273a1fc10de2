import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { SecretStorage } from './ports';

const KEY = 'session';
// The default would keep background sync out on a locked iPhone, and copy the session to a restored one.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStorage = {
  read: () => getItemAsync(KEY, OPTIONS),
  write: (text) => setItemAsync(KEY, text, OPTIONS),
  erase: () => deleteItemAsync(KEY, OPTIONS),
};
