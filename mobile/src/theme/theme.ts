import { createContext, use } from 'react';

import {
  areaTints,
  darkColors,
  fixedColors,
  lightColors,
  type Area,
  type Colors,
} from './palettes';

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
}

export const themes: Record<Theme['colorScheme'], Theme> = {
  light: { colorScheme: 'light', colors: lightColors },
  dark: { colorScheme: 'dark', colors: darkColors },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** A foreground colour by name: a text role, a status, or an area. */
export type Tone = 'text' | 'textMuted' | 'accent' | 'onAccent' | 'warning' | 'success' | Area;

function isArea(tone: Tone): tone is Area {
  return tone in areaTints;
}

export function useToneColor(tone: Tone): string {
  const { colors } = useTheme();
  return isArea(tone) ? colors.area[tone] : colors[tone];
}

/** `color` must be #RRGGBB. */
export function withOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export const TINT_OPACITIES = {
  none: 0,
  faint: 0.04,
  soft: 0.14,
  glow: 0.2,
  fill: 0.22,
  border: 0.35,
} as const;

export function getTint(area: Area, strength: keyof typeof TINT_OPACITIES): string {
  return withOpacity(areaTints[area], TINT_OPACITIES[strength]);
}

export const shadows = {
  raised: `0 1px 4px ${withOpacity(fixedColors.black, 0.12)}`,
  soft: `0 4px 12px ${withOpacity(fixedColors.black, 0.08)}`,
  floating: `0 6px 20px ${withOpacity(fixedColors.black, 0.14)}`,
} as const;

/** The unfilled part of a bar or segmented control. Translucent, so that it suits any fill. */
export function getTrackColor(colors: Colors): string {
  return withOpacity(colors.textMuted, 0.08);
}
