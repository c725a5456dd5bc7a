import type { Schemas } from '@/api/types';
import type { PaidTier } from '@/domain/tiers';

export interface Offer {
  tier: PaidTier;
  /** Formatted by the store, in the currency of its account. */
  monthlyPrice: string;
  /** Null unless the store account is eligible for a free trial. */
  trialDayCount: number | null;
}

export interface Purchase {
  id: string;
  tier: PaidTier;
  /** The signed transaction or purchase token that the server verifies. */
  proof: string;
}

export type PurchaseResult =
  { status: 'purchased'; purchase: Purchase } | { status: 'pending' | 'cancelled' | 'refused' };

/** The device's store. Only the server grants a tier. A call rejects if the store is unreachable. */
export interface Billing {
  store: Schemas['Store'];
  getOffers(): Promise<Offer[]>;
  /** The store records `userId` in the purchase, which binds it to that account. */
  purchaseTier(tier: PaidTier, userId: string): Promise<PurchaseResult>;
  /** May prompt for the store's password, so it needs a user action. */
  restorePurchases(): Promise<Purchase[]>;
  getCurrentEntitlement(): Promise<Purchase | null>;
  /** The store keeps a purchase in this list, across restarts, until it is finished. */
  listUnfinishedPurchases(): Promise<Purchase[]>;
  finishPurchase(purchase: Purchase): Promise<void>;
  /** Reports purchases that complete outside `purchaseTier`. Returns an unsubscribe function. */
  subscribeToPurchases(listener: () => void): () => void;
  openSubscriptionManagement(): void;
}
