import type { ProFeature } from '@family-calendar/shared/model';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { currentHousehold } from './useHousehold';

/** Says whether a Pro feature may be used now, and opens the paywall when it may not. */
export function useProGate(): (feature: ProFeature) => boolean {
  const navigation = useNavigation();
  return useCallback(
    (feature) => {
      const { isPro } = currentHousehold();
      if (!isPro) navigation.navigate('Paywall', { feature });
      return isPro;
    },
    [navigation],
  );
}
