import { createElement, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { appStore } from '../store/appStore';
import type { LockedProps } from './area';
import { lockedScreen } from './areas';

export function ProOnly({ feature, children }: PropsWithChildren<LockedProps>): ReactNode {
  const isPro = useSyncExternalStore(appStore.subscribe, () => appStore.getState().view?.isPro);
  if (isPro === undefined) return null;
  return isPro ? children : lockedScreen && createElement(lockedScreen(), { feature });
}
