import type { LocalNotification } from '@/services/push/push';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount } from '@test/builders';
import { createTestServices } from '@test/createTestServices';

import { createNotificationScheduler, type NotificationSource } from './notificationScheduler';

const REMINDER: LocalNotification = {
  id: 'reminder',
  title: 'Time to start your fast',
  body: '',
  data: { kind: 'fast_start' },
  trigger: { type: 'daily', time: '20:00' },
  channel: 'reminders',
  hasAlarmActions: false,
};

function createSource(...plan: LocalNotification[]): NotificationSource {
  const channels = { alarms: '', reminders: '', messages: '' };
  return { labels: { channels, actions: { done: '', snooze: '' } }, planNotifications: () => plan };
}

/** Returns a scheduler that has scheduled `REMINDER`, and spies on what it does next. */
async function startScheduler() {
  const api = new InMemoryApi(buildAccount());
  const services = createTestServices(api);
  const { push } = services;
  push.permission.status = 'granted';
  const scheduler = createNotificationScheduler(services);
  await scheduler.setSource(createSource(REMINDER));
  const scheduleSpy = jest.spyOn(push, 'scheduleNotification');
  const cancelSpy = jest.spyOn(push, 'cancelNotification');
  return { api, services, push, scheduler, scheduleSpy, cancelSpy };
}

test('an unchanged plan makes no request', async () => {
  const { scheduler, scheduleSpy, cancelSpy } = await startScheduler();

  await scheduler.replan();

  expect(scheduleSpy).not.toHaveBeenCalled();
  expect(cancelSpy).not.toHaveBeenCalled();
});

test('changed text replaces a notification without cancelling it', async () => {
  const { push, scheduler, cancelSpy } = await startScheduler();

  await scheduler.setSource(createSource({ ...REMINDER, title: 'Hora de empezar el ayuno' }));

  expect(push.listPending()).toMatchObject([{ title: 'Hora de empezar el ayuno' }]);
  expect(cancelSpy).not.toHaveBeenCalled();
});

test('a notification that leaves the plan is cancelled', async () => {
  const { push, scheduler } = await startScheduler();

  await scheduler.setSource(createSource());

  expect(push.listPending()).toEqual([]);
});

test('a new time zone schedules repeating triggers again', async () => {
  const { api, scheduler, scheduleSpy } = await startScheduler();
  api.updateAccount({ timezone: 'Europe/Madrid' });

  await scheduler.replan();

  expect(scheduleSpy).toHaveBeenCalledWith(REMINDER);
});

test('a change of the exact-alarm permission schedules everything again', async () => {
  const { push, scheduler, scheduleSpy } = await startScheduler();
  push.hasExactAlarms = false;

  await scheduler.replan();

  expect(scheduleSpy).toHaveBeenCalledWith(REMINDER);
});

test('a launch schedules everything again', async () => {
  const { services, scheduleSpy } = await startScheduler();

  await createNotificationScheduler(services).setSource(createSource(REMINDER));

  expect(scheduleSpy).toHaveBeenCalledWith(REMINDER);
});

test('a failed request is retried', async () => {
  const { push, scheduler, scheduleSpy } = await startScheduler();
  scheduleSpy.mockRejectedValueOnce(new Error('The notification service is unavailable.'));

  await scheduler.setSource(createSource({ ...REMINDER, id: 'second' }));
  await jest.advanceTimersByTimeAsync(1000);

  expect(push.listPending()).toMatchObject([{ id: 'second' }]);
});

describe('an error in the planner', () => {
  const error = new RangeError('Invalid time value');
  const failingSource: NotificationSource = {
    ...createSource(),
    planNotifications() {
      throw error;
    },
  };

  test('is reported', async () => {
    const { services, scheduler } = await startScheduler();

    await scheduler.setSource(failingSource);

    expect(services.crashReporter.reportedErrors).toEqual([error]);
  });

  test('keeps the scheduled notifications', async () => {
    const { push, scheduler } = await startScheduler();

    await scheduler.setSource(failingSource);

    expect(push.listPending()).toMatchObject([{ id: REMINDER.id }]);
  });
});
