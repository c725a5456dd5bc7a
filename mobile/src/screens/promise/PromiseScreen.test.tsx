import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildPromise, buildPromiseCheck, TODAY } from '@test/builders';
import { createPromiseApi, openHabits } from '@test/promises';
import { pressControl } from '@test/renderApp';

async function openPromise(api: InMemoryApi) {
  const app = await openHabits(api);
  await pressControl(/Stretch/);
  return app;
}

test('a streak longer than the local history advances offline', async () => {
  const promise = buildPromise();
  const api = createPromiseApi(promise);
  api.storeRecord('promiseChecks', buildPromiseCheck(promise, { date: '2027-01-09', streak: 99 }));
  await openHabits(api);
  api.isReachable = false;

  await pressControl('Stretch', 'checkbox');

  expect(screen.getByLabelText('100 days in a row')).toBeOnTheScreen();
});

test('a rest day repairs a missed day offline', async () => {
  const promise = buildPromise();
  const api = createPromiseApi(promise);
  api.storeRecord('promiseChecks', buildPromiseCheck(promise, { date: '2027-01-08', streak: 40 }));
  await openPromise(api);
  api.isReachable = false;

  await pressControl(/January 9/);
  await pressControl('Rest day', 'radio');

  expect(screen.getByText('40 days in a row')).toBeOnTheScreen();
});

test("a rest day silences today's alarm", async () => {
  const { push } = await openPromise(createPromiseApi(buildPromise({ repeatDays: [7] })));

  await pressControl('Rest day', 'radio');

  const triggers = push.listPending().map(({ trigger }) => trigger);
  expect(
    triggers.filter((trigger) => trigger.type !== 'date' || trigger.at.startsWith(TODAY)),
  ).toEqual([]);
});

test('a day before the last seven cannot be changed', async () => {
  await openPromise(createPromiseApi(buildPromise()));

  await pressControl(/January 2,/);

  expect(screen.queryByRole('radio', { name: 'Kept' })).toBeNull();
});

test("an older month adds the server's checks to the device's", async () => {
  const promise = buildPromise();
  const api = createPromiseApi(promise);
  api.storeRecord('promiseChecks', buildPromiseCheck(promise, { date: '2026-12-31' }));
  api.setRoute('GET /promises/{id}/checks', () => [
    buildPromiseCheck(promise, { date: '2026-12-01' }),
  ]);
  await openPromise(api);

  await pressControl('Previous month');

  expect(await screen.findByText('Kept on 2 days')).toBeOnTheScreen();
});

test('an older month that cannot load shows no missed days', async () => {
  const api = createPromiseApi(buildPromise());
  await openPromise(api);
  api.isReachable = false;

  await pressControl('Previous month');

  expect(screen.queryByRole('button', { name: /December 1,/ })).toBeNull();
});

test('an older month is locked without the full history', async () => {
  const api = new InMemoryApi(buildAccount());
  api.storeRecord('promises', buildPromise());
  await openPromise(api);

  await pressControl('Previous month');

  expect(screen.getByText('See older days with Pro Max')).toBeOnTheScreen();
});
