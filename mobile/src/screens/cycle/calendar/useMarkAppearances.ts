import type { ViewStyle } from 'react-native';

import type { DayMark } from '@/domain/cycle/cycle';
import { getTint, useTheme, type Tone } from '@/theme/theme';
import { sizes } from '@/theme/tokens';

interface MarkAppearance {
  band: ViewStyle;
  /** Marks one day inside its band. */
  circle?: ViewStyle;
  tone: Tone;
}

/** Recorded days are filled, and estimates are outlined. */
export function useMarkAppearances(): Record<DayMark, MarkAppearance> {
  const { area } = useTheme().colors;
  const fertileBand = { borderWidth: sizes.border, borderColor: area.goal };
  return {
    period: { band: { backgroundColor: area.cycle }, tone: 'onAccent' },
    spotting: { band: {}, circle: { backgroundColor: getTint('cycle', 'fill') }, tone: 'cycle' },
    predicted: {
      band: { borderWidth: sizes.border, borderStyle: 'dashed', borderColor: area.cycle },
      tone: 'cycle',
    },
    fertile: { band: fertileBand, tone: 'goal' },
    ovulation: {
      band: fertileBand,
      circle: {
        borderWidth: sizes.selectedBorder,
        borderColor: area.goal,
        backgroundColor: getTint('goal', 'soft'),
      },
      tone: 'goal',
    },
  };
}
