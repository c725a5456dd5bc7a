import { daysInWeek } from 'date-fns/constants';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { computeAxis, listGoalBounds } from '@/components/charts/axis';
import { usePlotProps } from '@/components/charts/usePlotProps';
import { areaTints } from '@/theme/palettes';
import { TINT_OPACITIES, useTheme } from '@/theme/theme';
import { radius } from '@/theme/tokens';

import { memoizeByValue } from './memoizeByValue';
import { listSegments } from './segments';

const LINE_THICKNESS = 2.5;
const POINT_BORDER_WIDTH = 1.5;
const WEEK_POINT_SIZE = 9;
const MONTH_POINT_SIZE = 6;

/** Every value is in the user's weight unit. Both lists have one item for each day. */
interface TrendPlotProps {
  width: number;
  weights: (number | null)[];
  trend: (number | null)[];
  goal?: number;
}

export const TrendPlot = memoizeByValue(function TrendPlot(props: TrendPlotProps) {
  const { width, weights, trend, goal } = props;
  const { colors } = useTheme();
  const goalBounds = goal === undefined ? [] : listGoalBounds(goal);
  const allValues = [...weights, ...trend, ...goalBounds].filter((value) => value !== null);
  const axis = computeAxis(Math.min(...allValues), Math.max(...allValues));
  const plotProps = usePlotProps(width, axis, goal);
  const dayWidth = width / weights.length;
  const pointSize = weights.length > daysInWeek ? MONTH_POINT_SIZE : WEEK_POINT_SIZE;
  const pointStyle = {
    width: pointSize,
    height: pointSize,
    borderRadius: radius.pill,
    borderWidth: POINT_BORDER_WIDTH,
    borderColor: colors.area.weight,
    backgroundColor: colors.surface,
  };

  function toPoints(values: (number | null)[]) {
    return values.map((value) => ({
      value: value === null ? 0 : value - axis.minimum,
      hideDataPoint: value === null,
    }));
  }

  const trendLines = listSegments(trend)
    .filter(({ startIndex, endIndex }) => startIndex < endIndex)
    .map((segment) => ({
      ...segment,
      data: toPoints(trend),
      color: colors.area.weight,
      hideDataPoints: true,
      areaChart: true,
    }));

  return (
    <LineChart
      // LineChart keeps the paths of its previous `dataSet`, so new data needs a new instance.
      key={JSON.stringify(props)}
      {...plotProps}
      dataSet={[...trendLines, { data: toPoints(weights), color: 'transparent' }]}
      initialSpacing={dayWidth / 2}
      spacing={dayWidth}
      thickness={LINE_THICKNESS}
      strokeLinecap="round"
      startFillColor={areaTints.weight}
      endFillColor={areaTints.weight}
      startOpacity={TINT_OPACITIES.border}
      endOpacity={TINT_OPACITIES.none}
      dataPointsWidth={pointSize}
      dataPointsHeight={pointSize}
      customDataPoint={() => <View style={pointStyle} />}
    />
  );
});
