import { mergeHealthReadings } from './healthDays';

test('a day has the largest reading of each metric', () => {
  const date = '2027-01-10';

  const days = mergeHealthReadings([
    { date, steps: 9000, sleepMin: 420 },
    { date, steps: 300, sleepMin: null },
  ]);

  expect(days).toEqual([{ date, steps: 9000, sleepMin: 420 }]);
});
