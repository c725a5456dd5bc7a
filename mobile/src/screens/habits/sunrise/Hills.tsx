import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';

import type { Sky } from '@/theme/skies';

import { SCENE_HEIGHT, SCENE_PROPS, SCENE_WIDTH } from './scene';

type GetRidgeY = (x: number) => number;

const getFarRidgeY: GetRidgeY = (x) => 112 - 8 * Math.sin(x / 44 + 0.1);
const getNearRidgeY: GetRidgeY = (x) => 138 - 6 * Math.sin(x / 52 - 2.2);

const RIDGE_STEP = 6;
const FAR_HILL_PATH = buildHillPath(getFarRidgeY);
const NEAR_HILL_PATH = buildHillPath(getNearRidgeY);

/** In the order in which the trees appear. Odd indexes are on the far hill. */
const TREE_XS = [
  186, 62, 204, 76, 330, 112, 48, 48, 345, 342, 170, 150, 96, 90, 252, 328, 64, 164, 128, 126, 222,
  34, 310, 186, 28, 20, 272, 354, 146, 200,
];

export function Hills({ sky, treeCount }: { sky: Sky; treeCount: number }) {
  const treeXs = TREE_XS.slice(0, treeCount);
  const farXs = treeXs.filter((_, index) => index % 2 === 1);
  const nearXs = treeXs.filter((_, index) => index % 2 === 0);
  return (
    <Svg {...SCENE_PROPS}>
      <Path d={FAR_HILL_PATH} fill={sky.farHill} />
      {farXs.map((x) => (
        <Tree key={x} x={x} y={getFarRidgeY(x)} scale={0.7} color={sky.farTree} />
      ))}
      <Path d={NEAR_HILL_PATH} fill={sky.nearHill} />
      {nearXs.map((x) => (
        <Tree key={x} x={x} y={getNearRidgeY(x)} scale={1} color={sky.nearTree} />
      ))}
    </Svg>
  );
}

/** Its shape and size follow from `x`, so that neighbours differ. */
function Tree({ x, y, scale, color }: { x: number; y: number; scale: number; color: string }) {
  const size = scale * (0.85 + (x % 5) * 0.07);
  return (
    <G transform={`translate(${x} ${y}) scale(${size})`} fill={color}>
      <Rect x={-1} y={-6} width={2} height={8} />
      {x % 3 === 0 ? (
        <Ellipse cx={0} cy={-11} rx={6} ry={7.5} />
      ) : (
        <Path d="M0 -22 L5 -12 H3 L7 -4 H-7 L-3 -12 H-5 Z" />
      )}
    </G>
  );
}

function buildHillPath(getRidgeY: GetRidgeY): string {
  const points = Array.from({ length: SCENE_WIDTH / RIDGE_STEP + 1 }, (_, index) => {
    const x = index * RIDGE_STEP;
    return `L${x} ${getRidgeY(x).toFixed(2)}`;
  });
  return `M0 ${SCENE_HEIGHT} ${points.join(' ')} V${SCENE_HEIGHT} Z`;
}
