import { removeCalorieSentences, removeSentences } from './calorieText';
import type { Tracking } from './tracking';

const MASS_FIGURE = /\d\s*(?:(?:kg|kilos?|lbs?|pounds|libras)(?![a-z])|킬로(?!미터)|キロ(?!メ))/i;

/** Removes each sentence with a hidden figure. While workouts are shown, a mass can be a lift's. */
export function redactText(
  text: string,
  tracking: Pick<Tracking, 'calories' | 'weight' | 'workouts'>,
): string {
  const shownText = tracking.calories ? text : removeCalorieSentences(text);
  return tracking.weight || tracking.workouts ? shownText : removeSentences(shownText, MASS_FIGURE);
}
