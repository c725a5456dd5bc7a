import type { IconName } from '@/components/ui/Icon';
import type { Topic } from '@/domain/profile/tracking';
import type { Area } from '@/theme/palettes';

import { RECORD_APPEARANCES } from '../entries/recordAppearances';
import { HEALTH_APPEARANCES } from '../health/healthAppearances';

export const TOPIC_APPEARANCES: Record<Topic, { area: Area; icon: IconName }> = {
  meals: RECORD_APPEARANCES.meals,
  calories: { area: 'meal', icon: 'fire' },
  weight: RECORD_APPEARANCES.weights,
  workouts: RECORD_APPEARANCES.workouts,
  water: RECORD_APPEARANCES.water,
  mood: RECORD_APPEARANCES.moodDays,
  sleep: HEALTH_APPEARANCES.sleep,
  steps: HEALTH_APPEARANCES.steps,
  fasting: RECORD_APPEARANCES.fasts,
  cycle: RECORD_APPEARANCES.cycleDays,
};
