import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoPush } from './expoPush';
import type { LocalNotification, PushLabels } from './push';

const mockExactAlarms = { canScheduleExactAlarms: () => false, openExactAlarmSettings: jest.fn() };

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  requireNativeModule: (name: string) =>
    name === 'ExactAlarms' ? mockExactAlarms : jest.requireActual('expo').requireNativeModule(name),
}));
jest.mock('expo-notifications');

const library = jest.mocked(Notifications);
const ALARM_DATA = { kind: 'alarm', promiseId: 'promise-1' } as const;
const DELIVERED_AT = new Date('2027-01-10T07:05:00Z');
const LABELS: PushLabels = {
  channels: { alarms: 'Alarms', reminders: 'Reminders', messages: 'Messages' },
  actions: { done: 'Done', snooze: 'Snooze' },
};
const DAILY_ALARM: LocalNotification = {
  id: 'alarm-1',
  title: 'Stretch',
  body: "It's time.",
  data: ALARM_DATA,
  trigger: { type: 'daily', time: '07:05' },
  channel: 'alarms',
  hasAlarmActions: true,
};

async function getRequest(overrides: Partial<LocalNotification> = {}) {
  await createExpoPush().scheduleNotification({ ...DAILY_ALARM, ...overrides });
  return library.scheduleNotificationAsync.mock.lastCall?.[0];
}

function buildResponse(actionIdentifier: string, data: object = ALARM_DATA) {
  const date = DELIVERED_AT.getTime() / (Platform.OS === 'ios' ? 1000 : 1);
  const notification = { date, request: { identifier: 'alarm-1', content: { data } } };
  return { actionIdentifier, notification } as Notifications.NotificationResponse;
}

function mockPermissions(response: { status: string; granted?: boolean; canAskAgain?: boolean }) {
  library.getPermissionsAsync.mockResolvedValue(response as Notifications.PermissionResponse);
}

afterEach(() => jest.resetAllMocks());

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', platform));

  test('a plain alarm is time-sensitive, and has its sound, actions and channel', async () => {
    expect(await getRequest()).toStrictEqual({
      identifier: 'alarm-1',
      content: {
        title: 'Stretch',
        body: "It's time.",
        data: ALARM_DATA,
        sound: 'alarm.wav',
        interruptionLevel: 'timeSensitive',
        categoryIdentifier: 'alarm',
      },
      trigger: { type: 'daily', hour: 7, minute: 5, channelId: 'alarms_v2' },
    });
  });

  test.each([
    [1, 2],
    [6, 7],
    [7, 1],
  ])('ISO weekday %d is requested as weekday %d', async (weekday, expectedWeekday) => {
    const request = await getRequest({ trigger: { type: 'weekly', time: '22:30', weekday } });

    expect(request?.trigger).toStrictEqual({
      type: 'weekly',
      weekday: expectedWeekday,
      hour: 22,
      minute: 30,
      channelId: 'alarms_v2',
    });
  });

  test('a dated reminder has the normal level, no actions, and its instant in the data', async () => {
    const at = '2027-01-11T03:00:00.000Z';

    const request = await getRequest({
      data: { kind: 'fast_goal' },
      trigger: { type: 'date', at },
      channel: 'reminders',
      hasAlarmActions: false,
    });

    expect(request).toStrictEqual({
      identifier: 'alarm-1',
      content: {
        title: 'Stretch',
        body: "It's time.",
        data: { kind: 'fast_goal', scheduledAt: at },
        sound: true,
        interruptionLevel: 'active',
      },
      trigger: { type: 'date', date: new Date(at), channelId: 'reminders' },
    });
  });

  test('a scheduled notification is listed with its data and instant', async () => {
    const request = await getRequest({ trigger: { type: 'date', at: DELIVERED_AT.toISOString() } });
    library.getAllScheduledNotificationsAsync.mockResolvedValue([
      request as Notifications.NotificationRequest,
    ]);

    expect(await createExpoPush().listScheduled()).toEqual([
      { id: 'alarm-1', data: ALARM_DATA, at: DELIVERED_AT },
    ]);
  });

  test('both alarm actions open the app', async () => {
    await createExpoPush().registerChannelsAndActions(LABELS);

    expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith('alarm', [
      { identifier: 'done', buttonTitle: 'Done', options: { opensAppToForeground: true } },
      { identifier: 'snooze', buttonTitle: 'Snooze', options: { opensAppToForeground: true } },
    ]);
  });

  test('a notification that arrives in the foreground is shown with sound', async () => {
    createExpoPush();
    const handler = library.setNotificationHandler.mock.lastCall?.[0];

    const behavior = await handler?.handleNotification(buildResponse('done').notification);

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });

  test('a muted notification is neither shown nor played', async () => {
    createExpoPush().muteNotifications(({ kind }) => kind === 'alarm');
    const handler = library.setNotificationHandler.mock.lastCall?.[0];

    const behavior = await handler?.handleNotification(buildResponse('done').notification);

    expect(behavior).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false });
  });

  test('the tap that launched the app is reported and then cleared', () => {
    const listener = jest.fn();
    library.getLastNotificationResponse.mockReturnValue(
      buildResponse(Notifications.DEFAULT_ACTION_IDENTIFIER),
    );

    createExpoPush().onReceive(listener);

    expect(listener.mock.calls).toEqual([
      [{ action: 'open', data: ALARM_DATA, deliveredAt: DELIVERED_AT }],
    ]);
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('a pressed action is reported and its notification dismissed', () => {
    const listener = jest.fn();
    createExpoPush().onReceive(listener);

    library.addNotificationResponseReceivedListener.mock.lastCall?.[0](buildResponse('snooze'));

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ action: 'snooze' }));
    expect(library.dismissNotificationAsync).toHaveBeenCalledWith('alarm-1');
  });

  test('a notification of an unknown kind is ignored', () => {
    const listener = jest.fn();
    library.getLastNotificationResponse.mockReturnValue(buildResponse('done', { kind: 'unknown' }));

    createExpoPush().onReceive(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  test('a push from the server is reported', () => {
    const listener = jest.fn();
    const data = { kind: 'coach_message' };
    library.getLastNotificationResponse.mockReturnValue(buildResponse('default', data));

    createExpoPush().onReceive(listener);

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ action: 'open', data }));
  });

  test('a changed token is reported', () => {
    const listener = jest.fn();
    createExpoPush().onTokenChange(listener);

    library.addPushTokenListener.mock.lastCall?.[0]({ type: platform, data: 'next-token' });

    expect(listener).toHaveBeenCalledWith({ platform, token: 'next-token' });
  });

  test('the token is the native one', async () => {
    library.getDevicePushTokenAsync.mockResolvedValue({ type: platform, data: 'native-token' });

    expect(await createExpoPush().getToken()).toEqual({ platform, token: 'native-token' });
  });
});

describe('only on android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  test('the alarm channel has the highest importance, the alarm sound and the alarm volume', async () => {
    const { AndroidAudioUsage, AndroidImportance } = Notifications;

    await createExpoPush().registerChannelsAndActions(LABELS);

    expect(library.setNotificationChannelAsync.mock.calls).toEqual([
      [
        'alarms_v2',
        {
          name: 'Alarms',
          importance: AndroidImportance.MAX,
          sound: 'alarm.wav',
          audioAttributes: { usage: AndroidAudioUsage.ALARM },
          vibrationPattern: [0, 600, 300, 600, 300, 600],
        },
      ],
      ['reminders', { name: 'Reminders', importance: AndroidImportance.HIGH }],
      ['messages', { name: 'Messages', importance: AndroidImportance.DEFAULT }],
    ]);
  });

  test('the alarm channel with the default sound is deleted', async () => {
    await createExpoPush().registerChannelsAndActions(LABELS);

    expect(library.deleteNotificationChannelAsync).toHaveBeenCalledWith('alarms');
  });

  test.each([
    ['before the first prompt', { granted: false, canAskAgain: true }, 'undetermined'],
    ['after a final rejection', { granted: false, canAskAgain: false }, 'denied'],
    ['when switched off in the settings', { granted: true, canAskAgain: true }, 'denied'],
  ])('the status "denied" %s is interpreted', async (_name, response, expectedStatus) => {
    mockPermissions({ status: 'denied', ...response });

    expect((await createExpoPush().getPermissions()).status).toBe(expectedStatus);
  });

  test('a missing exact-alarm permission is reported', async () => {
    mockPermissions({ status: 'granted' });

    expect(await createExpoPush().getPermissions()).toEqual({
      status: 'granted',
      hasExactAlarms: false,
    });
  });

  test('the exact-alarm settings open through the native module', () => {
    createExpoPush().openExactAlarmSettings();

    expect(mockExactAlarms.openExactAlarmSettings).toHaveBeenCalled();
  });
});

describe('only on ios', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  test('no channel is created', async () => {
    await createExpoPush().registerChannelsAndActions(LABELS);

    expect(library.setNotificationChannelAsync).not.toHaveBeenCalled();
  });

  test('alarms are always exact', async () => {
    mockPermissions({ status: 'granted' });

    expect((await createExpoPush().getPermissions()).hasExactAlarms).toBe(true);
  });
});
