import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useToneColor, type Tone } from '@/theme/theme';
import { sizes } from '@/theme/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof sizes.icon;
  tone?: Tone;
}

/** An icon grows with the system's text size, but must still fit the circle around it. */
const MAX_ICON_SCALE = 1.25;

/** Decorative: the control or text beside it carries the meaning for a screen reader. */
export function Icon({ name, size = 'md', tone = 'text' }: IconProps) {
  const color = useToneColor(tone);
  return (
    <MaterialCommunityIcons
      name={name}
      size={sizes.icon[size]}
      color={color}
      allowFontScaling
      maxFontSizeMultiplier={MAX_ICON_SCALE}
      aria-hidden
    />
  );
}
