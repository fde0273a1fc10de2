import { useSyncExternalStore } from 'react';
import { appStore } from '../store/appStore';
import type { StoreState } from '../store/state';
import type { Store } from '../store/store';

export interface SessionControls
  extends
    Pick<StoreState, 'status' | 'account' | 'expired'>,
    Pick<Store, 'signUp' | 'logIn' | 'adoptSession' | 'adoptAccount' | 'signOut'> {
  email: string | null;
}

export function useStoreField<Field extends keyof StoreState>(field: Field): StoreState[Field] {
  return useSyncExternalStore(appStore.subscribe, () => appStore.getState()[field]);
}

export function useSession(): SessionControls {
  const { signUp, logIn, adoptSession, adoptAccount, signOut } = appStore;
  const status = useStoreField('status');
  const account = useStoreField('account');
  const expired = useStoreField('expired');
  return {
    status,
    account,
    email: account?.email ?? null,
    expired,
    signUp,
    logIn,
    adoptSession,
    adoptAccount,
    signOut,
  };
}
