import type { ViewStyle } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import type { DayStatus } from '@/domain/promises/checks';
import type { Colors } from '@/theme/palettes';
import { getTint, getTrackColor } from '@/theme/theme';

export const REST_ICON: IconName = 'weather-night';

/** The fill of a date that is not in the future. */
export function getDayFill(status: DayStatus, colors: Colors): ViewStyle {
  const fills = {
    done: colors.area.goal,
    rest: getTint('sleep', 'fill'),
    open: getTrackColor(colors),
    optional: getTrackColor(colors),
    off: undefined,
  };
  return { backgroundColor: fills[status] };
}
