import { act, screen } from '@testing-library/react-native';

import { STORE_SHEET_TIMEOUT_MS, STORE_TIMEOUT_MS } from '@/services/billing/storeTimeout';
import { buildErrorResponse } from '@dev/fakes/inMemoryApi';
import { createBillingApi } from '@test/billingApi';
import { buildAccount, PRO_MAX_ENTITLEMENT } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { navigateToPaywall } from '@test/openSettings';
import { advanceTime, pressControl, renderApp } from '@test/renderApp';

const START_TRIAL = 'Start 3-day free trial';

async function openPaywall(api = createBillingApi(), services = createTestServices(api)) {
  await renderApp(api, services);
  await navigateToPaywall();
  return { api, billing: services.billing };
}

test("compares the server's tiers at the store's prices", async () => {
  await openPaywall();

  const [proMax, pro, basic] = screen.getAllByRole('radio');
  expect(proMax).toHaveTextContent(/Pro Max.*\$9\.99.*200 AI messages.*3 days free/);
  expect(pro).toHaveTextContent(/Pro.*\$4\.99.*60 AI messages/);
  expect(basic).toHaveTextContent(/Basic.*15 AI messages.*Your plan/);
});

test.each(['A letter every evening', 'Fasting timer', 'Mission alarms'])(
  'previews "%s"',
  async (title) => {
    await openPaywall();

    expect(screen.getByText(title)).toBeOnTheScreen();
  },
);

test('says that Pro lacks the previewed features', async () => {
  await openPaywall();

  await pressControl(/60 AI messages/, 'radio');

  expect(screen.getByText('Only in Pro Max')).toBeOnTheScreen();
});

test('offers no trial to a store account that has had one', async () => {
  const api = createBillingApi();
  const services = createTestServices(api);
  await services.billing.purchaseTier('pro', api.account.id);
  await services.billing.finishPurchase();
  services.clock.setTime('2027-02-01T12:00:00.000Z');

  await openPaywall(api, services);

  expect(screen.getByRole('button', { name: 'Subscribe to Pro Max' })).toBeOnTheScreen();
  expect(screen.queryByText('3 days free')).toBeNull();
});

test('confirms a started trial with its end date', async () => {
  await openPaywall();

  await pressControl(START_TRIAL);

  expect(screen.getByText("You're on Pro Max")).toBeOnTheScreen();
  expect(screen.getByText('Free trial until January 13')).toBeOnTheScreen();
});

test("shows the store's billing date, although access lasts a day longer", async () => {
  const api = createBillingApi();
  api.account = buildAccount({
    entitlement: {
      ...PRO_MAX_ENTITLEMENT,
      periodEndsAt: '2027-02-09T12:00:00.000Z',
      expiresAt: '2027-02-10T12:00:00.000Z',
    },
  });

  await openPaywall(api);

  expect(screen.getByText(/Current period ends February 9/)).toBeOnTheScreen();
});

test.each([
  ['cancel', 'Purchase cancelled'],
  ['refuse', 'The store declined the purchase'],
  ['pending', 'Waiting for the store'],
  ['timeout', "The store didn't answer"],
] as const)('explains the store behavior %s', async (behavior, expectedText) => {
  const { billing } = await openPaywall();
  billing.behavior = behavior;

  await pressControl(START_TRIAL);
  await advanceTime(STORE_TIMEOUT_MS);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the tier once a pending purchase is approved', async () => {
  const { billing } = await openPaywall();
  billing.behavior = 'pending';
  await pressControl(START_TRIAL);

  await act(() => billing.chargeNextPeriod());
  await advanceTime(100);

  expect(screen.getByText("You're on Pro Max")).toBeOnTheScreen();
});

test('does not offer a second purchase while the first awaits delivery', async () => {
  const { api } = await openPaywall();
  api.isReachable = false;

  await pressControl(START_TRIAL);

  expect(screen.getByText('Your purchase is safe')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: START_TRIAL })).toBeNull();
});

test.each([
  ['purchase_invalid', "The purchase wasn't confirmed"],
  ['purchase_owned_by_other_account', 'Bought for another account'],
] as const)("explains the server's rejection %s", async (code, expectedText) => {
  const { api } = await openPaywall();
  api.setRoute('POST /billing/purchases', () => buildErrorResponse(400, code));

  await pressControl(START_TRIAL);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('says that a downgrade starts with the next period', async () => {
  await openPaywall();
  await pressControl(START_TRIAL);

  await pressControl(/60 AI messages/, 'radio');
  await pressControl('Switch to Pro');

  expect(screen.getByText('The new plan starts when your current period ends.')).toBeOnTheScreen();
});

test('delivers a purchase whose sheet stayed open past the timeout', async () => {
  const { billing } = await openPaywall();
  const purchaseTier = billing.purchaseTier.bind(billing);
  billing.purchaseTier = async (...order) => {
    await new Promise((resolve) => setTimeout(resolve, STORE_SHEET_TIMEOUT_MS + 1000));
    return purchaseTier(...order);
  };

  await pressControl(START_TRIAL);
  await advanceTime(STORE_SHEET_TIMEOUT_MS + 2000);

  expect(screen.getByText("You're on Pro Max")).toBeOnTheScreen();
});

test('warns before adding to a subscription of another store account', async () => {
  const account = buildAccount();
  account.entitlement.tier = 'pro';
  await openPaywall(createBillingApi(account));
  await pressControl(/200 AI messages/, 'radio');

  await pressControl(START_TRIAL);

  expect(screen.getByText('You already subscribe elsewhere')).toBeOnTheScreen();
});

test('loads the prices on retry after a store timeout', async () => {
  const api = createBillingApi();
  const services = createTestServices(api);
  services.billing.behavior = 'timeout';
  await openPaywall(api, services);
  await advanceTime(STORE_TIMEOUT_MS);
  services.billing.behavior = 'grant';

  await pressControl('Try again');

  expect(screen.getByText('$9.99')).toBeOnTheScreen();
});

test("restores the store account's subscription", async () => {
  const { api, billing } = await openPaywall();
  await billing.purchaseTier('promax', api.account.id);

  await pressControl('Restore');

  expect(screen.getByText('Pro Max is restored.')).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  await openPaywall();

  await pressControl('Restore');

  expect(screen.getByText('This store account has no active subscription.')).toBeOnTheScreen();
});

test('closes when the user continues with Basic', async () => {
  await openPaywall();

  await pressControl(/Basic/, 'radio');
  await pressControl('Continue with Basic');

  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
});
