import { useTranslation } from 'react-i18next';

import { openQuickAdd } from '@/components/quickAdd/QuickAddSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { UpgradeNotice } from '@/components/upgrade/UpgradePrompts';
import { hasMetric, listViewableDays } from '@/domain/stats/statsDays';
import { useToday } from '@/hooks/useClock';
import { useHasFeature } from '@/hooks/useFeature';
import { hasHealthData } from '@/sync/healthImport';

import { CaloriesCard } from './CaloriesCard';
import { ExercisesCard } from './ExercisesCard';
import { FastingCard, SleepCard, StepsCard, WaterCard, WorkoutsCard } from './MetricCards';
import { WeightCard } from './WeightCard';
import { HealthPrompt } from '../HealthPrompt';
import { InsightCard } from '../InsightCard';
import { MeasurementTiles } from '../measurements/MeasurementTiles';
import { MoodCard } from '../mood/MoodCard';
import { PartialStatsNotice } from '../PartialStatsNotice';
import type { Stats } from '../useStats';

/** A week or a month. */
export function PeriodView({ stats }: { stats: Stats }) {
  const { t } = useTranslation();
  return (
    <>
      {stats.days.some((day) => day.isLocked) && (
        <UpgradeNotice
          area="meal"
          title={t('stats.lockedTitle')}
          message={t('stats.lockedMessage')}
        />
      )}
      {stats.failure && <PartialStatsNotice onRetry={stats.refetch} />}
      <PeriodCards stats={stats} />
      <HealthPrompt />
    </>
  );
}

function PeriodCards({ stats }: { stats: Stats }) {
  const { t } = useTranslation();
  const hasFasting = useHasFeature('fasting');
  const days = listViewableDays(stats.days, useToday());
  const loggedDayCount = days.filter((day) => day.isLogged).length;
  const countedDayCount = days.filter((day) => day.date >= stats.firstCountedDate).length;
  const lastDay = days.at(-1);
  const hasFasts = hasMetric(days, 'fastingHours');
  const hasImportedDays = days.some(hasHealthData);

  if (loggedDayCount === 0 && !hasImportedDays) {
    return (
      <Section>
        <EmptyState
          icon="chart-bar"
          area="meal"
          title={t('statsCharts.emptyTitle')}
          message={t('statsCharts.emptyMessage')}
          action={{ label: t('common.add'), onPress: () => openQuickAdd(lastDay?.date) }}
        />
      </Section>
    );
  }
  return (
    <>
      {!stats.failure && countedDayCount > 0 && (
        <InsightCard
          title={t('statsCharts.loggedDays', { logged: loggedDayCount, count: countedDayCount })}
          insight={stats.response?.insight}
          fallbackMessage={t('statsCharts.tapHint')}
        />
      )}
      <CaloriesCard stats={stats} />
      <WeightCard stats={stats} />
      {lastDay && <MeasurementTiles endDate={lastDay.date} />}
      <WaterCard stats={stats} />
      <WorkoutsCard stats={stats} />
      <ExercisesCard />
      <MoodCard stats={stats} />
      {(hasFasting || hasFasts) && <FastingCard stats={stats} />}
      {hasImportedDays && <StepsCard stats={stats} />}
      {hasImportedDays && <SleepCard stats={stats} />}
    </>
  );
}
