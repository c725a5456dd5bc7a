import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { fixedColors } from '@/theme/palettes';
import { useTheme } from '@/theme/theme';

import { SCENE_PROPS } from './scene';

const STARS = [
  { cx: 208, cy: 16, r: 1.2 },
  { cx: 232, cy: 46, r: 0.9 },
  { cx: 258, cy: 22, r: 1.6 },
  { cx: 290, cy: 40, r: 0.9 },
  { cx: 312, cy: 14, r: 1.2 },
  { cx: 340, cy: 34, r: 1.6 },
  { cx: 334, cy: 68, r: 0.9 },
  { cx: 196, cy: 76, r: 1.1 },
  { cx: 132, cy: 84, r: 0.8 },
];
const CLOUD_TRANSFORMS = ['translate(176 76)', 'translate(316 40) scale(0.75)'];
const BIRD_TRANSFORMS = ['translate(214 54)', 'translate(229 44) scale(0.75)'];

export function Stars() {
  return (
    <Svg {...SCENE_PROPS}>
      {STARS.map((star) => (
        <Circle key={star.cx} {...star} fill={fixedColors.white} />
      ))}
    </Svg>
  );
}

export function Clouds() {
  const opacity = useTheme().colorScheme === 'dark' ? 0.22 : 0.8;
  return (
    <Svg {...SCENE_PROPS}>
      {CLOUD_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform} fill={fixedColors.white} opacity={opacity}>
          <Rect width={48} height={12} rx={6} />
          <Circle cx={17} cy={2} r={9} />
          <Circle cx={31} cy={3} r={6.5} />
        </G>
      ))}
    </Svg>
  );
}

export function Birds() {
  const { colors } = useTheme();
  return (
    <Svg {...SCENE_PROPS}>
      {BIRD_TRANSFORMS.map((transform) => (
        <Path
          key={transform}
          d="M-7 0 Q-3 -4 0 1 Q3 -4 7 0"
          transform={transform}
          fill="none"
          stroke={colors.textMuted}
          strokeWidth={1.4}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
