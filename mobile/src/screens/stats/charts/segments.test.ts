import { listSegments } from './segments';

test('a null value ends a segment', () => {
  expect(listSegments([null, 65, 66, null, null, 64])).toEqual([
    { startIndex: 1, endIndex: 2 },
    { startIndex: 5, endIndex: 5 },
  ]);
});
