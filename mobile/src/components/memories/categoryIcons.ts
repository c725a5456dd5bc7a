import type { IconName } from '@/components/ui/Icon';
import type { MemoryCategory } from '@/domain/chat/memories';

export const CATEGORY_ICONS: Record<MemoryCategory, IconName> = {
  allergy: 'peanut-off-outline',
  condition: 'heart-pulse',
  injury: 'bandage',
  medication: 'pill',
  diet: 'leaf',
  other: 'format-quote-open',
  unclassified: 'pin-outline',
};
