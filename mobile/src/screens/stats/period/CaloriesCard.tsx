import { useTranslation } from 'react-i18next';

import { LabeledValue } from '@/components/ui/LabeledValue';
import { Row } from '@/components/ui/Stack';
import { averageMetric, hasMetric } from '@/domain/stats/statsDays';
import { useFormat } from '@/hooks/useFormat';

import { BarCard } from './BarCard';
import { CardFooter } from './CardFooter';
import { Legend } from '../charts/Legend';
import { MACROS } from '../MacroBar';
import type { Stats } from '../useStats';

export function CaloriesCard({ stats }: { stats: Stats }) {
  const { t } = useTranslation();
  const { formatGrams, formatKcal, formatNumber } = useFormat();
  const hasMeals = hasMetric(stats.days, 'kcalIn');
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
      accessory={<Legend items={legendItems} />}
      emptyMessage={t('statsCharts.noMeals')}
      targetValue={stats.targets.calorieTarget}
      secondarySeries={{ area: 'workout', values: stats.days.map((day) => day.kcalOut) }}
      buildMetric={(kcal) => ({ value: formatNumber(kcal), unit: t('statsCharts.kcalPerDay') })}
      formatValue={formatKcal}
    >
      {hasMeals && (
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
      )}
    </BarCard>
  );
}
