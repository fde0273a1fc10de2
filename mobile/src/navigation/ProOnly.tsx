import { createElement, type PropsWithChildren, type ReactNode } from 'react';
import type { LockedProps } from './area';
import { lockedScreen } from './areas';

const useIsPro = (): boolean => true;

export function ProOnly({ feature, children }: PropsWithChildren<LockedProps>): ReactNode {
  return useIsPro() ? children : lockedScreen && createElement(lockedScreen(), { feature });
}
