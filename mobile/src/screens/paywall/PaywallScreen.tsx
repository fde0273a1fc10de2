import type { ReactElement } from 'react';
import { useHousehold } from '../../hooks';
import type { ScreenProps } from '../routeTypes';
import { ProOffer } from './ProOffer';
import { ProStatus } from './ProStatus';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { isPro } = useHousehold();
  const feature = route.params?.feature;
  // Someone who came for a feature goes straight back to it.
  const onStarted = (): void => {
    if (feature && navigation.isFocused()) navigation.goBack();
  };
  return isPro ? <ProStatus /> : <ProOffer feature={feature} onStarted={onStarted} />;
}
