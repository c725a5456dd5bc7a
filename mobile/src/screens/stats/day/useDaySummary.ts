import { useTranslation } from 'react-i18next';

import type { DayMetrics } from '@/domain/stats/statsDays';
import { joinDetails } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { useTracking } from '@/hooks/useTracking';

interface SummaryMetrics extends Pick<DayMetrics, 'kcalIn' | 'glasses' | 'steps'> {
  /** True if `kcalIn` omits a food that was logged only by name. */
  isKcalPartial?: boolean;
}

/** Returns a day's main metrics as one line, which is empty if it has none. */
export function useDaySummary({ kcalIn, isKcalPartial, glasses, steps }: SummaryMetrics): string {
  const { t } = useTranslation();
  const { formatGlasses, formatKcal, formatNumber } = useFormat();
  const tracking = useTracking();
  const kcal = tracking.calories && kcalIn ? formatKcal(kcalIn) : null;
  return joinDetails([
    kcal && isKcalPartial ? t('diary.eatenAtLeast', { kcal }) : kcal,
    tracking.water && glasses ? formatGlasses(glasses) : null,
    tracking.steps && steps ? t('stats.stepCount', { steps: formatNumber(steps) }) : null,
  ]);
}
