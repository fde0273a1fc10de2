import { MAGIC_LINK_PATH } from '@family-calendar/shared/protocol';
import { AccountMakerScreen } from '../../screens/signIn/AccountMakerScreen';
import { LinkFollowUp } from '../../screens/signIn/LinkFollowUp';
import { SignInScreen } from '../../screens/signIn/SignInScreen';
import type { Area } from '../area';

export const signInArea: Area = {
  routes: {
    SignIn: {
      screen: () => SignInScreen,
      title: 'Sign in',
      path: MAGIC_LINK_PATH,
      headerless: true,
      stages: ['signedOut'],
    },
    AccountMaker: {
      screen: () => AccountMakerScreen,
      title: 'Did you make this account?',
      path: 'account-maker',
      headerless: true,
      stages: ['needsAnswer'],
    },
  },
  background: () => LinkFollowUp,
};
