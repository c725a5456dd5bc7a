import { getPeriodRange, listDates, type Period } from './periods';
import periodCases from '../../../../contract/periods.json';

test.each(periodCases)('the $period of $date matches the contract', (testCase) => {
  const { period, date, firstWeekday, start, end } = testCase;
  expect(getPeriodRange(period as Period, date, firstWeekday)).toEqual({ start, end });
});

test('a range lists both of its ends', () => {
  const dates = listDates({ start: '2026-12-30', end: '2027-01-01' });
  expect(dates).toEqual(['2026-12-30', '2026-12-31', '2027-01-01']);
});
