import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';

import { closeAllSheets } from '@/stores/overlays';

/** The returned function opens a screen, and calls `onReturn` once the user is back from it. */
export function useNavigateFromSheet() {
  const navigation = use(NavigationContainerRefContext);
  return <Name extends keyof ReactNavigation.RootParamList>(
    name: Name,
    params: ReactNavigation.RootParamList[Name],
    onReturn: () => void,
  ): void => {
    const originKey = navigation?.getCurrentRoute()?.key;
    const unsubscribe = navigation?.addListener('state', () => {
      if (navigation.getRootState()?.routes.some((route) => route.name === name)) return;
      unsubscribe?.();
      if (navigation.getCurrentRoute()?.key === originKey) onReturn();
    });
    closeAllSheets();
    navigation?.dispatch(CommonActions.navigate(name, params));
  };
}
