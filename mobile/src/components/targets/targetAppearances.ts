import type { Area } from '@/theme/palettes';

import type { IconName } from '../Icon';

export const TARGET_APPEARANCES = {
  calorieTarget: { area: 'meal', icon: 'fire' },
  waterTargetGlasses: { area: 'water', icon: 'water-outline' },
  glassMl: { area: 'water', icon: 'cup-outline' },
} as const satisfies Record<string, { area: Area; icon: IconName }>;

export type TargetName = keyof typeof TARGET_APPEARANCES;
