import { getDiaryDate, resolveDiaryTime } from './diaryDate';
import dateCases from '../../../../contract/diary-dates.json';
import timeCases from '../../../../contract/diary-times.json';

test.each(dateCases)('getDiaryDate: $name', ({ instant, timezone, changes, expected }) => {
  expect(getDiaryDate(instant, { timezone, dayStartChanges: changes })).toBe(expected);
});

test.each(timeCases)('resolveDiaryTime: $name', ({ date, time, timezone, changes, expected }) => {
  const instant = resolveDiaryTime(date, time, { timezone, dayStartChanges: changes });
  expect(instant).toEqual(new Date(expected));
});
