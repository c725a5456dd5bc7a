import { buildSyncColumns } from '@test/builders';

import { computeLoggedDays } from './loggedDays';
import contract from '../../../../contract/logged-days.json';
import { getLocalDate } from '../dates';

const { signUpAt, startDate, today } = contract;

describe.each(contract.cases)('$name', ({ records, loggedDates, firstCountedDate }) => {
  const tableEntries = records.map(({ collection, fields }) => {
    const record = { ...buildSyncColumns(), ...fields };
    return [collection, { [record.id]: record }];
  });
  const tables = Object.fromEntries(tableEntries);
  const result = computeLoggedDays(tables, getLocalDate(signUpAt, 'UTC'), today);

  test('logged dates', () => {
    expect([...result.loggedDates].filter((date) => date >= startDate)).toEqual(loggedDates);
  });

  test('first counted date of the range', () => {
    const dateInRange = result.firstCountedDate < startDate ? startDate : result.firstCountedDate;

    expect(dateInRange).toBe(firstCountedDate);
  });
});
