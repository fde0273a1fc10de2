import type { ItemRef } from '@family-calendar/shared/model';

declare global {
  interface AppRoutes {
    ItemDetail: ItemRef;
    MoveItem: ItemRef;
  }
}
