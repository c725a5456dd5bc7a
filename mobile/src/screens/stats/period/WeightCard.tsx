import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { Badge } from '@/components/ui/Badge';
import type { MetricProps } from '@/components/ui/Metric';
import { formatChange } from '@/domain/stats/changes';
import { convertFromMetric } from '@/domain/units';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';

import { CardFooter } from './CardFooter';
import { ChartCard } from './ChartCard';
import { WeightGoalTrack } from './WeightGoalTrack';
import { TrendPlot } from '../charts/TrendPlot';
import type { Stats } from '../useStats';

export function WeightCard({ stats }: { stats: Stats }) {
  const { days, columns, period, response, isTrendOutdated } = stats;
  const { t } = useTranslation();
  const { formatWeight, formatWeightValue, weightUnit } = useFormat();
  const goalKg = useAccount((account) => account.profile?.goalWeightKg ?? undefined);
  const goal = response?.weightGoal;
  const convertWeight = (kg: number) => convertFromMetric(kg, weightUnit);

  /** Without a response there is no trend, so the last weigh-in stands in for it. */
  function getMetric(): MetricProps | null {
    const unit = t(`units.${weightUnit.name}`);
    const trendKg = days.findLast((day) => day.weightTrendKg)?.weightTrendKg;
    const weightKg = days.findLast((day) => day.weightKg)?.weightKg;
    if (trendKg)
      return { value: formatWeightValue(trendKg), unit: t('statsCharts.trend', { unit }) };
    return weightKg ? { value: formatWeightValue(weightKg), unit } : null;
  }

  function getComparison(): string | undefined {
    if (isTrendOutdated) return t('stats.trendAwaitsSync');
    const changeKg = response?.weightChangeKg ?? null;
    if (changeKg === null || period === 'day') return undefined;
    const change = formatChange(changeKg, formatWeight);
    return change ? t(`statsCharts.trendChanged.${period}`, { change }) : t('stats.steadyTrend');
  }

  const metric = getMetric();
  if (!metric) return null;
  return (
    <ChartCard
      {...RECORD_APPEARANCES.weights}
      title={t('entries.types.weights')}
      accessory={goal && <GoalBadge goal={goal} />}
      metric={metric}
      trendMetric="weight"
      comparison={getComparison()}
      targetLabel={goalKg === undefined ? undefined : t('statsCharts.goal')}
      stats={stats}
      metricName="weightKg"
      formatValue={formatWeight}
      renderPlot={(width) => (
        <TrendPlot
          width={width}
          weights={columns.map((day) => day.weightKg && convertWeight(day.weightKg))}
          trend={columns.map((day) => day.weightTrendKg && convertWeight(day.weightTrendKg))}
          goal={goalKg && convertWeight(goalKg)}
        />
      )}
    >
      {goal && goal.direction !== 'maintenance' && (
        <CardFooter>
          <WeightGoalTrack goal={goal} />
        </CardFooter>
      )}
    </ChartCard>
  );
}

function GoalBadge({ goal }: { goal: Schemas['WeightGoalRead'] }) {
  const { t } = useTranslation();
  const { formatWeight } = useFormat();
  if (!goal.isReached) {
    const weight = formatWeight(goal.remainingKg);
    return <Badge area="weight" label={t('statsCharts.toGoal', { weight })} />;
  }
  const isMaintained = goal.direction === 'maintenance';
  const label = t(isMaintained ? 'statsCharts.goalMaintained' : 'statsCharts.goalReached');
  return <Badge area="goal" icon="check" label={label} />;
}
