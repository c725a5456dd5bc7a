import { createSum, isPhraseMatch } from './missions';

test.each([
  ['  small STEPS  take me far. ', 'Small steps take me far'],
  ['Ｓｍａｌｌ　ｓｔｅｐｓ', 'Small steps'],
  ['hoy va a ser un buen dia', 'Hoy va a ser un buen día'],
  ['작은걸음이 멀리간다', '작은 걸음이 멀리 간다'],
  ['小さな一歩を大切に。', '小さな一歩を大切に'],
])('"%s" matches the phrase', (typedText, phrase) => {
  expect(isPhraseMatch(typedText, phrase)).toBe(true);
});

test('part of the phrase does not match', () => {
  expect(isPhraseMatch('Small steps', 'Small steps take me far')).toBe(false);
});

test.each([0, 0.999_999])('a sum has a two-digit answer for random number %d', (randomNumber) => {
  const { left, right } = createSum(() => randomNumber);

  expect(String(left + right)).toHaveLength(2);
});
