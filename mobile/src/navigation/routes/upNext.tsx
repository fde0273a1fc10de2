import { Nudges } from '../../screens/upNext/Nudges';
import { NudgeSettingsScreen } from '../../screens/upNext/NudgeSettingsScreen';
import type { Area } from '../area';

export const upNextArea: Area = {
  routes: {
    NudgeSettings: {
      screen: () => NudgeSettingsScreen,
      title: 'Notifications',
      path: 'settings/notifications',
      modal: true,
    },
  },
  background: () => Nudges,
};
