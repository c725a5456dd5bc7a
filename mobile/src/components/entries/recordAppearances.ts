import type { Collection } from '@/api/types';
import type { IconName } from '@/components/ui/Icon';
import type { Entry } from '@/domain/entries/entries';
import type { Area } from '@/theme/palettes';

import { findActivityIcon } from './workout/activityIcons';

/** A new collection is a type error here until it gets an appearance or joins the exclusions. */
export type FormCollection = Exclude<
  Collection,
  'promiseChecks' | 'goals' | 'goalCheckIns' | 'messages' | 'memories' | 'savedFoods' | 'reports'
>;

export const RECORD_APPEARANCES = {
  meals: { area: 'meal', icon: 'silverware-fork-knife' },
  workouts: { area: 'workout', icon: 'run' },
  water: { area: 'water', icon: 'water-outline' },
  weights: { area: 'weight', icon: 'scale-bathroom' },
  fasts: { area: 'fasting', icon: 'timer-sand' },
  cycleDays: { area: 'cycle', icon: 'flower-tulip-outline' },
  moodDays: { area: 'sleep', icon: 'emoticon-happy-outline' },
  measurements: { area: 'weight', icon: 'tape-measure' },
  healthDays: { area: 'goal', icon: 'shoe-print' },
  promises: { area: 'goal', icon: 'alarm-check' },
} as const satisfies Record<FormCollection, { area: Area; icon: IconName }>;

/** Returns the icon of a workout's activity if it has one, else the icon of the entry's type. */
export function getEntryIcon({ collection, record }: Entry): IconName {
  const activityId = collection === 'workouts' ? record.activityId : null;
  return (activityId && findActivityIcon(activityId)) || RECORD_APPEARANCES[collection].icon;
}
