import type { DimensionValue } from 'react-native';
import Animated from 'react-native-reanimated';

import { getTrackColor, useTheme } from '@/theme/theme';
import { radius } from '@/theme/tokens';

import { usePulseStyle } from './usePulseStyle';

/** A pulsing block with the size of the content that is loading. */
export function Skeleton({ height, width }: { height: number; width?: DimensionValue }) {
  const backgroundColor = getTrackColor(useTheme().colors);
  const style = { height, width, backgroundColor, borderRadius: radius.card };
  return <Animated.View aria-busy style={[style, usePulseStyle()]} />;
}
