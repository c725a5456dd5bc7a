import { useTranslation } from 'react-i18next';

import { HISTORY_WINDOW_DAYS } from '@/api/generated/constants';
import { Notice } from '@/components/ui/Notice';
import type { LocalDate } from '@/domain/dates';
import { getHistoryWindowStart } from '@/domain/tiers';
import { useToday } from '@/hooks/useClock';
import { useHasFeature, useOpenPaywall } from '@/hooks/useFeature';

/** Tells a user whose tier hides the older imported days that they are kept. */
export function HistoryWindowNotice({ firstDate }: { firstDate: LocalDate | null }) {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const hasFullHistory = useHasFeature('full_history');
  const windowStart = getHistoryWindowStart(useToday());
  if (hasFullHistory || !firstDate || firstDate >= windowStart) return null;
  return (
    <Notice
      icon="archive-check-outline"
      area="profile"
      title={t('dataImport.olderKeptTitle')}
      message={t('dataImport.olderKeptMessage', { dayCount: HISTORY_WINDOW_DAYS })}
      link={{ label: t('common.seePlans'), onPress: openPaywall }}
    />
  );
}
