import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Handles Android's back button while the caller is mounted, unless another screen covers the
 * caller's. The most recently mounted caller has priority.
 */
export function useBackButton(onPress: () => void): void {
  const screenNavigation = use(NavigationContext);
  const handlePress = useEffectEvent(() => {
    if (screenNavigation && !screenNavigation.isFocused()) return false;
    onPress();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
}
