import type { Collection } from '@/api/types';
import type { Area } from '@/theme/palettes';

import type { IconName } from '../Icon';

export const RECORD_APPEARANCES = {
  meals: { area: 'meal', icon: 'silverware-fork-knife' },
  workouts: { area: 'workout', icon: 'run' },
  water: { area: 'water', icon: 'water-outline' },
  weights: { area: 'weight', icon: 'scale-bathroom' },
  fasts: { area: 'fasting', icon: 'timer-sand' },
  cycleDays: { area: 'cycle', icon: 'flower-tulip-outline' },
  promises: { area: 'goal', icon: 'alarm-check' },
} as const satisfies Partial<Record<Collection, { area: Area; icon: IconName }>>;
