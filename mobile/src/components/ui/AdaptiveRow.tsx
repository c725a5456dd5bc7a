import type { ComponentProps } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';

import { Column, Row } from './Stack';

const MAX_ROW_FONT_SCALE = 1.3;

/** Gives children equal widths in the row. Unlike `flex: 1`, it keeps their heights in the column. */
export const ADAPTIVE_ROW_ITEM: ViewStyle = { width: '100%', flexShrink: 1 };

export function useIsStacked(): boolean {
  return useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;
}

/** Lays its children out side by side, or one below the other with the system's large text. */
export function AdaptiveRow(props: ComponentProps<typeof Row>) {
  const Stack = useIsStacked() ? Column : Row;
  return <Stack gap="sm" align="stretch" {...props} />;
}
