import * as ExpoQuickActions from 'expo-quick-actions';
import { AppState, Linking, Platform } from 'react-native';

import { nativeQuickActions } from './nativeQuickActions';
import { QUICK_ACTION_NAMES } from './quickActions';
import appConfig from '../../../app.json';
import { takeLaunchLink } from '../../../modules/launch-link';

jest.mock('expo-quick-actions', () => ({
  setItems: jest.fn(),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('../../../modules/launch-link');

const EVENT_EMITTERS = {
  'quick action': () =>
    jest.mocked(ExpoQuickActions.addListener).mock.lastCall?.[0]({ id: '', title: '' }),
  url: () => jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: '' }),
  'app state': () => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active'),
};

function setPendingLink(link: string) {
  jest.mocked(takeLaunchLink).mockResolvedValueOnce(link);
}

async function subscribeListener() {
  const listener = jest.fn();
  nativeQuickActions.onRequest(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

test('an iOS item has its deep link as id and an SF Symbol as icon', async () => {
  await nativeQuickActions.setItems([{ name: 'water', title: 'Agua' }]);

  expect(ExpoQuickActions.setItems).toHaveBeenLastCalledWith([
    { id: 'haru://add/water', title: 'Agua', icon: 'symbol:drop' },
  ]);
});

test('every Android icon is a resource of the config plugin', async () => {
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', 'android');
  await nativeQuickActions.setItems(QUICK_ACTION_NAMES.map((name) => ({ name, title: name })));
  replacedPlatform.restore();

  const items = jest.mocked(ExpoQuickActions.setItems).mock.lastCall?.[0] ?? [];
  const androidIcons = Object.fromEntries(items.map(({ icon }) => [icon, expect.any(Object)]));
  expect(appConfig.expo.plugins).toContainEqual(['expo-quick-actions', { androidIcons }]);
});

test.each([
  ['haru://add/water', 'water'],
  ['haru://add/photo/', 'photo'],
  ['HARU://Add/Barcode', 'barcode'],
  ['haru://add/dictation?source=shortcuts', 'dictation'],
])('the launch link %s requests %s', async (link, expectedName) => {
  setPendingLink(link);

  const listener = await subscribeListener();

  expect(listener.mock.calls).toEqual([[expectedName]]);
});

test.each(['haru://add/weight', 'haru://add/water/5', 'haru://sign-in?next=haru://add/water'])(
  'the link %s requests nothing',
  async (link) => {
    setPendingLink(link);

    const listener = await subscribeListener();

    expect(listener).not.toHaveBeenCalled();
  },
);

test.each(Object.entries(EVENT_EMITTERS))('a %s event reports the link', async (_, emitEvent) => {
  const listener = await subscribeListener();
  setPendingLink('haru://add/water');

  await emitEvent();

  expect(listener).toHaveBeenCalledWith('water');
});

test('several events for one link report it once', async () => {
  const listener = await subscribeListener();
  setPendingLink('haru://add/water');

  for (const emitEvent of Object.values(EVENT_EMITTERS)) await emitEvent();

  expect(listener).toHaveBeenCalledTimes(1);
});
