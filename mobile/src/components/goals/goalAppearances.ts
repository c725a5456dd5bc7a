import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/ui/Icon';
import type { Area } from '@/theme/palettes';

import { RECORD_APPEARANCES } from '../entries/recordAppearances';

export const GOAL_APPEARANCES: Record<Schemas['GoalMetric'], { area: Area; icon: IconName }> = {
  water_glasses: RECORD_APPEARANCES.water,
  workout_minutes: RECORD_APPEARANCES.workouts,
  step_count: RECORD_APPEARANCES.healthDays,
  meal_count: RECORD_APPEARANCES.meals,
  protein_grams: { area: 'workout', icon: 'food-drumstick-outline' },
  sugar_grams: { area: 'meal', icon: 'candy-off-outline' },
  sleep_minutes: { area: 'sleep', icon: 'weather-night' },
  fasting_hours: RECORD_APPEARANCES.fasts,
  manual: { area: 'goal', icon: 'flag-variant-outline' },
};
