import { useTranslation } from 'react-i18next';

import { getLocalDate } from '@/domain/dates';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';

/** Says until when the trial or the paid period runs. Undefined without a subscription. */
export function usePeriodEndText(): string | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { expiresAt, trialActive } = useAccount((account) => account.entitlement);
  const timezone = useAccount((account) => account.timezone);
  if (expiresAt === null) return undefined;
  const endDate = getLocalDate(expiresAt, timezone);
  const date = formatDate(endDate, { month: 'long', day: 'numeric' });
  return t(trialActive ? 'paywall.trialUntil' : 'paywall.activeUntil', { date });
}
