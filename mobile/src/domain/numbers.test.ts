import { parseNumber } from './numbers';

const WEIGHT_RULE = { minimum: 25, maximum: 300 };
const KCAL_RULE = { minimum: 0, maximum: 5000, isInteger: true };
const GRAMS_RULE = { minimum: 0, maximum: 5000 };

test.each(['65.4', '65,4', '６５．４', ' 65.4 ', '65.400'])('weight "%s" is 65.4', (text) => {
  expect(parseNumber(text, WEIGHT_RULE)).toEqual({ status: 'valid', value: 65.4 });
});

test.each(['1200', '1.200', '1,200', '1 200', '１，２００'])('kcal "%s" is 1200', (text) => {
  expect(parseNumber(text, KCAL_RULE)).toEqual({ status: 'valid', value: 1200 });
});

test.each(['1.200,5', '1,200.5'])('"%s" has both separators', (text) => {
  expect(parseNumber(text, GRAMS_RULE)).toEqual({ status: 'valid', value: 1200.5 });
});

test('a number with two readings in range is ambiguous', () => {
  expect(parseNumber('1,200', GRAMS_RULE)).toEqual({
    status: 'ambiguous',
    decimalValue: 1.2,
    groupedValue: 1200,
  });
});

test.each(['', 'abc', '1e3', '-5', '1.2.3', '12.5', '5001'])('kcal "%s" is invalid', (text) => {
  expect(parseNumber(text, KCAL_RULE)).toEqual({ status: 'invalid' });
});
