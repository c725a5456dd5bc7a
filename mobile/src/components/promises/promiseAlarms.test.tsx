import { screen } from '@testing-library/react-native';

import { buildPromise } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { setSwitch } from '@test/openSettings';
import {
  createPromiseApi,
  listDeliveredKinds,
  openHabits,
  openPromiseEditor,
  startNewPromise,
} from '@test/promises';
import { advanceTime, pressControl } from '@test/renderApp';

test('a new promise schedules an alarm for each selected weekday', async () => {
  const { push } = await openHabits();
  await startNewPromise();

  await pressControl('Saturday', 'checkbox');
  await pressControl('Sunday', 'checkbox');
  await pressControl('Save');

  expect(push.listPending()).toHaveLength(5);
});

test("unchecking a promise restores today's alarm", async () => {
  const { push } = await openHabits(createPromiseApi(buildPromise()));

  await pressControl('Stretch', 'checkbox');
  await pressControl('Stretch', 'checkbox');

  expect(push.listPending()).toMatchObject([{ trigger: { type: 'daily' } }]);
});

test('pausing a promise cancels its alarm', async () => {
  const { push } = await openHabits(createPromiseApi(buildPromise()));
  await openPromiseEditor();

  await setSwitch('Pause', true);
  await pressControl('Save');

  expect(push.listPending()).toEqual([]);
});

test('deleting a promise cancels its alarm', async () => {
  const { push } = await openHabits(createPromiseApi(buildPromise()));
  await openPromiseEditor();

  await pressControl('Delete');

  expect(push.listPending()).toEqual([]);
});

test('a deleted promise can be restored with its alarm', async () => {
  const { push } = await openHabits(createPromiseApi(buildPromise()));
  await openPromiseEditor();
  await pressControl('Delete');

  await pressControl('Undo');

  expect(push.listPending()).toHaveLength(1);
});

test('giving an any-time promise a time schedules its alarm', async () => {
  const promise = buildPromise({ isAnyTime: true, alarm: false });
  const { push } = await openHabits(createPromiseApi(promise));
  await openPromiseEditor();

  await pressControl('Set a time', 'radio');
  await pressControl('Save');

  expect(push.listPending()).toHaveLength(1);
});

test('an alarm that would not fit is rejected', async () => {
  const promises = Array.from({ length: 7 }, () =>
    buildPromise({ repeatDays: [1, 2, 3, 4, 5, 6] }),
  );
  await openHabits(createPromiseApi(...promises));
  await startNewPromise();

  await pressControl('Save');

  expect(screen.getByText(/can't hold any more alarms/)).toBeOnTheScreen();
});

test('with notifications denied, help replaces the alarm switch', async () => {
  const api = createPromiseApi();
  const services = createTestServices(api);
  services.push.permission.status = 'denied';
  await openHabits(api, services);

  await startNewPromise();

  expect(screen.queryByRole('switch', { name: 'Alarm' })).toBeNull();
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

test('the first alarm leads to the exact-alarm setting where it is missing', async () => {
  const { push } = await openHabits();
  push.hasExactAlarms = false;
  await startNewPromise();

  await pressControl('Save');
  await advanceTime(400);
  await pressControl('Open Settings');

  expect(push.hasExactAlarms).toBe(true);
});

test('the test alarm rings after five seconds', async () => {
  const { push } = await openHabits();
  await startNewPromise();

  await pressControl('Test alarm');
  await advanceTime(5500);

  expect(listDeliveredKinds(push)).toEqual(['test_alarm']);
});
