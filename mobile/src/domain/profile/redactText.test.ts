import { redactText } from './redactText';

const ALL_HIDDEN = { calories: false, weight: false, workouts: false };

test.each([
  ["That's 3 kg down. Well done.", 'Well done.'],
  ['Pesas 65,4 kilos. Muy bien.', 'Muy bien.'],
  ['3kg 줄었어요. 잘했어요.', '잘했어요.'],
  ['3キロ減りました。順調です。', '順調です。'],
])('a hidden weight is removed from "%s"', (text, expected) => {
  expect(redactText(text, ALL_HIDDEN)).toBe(expected);
});

test('a lift is kept while workouts are shown', () => {
  const text = 'You lifted 80 kg.';

  expect(redactText(text, { ...ALL_HIDDEN, workouts: true })).toBe(text);
});
