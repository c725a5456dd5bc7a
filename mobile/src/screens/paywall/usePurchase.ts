import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { isRejection, toFailure } from '@/api/errors';
import { isHigherTier, type PaidTier } from '@/domain/tiers';
import { useAccount } from '@/hooks/useAccount';
import { useAccountSession } from '@/hooks/useAuth';
import type { Purchase } from '@/services/billing/billing';
import { useServices } from '@/services/services';
import { askConfirmation } from '@/stores/overlays';

/** Why a purchase attempt has not changed the tier. */
export type PurchaseIssue =
  | 'pending'
  | 'undelivered'
  | 'scheduled'
  | 'cancelled'
  | 'refused'
  | 'storeUnavailable'
  | 'invalid'
  | 'foreign';

type PurchaseOutcome = PurchaseIssue | 'subscribed';

export function usePurchase() {
  const { t } = useTranslation();
  const { billing, haptics } = useServices();
  const { purchaseDelivery, userId } = useAccountSession();
  const currentTier = useAccount((account) => account.entitlement.tier);

  /** A store replaces only its own account's subscription, so any other would keep billing. */
  async function confirmSecondSubscription(): Promise<boolean> {
    if (currentTier === 'basic' || (await billing.getCurrentEntitlement())) return true;
    return askConfirmation({
      title: t('paywall.secondSubscriptionTitle'),
      message: t('paywall.secondSubscriptionMessage', { tier: t(`paywall.tiers.${currentTier}`) }),
      confirmLabel: t('common.continue'),
    });
  }

  async function activateTier(tier: PaidTier, purchase: Purchase): Promise<PurchaseOutcome> {
    try {
      const grantedTier = await purchaseDelivery.deliverPurchase(purchase);
      if (grantedTier === tier) return 'subscribed';
      return isHigherTier(grantedTier, tier) ? 'scheduled' : 'pending';
    } catch (error) {
      if (!isRejection(error)) return 'undelivered';
      return toFailure(error).code === 'purchase_owned_by_other_account' ? 'foreign' : 'invalid';
    }
  }

  const mutation = useMutation({
    async mutationFn(tier: PaidTier): Promise<PurchaseOutcome> {
      if (!(await confirmSecondSubscription())) return 'cancelled';
      const result = await billing.purchaseTier(tier, userId);
      return result.status === 'purchased' ? activateTier(tier, result.purchase) : result.status;
    },
    onSuccess(outcome) {
      if (outcome === 'subscribed') haptics.playSuccess();
    },
  });

  const outcome = mutation.isError ? 'storeUnavailable' : mutation.data;
  return {
    purchaseTier: mutation.mutate,
    isPurchasing: mutation.isPending,
    issue: outcome === 'subscribed' ? undefined : outcome,
  };
}
