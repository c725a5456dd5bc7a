import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { countDaysBetween, toCalendarDate, type LocalDate } from '@/domain/dates';
import type { Trend } from '@/domain/stats/trends';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';

import { TrendCard } from './TrendCard';
import { useIsTrendOutdated } from '../stats/outdatedTrend';

/** A later estimate names only its month. */
const MAX_DAYS_WITH_MONTH_PART = 120;
const DAYS_PER_MONTH_PART = 10;
const MONTH_PARTS = ['early', 'middle', 'late'] as const;

export function WeightTrendCard({ trend }: { trend: Trend }) {
  const { t } = useTranslation();
  const { formatWeight } = useFormat();
  const isOutdated = useIsTrendOutdated();
  const outlook = isOutdated ? null : trend.weight;
  const goal = outlook?.goal;
  const weeklyRateKg = outlook?.weeklyRateKg ?? null;

  function describeRate(kg: number): string {
    const weight = formatWeight(Math.abs(kg));
    if (weight === formatWeight(0)) return t('trends.steadyRate');
    return t('trends.weeklyRate', { change: `${kg > 0 ? '+' : '−'}${weight}` });
  }

  return (
    <TrendCard
      metric="weight"
      trend={trend}
      reference={
        goal
          ? {
              value: goal.goalKg,
              label: t('trends.goal', { value: formatWeight(goal.goalKg) }),
              date: outlook.goalDate,
            }
          : undefined
      }
      badge={weeklyRateKg !== null && <Badge area="weight" label={describeRate(weeklyRateKg)} />}
      footer={
        isOutdated ? (
          <FooterNote text={t('stats.trendAwaitsSync')} />
        ) : (
          goal && <GoalOutlook {...outlook} goal={goal} />
        )
      }
    />
  );
}

function GoalOutlook(props: Schemas['WeightOutlookRead'] & { goal: Schemas['WeightGoalRead'] }) {
  const { goal, goalDate, weeklyRateKg } = props;
  const { t } = useTranslation();
  const { formatDate, formatMonth, formatWeight } = useFormat();
  const today = useToday();

  function formatEstimate(date: LocalDate): string {
    if (countDaysBetween(today, date) > MAX_DAYS_WITH_MONTH_PART) {
      return formatMonth(date);
    }
    const partIndex = Math.floor((toCalendarDate(date).getDate() - 1) / DAYS_PER_MONTH_PART);
    const month = formatDate(date, { month: 'long' });
    return t(`trends.monthParts.${MONTH_PARTS[partIndex] ?? 'late'}`, { month });
  }

  if (goal.isReached) {
    const isMaintained = goal.direction === 'maintenance';
    const label = t(isMaintained ? 'statsCharts.goalMaintained' : 'statsCharts.goalReached');
    return <Badge area="goal" icon="check" label={label} />;
  }
  return (
    <>
      <LabeledValue value={formatWeight(goal.remainingKg)} label={t('trends.toGoal')} />
      {goalDate ? (
        <LabeledValue value={formatEstimate(goalDate)} label={t('trends.atThisPace')} />
      ) : (
        <FooterNote text={t(weeklyRateKg === null ? 'trends.needsWeighIns' : 'trends.noPace')} />
      )}
    </>
  );
}

function FooterNote({ text }: { text: string }) {
  return (
    <Column grow>
      <Text variant="caption" tone="textMuted" align="center">
        {text}
      </Text>
    </Column>
  );
}
