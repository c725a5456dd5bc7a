import { useTranslation } from 'react-i18next';

import { findLatestWeight } from '@/domain/entries/entries';
import type { Topic } from '@/domain/profile/tracking';
import { convertFromMetric } from '@/domain/units';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useTracking } from '@/hooks/useTracking';

const EXAMPLE_WEIGHT_KG = 68;
const MAX_EXAMPLE_COUNT = 3;

interface Example {
  topic: Topic;
  text: string;
}

/** Returns first messages about the topics that the user tracks. */
export function useExamples(): Example[] {
  const { t } = useTranslation();
  const { formatNumber, weightUnit } = useFormat();
  const tracking = useTracking();
  const weightKg = findLatestWeight(useRecords('weights'))?.kg ?? EXAMPLE_WEIGHT_KG;
  const weight = t('units.quantity', {
    value: formatNumber(convertFromMetric(weightKg, weightUnit)),
    unit: t(`units.${weightUnit.name}`),
  });
  const buildExample = (topic: 'water' | 'workouts' | 'sleep' | 'mood' | 'cycle'): Example => ({
    topic,
    text: t(`tracking.examples.${topic}`),
  });
  const waterAndWorkoutExamples: Example[] =
    tracking.water && tracking.workouts
      ? [{ topic: 'water', text: t('chat.examples.waterAndRun') }]
      : [buildExample('water'), buildExample('workouts')];
  const examples: Example[] = [
    ...waterAndWorkoutExamples,
    { topic: 'meals', text: t('chat.examples.meal') },
    { topic: 'weight', text: t('chat.examples.weight', { weight }) },
    buildExample('sleep'),
    buildExample('mood'),
    buildExample('cycle'),
  ];
  return examples.filter(({ topic }) => tracking[topic]).slice(0, MAX_EXAMPLE_COUNT);
}
