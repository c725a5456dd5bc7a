import { buildExercise, buildSet, buildWorkout } from '@test/builders';

import { listNewBestSets, mergePerformances } from './performances';
import { listProgressPoints } from './progress';

function buildBenchWorkout(day: number, loadKg: number) {
  const exercises = [buildExercise({ sets: [buildSet({ loadKg })] })];
  return buildWorkout({ id: `day-${day}`, at: `2027-01-0${day}T10:00:00.000Z`, exercises });
}

const [FIRST, SECOND, THIRD] = [
  buildBenchWorkout(1, 60),
  buildBenchWorkout(2, 70),
  buildBenchWorkout(3, 65),
];
const SERVER_PERFORMANCES = mergePerformances([], { FIRST, SECOND, THIRD });

test('only a set that beats every earlier one is a new best', () => {
  expect(listNewBestSets(SERVER_PERFORMANCES)).toMatchObject([{ loadKg: 70 }]);
});

test('a deletion on the device passes the best to the next workout', () => {
  const deleted = { ...SECOND, deletedAt: THIRD.at };

  const performances = mergePerformances(SERVER_PERFORMANCES, { [deleted.id]: deleted });

  expect(listNewBestSets(performances)).toMatchObject([{ loadKg: 65 }]);
});

test('an edit on the device replaces the stored sets', () => {
  const edited = buildBenchWorkout(1, 80);

  expect(listNewBestSets(mergePerformances(SERVER_PERFORMANCES, { [edited.id]: edited }))).toEqual(
    [],
  );
});

test('a long history is charted by the highest value of each group', () => {
  const points = listProgressPoints(SERVER_PERFORMANCES, 'volume', 2);

  expect(points.map(({ value }) => value)).toEqual([70 * 8, 65 * 8]);
});
