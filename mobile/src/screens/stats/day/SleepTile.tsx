import { useTranslation } from 'react-i18next';

import { HEALTH_APPEARANCES } from '@/components/health/healthAppearances';
import { MetricTile } from '@/components/ui/MetricTile';
import { useDurationMetric } from '@/components/ui/useDurationMetric';
import { averageMetricBefore, type StatsDay } from '@/domain/stats/statsDays';
import { useFormat } from '@/hooks/useFormat';
import { useOpenTrend } from '@/hooks/useOpenTrend';
import { useHealthDays } from '@/hooks/useRecords';

export function SleepTile({ day: { date, sleepMin } }: { day: StatsDay }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const openTrend = useOpenTrend();
  const metric = useDurationMetric(sleepMin);
  const averageMin = averageMetricBefore(useHealthDays(), 'sleepMin', date);

  function getCaption(): string | undefined {
    if (sleepMin === null) return t('stats.noData');
    if (averageMin === null) return undefined;
    const differenceMin = Math.round(sleepMin - averageMin);
    if (differenceMin === 0) return t('stats.onAverage');
    const duration = formatDuration(Math.abs(differenceMin));
    return t(differenceMin > 0 ? 'stats.aboveAverage' : 'stats.belowAverage', { duration });
  }

  return (
    <MetricTile
      {...HEALTH_APPEARANCES.sleep}
      {...metric}
      label={t('health.sleep')}
      caption={getCaption()}
      onPress={() => openTrend('sleep')}
    />
  );
}
