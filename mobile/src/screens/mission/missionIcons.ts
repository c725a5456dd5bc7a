import type { IconName } from '@/components/ui/Icon';
import type { Mission } from '@/domain/promises/promises';

export const MISSION_ICONS: Record<Mission, IconName> = {
  none: 'alarm',
  phrase: 'keyboard-outline',
  math: 'calculator-variant-outline',
  photo: 'camera-outline',
};
