import { useNavigation } from '@react-navigation/native';

import type { Feature } from '@/api/types';
import { closeAllSheets } from '@/stores/overlays';

import { useAccount } from './useAccount';

export function useHasFeature(feature: Feature): boolean {
  return useAccount((account) => account.entitlement.features.includes(feature));
}

export function useOpenPaywall(): () => void {
  const navigation = useNavigation();
  return () => {
    closeAllSheets();
    navigation.navigate('Paywall');
  };
}
