import { MAX_PINNED_FACT_BYTES } from '@/api/generated/constants';

import { countFactBytes, fitsPinnedLimit, isPinned } from './memories';
import byteCases from '../../../../contract/fact-bytes.json';

test.each(byteCases)('the byte count matches the contract: $name', ({ facts, expected }) => {
  expect(countFactBytes(facts)).toBe(expected);
});

test('a fact without a category is pinned', () => {
  expect(isPinned({})).toBe(true);
});

test('shortening a fact fits while the pinned facts still exceed the limit', () => {
  const fact = 'x'.repeat(MAX_PINNED_FACT_BYTES);

  expect(fitsPinnedLimit([{ fact: `${fact}xx` }], [{ fact }])).toBe(true);
});
