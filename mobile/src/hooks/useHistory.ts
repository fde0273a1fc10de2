import type { Span } from '@family-calendar/shared/time';
import { useEffect, useSyncExternalStore } from 'react';
import { showProblem } from '../components';
import { appStore } from '../store/appStore';

/** Loads the older rows that a span needs, and says whether they are there yet. */
export function useHistory({ start }: Pick<Span, 'start'>): boolean {
  const loaded = useSyncExternalStore(appStore.subscribe, () => appStore.getState().loadedFrom <= start);
  useEffect(() => {
    if (!loaded) appStore.loadHistory({ start }).catch(showProblem);
  }, [loaded, start]);
  return loaded;
}
