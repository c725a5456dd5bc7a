import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildPromise, buildPromiseCheck, TODAY } from '@test/builders';
import { createPromiseApi, openHabits, openPromiseEditor, startNewPromise } from '@test/promises';
import { fillField, pressControl } from '@test/renderApp';

test('a new promise is saved with the selected weekdays', async () => {
  const { api } = await openHabits();
  await startNewPromise();

  await pressControl('Saturday', 'checkbox');
  await pressControl('Sunday', 'checkbox');
  await pressControl('Save');

  expect(api.listRecords('promises')).toMatchObject([
    { title: 'Read', time: '13:00', repeatDays: [1, 2, 3, 4, 5], startDate: TODAY },
  ]);
});

test('a one-time promise in the past is rejected', async () => {
  await openHabits(createPromiseApi(buildPromise({ time: '07:00' })));
  await openPromiseEditor();

  await pressControl('Once', 'radio');
  await pressControl('Save');

  expect(screen.getByText('That time has passed. Pick a later one.')).toBeOnTheScreen();
});

test('an edit after a downgrade keeps the stored mission', async () => {
  const api = new InMemoryApi(buildAccount());
  api.storeRecord('promises', buildPromise({ mission: 'math' }));
  await openHabits(api);
  await openPromiseEditor();

  await fillField('I promise to', 'Stretch slowly');
  await pressControl('Save');

  expect(api.listRecords('promises')).toMatchObject([{ title: 'Stretch slowly', mission: 'math' }]);
});

test('the last weekday cannot be cleared', async () => {
  await openHabits(createPromiseApi(buildPromise({ repeatDays: [7] })));
  await openPromiseEditor();

  await pressControl('Sunday', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'Sunday' })).toBeChecked();
});

test('switching to Once and back keeps the weekdays', async () => {
  await openHabits(createPromiseApi(buildPromise({ repeatDays: [7] })));
  await openPromiseEditor();

  await pressControl('Once', 'radio');
  await pressControl('Set days', 'radio');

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
  await openPromiseEditor();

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

test("adding yesterday's weekday offline keeps the streak", async () => {
  const promise = buildPromise({ repeatDays: [5, 7] });
  const api = createPromiseApi(promise);
  api.storeRecord('promiseChecks', buildPromiseCheck(promise, { date: '2027-01-08', streak: 9 }));
  await openHabits(api);
  api.isReachable = false;
  await openPromiseEditor();

  await pressControl('Saturday', 'checkbox');
  await pressControl('Save');

  expect(screen.getByText('9 days in a row')).toBeOnTheScreen();
});

test("a deleted promise stays in the past days' rings", async () => {
  await openHabits(createPromiseApi(buildPromise(), buildPromise({ title: 'Read' })));
  await openPromiseEditor();

  await pressControl('Delete');
  await pressControl('Last week');

  expect(screen.getAllByRole('radio', { name: /0 of 2/ })).toHaveLength(7);
});
