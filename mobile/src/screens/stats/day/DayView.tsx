import { useTranslation } from 'react-i18next';

import { CycleTile } from '@/components/cycle/CycleTile';
import { useIsCycleTracked } from '@/components/cycle/useCycle';
import { RecentMoods } from '@/components/mood/RecentMoods';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { StatsDay } from '@/domain/stats/statsDays';
import { useToday } from '@/hooks/useClock';
import { useTracking } from '@/hooks/useTracking';

import { CalorieCard } from './CalorieCard';
import { DailyRow } from './DailyRow';
import { DayTiles } from './DayTiles';
import { SleepRow } from './SleepRow';
import { useDaySummary } from './useDaySummary';
import { WeightTrendRow } from './WeightTrendRow';
import { Diary } from '../diary/Diary';
import { HealthPrompt } from '../HealthPrompt';
import { InsightCard } from '../InsightCard';
import { PartialStatsNotice } from '../PartialStatsNotice';
import type { Stats } from '../useStats';

export function DayView({ day, stats }: { day: StatsDay; stats: Stats }) {
  const tracking = useTracking();
  // Without the meal cards, today has room for the cycle and the recent moods.
  const isOverview = day.date === useToday() && !tracking.meals;
  const showsCycle = useIsCycleTracked() && isOverview;
  return (
    <>
      {tracking.calories && <CalorieCard day={day} targets={stats.targets} />}
      <DayTiles day={day} targetGlasses={stats.targets.waterTargetGlasses} />
      <Diary date={day.date} />
      {showsCycle && (
        <Row>
          <CycleTile />
        </Row>
      )}
      {(tracking.sleep || tracking.mood || tracking.weight) && (
        <Section>
          {tracking.sleep && <SleepRow day={day} />}
          {tracking.mood && <DailyRow collection="moodDays" date={day.date} />}
          {tracking.weight && <DailyRow collection="measurements" date={day.date} />}
        </Section>
      )}
      {isOverview && tracking.mood && <RecentMoods isHiddenIfEmpty />}
      {tracking.weight && day.weightKg !== null && <WeightTrendRow stats={stats} />}
      {stats.response && <DayInsight response={stats.response} />}
      {stats.failure && <PartialStatsNotice onRetry={stats.refetch} />}
      <HealthPrompt />
    </>
  );
}

function DayInsight({ response }: { response: NonNullable<Stats['response']> }) {
  const { t } = useTranslation();
  const previousSummary = useDaySummary(response.previousAverages);
  const count = response.streak?.dayCount ?? 0;
  const streakTitle = t(response.streak?.isCapped ? 'stats.cappedStreak' : 'stats.streak', {
    count,
  });
  if (!response.insight && count === 0) return null;
  return (
    <>
      <InsightCard
        title={count > 0 ? streakTitle : t('stats.insight')}
        insight={response.insight}
        fallbackMessage={t('stats.extendStreak')}
      />
      {previousSummary !== '' && (
        <Text variant="caption" tone="textMuted" align="center">
          {t('stats.dayBefore', { summary: previousSummary })}
        </Text>
      )}
    </>
  );
}
