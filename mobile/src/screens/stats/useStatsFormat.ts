import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';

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
