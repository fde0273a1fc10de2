import { RememberHousehold } from '../../screens/onboarding/LastHousehold';
import { WelcomeScreen } from '../../screens/onboarding/WelcomeScreen';
import type { Area } from '../area';

export const onboardingArea: Area = {
  routes: {
    Welcome: {
      screen: () => WelcomeScreen,
      title: 'Welcome',
      path: 'welcome',
      headerless: true,
      stages: ['needsHousehold'],
    },
  },
  background: () => RememberHousehold,
};
