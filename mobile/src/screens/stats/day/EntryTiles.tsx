import { millisecondsInHour } from 'date-fns/constants';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { useTranslation } from 'react-i18next';

import { openNewEntryForm } from '@/components/entries/openEntryForm';
import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { FastingTileFrame, LockedFastingTile } from '@/components/fasting/FastingTiles';
import { Icon } from '@/components/ui/Icon';
import { MISSING_VALUE } from '@/components/ui/Metric';
import { MetricTile } from '@/components/ui/MetricTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { useDurationMetric } from '@/components/ui/useDurationMetric';
import type { StatsDay } from '@/domain/stats/statsDays';
import { useHasFeature } from '@/hooks/useFeature';
import { useFormat } from '@/hooks/useFormat';
import { useToneColor } from '@/theme/theme';

import { useStatsFormat } from '../useStatsFormat';

/** More drops than this do not fit a tile on the narrowest phone. */
const MAX_DROP_COUNT = 10;

export function WaterTile({ day, targetGlasses }: { day: StatsDay; targetGlasses: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const color = useToneColor('water');
  const glasses = day.glasses ?? 0;
  return (
    <MetricTile
      {...RECORD_APPEARANCES.water}
      label={t('entries.types.water')}
      value={formatNumber(glasses)}
      unit={`/ ${formatNumber(targetGlasses)}`}
      onPress={() => openNewEntryForm('water', day.date)}
    >
      {targetGlasses > MAX_DROP_COUNT ? (
        <ProgressBar progress={glasses / targetGlasses} color={color} />
      ) : (
        <Row>
          {Array.from({ length: targetGlasses }, (_, index) => (
            <Column key={index} grow align="center">
              <Icon name={index < glasses ? 'water' : 'water-outline'} size="sm" tone="water" />
            </Column>
          ))}
        </Row>
      )}
    </MetricTile>
  );
}

interface WeightTileProps {
  day: StatsDay;
  weeklyChangeKg: number | null;
  isTrendOutdated: boolean;
}

export function WeightTile({ day, weeklyChangeKg, isTrendOutdated }: WeightTileProps) {
  const { t } = useTranslation();
  const { formatWeight, formatWeightValue, weightUnit } = useFormat();
  const { formatChange } = useStatsFormat();
  const metric =
    day.weightKg === null
      ? { value: MISSING_VALUE }
      : { value: formatWeightValue(day.weightKg), unit: t(`units.${weightUnit.name}`) };

  function getCaption(): string {
    if (day.weightKg === null) return t('stats.tapToLog');
    if (isTrendOutdated) return t('stats.trendAwaitsSync');
    if (weeklyChangeKg === null) return t('stats.trendPending');
    const change = formatChange(weeklyChangeKg, formatWeight);
    return change ? t('stats.weeklyTrend', { change }) : t('stats.steadyTrend');
  }

  return (
    <MetricTile
      {...RECORD_APPEARANCES.weights}
      {...metric}
      label={t('entries.types.weights')}
      caption={getCaption()}
      onPress={() => openNewEntryForm('weights', day.date)}
    />
  );
}

export function WorkoutTile({ day }: { day: StatsDay }) {
  const { t } = useTranslation();
  const { formatKcal } = useFormat();
  const metric = useDurationMetric(day.workoutMin || null);
  return (
    <MetricTile
      {...RECORD_APPEARANCES.workouts}
      {...metric}
      label={t('stats.workouts')}
      caption={day.kcalOut === null ? t('stats.tapToLog') : formatKcal(day.kcalOut)}
      onPress={() => openNewEntryForm('workouts', day.date)}
    />
  );
}

export function FastingTile({ day }: { day: StatsDay }) {
  const { t } = useTranslation();
  const metric = useDurationMetric(day.fastingHours && convertToWholeMinutes(day.fastingHours));
  const hasFasting = useHasFeature('fasting');
  if (!hasFasting) return <LockedFastingTile />;
  return <FastingTileFrame {...metric} caption={t('stats.openTimer')} />;
}

/** Rounds down, as the duration in a fast's own row does. */
function convertToWholeMinutes(hours: number): number {
  return millisecondsToMinutes(Math.round(hours * millisecondsInHour));
}
