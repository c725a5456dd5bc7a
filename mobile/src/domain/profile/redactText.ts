// The server has the same rule; see contract/redaction.json.

import {
  BODY_WEIGHT_FIGURE_PATTERN,
  CALORIE_TERM_PATTERN,
  MASS_FIGURE_PATTERN,
  SENTENCE_BOUNDARY_PATTERN,
} from '@/api/generated/constants';

import type { Tracking } from './tracking';

const CALORIE_TERM = new RegExp(CALORIE_TERM_PATTERN, 'i');
const MASS_FIGURE = new RegExp(MASS_FIGURE_PATTERN, 'i');
const BODY_WEIGHT_FIGURE = new RegExp(BODY_WEIGHT_FIGURE_PATTERN, 'i');
const SENTENCE_BOUNDARY = new RegExp(SENTENCE_BOUNDARY_PATTERN);

export function mentionsCalories(text: string): boolean {
  return CALORIE_TERM.test(text);
}

/** Removes each sentence with a hidden figure. While workouts are shown, a mass can be a lift's. */
export function redactText(
  text: string,
  tracking: Pick<Tracking, 'calories' | 'weight' | 'workouts'>,
): string {
  const shownText = tracking.calories ? text : removeSentences(text, CALORIE_TERM);
  if (tracking.weight) return shownText;
  return removeSentences(shownText, tracking.workouts ? BODY_WEIGHT_FIGURE : MASS_FIGURE);
}

function removeSentences(text: string, pattern: RegExp): string {
  return text
    .split(SENTENCE_BOUNDARY)
    .filter((sentence) => !pattern.test(sentence))
    .join('')
    .trim();
}
