import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/domain/dates';
import { getLastGoalDate, type Goal } from '@/domain/goals/goals';
import { useFormat } from '@/hooks/useFormat';

export function useGoalText() {
  const { t } = useTranslation();
  const { formatDateRange, formatDuration, formatGrams, formatNumber } = useFormat();

  function formatAmount(metric: Goal['metric'], amount: number): string {
    if (metric === 'protein_grams' || metric === 'sugar_grams') return formatGrams(amount);
    if (metric === 'sleep_minutes') return formatDuration(amount);
    if (metric === 'fasting_hours') return formatDuration(amount * 60);
    return formatNumber(amount);
  }

  return {
    /** Returns a text such as "6 of 8 glasses", or undefined for a manual goal. */
    describeValue({ metric, target }: Goal, value: number | null): string | undefined {
      if (metric === 'manual') return undefined;
      if (value === null) return t('goals.nothingLogged');
      return t(`goals.values.${metric}`, {
        value: formatAmount(metric, value),
        target: formatAmount(metric, target),
        count: target,
      });
    },

    describeDates: (startDate: LocalDate) => formatDateRange(startDate, getLastGoalDate(startDate)),
  };
}
