import type { ItemRef } from '@family-calendar/shared/model';

declare global {
  interface AppRoutes {
    Places: undefined;
    PlaceEditor: { placeId?: string };
    TripEditor: ItemRef;
  }
}
