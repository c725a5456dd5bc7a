import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import type { MetricProps } from '@/components/Metric';
import { useFormat } from '@/hooks/useFormat';

export const MISSING_METRIC: MetricProps = { value: '–' };

export function useStatsFormat() {
  const { t } = useTranslation();
  const { formatInputNumber, formatNumber } = useFormat();
  return {
    formatGlasses: (count: number) =>
      t('units.quantity', { value: formatInputNumber(count), unit: t('units.glasses', { count }) }),

    /** Returns an arrow and the size of `change`, or null if it rounds to zero. */
    formatChange(change: number, formatValue: (value: number) => string): string | null {
      const magnitude = formatValue(Math.abs(change));
      return magnitude === formatValue(0) ? null : `${change > 0 ? '↑' : '↓'} ${magnitude}`;
    },

    buildDurationMetric(totalMinutes: number | null): MetricProps {
      if (totalMinutes === null) return MISSING_METRIC;
      const hours = Math.floor(Math.round(totalMinutes) / minutesInHour);
      const minutes = Math.round(totalMinutes) % minutesInHour;
      const minutesMetric = { value: formatNumber(minutes), unit: t('units.min') };
      if (hours === 0) return minutesMetric;
      const remainder = minutes > 0 ? minutesMetric : undefined;
      return { value: formatNumber(hours), unit: t('units.h'), remainder };
    },
  };
}
