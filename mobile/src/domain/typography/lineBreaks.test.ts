import { joinKoreanWords, joinQuantities } from './lineBreaks';

function showJoiners(text: string): string {
  return text.replaceAll('\u2060', '+').replaceAll('\u00A0', '_');
}

test.each([
  ['あと19日です', 'あと1+9+日です'],
  ['睡眠は6時間26分でした', '睡眠は6+時+間+2+6+分でした'],
  ['1月9日まで', '1+月+9+日まで'],
  ['あと約19日', 'あと約+1+9+日'],
  ['3セット完了', '3+セ+ッ+ト完了'],
  ['３日間の体験', '３+日+間の体験'],
  ['오늘 1,200 kcal를 먹었어요', '오늘 1,200_kcal를 먹었어요'],
])('the quantity in %s cannot break', (text, expectedText) => {
  expect(showJoiners(joinQuantities(text))).toBe(expectedText);
});

test('English text is unchanged', () => {
  expect(joinQuantities('2 eggs, 100 g')).toBe('2 eggs, 100 g');
});

test('Korean breaks only at its spaces', () => {
  expect(showJoiners(joinKoreanWords('물을 3잔 마셔요'))).toBe('물+을 3+잔 마+셔+요');
});

test('an emoji sequence in a Korean word stays intact', () => {
  expect(joinKoreanWords('가족👨‍👩‍👧과')).toContain('👨‍👩‍👧');
});
