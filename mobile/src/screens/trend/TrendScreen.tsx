import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toFailure } from '@/api/errors';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { TargetOfferCard } from '@/components/targets/TargetOfferCard';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Skeleton } from '@/components/ui/Skeleton';
import { LockedHistoryNotice } from '@/components/upgrade/UpgradePrompts';
import {
  getTrendStart,
  TREND_RANGES,
  type TrendMetric,
  type TrendRange,
} from '@/domain/stats/trends';
import { useToday } from '@/hooks/useClock';

import { MetricTrendCard } from './MetricTrendCard';
import { TrendHistory } from './TrendHistory';
import { TREND_METRICS } from './trendMetrics';
import { useAddRecord } from './useAddRecord';
import { useTrend } from './useTrend';
import { WeightTrendCard } from './WeightTrendCard';
import { MeasurementTiles } from '../stats/measurements/MeasurementTiles';

const NUTRIENTS: TrendMetric[] = ['kcal', 'protein', 'carbs', 'fat'];
const SKELETON_HEIGHT = 380;

interface TrendScreenProps {
  route: { params: { metric: TrendMetric; range?: TrendRange } };
}

export function TrendScreen({ route: { params } }: TrendScreenProps) {
  const { t } = useTranslation();
  const today = useToday();
  const addRecord = useAddRecord();
  const [metric, setMetric] = useState(params.metric);
  const [range, setRange] = useState(params.range ?? 'month');
  const { area, titleKey } = TREND_METRICS[metric];
  return (
    <StackScreen
      area={area}
      title={t(titleKey)}
      headerAccessory={
        <IconButton icon="plus" label={t('common.add')} onPress={() => addRecord(metric)} />
      }
      pinnedControl={
        <SegmentedControl<TrendRange>
          label={t('stats.period')}
          options={TREND_RANGES.map((value) => ({ value, label: t(`trends.ranges.${value}`) }))}
          value={range}
          onChange={setRange}
        />
      }
    >
      <SyncNotice />
      {NUTRIENTS.includes(metric) && (
        <ChipScroller>
          {NUTRIENTS.map((nutrient) => (
            <Chip
              key={nutrient}
              role="radio"
              area={area}
              label={t(TREND_METRICS[nutrient].titleKey)}
              isSelected={nutrient === metric}
              onPress={() => setMetric(nutrient)}
            />
          ))}
        </ChipScroller>
      )}
      <TrendContent key={`${metric} ${range}`} metric={metric} range={range} />
      {metric === 'weight' && <TargetOfferCard />}
      {metric === 'weight' && (
        <MeasurementTiles
          startDate={getTrendStart(range, today)}
          endDate={today}
          trendRange={range}
        />
      )}
    </StackScreen>
  );
}

function TrendContent({ metric, range }: { metric: TrendMetric; range: TrendRange }) {
  const { t } = useTranslation();
  const addRecord = useAddRecord();
  const { data: trend, error, refetch } = useTrend(metric, range);
  const { area, icon } = TREND_METRICS[metric];

  if (!trend && error) {
    return (
      <Section>
        <ErrorState failure={toFailure(error)} onRetry={refetch} />
      </Section>
    );
  }
  if (!trend) return <Skeleton height={SKELETON_HEIGHT} />;

  const isPartlyLocked = trend.unlockedStartDate !== null;
  const isEmpty = trend.points.length === 0;
  return (
    <>
      {isEmpty && (
        <Section>
          <EmptyState
            area={area}
            icon={icon}
            title={t(isPartlyLocked ? 'trends.emptyWindowTitle' : 'trends.emptyTitle')}
            message={t('trends.emptyMessage')}
            action={{ label: t('trends.addFirst'), onPress: () => addRecord(metric) }}
          />
        </Section>
      )}
      {!isEmpty && metric === 'weight' && <WeightTrendCard trend={trend} />}
      {!isEmpty && metric !== 'weight' && <MetricTrendCard metric={metric} trend={trend} />}
      {isPartlyLocked && <LockedHistoryNotice area={area} />}
      {!isEmpty && metric !== 'weight' && <TrendHistory metric={metric} trend={trend} />}
    </>
  );
}
