import { hasEveryWord, listQueryWords, removeUnfinishedSyllable } from './search';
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
