import { useTranslation } from 'react-i18next';

import { Legend } from '@/components/charts/Legend';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Row } from '@/components/ui/Stack';
import { averageMetric, hasMetric } from '@/domain/stats/statsDays';
import { useFormat } from '@/hooks/useFormat';
import { useTracking } from '@/hooks/useTracking';

import { BarCard } from './BarCard';
import { CardFooter } from './CardFooter';
import { MACROS } from '../MacroBar';
import type { Stats } from '../useStats';

export function CaloriesCard({ stats }: { stats: Stats }) {
  const { t } = useTranslation();
  const { formatGrams, formatKcal, formatNumber } = useFormat();
  const hasKcalOut = useTracking().workouts && hasMetric(stats.days, 'kcalOut');
  const legendItems = [
    { label: t('statsCharts.kcalIn'), area: 'meal' as const },
    { label: t('statsCharts.kcalOut'), area: 'workout' as const },
  ];
  return (
    <BarCard
      stats={stats}
      metricName="kcalIn"
      area="meal"
      icon="fire"
      title={t('entries.fields.kcal')}
      accessory={hasKcalOut && <Legend items={legendItems} />}
      trendMetric="kcal"
      targetValue={stats.targets.calorieTarget}
      secondarySeries={
        hasKcalOut
          ? { area: 'workout', values: stats.columns.map((column) => column.kcalOut) }
          : undefined
      }
      buildMetric={(kcal) => ({ value: formatNumber(kcal), unit: t('statsCharts.kcalPerDay') })}
      formatValue={formatKcal}
    >
      <CardFooter>
        <Row align="flex-start">
          {MACROS.map((macro) => (
            <LabeledValue
              key={macro}
              value={formatGrams(averageMetric(stats.days, `${macro}G`) ?? 0)}
              label={t(`entries.fields.${macro}`)}
            />
          ))}
        </Row>
      </CardFooter>
    </BarCard>
  );
}
