import { useCallback, useSyncExternalStore } from 'react';
import { showProblem } from '../components';
import { appStore } from '../store/appStore';
import type { DeviceValue } from '../store/deviceValues';

/** A value that this device keeps for the signed-in user, and never syncs. */
export function useDeviceValue<Value>(declared: DeviceValue<Value>): [Value, (value: Value) => void] {
  return [
    useSyncExternalStore(appStore.subscribe, () => appStore.values.get(declared)),
    useCallback((value) => void appStore.values.set(declared, value).catch(showProblem), [declared]),
  ];
}
