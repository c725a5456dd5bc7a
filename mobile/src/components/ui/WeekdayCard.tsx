import { StyleSheet, useWindowDimensions, type ViewProps } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Card } from './Card';

/** In a narrower window, seven 44-point cells fit only without the screen's side padding. */
const MIN_INSET_WINDOW_WIDTH = 350;

/** A card with a pressable cell for each weekday. In a narrow window, it has the full width. */
export function WeekdayCard({ style, ...props }: ViewProps) {
  const isNarrow = useWindowDimensions().width < MIN_INSET_WINDOW_WIDTH;
  return <Card style={[style, isNarrow && styles.fullWidth]} {...props} />;
}

const styles = StyleSheet.create({
  fullWidth: {
    marginHorizontal: -spacing.lg,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
});
