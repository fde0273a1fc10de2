import type { PropsWithChildren, ReactElement } from 'react';
import type { ProFeature } from '@family-calendar/shared/model';
import { CrashBoundary } from './CrashBoundary';
import { ProOnly } from './ProOnly';

export function ScreenFrame({ pro, children }: PropsWithChildren<{ pro?: ProFeature }>): ReactElement {
  return <CrashBoundary>{pro ? <ProOnly feature={pro}>{children}</ProOnly> : children}</CrashBoundary>;
}
