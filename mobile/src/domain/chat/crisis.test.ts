import { buildCrisisReply, detectCrisisLocale } from './crisis';
import cases from '../../../../contract/crisis-signals.json';

test.each(cases)('the crisis language of "$text" is $expected', ({ text, expected }) => {
  expect(detectCrisisLocale(text) ?? null).toBe(expected);
});

test('the helpline follows the region, not the language', () => {
  expect(buildCrisisReply('es', 'US')).toContain('988');
});

test('a region without a helpline gets the directory', () => {
  expect(buildCrisisReply('en', 'FR')).toContain('findahelpline.com');
});
