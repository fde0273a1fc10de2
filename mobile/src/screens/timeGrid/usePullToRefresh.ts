import { useState } from 'react';
import { showProblem, showToast } from '../../components';
import { appStore } from '../../store/appStore';

export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const [refreshing, setRefreshing] = useState(false);
  const refresh = async (): Promise<void> => {
    await appStore.syncNow();
    if (!appStore.getState().online) showToast('Needs a connection. Your changes are kept.');
  };
  const onRefresh = (): void => {
    setRefreshing(true);
    refresh()
      .catch(showProblem)
      .finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
