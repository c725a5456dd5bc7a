import type { QuickActionName } from '@/services/quickActions/quickActions';

/** The area that must be tracked for each action. A dictated message can be about any area. */
export const REQUIRED_AREAS = {
  water: 'water',
  photo: 'meals',
  barcode: 'meals',
  dictation: null,
} as const satisfies Record<QuickActionName, string | null>;
