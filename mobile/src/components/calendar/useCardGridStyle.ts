import { useWindowDimensions, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/tokens';

/** In a narrower window, seven 44-point cells need part of the card's padding. */
const MIN_ALIGNED_WINDOW_WIDTH = 375;

/** Returns the style that aligns a `DateGrid` of pressable cells with its card's content. */
export function useCardGridStyle(): ViewStyle {
  const isNarrow = useWindowDimensions().width < MIN_ALIGNED_WINDOW_WIDTH;
  return { marginHorizontal: -(isNarrow ? spacing.md : spacing.xxs) };
}
