import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildPromise, buildPromiseCheck, TODAY } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { setSwitch } from '@test/openSettings';
import { createPromiseApi, listDeliveredKinds } from '@test/promises';
import { advanceTime, fillField, pressControl, renderApp } from '@test/renderApp';

async function openHabits(api = createPromiseApi(), services = createTestServices(api)) {
  await renderApp(api, services);
  await pressControl(/Habits$/, 'tab');
  return { api, push: services.push };
}

async function openEditor() {
  await pressControl(/Stretch/);
  await pressControl('Edit');
}

async function startNewPromise() {
  await pressControl('Quick add');
  await pressControl(/Promise$/);
  await fillField('I promise to', 'Read');
}

test('a new promise is saved with the selected weekdays and scheduled', async () => {
  const { api, push } = await openHabits();
  await startNewPromise();

  await pressControl('Saturday', 'checkbox');
  await pressControl('Sunday', 'checkbox');
  await pressControl('Save');

  expect(api.listRecords('promises')).toMatchObject([
    { title: 'Read', time: '13:00', repeatDays: [1, 2, 3, 4, 5], startDate: TODAY },
  ]);
  expect(push.listPending()).toHaveLength(5);
});

test('a streak longer than the local history advances offline', async () => {
  const promise = buildPromise();
  const api = createPromiseApi(promise);
  api.storeRecord('promiseChecks', buildPromiseCheck(promise, { date: '2027-01-09', streak: 99 }));
  await openHabits(api);
  api.isReachable = false;

  await pressControl('Stretch', 'checkbox');

  expect(screen.getByLabelText('100 days in a row')).toBeOnTheScreen();
});

test("unchecking a promise restores today's alarm", async () => {
  const { push } = await openHabits(createPromiseApi(buildPromise()));

  await pressControl('Stretch', 'checkbox');
  await pressControl('Stretch', 'checkbox');

  expect(push.listPending()).toMatchObject([{ trigger: { type: 'daily' } }]);
});

test('pausing a promise cancels its alarm', async () => {
  const { push } = await openHabits(createPromiseApi(buildPromise()));
  await openEditor();

  await setSwitch('Pause', true);
  await pressControl('Save');

  expect(push.listPending()).toEqual([]);
});

test('a deleted promise can be restored with its alarm', async () => {
  const { push } = await openHabits(createPromiseApi(buildPromise()));
  await openEditor();
  await pressControl('Delete');
  expect(push.listPending()).toEqual([]);

  await pressControl('Undo');

  expect(push.listPending()).toHaveLength(1);
});

test('a one-time promise in the past is rejected', async () => {
  await openHabits(createPromiseApi(buildPromise({ time: '07:00' })));
  await openEditor();

  await pressControl('Once', 'radio');
  await pressControl('Save');

  expect(screen.getByText('That time has passed. Pick a later one.')).toBeOnTheScreen();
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

test('an edit after a downgrade keeps the stored mission', async () => {
  const api = new InMemoryApi(buildAccount());
  api.storeRecord('promises', buildPromise({ mission: 'math' }));
  await openHabits(api);
  await openEditor();

  await fillField('I promise to', 'Stretch slowly');
  await pressControl('Save');

  expect(api.listRecords('promises')).toMatchObject([{ title: 'Stretch slowly', mission: 'math' }]);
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

test("adding yesterday's weekday offline keeps the streak", async () => {
  const promise = buildPromise({ repeatDays: [5, 7] });
  const api = createPromiseApi(promise);
  api.storeRecord('promiseChecks', buildPromiseCheck(promise, { date: '2027-01-08', streak: 9 }));
  await openHabits(api);
  api.isReachable = false;
  await openEditor();

  await pressControl('Saturday', 'checkbox');
  await pressControl('Save');

  expect(screen.getByText('9 days in a row')).toBeOnTheScreen();
});

test("a deleted promise stays in the past days' rings", async () => {
  await openHabits(createPromiseApi(buildPromise(), buildPromise({ title: 'Read' })));
  await openEditor();

  await pressControl('Delete');

  expect(screen.getAllByRole('radio', { name: /0 of 2/ })).toHaveLength(6);
});

test('the last weekday cannot be cleared', async () => {
  await openHabits(createPromiseApi(buildPromise({ repeatDays: [7] })));
  await openEditor();

  await pressControl('Sunday', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'Sunday' })).toBeChecked();
});

test('switching to Once and back keeps the weekdays', async () => {
  await openHabits(createPromiseApi(buildPromise({ repeatDays: [7] })));
  await openEditor();

  await pressControl('Once', 'radio');
  await pressControl('Repeat', 'radio');

  expect(screen.getByRole('checkbox', { name: 'Monday' })).not.toBeChecked();
});

test('closing the Paywall returns to the editor with its unsaved input', async () => {
  await openHabits(new InMemoryApi(buildAccount()));
  await startNewPromise();
  await pressControl(/Mission/);

  await pressControl('Close');

  expect(screen.getByLabelText('I promise to')).toHaveDisplayValue('Read');
});

test('saving an untouched promise writes nothing', async () => {
  const { api } = await openHabits(createPromiseApi(buildPromise()));
  await openEditor();

  await pressControl('Save');

  expect(api.requests.filter(({ url }) => url.includes('/promises/'))).toEqual([]);
});

test('an any-time promise is saved without an alarm', async () => {
  const { api } = await openHabits();
  await startNewPromise();

  await pressControl('Any time', 'radio');
  await pressControl('Save');

  expect(api.listRecords('promises')).toMatchObject([{ isAnyTime: true, alarm: false }]);
});

test('a weekly target is saved with every weekday', async () => {
  const { api } = await openHabits();
  await startNewPromise();
  await pressControl('Sunday', 'checkbox');

  await pressControl('Per week', 'radio');
  await pressControl('2', 'radio');
  await pressControl('Save');

  expect(api.listRecords('promises')).toMatchObject([
    { timesPerWeek: 2, repeatDays: [1, 2, 3, 4, 5, 6, 7] },
  ]);
});

test('giving an any-time promise a time schedules its alarm', async () => {
  const promise = buildPromise({ isAnyTime: true, alarm: false });
  const { push } = await openHabits(createPromiseApi(promise));
  await openEditor();

  await pressControl('Set a time', 'radio');
  await pressControl('Save');

  expect(push.listPending()).toHaveLength(1);
});
