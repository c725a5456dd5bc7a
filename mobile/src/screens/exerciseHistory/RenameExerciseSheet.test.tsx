import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildExercise, buildWorkout } from '@test/builders';
import { fillField, pressControl, renderApp } from '@test/renderApp';

const MISSPELLED_EXERCISE = { exerciseId: 'custom:vikng press', name: 'Vikng press' };

async function openHistory(exercise: typeof MISSPELLED_EXERCISE) {
  const api = new InMemoryApi(buildAccount());
  api.storeRecord('workouts', buildWorkout({ exercises: [buildExercise(exercise)] }));
  api.setRoute('POST /exercises/rename', () => ({
    exerciseId: 'custom:viking press',
    name: 'Viking press',
  }));
  await renderApp(api);
  await pressControl('Stats', 'tab');
  await pressControl('Week', 'radio');
  await pressControl(new RegExp(exercise.name));
  return api;
}

async function submitName(name: string) {
  await pressControl('Rename exercise');
  await fillField('Name', name);
  await pressControl('Save');
}

test('the history shows the renamed exercise', async () => {
  await openHistory(MISSPELLED_EXERCISE);

  await submitName('Viking press');

  expect(screen.getByRole('heading', { name: 'Viking press' })).toBeOnTheScreen();
});

test('a rename that fails offline keeps the typed name', async () => {
  const api = await openHistory(MISSPELLED_EXERCISE);
  api.isReachable = false;

  await submitName('Viking press');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Viking press');
});

test('an exercise of the table has no rename button', async () => {
  await openHistory({ exerciseId: 'bench_press', name: 'Bench press' });

  expect(screen.queryByRole('button', { name: 'Rename exercise' })).toBeNull();
});
