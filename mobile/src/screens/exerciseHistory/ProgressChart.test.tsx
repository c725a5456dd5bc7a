import { fireEvent, screen } from '@testing-library/react-native';

import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildExercise, buildSet, buildWorkout } from '@test/builders';
import { pressControl, renderApp } from '@test/renderApp';

function buildBenchWorkout(localDate: string, loadKg: number) {
  const exercises = [buildExercise({ sets: [buildSet({ loadKg, reps: 6 })] })];
  return buildWorkout({ localDate, at: `${localDate}T12:00:00.000Z`, exercises });
}

async function openHistory() {
  const api = new InMemoryApi(buildAccount({ firstWeekday: 1 }));
  api.storeRecord('workouts', buildBenchWorkout('2027-01-05', 80));
  api.storeRecord('workouts', buildBenchWorkout('2027-01-08', 85));
  await renderApp(api);
  await pressControl('Stats', 'tab');
  await pressControl('Week', 'radio');
  await pressControl(/Bench press/);
}

function selectPreviousPoint() {
  fireEvent(screen.getByRole('slider', { name: 'One-rep max chart' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
}

test('the latest workout is selected at first', async () => {
  await openHistory();

  expect(screen.getByText('Fri, Jan 8: 102.0 kg')).toBeOnTheScreen();
});

test('a screen reader steps to an earlier workout', async () => {
  await openHistory();

  selectPreviousPoint();

  expect(screen.getByText('Tue, Jan 5: 96.0 kg')).toBeOnTheScreen();
});

test('another metric keeps the selected workout', async () => {
  await openHistory();
  selectPreviousPoint();

  await pressControl('Volume', 'radio');

  expect(screen.getByText('Tue, Jan 5: 480 kg')).toBeOnTheScreen();
});
