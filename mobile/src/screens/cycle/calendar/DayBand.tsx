import { StyleSheet, View } from 'react-native';

import type { DayMark } from '@/domain/cycle/cycle';
import { radius, sizes, spacing } from '@/theme/tokens';

import { useMarkAppearances } from './useMarkAppearances';

interface DayBandProps {
  mark: DayMark;
  joinsPrevious: boolean;
  joinsNext: boolean;
}

/**
 * One day's part of a band. On a joined side the pill extends past the cell and is clipped, because
 * iOS draws a dashed border only if all four sides have it.
 */
export function DayBand({ mark, joinsPrevious, joinsNext }: DayBandProps) {
  const getInset = (isJoined: boolean) => (isJoined ? -sizes.touchTarget : spacing.xxs);
  const insets = { left: getInset(joinsPrevious), right: getInset(joinsNext) };
  return (
    <View style={[StyleSheet.absoluteFill, styles.clip]}>
      <View style={[styles.pill, insets, useMarkAppearances()[mark].band]} />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  pill: { position: 'absolute', top: spacing.xs, bottom: spacing.xs, borderRadius: radius.pill },
});
