import { useWindowDimensions, type ViewProps } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';

const MAX_ROW_FONT_SCALE = 1.3;

/** Lays its children out side by side, or one below the other with the system's large text. */
export function AdaptiveRow(props: ViewProps) {
  const Stack = useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE ? Column : Row;
  return <Stack gap="sm" align="stretch" {...props} />;
}
