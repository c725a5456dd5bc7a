// The app and the production billing adapter, over a stand-in for the native module.
import { act, screen } from '@testing-library/react-native';

import type { Account } from '@/api/types';
import { PRODUCT_IDS } from '@/domain/tiers';
import { createStoreBilling } from '@/services/billing/storeBilling';
import { STORE_SHEET_TIMEOUT_MS, STORE_TIMEOUT_MS } from '@/services/billing/storeTimeout';
import { buildErrorResponse, type InMemoryApi } from '@dev/fakes/inMemoryApi';
import { createBillingApi } from '@test/billingApi';
import { buildAccount, PRO_MAX_ENTITLEMENT } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { navigateToPaywall } from '@test/openSettings';
import { advanceTime, pressControl, renderApp } from '@test/renderApp';

import type { StoreBillingModule, StorePurchase } from '../../modules/store-billing';

const START_TRIAL = 'Start 3-day free trial';
const TRANSACTION = { id: '1', productId: PRODUCT_IDS.promax, proof: 'signed-transaction' };
const BASIC_ENTITLEMENT = buildAccount().entitlement;

class StoreKitStub implements StoreBillingModule {
  activePurchases: StorePurchase[] = [];
  unfinishedPurchases: StorePurchase[] = [];
  private listener?: () => void;

  getProducts: StoreBillingModule['getProducts'] = async (productIds) =>
    productIds.map((id) => ({ id, displayPrice: '$9.99', trialPeriod: 'P3D' }));
  purchaseProduct: StoreBillingModule['purchaseProduct'] = async () => {
    this.activePurchases = this.unfinishedPurchases = [TRANSACTION];
    return { status: 'purchased', purchase: TRANSACTION };
  };
  getActivePurchases = async () => this.activePurchases;
  getUnfinishedPurchases = async () => this.unfinishedPurchases;
  restorePurchases = async () => this.activePurchases;
  finishPurchase = async (purchaseId: string) => {
    this.unfinishedPurchases = this.unfinishedPurchases.filter(({ id }) => id !== purchaseId);
  };

  addListener(_eventName: string, listener: () => void) {
    this.listener = listener;
    return { remove: () => (this.listener = undefined) };
  }

  /** Does what `Transaction.updates` does for a renewal or a refund. */
  async emitTransaction(transaction: StorePurchase, { isActive }: { isActive: boolean }) {
    this.activePurchases = isActive ? [transaction] : [];
    this.unfinishedPurchases = [transaction];
    await act(async () => this.listener?.());
    await advanceTime(100);
  }
}

let store: StoreKitStub;

beforeEach(() => {
  store = new StoreKitStub();
});

function createPendingPromise() {
  return new Promise<never>(() => undefined);
}

async function openPaywall(api = createBillingApi()) {
  const billing = createStoreBilling(store, 'app_store');
  await renderApp(api, Object.assign(createTestServices(api), { billing }));
  await navigateToPaywall();
  return api;
}

function openPaywallAsSubscriber(expiresAt: string) {
  store.activePurchases = [TRANSACTION];
  const entitlement = { ...PRO_MAX_ENTITLEMENT, expiresAt };
  return openPaywall(createBillingApi(buildAccount({ entitlement })));
}

function setVerifiedEntitlement(api: InMemoryApi, entitlement: Account['entitlement']) {
  api.setRoute('POST /billing/purchases', () => api.updateAccount({ entitlement }));
}

describe('a store that hangs', () => {
  test('on the prices offers a retry', async () => {
    store.getProducts = createPendingPromise;
    await openPaywall();

    await advanceTime(STORE_TIMEOUT_MS);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('on the order is reported after the timeout', async () => {
    store.purchaseProduct = createPendingPromise;
    await openPaywall();

    await pressControl(START_TRIAL);
    await advanceTime(STORE_SHEET_TIMEOUT_MS);

    expect(screen.getByText("The store didn't answer")).toBeOnTheScreen();
  });

  test('on finishing the transaction does not delay the tier', async () => {
    store.finishPurchase = createPendingPromise;
    await openPaywall();

    await pressControl(START_TRIAL);

    expect(screen.getByText("You're on Pro Max")).toBeOnTheScreen();
  });

  test('at launch is queried again', async () => {
    store.getUnfinishedPurchases = jest
      .fn()
      .mockImplementationOnce(createPendingPromise)
      .mockResolvedValue([TRANSACTION]);
    await openPaywall();

    await advanceTime(2 * STORE_TIMEOUT_MS);

    expect(screen.getByText("You're on Pro Max")).toBeOnTheScreen();
  });
});

describe('a renewal', () => {
  async function renewSubscription() {
    const api = await openPaywallAsSubscriber('2027-01-11T12:00:00.000Z');
    setVerifiedEntitlement(api, { ...PRO_MAX_ENTITLEMENT, expiresAt: '2027-02-11T12:00:00.000Z' });
    await store.emitTransaction({ ...TRANSACTION, id: '2' }, { isActive: true });
  }

  test('shows the next period', async () => {
    await renewSubscription();

    expect(screen.getByText(/Current period ends February 11/)).toBeOnTheScreen();
  });

  test('is finished', async () => {
    await renewSubscription();

    expect(store.unfinishedPurchases).toEqual([]);
  });
});

test('a grace period whose notification the server missed restores the tier', async () => {
  const api = await openPaywallAsSubscriber('2027-01-11T12:00:00.000Z');
  setVerifiedEntitlement(api, { ...PRO_MAX_ENTITLEMENT, expiresAt: '2027-01-27T12:00:00.000Z' });

  api.updateAccount({ entitlement: BASIC_ENTITLEMENT });
  await advanceTime(500);

  expect(screen.getByText(/Current period ends January 27/)).toBeOnTheScreen();
});

test('a refund returns the account to Basic', async () => {
  const api = await openPaywallAsSubscriber('2027-02-11T12:00:00.000Z');
  setVerifiedEntitlement(api, BASIC_ENTITLEMENT);

  await store.emitTransaction(TRANSACTION, { isActive: false });

  expect(screen.getByRole('radio', { name: /Basic/ })).toHaveTextContent(/Your plan/);
});

test("an order that returns another account's transaction finishes it", async () => {
  const api = await openPaywall();
  api.setRoute('POST /billing/purchases', () =>
    buildErrorResponse(409, 'purchase_owned_by_other_account'),
  );

  await pressControl(START_TRIAL);

  expect(store.unfinishedPurchases).toEqual([]);
});
