import { useNavigation } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

import { useIsCycleTracked } from '@/components/cycle/useCycle';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import type { Topic } from '@/domain/profile/tracking';
import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';
import { useTextRelativeWidth } from '@/hooks/useTextRelativeWidth';
import { useTracking } from '@/hooks/useTracking';

import {
  CycleMetric,
  EnergyMetric,
  MealCountMetric,
  MoodMetric,
  ProteinMetric,
  SleepMetric,
  StepMetric,
  WaterMetric,
  WorkoutMetric,
} from './todayMetrics';

const MIN_THREE_METRIC_WINDOW_WIDTH = 320;

/** In order of priority. */
const METRICS: { topic: Topic; Metric: ComponentType }[] = [
  { topic: 'calories', Metric: EnergyMetric },
  { topic: 'calories', Metric: ProteinMetric },
  { topic: 'water', Metric: WaterMetric },
  { topic: 'meals', Metric: MealCountMetric },
  { topic: 'workouts', Metric: WorkoutMetric },
  { topic: 'sleep', Metric: SleepMetric },
  { topic: 'mood', Metric: MoodMetric },
  { topic: 'cycle', Metric: CycleMetric },
  { topic: 'steps', Metric: StepMetric },
];

/** Today's metrics of the first tracked topics. A press opens Stats. */
export function TodaySummary() {
  const navigation = useNavigation();
  const isSmallWindow = useIsSmallWindow();
  const tracking = { ...useTracking(), cycle: useIsCycleTracked() };
  const isNarrow = useTextRelativeWidth() < MIN_THREE_METRIC_WINDOW_WIDTH;
  const trackedMetrics = METRICS.filter(({ topic }) => tracking[topic]);
  // With room for two metrics, each is of another topic.
  const metrics = isNarrow
    ? trackedMetrics.filter(({ Metric }) => Metric !== ProteinMetric).slice(0, 2)
    : trackedMetrics.slice(0, 3);
  if (metrics.length === 0) return null;
  return (
    <Touchable
      onPress={() => navigation.navigate('Tabs', { screen: 'Stats' })}
      style={styles.shrink}
    >
      <Row gap={isSmallWindow && !isNarrow ? 'xs' : 'md'}>
        {metrics.map(({ Metric }, index) => (
          <Metric key={index} />
        ))}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
