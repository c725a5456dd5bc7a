import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { useFormat } from '@/hooks/useFormat';

/** Renders nothing for a streak of 0. */
export function StreakPill({ count, isWeekly }: { count: number; isWeekly?: boolean }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  if (count === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t(isWeekly ? 'promises.weekStreak' : 'promises.streak', { count })}
    >
      <Badge
        icon="fire"
        area="weight"
        label={isWeekly ? t('promises.shortWeeks', { count }) : formatNumber(count)}
      />
    </View>
  );
}
