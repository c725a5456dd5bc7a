import { useTranslation } from 'react-i18next';

import { HEALTH_APPEARANCES } from '@/components/health/healthAppearances';
import { openHealthDayForm } from '@/components/health/HealthDayForm';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { averageMetricBefore, type StatsDay } from '@/domain/stats/statsDays';
import { joinDetails } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { useOpenTrend } from '@/hooks/useOpenTrend';
import { useHealthDays } from '@/hooks/useRecords';

/** The night's sleep, which opens its trend, or an invitation to add it. */
export function SleepRow({ day: { date, sleepMin } }: { day: StatsDay }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const openTrend = useOpenTrend();
  const averageMin = averageMetricBefore(useHealthDays(), 'sleepMin', date);
  const rowProps = { ...HEALTH_APPEARANCES.sleep, title: t('health.sleep') };

  function describeDifference(minutes: number): string {
    if (minutes === 0) return t('stats.onAverage');
    const duration = formatDuration(Math.abs(minutes));
    return t(minutes > 0 ? 'stats.aboveAverage' : 'stats.belowAverage', { duration });
  }

  if (sleepMin === null) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('stats.sleepInvitation')}
        accessory={<Icon name="plus" tone={rowProps.area} />}
        onPress={() => openHealthDayForm(date)}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={joinDetails([
        formatDuration(sleepMin),
        averageMin !== null && describeDifference(Math.round(sleepMin - averageMin)),
      ])}
      onPress={() => openTrend('sleep')}
    />
  );
}
