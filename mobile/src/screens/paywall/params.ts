import type { ProFeature } from '@family-calendar/shared/model';

declare global {
  interface AppRoutes {
    Paywall: { feature?: ProFeature } | undefined;
  }
}
