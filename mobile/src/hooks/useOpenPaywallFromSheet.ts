import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, type ReactElement } from 'react';

import { openSheet } from '@/stores/overlays';

import { useOpenPaywall } from './useFeature';

/** The returned function opens the Paywall, and then `sheet` once the user is back from it. */
export function useOpenPaywallFromSheet(): (sheet: ReactElement) => void {
  const navigation = use(NavigationContainerRefContext);
  const openPaywall = useOpenPaywall();
  return (sheet) => {
    const originKey = navigation?.getCurrentRoute()?.key;
    const unsubscribe = navigation?.addListener('state', () => {
      if (navigation.getRootState()?.routes.some(({ name }) => name === 'Paywall')) return;
      unsubscribe?.();
      if (navigation.getCurrentRoute()?.key === originKey) openSheet(sheet);
    });
    openPaywall();
  };
}
