import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { fixedColors } from '@/theme/palettes';
import { sizes } from '@/theme/tokens';

/** A sunrise in a speech bubble. */
export function Logo({ size }: { size: keyof typeof sizes.logo }) {
  const gradientId = useId();
  return (
    <Svg width={sizes.logo[size]} height={sizes.logo[size]} viewBox="0 0 64 64" aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={fixedColors.logoTop} />
          <Stop offset="1" stopColor={fixedColors.logoBottom} />
        </LinearGradient>
      </Defs>
      <Path
        d="M32 1a31 31 0 0 1 0 62H6a5 5 0 0 1-5-5V32A31 31 0 0 1 32 1z"
        fill={`url(#${gradientId})`}
      />
      <Path d="M21 39a11 11 0 0 1 22 0z" fill={fixedColors.logoMark} />
      <Path
        d="M15 46h34M32 16v5M18 22l3.5 3.5M46 22l-3.5 3.5"
        stroke={fixedColors.logoMark}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
