import type { QuickActionName } from '@/services/quickActions/quickActions';

/** The topic that must be tracked for each action. A dictated message can be about any topic. */
export const REQUIRED_TOPICS = {
  water: 'water',
  photo: 'meals',
  barcode: 'meals',
  dictation: null,
} as const satisfies Record<QuickActionName, string | null>;
