import { appStore } from '../store/appStore';
import type { StoreState } from '../store/state';
import type { Store } from '../store/store';
import { useStoreField } from './useSession';

export function useSyncStatus(): Pick<StoreState, 'online' | 'waiting' | 'refused'> & Pick<Store, 'syncNow'> {
  return {
    online: useStoreField('online'),
    waiting: useStoreField('waiting'),
    refused: useStoreField('refused'),
    syncNow: appStore.syncNow,
  };
}
