export interface Axis {
  minimum: number;
  step: number;
  sectionCount: number;
}

/** Round steps, in tenths of a power of ten. */
const STEP_TENTHS = [10, 12, 15, 20, 25, 30, 40, 50, 60, 80];

/** In axis units. */
const GOAL_MARGIN = 0.25;

/** Returns the shortest axis of two or three round, whole steps that covers the range. */
export function computeAxis(lowestValue: number, highestValue: number): Axis {
  const minimum = Math.floor(lowestValue);
  const span = highestValue - minimum;
  const sectionCount = roundStepUp(span / 2) * 2 <= roundStepUp(span / 3) * 3 ? 2 : 3;
  return { minimum, sectionCount, step: roundStepUp(span / sectionCount) };
}

/** Like `computeAxis`, but a long axis also starts at a round value: 1,200, not 1,282. */
export function computeRoundedAxis(lowestValue: number, highestValue: number): Axis {
  const { step } = computeAxis(lowestValue, highestValue);
  const magnitude = 10 ** Math.floor(Math.log10(step));
  return computeAxis(Math.floor(lowestValue / magnitude) * magnitude, highestValue);
}

function roundStepUp(exactStep: number): number {
  if (exactStep <= 10) return Math.max(1, Math.ceil(exactStep));
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const steps = STEP_TENTHS.map((tenths) => (tenths * magnitude) / 10);
  return steps.find((step) => step >= exactStep) ?? 10 * magnitude;
}

/** Returns values just below and above `goal`, which keep its line off the ends of an axis. */
export function listGoalBounds(goal: number): number[] {
  return [goal - GOAL_MARGIN, goal + GOAL_MARGIN];
}
