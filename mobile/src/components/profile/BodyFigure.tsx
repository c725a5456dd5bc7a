import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import type { Schemas } from '@/api/types';
import { Column } from '@/components/ui/Stack';
import { areaTints, figureColors, type Area } from '@/theme/palettes';

/** Distances from the centre line, except `arm`, which is a thickness. */
interface Build {
  chest: number;
  waist: number;
  hip: number;
  arm: number;
  sweater: Area;
}

const BUILDS: Record<Schemas['BodyType'], Build> = {
  slim: { chest: 11.5, waist: 10, hip: 11.5, arm: 7, sweater: 'goal' },
  average: { chest: 14.5, waist: 14.5, hip: 15, arm: 8.5, sweater: 'coach' },
  athletic: { chest: 19, waist: 11.5, hip: 14.5, arm: 11, sweater: 'water' },
  full: { chest: 18, waist: 26, hip: 21, arm: 11, sweater: 'profile' },
};

const ROUND_STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** A person in a sweater and trousers, who waves. */
export function BodyFigure({
  bodyType,
  height,
}: {
  bodyType: Schemas['BodyType'];
  height: number;
}) {
  const build = BUILDS[bodyType];
  return (
    <Column aria-hidden>
      <Svg width="100%" height={height} viewBox="-50 0 100 136">
        <Legs {...build} />
        <Arms {...build} />
        <Sweater {...build} />
        <Head />
      </Svg>
    </Column>
  );
}

function Legs({ hip }: Build) {
  const ankle = hip / 2 + 1;
  const cuff = hip / 4 + 1.5;
  return [1, -1].map((side) => (
    <G key={side} transform={`scale(${side} 1)`}>
      <Ellipse cx={ankle + 2} cy={131} rx={cuff + 2.5} ry={4} fill={figureColors.shoes} />
      <Path
        d={`M-1 80H${hip - 0.5}Q${hip + 1} 100 ${ankle + cuff} 128H${ankle - cuff}L0.5 96H-1Z`}
        fill={figureColors.trousers}
      />
    </G>
  ));
}

function Arms({ chest, waist, hip, arm, sweater }: Build) {
  const shoulder = chest - 2;
  const loweredWrist = Math.max(chest, (waist + hip) / 2) + arm / 2 + 3;
  const raisedWrist = chest + 18;
  return (
    <>
      <Circle cx={loweredWrist} cy={82} r={4.2} fill={figureColors.skin} />
      <Circle cx={-raisedWrist - 0.5} cy={28} r={4.6} fill={figureColors.skin} />
      <Path
        d={`M${shoulder} 45Q${loweredWrist} 50 ${loweredWrist} 75M${-shoulder} 45Q${-raisedWrist} 60 ${-raisedWrist} 36`}
        stroke={areaTints[sweater]}
        strokeWidth={arm}
        {...ROUND_STROKE}
      />
    </>
  );
}

function Sweater({ chest, waist, hip, sweater }: Build) {
  return (
    <>
      <Path
        d={`M0 37Q${chest} 37 ${chest} 48Q${waist} 68 ${hip + 1} 83Q0 88 ${-hip - 1} 83Q${-waist} 68 ${-chest} 48Q${-chest} 37 0 37Z`}
        fill={areaTints[sweater]}
      />
      <Path
        d="M-6 62a6 6 0 0 1 12 0ZM-8.5 65.5h17"
        stroke={figureColors.print}
        strokeWidth={1.6}
        {...ROUND_STROKE}
        fill={figureColors.print}
      />
    </>
  );
}

function Head() {
  return (
    <>
      <Path d="M-4 30h8v8a4 4 0 0 1-8 0Z" fill={figureColors.skin} />
      <Ellipse cx={0} cy={18} rx={14} ry={14.5} fill={figureColors.hair} />
      <Path d="M-11.5 20q10-1 15-8q3 6 8 8a11.5 13.5 0 0 1-23 0Z" fill={figureColors.skin} />
      <Circle cx={-4.4} cy={23} r={1.2} fill={figureColors.face} />
      <Circle cx={4.4} cy={23} r={1.2} fill={figureColors.face} />
      <Path d="M-3 27.5q3 3 6 0" stroke={figureColors.face} strokeWidth={1.2} {...ROUND_STROKE} />
    </>
  );
}
