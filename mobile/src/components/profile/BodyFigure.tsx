import Svg, { Circle, G, Path } from 'react-native-svg';

import type { Schemas } from '@/api/types';
import { fixedColors } from '@/theme/palettes';
import { getTint, useTheme } from '@/theme/theme';

import { Column } from '../Stack';

/** Distances from the centre line, except `arm`, which is a thickness. */
interface Proportions {
  shoulder: number;
  waist: number;
  hip: number;
  arm: number;
}

const PROPORTIONS: Record<Schemas['BodyType'], Proportions> = {
  slim: { shoulder: 11, waist: 8.5, hip: 10, arm: 4.5 },
  average: { shoulder: 13, waist: 12, hip: 13.5, arm: 6 },
  athletic: { shoulder: 16.5, waist: 10.5, hip: 13, arm: 7.5 },
  full: { shoulder: 15, waist: 18.5, hip: 19, arm: 8 },
};

/** Every figure has the same height, pose, clothes and smile; only the proportions differ. */
export function BodyFigure({ bodyType }: { bodyType: Schemas['BodyType'] }) {
  const proportions = PROPORTIONS[bodyType];
  return (
    <Column align="center" aria-hidden>
      <Svg width={104} height={146} viewBox="-47 0 94 132">
        <Circle cy={72} r={46} fill={getTint('coach', 'soft')} />
        <HalfBody {...proportions} />
        <G transform="scale(-1 1)">
          <HalfBody {...proportions} />
        </G>
        <Path d="M0 20v9" stroke={fixedColors.logoTop} strokeWidth={8} strokeLinecap="round" />
        <Circle cy={14} r={10.5} fill={fixedColors.logoTop} />
        <Path
          d="M-3.6 12.5v.8M3.6 12.5v.8M-3 17.5q3 2.8 6 0"
          fill="none"
          stroke={fixedColors.black}
          strokeOpacity={0.7}
          strokeWidth={1.4}
          strokeLinecap="round"
        />
      </Svg>
    </Column>
  );
}

/** Shapes start 1 unit past the centre line, so that the mirrored halves show no seam. */
function HalfBody({ shoulder, waist, hip, arm }: Proportions) {
  const { colors } = useTheme();
  const joint = shoulder - 1;
  const elbow = Math.max(shoulder, waist) + arm / 2 + 3;
  const ankle = hip / 2 + 1;
  const armPath = `M${joint} 35 Q${elbow + 1} 52 ${elbow + 1} 74`;
  const sleevePath = `M${joint - 1} 35 L${(joint + elbow) / 2 - 1} 43`;
  const legPath = `M-1 68 H${hip} C${hip + 1.5} 84 ${ankle + arm} 100 ${ankle + arm / 2 + 1} 122
    H${ankle - arm / 2} C2 106 1.5 94 0.5 82 H-1 Z`;
  const torsoPath = `M-1 28 H4 Q${shoulder} 29 ${shoulder} 38 C${shoulder} 46 ${waist} 50 ${waist} 58
    C${waist} 64 ${hip + 0.5} 66 ${hip + 0.5} 70 Q${hip / 2} 73 -1 73 Z`;
  return (
    <G fill="none" strokeLinecap="round">
      <Path d={armPath} stroke={fixedColors.logoTop} strokeWidth={arm} />
      <Path d={legPath} fill={colors.textMuted} />
      <Path d={`M${ankle - 0.5} 124.5 h5`} stroke={colors.text} strokeWidth={5.5} />
      <Path d={sleevePath} stroke={fixedColors.logoBottom} strokeWidth={arm + 3.5} />
      <Path d={torsoPath} fill={fixedColors.logoBottom} />
    </G>
  );
}
