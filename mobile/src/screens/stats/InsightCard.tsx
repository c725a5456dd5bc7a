import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/useFormat';

interface InsightCardProps {
  title: string;
  insight: Schemas['InsightRead'] | null | undefined;
  /** Shown without an `insight`. */
  fallbackMessage: string;
}

export function InsightCard({ title, insight, fallbackMessage }: InsightCardProps) {
  const { t } = useTranslation();
  const format = useFormat();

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
      area="coach"
      title={title}
      message={insight ? formatInsight(insight) : fallbackMessage}
    />
  );
}
