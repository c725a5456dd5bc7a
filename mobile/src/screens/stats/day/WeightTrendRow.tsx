import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { formatChange } from '@/domain/stats/changes';
import { useFormat } from '@/hooks/useFormat';
import { useOpenTrend } from '@/hooks/useOpenTrend';

import type { Stats } from '../useStats';

export function WeightTrendRow({ stats }: { stats: Stats }) {
  const { t } = useTranslation();
  const { formatWeight } = useFormat();
  const openTrend = useOpenTrend();
  const weeklyChangeKg = stats.response?.weightChangeKg ?? null;

  function describeTrend(): string {
    if (stats.isTrendOutdated) return t('stats.trendAwaitsSync');
    if (weeklyChangeKg === null) return t('stats.trendPending');
    const change = formatChange(weeklyChangeKg, formatWeight);
    return change ? t('stats.weeklyTrend', { change }) : t('stats.steadyTrend');
  }

  return (
    <Section>
      <ListRow
        icon="chart-line"
        area="weight"
        title={t('diary.weightTrend')}
        subtitle={describeTrend()}
        onPress={() => openTrend('weight')}
      />
    </Section>
  );
}
