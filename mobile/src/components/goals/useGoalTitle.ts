import { minutesInHour } from 'date-fns/constants';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Goal } from '@/domain/goals/goals';
import { useFormat } from '@/hooks/useFormat';

/** A measurable goal's title follows from its target, in the current language. */
export function useGoalTitle(): (goal: Pick<Goal, 'metric' | 'target' | 'title'>) => string {
  const { t } = useTranslation();
  const { formatInputNumber, formatNumber } = useFormat();
  return useCallback(
    ({ metric, target, title }) => {
      if (metric === 'manual') return title;
      const amount =
        metric === 'sleep_minutes'
          ? formatInputNumber(target / minutesInHour, 2)
          : formatNumber(target);
      return t(`goals.titles.${metric}`, { amount, count: target });
    },
    [t, formatInputNumber, formatNumber],
  );
}
