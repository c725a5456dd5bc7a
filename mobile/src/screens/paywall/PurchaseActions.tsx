import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { PaidTier } from '@/domain/tiers';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/services/services';

import { PurchaseNotice } from './PurchaseNotice';
import { SmallPrint } from './SmallPrint';
import { useOffer } from './useOffer';
import { usePendingOrder } from './usePendingOrder';
import { usePurchase, type PurchaseIssue } from './usePurchase';

/** The store has accepted the order, so buying again would only duplicate it. */
const ORDERED_ISSUES: readonly PurchaseIssue[] = ['pending', 'undelivered', 'scheduled'];

/** The footer for a paid tier that the account does not have. */
export function PurchaseActions({ tier }: { tier: PaidTier }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = t(`paywall.stores.${useServices().billing.store}`);
  const isSubscribed = useAccount((account) => account.entitlement.tier !== 'basic');
  const { data: offer, isFetching, refetch } = useOffer(tier);
  const { purchaseTier, isPurchasing, issue: attemptIssue } = usePurchase();
  const isScheduled = useAccount((account) => account.entitlement.scheduledTier === tier);
  const issue = isScheduled ? 'scheduled' : attemptIssue;
  // An earlier order may have been declined since, so its notice leaves the purchase button.
  const isAwaitingPayment = usePendingOrder().pendingTier === tier;

  if (!offer) return <MissingOffer isLoading={isFetching} onRetry={refetch} />;

  const { monthlyPrice: price, trialDayCount } = offer;
  const tierName = t(`paywall.tiers.${tier}`);
  const label = trialDayCount
    ? t('paywall.startTrial', { count: trialDayCount })
    : t(isSubscribed ? 'paywall.switchTo' : 'paywall.subscribeTo', { tier: tierName });
  return (
    <>
      {(issue ?? isAwaitingPayment) && <PurchaseNotice issue={issue ?? 'pending'} />}
      {issue && ORDERED_ISSUES.includes(issue) ? (
        <Button label={t('common.done')} tone="profile" onPress={navigation.goBack} />
      ) : (
        <Button
          label={label}
          tone="profile"
          isLoading={isPurchasing}
          onPress={() => purchaseTier(tier)}
        />
      )}
      <SmallPrint>
        {t(trialDayCount ? 'paywall.trialTerms' : 'paywall.renewalTerms', { price, store })}
      </SmallPrint>
    </>
  );
}

function MissingOffer({ isLoading, onRetry }: { isLoading: boolean; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <>
      {!isLoading && (
        <Notice
          icon="cloud-off-outline"
          area="coach"
          title={t('paywall.pricesFailedTitle')}
          message={t('paywall.pricesFailedMessage')}
        />
      )}
      <Button
        label={t(isLoading ? 'paywall.loadingPrices' : 'common.retry')}
        tone="profile"
        isLoading={isLoading}
        onPress={onRetry}
      />
      <SmallPrint>{t('paywall.basicTerms')}</SmallPrint>
    </>
  );
}
