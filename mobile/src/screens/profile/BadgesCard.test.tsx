import { screen } from '@testing-library/react-native';

import type { Account } from '@/api/types';
import type { Badge } from '@/domain/badges/badges';
import { buildErrorResponse, InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildEarnedBadge, buildUnearnedBadge } from '@test/badgeBuilders';
import { buildAccount, buildWater } from '@test/builders';
import { advanceTime, pressControl, renderApp } from '@test/renderApp';

const NEW_BADGES = [
  buildEarnedBadge('first_day', { isClaimed: false }),
  buildEarnedBadge('water_week', { isClaimed: false }),
];

function createApi(initialBadges: Badge[], account: Partial<Account> = {}): InMemoryApi {
  const api = new InMemoryApi(buildAccount(account));
  let badges = initialBadges;
  api.setRoute('GET /badges', () => badges);
  api.setRoute('POST /badges/claims', async (request) => {
    const { names } = await request.json();
    badges = badges.map((badge) => ({ ...badge, isClaimed: names.includes(badge.name) }));
    return { claimedNames: names };
  });
  return api;
}

function countRequests(api: InMemoryApi, path: string): number {
  return api.requests.filter(({ url }) => url.endsWith(path)).length;
}

test('an unclaimed badge marks the tab, and is not claimed from Chat', async () => {
  const { api } = await renderApp(createApi(NEW_BADGES));

  expect(screen.getByRole('tab', { name: 'Profile, new badge' })).toBeOnTheScreen();
  expect(countRequests(api, '/badges/claims')).toBe(0);
});

test('several new badges share one celebration', async () => {
  const { api } = await renderApp(createApi(NEW_BADGES));

  await pressControl(/Profile/, 'tab');

  expect(screen.getByText('You earned 2 badges')).toBeVisible();
  expect(countRequests(api, '/badges/claims')).toBe(1);
});

test('a second visit has no celebration', async () => {
  await renderApp(createApi(NEW_BADGES));
  await pressControl(/Profile/, 'tab');
  await pressControl('Chat', 'tab');

  await pressControl('Profile', 'tab');

  expect(screen.queryByText(/You earned/)).toBeNull();
});

test('a badge that another device claimed first has no celebration', async () => {
  const { api } = await renderApp(createApi(NEW_BADGES));
  api.setRoute('POST /badges/claims', () => ({ claimedNames: [] }));

  await pressControl(/Profile/, 'tab');

  expect(screen.queryByText(/You earned/)).toBeNull();
});

test('no badge is claimed under an open sheet', async () => {
  const { api } = await renderApp(createApi([]));
  await pressControl('Profile', 'tab');
  await pressControl('Quick add');
  api.setRoute('GET /badges', () => NEW_BADGES);

  api.storeRecord('water', buildWater());
  await advanceTime(1000);

  expect(screen.getByText('2 of 2', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(countRequests(api, '/badges/claims')).toBe(0);
});

test('the badge of a hidden topic is neither shown nor celebrated', async () => {
  await renderApp(createApi(NEW_BADGES, { waterTracking: false }));

  await pressControl(/Profile/, 'tab');

  expect(screen.getByText('You earned a badge')).toBeVisible();
  expect(screen.queryByText('A week of water')).toBeNull();
});

test('a write requests no badges while another tab is open', async () => {
  const { api } = await renderApp(createApi([]));
  await pressControl('Profile', 'tab');
  await pressControl('Chat', 'tab');
  const requestCount = countRequests(api, '/badges');

  api.storeRecord('water', buildWater());
  await advanceTime(1000);

  expect(countRequests(api, '/badges')).toBe(requestCount);
});

test('offline, the list shows the cached progress', async () => {
  const { api } = await renderApp(createApi([buildUnearnedBadge('hundred_promises', 82, 100)]));
  api.isReachable = false;
  await advanceTime(120_000);

  await pressControl('Profile', 'tab');
  await pressControl(/^Badges/);

  expect(screen.getByText('Keep a promise 100 times')).toBeVisible();
  expect(screen.getByText('82 of 100')).toBeVisible();
});

test('after a failure without a cache, a retry loads the list', async () => {
  const api = createApi([]);
  api.setRoute('GET /badges', () => buildErrorResponse(500, 'internal_error'));
  await renderApp(api);
  await pressControl('Profile', 'tab');
  await pressControl(/^Badges/);
  api.setRoute('GET /badges', () => [buildEarnedBadge('first_day')]);

  await pressControl('Try again');

  expect(screen.getByText('1 of 1 earned')).toBeVisible();
});
