import { useTranslation } from 'react-i18next';

import { useHealthConnectionState } from '@/components/health/useHealthConnection';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { StatsDay } from '@/domain/stats/statsDays';
import { hasHealthData } from '@/sync/healthImport';

import { CalorieCard } from './CalorieCard';
import { DayEntries } from './DayEntries';
import { FastingTile, WaterTile, WeightTile, WorkoutTile } from './EntryTiles';
import { SleepTile, StepsTile } from './HealthTiles';
import { useDaySummary } from './useDaySummary';
import { HealthPrompt } from '../HealthPrompt';
import { InsightCard } from '../InsightCard';
import { PartialStatsNotice } from '../PartialStatsNotice';
import type { Stats } from '../useStats';

export function DayView({ day, stats }: { day: StatsDay; stats: Stats }) {
  const isHealthConnected = useHealthConnectionState().status === 'connected';
  return (
    <>
      <CalorieCard day={day} targets={stats.targets} />
      <Row gap="md" align="stretch">
        <WaterTile day={day} targetGlasses={stats.targets.waterTargetGlasses} />
        <WeightTile
          day={day}
          weeklyChangeKg={stats.response?.weightChangeKg ?? null}
          isTrendOutdated={stats.isTrendOutdated}
        />
      </Row>
      {(isHealthConnected || hasHealthData(day)) && (
        <Row gap="md" align="stretch">
          <StepsTile day={day} />
          <SleepTile day={day} />
        </Row>
      )}
      <Section>
        <DayEntries date={day.date} />
      </Section>
      <Row gap="md" align="stretch">
        <WorkoutTile day={day} />
        <FastingTile day={day} />
      </Row>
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
