import { screen } from '@testing-library/react-native';

import { createBillingApi } from '@test/billingApi';
import { buildAccount, PRO_MAX_ENTITLEMENT } from '@test/builders';
import { pressControl, renderApp } from '@test/renderApp';

async function pressSubscriptionRow() {
  await pressControl('Profile', 'tab');
  await pressControl('Settings');
  await pressControl(/Subscription/);
}

test('opens the Paywall on Basic', async () => {
  await renderApp(createBillingApi());

  await pressSubscriptionRow();

  expect(screen.getByRole('button', { name: 'Start 3-day free trial' })).toBeOnTheScreen();
});

test("leads to the store's management page for a subscriber", async () => {
  const account = buildAccount({ entitlement: PRO_MAX_ENTITLEMENT });
  const { services } = await renderApp(createBillingApi(account));
  const openManagement = jest.spyOn(services.billing, 'openSubscriptionManagement');
  openManagement.mockReturnValue();
  await pressSubscriptionRow();

  await pressControl('Manage subscription');

  expect(openManagement).toHaveBeenCalledTimes(1);
});
