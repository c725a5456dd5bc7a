import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';

import { MISSING_VALUE, type MetricProps } from './Metric';

/** Returns `totalMinutes` as hours and minutes, without a part that is zero. */
export function useDurationMetric(totalMinutes: number | null): MetricProps {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  if (totalMinutes === null) return { value: MISSING_VALUE };
  const hours = Math.floor(Math.round(totalMinutes) / minutesInHour);
  const minutes = Math.round(totalMinutes) % minutesInHour;
  const minutesMetric = { value: formatNumber(minutes), unit: t('units.min') };
  if (hours === 0) return minutesMetric;
  const remainder = minutes > 0 ? minutesMetric : undefined;
  return { value: formatNumber(hours), unit: t('units.h'), remainder };
}
