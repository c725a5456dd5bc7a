import { sumSleepByWakeDate } from './sleep';

/** Parses "09T23:00/10T07:00" as an interval in January 2027, in Seoul. */
function parseInterval(text: string) {
  const [start, end] = text.split('/');
  return { start: new Date(`2027-01-${start}+09:00`), end: new Date(`2027-01-${end}+09:00`) };
}

test.each([
  ['an interrupted night', ['09T23:00/10T03:00', '10T03:30/10T07:00'], 450],
  ['overlapping sessions', ['09T23:00/10T01:00', '09T23:00/10T06:00', '09T23:00/10T04:00'], 420],
  ['a night and a nap', ['10T14:00/10T14:30', '09T23:00/10T07:00'], 510],
  ['a stage that ends before midnight', ['09T22:00/09T23:40', '09T23:50/10T06:00'], 470],
])('%s counts once, on the wake date', (_name, intervals, expectedMinutes) => {
  const minutesByDate = sumSleepByWakeDate(intervals.map(parseInterval), 'Asia/Seoul');
  expect([...minutesByDate]).toEqual([['2027-01-10', expectedMinutes]]);
});

test('a night with a DST transition counts elapsed time', () => {
  const night = {
    start: new Date('2027-03-13T23:00-05:00'),
    end: new Date('2027-03-14T07:00-04:00'),
  };
  expect(sumSleepByWakeDate([night], 'America/New_York').get('2027-03-14')).toBe(420);
});
