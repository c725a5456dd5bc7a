// The server has the same rule; see contract/calorie-text.json.

import { CALORIE_TERM_PATTERN, SENTENCE_BOUNDARY_PATTERN } from '@/api/generated/constants';

const CALORIE_TERM = new RegExp(CALORIE_TERM_PATTERN, 'i');
const SENTENCE_BOUNDARY = new RegExp(SENTENCE_BOUNDARY_PATTERN);

export function mentionsCalories(text: string): boolean {
  return CALORIE_TERM.test(text);
}

export function removeCalorieSentences(text: string): string {
  return removeSentences(text, CALORIE_TERM);
}

export function removeSentences(text: string, pattern: RegExp): string {
  return text
    .split(SENTENCE_BOUNDARY)
    .filter((sentence) => !pattern.test(sentence))
    .join('')
    .trim();
}
