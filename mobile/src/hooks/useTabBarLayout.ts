import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme/tokens';

/** `clearance` is the height that content must leave free for the floating tab bar. */
export function useTabBarLayout(): { bottomOffset: number; clearance: number } {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return { bottomOffset, clearance: bottomOffset + sizes.tabBar };
}
