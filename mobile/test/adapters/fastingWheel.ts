import { screen } from '@testing-library/react-native';

import type { Fast } from '@/domain/fasting/fasting';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildProfile, PRO_MAX_ENTITLEMENT } from '@test/builders';
import type { TestServices } from '@test/createTestServices';
import { pressControl, renderApp } from '@test/renderApp';

export function createFastingApi(fast: Fast): InMemoryApi {
  const profile = buildProfile({ fastingNoteAccepted: true });
  const api = new InMemoryApi(buildAccount({ entitlement: PRO_MAX_ENTITLEMENT, profile }));
  api.storeRecord('fasts', fast);
  api.setRoute('GET /entries/fasts', () => ({ records: {}, nextCursor: null }));
  return api;
}

export async function openFasting(api: InMemoryApi, services: TestServices) {
  await renderApp(api, services);
  await pressControl('Habits', 'tab');
  await pressControl(/Fasting/);
}

/** Returns the library's native view. */
export function getWheel() {
  return screen.UNSAFE_root.find((node) => String(node.type) === 'RNDateTimePicker');
}
