import { openAccountSession, type AccountSession } from '@/stores/accountSession';
import { buildErrorResponse, type InMemoryApi } from '@dev/fakes/inMemoryApi';
import { createBillingApi } from '@test/billingApi';
import { buildAccount } from '@test/builders';
import { createTestServices, type TestServices } from '@test/createTestServices';

const MAX_BACKOFF_MS = 60_000;

let api: InMemoryApi;
let services: TestServices;
let session: AccountSession;

async function startSession() {
  const { account } = api;
  const options = { userId: account.id, token: 'token', account, onUnauthenticated() {} };
  session = await openAccountSession(services, options);
  await jest.advanceTimersByTimeAsync(100);
}

function getLocalTier() {
  return session.replica.store.getState().account.entitlement.tier;
}

function countDeliveries() {
  return api.requests.filter(({ url }) => url.endsWith('/billing/purchases')).length;
}

beforeEach(async () => {
  api = createBillingApi();
  services = createTestServices(api);
  await services.billing.purchaseTier('promax', api.account.id);
});

afterEach(() => session.close());

test('delivers and finishes an unfinished purchase on start', async () => {
  await startSession();

  expect(getLocalTier()).toBe('promax');
  expect(await services.billing.listUnfinishedPurchases()).toEqual([]);
});

test('leaves the purchase unfinished while the server is unreachable', async () => {
  api.isReachable = false;

  await startSession();

  expect(await services.billing.listUnfinishedPurchases()).toHaveLength(1);
});

test('delivers the purchase once the server is reachable again', async () => {
  api.isReachable = false;
  await startSession();

  api.isReachable = true;
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

  expect(getLocalTier()).toBe('promax');
});

test('does not resend a delivered purchase', async () => {
  await startSession();

  await session.purchaseDelivery.deliverOutstandingPurchases();

  expect(countDeliveries()).toBe(1);
});

test('does not resend a purchase that the server has rejected', async () => {
  api.setRoute('POST /billing/purchases', () => buildErrorResponse(400, 'purchase_invalid'));
  await startSession();

  await session.purchaseDelivery.deliverOutstandingPurchases();

  expect(countDeliveries()).toBe(1);
});

test('finishes a purchase that another account owns', async () => {
  api.setRoute('POST /billing/purchases', () =>
    buildErrorResponse(409, 'purchase_owned_by_other_account'),
  );

  await startSession();

  expect(await services.billing.listUnfinishedPurchases()).toEqual([]);
});

test('leaves a purchase that the server could not verify unfinished', async () => {
  api.setRoute('POST /billing/purchases', () => buildErrorResponse(400, 'purchase_invalid'));

  await startSession();

  expect(await services.billing.listUnfinishedPurchases()).toHaveLength(1);
});

test("resends the store's entitlement when the server has missed a renewal", async () => {
  await startSession();

  api.updateAccount({ entitlement: buildAccount().entitlement });
  await jest.advanceTimersByTimeAsync(100);

  expect(countDeliveries()).toBe(2);
});

test('retries a purchase that the store failed to finish', async () => {
  const error = new Error('The store is unreachable.');
  jest.spyOn(services.billing, 'finishPurchase').mockRejectedValueOnce(error);
  await startSession();

  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

  expect(await services.billing.listUnfinishedPurchases()).toEqual([]);
});
