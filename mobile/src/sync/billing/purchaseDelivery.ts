import { readData, type ApiClient } from '@/api/client';
import { isRejection, toFailure } from '@/api/errors';
import type { Tier } from '@/api/types';
import { isHigherTier } from '@/domain/tiers';
import type { Billing, Purchase } from '@/services/billing/billing';
import { waitForStore } from '@/services/billing/storeTimeout';
import type { CrashReporter } from '@/services/crashReporter';

import type { Replica } from '../replica/replica';
import { createRetryLoop } from '../retryLoop';

/**
 * Sends store purchases to the server. A purchase is finished only after the server has stored it or
 * found another owner, so the store's list of unfinished purchases is the persistent queue.
 */
export interface PurchaseDelivery {
  /** Returns the account's resulting tier. Any failure but a rejection is also retried. */
  deliverPurchase(purchase: Purchase): Promise<Tier>;
  deliverOutstandingPurchases(): Promise<void>;
  stop(): void;
}

interface PurchaseDeliveryOptions {
  api: ApiClient;
  replica: Replica;
  billing: Billing;
  crashReporter: CrashReporter;
}

export function openPurchaseDelivery(options: PurchaseDeliveryOptions): PurchaseDelivery {
  const { api, replica, billing, crashReporter } = options;
  const rejectedIds = new Set<string>();

  async function sendPurchase(purchase: Purchase): Promise<Tier> {
    const body = { store: billing.store, proof: purchase.proof };
    try {
      const account = await readData(api.POST('/billing/purchases', { body }));
      replica.mergeServerChanges({ account });
      await waitForStore(billing.finishPurchase(purchase));
      return account.entitlement.tier;
    } catch (error) {
      // StoreKit returns an unfinished transaction in place of a new purchase of its product.
      // Its owner loses nothing: the store still lists it as the current entitlement.
      if (toFailure(error).code === 'purchase_owned_by_other_account') {
        await waitForStore(billing.finishPurchase(purchase));
      }
      throw error;
    }
  }

  async function sendUnlessRejected(purchase: Purchase): Promise<void> {
    if (rejectedIds.has(purchase.id)) return;
    try {
      await sendPurchase(purchase);
    } catch (error) {
      if (!isRejection(error)) throw error;
      rejectedIds.add(purchase.id);
    }
  }

  const loop = createRetryLoop(crashReporter, async () => {
    for (const purchase of await waitForStore(billing.listUnfinishedPurchases())) {
      await sendUnlessRejected(purchase);
    }
    // The store's tier is higher than the server's if a renewal notification was lost.
    const current = await waitForStore(billing.getCurrentEntitlement());
    if (current && isHigherTier(current.tier, replica.getServerAccount().entitlement.tier)) {
      await sendUnlessRejected(current);
    }
  });

  const unsubscribeFromStore = billing.subscribeToPurchases(loop.trigger);
  const unsubscribeFromAccount = replica.store.subscribe(({ account }, previous) => {
    const hasLostTier = isHigherTier(previous.account.entitlement.tier, account.entitlement.tier);
    if (hasLostTier) void loop.trigger();
  });

  return {
    async deliverPurchase(purchase) {
      try {
        return await sendPurchase(purchase);
      } catch (error) {
        if (!isRejection(error)) void loop.trigger();
        throw error;
      }
    },
    deliverOutstandingPurchases: loop.trigger,
    stop() {
      loop.stop();
      unsubscribeFromStore();
      unsubscribeFromAccount();
    },
  };
}
