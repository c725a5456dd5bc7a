import { memo } from 'react';
import { Circle, Path, Polygon, Polyline, Rect } from 'react-native-svg';

import { splitAtGaps, type TrendPoint } from '@/domain/stats/trends';
import { areaTints, type Area } from '@/theme/palettes';
import { TINT_OPACITIES, useToneColor } from '@/theme/theme';
import { radius } from '@/theme/tokens';

import { PLOT_HEIGHT, type Scales } from './scales';

const LINE_THICKNESS = 2.5;
const BAR_SHARE = 0.66;
const MAX_BAR_WIDTH = 22;
const BAR_OPACITY = 0.75;
/** Shows that a day's value is 0, and not missing. */
const MIN_BAR_HEIGHT = 2;
const MAX_LARGE_DOT_COUNT = 45;
const DOT_DIAMETERS = { large: 6, small: 3.5 };
const DOT_OPACITY = 0.4;
const MEASUREMENT_DOT_RADIUS = 3;

interface MarksProps {
  area: Area;
  points: TrendPoint[];
  scales: Scales;
}

export const BarMarks = memo(function BarMarks({ area, points, scales }: MarksProps) {
  const color = useToneColor(area);
  return points.map((point) => {
    const width = Math.min(scales.getBucketWidth(point) * BAR_SHARE, MAX_BAR_WIDTH);
    const height = Math.max(PLOT_HEIGHT - scales.getY(point.value ?? 0), MIN_BAR_HEIGHT);
    return (
      <Rect
        key={point.startDate}
        x={scales.getCenterX(point) - width / 2}
        y={PLOT_HEIGHT - height}
        width={width}
        height={height}
        rx={Math.min(radius.tail, width / 2)}
        fill={color}
        opacity={BAR_OPACITY}
      />
    );
  });
});

/** A dot for each weigh-in, and the moving average as a line that breaks where it has no value. */
export const WeightMarks = memo(function WeightMarks({ area, points, scales }: MarksProps) {
  const color = useToneColor(area);
  // One path of zero-length strokes with round caps, so that a year is not 365 native views.
  const dots = points.flatMap((point) =>
    point.value === null ? [] : [`M${scales.getCenterX(point)} ${scales.getY(point.value)}h0.01`],
  );
  return (
    <>
      {splitAtGaps(points).map((run) => (
        <AreaLine key={run[0]?.startDate} area={area} points={run} scales={scales} />
      ))}
      <Path
        d={dots.join('')}
        stroke={color}
        strokeOpacity={DOT_OPACITY}
        strokeLinecap="round"
        strokeWidth={DOT_DIAMETERS[dots.length > MAX_LARGE_DOT_COUNT ? 'small' : 'large']}
      />
    </>
  );
});

/** Measurements and moods can be days or weeks apart, so one line joins them all. */
export const MeasurementMarks = memo(function MeasurementMarks(props: MarksProps) {
  const { area, points, scales } = props;
  const color = useToneColor(area);
  return (
    <>
      <AreaLine {...props} />
      {points.length <= MAX_LARGE_DOT_COUNT &&
        points.map((point) => (
          <Circle
            key={point.startDate}
            cx={scales.getCenterX(point)}
            cy={scales.getY(point.value ?? 0)}
            r={MEASUREMENT_DOT_RADIUS}
            fill={color}
          />
        ))}
    </>
  );
});

function AreaLine({ area, points, scales }: MarksProps) {
  const color = useToneColor(area);
  const vertices = points.map((point) => [
    scales.getCenterX(point),
    scales.getY(point.movingAverage ?? point.value ?? 0),
  ]);
  const baseline = [vertices.at(-1), vertices[0]].map((vertex) => [vertex?.[0], PLOT_HEIGHT]);
  return (
    <>
      <Polygon
        points={[...vertices, ...baseline].join(' ')}
        fill={areaTints[area]}
        fillOpacity={TINT_OPACITIES.soft}
      />
      <Polyline
        points={vertices.join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={LINE_THICKNESS}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
