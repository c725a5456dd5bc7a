import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toFailure } from '@/api/errors';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { TargetOfferCard } from '@/components/targets/TargetOfferCard';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { IconButton } from '@/components/ui/IconButton';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { LockedHistoryNotice } from '@/components/upgrade/UpgradePrompts';
import {
  getTrendStart,
  TREND_RANGES,
  type ServerTrendMetric,
  type TrendMetric,
  type TrendRange,
} from '@/domain/stats/trends';
import { useToday } from '@/hooks/useClock';

import { MetricTrendCard } from './MetricTrendCard';
import { MoodTrendContent } from './mood/MoodTrendContent';
import { TrendHistory } from './TrendHistory';
import { TREND_METRICS } from './trendMetrics';
import { EmptyTrend, PendingTrend } from './TrendPlaceholders';
import { useAddRecord } from './useAddRecord';
import { useTrend } from './useTrend';
import { WeightTrendCard } from './WeightTrendCard';
import { MeasurementTiles } from '../stats/measurements/MeasurementTiles';

const NUTRIENTS: TrendMetric[] = ['kcal', 'protein', 'carbs', 'fat'];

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
      {metric === 'mood' ? (
        <MoodTrendContent key={range} range={range} />
      ) : (
        <TrendContent key={`${metric} ${range}`} metric={metric} range={range} />
      )}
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

function TrendContent({ metric, range }: { metric: ServerTrendMetric; range: TrendRange }) {
  const { data: trend, error, refetch } = useTrend(metric, range);
  if (!trend) return <PendingTrend failure={error && toFailure(error)} onRetry={refetch} />;

  const isEmpty = trend.points.length === 0;
  return (
    <>
      {isEmpty && <EmptyTrend metric={metric} trend={trend} />}
      {!isEmpty && metric === 'weight' && <WeightTrendCard trend={trend} />}
      {!isEmpty && metric !== 'weight' && <MetricTrendCard metric={metric} trend={trend} />}
      {trend.unlockedStartDate !== null && (
        <LockedHistoryNotice area={TREND_METRICS[metric].area} />
      )}
      {!isEmpty && metric !== 'weight' && <TrendHistory metric={metric} trend={trend} />}
    </>
  );
}
