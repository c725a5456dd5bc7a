import { removeCalorieSentences } from './calorieText';
import cases from '../../../../contract/calorie-text.json';

test.each(cases)('"$text" becomes "$expected"', ({ text, expected }) => {
  expect(removeCalorieSentences(text)).toBe(expected);
});
