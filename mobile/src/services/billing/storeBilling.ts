import { Linking } from 'react-native';

import { isHigherTier, PAID_TIERS, PRODUCT_IDS, type PaidTier } from '@/domain/tiers';

import type { Billing, Offer, Purchase } from './billing';
import type {
  StoreBillingModule,
  StoreProduct,
  StorePurchase,
} from '../../../modules/store-billing';
import { trackSystemDialog } from '../systemDialog';

const MANAGEMENT_URLS: Record<Billing['store'], string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play_store: 'https://play.google.com/store/account/subscriptions',
};

/** The minimum day count of each unit, so that the Paywall never overstates a trial. */
const DAYS_BY_PERIOD_UNIT: Record<string, number> = { D: 1, W: 7, M: 28, Y: 365 };

function getTier(productId: string): PaidTier {
  const tier = PAID_TIERS.find((candidate) => PRODUCT_IDS[candidate] === productId);
  if (!tier) throw new Error(`Unknown productId ${productId}.`);
  return tier;
}

function countPeriodDays(period: string): number {
  const parts = [...period.matchAll(/(\d+)([DWMY])/g)];
  return parts.reduce(
    (dayCount, [, amount, unit = '']) =>
      dayCount + Number(amount) * (DAYS_BY_PERIOD_UNIT[unit] ?? 0),
    0,
  );
}

function toOffer({ id, displayPrice, trialPeriod }: StoreProduct): Offer {
  return {
    tier: getTier(id),
    monthlyPrice: displayPrice,
    trialDayCount: trialPeriod ? countPeriodDays(trialPeriod) : null,
  };
}

function toPurchase({ id, productId, proof }: StorePurchase): Purchase {
  return { id, tier: getTier(productId), proof };
}

export function createStoreBilling(
  nativeModule: StoreBillingModule,
  store: Billing['store'],
): Billing {
  async function getCurrentEntitlement(): Promise<Purchase | null> {
    const [purchase] = await nativeModule.getActivePurchases();
    return purchase ? toPurchase(purchase) : null;
  }

  return {
    store,
    getCurrentEntitlement,
    async getOffers() {
      return (await nativeModule.getProducts(Object.values(PRODUCT_IDS))).map(toOffer);
    },
    async purchaseTier(tier, userId) {
      const current = await getCurrentEntitlement();
      const result = await trackSystemDialog(
        nativeModule.purchaseProduct({
          productId: PRODUCT_IDS[tier],
          accountId: userId,
          isUpgrade: isHigherTier(tier, current?.tier ?? 'basic'),
        }),
      );
      if (result.status !== 'purchased') return result;
      return { status: 'purchased', purchase: toPurchase(result.purchase) };
    },
    async restorePurchases() {
      return (await nativeModule.restorePurchases()).map(toPurchase);
    },
    async listUnfinishedPurchases() {
      return (await nativeModule.getUnfinishedPurchases()).map(toPurchase);
    },
    async finishPurchase(purchase) {
      await nativeModule.finishPurchase?.(purchase.id);
    },
    subscribeToPurchases(listener) {
      const subscription = nativeModule.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
    openSubscriptionManagement: () => void Linking.openURL(MANAGEMENT_URLS[store]),
  };
}
