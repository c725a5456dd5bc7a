import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { HEALTH_APPEARANCES } from '@/components/health/healthAppearances';
import { Badge } from '@/components/ui/Badge';
import { sumBy } from '@/domain/numbers';
import { listViewableDays } from '@/domain/stats/statsDays';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useTracking } from '@/hooks/useTracking';

import { BarCard } from './BarCard';
import type { Stats } from '../useStats';

export function WaterCard({ stats }: { stats: Stats }) {
  const { t } = useTranslation();
  const { formatGlasses, formatNumber } = useFormat();
  const days = listViewableDays(stats.days, useToday()).filter(
    (day) => day.date >= stats.firstCountedDate,
  );
  const metDays = days.filter((day) => (day.glasses ?? 0) >= (day.waterTargetGlasses ?? Infinity));
  const badgeLabel = t('statsCharts.targetMet', { met: metDays.length, total: days.length });
  return (
    <BarCard
      {...RECORD_APPEARANCES.water}
      stats={stats}
      metricName="glasses"
      title={t('entries.types.water')}
      accessory={<Badge area="water" label={badgeLabel} />}
      trendMetric="water"
      targetValue={stats.targets.waterTargetGlasses}
      buildMetric={(glasses) => ({
        value: formatNumber(glasses, 1),
        unit: t('statsCharts.glassesPerDay', { count: glasses }),
      })}
      formatValue={formatGlasses}
    />
  );
}

export function WorkoutsCard({ stats }: { stats: Stats }) {
  const { t } = useTranslation();
  const { formatDuration, formatKcal, formatNumber } = useFormat();
  const tracking = useTracking();
  const kcal = formatKcal(sumBy(stats.days, (day) => day.kcalOut ?? 0));
  return (
    <BarCard
      {...RECORD_APPEARANCES.workouts}
      stats={stats}
      metricName="workoutMin"
      title={t('stats.workouts')}
      accessory={
        tracking.calories && <Badge area="workout" label={t('statsCharts.totalBurned', { kcal })} />
      }
      trendMetric="workout_minutes"
      buildMetric={(minutes) => ({
        value: formatNumber(minutes),
        unit: t('statsCharts.minutesPerActiveDay'),
      })}
      formatValue={formatDuration}
    />
  );
}

export function FastingCard({ stats }: { stats: Stats }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  return (
    <BarCard
      {...RECORD_APPEARANCES.fasts}
      stats={stats}
      metricName="fastingHours"
      title={t('entries.types.fasts')}
      trendMetric="fasting_hours"
      buildMetric={(hours) => ({
        value: formatDuration(hours * minutesInHour),
        unit: t('statsCharts.perFastingDay'),
      })}
      formatValue={(hours) => formatDuration(hours * minutesInHour)}
    />
  );
}

export function StepsCard({ stats }: { stats: Stats }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <BarCard
      {...HEALTH_APPEARANCES.steps}
      stats={stats}
      metricName="steps"
      title={t('health.steps')}
      trendMetric="steps"
      buildMetric={(steps) => ({ value: formatNumber(steps), unit: t('statsCharts.stepsPerDay') })}
      formatValue={(steps) => t('stats.stepCount', { steps: formatNumber(steps) })}
    />
  );
}

export function SleepCard({ stats }: { stats: Stats }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  return (
    <BarCard
      {...HEALTH_APPEARANCES.sleep}
      stats={stats}
      metricName="sleepMin"
      title={t('health.sleep')}
      trendMetric="sleep"
      axisUnit={minutesInHour}
      buildMetric={(minutes) => ({
        value: formatDuration(minutes),
        unit: t('statsCharts.perNight'),
      })}
      formatValue={formatDuration}
    />
  );
}
