import { fireEvent, screen } from '@testing-library/react-native';

import type { InMemoryApi } from '@dev/fakes/inMemoryApi';

import { advanceTime, pressControl, renderApp } from './renderApp';

export async function openProfile(api?: InMemoryApi) {
  const app = await renderApp(api);
  await pressControl(/Profile$/, 'tab');
  return app;
}

export async function openTargets(api?: InMemoryApi) {
  const app = await openProfile(api);
  await pressControl(/^Targets/);
  return app;
}

export async function openSettings(api?: InMemoryApi) {
  const app = await openProfile(api);
  await pressControl('Settings');
  return app;
}

export async function navigateToPaywall() {
  await pressControl(/Profile$/, 'tab');
  await pressControl('Settings');
  await pressControl(/^Subscription/);
}

export async function setSwitch(label: string, isOn: boolean) {
  fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
  await advanceTime(400);
}
