import { useTranslation } from 'react-i18next';

import type { DayMetrics } from '@/domain/stats/statsDays';
import { joinDetails } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { useTracking } from '@/hooks/useTracking';

/** Returns a day's main metrics as one line, which is empty if it has none. */
export function useDaySummary({
  kcalIn,
  glasses,
  steps,
}: Pick<DayMetrics, 'kcalIn' | 'glasses' | 'steps'>): string {
  const { t } = useTranslation();
  const { formatGlasses, formatKcal, formatNumber } = useFormat();
  const tracking = useTracking();
  return joinDetails([
    tracking.calories && kcalIn ? formatKcal(kcalIn) : null,
    tracking.water && glasses ? formatGlasses(glasses) : null,
    tracking.steps && steps ? t('stats.stepCount', { steps: formatNumber(steps) }) : null,
  ]);
}
