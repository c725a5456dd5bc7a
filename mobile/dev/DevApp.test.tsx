import { act, render, screen } from '@testing-library/react-native';
import { registerDevMenuItems } from 'expo-dev-client';

import { buildAccount } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { advanceTime } from '@test/renderApp';

import type { DevServices } from './createDevServices';
import { DevApp } from './DevApp';
import { InMemoryApi } from './fakes/inMemoryApi';

jest.mock('expo-dev-client', () => ({ registerDevMenuItems: jest.fn() }));
jest.mock('./devApi', () => ({
  createDevApi: () => ({ getClock: async () => ({ now: new Date().toISOString() }) }),
}));
jest.mock('./panel/DevPanel', () => ({ DevPanel: () => null }));

test("the development build's menu opens the dev panel", async () => {
  const services = createTestServices(new InMemoryApi(buildAccount()));
  render(<DevApp services={services as DevServices} />);
  await advanceTime(100);
  const [menuItem] = jest.mocked(registerDevMenuItems).mock.lastCall?.[0] ?? [];

  act(() => menuItem?.callback());

  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
});
