import { CALORIE_METRICS } from '@/api/generated/constants';
import type { Schemas } from '@/api/types';

import { mentionsCalories } from '../profile/redactText';
import type { Topic, Tracking } from '../profile/tracking';

const TOPICS_BY_SETTING: Record<Schemas['SettingCard']['setting'], Topic> = {
  calorieTarget: 'calories',
  proteinTargetG: 'calories',
  fatTargetG: 'calories',
  waterTargetGlasses: 'water',
  glassMl: 'water',
  goalWeightKg: 'weight',
};

const TOPICS_BY_QUERY_TOPIC: Partial<Record<Schemas['QueryTopic'], Topic>> = {
  meals: 'meals',
  workouts: 'workouts',
  water: 'water',
  weight: 'weight',
  measurements: 'weight',
  fasting: 'fasting',
  steps: 'steps',
  sleep: 'sleep',
  mood: 'mood',
  cycle: 'cycle',
};

export function isSettingCardHidden(card: Schemas['SettingCard'], tracking: Tracking): boolean {
  return !tracking[TOPICS_BY_SETTING[card.setting]];
}

/** A query card is a snapshot, so an older one can have figures that are hidden now. */
export function isQueryCardHidden(card: Schemas['QueryCard'], tracking: Tracking): boolean {
  const topic = TOPICS_BY_QUERY_TOPIC[card.topic];
  if (topic && !tracking[topic]) return true;
  if (tracking.calories) return false;
  return (
    CALORIE_METRICS.some((metric) => metric === card.metric) ||
    card.rows.some((row) => mentionsCalories(row.valueText))
  );
}
