import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Notice } from '@/components/ui/Notice';
import type { Topic } from '@/domain/profile/tracking';
import { useFormat } from '@/hooks/useFormat';
import { useTracking } from '@/hooks/useTracking';

/** An insight that was cached before its topic was hidden is not shown. */
const TOPICS_BY_CODE: Partial<Record<Schemas['InsightCode'], Topic>> = {
  calorie_target_days: 'calories',
  protein_target_met: 'calories',
  workout_logged: 'calories',
  weight_toward_goal: 'weight',
  workout_days: 'workouts',
  water_remaining: 'water',
  water_target_days: 'water',
  water_target_met: 'water',
};

interface InsightCardProps {
  title: string;
  insight: Schemas['InsightRead'] | null | undefined;
  /** Shown without an `insight`. */
  fallbackMessage?: string;
}

export function InsightCard({ title, insight, fallbackMessage }: InsightCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const tracking = useTracking();
  const topic = insight && TOPICS_BY_CODE[insight.code];
  const isShown = insight && (!topic || tracking[topic]);

  function formatInsight({ code, parameters }: Schemas['InsightRead']): string {
    const { count = 0, grams = 0, kcal = 0, kg = 0, minutes = 0 } = parameters;
    return t(`statsInsights.${code}`, {
      count,
      grams: format.formatGrams(grams),
      kcal: format.formatKcal(kcal),
      weight: format.formatWeight(kg),
      duration: format.formatDuration(minutes),
    });
  }

  return (
    <Notice
      icon="creation"
      area="meal"
      title={title}
      message={isShown ? formatInsight(insight) : fallbackMessage}
    />
  );
}
