import { screen } from '@testing-library/react-native';

import type { Account, Schemas } from '@/api/types';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildProfile, PRO_MAX_ENTITLEMENT, TODAY } from '@test/builders';
import { advanceTime, pressControl, renderApp } from '@test/renderApp';

const OFFER: Schemas['TargetOfferRead'] = {
  expenditureKcal: 2380,
  spanDays: 28,
  currentTarget: 2000,
  offeredTarget: 1910,
  basis: 'deficit',
  isStepLimited: false,
};
const TITLE = 'From your last 4 weeks';

async function openTargets(fields: Partial<Account> = {}) {
  const account = buildAccount({ entitlement: PRO_MAX_ENTITLEMENT, ...fields });
  const targets = { ...account.targets, calorieTarget: OFFER.currentTarget };
  const api = new InMemoryApi({ ...account, targets });
  api.setRoute('GET /profile/target-offer', () => OFFER);
  await renderApp(api);
  await pressControl('Profile', 'tab');
  await pressControl(/^Targets/);
  await advanceTime(100);
  return api;
}

test('Use changes the target', async () => {
  const api = await openTargets();

  await pressControl('Use 1,910');

  expect(api.account.targets.calorieTarget).toBe(1910);
});

test('Keep stores the answer and leaves the target', async () => {
  const api = await openTargets();

  await pressControl('Keep 2,000');

  expect(api.account.profile?.targetOfferAnsweredOn).toBe(TODAY);
  expect(api.account.targets.calorieTarget).toBe(2000);
});

test('an answer hides the offer while offline', async () => {
  const api = await openTargets();
  api.isReachable = false;

  await pressControl('Keep 2,000');

  expect(screen.queryByText(TITLE)).toBeNull();
});

test.each([
  ['2027-01-04', 0],
  ['2027-01-03', 1],
])('an answer on %s leaves %i offers', async (targetOfferAnsweredOn, count) => {
  await openTargets({ profile: buildProfile({ targetOfferAnsweredOn }) });

  expect(screen.queryAllByText(TITLE)).toHaveLength(count);
});

test('hidden weight hides the offer', async () => {
  await openTargets({ weightTracking: false });

  expect(screen.queryByText(TITLE)).toBeNull();
});
