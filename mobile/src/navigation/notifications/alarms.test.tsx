import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '@dev/fakes/inMemoryApi';
import { buildPromise, TODAY } from '@test/builders';
import { openSettings, setSwitch } from '@test/openSettings';
import { createPromiseApi, listDeliveredKinds, moveClockTo, respondToLatest } from '@test/promises';
import { advanceTime, pressControl, renderApp } from '@test/renderApp';

async function renderWithAlarm() {
  const { api, services } = await renderApp(createPromiseApi(buildPromise({ time: '13:00' })));
  return { api, services, push: services.push };
}

test('permission is not requested while nothing is planned', async () => {
  const { services } = await renderApp();

  expect(services.push.permission.status).toBe('undetermined');
});

test('a plain alarm rings once', async () => {
  const { push } = await renderWithAlarm();

  await moveClockTo('13:30');

  expect(listDeliveredKinds(push)).toEqual(['alarm']);
});

test('Done keeps the promise, also when it launches the app', async () => {
  const { api, services, push } = await renderWithAlarm();
  screen.unmount();
  await moveClockTo('13:00');

  await respondToLatest(push, 'done');
  await renderApp(api, services);

  expect(api.listRecords('promiseChecks')).toMatchObject([{ date: TODAY, streak: 1 }]);
});

test('a snooze survives a relaunch and rings after ten minutes', async () => {
  const { api, services, push } = await renderWithAlarm();
  await moveClockTo('13:00');
  await respondToLatest(push, 'snooze');

  screen.unmount();
  await renderApp(api, services);
  await moveClockTo('13:11');

  expect(listDeliveredKinds(push)).toEqual(['snooze']);
});

test('a tap on a plain alarm opens Habits', async () => {
  const { push } = await renderWithAlarm();
  await moveClockTo('13:00');

  await respondToLatest(push, 'open');

  expect(screen.getByRole('checkbox', { name: 'Stretch' })).not.toBeChecked();
});

test('an alarm still rings after a 401', async () => {
  const { api, push } = await renderWithAlarm();
  api.setRoute('GET /sync', () => buildErrorResponse(401, 'unauthenticated'));
  api.updateAccount({});
  await advanceTime(400);

  await moveClockTo('13:00');

  expect(screen.queryByRole('tab', { name: /Habits$/ })).toBeNull();
  expect(listDeliveredKinds(push)).toEqual(['alarm']);
});

test('sign-out cancels every alarm', async () => {
  const { services } = await openSettings(createPromiseApi(buildPromise()));
  expect(services.push.listPending()).toHaveLength(1);

  await pressControl(/Sign out/);
  await pressControl('Sign out');

  expect(services.push.listPending()).toEqual([]);
});

test('the alarm switch in Settings cancels the alarms on this device', async () => {
  const { services } = await openSettings(createPromiseApi(buildPromise()));
  expect(services.push.listPending()).toHaveLength(1);
  await pressControl(/Notifications/);

  await setSwitch('Promise alarms', false);

  expect(services.push.listPending()).toEqual([]);
});

test('the coach switch in Settings changes the account', async () => {
  const { api } = await openSettings(createPromiseApi());
  await pressControl(/Notifications/);

  await setSwitch('Coach messages', false);

  expect(api.account.coachNotifications).toBe(false);
});
