import type { Schemas } from '@/api/types';
import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { findActivityIcon } from '@/components/entries/workout/activityIcons';
import { HEALTH_APPEARANCES } from '@/components/health/healthAppearances';
import type { IconName } from '@/components/ui/Icon';
import type { Area } from '@/theme/palettes';

interface Appearance {
  area: Area;
  icon: IconName;
}

const TOPIC_APPEARANCES: Record<Schemas['QueryTopic'], Appearance> = {
  meals: RECORD_APPEARANCES.meals,
  workouts: RECORD_APPEARANCES.workouts,
  water: RECORD_APPEARANCES.water,
  weight: RECORD_APPEARANCES.weights,
  fasting: RECORD_APPEARANCES.fasts,
  cycle: RECORD_APPEARANCES.cycleDays,
  promises: RECORD_APPEARANCES.promises,
  goals: { area: 'goal', icon: 'flag-outline' },
  steps: HEALTH_APPEARANCES.steps,
  sleep: HEALTH_APPEARANCES.sleep,
  mood: RECORD_APPEARANCES.moodDays,
  measurements: RECORD_APPEARANCES.measurements,
  diary: { area: 'coach', icon: 'notebook-outline' },
  streak: { area: 'coach', icon: 'fire' },
};

export function getQueryAppearance({ topic, activityId }: Schemas['QueryCard']): Appearance {
  // A newer server can send a topic that this version lacks.
  const { area, icon } = TOPIC_APPEARANCES[topic] ?? TOPIC_APPEARANCES.diary;
  return { area, icon: (activityId && findActivityIcon(activityId)) || icon };
}
