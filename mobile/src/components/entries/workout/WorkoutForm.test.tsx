import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildExercise, buildSet, buildWorkout } from '@test/builders';
import { fillField, pressControl, renderApp } from '@test/renderApp';

const EXACT_LOAD_KG = 61.2345;

async function repeatPushDay(units: 'metric' | 'imperial' = 'metric') {
  const api = new InMemoryApi(buildAccount({ units }));
  const exercises = [buildExercise({ sets: [buildSet({ loadKg: EXACT_LOAD_KG })] })];
  api.storeRecord('workouts', buildWorkout({ activity: 'Push day', exercises }));
  const { services } = await renderApp(api);
  await pressControl('Quick add');
  await pressControl(/Workout$/);
  await pressControl(/Push day/);
  return {
    api,
    services,
    getSavedSets: () => api.listRecords('workouts')[1]?.exercises?.[0]?.sets,
  };
}

test('an untouched load in pounds keeps the exact stored kilograms', async () => {
  const { getSavedSets } = await repeatPushDay('imperial');

  await pressControl(/^Save/);

  expect(getSavedSets()).toMatchObject([{ loadKg: EXACT_LOAD_KG }]);
});

test('a typed load in pounds is stored unrounded', async () => {
  const { getSavedSets } = await repeatPushDay('imperial');

  await fillField('Set 1, lb', '137,5');
  await pressControl(/^Save/);

  expect(getSavedSets()).toMatchObject([{ loadKg: 137.5 * 0.45359237 }]);
});

test('an impossible load names its range', async () => {
  await repeatPushDay();

  await fillField('Set 1, kg', '800');
  await pressControl(/^Save/);

  expect(screen.getByText(/^Load must be a number from 0 to 700\skg\.$/)).toBeOnTheScreen();
});

test('a set can be a warm-up', async () => {
  const { getSavedSets } = await repeatPushDay();

  await pressControl('Add a set');
  await pressControl('Options for Set 1');
  await pressControl('Warm-up', 'checkbox');
  await pressControl(/^Save/);

  expect(getSavedSets()).toMatchObject([{ isWarmUp: true }, { isWarmUp: false }]);
});

test('Save shows no calories before the first set', async () => {
  await renderApp(new InMemoryApi(buildAccount()));
  await pressControl('Quick add');
  await pressControl(/Workout$/);

  await pressControl('Strength', 'radio');

  expect(screen.getByRole('button', { name: /^Save/ })).toHaveAccessibleName('Save');
});

test('a cardio workout does not take the time of an unfinished strength workout', async () => {
  const { api, services } = await repeatPushDay();
  await pressControl('Close');
  services.clock.setTime('2027-01-12T17:00:00Z');
  await pressControl('Quick add');
  await pressControl(/Workout$/);

  await pressControl('Cardio and sport', 'radio');
  await fillField('Activity', 'Walk');
  await fillField('Duration', '30');
  await pressControl(/^Save/);

  expect(api.listRecords('workouts')[1]).toMatchObject({ localDate: '2027-01-12' });
});

test('an offline history limits its best set to the last 30 days', async () => {
  const { api } = await repeatPushDay();
  api.isReachable = false;

  await pressControl('History of Bench press');

  expect(await screen.findByText('Best set · last 30 days')).toBeOnTheScreen();
});

test.each([
  ['Strength', [buildExercise()]],
  ['Cardio and sport', null],
])('a new workout opens on the usual kind: %s', async (expectedKind, exercises) => {
  const api = new InMemoryApi(buildAccount());
  api.storeRecord('workouts', buildWorkout({ exercises }));
  await renderApp(api);

  await pressControl('Quick add');
  await pressControl(/Workout$/);

  expect(screen.getByRole('radio', { name: expectedKind })).toBeChecked();
});
