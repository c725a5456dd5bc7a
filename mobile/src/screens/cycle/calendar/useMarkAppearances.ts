import type { ViewStyle } from 'react-native';

import type { DayMark } from '@/domain/cycle/cycle';
import { getTint, useTheme, type Tone } from '@/theme/theme';
import { sizes } from '@/theme/tokens';

export function useMarkAppearances(): Record<DayMark, { style: ViewStyle; tone: Tone }> {
  const { area } = useTheme().colors;
  return {
    period: { style: { backgroundColor: area.cycle }, tone: 'onAccent' },
    spotting: { style: { backgroundColor: getTint('cycle', 'fill') }, tone: 'cycle' },
    predicted: {
      style: { borderWidth: sizes.border, borderStyle: 'dashed', borderColor: area.cycle },
      tone: 'cycle',
    },
    fertile: { style: { backgroundColor: getTint('goal', 'fill') }, tone: 'goal' },
    ovulation: { style: { backgroundColor: area.goal }, tone: 'onAccent' },
  };
}
