import { ItemDetailScreen } from '../../screens/item/ItemDetailScreen';
import { MoveItemScreen } from '../../screens/item/MoveItemScreen';
import type { Area } from '../area';

export const itemArea: Area = {
  routes: {
    ItemDetail: { screen: () => ItemDetailScreen, title: 'Details', path: 'item' },
    MoveItem: { screen: () => MoveItemScreen, title: 'Move', path: 'item/move', modal: true },
  },
};
