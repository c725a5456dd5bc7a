import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { isRejection, toFailure } from '@/api/errors';
import { isHigherTier, type PaidTier } from '@/domain/tiers';
import { useAccount } from '@/hooks/useAccount';
import { useAccountSession } from '@/hooks/useAuth';
import type { Purchase, PurchaseResult } from '@/services/billing/billing';
import {
  STORE_SHEET_TIMEOUT_MS,
  waitForStore,
  waitForStoreSheet,
} from '@/services/billing/storeTimeout';
import { useServices } from '@/services/services';
import { askConfirmation } from '@/stores/overlays';

import { usePendingOrder } from './usePendingOrder';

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
  const { savePendingTier } = usePendingOrder();

  /** A store replaces only its own account's subscription, so any other would keep billing. */
  async function confirmSecondSubscription(): Promise<boolean> {
    const storeSubscription = await waitForStore(billing.getCurrentEntitlement());
    if (currentTier === 'basic' || storeSubscription) return true;
    return askConfirmation({
      title: t('paywall.secondSubscriptionTitle'),
      message: t('paywall.secondSubscriptionMessage', { tier: t(`paywall.tiers.${currentTier}`) }),
      confirmLabel: t('common.continue'),
    });
  }

  async function placeOrder(tier: PaidTier): Promise<PurchaseResult> {
    const orderedAt = Date.now();
    const result = await billing.purchaseTier(tier, userId);
    if (result.status === 'pending') await savePendingTier(tier);
    const hasTimedOut = Date.now() - orderedAt >= STORE_SHEET_TIMEOUT_MS;
    if (hasTimedOut) void purchaseDelivery.deliverOutstandingPurchases();
    return result;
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
      const result = await waitForStoreSheet(placeOrder(tier));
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
