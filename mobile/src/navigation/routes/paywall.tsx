import { PaywallScreen } from '../../screens/paywall/PaywallScreen';
import { ProOffer } from '../../screens/paywall/ProOffer';
import type { Area } from '../area';

export const paywallArea: Area = {
  routes: { Paywall: { screen: () => PaywallScreen, title: 'Subscription', path: 'pro', modal: true } },
  locked: () => ProOffer,
};
