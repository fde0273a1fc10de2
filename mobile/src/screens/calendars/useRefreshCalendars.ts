import { useCallback, useState } from 'react';
import { NEEDS_A_CONNECTION } from '../../api/callError';
import { showProblem, showToast } from '../../components';
import { syncCalendars } from '../../lib/calendarImport/refresh';
import { appStore } from '../../store/appStore';

/** Pull-to-refresh: syncs with the server and reads this phone's calendars. */
export function useRefreshCalendars(): { refreshing: boolean; onRefresh: () => void } {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = useCallback(() => {
    setRefreshing(true);
    void syncCalendars()
      .then(() => appStore.getState().online || showToast(NEEDS_A_CONNECTION), showProblem)
      .finally(() => setRefreshing(false));
  }, []);
  return { refreshing, onRefresh };
}
