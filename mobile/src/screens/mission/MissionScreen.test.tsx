import { act, screen } from '@testing-library/react-native';

import { CameraCapture } from '@/components/camera/CameraCapture';
import type { Mission } from '@/domain/promises/promises';
import * as stores from '@/stores/stores';
import { buildErrorResponse } from '@dev/fakes/inMemoryApi';
import { buildPromise, TODAY } from '@test/builders';
import { pickDateTime } from '@test/pickDateTime';
import { createPromiseApi, listDeliveredKinds, moveClockTo, respondToLatest } from '@test/promises';
import { advanceTime, fillField, pressControl, renderApp } from '@test/renderApp';

async function renderWithMission(mission: Mission = 'math') {
  const promise = buildPromise({ time: '13:00', mission });
  const { api, services } = await renderApp(createPromiseApi(promise));
  return { api, services, promise, push: services.push };
}

async function submitAnswer(answer: number) {
  for (const digit of String(answer)) await pressControl(digit);
  await pressControl('Check answer');
}

async function solveSums(sumCount: number) {
  for (let index = 0; index < sumCount; index++) {
    const [left, , right] = String(screen.getByText(/^\d+ \+ \d+ =$/).props.children).split(' ');
    await submitAnswer(Number(left) + Number(right));
  }
}

afterEach(() => jest.restoreAllMocks());

test('an ignored mission alarm rings ten times and stays pending', async () => {
  const { api, push } = await renderWithMission();

  await moveClockTo('13:30');

  expect(listDeliveredKinds(push)).toHaveLength(10);
  expect(api.listRecords('promiseChecks')).toEqual([]);
});

test('three solved sums stop the alarm, offline too', async () => {
  const { api, push } = await renderWithMission();
  api.isReachable = false;
  await moveClockTo('13:02');

  await solveSums(3);
  await moveClockTo('13:30');

  expect(screen.getByRole('heading', { name: 'Promise kept' })).toBeOnTheScreen();
  expect(listDeliveredKinds(push)).toEqual([]);
});

test('a wrong answer keeps the earlier progress', async () => {
  await renderWithMission();
  await moveClockTo('13:00');
  await solveSums(1);

  await submitAnswer(1);
  await solveSums(1);

  expect(screen.getByText('Sum 3 of 3')).toBeOnTheScreen();
});

test('launching the app while the alarm is ringing opens the mission', async () => {
  const { api, services } = await renderWithMission();
  screen.unmount();
  await moveClockTo('13:04');

  await renderApp(api, services);

  expect(screen.getByText(/^Rings again in \d+ seconds$/)).toBeOnTheScreen();
});

test('a tap after the last ring opens the mission on a cold start', async () => {
  const { api, services, push } = await renderWithMission();
  screen.unmount();
  await moveClockTo('15:00');

  await respondToLatest(push, 'open');
  await renderApp(api, services);

  expect(screen.getByText('Sum 1 of 3')).toBeOnTheScreen();
});

test('a ringing mission can be completed after a 401', async () => {
  const { api } = await renderWithMission();
  await moveClockTo('13:00');
  api.setRoute('GET /sync', () => buildErrorResponse(401, 'unauthenticated'));
  api.updateAccount({});
  await advanceTime(400);

  await solveSums(3);
  await pressControl('Done');

  expect(screen.getByRole('button', { name: /email/ })).toBeOnTheScreen();
});

test('sign-out closes an open mission', async () => {
  const createStores = jest.spyOn(stores, 'createStores');
  await renderWithMission();
  await moveClockTo('13:00');

  await act(() => createStores.mock.results[0]?.value.auth.getState().signOut());

  expect(screen.getByRole('button', { name: /email/ })).toBeOnTheScreen();
});

test('deleting the promise on another device closes its mission', async () => {
  const { api, promise } = await renderWithMission();
  await moveClockTo('13:00');
  const deletedAt = new Date().toISOString();

  api.storeRecord('promises', { ...promise, deletedAt, updatedAt: deletedAt });
  await advanceTime(400);

  expect(screen.getByRole('tab', { name: /Chat$/ })).toBeOnTheScreen();
});

test('the checkbox opens the mission instead of keeping the promise', async () => {
  const { api } = await renderWithMission();
  await pressControl(/Habits$/, 'tab');

  await pressControl('Stretch', 'checkbox');

  expect(screen.getByText('Sum 1 of 3')).toBeOnTheScreen();
  expect(api.listRecords('promiseChecks')).toEqual([]);
});

test('typing the phrase keeps the promise', async () => {
  const { api } = await renderWithMission('phrase');
  jest.spyOn(Math, 'random').mockReturnValue(0);
  await moveClockTo('13:00');

  await fillField('Type the phrase', 'i keep my promises to myself');
  await pressControl('Check answer');

  expect(api.listRecords('promiseChecks')).toMatchObject([{ date: TODAY }]);
});

test('a new photo keeps the promise and is discarded', async () => {
  const { api, services } = await renderWithMission('photo');
  const deletePhoto = jest.spyOn(services.photos, 'deletePhoto');
  await moveClockTo('13:00');

  await act(async () =>
    screen.UNSAFE_getByType(CameraCapture).props.onCapture('file:///mission.jpg'),
  );
  await advanceTime(400);

  expect(deletePhoto).toHaveBeenCalledWith('file:///mission.jpg');
  expect(api.listRecords('promiseChecks')).toMatchObject([{ date: TODAY }]);
});

test('without the camera another mission is offered', async () => {
  const { services } = await renderWithMission('photo');
  services.photos.cameraPermission.status = 'denied';
  await moveClockTo('13:00');

  await pressControl('Solve 3 sums');

  expect(screen.getByText('Sum 1 of 3')).toBeOnTheScreen();
});

test("tapping the next day's alarm replaces a mission that was left open", async () => {
  const { api, push } = await renderWithMission();
  await moveClockTo('13:02');
  jest.setSystemTime(Date.parse('2027-01-11T13:30Z'));
  await advanceTime(1000);

  await respondToLatest(push, 'open');
  await solveSums(3);

  expect(api.listRecords('promiseChecks')).toMatchObject([{ date: '2027-01-11' }]);
});

test('a ringing mission replaces one that has stopped ringing', async () => {
  const firstPromise = buildPromise({ time: '13:00', mission: 'math' });
  await renderApp(
    createPromiseApi(firstPromise, buildPromise({ title: 'Walk', time: '14:00', mission: 'math' })),
  );
  await moveClockTo('13:02');

  await moveClockTo('14:01');

  expect(screen.getByRole('heading', { name: 'Walk' })).toBeOnTheScreen();
});

test('a mission that is moved to a few minutes ago does not ring today', async () => {
  const { services, push } = await renderWithMission();
  await pressControl(/Habits$/, 'tab');
  await pressControl(/Stretch/);
  await pressControl('Edit');
  await pickDateTime(services, 'Time', `${TODAY}T11:57Z`);

  await pressControl('Save');
  await moveClockTo('12:03');

  expect(screen.queryByRole('button', { name: 'Check answer' })).toBeNull();
  expect(listDeliveredKinds(push)).toEqual([]);
});

test("yesterday's alarm does not open its mission", async () => {
  const { push } = await renderWithMission();
  await moveClockTo('13:02');
  jest.setSystemTime(Date.parse('2027-01-11T08:00Z'));
  await advanceTime(60_000);

  await respondToLatest(push, 'open');

  expect(screen.getByText('A mission counts only on its own day.')).toBeOnTheScreen();
});
