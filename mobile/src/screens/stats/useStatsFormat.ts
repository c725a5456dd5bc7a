import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';

/** The start of a range needs no year within this many days of its end. */
export const MAX_DAYS_WITHOUT_YEAR = 330;

export function useStatsFormat() {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormat();
  return {
    formatGlasses: (count: number) =>
      t('units.quantity', { value: formatInputNumber(count), unit: t('units.glasses', { count }) }),

    /** Returns an arrow and the size of `change`, or null if it rounds to zero. */
    formatChange(change: number, formatValue: (value: number) => string): string | null {
      const magnitude = formatValue(Math.abs(change));
      return magnitude === formatValue(0) ? null : `${change > 0 ? '↑' : '↓'} ${magnitude}`;
    },
  };
}
