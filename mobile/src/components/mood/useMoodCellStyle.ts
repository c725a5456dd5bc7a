import type { ViewStyle } from 'react-native';

import type { Mood } from '@/domain/mood/mood';
import { areaTints } from '@/theme/palettes';
import { useTheme, withOpacity } from '@/theme/theme';
import { sizes } from '@/theme/tokens';

const MOOD_OPACITIES: Record<Mood, number> = {
  awful: 0.1,
  low: 0.2,
  okay: 0.36,
  good: 0.56,
  great: 0.78,
};

/** Returns a function that styles a calendar cell: the better the mood, the stronger its fill. */
export function useMoodCellStyle(): (mood: Mood | null | undefined) => ViewStyle {
  const { colors } = useTheme();
  return (mood) =>
    mood
      ? { backgroundColor: withOpacity(areaTints.sleep, MOOD_OPACITIES[mood]) }
      : { borderWidth: sizes.border, borderStyle: 'dashed', borderColor: colors.border };
}
