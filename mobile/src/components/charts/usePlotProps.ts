import { useFormat } from '@/hooks/useFormat';
import { getTrackColor, useTheme, withOpacity } from '@/theme/theme';
import { opacity, sizes, spacing, typography } from '@/theme/tokens';

import type { Axis } from './axis';

export const PLOT_HEIGHT = 108;
export const AXIS_LABEL_WIDTH = 38;

/** Returns the gifted-charts props for the size, grid and dashed target line that all plots share. */
export function usePlotProps(width: number, axis: Axis, targetValue?: number) {
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const textStyle = { ...typography.tab, color: colors.textMuted };
  return {
    width,
    height: PLOT_HEIGHT,
    endSpacing: 0,
    disableScroll: true,
    allowFontScaling: false,
    maxValue: axis.step * axis.sectionCount,
    noOfSections: axis.sectionCount,
    yAxisLabelTexts: Array.from({ length: axis.sectionCount + 1 }, (_, index) =>
      formatNumber(axis.minimum + index * axis.step),
    ),
    yAxisLabelWidth: AXIS_LABEL_WIDTH,
    yAxisLabelContainerStyle: { justifyContent: 'flex-start' as const },
    yAxisTextStyle: textStyle,
    yAxisThickness: 0,
    xAxisLabelsHeight: 0,
    xAxisColor: getTrackColor(colors),
    rulesColor: getTrackColor(colors),
    rulesType: 'solid',
    showReferenceLine1: targetValue !== undefined,
    referenceLine1Position: targetValue && targetValue - axis.minimum,
    referenceLine1Config: {
      width,
      type: 'dashed',
      thickness: sizes.border,
      dashWidth: spacing.xs,
      dashGap: spacing.xs,
      color: withOpacity(colors.textMuted, opacity.pressed),
    },
  };
}
