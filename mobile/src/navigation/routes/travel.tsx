import { PlaceEditorScreen } from '../../screens/places/PlaceEditorScreen';
import { PlacesScreen } from '../../screens/places/PlacesScreen';
import { TripEditorScreen } from '../../screens/trip/TripEditorScreen';
import type { Area } from '../area';

export const travelArea: Area = {
  routes: {
    Places: { screen: () => PlacesScreen, title: 'Places', path: 'places' },
    PlaceEditor: {
      screen: () => PlaceEditorScreen,
      title: 'Place',
      path: 'places/edit',
      modal: true,
      pro: 'deepTravel',
    },
    TripEditor: { screen: () => TripEditorScreen, title: 'Trip', path: 'item/trip', modal: true },
  },
};
