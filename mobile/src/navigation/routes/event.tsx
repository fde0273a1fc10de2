import { EventEditorScreen } from '../../screens/event/EventEditorScreen';
import type { Area } from '../area';

export const eventArea: Area = {
  routes: { EventEditor: { screen: () => EventEditorScreen, title: 'Event', path: 'event', modal: true } },
};
