import { useTranslation } from 'react-i18next';

import { MIN_YEAR } from '@/api/generated/constants';
import type { LocalDate } from '@/domain/dates';
import { getHistoryWindowStart } from '@/domain/tiers';
import { useToday } from '@/hooks/useClock';
import { useHasFeature } from '@/hooks/useFeature';
import { useFormat } from '@/hooks/useFormat';

/** Returns the reason why entries cannot be copied to or from `date`, if there is one. */
export function useCopyDateError(date: LocalDate): string | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const hasFullHistory = useHasFeature('full_history');
  const windowStart = getHistoryWindowStart(today);
  if (date > today) return t('errors.date_in_future');
  if (!hasFullHistory && date < windowStart) {
    return t('validation.beforeHistoryWindow', { date: formatDate(windowStart) });
  }
  if (date < `${MIN_YEAR}-01-01`) return t('validation.beforeMinYear', { year: MIN_YEAR });
  return undefined;
}
