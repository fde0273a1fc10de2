import type { ComponentType } from 'react';
import type { ProFeature } from '@family-calendar/shared/model';
import type { ScreenProps, TabParams, TabProps } from '../screens/routeTypes';

export type Stage = 'signedOut' | 'needsAnswer' | 'needsHousehold' | 'ready';

interface Route<Props> {
  /** A function, so that the screen's module runs only when the screen is first shown. */
  screen: () => ComponentType<Props>;
  /** Without Pro, the paywall is shown in its place. */
  pro?: ProFeature;
}

export interface StackRoute<Props> extends Route<Props> {
  title: string;
  /** Its address in a browser or a link, such as `tasks/:taskId`. Other params go in the query. */
  path: string;
  /** A self-contained job, closed with ✕. */
  modal?: boolean;
  headerless?: boolean;
  /** When it can be reached; `['ready']` by default. A stage opens on its first route. */
  stages?: Stage[];
}

export interface LockedProps {
  feature: ProFeature;
}

/** What one area adds to the app. */
export interface Area {
  routes?: { [Name in keyof AppRoutes]?: StackRoute<ScreenProps<Name>> };
  tabs?: { [Name in keyof TabParams]?: Route<TabProps<Name>> };
  /** Mounted once while a household is open. It may call useNavigation(). */
  background?: () => ComponentType;
  /** What a `pro` route or tab shows without Pro, filling the screen under its header. */
  locked?: () => ComponentType<LockedProps>;
}
