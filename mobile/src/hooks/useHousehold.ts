import { appStore } from '../store/appStore';
import type { MyHousehold } from '../store/state';
import { useWhileFocused } from './useWhileFocused';

// A screen can render once more while it is being taken away after a sign-out.
let latest: MyHousehold | null = null;

export function currentHousehold(): MyHousehold {
  latest = appStore.getState().view ?? latest;
  if (!latest) throw new Error('This screen needs a household, and none is open.');
  return latest;
}

/** Has a new identity whenever a row changes. */
export function useHousehold(): MyHousehold {
  return useWhileFocused(appStore.subscribe, currentHousehold);
}
