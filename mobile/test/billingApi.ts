import type { Account, Schemas } from '@/api/types';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';

import { buildAccount, PRO_MAX_ENTITLEMENT } from './builders';

const TIERS: Schemas['TierRead'][] = [
  { tier: 'basic', dailyAiLimit: 15, features: [] },
  { tier: 'pro', dailyAiLimit: 60, features: [] },
  { tier: 'promax', dailyAiLimit: 200, features: PRO_MAX_ENTITLEMENT.features },
];

const PRO_MAX_TRIAL: Account['entitlement'] = {
  ...PRO_MAX_ENTITLEMENT,
  trialActive: true,
  expiresAt: '2027-01-13T12:00:00.000Z',
};

/** An API that answers every purchase with a Pro Max trial. */
export function createBillingApi(account = buildAccount()): InMemoryApi {
  const api = new InMemoryApi(account);
  api.setRoute('GET /billing/tiers', () => TIERS);
  api.setRoute('POST /billing/purchases', () => api.updateAccount({ entitlement: PRO_MAX_TRIAL }));
  return api;
}
