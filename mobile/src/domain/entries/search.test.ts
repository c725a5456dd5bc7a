import { buildMeal } from '@test/builders';

import {
  getResultDate,
  groupResultsByMonth,
  hasEveryWord,
  listQueryWords,
  removeUnfinishedSyllable,
} from './search';
import cases from '../../../../contract/entry-search.json';

test.each(cases)('"$query" in "$text" is $isMatch', ({ text, query, isMatch }) => {
  expect(hasEveryWord(text, listQueryWords(query))).toBe(isMatch);
});

test.each([
  ['김ㅊ', '김'],
  ['ㄱ', ''],
  ['らーめｎ', 'らーめ'],
  ['ｔｅａ', 'ｔｅａ'],
  ['김치', '김치'],
])('the typed text "%s" is searched as "%s"', (text, expected) => {
  expect(removeUnfinishedSyllable(text)).toBe(expected);
});

test('results are grouped by month, newest first', () => {
  const results = ['2027-01-02', '2026-12-31', '2027-01-09'].map((localDate) => ({
    collection: 'meals' as const,
    record: buildMeal({ localDate }),
  }));

  const months = groupResultsByMonth(results);

  expect(months.map((month) => month.results.map(getResultDate))).toEqual([
    ['2027-01-09', '2027-01-02'],
    ['2026-12-31'],
  ]);
});
