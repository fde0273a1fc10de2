import AsyncStorage from '@react-native-async-storage/async-storage';
import { transportTo } from '../api/transport';
import { randomId } from '../platform/ids';
import { openRowDisk } from '../platform/rowDisk';
import { secrets } from '../platform/secrets';
import { serverAddress } from '../platform/serverAddress';
import { surroundings } from '../platform/surroundings';
import { timers } from '../platform/timers';
import { createStore } from './store';

/** Starts reading the local copy as soon as it is imported, by the app or by a background task. */
export const appStore = createStore({
  storage: AsyncStorage,
  secrets,
  openRowDisk,
  transport: transportTo(serverAddress()),
  surroundings,
  timers,
  newId: randomId,
  warn: (error) => console.warn(error),
});
