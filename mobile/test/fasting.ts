import type { Account } from '@/api/types';
import type { Fast } from '@/domain/fasting/fasting';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';

import { buildAccount, buildProfile, PRO_MAX_ENTITLEMENT } from './builders';
import { pressControl, renderApp } from './renderApp';

export function createFastingApi(fasts: Fast[] = [], account: Partial<Account> = {}): InMemoryApi {
  const profile = buildProfile({ fastingNoteAccepted: true });
  const api = new InMemoryApi(
    buildAccount({ entitlement: PRO_MAX_ENTITLEMENT, profile, ...account }),
  );
  for (const fast of fasts) api.storeRecord('fasts', fast);
  api.setRoute('GET /entries/fasts', () => ({ records: {}, nextCursor: null }));
  return api;
}

export async function openFasting(api = createFastingApi()) {
  const app = await renderApp(api);
  await pressControl('Habits', 'tab');
  await pressControl(/Fasting/);
  return app;
}
