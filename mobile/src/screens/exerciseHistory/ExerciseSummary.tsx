import { useTranslation } from 'react-i18next';

import { HISTORY_WINDOW_DAYS } from '@/api/generated/constants';
import { useSetTexts } from '@/components/strength/useSetTexts';
import { ADAPTIVE_ROW_ITEM, AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { MetricTile } from '@/components/ui/MetricTile';
import { Row } from '@/components/ui/Stack';
import type { Performance } from '@/domain/strength/performances';
import { listProgressMetrics } from '@/domain/strength/progress';
import { estimateOneRepMaxKg, findBestSet, listAllSets, sumVolumeKg } from '@/domain/strength/sets';
import { joinDetails } from '@/domain/text';
import { convertFromMetric } from '@/domain/units';
import { useFormat } from '@/hooks/useFormat';

import { ProgressCard } from './ProgressCard';
import { useHistoryDate } from './useHistoryDate';

interface ExerciseSummaryProps {
  exerciseId: string;
  performances: Performance[];
  /** False if there can be workouts before `performances`. */
  isComplete: boolean;
}

export function ExerciseSummary({ exerciseId, performances, isComplete }: ExerciseSummaryProps) {
  const { t } = useTranslation();
  const { formatNumber, formatWeightValue, weightUnit } = useFormat();
  const { describeSet } = useSetTexts();
  const formatHistoryDate = useHistoryDate();
  const sets = listAllSets(performances);
  const bestSet = findBestSet(sets, exerciseId);
  if (!bestSet) return null;
  const bestDate = performances.find((item) => item.sets.includes(bestSet))?.localDate;
  const oneRepMaxKg = estimateOneRepMaxKg(bestSet, exerciseId);
  const unit = t(`units.${weightUnit.name}`);
  const windowText = !isComplete && t('strength.history.window', { days: HISTORY_WINDOW_DAYS });
  return (
    <>
      <Row>
        <MetricTile
          area="weight"
          icon="trophy"
          label={joinDetails([t('strength.history.bestSet'), windowText])}
          value={describeSet(bestSet)}
          caption={bestDate && formatHistoryDate(bestDate)}
        />
      </Row>
      {oneRepMaxKg !== null && (
        <AdaptiveRow gap="md">
          <Row align="stretch" style={ADAPTIVE_ROW_ITEM}>
            <MetricTile
              area="workout"
              icon="weight-lifter"
              label={t('strength.history.metrics.oneRepMax')}
              value={formatWeightValue(oneRepMaxKg)}
              unit={unit}
              caption={t('strength.history.oneRepMaxCaption')}
            />
          </Row>
          <Row align="stretch" style={ADAPTIVE_ROW_ITEM}>
            <MetricTile
              area="workout"
              icon="dumbbell"
              label={t('strength.history.metrics.volume')}
              value={formatNumber(convertFromMetric(sumVolumeKg(sets, exerciseId), weightUnit))}
              unit={unit}
              caption={t('strength.history.volumeCaption')}
            />
          </Row>
        </AdaptiveRow>
      )}
      <ProgressCard
        performances={performances}
        metrics={listProgressMetrics(bestSet, exerciseId)}
      />
    </>
  );
}
