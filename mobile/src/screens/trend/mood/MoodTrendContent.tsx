import { useTranslation } from 'react-i18next';

import { useRecentMoods } from '@/components/mood/useRecentMoods';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Notice } from '@/components/ui/Notice';
import { LockedHistoryNotice } from '@/components/upgrade/UpgradePrompts';
import { findMostFrequentMood } from '@/domain/mood/mood';
import type { MoodTrend } from '@/domain/mood/moodTrend';
import type { TrendRange } from '@/domain/stats/trends';
import { useAccountSession } from '@/hooks/useAuth';
import { useFormat } from '@/hooks/useFormat';
import { useHasSynced, useSyncFailure } from '@/hooks/useSyncStatus';

import { FrequentSymptoms } from './FrequentSymptoms';
import { useMoodTrend } from './useMoodTrend';
import { TrendCard } from '../TrendCard';
import { TrendHistory } from '../TrendHistory';
import { TREND_METRICS } from '../trendMetrics';
import { EmptyTrend, PendingTrend } from '../TrendPlaceholders';

export function MoodTrendContent({ range }: { range: TrendRange }) {
  const { replica } = useAccountSession();
  const hasSynced = useHasSynced();
  const syncFailure = useSyncFailure();
  const trend = useMoodTrend(range);
  const isEmpty = trend.points.length === 0;

  if (isEmpty && !hasSynced)
    return <PendingTrend failure={syncFailure} onRetry={replica.synchronize} />;
  return (
    <>
      {isEmpty ? <EmptyTrend metric="mood" trend={trend} /> : <MoodTrendCard trend={trend} />}
      {trend.unlockedStartDate !== null && <LockedHistoryNotice area={TREND_METRICS.mood.area} />}
      <RecentInsight />
      <FrequentSymptoms days={trend.days} />
      {!isEmpty && <TrendHistory metric="mood" trend={trend} />}
    </>
  );
}

function MoodTrendCard({ trend }: { trend: MoodTrend }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const mood = findMostFrequentMood(trend.days);
  return (
    <TrendCard
      metric="mood"
      trend={trend}
      footer={
        <>
          <LabeledValue
            value={formatNumber(trend.dayCount)}
            label={t('trends.daysWithData', { count: trend.dayCount })}
          />
          {mood && <LabeledValue value={t(`mood.moods.${mood}`)} label={t('mood.usualMood')} />}
        </>
      }
    />
  );
}

/** Covers four weeks in every range, because the device has no older workouts or sleep. */
function RecentInsight() {
  const { t } = useTranslation();
  const { insight } = useRecentMoods();
  if (!insight) return null;
  return (
    <Notice
      icon="creation"
      area={TREND_METRICS.mood.area}
      title={t('mood.recentWeeks')}
      message={t(`mood.insights.${insight.side}`, { days: insight.dayCount })}
    />
  );
}
