import { millisecondsInHour } from 'date-fns/constants';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { useTranslation } from 'react-i18next';

import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { MetricTile } from '@/components/ui/MetricTile';
import { useDurationMetric } from '@/components/ui/useDurationMetric';
import type { StatsDay } from '@/domain/stats/statsDays';
import { useOpenTrend } from '@/hooks/useOpenTrend';

export function FastingTile({ day }: { day: StatsDay }) {
  const { t } = useTranslation();
  const metric = useDurationMetric(day.fastingHours && convertToWholeMinutes(day.fastingHours));
  const openTrend = useOpenTrend();
  return (
    <MetricTile
      {...RECORD_APPEARANCES.fasts}
      {...metric}
      label={t('entries.types.fasts')}
      caption={day.fastingHours === null ? t('stats.noData') : undefined}
      onPress={() => openTrend('fasting_hours')}
    />
  );
}

/** Rounds down, as the duration in a fast's own row does. */
function convertToWholeMinutes(hours: number): number {
  return millisecondsToMinutes(Math.round(hours * millisecondsInHour));
}
