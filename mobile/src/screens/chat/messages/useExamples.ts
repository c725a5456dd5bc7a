import { useTranslation } from 'react-i18next';

import { findLatestWeight } from '@/domain/entries/entries';
import type { Topic } from '@/domain/profile/tracking';
import { convertFromMetric } from '@/domain/units';
import { useAccount } from '@/hooks/useAccount';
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
  // After onboarding, the profile arrives before the weight entry is pulled.
  const startWeightKg = useAccount((account) => account.profile?.startWeightKg);
  const weightKg =
    findLatestWeight(useRecords('weights'))?.kg ?? startWeightKg ?? EXAMPLE_WEIGHT_KG;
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
    buildExample('sleep'),
    buildExample('mood'),
    buildExample('cycle'),
    // Last, because onboarding has just logged the weight.
    { topic: 'weight', text: t('chat.examples.weight', { weight }) },
  ];
  return examples.filter(({ topic }) => tracking[topic]).slice(0, MAX_EXAMPLE_COUNT);
}
