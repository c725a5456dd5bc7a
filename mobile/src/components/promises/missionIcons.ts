import type { Mission } from '@/domain/promises';

import type { IconName } from '../Icon';

export const MISSION_ICONS: Record<Mission, IconName> = {
  none: 'alarm',
  phrase: 'keyboard-outline',
  math: 'calculator-variant-outline',
  photo: 'camera-outline',
};
