import { listExerciseSetRows } from './exerciseSetRows';

test('each set becomes one row, and a workout without exercises none', () => {
  const set = { reps: 8, seconds: null, load_kg: 60, is_warm_up: false };
  const exercises = [{ exercise_id: 'squat', name: 'Squat', sets: [set, { ...set, reps: 6 }] }];

  const rows = listExerciseSetRows([{ activity: 'Run' }, { activity: 'Leg day', exercises }]);

  expect(rows).toMatchObject([
    { workout: 'Leg day', exercise: 'Squat', setNumber: 1, loadKg: 60, reps: 8 },
    { workout: 'Leg day', exercise: 'Squat', setNumber: 2, loadKg: 60, reps: 6 },
  ]);
});
