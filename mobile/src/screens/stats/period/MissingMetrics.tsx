import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/dates';
import type { TrendMetric } from '@/domain/stats/trends';
import { TREND_METRICS } from '@/screens/trend/trendMetrics';
import { useAddRecord } from '@/screens/trend/useAddRecord';
import { spacing } from '@/theme/tokens';

/** One card for all the tracked metrics that have no value in a period. Each opens its form. */
export function MissingMetrics({ metrics, date }: { metrics: TrendMetric[]; date?: LocalDate }) {
  const { t } = useTranslation();
  const addRecord = useAddRecord();
  if (metrics.length === 0) return null;
  const title = t('statsCharts.missingTitle');
  return (
    <Card role="group" aria-label={title}>
      <Column gap="xs">
        <Text variant="label" role="heading">
          {title}
        </Text>
        <Row wrap style={{ columnGap: spacing.sm }}>
          {metrics.map((metric) => (
            <Chip
              key={metric}
              icon="plus"
              area={TREND_METRICS[metric].area}
              label={t(TREND_METRICS[metric].titleKey)}
              onPress={() => addRecord(metric, date)}
            />
          ))}
        </Row>
      </Column>
    </Card>
  );
}
