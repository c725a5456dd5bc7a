import { useTranslation } from 'react-i18next';

import type { Failure } from '@/api/errors';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import type { Trend, TrendMetric } from '@/domain/stats/trends';

import { TREND_METRICS } from './trendMetrics';
import { useAddRecord } from './useAddRecord';

const SKELETON_HEIGHT = 380;

/** A trend that is loading, or that failed to load. */
export function PendingTrend({ failure, onRetry }: { failure: Failure | null; onRetry(): void }) {
  if (!failure) return <Skeleton height={SKELETON_HEIGHT} />;
  return (
    <Section>
      <ErrorState failure={failure} onRetry={onRetry} />
    </Section>
  );
}

export function EmptyTrend({ metric, trend }: { metric: TrendMetric; trend: Trend }) {
  const { t } = useTranslation();
  const addRecord = useAddRecord();
  const { area, icon } = TREND_METRICS[metric];
  return (
    <Section>
      <EmptyState
        area={area}
        icon={icon}
        title={t(trend.unlockedStartDate ? 'trends.emptyWindowTitle' : 'trends.emptyTitle')}
        message={t('trends.emptyMessage')}
        action={{ label: t('trends.addFirst'), onPress: () => addRecord(metric) }}
      />
    </Section>
  );
}
