import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import { isHigherTier, PAID_TIERS, PRODUCT_IDS, type PaidTier } from '@/domain/tiers';
import type { Billing, Offer, Purchase, PurchaseResult } from '@/services/billing/billing';
import type { Clock } from '@/services/clock';
import type { KeyValueStorage } from '@/services/keyValueStorage';

export const STORE_BEHAVIORS = ['grant', 'refuse', 'pending', 'cancel', 'timeout'] as const;

const STORAGE_KEY = 'fakeStoreAccount';
const TRIAL_DAY_COUNT = 3;
const MONTHLY_PRICES: Record<PaidTier, string> = { pro: '$4.99', promax: '$9.99' };

interface Subscription {
  subscriptionId: string;
  tier: PaidTier;
  buyerId: string;
  isTrial: boolean;
  expiresAt: string;
  isFinished: boolean;
  scheduledTier?: PaidTier;
}

/** `proof` has the fields that backend/dev/fakes/purchases.py accepts. */
function toPurchase(subscription: Subscription): Purchase {
  const { subscriptionId, tier, buyerId, isTrial, expiresAt, scheduledTier } = subscription;
  const proof = {
    subscriptionId,
    productId: PRODUCT_IDS[tier],
    buyerId,
    isTrial,
    expiresAt,
    renewalProductId: scheduledTier && PRODUCT_IDS[scheduledTier],
  };
  return { id: `${tier}-${expiresAt}`, tier, proof: JSON.stringify(proof) };
}

/** One store account, with one trial. Its subscription expires unless it is renewed by hand. */
export class FakeBilling implements Billing {
  readonly store = 'app_store';
  behavior: (typeof STORE_BEHAVIORS)[number] = 'grant';
  private pendingOrder: { tier: PaidTier; buyerId: string } | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly clock: Clock,
  ) {}

  async getOffers(): Promise<Offer[]> {
    await this.connectToStore();
    const trialDayCount = (await this.loadSubscription()) ? null : TRIAL_DAY_COUNT;
    return PAID_TIERS.map((tier) => ({ tier, monthlyPrice: MONTHLY_PRICES[tier], trialDayCount }));
  }

  async purchaseTier(tier: PaidTier, buyerId: string): Promise<PurchaseResult> {
    await this.connectToStore();
    if (this.behavior === 'refuse') return { status: 'refused' };
    if (this.behavior === 'cancel') return { status: 'cancelled' };
    if (this.behavior === 'pending') {
      this.pendingOrder = { tier, buyerId };
      return { status: 'pending' };
    }
    const current = await this.loadSubscription();
    if (current && (await this.getCurrentEntitlement()) && !isHigherTier(tier, current.tier)) {
      // A downgrade starts with the next period.
      this.pendingOrder = { tier, buyerId };
      const subscription = { ...current, scheduledTier: tier };
      await this.saveSubscription(subscription);
      return { status: 'purchased', purchase: toPurchase(subscription) };
    }
    return { status: 'purchased', purchase: await this.startPeriod(tier, buyerId) };
  }

  async restorePurchases(): Promise<Purchase[]> {
    await this.connectToStore();
    const current = await this.getCurrentEntitlement();
    return current ? [current] : [];
  }

  async getCurrentEntitlement(): Promise<Purchase | null> {
    await this.connectToStore();
    const subscription = await this.loadSubscription();
    const isActive = subscription && new Date(subscription.expiresAt) > this.clock.getTime();
    return isActive ? toPurchase(subscription) : null;
  }

  async listUnfinishedPurchases(): Promise<Purchase[]> {
    const subscription = await this.loadSubscription();
    return subscription && !subscription.isFinished ? [toPurchase(subscription)] : [];
  }

  async finishPurchase(): Promise<void> {
    const subscription = await this.loadSubscription();
    if (subscription) await this.saveSubscription({ ...subscription, isFinished: true });
  }

  subscribeToPurchases(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  openSubscriptionManagement(): void {
    console.info("The store's subscription page would open now.");
  }

  /** Approves the pending order, or else renews the subscription. */
  async chargeNextPeriod(): Promise<void> {
    const order = this.pendingOrder ?? (await this.loadSubscription());
    if (!order) return;
    await this.startPeriod(order.tier, order.buyerId);
    for (const listener of this.listeners) listener();
  }

  async resetStoreAccount(): Promise<void> {
    this.pendingOrder = null;
    await this.storage.removeItem(STORAGE_KEY);
  }

  private async startPeriod(tier: PaidTier, buyerId: string): Promise<Purchase> {
    const previous = await this.loadSubscription();
    const now = this.clock.getTime();
    const subscription = {
      subscriptionId: previous?.subscriptionId ?? `${buyerId}-${now.getTime()}`,
      tier,
      buyerId,
      isTrial: !previous,
      expiresAt: (previous ? addMonths(now, 1) : addDays(now, TRIAL_DAY_COUNT)).toISOString(),
      isFinished: false,
    };
    this.pendingOrder = null;
    await this.saveSubscription(subscription);
    return toPurchase(subscription);
  }

  /** A store that times out never answers. */
  private async connectToStore(): Promise<void> {
    if (this.behavior === 'timeout') await new Promise(() => undefined);
  }

  private async loadSubscription(): Promise<Subscription | null> {
    return JSON.parse((await this.storage.getItem(STORAGE_KEY)) ?? 'null');
  }

  private saveSubscription(subscription: Subscription): Promise<void> {
    return this.storage.setItem(STORAGE_KEY, JSON.stringify(subscription));
  }
}
