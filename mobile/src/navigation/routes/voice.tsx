import { VoiceScreen } from '../../screens/voice/VoiceScreen';
import type { Area } from '../area';

export const voiceArea: Area = {
  routes: {
    Voice: { screen: () => VoiceScreen, title: 'Add by voice', path: 'voice', modal: true, pro: 'voice' },
  },
};
