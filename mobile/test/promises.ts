import { act } from '@testing-library/react-native';

import type { DailyPromise } from '@/domain/promises/promises';
import type { PushEvent } from '@/services/push/push';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import type { FakePush } from '@dev/fakes/push';

import { buildAccount, PRO_MAX_ENTITLEMENT, TODAY } from './builders';
import { createTestServices } from './createTestServices';
import { advanceTime, fillField, pressControl, renderApp } from './renderApp';

/** A Pro Max account with `promises`. */
export function createPromiseApi(...promises: DailyPromise[]): InMemoryApi {
  const api = new InMemoryApi(buildAccount({ entitlement: PRO_MAX_ENTITLEMENT }));
  for (const promise of promises) api.storeRecord('promises', promise);
  return api;
}

/** Moves the clock to `time` (HH:MM) today, and lets the fake deliver what is due. */
export async function moveClockTo(time: string): Promise<void> {
  jest.setSystemTime(Date.parse(`${TODAY}T${time}Z`));
  await advanceTime(1000);
}

export async function respondToLatest(push: FakePush, action: PushEvent['action']): Promise<void> {
  const delivery = push.delivered.getState().at(-1);
  if (!delivery) throw new Error('No notification has been delivered.');
  await act(async () => push.respondTo(delivery, action));
  await advanceTime(400);
}

export function listDeliveredKinds(push: FakePush): string[] {
  return push.delivered.getState().map(({ notification }) => notification.data.kind);
}

export async function openHabits(api = createPromiseApi(), services = createTestServices(api)) {
  await renderApp(api, services);
  await pressControl(/Habits$/, 'tab');
  return { api, push: services.push };
}

/** Opens the form of the promise that `buildPromise` returns. */
export async function openPromiseEditor() {
  await pressControl(/Stretch/);
  await pressControl('Edit');
}

export async function startNewPromise() {
  await pressControl('Quick add');
  await pressControl(/Promise$/);
  await fillField('I promise to', 'Read');
}
