import { BarChart } from 'react-native-gifted-charts';

import { computeAxis } from '@/components/charts/axis';
import { usePlotProps } from '@/components/charts/usePlotProps';
import { sumBy } from '@/domain/numbers';
import type { Area } from '@/theme/palettes';
import { useTheme, withOpacity } from '@/theme/theme';
import { radius } from '@/theme/tokens';

import { memoizeByValue } from './memoizeByValue';

const MAX_BAR_WIDTH = 18;
const PAST_BAR_OPACITY = 0.62;
/** Shares of one day's width. */
const SINGLE_BAR_SHARES = [0.62];
const PAIRED_BAR_SHARES = [0.46, 0.24];
const PAIR_GAP_SHARE = 0.05;

export interface BarSeries {
  area: Area;
  /** One for each day. */
  values: (number | null)[];
}

interface BarPlotProps {
  width: number;
  /** A second series is drawn as a narrow bar beside the first. */
  series: [BarSeries] | [BarSeries, BarSeries];
  targetValue?: number;
  /** The index of today, or -1. */
  todayIndex: number;
}

export const BarPlot = memoizeByValue(function BarPlot(props: BarPlotProps) {
  const { width, series, targetValue, todayIndex } = props;
  const { colors } = useTheme();
  const allValues = series.flatMap(({ values }) => values.map((value) => value ?? 0));
  const axis = computeAxis(0, Math.max(...allValues, targetValue ?? 0));
  const plotProps = usePlotProps(width, axis, targetValue);

  const dayWidth = width / series[0].values.length;
  const shares = series.length === 1 ? SINGLE_BAR_SHARES : PAIRED_BAR_SHARES;
  const barWidths = shares.map((share) => Math.min(share * dayWidth, MAX_BAR_WIDTH));
  const pairGap = (series.length - 1) * PAIR_GAP_SHARE * dayWidth;
  const dayGap = dayWidth - pairGap - sumBy(barWidths, (barWidth) => barWidth);
  const bars = series[0].values.flatMap((_, dayIndex) =>
    series.map(({ area, values }, seriesIndex) => {
      const isMuted = seriesIndex === 0 && dayIndex !== todayIndex;
      return {
        value: values[dayIndex] ?? 0,
        barWidth: barWidths[seriesIndex],
        spacing: seriesIndex === series.length - 1 ? dayGap : pairGap,
        frontColor: withOpacity(colors.area[area], isMuted ? PAST_BAR_OPACITY : 1),
      };
    }),
  );
  // `initialSpacing` pads an absolutely positioned view, so its effect differs between platforms.
  const leadingSpacer = { value: 0, barWidth: dayGap / 2 };

  return (
    <BarChart
      {...plotProps}
      data={[leadingSpacer, ...bars]}
      initialSpacing={0}
      spacing={0}
      barBorderRadius={radius.tail}
      disablePress
    />
  );
});
