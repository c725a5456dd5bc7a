import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { Performance } from '@/domain/strength/performances';
import { listProgressPoints, type ProgressMetric } from '@/domain/strength/progress';

import { ProgressChart } from './ProgressChart';

const MAX_POINT_COUNT = 30;

interface ProgressCardProps {
  performances: Performance[];
  metrics: [ProgressMetric, ...ProgressMetric[]];
}

export function ProgressCard({ performances, metrics }: ProgressCardProps) {
  const { t } = useTranslation();
  const [selectedMetric, setSelectedMetric] = useState<ProgressMetric>();
  const metric = metrics.find((item) => item === selectedMetric) ?? metrics[0];
  const points = listProgressPoints(performances, metric, MAX_POINT_COUNT);
  return (
    <Card>
      {metrics.length > 1 ? (
        <SegmentedControl<ProgressMetric>
          label={t('strength.history.progress')}
          options={metrics.map((value) => ({
            value,
            label: t(`strength.history.metrics.${value}`),
          }))}
          value={metric}
          onChange={setSelectedMetric}
        />
      ) : (
        <Text variant="label">{t(`strength.history.metrics.${metric}`)}</Text>
      )}
      {points.length < 2 ? (
        <Text tone="textMuted">{t('strength.history.tooFewPoints')}</Text>
      ) : (
        <ProgressChart metric={metric} points={points} />
      )}
    </Card>
  );
}
