import { screen } from '@testing-library/react-native';

import type { NamedExercise } from '@/domain/strength/exercises';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildExercise, buildWorkout } from '@test/builders';
import { fillField, pressControl, renderApp } from '@test/renderApp';

const MISSPELLED_EXERCISE = { exerciseId: 'custom:vikng press', name: 'Vikng press' };
const RENAMED_EXERCISE = { exerciseId: 'custom:viking press', name: 'Viking press' };

async function renderWithPushDay(...exercises: NamedExercise[]) {
  const api = new InMemoryApi(buildAccount());
  const workout = { activity: 'Push day', exercises: exercises.map((item) => buildExercise(item)) };
  api.storeRecord('workouts', buildWorkout(workout));
  api.setRoute('POST /exercises/rename', () => RENAMED_EXERCISE);
  await renderApp(api);
  return api;
}

async function openWorkoutForm() {
  await pressControl('Quick add');
  await pressControl(/Workout$/);
}

async function leavePushDayUnfinished() {
  await openWorkoutForm();
  await pressControl(/Push day/);
  await pressControl('Close');
}

async function openHistory(exercise: NamedExercise) {
  await pressControl('Stats', 'tab');
  await pressControl('Week', 'radio');
  await pressControl(new RegExp(exercise.name));
}

async function submitName(name: string) {
  await pressControl('Rename exercise');
  await fillField('Name', name);
  await pressControl('Save');
}

test('the history shows the renamed exercise', async () => {
  await renderWithPushDay(MISSPELLED_EXERCISE);
  await openHistory(MISSPELLED_EXERCISE);

  await submitName('Viking press');

  expect(screen.getByRole('heading', { name: 'Viking press' })).toBeOnTheScreen();
});

async function renameExerciseAndSaveWorkout() {
  await openHistory(MISSPELLED_EXERCISE);
  await submitName('Viking press');
  await pressControl('Back');
  await openWorkoutForm();
  await pressControl(/^Save/);
}

test('an unfinished workout is saved with the new name', async () => {
  const api = await renderWithPushDay(MISSPELLED_EXERCISE);
  await leavePushDayUnfinished();

  await renameExerciseAndSaveWorkout();

  expect(api.listRecords('workouts')[1]?.exercises).toMatchObject([RENAMED_EXERCISE]);
});

test("a rename to another of an unfinished workout's exercises merges their sets", async () => {
  const api = await renderWithPushDay(RENAMED_EXERCISE, MISSPELLED_EXERCISE);
  await leavePushDayUnfinished();

  await renameExerciseAndSaveWorkout();

  const { sets } = buildExercise();
  expect(api.listRecords('workouts')[1]?.exercises).toMatchObject([{ sets: [...sets, ...sets] }]);
});

test('a rename that fails offline keeps the typed name', async () => {
  const api = await renderWithPushDay(MISSPELLED_EXERCISE);
  await openHistory(MISSPELLED_EXERCISE);
  api.isReachable = false;

  await submitName('Viking press');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Viking press');
});

test('an exercise of the table has no rename button', async () => {
  const exercise = { exerciseId: 'bench_press', name: 'Bench press' };
  await renderWithPushDay(exercise);

  await openHistory(exercise);

  expect(screen.queryByRole('button', { name: 'Rename exercise' })).toBeNull();
});
