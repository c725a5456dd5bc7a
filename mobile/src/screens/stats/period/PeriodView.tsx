import { useTranslation } from 'react-i18next';

import { useIsCycleTracked } from '@/components/cycle/useCycle';
import { openQuickAdd } from '@/components/quickAdd/QuickAddSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { LockedHistoryNotice } from '@/components/upgrade/UpgradePrompts';
import { hasMetric, listViewableDays } from '@/domain/stats/statsDays';
import { getTrendStart } from '@/domain/stats/trends';
import { useToday } from '@/hooks/useClock';
import { useHasFeature } from '@/hooks/useFeature';
import { useTracking } from '@/hooks/useTracking';

import { CaloriesCard } from './CaloriesCard';
import { CycleCard } from './CycleCard';
import { ExercisesCard } from './ExercisesCard';
import { FastingCard, SleepCard, StepsCard, WaterCard, WorkoutsCard } from './MetricCards';
import { MissingMetrics } from './MissingMetrics';
import { usePeriodDates } from './usePeriodDates';
import { WeightCard } from './WeightCard';
import { HealthPrompt } from '../HealthPrompt';
import { InsightCard } from '../InsightCard';
import { MeasurementTiles } from '../measurements/MeasurementTiles';
import { MoodCard } from '../mood/MoodCard';
import { PartialStatsNotice } from '../PartialStatsNotice';
import type { Stats } from '../useStats';

const CHARTS = [
  { topic: 'calories', metricName: 'kcalIn', trendMetric: 'kcal' },
  { topic: 'weight', metricName: 'weightKg', trendMetric: 'weight' },
  { topic: 'water', metricName: 'glasses', trendMetric: 'water' },
  { topic: 'workouts', metricName: 'workoutMin', trendMetric: 'workout_minutes' },
  { topic: 'fasting', metricName: 'fastingHours', trendMetric: 'fasting_hours' },
  { topic: 'steps', metricName: 'steps', trendMetric: 'steps' },
  { topic: 'sleep', metricName: 'sleepMin', trendMetric: 'sleep' },
] as const;

/** A week, a month or a year. A chart without a value is left out. */
export function PeriodView({ stats }: { stats: Stats }) {
  return (
    <>
      {stats.days.some((day) => day.isLocked) && <LockedHistoryNotice area="meal" />}
      {stats.failure && <PartialStatsNotice onRetry={stats.refetch} />}
      <PeriodCards stats={stats} />
      <HealthPrompt />
    </>
  );
}

function PeriodCards({ stats }: { stats: Stats }) {
  const { t } = useTranslation();
  const tracking = useTracking();
  const hasPeriodDays = usePeriodDates(stats.range).length > 0;
  // Week and Month have a calendar to log in. Year's grid would be empty.
  const hasCycleCard = useIsCycleTracked() && (stats.period !== 'year' || hasPeriodDays);
  const hasFasting = useHasFeature('fasting');
  const days = listViewableDays(stats.days, useToday());
  const loggedDayCount = days.filter((day) => day.isLogged).length;
  const countedDayCount = days.filter((day) => day.date >= stats.firstCountedDate).length;
  const lastDate = days.at(-1)?.date;
  // People measure less often than they weigh, so these tiles span more than a month, and Week has none.
  const measurementRange = stats.period === 'year' ? 'year' : 'halfYear';
  const charts = CHARTS.filter(({ topic }) => tracking[topic]);
  const missingMetrics = charts
    .filter(({ metricName }) => !hasMetric(days, metricName))
    .map(({ trendMetric }) => trendMetric);
  const hasChart = missingMetrics.length < charts.length;
  const hasData = loggedDayCount > 0 || hasChart;

  if (!hasData && !hasCycleCard) {
    return (
      <>
        <Section>
          <EmptyState
            icon="chart-bar"
            area="meal"
            title={t('statsCharts.emptyTitle')}
            message={t('statsCharts.emptyMessage')}
            action={{ label: t('common.add'), onPress: () => openQuickAdd(lastDate) }}
          />
        </Section>
        {tracking.workouts && <ExercisesCard />}
      </>
    );
  }
  const hasCalories = tracking.calories && hasMetric(days, 'kcalIn');
  const chartHint = t(stats.period === 'year' ? 'trends.touchHint' : 'statsCharts.tapHint');
  const insightCard = hasData && !stats.failure && countedDayCount > 0 && (
    <InsightCard
      title={t('statsCharts.loggedDays', { logged: loggedDayCount, count: countedDayCount })}
      insight={stats.response?.insight}
      fallbackMessage={hasChart ? chartHint : undefined}
    />
  );
  return (
    <>
      {hasCalories && <CaloriesCard stats={stats} />}
      {hasCalories && insightCard}
      {tracking.weight && <WeightCard stats={stats} />}
      {tracking.weight && stats.period !== 'week' && lastDate && (
        <MeasurementTiles
          startDate={getTrendStart(measurementRange, lastDate)}
          endDate={lastDate}
          trendRange={measurementRange}
        />
      )}
      {tracking.water && <WaterCard stats={stats} />}
      {tracking.workouts && <WorkoutsCard stats={stats} />}
      {tracking.workouts && <ExercisesCard />}
      {hasCycleCard && <CycleCard stats={stats} />}
      {tracking.mood && <MoodCard stats={stats} />}
      {tracking.fasting && <FastingCard stats={stats} />}
      {tracking.steps && <StepsCard stats={stats} />}
      {tracking.sleep && <SleepCard stats={stats} />}
      {!hasCalories && insightCard}
      <MissingMetrics
        metrics={missingMetrics.filter((metric) => hasFasting || metric !== 'fasting_hours')}
        date={lastDate}
      />
    </>
  );
}
