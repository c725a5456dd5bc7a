import { useTranslation } from 'react-i18next';

import { getLocalDate } from '@/domain/dates';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';

/** Says when the trial or the paid period ends, or the tier changes. Undefined without a subscription. */
export function usePeriodEndText(): string | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { expiresAt, periodEndsAt, trialActive, scheduledTier } = useAccount(
    (account) => account.entitlement,
  );
  const timezone = useAccount((account) => account.timezone);
  if (expiresAt === null) return undefined;
  const endDate = getLocalDate(periodEndsAt ?? expiresAt, timezone);
  const date = formatDate(endDate, { month: 'long', day: 'numeric' });
  if (scheduledTier)
    return t('paywall.changesOn', { tier: t(`paywall.tiers.${scheduledTier}`), date });
  return t(trialActive ? 'paywall.trialUntil' : 'paywall.activeUntil', { date });
}
