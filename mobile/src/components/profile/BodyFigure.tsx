import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { Schemas } from '@/api/types';
import { Column } from '@/components/ui/Stack';
import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';
import { useToneColor } from '@/theme/theme';

type Point = [x: number, y: number];

/** Distances from the centre line, except `arm`, which is a thickness. */
interface Proportions {
  chest: number;
  waist: number;
  hip: number;
  arm: number;
}

const PROPORTIONS: Record<Schemas['BodyType'], Proportions> = {
  slim: { chest: 12, waist: 9.5, hip: 14, arm: 6 },
  average: { chest: 14, waist: 12.5, hip: 17.5, arm: 7 },
  athletic: { chest: 16, waist: 11, hip: 17, arm: 9 },
  full: { chest: 17.5, waist: 19, hip: 23.5, arm: 9.5 },
};

const HEAD_PATH = 'M0 1c11.5 0 11 16 4.5 21q-4.5 3.5-9 0C-11 17-11.5 1 0 1Z';
const REGULAR_HEIGHT = 148;
const SMALL_HEIGHT = 96;

/** A faceless silhouette that fades out above the knees. Only its proportions vary. */
export function BodyFigure({ bodyType }: { bodyType: Schemas['BodyType'] }) {
  const color = useToneColor('coach');
  const gradientId = useId();
  const height = useIsSmallWindow() ? SMALL_HEIGHT : REGULAR_HEIGHT;
  const bodyPath = buildSymmetricPath(listOutlinePoints(PROPORTIONS[bodyType]));
  return (
    <Column aria-hidden>
      <Svg width="100%" height={height} viewBox="-40 0 80 136">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={0.8} />
            <Stop offset={0.65} stopColor={color} stopOpacity={0.5} />
            <Stop offset={0.9} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={HEAD_PATH + bodyPath} fill={`url(#${gradientId})`} />
      </Svg>
    </Column>
  );
}

/** Returns the control points of the outline's right half, clockwise from the neck. */
function listOutlinePoints({ chest, waist, hip, arm }: Proportions): Point[] {
  const neck = 2.2 + arm / 4;
  const shoulder = chest + arm;
  const elbow = Math.max(chest, waist) + 2.5;
  const wrist = hip + 3.5;
  return Object.values<Point>({
    neckTop: [neck, 18],
    neckBase: [neck, 28.5],
    collarbone: [chest - 3, 31.5],
    shoulder: [shoulder - 0.5, 34],
    upperArm: [shoulder + 1, 50],
    outerElbow: [elbow + arm, 64],
    outerForearm: [(elbow + wrist) / 2 + arm, 76],
    outerWrist: [wrist + 4, 90],
    knuckles: [wrist + 5.5, 97],
    fingertips: [wrist + 2, 105],
    palm: [wrist - 0.5, 98],
    innerWrist: [wrist + 0.5, 90],
    innerForearm: [(elbow + wrist) / 2, 77],
    innerElbow: [elbow, 64],
    innerUpperArm: [chest + 1, 50],
    armpit: [chest, 45],
    ribs: [chest, 56],
    waist: [waist - 0.5, 67],
    hip: [hip, 83],
    outerThigh: [hip + 1, 100],
    outerKnee: [hip - 3, 126],
    outerCalf: [hip - 4, 150],
    innerCalf: [3, 150],
    innerKnee: [2.5, 126],
    innerThigh: [1, 106],
    inseam: [0.5, 97],
  });
}

/** Mirrors `rightHalf` and joins the midpoints of neighbouring points with quadratic curves. */
function buildSymmetricPath(rightHalf: Point[]): string {
  const leftHalf = rightHalf.map(([x, y]): Point => [-x, y]).reverse();
  const points = [...rightHalf, ...leftHalf];
  const curves = points.map(([x, y], index) => {
    const [nextX, nextY] = points[index + 1] ?? [x, y];
    return `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
  });
  return `M${points[0]?.join(' ')}${curves.join('')}Z`;
}
