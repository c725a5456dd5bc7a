import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/ui/Icon';
import type { Area } from '@/theme/palettes';

export type ImportSource = Schemas['ImportSource'];

/** Product names are the same in every language. */
export const SOURCES = {
  myfitnesspal: { name: 'MyFitnessPal', icon: 'silverware-fork-knife', area: 'meal' },
  cronometer: { name: 'Cronometer', icon: 'food-apple-outline', area: 'meal' },
  lose_it: { name: 'Lose It', icon: 'bowl-mix-outline', area: 'meal' },
  strong: { name: 'Strong', icon: 'dumbbell', area: 'workout' },
  hevy: { name: 'Hevy', icon: 'weight-lifter', area: 'workout' },
  withings: { name: 'Withings', icon: 'scale-bathroom', area: 'weight' },
  clue: { name: 'Clue', icon: 'flower-tulip-outline', area: 'cycle' },
  drip: { name: 'drip', icon: 'water-outline', area: 'cycle' },
  haru: { name: 'Haru', icon: 'weather-sunset-up', area: 'coach' },
} as const satisfies Record<ImportSource, { name: string; icon: IconName; area: Area }>;
