import { createStoreBilling } from './storeBilling';
import productIds from '../../../../contract/store-products.json';
import type { StoreBillingModule } from '../../../modules/store-billing';

function createNativeModule(overrides: Partial<StoreBillingModule> = {}): StoreBillingModule {
  return {
    getProducts: jest.fn().mockResolvedValue([]),
    purchaseProduct: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    getActivePurchases: async () => [],
    getUnfinishedPurchases: async () => [],
    restorePurchases: async () => [],
    addListener: () => ({ remove() {} }),
    ...overrides,
  };
}

test('requests the products that the server accepts', async () => {
  const nativeModule = createNativeModule();

  await createStoreBilling(nativeModule, 'app_store').getOffers();

  expect(nativeModule.getProducts).toHaveBeenCalledWith([productIds.pro, productIds.promax]);
});

test.each([
  ['P3D', 3],
  ['P1W', 7],
  ['P4W2D', 30],
  [null, null],
])('reads trialPeriod %s as %s days', async (trialPeriod, trialDayCount) => {
  const getProducts = async () => [{ id: productIds.pro, displayPrice: '4,99 €', trialPeriod }];
  const billing = createStoreBilling(createNativeModule({ getProducts }), 'play_store');

  expect(await billing.getOffers()).toEqual([
    { tier: 'pro', monthlyPrice: '4,99 €', trialDayCount },
  ]);
});

test.each([
  ['pro', 'promax', true],
  ['promax', 'pro', false],
] as const)('changes from %s to %s with isUpgrade=%s', async (currentTier, tier, isUpgrade) => {
  const current = { id: '1', productId: productIds[currentTier], proof: 'token' };
  const nativeModule = createNativeModule({ getActivePurchases: async () => [current] });

  await createStoreBilling(nativeModule, 'play_store').purchaseTier(tier, 'user-id');

  expect(nativeModule.purchaseProduct).toHaveBeenCalledWith({
    productId: productIds[tier],
    accountId: 'user-id',
    isUpgrade,
  });
});

test('returns a completed purchase with its tier and proof', async () => {
  const nativeModule = createNativeModule({
    purchaseProduct: async ({ productId }) => ({
      status: 'purchased',
      purchase: { id: '1', productId, proof: 'jws' },
    }),
  });

  const result = await createStoreBilling(nativeModule, 'app_store').purchaseTier('pro', 'user-id');

  expect(result).toEqual({ status: 'purchased', purchase: { id: '1', tier: 'pro', proof: 'jws' } });
});
